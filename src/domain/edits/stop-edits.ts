import { AppError } from '@/domain/app-error';
import { reconcileEdit } from '@/domain/derived-fields';
import { MAX_STOP_COUNT } from '@/domain/limits';
import type { EditContext, PlanRecord, Stop, StopDetails } from '@/domain/model';

import { moveEntity } from './move-entity';
import { setPlanFields } from './plan-edits';

function assignPositions(stops: readonly Stop[]): Stop[] {
  return stops.map((stop, index) =>
    stop.position === index + 1 ? stop : { ...stop, position: index + 1 },
  );
}

function reorderStops(record: PlanRecord, stops: readonly Stop[]): PlanRecord {
  const flagged = setPlanFields(record, { orderOutdated: true });
  return reconcileEdit(record, { ...flagged, stops: assignPositions(stops) });
}

/** Appends the stops to the end of the route. */
export function addStops(
  record: PlanRecord,
  detailsList: readonly StopDetails[],
  { generateId }: EditContext,
): PlanRecord {
  const stopCount = record.stops.length + detailsList.length;
  if (stopCount > MAX_STOP_COUNT) {
    throw new AppError('stop-limit', `stopCount=${stopCount} exceeds ${MAX_STOP_COUNT}`);
  }
  const newStops = detailsList.map((details, index) => ({
    ...details,
    id: generateId(),
    planId: record.plan.id,
    position: record.stops.length + index + 1,
    unloaded: false,
  }));
  return { ...record, stops: [...record.stops, ...newStops] };
}

export function updateStop(record: PlanRecord, stopId: string, details: StopDetails): PlanRecord {
  const stops = record.stops.map((stop) => (stop.id === stopId ? { ...stop, ...details } : stop));
  return { ...record, stops };
}

export function deleteStop(record: PlanRecord, stopId: string): PlanRecord {
  if (record.cargo.some((item) => item.stopId === stopId)) {
    throw new AppError('stop-has-cargo', `stopId=${stopId} is referenced by cargo`);
  }
  return { ...record, stops: assignPositions(record.stops.filter((stop) => stop.id !== stopId)) };
}

/** `position` is one-based. */
export function moveStop(record: PlanRecord, stopId: string, position: number): PlanRecord {
  const stops = moveEntity(record.stops, stopId, position - 1);
  return stops ? reorderStops(record, stops) : record;
}

export function reverseStops(record: PlanRecord): PlanRecord {
  return record.stops.length > 1 ? reorderStops(record, [...record.stops].reverse()) : record;
}
