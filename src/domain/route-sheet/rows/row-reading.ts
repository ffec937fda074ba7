import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@/domain/limits';
import { isPlaceholder } from '@/domain/route-sheet/cells/cell-vocabulary';
import { parseAmount } from '@/domain/route-sheet/cells/number-cells';
import { shortenText } from '@/domain/route-sheet/cells/shorten-text';
import type { SheetField } from '@/domain/route-sheet/sheet-choices';
import type { SheetLayout } from '@/domain/route-sheet/sheet-layout';
import type { SheetRow } from '@/domain/route-sheet/tables/sheet-table';
import { fitsLength } from '@/domain/text';

import { hasCargoNumbers, readCargoCells, type CargoDraft, type RowContext } from './cargo-cells';
import { mergeExcessCells } from './excess-cells';
import { getFieldText } from './field-text';
import { createSkipReasonFinder, type SkipReason } from './skip-reasons';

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

/** As in "#3" and "Stop 3". */
const STOP_ORDER_PREFIX = /^[#\p{L}]\D*/u;

function readStopOrder({ row, layout, reportIssue }: RowContext): number | null {
  const text = getFieldText(row, layout, 'stopOrder');
  if (isPlaceholder(text)) return null;
  const amount = parseAmount(text.replace(STOP_ORDER_PREFIX, ''), '.');
  if (!amount) reportIssue('stopOrder', 'Must be a number');
  return amount && amount.value;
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
    const text = getFieldText(row, layout, field).replaceAll('\r\n', '\n');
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
    notes: readText('notes', MAX_TEXT_LENGTH),
  };
  const isStopValid = issues.length === 0;

  // A row id labels cargo, but every row has one, so it does not show that there is any.
  const ownLabel = readName('label');
  const label = ownLabel || readName('reference');
  const namesCargo = layout.mapping.reference[0]?.role === 'rowId' ? ownLabel !== '' : label !== '';
  const cargo = namesCargo || hasCargoNumbers(row, layout) ? readCargoCells(context, label) : null;
  return { row, skipReason, issues, stop: isStopValid ? stop : null, cargo, hasShortenedText };
}

/** Returns a function that reads the rows of `layout.dataRows`. Call it in row order. */
export function createRowReader(layout: SheetLayout): (row: SheetRow) => RowReading {
  const findSkipReason = createSkipReasonFinder(layout);
  return (row) => {
    const action = layout.selection.rowEdits.get(row.rowNumber)?.action;
    const isAccepted = action === 'include' || action === 'correct';
    const skipReason = findSkipReason(row);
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
