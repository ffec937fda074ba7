import { isAwaitingLoad, isNotLoaded } from './cargo-state';
import { buildLoadingSequence, type SequenceEntry } from './loading-sequence';
import type { PlanRecord } from './model';
import { sumWeightKg } from './weight';

export interface LoadProgress {
  sequence: SequenceEntry[];
  /** Null when every item is ticked or marked not loaded. */
  nextEntry: SequenceEntry | null;
  notLoadedEntries: SequenceEntry[];
  loadedCount: number;
  loadedWeightKg: number;
  totalWeightKg: number;
}

export function calculateLoadProgress(record: PlanRecord): LoadProgress {
  const sequence = buildLoadingSequence(record);
  const loadedItems = record.cargo.filter((item) => item.loaded);
  return {
    sequence,
    nextEntry: sequence.find(({ item }) => isAwaitingLoad(item)) ?? null,
    notLoadedEntries: sequence.filter(({ item }) => isNotLoaded(item)),
    loadedCount: loadedItems.length,
    loadedWeightKg: sumWeightKg(loadedItems),
    totalWeightKg: sumWeightKg(record.cargo),
  };
}
