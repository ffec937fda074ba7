import { countUndeliveredPieces, NO_PROGRESS } from './cargo-state';
import { applyRecommendedOrder } from './derived-fields';
import { MAX_NAME_LENGTH } from './limits';
import type { EditContext, PlanRecord } from './model';
import { truncateText } from './text';

/** Shortens `name` where needed, so that "<name> (<suffix>)" fits the name limit. */
export function appendNameSuffix(name: string, suffix: string): string {
  const ending = ` (${suffix})`;
  return truncateText(name, MAX_NAME_LENGTH - ending.length) + ending;
}

/** Maps each id to a new one, preserving their order, which is the loading order's last sort key. */
function createIdMapper(
  entities: readonly { id: string }[],
  { generateId }: EditContext,
): (id: string) => string {
  const oldIds = entities.map((entity) => entity.id).sort();
  const newIds = entities.map(() => generateId()).sort();
  const newIdsByOldId = new Map(oldIds.map((oldId, index) => [oldId, newIds[index]]));
  return (id) => newIdsByOldId.get(id) ?? id;
}

/** Gives the plan, its stops and its cargo new ids, and changes nothing else. */
export function reassignIds({ plan, stops, cargo }: PlanRecord, context: EditContext): PlanRecord {
  const planId = context.generateId();
  const mapStopId = createIdMapper(stops, context);
  const mapItemId = createIdMapper(cargo, context);
  return {
    plan: { ...plan, id: planId },
    stops: stops.map((stop) => ({ ...stop, id: mapStopId(stop.id), planId })),
    cargo: cargo.map((item) => ({
      ...item,
      id: mapItemId(item.id),
      planId,
      stopId: mapStopId(item.stopId),
    })),
  };
}

function copyWithoutProgress(record: PlanRecord, suffix: string, context: EditContext): PlanRecord {
  const { plan, stops, cargo } = reassignIds(record, context);
  const timestamp = context.getCurrentTime().toISOString();
  return {
    plan: {
      ...plan,
      name: appendNameSuffix(plan.name, suffix),
      pinned: false,
      archived: false,
      createdAt: timestamp,
      updatedAt: timestamp,
    },
    stops: stops.map((stop) => ({ ...stop, unloaded: false })),
    cargo: cargo.map((item) => ({ ...item, ...NO_PROGRESS })),
  };
}

export function duplicatePlan(record: PlanRecord, context: EditContext): PlanRecord {
  return copyWithoutProgress(record, 'copy', context);
}

export function duplicateStops(record: PlanRecord, context: EditContext): PlanRecord {
  return applyRecommendedOrder(duplicatePlan({ ...record, cargo: [] }, context));
}

/** Builds a plan of the not-loaded items and the undelivered pieces, with their stops. */
export function createFollowUpPlan(record: PlanRecord, context: EditContext): PlanRecord {
  const cargo = record.cargo
    .map((item) => ({ ...item, quantity: countUndeliveredPieces(item) }))
    .filter((item) => item.quantity > 0);
  const stopIds = new Set(cargo.map((item) => item.stopId));
  const stops = record.stops
    .filter((stop) => stopIds.has(stop.id))
    .map((stop, index) => ({ ...stop, position: index + 1 }));
  return applyRecommendedOrder(
    copyWithoutProgress({ plan: record.plan, stops, cargo }, 'follow-up', context),
  );
}
