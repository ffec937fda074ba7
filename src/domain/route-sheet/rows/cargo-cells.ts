import * as v from 'valibot';

import {
  dimensionCmSchema,
  quantitySchema,
  tagsSchema,
  unitWeightKgSchema,
} from '@/domain/field-schemas';
import type { CargoDetails } from '@/domain/model';
import { parseTagList } from '@/domain/route-sheet/cell-text';
import {
  isCountingWord,
  isFragileRemark,
  isPlaceholder,
  parseFlag,
} from '@/domain/route-sheet/cells/cell-vocabulary';
import {
  findUnit,
  SHEET_LENGTH_UNITS,
  SHEET_WEIGHT_UNITS,
} from '@/domain/route-sheet/cells/measure-units';
import { parseAmount, splitDimensions } from '@/domain/route-sheet/cells/number-cells';
import { NUMBER_FIELDS, type SheetField } from '@/domain/route-sheet/sheet-choices';
import { getDecimalSeparator, type SheetLayout } from '@/domain/route-sheet/sheet-layout';
import type { Cell, SheetRow } from '@/domain/route-sheet/tables/sheet-table';
import { foldText } from '@/domain/text';
import { convertToMetric } from '@/domain/units';

import { getFieldText } from './field-text';

export type CargoDraft = Omit<CargoDetails, 'stopId'>;

/** One row while it is read. */
export interface RowContext {
  row: SheetRow;
  layout: SheetLayout;
  /** Marks the row as invalid. Users see `message`. */
  reportIssue: (field: SheetField, message: string) => void;
}

const MEASURES = {
  weightUnit: { units: SHEET_WEIGHT_UNITS, schema: unitWeightKgSchema },
  lengthUnit: { units: SHEET_LENGTH_UNITS, schema: dimensionCmSchema },
};

const ZERO = /^0+([.,]0+)?$/;

/** True when the row has a quantity, a weight or a size other than zero. */
export function hasCargoNumbers(row: SheetRow, layout: SheetLayout): boolean {
  return NUMBER_FIELDS.some((field) => {
    const text = getFieldText(row, layout, field);
    return !isPlaceholder(text) && !ZERO.test(text);
  });
}

function validateField<Value>(
  { reportIssue }: RowContext,
  field: SheetField,
  schema: v.GenericSchema<Value>,
  value: Value,
): Value {
  const { issues } = v.safeParse(schema, value);
  if (issues) reportIssue(field, issues[0].message);
  return value;
}

function readQuantity(context: RowContext): number {
  const { row, layout } = context;
  const column = layout.mapping.quantity[0];
  const cell = (column && row.cells[column.index]) ?? '';
  if (!column || isPlaceholder(String(cell))) return 1;
  const countCell = typeof cell === 'string' ? cell.replace(/^[x×]\s*/i, '') : cell;
  const amount = parseAmount(countCell, getDecimalSeparator(layout, column));
  const quantity = amount && isCountingWord(amount.suffix) ? amount.value : NaN;
  // An invalid quantity must not make the weight of each piece invalid too.
  return Math.max(validateField(context, 'quantity', quantitySchema, quantity) || 1, 1);
}

/** Returns kilograms or centimetres. `cell` defaults to the row's cell for `field`. */
function readMeasure(
  context: RowContext,
  field: SheetField,
  { cell, divisor = 1 }: { cell?: Cell; divisor?: number } = {},
): number | null {
  const { row, layout, reportIssue } = context;
  const column = layout.mapping[field][0];
  if (!column) return null;
  const measureCell = cell ?? row.cells[column.index] ?? '';
  if (isPlaceholder(String(measureCell))) return null;
  const amount = parseAmount(measureCell, getDecimalSeparator(layout, column));
  if (!amount) {
    reportIssue(field, 'Must be a number');
    return null;
  }

  const unitField = field === 'weight' ? 'weightUnit' : 'lengthUnit';
  const { units, schema } = MEASURES[unitField];
  const { value: sheetUnit, isChosen } = layout[unitField];
  const columnUnit = isChosen ? sheetUnit : (findUnit(units, column.headerWords) ?? sheetUnit);
  const unitText = amount.suffix || foldText(getFieldText(row, layout, unitField));
  const unit = unitText === '' ? columnUnit : findUnit(units, [unitText]);
  if (!unit) {
    const symbols = units.map(({ symbol }) => symbol).join(', ');
    reportIssue(amount.suffix ? field : unitField, `The unit must be one of ${symbols}`);
    return null;
  }
  return validateField(context, field, schema, convertToMetric(amount.value / divisor, unit));
}

/** Returns the length, width and height, from their own columns or from "60 x 40 x 30 cm". */
function readSidesCm(context: RowContext): (number | null)[] {
  const text = getFieldText(context.row, context.layout, 'dimensions');
  if (isPlaceholder(text)) {
    return (['length', 'width', 'height'] as const).map((field) => readMeasure(context, field));
  }
  const sides = splitDimensions(text);
  if (sides.length < 2 || sides.length > 3) {
    context.reportIssue('dimensions', 'Must be a size such as 60 x 40 x 30');
    return [];
  }
  const lastSuffix = text.split(/\d/).at(-1) ?? '';
  return sides.map((side) =>
    readMeasure(context, 'dimensions', { cell: /\d$/.test(side) ? side + lastSuffix : side }),
  );
}

function readFragile({ row, layout, reportIssue }: RowContext, tags: readonly string[]): boolean {
  const text = getFieldText(row, layout, 'fragile');
  if (text === '') return [...tags, getFieldText(row, layout, 'notes')].some(isFragileRemark);
  const isFragile = parseFlag(text);
  if (isFragile === null) reportIssue('fragile', 'Must be yes or no');
  return isFragile ?? false;
}

export function readCargoCells(context: RowContext, label: string): CargoDraft {
  const { row, layout } = context;
  const quantity = readQuantity(context);
  const divisor = layout.weightBasis.value === 'row' ? quantity : 1;
  const unitWeightKg = readMeasure(context, 'weight', { divisor });
  const [lengthCm = null, widthCm = null, heightCm = null] = readSidesCm(context);
  const tagText = getFieldText(row, layout, 'tags');
  const tags =
    tagText === '' ? [] : validateField(context, 'tags', tagsSchema, parseTagList(tagText));
  const fragile = readFragile(context, tags);
  return { label, unitWeightKg, quantity, lengthCm, widthCm, heightCm, fragile, tags };
}
