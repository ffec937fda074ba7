import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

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
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={[listPadding, contentContainerStyle]}
      {...listProps}
    />
  );
}
