import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useRef, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { ScreenBody } from '@/components/layout/screen';
import { SplitView } from '@/components/layout/split-view';
import { Notice } from '@/components/notice';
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
import { useEditorNavigation } from '@/screens/plan-detail/use-editor-navigation';
import { describeOrderChange, usePlanEdits } from '@/screens/shared/use-plan-edits';
import { announceAction } from '@/ui/feedback';
import { formatCargoTotals } from '@/ui/format/cargo';
import { joinDetails } from '@/ui/format/phrases';
import { useWindowLayout } from '@/ui/window-layout';

import { StopRow } from './stop-row';

export function StopsTab(): ReactElement {
  const { plan, stops } = usePlan();
  const { openNewStop } = useEditorNavigation();

  if (stops.length === 0) {
    return (
      <ScreenBody aboveTabBar>
        <EmptyState
          icon={MapPin}
          title="No stops yet"
          message="Add the stops in the order you will drive to them."
        >
          <Button label="Add stop" icon={Plus} onPress={openNewStop} />
          <Button
            variant="secondary"
            label="Add from a route sheet"
            icon={FileSpreadsheet}
            onPress={() =>
              router.navigate({ pathname: '/import/route-sheet', params: { planId: plan.id } })
            }
          />
        </EmptyState>
      </ScreenBody>
    );
  }
  return (
    <ScreenBody
      aboveTabBar
      floatingButton={
        <Button variant="floating" label="Add stop" icon={Plus} onPress={openNewStop} />
      }
    >
      <StopList />
    </ScreenBody>
  );
}

function StopList(): ReactElement {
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
              <Notice tone="neutral" icon={StickyNote} title="Plan notes" message={plan.notes} />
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
