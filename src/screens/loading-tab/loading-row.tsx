import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge, FragileBadge } from '@/components/badge';
import { CardRow } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { LoadNumber } from '@/components/markers';
import { DragHandle } from '@/components/reorderable/drag-handle';
import { Row } from '@/components/stack';
import { Touchable } from '@/components/touchable';
import type { SequenceEntry } from '@/domain/loading-sequence';
import type { CargoItem } from '@/domain/model';
import { formatNumber } from '@/domain/numbers';
import type { UnitSystem } from '@/domain/units';
import { formatBlockedWarning, formatLoadingReason } from '@/ui/format/cargo';
import { MIN_TOUCH_SIZE, spacing } from '@/ui/tokens';

interface LoadingRowProps extends SequenceEntry {
  itemCount: number;
  stopCount: number;
  unitSystem: UnitSystem;
  highlighted: boolean;
  onDragStart: () => void;
  onMove: (item: CargoItem, loadNumber: number) => void;
  onOpenMenu: (item: CargoItem) => void;
}

export const LoadingRow = memo(function LoadingRow({
  item,
  stop,
  loadNumber,
  blockerCount,
  itemCount,
  stopCount,
  unitSystem,
  highlighted,
  onDragStart,
  onMove,
  onOpenMenu,
}: LoadingRowProps): ReactElement {
  const reason = formatLoadingReason({ item, stop }, stopCount, unitSystem);
  const warning = blockerCount > 0 && formatBlockedWarning(blockerCount);
  return (
    <CardRow
      testID="loading-row"
      isFirst={loadNumber === 1}
      isLast={loadNumber === itemCount}
      highlighted={highlighted}
      style={styles.row}
    >
      <DragHandle
        rowName={item.label}
        position={loadNumber}
        rowCount={itemCount}
        onDragStart={onDragStart}
        onMove={(position) => onMove(item, position)}
      >
        <LoadNumber value={loadNumber} />
      </DragHandle>
      <Touchable namedByContent onPress={() => onOpenMenu(item)} style={styles.content}>
        <Row wrap style={styles.title}>
          <AppText variant="label">{item.label}</AppText>
          <AppText variant="detailStrong" color="textMedium">
            × {formatNumber(item.quantity)}
          </AppText>
        </Row>
        <AppText variant="detail" color="textLow">
          {reason}
        </AppText>
        {(item.fragile || warning) && (
          <Row wrap gap="xs">
            {item.fragile && <FragileBadge />}
            {warning && <Badge tone="warning" icon={TriangleAlert} label={warning} />}
          </Row>
        )}
      </Touchable>
      <View style={styles.moveButtons}>
        <IconButton
          icon={ChevronUp}
          label={`Move ${item.label} up`}
          disabled={loadNumber === 1}
          onPress={() => onMove(item, loadNumber - 1)}
        />
        <IconButton
          icon={ChevronDown}
          label={`Move ${item.label} down`}
          disabled={loadNumber === itemCount}
          onPress={() => onMove(item, loadNumber + 1)}
        />
      </View>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: 6, paddingTop: 1 },
  content: { flex: 1, gap: 2, padding: spacing.sm, paddingTop: 11, paddingLeft: 10 },
  // The reason line runs below the move buttons; only the title makes room for them.
  title: { rowGap: 0, paddingRight: 2 * MIN_TOUCH_SIZE - spacing.lg },
  moveButtons: { position: 'absolute', top: 0, right: 0, flexDirection: 'row' },
});
