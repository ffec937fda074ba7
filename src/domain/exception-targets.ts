import { groupBy, maxBy } from 'es-toolkit/array';

import { isNotLoaded } from './cargo-state';
import type { CargoItem, DeliveryException } from './model';

/** Equal for items whose every piece has the same exception; empty for any other item. */
function buildExceptionKey({ quantity, deliveryException: exception }: CargoItem): string {
  if (exception?.affectedQuantity !== quantity) return '';
  return JSON.stringify([exception.reason, exception.remainsOnBoard, exception.note]);
}

/**
 * Selects the items that a problem for a whole stop applies to: those that are loaded and not
 * ticked, leaving out any whose every piece already has an exception. When none is left, the
 * user is editing, and the targets are the largest group of items that share an exception.
 */
export function selectExceptionTargets(stopItems: readonly CargoItem[]): CargoItem[] {
  const loadedItems = stopItems.filter((item) => !isNotLoaded(item));
  const untickedItems = loadedItems.filter((item) => !item.unloaded);
  const groups = groupBy(untickedItems.length > 0 ? untickedItems : loadedItems, buildExceptionKey);
  return groups[''] ?? maxBy(Object.values(groups), (group) => group.length) ?? [];
}

/** Returns the exception that `selectExceptionTargets` found on all of `targets`, if any. */
export function findSharedException([item]: readonly CargoItem[]): DeliveryException | null {
  return item && buildExceptionKey(item) !== '' ? item.deliveryException : null;
}
