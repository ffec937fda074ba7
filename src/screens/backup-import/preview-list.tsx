import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardRow } from '@/components/card';
import { SplitView } from '@/components/layout/split-view';
import { rowStyles } from '@/components/menu-row';
import { Column } from '@/components/stack';
import { VirtualList } from '@/components/virtual-list';
import { spacing } from '@/ui/tokens';
import { useWindowLayout } from '@/ui/window-layout';

interface PreviewListProps<Entry> {
  /** Shown above the list, or beside it in a wide window. */
  overview: ReactNode;
  heading: ReactNode;
  entries: readonly Entry[];
  renderEntry: (entry: Entry) => ReactNode;
}

export function PreviewList<Entry>({
  overview,
  heading,
  entries,
  renderEntry,
}: PreviewListProps<Entry>): ReactElement {
  const { isWide } = useWindowLayout();
  return (
    <SplitView sidebar={overview}>
      <VirtualList
        // The rows have no controls, so the list itself takes the keyboard focus for scrolling.
        tabIndex={0}
        data={entries}
        ListHeaderComponent={
          <>
            {!isWide && (
              <Column gap="md" style={styles.overview}>
                {overview}
              </Column>
            )}
            {heading}
          </>
        }
        renderItem={({ item: entry, index }) => (
          <CardRow
            accessible
            testID="preview-row"
            isFirst={index === 0}
            isLast={index === entries.length - 1}
            style={rowStyles.row}
          >
            {renderEntry(entry)}
          </CardRow>
        )}
      />
    </SplitView>
  );
}

const styles = StyleSheet.create({ overview: { paddingBottom: spacing.sm } });
