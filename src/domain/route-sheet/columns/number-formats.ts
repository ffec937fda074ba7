import type { DecimalSeparator } from '@/domain/numbers';
import { collectSeparatorEvidence } from '@/domain/route-sheet/cells/number-cells';
import type { SheetRow } from '@/domain/route-sheet/tables/sheet-table';

import type { SheetColumn } from './sheet-columns';

export interface NumberFormats {
  /** By column index, for the columns whose decimal separator the values settle. */
  separatorsByColumn: ReadonlyMap<number, DecimalSeparator>;
  /** The first value that can be read in two ways in a column that nothing settles. */
  unsettledValue: { column: SheetColumn; text: string } | null;
}

/** Settles each column from its own values, or else from those of the other `columns`. */
export function detectNumberFormats(
  columns: readonly SheetColumn[],
  rows: readonly SheetRow[],
): NumberFormats {
  const evidence = columns.map((column) => ({ column, ...collectSeparatorEvidence(column, rows) }));
  const sheetSeparators = new Set(evidence.flatMap(({ separators }) => [...separators]));

  const separatorsByColumn = new Map<number, DecimalSeparator>();
  let unsettledValue: NumberFormats['unsettledValue'] = null;
  for (const { column, separators, ambiguousText } of evidence) {
    const [separator, conflictingSeparator] = separators.size > 0 ? separators : sheetSeparators;
    if (separator && !conflictingSeparator) separatorsByColumn.set(column.index, separator);
    else if (ambiguousText !== null) unsettledValue ??= { column, text: ambiguousText };
  }
  return { separatorsByColumn, unsettledValue };
}
