import { xor } from 'es-toolkit/array';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge, FragileBadge } from '@/components/badge';
import { CardRow } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconText } from '@/components/icon-text';
import { IconMarker, StopNumber } from '@/components/markers';
import { rowStyles, RowText } from '@/components/menu-row';
import { Column, Row } from '@/components/stack';
import { Touchable } from '@/components/touchable';
import { VirtualList, type VirtualListRef } from '@/components/virtual-list';
import type { PlanDraft } from '@/domain/route-sheet/drafts/plan-drafts';
import type { CargoDraft } from '@/domain/route-sheet/rows/cargo-cells';
import type { UnitSystem } from '@/domain/units';
import { sumWeightKg } from '@/domain/weight';
import { useSetting } from '@/hooks/use-setting';
import { formatItemTitle, formatLineWeight } from '@/ui/format/cargo';
import { formatDimensions, formatWeight } from '@/ui/format/measures';
import { formatCount, joinDetails } from '@/ui/format/phrases';
import { spacing } from '@/ui/tokens';

import { buildPreviewRows, type PreviewRow, type StopPreviewRow } from './preview-rows';
import type { Destination } from './use-destination';

/** Says "no weight" where the sheet gave none, which a total of 0 kg would hide. */
function formatDraftTotals(items: readonly CargoDraft[], unitSystem: UnitSystem): string {
  if (items.length === 0) return 'No cargo';
  const hasWeight = items.some((item) => item.unitWeightKg !== null);
  const weight = hasWeight ? formatWeight(sumWeightKg(items), unitSystem) : 'no weight';
  return joinDetails(formatCount(items.length, 'item'), weight);
}

interface PreviewListProps {
  ref: Ref<VirtualListRef<PreviewRow>>;
  destination: Destination;
  header: ReactElement;
}

/** The stops that the import would write. Each one expands to its cargo. */
export function PreviewList({ ref, destination, header }: PreviewListProps): ReactElement {
  const [expandedKeys, setExpandedKeys] = useState<readonly string[]>([]);

  function renderRow({ item: row }: { item: PreviewRow }): ReactElement {
    switch (row.kind) {
      case 'plan':
        return <PlanHeading draft={row.draft} />;
      case 'stop':
        return (
          <StopRow row={row} onPress={() => setExpandedKeys((keys) => xor(keys, [row.key]))} />
        );
      case 'item':
        return <ItemRow item={row.item} isLast={row.isLast} />;
    }
  }

  return (
    <VirtualList
      ref={ref}
      data={buildPreviewRows(destination, expandedKeys)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      ListHeaderComponent={header}
    />
  );
}

function PlanHeading({ draft }: { draft: PlanDraft }): ReactElement {
  const unitSystem = useSetting('unitSystem');
  const totals = formatDraftTotals(
    draft.stops.flatMap((stop) => stop.items),
    unitSystem,
  );
  return (
    <Row accessible role="heading" gap="md" style={styles.planHeading}>
      <IconMarker icon={Truck} tone="neutral" />
      <RowText
        title={draft.name}
        description={joinDetails(formatCount(draft.stops.length, 'stop'), totals)}
      />
    </Row>
  );
}

function StopRow({ row, onPress }: { row: StopPreviewRow; onPress: () => void }): ReactElement {
  const { stop, position, isExisting, isExpanded } = row;
  const totals = formatDraftTotals(stop.items, useSetting('unitSystem'));
  const isLast = !isExpanded || stop.items.length === 0;
  const isExpandable = stop.items.length > 0 || stop.notes !== null;
  const summary = (
    <>
      <StopNumber value={position} />
      <Column fill>
        <AppText variant="label">{stop.name}</AppText>
        {stop.address !== null && stop.address !== stop.name && (
          <AppText variant="detail" color="textMedium" numberOfLines={isExpanded ? undefined : 2}>
            {stop.address}
          </AppText>
        )}
        <Row wrap>
          <AppText variant="detail" color="textLow">
            {totals}
          </AppText>
          {isExisting && <Badge label="Existing stop" tone="info" />}
        </Row>
        {isExpanded && stop.notes !== null && <IconText icon={StickyNote} text={stop.notes} />}
      </Column>
    </>
  );
  return (
    <CardRow isFirst isLast={isLast} style={isLast && styles.cardEnd}>
      {isExpandable ? (
        <Touchable
          namedByContent
          aria-expanded={isExpanded}
          onPress={() => onPress()}
          style={rowStyles.row}
        >
          {summary}
          <Icon source={isExpanded ? ChevronUp : ChevronDown} color="textLow" />
        </Touchable>
      ) : (
        <View accessible style={rowStyles.row}>
          {summary}
        </View>
      )}
    </CardRow>
  );
}

function ItemRow({ item, isLast }: { item: CargoDraft; isLast: boolean }): ReactElement {
  const unitSystem = useSetting('unitSystem');
  const details = joinDetails(
    formatLineWeight(item, unitSystem),
    formatDimensions(item, unitSystem),
    ...item.tags,
  );
  return (
    <CardRow accessible isLast={isLast} style={[rowStyles.row, isLast && styles.cardEnd]}>
      <RowText title={formatItemTitle(item)} description={details} />
      {item.fragile && <FragileBadge />}
    </CardRow>
  );
}

const styles = StyleSheet.create({
  planHeading: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  cardEnd: { marginBottom: spacing.sm },
});
