import { isDeliverable, isPlanInProgress, isResolved } from './cargo-state';
import { assignLoadIndexes, calculateLoadingOrder, sortByLoadIndex } from './loading-order';
import type { CargoItem, PlanRecord } from './model';
import { groupCargoByStop } from './stop-lookup';

// Stored fields that follow from other fields: `loadIndex`, the order notices and `unloaded`.

export const NO_ORDER_NOTICES = { cargoAppended: false, orderOutdated: false };

export function applyRecommendedOrder({ plan, stops, cargo }: PlanRecord): PlanRecord {
  return {
    plan: { ...plan, ...NO_ORDER_NOTICES, orderMode: 'auto' },
    stops,
    cargo: assignLoadIndexes(cargo, calculateLoadingOrder(stops, cargo)),
  };
}

export function applyCustomOrder(record: PlanRecord, sequence: readonly CargoItem[]): PlanRecord {
  return {
    ...record,
    plan: { ...record.plan, orderMode: 'custom' },
    cargo: assignLoadIndexes(record.cargo, sequence),
  };
}

/** A stop with cargo is unloaded when every item is resolved. One without cargo keeps its flag. */
export function syncStopFlags(record: PlanRecord): PlanRecord {
  const stops = groupCargoByStop(record.stops, record.cargo).map(({ stop, items }) => {
    const unloaded = items.length > 0 ? items.every(isResolved) : stop.unloaded;
    return unloaded === stop.unloaded ? stop : { ...stop, unloaded };
  });
  return { ...record, stops };
}

/** Limits an exception to the item's quantity, and unticks an item that has nothing to deliver. */
export function syncItemFlags(item: CargoItem): CargoItem {
  const deliveryException = item.deliveryException && {
    ...item.deliveryException,
    affectedQuantity: Math.min(item.deliveryException.affectedQuantity, item.quantity),
  };
  const limitedItem = { ...item, deliveryException };
  return { ...limitedItem, unloaded: item.unloaded && isDeliverable(limitedItem) };
}

/** Updates the derived fields of `edited`, the result of editing stops or cargo of `previous`. */
export function reconcileEdit(previous: PlanRecord, edited: PlanRecord): PlanRecord {
  return syncStopFlags(untickEmptiedStops(previous, reconcileOrder(previous, edited)));
}

function reconcileOrder(previous: PlanRecord, edited: PlanRecord): PlanRecord {
  const preserved = applyCustomOrder(edited, sortByLoadIndex(edited.cargo));
  if (previous.plan.orderMode === 'custom') return preserved;

  const recommended = applyRecommendedOrder(edited);
  const changesSequence = recommended.cargo.some(
    (item, index) => item.loadIndex !== preserved.cargo[index]?.loadIndex,
  );
  if (!changesSequence || !isPlanInProgress(previous)) return recommended;

  // Cargo is already in the vehicle, so the sequence must keep matching it.
  const orderOutdated = !preserved.plan.cargoAppended;
  return { ...preserved, plan: { ...preserved.plan, orderOutdated } };
}

/** A stop that lost its last item is a stop without cargo, and those start unticked. */
function untickEmptiedStops(previous: PlanRecord, edited: PlanRecord): PlanRecord {
  const emptiedStopIds = new Set(previous.cargo.map((item) => item.stopId));
  for (const item of edited.cargo) emptiedStopIds.delete(item.stopId);
  const stops = edited.stops.map((stop) =>
    emptiedStopIds.has(stop.id) ? { ...stop, unloaded: false } : stop,
  );
  return { ...edited, stops };
}
