import { sumBy } from 'es-toolkit/math';

import { isPlaceholder } from '@/domain/route-sheet/cells/cell-vocabulary';
import { parseAmount } from '@/domain/route-sheet/cells/number-cells';
import type { SheetField } from '@/domain/route-sheet/sheet-choices';
import { getDecimalSeparator, type SheetLayout } from '@/domain/route-sheet/sheet-layout';
import { buildTextKey, getCellText, type SheetRow } from '@/domain/route-sheet/tables/sheet-table';

import { getFieldText } from './field-text';

const NAMING_FIELDS: readonly SheetField[] = ['stopName', 'address', 'label', 'reference'];

const TOTAL_WORD =
  '(?:(?:grand |sub[- ]?|sous[- ])?tota(?:l|ls|les|ux|is)|sum|(?:gesamt|zwischen)?summe|(?:ins)?gesamt|somme|suma|soma)';
/** "Total", "Total weight (kg):". */
const EXACT_TOTAL = new RegExp(
  `^(?:poids |peso )?${TOTAL_WORD} ?(?:weight|gewicht|general|geral|items|stops)?\\W*(?:(?:kg|lbs?)\\W*)?$`,
);
/** "Total Van 1", and "Net Loft Total" as Excel writes a subtotal. */
const QUALIFIED_TOTAL = new RegExp(`^${TOTAL_WORD}\\b|\\b${TOTAL_WORD}:?$`);
const ANY_TOTAL_WORD = /tota|s[ou]m|gesamt/i;
const COUNT = /^[\d.,\s]+(stops?|items?|rows?|orders?|parcels?|packages?|pcs)?$/;
const SUM_TOLERANCE = 0.01;

/** A totals row names nothing else, so a filling station called "Total" with an address is a stop. */
export function isLabelledTotal(row: SheetRow, layout: SheetLayout): boolean {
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
export function isUnlabelledTotal(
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
