import type { SheetField } from '@/domain/route-sheet/sheet-choices';
import type { SheetLayout } from '@/domain/route-sheet/sheet-layout';
import { buildTextKey } from '@/domain/route-sheet/tables/sheet-table';

import { getFieldText } from './field-text';
import type { RowReading } from './row-reading';

const STOP_FIELDS: readonly SheetField[] = ['stopName', 'address', 'stopOrder'];

/** True when each vehicle is named once, above its rows, as merged cells are saved. */
function namesEachVehicleOnce(readings: readonly RowReading[], layout: SheetLayout): boolean {
  const vehicles = readings.flatMap(({ stop }) => stop?.vehicle || []);
  const startsWithVehicle = layout.dataRows
    .slice(0, 1)
    .some((row) => getFieldText(row, layout, 'vehicle'));
  return startsWithVehicle && new Set(vehicles).size === vehicles.length;
}

/** Empty when the reference column identifies items, which differ within one order. */
function getOrderKey({ row }: RowReading, layout: SheetLayout): string {
  const role = layout.mapping.reference[0]?.role;
  const identifiesItems = role === 'itemReference' || role === 'rowId';
  return identifiesItems ? '' : buildTextKey(getFieldText(row, layout, 'reference'));
}

/**
 * Gives a row with empty stop cells the stop above it. If there is none, or the row belongs to
 * another order, the row gets an issue instead.
 */
export function fillContinuationRows(
  readings: readonly RowReading[],
  layout: SheetLayout,
): RowReading[] {
  const inheritsVehicle = namesEachVehicleOnce(readings, layout);
  const field = STOP_FIELDS.find((candidate) => layout.mapping[candidate].length > 0) ?? null;
  let lastVehicle = '';
  let previous: RowReading | null = null;

  return readings.map((reading) => {
    const { stop, cargo, skipReason } = reading;
    if (!stop) {
      // A stop continues below a repeated header, but not below a pickup or an unreadable row.
      if (skipReason !== 'header') previous = null;
      if (skipReason === 'depot')
        lastVehicle = getFieldText(reading.row, layout, 'vehicle') || lastVehicle;
      return reading;
    }
    if (stop.name !== '' || stop.address !== '' || stop.order !== null) {
      lastVehicle = stop.vehicle || (inheritsVehicle ? lastVehicle : '');
      previous =
        lastVehicle === stop.vehicle
          ? reading
          : { ...reading, stop: { ...stop, vehicle: lastVehicle } };
      return previous;
    }
    if (!cargo && stop.notes === '') {
      lastVehicle = stop.vehicle || lastVehicle;
      return { ...reading, stop: null, skipReason: 'text' };
    }

    const orderKey = getOrderKey(reading, layout);
    if (previous?.stop && (orderKey === '' || orderKey === getOrderKey(previous, layout))) {
      const vehicle = stop.vehicle || previous.stop.vehicle;
      return { ...reading, stop: { ...previous.stop, vehicle, notes: stop.notes } };
    }
    const message = previous
      ? 'A stop is required, because the row above belongs to another order'
      : 'A stop is required';
    return { ...reading, stop: null, issues: [{ field, message }, ...reading.issues] };
  });
}
