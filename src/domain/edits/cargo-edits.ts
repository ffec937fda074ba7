import { AppError } from '@/domain/app-error';
import { NO_PROGRESS } from '@/domain/cargo-state';
import { applyRecommendedOrder, reconcileEdit, syncItemFlags } from '@/domain/derived-fields';
import { MAX_ITEM_COUNT } from '@/domain/limits';
import type { CargoDetails, CargoItem, EditContext, PlanRecord } from '@/domain/model';

import { setPlanFields } from './plan-edits';

/** `cargo` must hold the items of `record.cargo`, edited, at the same indexes. */
function replaceCargo(record: PlanRecord, cargo: readonly CargoItem[]): PlanRecord {
  const isReassigned = cargo.some((item, index) => item.stopId !== record.cargo[index]?.stopId);
  const flagged = isReassigned ? setPlanFields(record, { orderOutdated: true }) : record;
  return reconcileEdit(record, { ...flagged, cargo });
}

export function addCargoItems(
  record: PlanRecord,
  detailsList: readonly CargoDetails[],
  { generateId, getCurrentTime }: EditContext,
): PlanRecord {
  if (detailsList.length === 0) return record;
  const itemCount = record.cargo.length + detailsList.length;
  if (itemCount > MAX_ITEM_COUNT) {
    throw new AppError('item-limit', `itemCount=${itemCount} exceeds ${MAX_ITEM_COUNT}`);
  }
  const createdAt = getCurrentTime().toISOString();
  const newItems = detailsList.map((details) => ({
    ...details,
    ...NO_PROGRESS,
    id: generateId(),
    planId: record.plan.id,
    loadIndex: null,
    createdAt,
  }));
  const flagged = setPlanFields(record, { cargoAppended: true });
  return reconcileEdit(record, { ...flagged, cargo: [...record.cargo, ...newItems] });
}

export function updateCargoItem(
  record: PlanRecord,
  itemId: string,
  details: Partial<CargoDetails>,
): PlanRecord {
  return replaceCargo(
    record,
    record.cargo.map((item) =>
      item.id === itemId ? syncItemFlags({ ...item, ...details }) : item,
    ),
  );
}

export function deleteCargoItem(record: PlanRecord, itemId: string): PlanRecord {
  const cargo = record.cargo.filter((item) => item.id !== itemId);
  const edited = reconcileEdit(record, { ...record, cargo });
  // Without cargo there is no custom order to preserve.
  return cargo.length > 0 ? edited : applyRecommendedOrder(edited);
}

export function reassignStopCargo(
  record: PlanRecord,
  sourceStopId: string,
  targetStopId: string,
): PlanRecord {
  return replaceCargo(
    record,
    record.cargo.map((item) =>
      item.stopId === sourceStopId ? { ...item, stopId: targetStopId } : item,
    ),
  );
}
