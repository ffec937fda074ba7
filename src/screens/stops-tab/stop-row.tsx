import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { CardRow } from '@/components/card';
import { StopNumber } from '@/components/markers';
import { rowStyles } from '@/components/menu-row';
import { DragHandle } from '@/components/reorderable/drag-handle';
import { Column } from '@/components/stack';
import { Touchable } from '@/components/touchable';
import type { Stop } from '@/domain/model';
import { buildPlanHref } from '@/screens/shared/plan-routes';

interface StopRowProps {
  stop: Stop;
  stopCount: number;
  cargoTotals: string;
  isDragging: boolean;
  onDragStart: () => void;
  onMove: (stop: Stop, position: number) => void;
}

export function StopRow({
  stop,
  stopCount,
  cargoTotals,
  isDragging,
  onDragStart,
  onMove,
}: StopRowProps): ReactElement {
  return (
    <CardRow
      isFirst={stop.position === 1}
      isLast={stop.position === stopCount}
      highlighted={isDragging}
      style={styles.row}
    >
      <Touchable
        testID="stop-row"
        namedByContent
        onPress={() =>
          router.navigate(buildPlanHref(stop.planId, 'stop-editor', { stopId: stop.id }))
        }
        style={[rowStyles.row, styles.content]}
      >
        <StopNumber value={stop.position} />
        <Column fill style={styles.text}>
          <AppText variant="label">{stop.name}</AppText>
          {stop.address ? (
            <AppText variant="detail" color="textLow" numberOfLines={2}>
              {stop.address}
            </AppText>
          ) : null}
          <AppText variant="detailStrong" color="textMedium">
            {cargoTotals}
          </AppText>
        </Column>
      </Touchable>
      <DragHandle
        rowName={stop.name}
        position={stop.position}
        rowCount={stopCount}
        onDragStart={onDragStart}
        onMove={(position) => onMove(stop, position)}
      />
    </CardRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { flex: 1, paddingRight: 0 },
  text: { gap: 1 },
});
