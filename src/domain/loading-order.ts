import { memoize } from 'es-toolkit/function';

import type { CargoItem, Stop } from './model';
import { createStopLookup } from './stop-lookup';
import { buildSortKey, compareValues } from './text';
import { convertToWholeGrams, getLineWeightKg } from './weight';

/** Returns the recommended order, from the deepest item to the one nearest the door. */
export function calculateLoadingOrder(
  stops: readonly Stop[],
  cargo: readonly CargoItem[],
): CargoItem[] {
  const getStop = createStopLookup(stops);
  // Built on demand, because a label matters only when the weights tie.
  const getLabelKey = memoize(buildSortKey);
  return cargo
    .map((item) => ({
      item,
      stopPosition: getStop(item).position,
      lineWeightGrams: convertToWholeGrams(getLineWeightKg(item)),
    }))
    .sort(
      (left, right) =>
        right.stopPosition - left.stopPosition ||
        Number(left.item.fragile) - Number(right.item.fragile) ||
        right.lineWeightGrams - left.lineWeightGrams ||
        compareValues(getLabelKey(left.item.label), getLabelKey(right.item.label)) ||
        Date.parse(left.item.createdAt) - Date.parse(right.item.createdAt) ||
        compareValues(left.item.id, right.item.id),
    )
    .map(({ item }) => item);
}

/** Returns the stored order. Items without a `loadIndex` go last, in order of creation. */
export function sortByLoadIndex(cargo: readonly CargoItem[]): CargoItem[] {
  const lastIndex = Number.MAX_SAFE_INTEGER;
  return [...cargo].sort(
    (left, right) => (left.loadIndex ?? lastIndex) - (right.loadIndex ?? lastIndex),
  );
}

/** Sets each item's `loadIndex` to its one-based index in `sequence`. */
export function assignLoadIndexes(
  cargo: readonly CargoItem[],
  sequence: readonly CargoItem[],
): CargoItem[] {
  const loadIndexesById = new Map(sequence.map((item, index) => [item.id, index + 1]));
  return cargo.map((item) => {
    const loadIndex = loadIndexesById.get(item.id) ?? null;
    return loadIndex === item.loadIndex ? item : { ...item, loadIndex };
  });
}
