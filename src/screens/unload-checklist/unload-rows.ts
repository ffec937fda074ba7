import { filterEntries, matchesStop } from '@/domain/cargo-search';
import { countPiecesOnBoard, isDeliverable, isResolved } from '@/domain/cargo-state';
import type { Stop } from '@/domain/model';
import type { UnitSystem } from '@/domain/units';
import type { UnloadEntry, UnloadGroup } from '@/domain/unload-progress';
import { formatCargoTotals, formatLineWeight } from '@/ui/format/cargo';
import { formatCount, formatProgress, joinDetails } from '@/ui/format/phrases';

export type UnloadRow =
  | { type: 'stop'; key: string; group: UnloadGroup; isExpanded: boolean }
  | { type: 'item'; key: string; entry: UnloadEntry; isLast: boolean };

/** Flattens the stops for a virtualized list. A search shows every match, expanded. */
export function buildUnloadRows(
  groups: readonly UnloadGroup[],
  query: string,
  isStopExpanded: (stop: Stop) => boolean,
): UnloadRow[] {
  return groups.flatMap((group): UnloadRow[] => {
    const isExpanded = query !== '' || isStopExpanded(group.stop);
    const entries = isExpanded ? filterEntries(group.entries, query) : [];
    if (query !== '' && entries.length === 0 && !matchesStop(group.stop, query)) return [];
    return [
      { type: 'stop', key: `stop:${group.stop.id}`, group, isExpanded: entries.length > 0 },
      ...entries.map((entry, index): UnloadRow => ({
        type: 'item',
        key: `item:${entry.item.id}`,
        entry,
        isLast: index === entries.length - 1,
      })),
    ];
  });
}

export function findStopRowIndex(rows: readonly UnloadRow[], stop: Stop | null): number {
  return rows.findIndex((row) => row.type === 'stop' && row.group.stop.id === stop?.id);
}

/** "No. 9 · behind 1 item · 32 kg". */
export function describeEntry(
  { item, loadNumber, depth }: UnloadEntry,
  unitSystem: UnitSystem,
): string {
  const location = depth === 0 ? 'at the door' : `behind ${formatCount(depth, 'item')}`;
  return joinDetails(
    `No. ${loadNumber}`,
    countPiecesOnBoard(item) > 0 ? location : item.unloaded && 'unloaded',
    item.unitWeightKg !== null && formatLineWeight(item, unitSystem),
  );
}

export interface StopStatus {
  statusText: string;
  warning: string | null;
  /** "undeliverable": the stop has cargo, but none of it can be ticked. */
  cargoState: 'none' | 'complete' | 'with-problems' | 'undeliverable';
}

export function describeStop({ entries }: UnloadGroup, unitSystem: UnitSystem): StopStatus {
  const items = entries.map((entry) => entry.item);
  const unloadedCount = items.filter((item) => item.unloaded).length;
  const notLoadedCount = items.filter((item) => item.notLoadedReason).length;
  const exceptionCount = items.filter((item) => item.deliveryException).length;

  let cargoState: StopStatus['cargoState'] = 'complete';
  if (items.length === 0) cargoState = 'none';
  else if (!items.some(isDeliverable)) cargoState = 'undeliverable';
  else if (notLoadedCount + exceptionCount > 0) cargoState = 'with-problems';

  return {
    cargoState,
    warning: describeBlockage(entries),
    statusText: joinDetails(
      items.some(isResolved)
        ? formatProgress(unloadedCount, items.length, 'unloaded')
        : formatCargoTotals(items, unitSystem),
      notLoadedCount > 0 && `${notLoadedCount} not loaded`,
      exceptionCount > 0 && formatCount(exceptionCount, 'problem'),
    ),
  };
}

function describeBlockage(entriesFromDoor: readonly UnloadEntry[]): string | null {
  // Whatever blocks any item of the stop also blocks its deepest one.
  const deepestEntry = entriesFromDoor.findLast(({ item }) => !isResolved(item));
  if (!deepestEntry || deepestEntry.blockerCount === 0) return null;
  const blockers = formatCount(deepestEntry.blockerCount, 'item');
  return deepestEntry.retainedBlockerCount === deepestEntry.blockerCount
    ? `Blocked by ${blockers} still on board`
    : `Blocked by ${blockers} for other stops`;
}
