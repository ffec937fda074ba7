import type { CargoItem, ExceptionReason, PlanRecord } from './model';

/** `remainsOnBoard` for the reasons that imply it. The user decides it for the others. */
export const IMPLIED_REMAINS_ON_BOARD: Partial<Record<ExceptionReason, boolean>> = {
  missing: false,
  refused: true,
  'nobody-there': true,
};

export const NO_PROGRESS = {
  loaded: false,
  notLoadedReason: null,
  unloaded: false,
  deliveryException: null,
} satisfies Partial<CargoItem>;

export function isNotLoaded(item: CargoItem): boolean {
  return item.notLoadedReason !== null;
}

export function isAwaitingLoad(item: CargoItem): boolean {
  return !item.loaded && !isNotLoaded(item);
}

export function countNotLoadedPieces(item: CargoItem): number {
  return isNotLoaded(item) ? item.quantity : 0;
}

export function countMissingPieces({ deliveryException }: CargoItem): number {
  return deliveryException?.reason === 'missing' ? deliveryException.affectedQuantity : 0;
}

/** Counts the pieces that stay in the vehicle after the item's stop. */
export function countRetainedPieces({ deliveryException }: CargoItem): number {
  return deliveryException?.remainsOnBoard ? deliveryException.affectedQuantity : 0;
}

export function countUndeliveredPieces(item: CargoItem): number {
  return countNotLoadedPieces(item) + countMissingPieces(item) + countRetainedPieces(item);
}

/** False when the item was not loaded, or when every piece is missing or retained. */
export function isDeliverable(item: CargoItem): boolean {
  return countUndeliveredPieces(item) < item.quantity;
}

/** A resolved item needs no further action at its stop. */
export function isResolved(item: CargoItem): boolean {
  return item.unloaded || !isDeliverable(item);
}

export function countDeliveredPieces(item: CargoItem): number {
  return item.unloaded ? item.quantity - countUndeliveredPieces(item) : 0;
}

/** The load checklist is optional, so an item is on board whether or not it was ticked loaded. */
export function countPiecesOnBoard(item: CargoItem): number {
  if (isNotLoaded(item)) return 0;
  return item.unloaded ? countRetainedPieces(item) : item.quantity - countMissingPieces(item);
}

export function isPlanDone({ cargo }: PlanRecord): boolean {
  return cargo.length > 0 && cargo.every(isResolved);
}

export function isPlanInProgress(record: PlanRecord): boolean {
  return record.cargo.some((item) => item.loaded || item.unloaded) && !isPlanDone(record);
}
