import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Panel } from '@/components/card';
import { SegmentedControl } from '@/components/segmented-control';
import { VehicleDiagram } from '@/components/vehicle/vehicle-diagram';
import { VehicleLegend } from '@/components/vehicle/vehicle-legend';
import { setPlanFields } from '@/domain/edits/plan-edits';
import type { Plan, Stop } from '@/domain/model';
import type { UnloadProgress } from '@/domain/unload-progress';
import { buildUnloadingSegments } from '@/domain/vehicle-segments';
import { usePlanId } from '@/hooks/use-plan';
import { useSetting } from '@/hooks/use-setting';
import { ProgressLine } from '@/screens/checklist/progress-line';
import { usePlanEdits } from '@/screens/shared/use-plan-edits';
import { formatWeight } from '@/ui/format/measures';

const MODE_OPTIONS = [
  { value: 'item', label: 'Per item' },
  { value: 'stop', label: 'Per stop' },
] as const;

interface UnloadPanelProps {
  progress: UnloadProgress;
  showsProgress?: boolean;
  onSelectStop: (stop: Stop) => void;
}

export function UnloadPanel({
  progress,
  showsProgress,
  onSelectStop,
}: UnloadPanelProps): ReactElement | null {
  const segments = buildUnloadingSegments(progress.sequence, progress.nextStop);
  if (!showsProgress && segments.length === 0) return null;
  return (
    <Panel>
      {showsProgress && <UnloadProgressLine progress={progress} onPanel />}
      {segments.length > 0 && (
        <View>
          <VehicleDiagram segments={segments} onSelectSegment={({ stop }) => onSelectStop(stop)} />
          <VehicleLegend segments={segments} />
        </View>
      )}
    </Panel>
  );
}

interface UnloadProgressLineProps {
  progress: UnloadProgress;
  onPanel?: boolean;
}

export function UnloadProgressLine({ progress, onPanel }: UnloadProgressLineProps): ReactElement {
  const unitSystem = useSetting('unitSystem');
  if (progress.sequence.length === 0) {
    return (
      <ProgressLine
        onPanel={onPanel}
        doneCount={progress.finishedStopCount}
        totalCount={progress.groups.length}
        participle="visited"
        detail="No cargo"
      />
    );
  }
  return (
    <ProgressLine
      onPanel={onPanel}
      doneCount={progress.unloadedCount}
      totalCount={progress.sequence.length}
      participle="unloaded"
      detail={`${formatWeight(progress.weightOnBoardKg, unitSystem)} on board`}
    />
  );
}

export function ChecklistModeSwitch({ mode }: { mode: Plan['checklistMode'] }): ReactElement {
  const planId = usePlanId();
  const { applyEdit } = usePlanEdits();
  return (
    <SegmentedControl
      label="Checklist mode"
      options={MODE_OPTIONS}
      value={mode}
      onChange={(checklistMode) =>
        applyEdit(planId, (record) => setPlanFields(record, { checklistMode }))
      }
    />
  );
}
