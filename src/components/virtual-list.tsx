import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { useListPadding } from './layout/scroll-content';

// By default the list follows the top row when the data is sorted or filtered.
const KEEP_SCROLL_OFFSET = { disabled: true };

export type VirtualListRef<Row> = FlashListRef<Row>;

export interface VirtualListProps<Row> extends FlashListProps<Row> {
  ref?: Ref<VirtualListRef<Row>>;
}

/** A list that renders only the visible rows. Rows are recycled, so they must not hold state. */
export function VirtualList<Row>({
  contentContainerStyle,
  ...listProps
}: VirtualListProps<Row>): ReactElement {
  const listPadding = useListPadding();
  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={[listPadding, contentContainerStyle]}
      {...listProps}
    />
  );
}

/**
 * Passes a layout event to the cell's current handler only. FlashList throws when a late event
 * carries the index of a row that a search has since removed.
 */
function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
