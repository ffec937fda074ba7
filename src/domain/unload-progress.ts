import { countPiecesOnBoard, isPlanDone, isResolved } from './cargo-state';
import { buildLoadingSequence, type SequenceEntry } from './loading-sequence';
import type { PlanRecord, Stop } from './model';
import { sumWeightKg } from './weight';

/** `blockerCount` counts only cargo on board, and includes `retainedBlockerCount`. */
export interface UnloadEntry extends SequenceEntry {
  /** Items on board between this item and the door. */
  depth: number;
  /** Those of them that stayed on board at another stop. */
  retainedBlockerCount: number;
}

export interface UnloadGroup {
  stop: Stop;
  /** Nearest the door first. */
  entries: UnloadEntry[];
}

export interface UnloadProgress {
  /** From the front of the vehicle to the door. */
  sequence: UnloadEntry[];
  /** In unload order. */
  groups: UnloadGroup[];
  nextStop: Stop | null;
  finishedStopCount: number;
  unloadedCount: number;
  weightOnBoardKg: number;
  /** A route without cargo is finished when every stop is ticked. */
  isFinished: boolean;
}

function listEntriesFromDoor(record: PlanRecord): UnloadEntry[] {
  const retainedCountsByStop = new Map<Stop, number>();
  let retainedCount = 0;
  let depth = 0;

  return buildLoadingSequence(record, (item) => !isResolved(item))
    .reverse()
    .map(({ item, stop, loadNumber, blockerCount: laterStopCount }) => {
      const ownRetainedCount = retainedCountsByStop.get(stop) ?? 0;
      const retainedBlockerCount = retainedCount - ownRetainedCount;
      const blockerCount = laterStopCount + retainedBlockerCount;
      const entry = { item, stop, loadNumber, depth, blockerCount, retainedBlockerCount };

      const isOnBoard = countPiecesOnBoard(item) > 0;
      if (isOnBoard) depth += 1;
      if (isOnBoard && isResolved(item)) {
        retainedCount += 1;
        retainedCountsByStop.set(stop, ownRetainedCount + 1);
      }
      return entry;
    });
}

export function calculateUnloadProgress(record: PlanRecord): UnloadProgress {
  const { stops, cargo } = record;
  const entriesFromDoor = listEntriesFromDoor(record);
  const groups = stops.map((stop): UnloadGroup => ({ stop, entries: [] }));
  for (const entry of entriesFromDoor) groups[entry.stop.position - 1]?.entries.push(entry);
  const nextStop = stops.find((stop) => !stop.unloaded) ?? null;
  return {
    sequence: [...entriesFromDoor].reverse(),
    groups,
    nextStop,
    finishedStopCount: stops.filter((stop) => stop.unloaded).length,
    unloadedCount: cargo.filter((item) => item.unloaded).length,
    weightOnBoardKg: sumWeightKg(cargo, countPiecesOnBoard),
    isFinished: isPlanDone(record) || (stops.length > 0 && nextStop === null),
  };
}
