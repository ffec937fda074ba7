import { unescapeFormula } from '@/domain/route-sheet/cell-text';
import { MAX_COLUMN_COUNT, SheetError } from '@/domain/route-sheet/sheet-error';
import { foldText } from '@/domain/text';

/** A workbook's numeric cell stays a number, because it has no separator to interpret. */
export type Cell = string | number;

export interface SheetRow {
  /** One-based, as a spreadsheet program shows it. */
  rowNumber: number;
  cells: readonly Cell[];
}

export interface SheetTable {
  /** The worksheet's name. Empty for text. */
  name: string;
  /** A `list` has one stop per line, split into a name cell and an address cell. */
  format: 'worksheet' | 'delimited' | 'list';
  delimiter?: string;
  /** Only the rows that have a value. */
  rows: readonly SheetRow[];
}

/** How Excel is told to keep leading zeros: ="00417". */
const QUOTED_TEXT_FORMULA = /^="([^"]*)"$/;
const RULE_LINE = /^[-–—=_*~`+|: ]+$/;
const INVISIBLE_CHARACTERS = /[\u200B\u2060\uFEFF]/g;

function cleanCell(cell: Cell): Cell {
  if (typeof cell === 'number' || cell === '') return cell;
  const text = cell.replace(INVISIBLE_CHARACTERS, '').trim();
  return unescapeFormula(text.replace(QUOTED_TEXT_FORMULA, '$1'));
}

/** Returns null for a row that is empty or only draws a line. */
export function createSheetRow(rowNumber: number, rawCells: readonly Cell[]): SheetRow | null {
  const row = cleanRow({ rowNumber, cells: rawCells });
  const values = listRowValues(row);
  const valueCount = values.length;
  if (valueCount > MAX_COLUMN_COUNT) {
    const message = `valueCount=${valueCount} exceeds ${MAX_COLUMN_COUNT}`;
    throw new SheetError('too-many-columns', message, rowNumber);
  }
  return values.every((value) => RULE_LINE.test(value)) ? null : row;
}

export function listRowValues(row: SheetRow): string[] {
  return row.cells.filter((cell) => cell !== '').map(String);
}

/** A title that is merged across columns can repeat in each of them, and counts once. */
export function countDistinctValues(row: SheetRow): number {
  return new Set(listRowValues(row)).size;
}

export function getCellText(row: SheetRow, columnIndex: number): string {
  return String(row.cells[columnIndex] ?? '');
}

/** Builds a key under which texts are equal if they differ only in case, accents or spacing. */
export function buildTextKey(text: string): string {
  return text === '' ? text : foldText(text).replace(/\s+/g, ' ');
}

/** Fills a short row with empty cells up to `columnIndex`. */
export function replaceCell(row: SheetRow, columnIndex: number, text: string): SheetRow {
  const cells = Array.from({ length: Math.max(row.cells.length, columnIndex + 1) }, (_, index) =>
    index === columnIndex ? text : (row.cells[index] ?? ''),
  );
  return { ...row, cells };
}

/** Trims each cell, and removes the escapes that keep it from being evaluated. */
export function cleanRow(row: SheetRow): SheetRow {
  return { ...row, cells: row.cells.map(cleanCell) };
}
