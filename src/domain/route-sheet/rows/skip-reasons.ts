import { takeRightWhile, takeWhile } from 'es-toolkit/array';

import { parseRowType, type RowType } from '@/domain/route-sheet/cells/cell-vocabulary';
import type { SheetLayout } from '@/domain/route-sheet/sheet-layout';
import {
  countDistinctValues,
  getCellText,
  type SheetRow,
} from '@/domain/route-sheet/tables/sheet-table';

import { createCancellationDetector } from './cancelled-rows';
import { createDepotDetector } from './depot-rows';
import { getFieldText } from './field-text';
import { isLabelledTotal, isUnlabelledTotal } from './total-rows';

/** Why a row is not a delivery. */
export type SkipReason = Exclude<RowType, 'delivery'> | 'cancelled' | 'total' | 'header' | 'text';

/** Finds the rows that only their position marks: titles, footers and a sum without a label. */
function findMarginRows(layout: SheetLayout): Map<SheetRow, SkipReason> {
  const { dataRows, columns, selection } = layout;
  if (selection.table.format === 'list') {
    const headings = dataRows.filter((row) => row.cells.join('').endsWith(':'));
    return new Map(headings.map((row) => [row, 'text']));
  }
  const hasOneValue = (row: SheetRow): boolean =>
    columns.length > 1 && countDistinctValues(row) === 1;
  const titles = selection.headerRow ? [] : takeWhile(dataRows, hasOneValue);

  // Without an empty row above it, such a row is a stop that has only a name.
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

function repeatsHeader(row: SheetRow, { selection: { headerRow } }: SheetLayout): boolean {
  return (
    headerRow?.cells.every((header, index) => String(header) === getCellText(row, index)) ?? false
  );
}

/** Returns a function to call with each row of `layout.dataRows`, in row order. */
export function createSkipReasonFinder(layout: SheetLayout): (row: SheetRow) => SkipReason | null {
  const marginRows = findMarginRows(layout);
  const isDepot = createDepotDetector(layout);
  const isCancelled = createCancellationDetector(layout);
  return (row) => {
    if (repeatsHeader(row, layout)) return 'header';
    if (isCancelled(row)) return 'cancelled';
    // An explicit row type overrides the signs of a total or a depot.
    const rowType = parseRowType(getFieldText(row, layout, 'rowType'));
    if (rowType) return rowType === 'delivery' ? null : rowType;
    if (isLabelledTotal(row, layout)) return 'total';
    return isDepot(row) ? 'depot' : (marginRows.get(row) ?? null);
  };
}
