import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/notice';
import { VirtualList, type VirtualListProps } from '@/components/virtual-list';
import { spacing } from '@/ui/tokens';

interface ChecklistListProps<Row> extends VirtualListProps<Row> {
  query: string;
  header: ReactElement | null;
  /** The row that the list opens at, and returns to after a search. */
  startIndex: number;
}

export function ChecklistList<Row>(props: ChecklistListProps<Row>): ReactElement {
  // The keys remount the list, so that search results start at the top.
  return props.query === '' ? (
    <PositionedList key="all" {...props} />
  ) : (
    <PositionedList key="filtered" {...props} startIndex={0} />
  );
}

function PositionedList<Row>({
  query,
  header,
  startIndex,
  ...listProps
}: ChecklistListProps<Row>): ReactElement {
  // Kept from the first render, because the list would scroll whenever the index changed.
  const [initialScrollIndex] = useState(startIndex > 0 ? startIndex : null);
  return (
    <VirtualList
      {...listProps}
      initialScrollIndex={initialScrollIndex}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <Notice
          tone="neutral"
          icon={SearchX}
          title={`No matches for “${query}”`}
          message="Try part of a label, a tag or a stop."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingBottom: spacing.sm } });
