import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { MAX_ITEM_COUNT, MAX_NAME_LENGTH, MAX_STOP_COUNT } from '@/domain/limits';
import { appendNameSuffix } from '@/domain/plan-copies';
import type { PlanSummary } from '@/domain/plan-summary';
import { truncateText } from '@/domain/text';
import { sumWeightKg } from '@/domain/weight';

import type { RouteDraft, StopDraft } from './route-grouping';

/** A plan that an import would create. It is within the limits of a plan. */
export interface PlanDraft {
  name: string;
  vehicle: string | null;
  stops: readonly StopDraft[];
}

/** Splits between stops. Only a stop that exceeds the item limit by itself is in several parts. */
function splitStops(stops: readonly StopDraft[]): StopDraft[][] {
  const fittingStops = stops.flatMap((stop) =>
    stop.items.length > MAX_ITEM_COUNT
      ? chunk(stop.items, MAX_ITEM_COUNT).map((items) => ({ ...stop, items }))
      : stop,
  );
  const parts: StopDraft[][] = [];
  let itemCount = 0;
  for (const stop of fittingStops) {
    const part = parts.at(-1);
    itemCount += stop.items.length;
    if (part && part.length < MAX_STOP_COUNT && itemCount <= MAX_ITEM_COUNT) {
      part.push(stop);
    } else {
      parts.push([stop]);
      itemCount = stop.items.length;
    }
  }
  return parts;
}

/** The last part holds the last stops, so it goes into the vehicle first. */
function describePart(partNumber: number, partCount: number): string {
  const position = `part ${partNumber} of ${partCount}`;
  if (partNumber === partCount) return `${position}, load first`;
  return `${position}, load ${partNumber === 1 ? 'last' : `after part ${partNumber + 1}`}`;
}

/** Returns one draft per route, or consecutive drafts for a route that exceeds a plan's limits. */
export function buildPlanDrafts(routes: readonly RouteDraft[], baseName: string): PlanDraft[] {
  return routes.flatMap(({ vehicle, stops }) => {
    // The vehicle comes first, so that it survives when the name is shortened.
    const routeName = routes.length > 1 ? `${vehicle ?? 'No vehicle'} – ${baseName}` : baseName;
    return splitStops(stops).map((partStops, index, parts) => ({
      name:
        parts.length > 1
          ? appendNameSuffix(routeName, describePart(index + 1, parts.length))
          : truncateText(routeName, MAX_NAME_LENGTH),
      vehicle,
      stops: partStops,
    }));
  });
}

export function sumDraftTotals(
  drafts: readonly PlanDraft[],
): Pick<PlanSummary, 'stopCount' | 'itemCount' | 'totalWeightKg'> {
  const stops = drafts.flatMap((draft) => draft.stops);
  return {
    stopCount: stops.length,
    itemCount: sumBy(stops, (stop) => stop.items.length),
    totalWeightKg: sumBy(stops, (stop) => sumWeightKg(stop.items)),
  };
}
