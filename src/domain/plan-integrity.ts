import { IMPLIED_REMAINS_ON_BOARD, isDeliverable, isNotLoaded } from './cargo-state';
import type { CargoItem, PlanRecord, Stop } from './model';

/** The first violated rule of a record. Users see `message`. */
export interface RecordIssue {
  /** Keys from the record to the value, such as `['cargo', 3, 'quantity']`. */
  path: (string | number)[];
  message: string;
}

type Collection = 'stops' | 'cargo';

/** Checks the rules that span several fields or entities. */
export function findIntegrityIssue(record: PlanRecord): RecordIssue | null {
  const { plan, stops, cargo } = record;
  const positions = stops.map((stop) => stop.position);
  // An auto plan's order is derived, so only a custom plan needs a complete one.
  const customIndexes = plan.orderMode === 'custom' ? cargo.map((item) => item.loadIndex) : [];
  return (
    findIdIssue('stops', stops, plan.id) ??
    findIdIssue('cargo', cargo, plan.id) ??
    findOrdinalIssue('stops', 'position', positions) ??
    findOrdinalIssue('cargo', 'loadIndex', customIndexes) ??
    findCargoIssue(record)
  );
}

function findIdIssue(
  collection: Collection,
  entities: readonly (Stop | CargoItem)[],
  planId: string,
): RecordIssue | null {
  const duplicateIndex = findDuplicateIndex(entities.map((entity) => entity.id));
  if (duplicateIndex >= 0) {
    return { path: [collection, duplicateIndex, 'id'], message: 'Is used more than once' };
  }
  const foreignIndex = entities.findIndex((entity) => entity.planId !== planId);
  if (foreignIndex >= 0) {
    return { path: [collection, foreignIndex, 'planId'], message: 'Belongs to another plan' };
  }
  return null;
}

function findOrdinalIssue(
  collection: Collection,
  field: string,
  ordinals: readonly (number | null)[],
): RecordIssue | null {
  const outOfRangeIndex = ordinals.findIndex(
    (ordinal) => ordinal === null || ordinal % 1 !== 0 || ordinal < 1 || ordinal > ordinals.length,
  );
  const index = outOfRangeIndex >= 0 ? outOfRangeIndex : findDuplicateIndex(ordinals);
  if (index < 0) return null;
  return {
    path: [collection, index, field],
    message: `Must run from 1 to ${ordinals.length} without gaps or repeats`,
  };
}

/** Returns the index of the first value that occurred before, or -1. */
export function findDuplicateIndex(values: readonly unknown[]): number {
  const seenValues = new Set<unknown>();
  return values.findIndex((value) => {
    const isDuplicate = seenValues.has(value);
    seenValues.add(value);
    return isDuplicate;
  });
}

function findCargoIssue({ stops, cargo }: PlanRecord): RecordIssue | null {
  const stopIds = new Set(stops.map((stop) => stop.id));
  for (const item of cargo) {
    const issue = findItemIssue(item, stopIds);
    if (issue) return { ...issue, path: ['cargo', cargo.indexOf(item), ...issue.path] };
  }
  return null;
}

function findItemIssue(item: CargoItem, stopIds: ReadonlySet<string>): RecordIssue | null {
  const exception = item.deliveryException;
  if (!stopIds.has(item.stopId)) {
    return { path: ['stopId'], message: 'Names a stop that is not in the plan' };
  }
  if (isNotLoaded(item) && (item.loaded || item.unloaded || exception)) {
    return { path: ['notLoadedReason'], message: 'Contradicts a tick or a delivery problem' };
  }
  if (!exception) return null;
  if (exception.affectedQuantity > item.quantity) {
    return { path: ['deliveryException', 'affectedQuantity'], message: 'Exceeds the quantity' };
  }
  if (IMPLIED_REMAINS_ON_BOARD[exception.reason] === !exception.remainsOnBoard) {
    return { path: ['deliveryException', 'remainsOnBoard'], message: 'Contradicts the reason' };
  }
  if (item.unloaded && !isDeliverable(item)) {
    return { path: ['unloaded'], message: 'Is ticked, but no piece was delivered' };
  }
  return null;
}
