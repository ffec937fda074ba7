import type { DecimalSeparator } from '@/domain/numbers';
import { LENGTH_UNITS, WEIGHT_UNITS, type Unit, type UnitSystem } from '@/domain/units';

import {
  findUnit,
  SHEET_LENGTH_UNITS,
  SHEET_WEIGHT_UNITS,
  type SheetUnit,
} from './cells/measure-units';
import {
  applyColumnChoices,
  getStatedWeightBasis,
  suggestMapping,
  type ColumnMapping,
} from './columns/column-mapping';
import { resolveColumnRoles } from './columns/column-roles';
import { detectNumberFormats, type NumberFormats } from './columns/number-formats';
import { listColumns, type SheetColumn } from './columns/sheet-columns';
import { isUnitRow, mergeUnitRow } from './headers/unit-row';
import {
  NUMBER_FIELDS,
  SIZE_FIELDS,
  type SheetChoices,
  type SheetSelection,
  type WeightBasis,
} from './sheet-choices';
import { listDataRows } from './sheet-selection';
import type { SheetRow } from './tables/sheet-table';

/** A value that the user chose, or else the headers state, or else the app assumes. */
export interface LayoutOption<Value> {
  value: Value;
  isChosen: boolean;
  isStated: boolean;
}

/** How to read each data row of a selection. */
export interface SheetLayout extends NumberFormats {
  selection: SheetSelection;
  /** With the user's corrections. */
  dataRows: readonly SheetRow[];
  columns: readonly SheetColumn[];
  mapping: ColumnMapping;
  areColumnsGuessed: boolean;
  weightBasis: LayoutOption<WeightBasis>;
  weightUnit: LayoutOption<Unit>;
  lengthUnit: LayoutOption<Unit>;
  /** Applies to the columns that are not in `separatorsByColumn`. */
  decimalSeparator: LayoutOption<DecimalSeparator>;
}

/** Names the two cells into which a line of a list is split. */
const LIST_HEADER_ROW: SheetRow = { rowNumber: 0, cells: ['Name', 'Address'] };

function resolveOption<Value>(
  chosenValue: Value | null | undefined,
  statedValue: Value | undefined,
  assumedValue: Value,
): LayoutOption<Value> {
  return {
    value: chosenValue ?? statedValue ?? assumedValue,
    isChosen: Boolean(chosenValue),
    isStated: statedValue !== undefined,
  };
}

function resolveUnit(
  units: readonly SheetUnit[],
  chosenSymbol: string | null,
  columns: readonly SheetColumn[],
  assumedUnit: Unit,
): LayoutOption<Unit> {
  const headerWords = columns.flatMap((column) => column.headerWords);
  const chosenUnit = units.find((unit) => unit.symbol === chosenSymbol);
  return resolveOption(chosenUnit, findUnit(units, headerWords), assumedUnit);
}

function separateHeader(
  selection: SheetSelection,
): [headerRow: SheetRow | null, dataRows: SheetRow[]] {
  const { table, headerRow } = selection;
  const rows = listDataRows(selection);
  if (table.format === 'list') return [LIST_HEADER_ROW, rows];
  const [firstRow, ...laterRows] = rows;
  const hasUnitRow = headerRow && firstRow && isUnitRow(firstRow, headerRow);
  return hasUnitRow ? [mergeUnitRow(headerRow, firstRow), laterRows] : [headerRow, rows];
}

/** `unitSystem` gives the units of the measures whose headers name none. */
export function resolveLayout(selection: SheetSelection, unitSystem: UnitSystem): SheetLayout {
  const { table, choices, rowEdits } = selection;
  const [headerRow, originalRows] = separateHeader(selection);
  const dataRows = originalRows.map((row) => {
    const edit = rowEdits.get(row.rowNumber);
    return edit?.action === 'correct' ? { ...row, cells: edit.cells } : row;
  });

  // Suggestions ignore corrections, so that correcting a row never moves a column.
  const columns = resolveColumnRoles(listColumns(headerRow, originalRows));
  const suggestion = suggestMapping(columns, originalRows);
  const mapping = applyColumnChoices(suggestion.mapping, columns, choices);
  const [weightColumn] = mapping.weight;
  const sizeColumns = SIZE_FIELDS.flatMap((field) => mapping[field]);
  const numberColumns = NUMBER_FIELDS.flatMap((field) => mapping[field]);

  return {
    selection,
    dataRows,
    columns,
    mapping,
    areColumnsGuessed: suggestion.isGuessed,
    ...detectNumberFormats(numberColumns, dataRows),
    weightBasis: resolveOption(
      choices.weightBasis,
      weightColumn && getStatedWeightBasis(weightColumn),
      // A sheet that names no products lists consignments, which are weighed whole.
      mapping.label.length > 0 ? 'piece' : 'row',
    ),
    weightUnit: resolveUnit(
      SHEET_WEIGHT_UNITS,
      choices.weightUnitSymbol,
      mapping.weight,
      WEIGHT_UNITS[unitSystem],
    ),
    lengthUnit: resolveUnit(
      SHEET_LENGTH_UNITS,
      choices.lengthUnitSymbol,
      sizeColumns,
      LENGTH_UNITS[unitSystem],
    ),
    decimalSeparator: resolveOption(
      choices.decimalSeparator,
      undefined,
      table.delimiter === ';' ? ',' : '.',
    ),
  };
}

export function getDecimalSeparator(layout: SheetLayout, column: SheetColumn): DecimalSeparator {
  return layout.separatorsByColumn.get(column.index) ?? layout.decimalSeparator.value;
}

export function hasStopColumn({ mapping }: SheetLayout): boolean {
  return mapping.stopName.length + mapping.address.length + mapping.stopOrder.length > 0;
}

/** Turns the guessed stop columns into choices, because another file's values may give another guess. */
export function confirmColumns({ selection: { choices }, mapping }: SheetLayout): SheetChoices {
  const columnIndexes = {
    ...choices.columnIndexes,
    stopName: mapping.stopName.map((column) => column.index),
    address: mapping.address.map((column) => column.index),
  };
  return { ...choices, columnIndexes, areColumnsConfirmed: true };
}
