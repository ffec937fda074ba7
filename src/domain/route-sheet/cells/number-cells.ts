import { parseDecimal, parseNumber, type DecimalSeparator } from '@/domain/numbers';
import type { SheetColumn } from '@/domain/route-sheet/columns/sheet-columns';
import type { Cell, SheetRow } from '@/domain/route-sheet/tables/sheet-table';
import { foldText } from '@/domain/text';

export interface Amount {
  value: number;
  /** The folded word after the number, such as "kg". Empty without one. */
  suffix: string;
}

export interface SeparatorEvidence {
  /** The decimal separators of the values that can be read in only one way. */
  separators: ReadonlySet<DecimalSeparator>;
  /** The first value that can be read in two ways, such as "1,250". */
  ambiguousText: string | null;
}

const NUMBER_AND_SUFFIX = /^'?([-+\d.,][\d.,'’\s]*(?:e[-+]?\d+\s*)?)([^\d\s.,]*)\.?$/i;
const SCIENTIFIC_NUMBER = /^\d+([.,]\d+)?e[-+]?\d+\s*$/i;

/** "60 x 40 x 30 cm" gives "60", "40" and "30 cm". */
export function splitDimensions(text: string): string[] {
  return text.split(/[x×*](?=\s*\d)/i).map((side) => side.trim());
}

/** `decimalSeparator` decides only a number that can be read in two ways. */
export function parseAmount(cell: Cell, decimalSeparator: DecimalSeparator): Amount | null {
  if (typeof cell === 'number') return { value: cell, suffix: '' };
  const [, digits = '', suffix = ''] = NUMBER_AND_SUFFIX.exec(cell) ?? [];
  const value = SCIENTIFIC_NUMBER.test(digits)
    ? Number(digits.replace(',', '.'))
    : (parseDecimal(digits, decimalSeparator) ??
      parseDecimal(digits, decimalSeparator === '.' ? ',' : '.'));
  return value === null ? null : { value, suffix: foldText(suffix) };
}

export function collectSeparatorEvidence(
  column: SheetColumn,
  rows: readonly SheetRow[],
): SeparatorEvidence {
  const separators = new Set<DecimalSeparator>();
  let ambiguousText: string | null = null;
  for (const cell of new Set(rows.map((row) => row.cells[column.index]))) {
    if (typeof cell !== 'string' || !/[.,]\d/.test(cell)) continue;
    for (const text of splitDimensions(cell)) {
      const digits = NUMBER_AND_SUFFIX.exec(text)?.[1]?.trim() ?? '';
      const { status } = parseNumber(digits);
      if (status === 'ambiguous') ambiguousText ??= digits;
      if (status === 'valid' && /[.,]/.test(digits)) {
        separators.add(parseDecimal(digits, '.') === null ? ',' : '.');
      }
    }
  }
  return { separators, ambiguousText };
}
