import { sortBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';

import {
  findUnit,
  SHEET_LENGTH_UNITS,
  SHEET_WEIGHT_UNITS,
  type SheetUnit,
} from '@/domain/route-sheet/cells/measure-units';
import { KEYWORD_RANK } from '@/domain/route-sheet/headers/header-matching';
import { PER_PIECE_WORDS, PER_ROW_WORDS } from '@/domain/route-sheet/headers/header-qualifiers';
import type { ColumnRole } from '@/domain/route-sheet/headers/header-synonyms';
import type { SheetChoices, SheetField, WeightBasis } from '@/domain/route-sheet/sheet-choices';
import { getCellText, type SheetRow } from '@/domain/route-sheet/tables/sheet-table';

import { holdsUnits } from './column-roles';
import { hasHeaderWord, type SheetColumn } from './sheet-columns';
import { isBillingOrPickup, suggestStopColumns } from './stop-columns';

/** A field that is not imported has no columns. */
export type ColumnMapping = Record<SheetField, readonly SheetColumn[]>;

/** These mark a weight other than the one that goes into the vehicle. */
const SECONDARY_WEIGHT_WORDS = ['net', 'netto', 'neto', 'liquido', 'volumetric', 'max'];

/** Returns what the header says about the weight: "Unit weight" or "Total weight". */
export function getStatedWeightBasis(column: SheetColumn): WeightBasis | undefined {
  const isPerPiece = hasHeaderWord(column, PER_PIECE_WORDS);
  const isLineItem = hasHeaderWord(column, ['line']) && hasHeaderWord(column, ['item', 'lineitem']);
  const isPerRow = hasHeaderWord(column, isLineItem ? ['total'] : PER_ROW_WORDS);
  if (isPerPiece === isPerRow) return undefined;
  return isPerPiece ? 'piece' : 'row';
}

/** Returns the best column of the first of `roles` that has one, or no column. */
function pickColumn(columns: readonly SheetColumn[], ...roles: ColumnRole[]): SheetColumn[] {
  const candidates = roles.flatMap((role) =>
    sortBy(
      columns.filter((column) => column.role === role),
      [isBillingOrPickup, 'rank'],
    ),
  );
  return candidates.slice(0, 1);
}

function pickWeightColumn(columns: readonly SheetColumn[]): SheetColumn[] {
  const candidates = columns.filter((column) => column.role === 'weight');
  return sortBy(candidates, [
    isBillingOrPickup,
    (column) => column.rank === KEYWORD_RANK,
    (column) => hasHeaderWord(column, SECONDARY_WEIGHT_WORDS),
    (column) => ['piece', 'row', undefined].indexOf(getStatedWeightBasis(column)),
    'rank',
  ]).slice(0, 1);
}

/** A column of units applies to a measure whose header names none. */
function pickUnitColumn(
  columns: readonly SheetColumn[],
  [measureColumn]: readonly SheetColumn[],
  units: readonly SheetUnit[],
): SheetColumn[] {
  if (!measureColumn || findUnit(units, measureColumn.headerWords)) return [];
  return columns
    .filter((column) => column.role === 'unit' && holdsUnits(column, units))
    .slice(0, 1);
}

/** Adds the route to the vehicle when one vehicle runs several routes. */
function pickVehicleColumns(
  columns: readonly SheetColumn[],
  rows: readonly SheetRow[],
): SheetColumn[] {
  const [vehicle] = pickColumn(columns, 'vehicle', 'driver');
  const [route] = pickColumn(columns, 'route');
  if (!vehicle || !route) return pickColumn(columns, 'vehicle', 'driver', 'route');
  const pairs = rows
    .map((row) => [getCellText(row, vehicle.index), getCellText(row, route.index)])
    .filter((pair) => pair.every(Boolean));
  const vehicleCount = new Set(pairs.map(([vehicleName]) => vehicleName)).size;
  const pairCount = new Set(pairs.map((pair) => pair.join('\n'))).size;
  return pairCount > vehicleCount ? [vehicle, route] : [vehicle];
}

/** In "Destination, Name, Weight" and in "Sequence, Name, Length", the name is the cargo's. */
function pickCargoNameColumn(columns: readonly SheetColumn[]): SheetColumn[] {
  const hasRole = (...roles: ColumnRole[]): boolean => pickColumn(columns, ...roles).length > 0;
  const describesCargo = hasRole('destination')
    ? hasRole('quantity', 'weight', 'length')
    : hasRole('stopOrder') && hasRole('length') && !hasRole('street');
  if (!describesCargo) return [];
  return pickColumn(
    columns.filter((column) => column.headerWords.length === 1),
    'name',
  );
}

export function suggestMapping(
  columns: readonly SheetColumn[],
  rows: readonly SheetRow[],
): { mapping: ColumnMapping; isGuessed: boolean } {
  const label = [...pickColumn(columns, 'label'), ...pickCargoNameColumn(columns)].slice(0, 1);
  const quantity = pickColumn(columns, 'quantity', 'packages');
  const weight = pickWeightColumn(columns);
  const firstSide = pickColumn(columns, 'length', 'width', 'height');

  const unusedColumns = columns.filter((column) => !label.includes(column));
  const { stopName, address, isGuessed } = suggestStopColumns(unusedColumns);

  // A bare id is no evidence of cargo, but it can label the cargo that other columns describe.
  const hasCargo = label.length + quantity.length + weight.length > 0;
  const referenceRoles: ColumnRole[] = ['orderReference', 'itemReference'];
  const referenceColumns = columns.filter((column) => !stopName.includes(column));

  const mapping: ColumnMapping = {
    stopName,
    address,
    vehicle: pickVehicleColumns(columns, rows),
    stopOrder: pickColumn(columns, 'stopOrder'),
    notes: columns.filter((column) => column.role === 'notes'),
    label,
    reference: pickColumn(referenceColumns, ...referenceRoles.concat(hasCargo ? ['rowId'] : [])),
    quantity,
    weight,
    weightUnit: pickUnitColumn(columns, weight, SHEET_WEIGHT_UNITS),
    length: pickColumn(columns, 'length'),
    width: pickColumn(columns, 'width'),
    height: pickColumn(columns, 'height'),
    dimensions: firstSide.length > 0 ? [] : pickColumn(columns, 'dimensions'),
    lengthUnit: pickUnitColumn(
      columns,
      [...firstSide, ...pickColumn(columns, 'dimensions')],
      SHEET_LENGTH_UNITS,
    ),
    fragile: pickColumn(columns, 'fragile'),
    tags: columns.filter((column) => column.role === 'tags'),
    rowType: pickColumn(columns, 'rowType'),
  };
  return { mapping, isGuessed };
}

/** A column that the user assigned to one field is no longer suggested for another. */
export function applyColumnChoices(
  suggestedMapping: ColumnMapping,
  columns: readonly SheetColumn[],
  { columnIndexes }: SheetChoices,
): ColumnMapping {
  const chosenIndexes = Object.values(columnIndexes).flat();
  return mapValues(
    suggestedMapping,
    (suggestedColumns, field) =>
      columnIndexes[field]?.flatMap((index) =>
        columns.filter((column) => column.index === index),
      ) ?? suggestedColumns.filter((column) => !chosenIndexes.includes(column.index)),
  );
}
