import { maxBy } from 'es-toolkit/array';

import { isMostly, isNumeric } from '@/domain/route-sheet/columns/sheet-columns';
import {
  buildTextKey,
  countDistinctValues,
  getCellText,
  listRowValues,
  type SheetRow,
  type SheetTable,
} from '@/domain/route-sheet/tables/sheet-table';

import { matchHeader } from './header-matching';
import type { ColumnRole } from './header-synonyms';

/** The header row is among this many first rows that have a value. */
export const HEADER_SEARCH_ROW_COUNT = 30;
/** No title or row of metadata has this many known headers, so the search ends there. */
const CONCLUSIVE_HEADER_COUNT = 5;
const LONE_HEADER_ROLES: readonly (ColumnRole | undefined)[] = ['street', 'name', 'stop'];
const MAX_SIGNATURE_LENGTH = 4_000;

/** Counts the different roles that the cells would have as headers. Numbers count against them. */
export function countKnownHeaders(row: SheetRow): number {
  const texts = listRowValues(row);
  // "Driver:" before "Ana" labels a value in a row of metadata.
  const headers = texts.filter(
    (text, index) => !text.endsWith(':') || texts[index + 1]?.endsWith(':') !== false,
  );
  const roleCount = new Set(headers.flatMap((text) => matchHeader(text)?.role ?? [])).size;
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

/** Below the first row, a lone "School" or "Parcel" is more likely a value than a header. */
function isLoneHeader(row: SheetRow, isFirstRow: boolean): boolean {
  if (countKnownHeaders(row) === 0) return false;
  return (
    isFirstRow ||
    listRowValues(row).some((value) => LONE_HEADER_ROLES.includes(matchHeader(value)?.role))
  );
}

/** Finds the header row below any titles. Returns null when the first row is data. */
export function findHeaderRow(table: SheetTable): SheetRow | null {
  const rows = listHeaderCandidates(table);
  const bestRow =
    rows.find((row) => countKnownHeaders(row) >= CONCLUSIVE_HEADER_COUNT) ??
    maxBy(rows, countKnownHeaders);
  if (bestRow && countKnownHeaders(bestRow) > 1) return bestRow;

  const tableWidth = Math.max(...rows.map(countDistinctValues));
  // In a single column, a title is as wide as the header.
  const row =
    tableWidth === 1 ? bestRow : rows.find((other) => countDistinctValues(other) > tableWidth / 2);
  if (!row) return null;
  const laterRows = rows.slice(rows.indexOf(row) + 1);
  return isLoneHeader(row, row === rows[0]) || isTextAboveNumbers(row, laterRows) ? row : null;
}

/** Equal for header rows that have the same headers in the same columns. */
export function buildHeaderSignature(headerRow: SheetRow): string {
  const headers = headerRow.cells.map((cell) => buildTextKey(String(cell)));
  return headers.join('\t').trimEnd().slice(0, MAX_SIGNATURE_LENGTH);
}
