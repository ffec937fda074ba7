import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { CardRow } from '@/components/card';
import { IconText } from '@/components/icon-text';
import { CenteredColumn } from '@/components/layout/scroll-content';
import { StopNumber } from '@/components/markers';
import { rowStyles } from '@/components/menu-row';
import { SectionHeader } from '@/components/section-header';
import { Column } from '@/components/stack';
import { VirtualList } from '@/components/virtual-list';
import type { SequenceEntry } from '@/domain/loading-sequence';
import type { CargoItem } from '@/domain/model';
import { useSetting } from '@/hooks/use-setting';
import { formatItemProblem, formatItemTitle, formatLineWeight } from '@/ui/format/cargo';
import { formatCount, joinDetails } from '@/ui/format/phrases';
import { spacing } from '@/ui/tokens';

export interface SummarySection {
  title: string;
  /** The section lists the items for which this is above 0, with that quantity. */
  countPieces: (item: CargoItem) => number;
}

type SummaryRow =
  | { type: 'header'; title: string }
  | { type: 'item'; entry: SequenceEntry; quantity: number; isFirst: boolean; isLast: boolean };

function buildRows(entries: readonly SequenceEntry[], section: SummarySection): SummaryRow[] {
  const matches = entries.filter(({ item }) => section.countPieces(item) > 0);
  if (matches.length === 0) return [];
  return [
    { type: 'header', title: joinDetails(section.title, formatCount(matches.length, 'item')) },
    ...matches.map((entry, index): SummaryRow => ({
      type: 'item',
      entry,
      quantity: section.countPieces(entry.item),
      isFirst: index === 0,
      isLast: index === matches.length - 1,
    })),
  ];
}

interface SummaryListProps {
  entries: readonly SequenceEntry[];
  sections: readonly SummarySection[];
  header: ReactElement;
}

export function SummaryList({ entries, sections, header }: SummaryListProps): ReactElement {
  const unitSystem = useSetting('unitSystem');

  function renderRow({ item: row }: { item: SummaryRow }): ReactElement {
    if (row.type === 'header') {
      return (
        <View style={styles.sectionHeader}>
          <SectionHeader title={row.title} />
        </View>
      );
    }
    const { item, stop } = row.entry;
    const line = { ...item, quantity: row.quantity };
    const problem = formatItemProblem(item);
    return (
      <CardRow accessible isFirst={row.isFirst} isLast={row.isLast} style={rowStyles.row}>
        <StopNumber value={stop.position} />
        <Column fill>
          <AppText variant="label">{formatItemTitle(line)}</AppText>
          <AppText variant="detail" color="textLow">
            {joinDetails(stop.name, formatLineWeight(line, unitSystem))}
          </AppText>
          {problem !== null && <IconText icon={TriangleAlert} color="warning" text={problem} />}
        </Column>
      </CardRow>
    );
  }

  return (
    <CenteredColumn>
      <VirtualList
        // The rows have no controls, so the list itself takes the keyboard focus for scrolling.
        tabIndex={0}
        data={sections.flatMap((section) => buildRows(entries, section))}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={header}
      />
    </CenteredColumn>
  );
}

const styles = StyleSheet.create({ sectionHeader: { paddingTop: spacing.sm } });
