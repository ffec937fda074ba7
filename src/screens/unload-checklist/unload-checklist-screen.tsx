import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useRef, useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import type { VirtualListRef } from '@/components/virtual-list';
import { isResolved } from '@/domain/cargo-state';
import type { Stop } from '@/domain/model';
import { calculateUnloadProgress } from '@/domain/unload-progress';
import { usePlan } from '@/hooks/use-plan';
import { ChecklistScreen } from '@/screens/checklist/checklist-screen';
import { useCargoFinder } from '@/screens/checklist/use-cargo-finder';
import { NoCargoState } from '@/screens/plan-detail/no-cargo-state';
import { buildPlanHref } from '@/screens/shared/plan-routes';

import { UnloadList } from './unload-list';
import { ChecklistModeSwitch, UnloadPanel, UnloadProgressLine } from './unload-overview';
import { buildUnloadRows, findStopRowIndex, type UnloadRow } from './unload-rows';
import { useUnloadActions } from './use-unload-actions';

const TITLE = 'Unload checklist';

export function UnloadChecklistScreen(): ReactElement {
  const record = usePlan();
  const { id: planId, name: planName, checklistMode } = record.plan;
  const { toggleItem, menuActions } = useUnloadActions();
  const listRef = useRef<VirtualListRef<UnloadRow>>(null);
  // Overrides the default, which is that only the next stop is expanded.
  const [expansionByStopId, setExpansionByStopId] = useState(new Map<string, boolean>());

  const progress = calculateUnloadProgress(record);
  const finder = useCargoFinder({
    sequence: progress.sequence,
    currentStop: progress.nextStop,
    isPending: (item) => !isResolved(item),
    tickItem: toggleItem,
  });
  const query = finder.query?.trim() ?? '';
  const rows = buildUnloadRows(
    progress.groups,
    query,
    (stop) => expansionByStopId.get(stop.id) ?? stop === progress.nextStop,
  );

  function setStopExpanded(stopId: string, isExpanded: boolean): void {
    setExpansionByStopId((current) => new Map(current).set(stopId, isExpanded));
  }

  function revealStop(stop: Stop): void {
    setStopExpanded(stop.id, true);
    void listRef.current?.scrollToIndex({ index: findStopRowIndex(rows, stop) });
  }

  if (record.stops.length === 0) {
    return (
      <Screen header={<Header title={TITLE} subtitle={planName} />}>
        <NoCargoState
          title="Nothing to unload yet"
          message="Add stops and cargo, then tick them off here."
        />
      </Screen>
    );
  }

  const panelProps = { progress, onSelectStop: revealStop };
  const modeSwitch = <ChecklistModeSwitch mode={checklistMode} />;
  return (
    <ChecklistScreen
      title={TITLE}
      planName={planName}
      menuActions={menuActions}
      finder={finder}
      overview={
        <>
          <UnloadPanel {...panelProps} showsProgress />
          {modeSwitch}
        </>
      }
      compactOverview={<UnloadProgressLine progress={progress} />}
      overviewRemainder={
        <>
          <UnloadPanel {...panelProps} />
          {modeSwitch}
        </>
      }
      footer={
        progress.isFinished && (
          <Button
            icon={CircleCheck}
            label="Route finished · See summary"
            onPress={() => router.navigate(buildPlanHref(planId, 'route-summary'))}
          />
        )
      }
      renderList={(listHeader) => (
        <UnloadList
          ref={listRef}
          rows={rows}
          query={query}
          header={listHeader}
          nextStop={progress.nextStop}
          checklistMode={checklistMode}
          onSetExpanded={setStopExpanded}
        />
      )}
    />
  );
}
