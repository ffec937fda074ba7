import type { SheetLayout } from '@/domain/route-sheet/sheet-layout';
import type { SheetRow } from '@/domain/route-sheet/tables/sheet-table';

/**
 * An unquoted delimiter inside a value gives a row more cells than the header. If the last column
 * is the only address or note, they are joined into it. Otherwise the values may have shifted, and
 * the result is null.
 */
export function mergeExcessCells(
  row: SheetRow,
  { selection, mapping }: SheetLayout,
): SheetRow | null {
  const lastIndex = (selection.headerRow?.cells.length ?? Infinity) - 1;
  if (row.cells.slice(lastIndex + 1).every((cell) => cell === '')) return row;
  const mappedColumns = Object.values(mapping).flat();
  if (mappedColumns.some((column) => column.index > lastIndex)) return row;

  const textIndexes = [...mapping.address, ...mapping.notes].map((column) => column.index);
  if (textIndexes.length !== 1 || textIndexes[0] !== lastIndex) return null;
  const fragments = row.cells.slice(lastIndex).filter((cell) => cell !== '');
  return { ...row, cells: [...row.cells.slice(0, lastIndex), fragments.join(', ')] };
}
