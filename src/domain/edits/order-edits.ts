import { applyCustomOrder, NO_ORDER_NOTICES } from '@/domain/derived-fields';
import { sortByLoadIndex } from '@/domain/loading-order';
import type { PlanChange, PlanRecord } from '@/domain/model';
import { groupCargoByStop } from '@/domain/stop-lookup';

import { moveEntity } from './move-entity';
import { setPlanFields } from './plan-edits';

/** `loadNumber` is one-based. */
export function moveCargoItem(record: PlanRecord, itemId: string, loadNumber: number): PlanRecord {
  const sequence = moveEntity(sortByLoadIndex(record.cargo), itemId, loadNumber - 1);
  return sequence ? applyCustomOrder(record, sequence) : record;
}

/** Makes every item reachable, and keeps the existing order within each stop. */
export function fixBlockedItems(record: PlanRecord): PlanRecord {
  const sequence = groupCargoByStop(record.stops, sortByLoadIndex(record.cargo))
    .reverse()
    .flatMap((group) => group.items);
  return applyCustomOrder(setPlanFields(record, NO_ORDER_NOTICES), sequence);
}

/** True when the items that exist both before and after the change are in another order. */
export function hasRelativeOrderChanged({ before, after }: PlanChange): boolean {
  const listSharedIds = (record: PlanRecord, other: PlanRecord): string[] => {
    const otherIds = new Set(other.cargo.map((item) => item.id));
    return sortByLoadIndex(record.cargo)
      .map((item) => item.id)
      .filter((id) => otherIds.has(id));
  };
  const previousIds = listSharedIds(before, after);
  return listSharedIds(after, before).some((id, index) => id !== previousIds[index]);
}
