import type { ReactElement } from 'react';

import { Panel } from '@/components/card';
import { VehicleDiagram } from '@/components/vehicle/vehicle-diagram';
import type { LoadProgress } from '@/domain/load-progress';
import { formatNumber } from '@/domain/numbers';
import { convertFromMetric, WEIGHT_UNITS } from '@/domain/units';
import { buildLoadingSegments } from '@/domain/vehicle-segments';
import { useSetting } from '@/hooks/use-setting';
import { ProgressLine } from '@/screens/checklist/progress-line';
import { formatWeight } from '@/ui/format/measures';

import { NextItem } from './next-item';

interface LoadPanelProps {
  progress: LoadProgress;
  showsDiagram?: boolean;
  showsNextItem?: boolean;
  onSelectIndex: (sequenceIndex: number) => void;
}

export function LoadPanel({
  progress,
  showsDiagram,
  showsNextItem,
  onSelectIndex,
}: LoadPanelProps): ReactElement {
  return (
    <Panel>
      {showsDiagram && (
        <VehicleDiagram
          segments={buildLoadingSegments(progress.sequence, progress.nextEntry)}
          onSelectSegment={(segment) => onSelectIndex(segment.startIndex)}
        />
      )}
      {showsNextItem && <NextItem progress={progress} />}
    </Panel>
  );
}

export function LoadProgressLine({ progress }: { progress: LoadProgress }): ReactElement {
  const unitSystem = useSetting('unitSystem');
  const loadedWeight = convertFromMetric(progress.loadedWeightKg, WEIGHT_UNITS[unitSystem]);
  return (
    <ProgressLine
      doneCount={progress.loadedCount}
      totalCount={progress.sequence.length}
      participle="loaded"
      detail={`${formatNumber(loadedWeight)} of ${formatWeight(progress.totalWeightKg, unitSystem)}`}
    />
  );
}
