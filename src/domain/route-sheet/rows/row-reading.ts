import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@/domain/limits';
import { isPlaceholder } from '@/domain/route-sheet/cells/cell-vocabulary';
import type { SheetField } from '@/domain/route-sheet/sheet-choices';
import type { SheetLayout } from '@/domain/route-sheet/sheet-layout';
import type { SheetRow } from '@/domain/route-sheet/tables/sheet-table';
import { fitsLength, truncateText } from '@/domain/text';

import { hasCargoNumbers, readCargoCells, type CargoDraft, type RowContext } from './cargo-cells';
import { getFieldText } from './field-text';
import { findMarginRows, findSkipReason, type SkipReason } from './skip-reasons';

export interface RowIssue {
  /** Null for an issue of the row as a whole. */
  field: SheetField | null;
  /** Users see it. */
  message: string;
}

/** What one row says, before rows are grouped into stops. Absent text is empty. */
export interface RowReading {
  row: SheetRow;
  /** Set also when the user includes the row anyway. */
  skipReason: SkipReason | null;
  issues: RowIssue[];
  /** Null when the row is not a delivery, or its stop cannot be read. */
  stop: {
    vehicle: string;
    order: number | null;
    name: string;
    address: string;
    notes: string;
  } | null;
  /** Its label is empty when the row has neither a label nor a reference. */
  cargo: CargoDraft | null;
  hasShortenedText: boolean;
}

/** "3", "3.5", "#3", "3rd" or "Stop 3". */
const STOP_ORDER = /^[^\d-]*(\d+(?:[.,]\d+)?)\D*$/;

export function shortenText(text: string, maxLength: number): string {
  return fitsLength(text, maxLength) ? text : `${truncateText(text, maxLength - 1)}…`;
}

function readStopOrder({ row, layout, reportIssue }: RowContext): number | null {
  const text = getFieldText(row, layout, 'stopOrder');
  if (isPlaceholder(text)) return null;
  const digits = STOP_ORDER.exec(text)?.[1];
  if (digits === undefined) reportIssue('stopOrder', 'Must be a number');
  return digits === undefined ? null : Number(digits.replace(',', '.'));
}

/**
 * An unquoted delimiter inside a value gives a row more cells than the header. They are put back
 * together if the last column is free text. Otherwise they may have shifted, and the result is null.
 */
function mergeExcessCells(row: SheetRow, { selection, mapping }: SheetLayout): SheetRow | null {
  const width = selection.headerRow?.cells.length ?? Infinity;
  if (row.cells.length <= width) return row;
  const isMapped = Object.values(mapping).some((columns) =>
    columns.some(({ index }) => index >= width),
  );
  if (isMapped || row.cells.slice(width).every((cell) => cell === '')) return row;

  const endsWithText = [...mapping.address, ...mapping.notes].every(
    ({ index }) => index === width - 1,
  );
  if (!endsWithText || mapping.address.length + mapping.notes.length === 0) return null;
  const lastCell = row.cells
    .slice(width - 1)
    .filter(Boolean)
    .join(', ');
  return { ...row, cells: [...row.cells.slice(0, width - 1), lastCell] };
}

function readDelivery(
  row: SheetRow,
  layout: SheetLayout,
  skipReason: SkipReason | null,
): RowReading {
  const issues: RowIssue[] = [];
  const reportIssue: RowContext['reportIssue'] = (field, message) => {
    if (!issues.some((issue) => issue.field === field)) issues.push({ field, message });
  };
  const context = { row, layout, reportIssue };

  let hasShortenedText = false;
  function readText(field: SheetField, maxLength: number): string {
    const text = getFieldText(row, layout, field);
    hasShortenedText ||= !fitsLength(text, maxLength);
    return shortenText(text, maxLength);
  }
  const readName = (field: SheetField): string =>
    readText(field, MAX_NAME_LENGTH).replaceAll('\n', ' ');

  const stop = {
    vehicle: readName('vehicle'),
    order: readStopOrder(context),
    name: readName('stopName'),
    address: readText('address', MAX_TEXT_LENGTH),
    notes: getFieldText(row, layout, 'notes'),
  };
  const isStopValid = issues.length === 0;

  // A row id labels cargo, but every row has one, so it does not show that there is any.
  const ownLabel = readName('label');
  const label = ownLabel || readName('reference');
  const namesCargo = layout.mapping.reference[0]?.role === 'rowId' ? ownLabel !== '' : label !== '';
  const cargo = namesCargo || hasCargoNumbers(row, layout) ? readCargoCells(context, label) : null;
  return { row, skipReason, issues, stop: isStopValid ? stop : null, cargo, hasShortenedText };
}

/** Returns a function that reads a row of `layout.dataRows`. */
export function createRowReader(layout: SheetLayout): (row: SheetRow) => RowReading {
  const marginRows = findMarginRows(layout);
  return (row) => {
    const action = layout.selection.rowEdits.get(row.rowNumber)?.action;
    const isAccepted = action === 'include' || action === 'correct';
    const skipReason = findSkipReason(row, layout) ?? marginRows.get(row) ?? null;
    const unreadRow = { row, skipReason, stop: null, cargo: null, hasShortenedText: false };
    if (skipReason && !isAccepted) return { ...unreadRow, issues: [] };

    const alignedRow = action === 'correct' ? row : mergeExcessCells(row, layout);
    if (alignedRow) return readDelivery(alignedRow, layout, skipReason);
    const message = 'Has more cells than the header, so its values may be in the wrong columns';
    return { ...unreadRow, issues: [{ field: null, message }] };
  };
}

/** Returns the issues that `row` has by itself, to check a correction before it is applied. */
export function findRowIssues(row: SheetRow, layout: SheetLayout): RowIssue[] {
  return readDelivery(row, layout, null).issues;
}
