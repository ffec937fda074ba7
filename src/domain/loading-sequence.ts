import { sortByLoadIndex } from './loading-order';
import type { CargoItem, PlanRecord, Stop } from './model';
import { createStopLookup } from './stop-lookup';

export interface SequenceEntry {
  item: CargoItem;
  stop: Stop;
  loadNumber: number;
  /** Items for later stops that stand between this item and the door. Above 0, it is blocked. */
  blockerCount: number;
}

const entriesByItem = new WeakMap<CargoItem, SequenceEntry>();

/** Returns the item's previous entry when it is equal, so that lists skip the unchanged rows. */
function internEntry(entry: SequenceEntry): SequenceEntry {
  const previous = entriesByItem.get(entry.item);
  const isEqual =
    previous?.stop === entry.stop &&
    previous.loadNumber === entry.loadNumber &&
    previous.blockerCount === entry.blockerCount;
  if (isEqual) return previous;
  entriesByItem.set(entry.item, entry);
  return entry;
}

/**
 * Returns the plan's cargo from the front of the vehicle to the door, with reachability.
 * `canBlock` selects the items that count as blockers; the default is every item.
 */
export function buildLoadingSequence(
  { stops, cargo }: PlanRecord,
  canBlock: (item: CargoItem) => boolean = () => true,
): SequenceEntry[] {
  const getStop = createStopLookup(stops);
  // Indexed by stop position; holds the items visited so far, which are those nearer the door.
  const blockerCountsByPosition: number[] = [];

  return sortByLoadIndex(cargo)
    .reverse()
    .map((item, indexFromDoor) => {
      const stop = getStop(item);
      const blockerCount = blockerCountsByPosition
        .slice(stop.position + 1)
        .reduce((total, count) => total + count, 0);
      if (canBlock(item)) {
        blockerCountsByPosition[stop.position] = (blockerCountsByPosition[stop.position] ?? 0) + 1;
      }
      return internEntry({ item, stop, loadNumber: cargo.length - indexFromDoor, blockerCount });
    })
    .reverse();
}
