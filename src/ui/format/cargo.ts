import type { SequenceEntry } from '@/domain/loading-sequence';
import type { CargoItem, ExceptionReason, NotLoadedReason } from '@/domain/model';
import { formatNumber } from '@/domain/numbers';
import type { UnitSystem } from '@/domain/units';
import { getLineWeightKg, sumWeightKg } from '@/domain/weight';

import { formatWeight } from './measures';
import { formatCount, joinDetails } from './phrases';

export const NOT_LOADED_REASON_LABELS: Record<NotLoadedReason, string> = {
  'did-not-fit': 'Did not fit',
  'out-of-stock': 'Out of stock',
  cancelled: 'Cancelled',
};

export const EXCEPTION_REASON_LABELS: Record<ExceptionReason, string> = {
  missing: 'Missing',
  damaged: 'Damaged',
  refused: 'Refused',
  'nobody-there': 'Nobody there',
  other: 'Other',
};

/** "Wine glasses × 6"; a single piece is only its label. */
export function formatItemTitle({
  label,
  quantity,
}: Pick<CargoItem, 'label' | 'quantity'>): string {
  return quantity === 1 ? label : `${label} × ${formatNumber(quantity)}`;
}

export function formatLineWeight(
  line: Pick<CargoItem, 'unitWeightKg' | 'quantity'>,
  unitSystem: UnitSystem,
): string {
  return line.unitWeightKg === null ? 'no weight' : formatWeight(getLineWeightKg(line), unitSystem);
}

/** "3 items · 96 kg". */
export function formatCargoTotals(items: readonly CargoItem[], unitSystem: UnitSystem): string {
  if (items.length === 0) return 'No cargo';
  const totalWeight = formatWeight(sumWeightKg(items), unitSystem);
  return joinDetails(formatCount(items.length, 'item'), totalWeight);
}

/** The sort keys of an item, in order of priority: "Stop 3 of 3 · 120 kg · not fragile". */
export function formatLoadingReason(
  { item, stop }: Pick<SequenceEntry, 'item' | 'stop'>,
  stopCount: number,
  unitSystem: UnitSystem,
): string {
  const fragility = item.fragile ? 'fragile – loaded later' : 'not fragile';
  return `Stop ${stop.position} of ${stopCount} · ${formatLineWeight(item, unitSystem)} · ${fragility}`;
}

export function formatBlockedWarning(blockerCount: number): string {
  return blockerCount === 1
    ? 'Behind 1 item for a later stop'
    : `Behind ${blockerCount} items for later stops`;
}

/** "Not loaded: did not fit", or "Damaged: 1 of 4, still on board" with its note, or null. */
export function formatItemProblem(item: CargoItem): string | null {
  if (item.notLoadedReason) {
    return `Not loaded: ${NOT_LOADED_REASON_LABELS[item.notLoadedReason].toLowerCase()}`;
  }
  if (!item.deliveryException) return null;
  const { reason, affectedQuantity, remainsOnBoard, note } = item.deliveryException;
  const pieces =
    item.quantity > 1
      ? `: ${formatNumber(affectedQuantity)} of ${formatNumber(item.quantity)}`
      : '';
  const location = remainsOnBoard ? ', still on board' : '';
  return joinDetails(EXCEPTION_REASON_LABELS[reason] + pieces + location, note);
}
