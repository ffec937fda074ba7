import { lowerFirst } from 'es-toolkit/string';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@/domain/limits';
import { formatNumber } from '@/domain/numbers';
import type { Question, Warning } from '@/domain/route-sheet/ambiguities';
import { shortenText } from '@/domain/route-sheet/cells/shorten-text';
import { getFieldText } from '@/domain/route-sheet/rows/field-text';
import type { RowIssue } from '@/domain/route-sheet/rows/row-reading';
import type { SkipReason } from '@/domain/route-sheet/rows/skip-reasons';
import type { SheetField, WeightBasis } from '@/domain/route-sheet/sheet-choices';
import type { SheetLayout } from '@/domain/route-sheet/sheet-layout';
import type { FlaggedRow } from '@/domain/route-sheet/sheet-review';
import {
  listRowValues,
  type SheetRow,
  type SheetTable,
} from '@/domain/route-sheet/tables/sheet-table';
import { formatCount, joinDetails } from '@/ui/format/phrases';

import type { TitledMessage } from './refusal-messages';

const MAX_QUOTE_LENGTH = 40;

export const FIELD_LABELS: Record<SheetField, string> = {
  vehicle: 'Vehicle',
  stopOrder: 'Stop order',
  stopName: 'Stop',
  address: 'Address',
  notes: 'Notes',
  label: 'Cargo',
  reference: 'Reference',
  quantity: 'Quantity',
  weight: 'Weight',
  weightUnit: 'Weight unit',
  length: 'Length',
  width: 'Width',
  height: 'Height',
  dimensions: 'L × W × H',
  lengthUnit: 'Size unit',
  fragile: 'Fragile',
  tags: 'Tags',
  rowType: 'Row type',
};

export const WEIGHT_BASIS_LABELS: Record<WeightBasis, string> = {
  piece: 'Per piece',
  row: 'For the whole row',
};

const SKIP_REASON_PHRASES: Record<SkipReason, string> = {
  break: 'is a break',
  cancelled: 'is cancelled',
  depot: 'is the depot',
  header: 'repeats the header',
  pickup: 'is a pickup',
  text: 'is a heading or a remark',
  total: 'is a total',
};

const UNIT_NAMES: Record<string, string> = {
  kg: 'Kilograms',
  g: 'Grams',
  t: 'Tonnes',
  lb: 'Pounds',
  oz: 'Ounces',
  cm: 'Centimetres',
  mm: 'Millimetres',
  m: 'Metres',
  ft: 'Feet',
  in: 'Inches',
};

export function formatUnitName(symbol: string): string {
  return UNIT_NAMES[symbol] ?? symbol;
}

function quoteText(text: string): string {
  return `“${shortenText(text, MAX_QUOTE_LENGTH)}”`;
}

/** "Street + Town". */
export function formatColumnTitles({ mapping }: SheetLayout, field: SheetField): string {
  return mapping[field].map((column) => column.title).join(' + ');
}

export function formatRowValues(row: SheetRow): string {
  return joinDetails(...listRowValues(row)).replace(/\s+/g, ' ');
}

/** "Row 2 is the depot". */
export function describeSkippedRow({ row, skipReason }: FlaggedRow): string {
  return `Row ${row.rowNumber} ${skipReason ? SKIP_REASON_PHRASES[skipReason] : 'has a problem'}`;
}

/** "Quantity “0”: must be a whole number from 1 to 9,999". */
export function describeRowIssue(row: SheetRow, issue: RowIssue, layout: SheetLayout): string {
  if (!issue.field) return issue.message;
  const columnTitles = formatColumnTitles(layout, issue.field);
  const text = getFieldText(row, layout, issue.field);
  return `${columnTitles} ${text === '' ? 'is empty' : quoteText(text)}: ${lowerFirst(issue.message)}`;
}

export function describeOtherWorksheets(
  tables: readonly SheetTable[],
  selectedTable: SheetTable,
): TitledMessage {
  const others = formatCount(tables.length - 1, 'other worksheet is', 'other worksheets are');
  return { title: `Reading ${quoteText(selectedTable.name)}`, message: `${others} not imported.` };
}

export function describeQuestion(question: Question): TitledMessage {
  switch (question.kind) {
    case 'stop-column':
      return {
        title: 'Which column has the stops?',
        message: 'A plan needs a column with the name or the address of each stop.',
      };
    case 'columns':
      return {
        title: 'Are the columns right?',
        message: 'No header says where the deliveries go, so the columns are a guess.',
      };
    case 'weight-basis':
      return {
        title: 'Is the weight per piece?',
        message: `Row ${question.rowNumber} has ${formatCount(question.quantity, 'piece')} and the weight ${quoteText(question.weightText)}.`,
      };
    case 'decimal-separator':
      return {
        title: `How much is ${quoteText(question.text)}?`,
        message: `The numbers in ${quoteText(question.columnTitle)} can be read in two ways.`,
      };
  }
}

export function describeWarning(warning: Warning): TitledMessage {
  switch (warning.kind) {
    case 'weight-unit':
    case 'length-unit': {
      const measures = warning.kind === 'weight-unit' ? 'Weights' : 'Sizes';
      const unitName = lowerFirst(formatUnitName(warning.symbol));
      return { title: `${measures} read as ${unitName}`, message: 'The sheet names no unit.' };
    }
    case 'unused-count':
      return {
        title: `“${warning.columnTitle}” is not counted`,
        message: `Row ${warning.rowNumber} has its count there. Only one column is read as the quantity.`,
      };
    case 'repeated-weight':
      return {
        title: 'A weight may be counted twice',
        message: `Row ${warning.rowNumber} repeats the weight of the same order. Each row’s weight is added.`,
      };
    case 'shared-stop-order':
      return {
        title: `Several stops have the number ${formatNumber(warning.stopOrder)}`,
        message: 'If the sheet holds several routes or days, choose that column as Vehicle.',
      };
    case 'shortened-text':
      return {
        title: `Long text shortened at ${formatCount(warning.stopCount, 'stop')}`,
        message: `Names keep ${MAX_NAME_LENGTH} characters, addresses and notes ${formatNumber(MAX_TEXT_LENGTH)}. See ${quoteText(warning.stopName)}.`,
      };
  }
}
