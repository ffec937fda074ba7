import { sumBy } from 'es-toolkit/math';

import { isNotLoaded } from '@/domain/cargo-state';
import type { PlanRecord } from '@/domain/model';
import { formatNumber } from '@/domain/numbers';
import type { UnitSystem } from '@/domain/units';
import type { UnloadProgress } from '@/domain/unload-progress';
import { sumWeightKg } from '@/domain/weight';
import { formatWeight } from '@/ui/format/measures';

export interface Figure {
  caption: string;
  value: string;
}

export function listPlanFigures({ stops, cargo }: PlanRecord, unitSystem: UnitSystem): Figure[] {
  return [
    { caption: 'Stops', value: formatNumber(stops.length) },
    { caption: 'Items', value: formatNumber(cargo.length) },
    { caption: 'Pieces', value: formatNumber(sumBy(cargo, (item) => item.quantity)) },
    { caption: 'Weight', value: formatWeight(sumWeightKg(cargo), unitSystem) },
  ];
}

export function countProblems({ cargo }: PlanRecord): number {
  return cargo.filter((item) => isNotLoaded(item) || item.deliveryException).length;
}

export function listProgressFigures(
  record: PlanRecord,
  progress: UnloadProgress,
  unitSystem: UnitSystem,
): Figure[] {
  const { stops, cargo } = record;
  return [
    { caption: 'Stops done', value: `${progress.finishedStopCount} of ${stops.length}` },
    { caption: 'Unloaded', value: `${progress.unloadedCount} of ${cargo.length}` },
    { caption: 'Problems', value: formatNumber(countProblems(record)) },
    { caption: 'Still on board', value: formatWeight(progress.weightOnBoardKg, unitSystem) },
  ];
}
