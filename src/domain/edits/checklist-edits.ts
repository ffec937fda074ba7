import { IMPLIED_REMAINS_ON_BOARD, isAwaitingLoad, isNotLoaded } from '@/domain/cargo-state';
import { syncItemFlags, syncStopFlags } from '@/domain/derived-fields';
import type { CargoItem, DeliveryException, NotLoadedReason, PlanRecord } from '@/domain/model';

type ProgressFields = Pick<
  CargoItem,
  'loaded' | 'notLoadedReason' | 'unloaded' | 'deliveryException'
>;

function setProgress(
  record: PlanRecord,
  isTarget: (item: CargoItem) => boolean,
  fields: Partial<ProgressFields>,
): PlanRecord {
  const cargo = record.cargo.map((item) =>
    isTarget(item) ? syncItemFlags({ ...item, ...fields }) : item,
  );
  return syncStopFlags({ ...record, cargo });
}

/** Also clears a "not loaded" mark. */
export function setItemLoaded(record: PlanRecord, itemId: string, loaded: boolean): PlanRecord {
  return setProgress(record, (item) => item.id === itemId, { loaded, notLoadedReason: null });
}

/** Also clears the item's unload tick and exception: it never reached its stop. */
export function markItemNotLoaded(
  record: PlanRecord,
  itemId: string,
  notLoadedReason: NotLoadedReason,
): PlanRecord {
  const fields = { loaded: false, notLoadedReason, deliveryException: null };
  return setProgress(record, (item) => item.id === itemId, fields);
}

export function markAllLoaded(record: PlanRecord): PlanRecord {
  return setProgress(record, isAwaitingLoad, { loaded: true });
}

export function resetLoadChecklist(record: PlanRecord): PlanRecord {
  return setProgress(record, () => true, { loaded: false, notLoadedReason: null });
}

/** An item with nothing to deliver stays unticked. */
export function setItemUnloaded(record: PlanRecord, itemId: string, unloaded: boolean): PlanRecord {
  return setProgress(record, (item) => item.id === itemId, { unloaded });
}

export function setStopUnloaded(record: PlanRecord, stopId: string, unloaded: boolean): PlanRecord {
  const stops = record.stops.map((stop) => (stop.id === stopId ? { ...stop, unloaded } : stop));
  return setProgress({ ...record, stops }, (item) => item.stopId === stopId, { unloaded });
}

/** `affectedQuantity` is limited to each item's quantity. A null `exception` removes it. */
export function setDeliveryException(
  record: PlanRecord,
  itemIds: readonly string[],
  exception: DeliveryException | null,
): PlanRecord {
  const deliveryException = exception && {
    ...exception,
    remainsOnBoard: IMPLIED_REMAINS_ON_BOARD[exception.reason] ?? exception.remainsOnBoard,
  };
  const isTarget = (item: CargoItem): boolean => itemIds.includes(item.id) && !isNotLoaded(item);
  return setProgress(record, isTarget, { deliveryException });
}

export function resetUnloadChecklist(record: PlanRecord): PlanRecord {
  const stops = record.stops.map((stop) => ({ ...stop, unloaded: false }));
  return setProgress({ ...record, stops }, () => true, {
    unloaded: false,
    deliveryException: null,
  });
}
