import * as v from 'valibot';

import { isAwaitingLoad, isPlanDone } from './cargo-state';
import type { PlanRecord } from './model';
import { sumWeightKg } from './weight';

/** What the plan list shows of a plan, and sorts it by. */
export const planSummarySchema = v.object({
  id: v.string(),
  name: v.string(),
  vehicle: v.nullable(v.string()),
  pinned: v.boolean(),
  archived: v.boolean(),
  createdAtMs: v.number(),
  updatedAtMs: v.number(),
  status: v.picklist(['planned', 'loading', 'unloading', 'done']),
  stopCount: v.number(),
  itemCount: v.number(),
  unloadedCount: v.number(),
  totalWeightKg: v.number(),
});

export type PlanSummary = v.InferOutput<typeof planSummarySchema>;
export type PlanStatus = PlanSummary['status'];

export function getPlanStatus(record: PlanRecord): PlanStatus {
  if (isPlanDone(record)) return 'done';
  if (record.cargo.some((item) => item.unloaded || item.deliveryException)) return 'unloading';
  if (!record.cargo.every(isAwaitingLoad)) return 'loading';
  return 'planned';
}

export function summarizePlan(record: PlanRecord): PlanSummary {
  const { plan, stops, cargo } = record;
  return {
    id: plan.id,
    name: plan.name,
    vehicle: plan.vehicle,
    pinned: plan.pinned,
    archived: plan.archived,
    createdAtMs: Date.parse(plan.createdAt),
    updatedAtMs: Date.parse(plan.updatedAt),
    status: getPlanStatus(record),
    stopCount: stops.length,
    itemCount: cargo.length,
    unloadedCount: cargo.filter((item) => item.unloaded).length,
    totalWeightKg: sumWeightKg(cargo),
  };
}
