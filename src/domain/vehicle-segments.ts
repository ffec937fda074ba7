import { countRetainedPieces, isAwaitingLoad, isNotLoaded, isResolved } from './cargo-state';
import type { SequenceEntry } from './loading-sequence';
import type { Stop } from './model';

export type SegmentState =
  | 'on-board'
  | 'next'
  | 'blocked'
  | 'to-load'
  | 'loaded'
  | 'not-loaded'
  | 'unloaded'
  | 'missing'
  | 'retained';

/** A run of consecutive items for one stop. */
export interface VehicleSegment {
  stop: Stop;
  /** Index in the loading sequence of the run's first item. */
  startIndex: number;
  itemCount: number;
  state: SegmentState;
}

interface Run {
  stop: Stop;
  startIndex: number;
  entries: SequenceEntry[];
}

function buildSegments(
  sequence: readonly SequenceEntry[],
  getState: (run: Run) => SegmentState,
): VehicleSegment[] {
  const runs: Run[] = [];
  sequence.forEach((entry, index) => {
    const lastRun = runs.at(-1);
    if (lastRun?.stop === entry.stop) lastRun.entries.push(entry);
    else runs.push({ stop: entry.stop, startIndex: index, entries: [entry] });
  });
  return runs.map((run) => ({
    stop: run.stop,
    startIndex: run.startIndex,
    itemCount: run.entries.length,
    state: run.entries.every(({ item }) => isNotLoaded(item)) ? 'not-loaded' : getState(run),
  }));
}

/** The vehicle as planned. The first stop that has cargo is "next". */
export function buildPlannedSegments(sequence: readonly SequenceEntry[]): VehicleSegment[] {
  const firstPosition = Math.min(...sequence.map(({ stop }) => stop.position));
  return buildSegments(sequence, ({ stop, entries }) => {
    if (entries.some((entry) => entry.blockerCount > 0)) return 'blocked';
    return stop.position === firstPosition ? 'next' : 'on-board';
  });
}

export function buildLoadingSegments(
  sequence: readonly SequenceEntry[],
  nextEntry: SequenceEntry | null,
): VehicleSegment[] {
  return buildSegments(sequence, ({ entries }) => {
    if (nextEntry && entries.includes(nextEntry)) return 'next';
    return entries.some(({ item }) => isAwaitingLoad(item)) ? 'to-load' : 'loaded';
  });
}

export function buildUnloadingSegments(
  sequence: readonly SequenceEntry[],
  nextStop: Stop | null,
): VehicleSegment[] {
  return buildSegments(sequence, ({ stop, entries }) => {
    const pendingEntries = entries.filter(({ item }) => !isResolved(item));
    if (pendingEntries.length === 0) {
      if (entries.some(({ item }) => countRetainedPieces(item) > 0)) return 'retained';
      return entries.some(({ item }) => item.unloaded) ? 'unloaded' : 'missing';
    }
    if (stop === nextStop) return 'next';
    return pendingEntries.some((entry) => entry.blockerCount > 0) ? 'blocked' : 'on-board';
  });
}
