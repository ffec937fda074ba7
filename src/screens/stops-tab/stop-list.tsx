import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useRef, type ReactElement } from 'react';

import { CardRow } from '@/components/card';
import { Chip } from '@/components/chip';
import { SplitView } from '@/components/layout/split-view';
import { IconMarker } from '@/components/markers';
import { MenuRow } from '@/components/menu-row';
import {
  ReorderableList,
  type RenderRow,
  type ReorderableListRef,
} from '@/components/reorderable/reorderable-list';
import { SectionHeader } from '@/components/section-header';
import { moveStop, reverseStops } from '@/domain/edits/stop-edits';
import { MAX_STOP_COUNT } from '@/domain/limits';
import type { Stop } from '@/domain/model';
import { groupCargoByStop, type StopGroup } from '@/domain/stop-lookup';
import { usePlan } from '@/hooks/use-plan';
import { useSetting } from '@/hooks/use-setting';
import { PlanOverview } from '@/screens/plan-detail/plan-overview';
import { buildPlanHref } from '@/screens/shared/plan-routes';
import { describeOrderChange, usePlanEdits } from '@/screens/shared/use-plan-edits';
import { announceAction } from '@/ui/feedback';
import { formatCargoTotals } from '@/ui/format/cargo';
import { joinDetails } from '@/ui/format/phrases';
import { useWindowLayout } from '@/ui/window-layout';

import { StopRow } from './stop-row';

export function StopList(): ReactElement {
  const { plan, stops, cargo } = usePlan();
  const unitSystem = useSetting('unitSystem');
  const { isWide } = useWindowLayout();
  const { applyEdit, offerUndo, reportOrderChange } = usePlanEdits();
  const listRef = useRef<ReorderableListRef>(null);
  const stopCount = stops.length;

  function handleMove(stop: Stop, position: number): void {
    announceAction(`${stop.name} moved to stop ${position} of ${stopCount}`);
    applyEdit(stop.planId, (record) => moveStop(record, stop.id, position), reportOrderChange);
  }

  function handleReverse(): void {
    applyEdit(plan.id, reverseStops, (change) =>
      offerUndo(change, 'Stops reversed', describeOrderChange(change)),
    );
  }

  const renderRow: RenderRow<StopGroup> = ({ item: { stop, items }, drag, isActive }) => (
    <StopRow
      stop={stop}
      stopCount={stopCount}
      cargoTotals={formatCargoTotals(items, unitSystem)}
      isDragging={isActive}
      onDragStart={drag}
      onMove={handleMove}
    />
  );

  return (
    <SplitView
      sidebar={
        <PlanOverview
          onSelectSegment={({ stop }) => listRef.current?.scrollToRow(stop.position - 1)}
        />
      }
    >
      <ReorderableList
        ref={listRef}
        rows={groupCargoByStop(stops, cargo)}
        getRowKey={(group) => group.stop.id}
        renderRow={renderRow}
        onMove={(group, position) => handleMove(group.stop, position)}
        handleSide="right"
        header={
          <>
            {plan.notes && !isWide ? (
              <CardRow isFirst isLast>
                <MenuRow
                  title="Plan notes"
                  description={plan.notes}
                  leading={<IconMarker icon={StickyNote} tone="neutral" />}
                  onPress={() => router.navigate(buildPlanHref(plan.id, 'edit'))}
                />
              </CardRow>
            ) : null}
            <SectionHeader
              title={joinDetails('In unload order', stopCount === MAX_STOP_COUNT && 'plan is full')}
              trailing={
                stopCount > 1 && <Chip icon={ArrowUpDown} label="Reverse" onPress={handleReverse} />
              }
            />
          </>
        }
      />
    </SplitView>
  );
}
