import { parseAmount } from '@/domain/route-sheet/cells/number-cells';
import { matchHeader } from '@/domain/route-sheet/headers/header-matching';
import type { ColumnRole } from '@/domain/route-sheet/headers/header-synonyms';
import { getCellText, type SheetRow } from '@/domain/route-sheet/tables/sheet-table';

export interface SheetColumn {
  index: number;
  /** The header, or "Column C" without one. */
  title: string;
  role: ColumnRole | null;
  /** Among the columns of one role, the lowest rank wins. */
  rank: number;
  headerWords: readonly string[];
  /** The first values that are not empty. */
  sampleValues: readonly string[];
  valueCount: number;
}

const SAMPLE_SIZE = 30;
const LETTER_COUNT = 26;

export function isNumeric(text: string): boolean {
  return parseAmount(text, '.')?.suffix === '';
}

/** True when more than half of `values` satisfy `predicate`. */
export function isMostly<Value>(
  values: readonly Value[],
  predicate: (value: Value) => boolean,
): boolean {
  return values.filter(predicate).length > values.length / 2;
}

/** 0 gives "A", and 26 gives "AA". */
function formatColumnLetters(index: number): string {
  const lastLetter = String.fromCharCode('A'.charCodeAt(0) + (index % LETTER_COUNT));
  const precedingIndex = Math.floor(index / LETTER_COUNT) - 1;
  return precedingIndex < 0 ? lastLetter : formatColumnLetters(precedingIndex) + lastLetter;
}

/** Describes each column that has a value in `dataRows`. */
export function listColumns(
  headerRow: SheetRow | null,
  dataRows: readonly SheetRow[],
): SheetColumn[] {
  // Sparse: `flatMap` passes over the indexes of empty columns.
  const valuesByIndex: string[][] = [];
  for (const row of dataRows) {
    row.cells.forEach((cell, index) => {
      if (cell !== '') (valuesByIndex[index] ??= []).push(String(cell));
    });
  }
  return valuesByIndex.flatMap((values, index) => {
    const header = headerRow ? getCellText(headerRow, index).replace(/\s+/g, ' ') : '';
    const match = matchHeader(header);
    return {
      index,
      title: header || `Column ${formatColumnLetters(index)}`,
      role: match?.role ?? null,
      rank: match?.rank ?? 0,
      headerWords: match?.words ?? [],
      sampleValues: values.slice(0, SAMPLE_SIZE),
      valueCount: values.length,
    };
  });
}

export function hasHeaderWord(column: SheetColumn, words: readonly string[]): boolean {
  return column.headerWords.some((word) => words.includes(word));
}
