import type { RouteDraft } from './drafts/route-grouping';
import { getFieldText } from './rows/field-text';
import type { RowReading } from './rows/row-reading';
import { SIZE_FIELDS, type SheetField } from './sheet-choices';
import { hasStopColumn, type SheetLayout } from './sheet-layout';
import { getCellText } from './tables/sheet-table';

/** Something that the sheet leaves open, and that the user must answer before the import. */
export type Question = { isAnswered: boolean } & (
  | { kind: 'stop-column' }
  | { kind: 'columns' }
  | { kind: 'weight-basis'; rowNumber: number; quantity: number; weightText: string }
  | { kind: 'decimal-separator'; columnTitle: string; text: string }
);

/** Something that the app assumed or changed, and that the user should check. */
export type Warning =
  | { kind: 'weight-unit' | 'length-unit'; symbol: string }
  | { kind: 'shared-stop-order'; stopOrder: number }
  | { kind: 'unused-count'; columnTitle: string; rowNumber: number }
  | { kind: 'repeated-weight'; rowNumber: number }
  | { kind: 'shortened-text'; stopName: string; stopCount: number };

export function listQuestions(layout: SheetLayout, readings: readonly RowReading[]): Question[] {
  if (!hasStopColumn(layout)) return [{ kind: 'stop-column', isAnswered: false }];
  const { selection, weightBasis, decimalSeparator, unsettledValue } = layout;
  const questions: Question[] = [];
  if (layout.areColumnsGuessed) {
    questions.push({ kind: 'columns', isAnswered: selection.choices.areColumnsConfirmed });
  }
  if (unsettledValue) {
    questions.push({
      kind: 'decimal-separator',
      isAnswered: decimalSeparator.isChosen,
      columnTitle: unsettledValue.column.title,
      text: unsettledValue.text,
    });
  }
  // The basis changes the result only for a row that has a weight and several pieces.
  const example = readings.find(({ cargo }) => cargo?.unitWeightKg && cargo.quantity > 1);
  if (example?.cargo && !weightBasis.isStated) {
    questions.push({
      kind: 'weight-basis',
      isAnswered: weightBasis.isChosen,
      rowNumber: example.row.rowNumber,
      quantity: example.cargo.quantity,
      weightText: getFieldText(example.row, layout, 'weight'),
    });
  }
  return questions;
}

/** True when a value of `fields` has its unit neither in a header nor in its own row. */
function isUnitAssumed(
  layout: SheetLayout,
  readings: readonly RowReading[],
  unitField: 'weightUnit' | 'lengthUnit',
  fields: readonly SheetField[],
): boolean {
  if (layout[unitField].isStated || layout[unitField].isChosen) return false;
  return readings.some(
    ({ row, cargo }) =>
      cargo &&
      getFieldText(row, layout, unitField) === '' &&
      fields.some((field) => /\d$/.test(getFieldText(row, layout, field))),
  );
}

/**
 * Shops repeat an order's total weight on each of its lines. Returns the second line of the first
 * order, if every order with several lines has one weight on all of them.
 */
function findRepeatedWeight(
  layout: SheetLayout,
  readings: readonly RowReading[],
): RowReading | undefined {
  if (
    layout.weightBasis.value !== 'row' ||
    layout.mapping.reference[0]?.role !== 'orderReference'
  ) {
    return undefined;
  }
  const lines = readings
    .map((reading) => ({
      reading,
      order: getFieldText(reading.row, layout, 'reference'),
      weight: getFieldText(reading.row, layout, 'weight'),
    }))
    .filter(({ reading, order }) => reading.cargo?.unitWeightKg && order !== '');
  const laterLines = lines
    .map((line, index) => ({ ...line, previous: lines[index - 1] }))
    .filter(({ order, previous }) => order === previous?.order);
  const isRepeated = laterLines.every(({ weight, previous }) => weight === previous?.weight);
  return isRepeated ? laterLines[0]?.reading : undefined;
}

/** Finds a row that counts its pieces in another column than the quantity, as in "Pallets, Boxes". */
function findUnusedCount(
  layout: SheetLayout,
  readings: readonly RowReading[],
): Warning | undefined {
  const mappedColumns = Object.values(layout.mapping).flat();
  const countColumns = layout.columns.filter(
    (column) =>
      (column.role === 'quantity' || column.role === 'packages') && !mappedColumns.includes(column),
  );
  for (const { title, index } of countColumns) {
    const reading = readings.find(
      ({ row, stop }) =>
        stop &&
        Number(getCellText(row, index)) > 0 &&
        !Number.parseInt(getFieldText(row, layout, 'quantity'), 10),
    );
    if (reading)
      return { kind: 'unused-count', columnTitle: title, rowNumber: reading.row.rowNumber };
  }
  return undefined;
}

export function listWarnings(
  layout: SheetLayout,
  readings: readonly RowReading[],
  routes: readonly RouteDraft[],
): Warning[] {
  const warnings: Warning[] = [];
  if (isUnitAssumed(layout, readings, 'weightUnit', ['weight'])) {
    warnings.push({ kind: 'weight-unit', symbol: layout.weightUnit.value.symbol });
  }
  if (isUnitAssumed(layout, readings, 'lengthUnit', SIZE_FIELDS)) {
    warnings.push({ kind: 'length-unit', symbol: layout.lengthUnit.value.symbol });
  }
  const repeatedWeight = findRepeatedWeight(layout, readings);
  if (repeatedWeight) {
    warnings.push({ kind: 'repeated-weight', rowNumber: repeatedWeight.row.rowNumber });
  }
  const unusedCount = findUnusedCount(layout, readings);
  if (unusedCount) warnings.push(unusedCount);
  const [stopOrder] = routes.flatMap((route) => route.sharedStopOrder ?? []);
  if (stopOrder !== undefined) warnings.push({ kind: 'shared-stop-order', stopOrder });

  const shortenedStops = routes.flatMap(({ stops }) =>
    stops.filter((stop) => stop.hasShortenedText),
  );
  if (shortenedStops[0]) {
    const stopName = shortenedStops[0].name;
    warnings.push({ kind: 'shortened-text', stopName, stopCount: shortenedStops.length });
  }
  return warnings;
}
