import { isEqual } from 'es-toolkit/predicate';

import type { CargoItem, PlanRecord, Stop } from '@/domain/model';
import { groupCargoByStop } from '@/domain/stop-lookup';

export type Tick = 'loaded' | 'unloaded';

/** The marks of one checklist row that only the local version of a plan has. */
export interface LocalMarks {
  stop: Stop;
  /** Null for a stop without cargo, which is ticked by hand. */
  item: CargoItem | null;
  ticks: Tick[];
  /** The item has a "not loaded" mark or a delivery problem that the file lacks or reports differently. */
  hasProblem: boolean;
}

const TICKS: readonly Tick[] = ['loaded', 'unloaded'];

/** Lists the ticks and problems of `local` that `incoming` lacks, in unload order. */
export function findLocalMarks(local: PlanRecord, incoming: PlanRecord): LocalMarks[] {
  const incomingStops = new Map(incoming.stops.map((stop) => [stop.id, stop]));
  const incomingItems = new Map(incoming.cargo.map((item) => [item.id, item]));
  return groupCargoByStop(local.stops, local.cargo)
    .flatMap(({ stop, items }) =>
      items.length === 0
        ? compareStop(stop, incomingStops.get(stop.id))
        : items.map((item) => compareItem(stop, item, incomingItems.get(item.id))),
    )
    .filter(({ ticks, hasProblem }) => ticks.length > 0 || hasProblem);
}

function compareStop(stop: Stop, incomingStop: Stop | undefined): LocalMarks {
  const isLocalTick = stop.unloaded && !incomingStop?.unloaded;
  return { stop, item: null, ticks: isLocalTick ? ['unloaded'] : [], hasProblem: false };
}

function compareItem(stop: Stop, item: CargoItem, incomingItem: CargoItem | undefined): LocalMarks {
  const problem = item.notLoadedReason ?? item.deliveryException;
  const incomingProblem = incomingItem?.notLoadedReason ?? incomingItem?.deliveryException;
  return {
    stop,
    item,
    ticks: TICKS.filter((tick) => item[tick] && !incomingItem?.[tick]),
    hasProblem: problem !== null && !isEqual(problem, incomingProblem),
  };
}
