import { takeRightWhile, takeWhile } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import {
  isPlaceholder,
  parseRowType,
  type RowType,
} from '@/domain/route-sheet/cells/cell-vocabulary';
import { parseAmount } from '@/domain/route-sheet/cells/number-cells';
import type { SheetField } from '@/domain/route-sheet/sheet-choices';
import { getDecimalSeparator, type SheetLayout } from '@/domain/route-sheet/sheet-layout';
import {
  buildTextKey,
  countDistinctValues,
  getCellText,
  type SheetRow,
} from '@/domain/route-sheet/tables/sheet-table';

import { hasCargoNumbers } from './cargo-cells';
import { getFieldText } from './field-text';

/** Why a row is not a delivery. */
export type SkipReason = Exclude<RowType, 'delivery'> | 'total' | 'header' | 'text';

const NAMING_FIELDS: readonly SheetField[] = ['stopName', 'address', 'label', 'reference'];

const TOTAL_WORD =
  '(?:(?:grand |sub[- ]?|sous[- ])?tota(?:l|ls|les|ux|is)|sum|(?:gesamt|zwischen)?summe|(?:ins)?gesamt|somme|suma|soma)';
/** "Total", "Total weight (kg):". */
const EXACT_TOTAL = new RegExp(
  `^(?:poids |peso )?${TOTAL_WORD} ?(?:weight|gewicht|general|geral|items|stops)?\\W*(?:kg|lbs?)?\\W*$`,
);
/** "Total Van 1", and "Net Loft Total" as Excel writes a subtotal. */
const QUALIFIED_TOTAL = new RegExp(`^${TOTAL_WORD}\\b|\\b${TOTAL_WORD}:?$`);
const ANY_TOTAL_WORD = /tota|s[ou]m|gesamt/i;
const COUNT = /^[\d.,\s]+(stops?|items?|rows?|orders?|parcels?|packages?|pcs)?$/;
const SUM_TOLERANCE = 0.01;

/** A totals row names nothing else, so a filling station called "Total" with an address is a stop. */
function isLabelledTotal(row: SheetRow, layout: SheetLayout): boolean {
  const totalCell = row.cells.find((cell) => ANY_TOTAL_WORD.test(String(cell)));
  if (totalCell === undefined) return false;
  const totalKey = buildTextKey(String(totalCell));
  const fields = NAMING_FIELDS.filter((field) => layout.mapping[field].length > 0);
  const namesNothingElse = fields
    .map((field) => buildTextKey(getFieldText(row, layout, field)))
    .every((key) => key === totalKey || isPlaceholder(key) || COUNT.test(key));
  // With a single naming column, or as a label, "Total Fitness" is an ordinary value.
  const mayBeQualified = fields.length > 1 && totalCell !== getFieldText(row, layout, 'label');
  return (
    namesNothingElse &&
    (EXACT_TOTAL.test(totalKey) || (mayBeQualified && QUALIFIED_TOTAL.test(totalKey)))
  );
}

/** True when `row` names nothing, and its weight or quantity is the sum of `earlierRows`. */
function isUnlabelledTotal(
  row: SheetRow,
  earlierRows: readonly SheetRow[],
  layout: SheetLayout,
): boolean {
  const [column] = [...layout.mapping.weight, ...layout.mapping.quantity].filter(
    ({ index }) => getCellText(row, index) !== '',
  );
  const namesNothing = NAMING_FIELDS.every((field) => getFieldText(row, layout, field) === '');
  if (!column || !namesNothing || earlierRows.length < 2) return false;
  const getValue = ({ cells }: SheetRow): number =>
    parseAmount(cells[column.index] ?? '', getDecimalSeparator(layout, column))?.value ?? 0;
  return Math.abs(sumBy(earlierRows, getValue) - getValue(row)) < SUM_TOLERANCE;
}

/** Nothing is delivered to the route's own depot, so a "Warehouse" that receives cargo is a stop. */
function isDepot(row: SheetRow, layout: SheetLayout): boolean {
  const getText = (field: SheetField): string => getFieldText(row, layout, field);
  if (!isPlaceholder(getText('label')) || hasCargoNumbers(row, layout)) return false;
  const isNamedDepot = [...NAMING_FIELDS, 'stopOrder' as const]
    .map(getText)
    .some(
      (text) => parseRowType(text) === 'depot' || /^((main|central) )?depot\W*\d*$/i.test(text),
    );
  // Route planners number the depot 0, and routing data sets list it first, with a demand of 0.
  const hasZeroDemand = row === layout.dataRows[0] && getText('quantity').startsWith('0');
  const hasCargoColumn =
    layout.mapping.quantity.length + layout.mapping.weight.length + layout.mapping.label.length > 0;
  return isNamedDepot || hasZeroDemand || (hasCargoColumn && getText('stopOrder') === '0');
}

/** Finds the rows that only their position marks: titles, footers and a sum without a label. */
export function findMarginRows(layout: SheetLayout): Map<SheetRow, SkipReason> {
  const { dataRows, columns, selection } = layout;
  if (selection.table.format === 'list') {
    const headings = dataRows.filter((row) => row.cells.join('').endsWith(':'));
    return new Map(headings.map((row) => [row, 'text']));
  }
  const hasOneValue = (row: SheetRow): boolean =>
    columns.length > 1 && countDistinctValues(row) === 1;
  const titles = selection.headerRow ? [] : takeWhile(dataRows, hasOneValue);

  // An empty row separates a footer from the table; without one, the row is a stop with only a name.
  const trailingRows = takeRightWhile(dataRows, hasOneValue);
  const bodyRows = dataRows.slice(0, dataRows.length - trailingRows.length);
  const bodyEnd = bodyRows.at(-1)?.rowNumber ?? Infinity;
  const footers = trailingRows.filter((row, index) => row.rowNumber > bodyEnd + index + 1);

  const reasons = new Map<SheetRow, SkipReason>(
    [...titles, ...footers].map((row) => [row, 'text']),
  );
  for (const row of [...bodyRows.slice(-1), ...trailingRows.slice(0, 1)]) {
    const earlierRows = dataRows.slice(0, dataRows.indexOf(row));
    if (isUnlabelledTotal(row, earlierRows, layout)) reasons.set(row, 'total');
  }
  return reasons;
}

/** Finds a reason in the row's own cells. An explicit row type overrides every other sign. */
export function findSkipReason(row: SheetRow, layout: SheetLayout): SkipReason | null {
  const rowType = parseRowType(getFieldText(row, layout, 'rowType'));
  if (rowType) return rowType === 'delivery' ? null : rowType;
  const { headerRow } = layout.selection;
  if (headerRow?.cells.every((header, index) => String(header) === getCellText(row, index))) {
    return 'header';
  }
  if (isLabelledTotal(row, layout)) return 'total';
  return isDepot(row, layout) ? 'depot' : null;
}
