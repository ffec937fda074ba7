import { AppError } from './app-error';
import type { CargoItem, Stop } from './model';

export interface StopGroup {
  stop: Stop;
  items: CargoItem[];
}

/** Returns a constant-time lookup of an item's stop. */
export function createStopLookup(
  stops: readonly Stop[],
): (item: Pick<CargoItem, 'stopId'>) => Stop {
  const stopsById = new Map(stops.map((stop) => [stop.id, stop]));
  return (item) => {
    const stop = stopsById.get(item.stopId);
    if (!stop) throw new AppError('invalid-record', `No stop has stopId=${item.stopId}`);
    return stop;
  };
}

/** Returns one group per stop, in the order of `stops`. Items keep the order of `cargo`. */
export function groupCargoByStop(stops: readonly Stop[], cargo: readonly CargoItem[]): StopGroup[] {
  const groups = new Map<string, StopGroup>(stops.map((stop) => [stop.id, { stop, items: [] }]));
  for (const item of cargo) groups.get(item.stopId)?.items.push(item);
  return [...groups.values()];
}
