import { range } from 'es-toolkit/math';

import { isDeliverable, isNotLoaded } from '@/domain/cargo-state';
import type { CargoItem, PlanRecord } from '@/domain/model';
import { parseNumber } from '@/domain/numbers';
import { formatTagList } from '@/domain/route-sheet/cell-text';
import { formatCsv } from '@/domain/route-sheet/csv-output';
import { groupCargoByStop } from '@/domain/stop-lookup';
import {
  convertFromMetric,
  convertToMetric,
  LENGTH_UNITS,
  WEIGHT_UNITS,
  type Unit,
  type UnitSystem,
} from '@/domain/units';
import { formatItemProblem } from '@/ui/format/cargo';

/** Enough for any stored value to survive the conversion to pounds or inches and back. */
const MAX_DECIMAL_COUNT = 8;

type ItemColumn = readonly [header: string, formatCell: (item: CargoItem) => string];

/** Uses the fewest decimals that convert back to `metricValue`. */
function formatMeasure(metricValue: number | null, unit: Unit): string {
  if (metricValue === null) return '';
  const value = convertFromMetric(metricValue, unit);
  const decimalCount = range(MAX_DECIMAL_COUNT).find(
    (count) => convertToMetric(Number(value.toFixed(count)), unit) === metricValue,
  );
  const text = value.toFixed(decimalCount ?? MAX_DECIMAL_COUNT);
  // "1.125" could mean 1125; "1.1250" cannot.
  return parseNumber(text).status === 'ambiguous' ? `${text}0` : text;
}

function formatStatus(item: CargoItem): string {
  if (isNotLoaded(item)) return 'Not loaded';
  if (!isDeliverable(item)) return 'Not delivered';
  if (item.unloaded) return 'Unloaded';
  return item.loaded ? 'Loaded' : 'Planned';
}

function listItemColumns(unitSystem: UnitSystem): ItemColumn[] {
  const weightUnit = WEIGHT_UNITS[unitSystem];
  const lengthUnit = LENGTH_UNITS[unitSystem];
  return [
    ['Cargo', (item) => item.label],
    ['Quantity', (item) => String(item.quantity)],
    [`Unit weight (${weightUnit.symbol})`, (item) => formatMeasure(item.unitWeightKg, weightUnit)],
    [`Length (${lengthUnit.symbol})`, (item) => formatMeasure(item.lengthCm, lengthUnit)],
    [`Width (${lengthUnit.symbol})`, (item) => formatMeasure(item.widthCm, lengthUnit)],
    [`Height (${lengthUnit.symbol})`, (item) => formatMeasure(item.heightCm, lengthUnit)],
    ['Fragile', (item) => (item.fragile ? 'yes' : 'no')],
    ['Tags', (item) => formatTagList(item.tags)],
    ['Load number', (item) => String(item.loadIndex ?? '')],
    ['Status', formatStatus],
    ['Problem', (item) => formatItemProblem(item) ?? ''],
  ];
}

/** Builds a CSV file with one row per item, and one for each stop without cargo. */
export function buildPlanSpreadsheet(record: PlanRecord, unitSystem: UnitSystem): string {
  const itemColumns = listItemColumns(unitSystem);
  const itemHeaders = itemColumns.map(([header]) => header);
  const rows = groupCargoByStop(record.stops, record.cargo).flatMap(({ stop, items }) =>
    (items.length > 0 ? items : [null]).map((item) => [
      String(stop.position),
      stop.name,
      stop.address ?? '',
      stop.notes ?? '',
      ...itemColumns.map(([, formatCell]) => (item ? formatCell(item) : '')),
      record.plan.vehicle ?? '',
      // With an explicit type, the import does not skip a stop that is named "Depot" or "Total".
      'Delivery',
    ]),
  );
  return formatCsv([
    ['Stop number', 'Stop', 'Address', 'Notes', ...itemHeaders, 'Vehicle', 'Stop type'],
    ...rows,
  ]);
}
