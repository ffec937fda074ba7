import { maxBy } from 'es-toolkit/array';

import { isMostly, isNumeric } from '@/domain/route-sheet/columns/sheet-columns';
import {
  buildTextKey,
  countDistinctValues,
  getCellText,
  listRowValues,
  type Cell,
  type SheetRow,
  type SheetTable,
} from '@/domain/route-sheet/tables/sheet-table';

import { matchHeader } from './header-matching';

/** The header row is among this many first rows that have a value. */
export const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_SIGNATURE_LENGTH = 4_000;

/** Counts the different roles that `cells` would have as headers. Numbers count against them. */
export function countKnownHeaders(cells: readonly Cell[]): number {
  const texts = cells.map(String);
  const roleCount = new Set(texts.flatMap((text) => matchHeader(text)?.role ?? [])).size;
  // A data row can hold a word such as "Parcel", and a header row a year.
  const isDataRow = roleCount > 0 && roleCount < 3 && texts.some((text) => /^\s*\d/.test(text));
  return isDataRow ? roleCount - 1 : roleCount;
}

/** In any language, a header row has text above a column of numbers. */
function isTextAboveNumbers(row: SheetRow, laterRows: readonly SheetRow[]): boolean {
  if (listRowValues(row).some((value) => /\d/.test(value))) return false;
  return row.cells.some((cell, columnIndex) => {
    const values = laterRows.map((laterRow) => getCellText(laterRow, columnIndex)).filter(Boolean);
    return cell !== '' && isMostly(values, isNumeric);
  });
}

export function listHeaderCandidates(table: SheetTable): SheetRow[] {
  return table.format === 'list' ? [] : table.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
}

/** Finds the header row below any titles. Returns null when the first row is data. */
export function findHeaderRow(table: SheetTable): SheetRow | null {
  const rows = listHeaderCandidates(table);
  const bestRow = maxBy(rows, (row) => countKnownHeaders(row.cells));
  if (bestRow && countKnownHeaders(bestRow.cells) > 1) return bestRow;

  const tableWidth = Math.max(...rows.map(countDistinctValues));
  const rowIndex = rows.findIndex((row) => countDistinctValues(row) > tableWidth / 2);
  // In a single column, a title is as wide as the header.
  const row = tableWidth === 1 ? bestRow : rows[rowIndex];
  if (!row) return null;
  const isHeader =
    countKnownHeaders(row.cells) > 0 || isTextAboveNumbers(row, rows.slice(rowIndex + 1));
  return isHeader ? row : null;
}

/** Equal for header rows that have the same headers in the same columns. */
export function buildHeaderSignature(headerRow: SheetRow): string {
  const headers = headerRow.cells.map((cell) => buildTextKey(String(cell)));
  return headers.join('\t').trimEnd().slice(0, MAX_SIGNATURE_LENGTH);
}
