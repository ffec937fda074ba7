import { isPlaceholder } from '@/domain/route-sheet/cells/cell-vocabulary';
import { getCellText, listRowValues, type SheetRow } from '@/domain/route-sheet/tables/sheet-table';

import { matchHeader } from './header-matching';

const UNIT_SYMBOL = /^[([]?([^\d\s()[\]]{1,4}[²³23]?)[)\]]?$/;
const MEASURE_ROLES = ['weight', 'length', 'width', 'height', 'dimensions'];

/** True for a row that holds only symbols, such as "pcs" and "[kg]", one of them below a measure. */
export function isUnitRow(row: SheetRow, headerRow: SheetRow): boolean {
  const isSymbol = (text: string): boolean => UNIT_SYMBOL.test(text) && !isPlaceholder(text);
  return (
    listRowValues(row).every((value) => UNIT_SYMBOL.test(value)) &&
    headerRow.cells.some(
      (header, index) =>
        isSymbol(getCellText(row, index)) &&
        MEASURE_ROLES.includes(matchHeader(String(header))?.role ?? ''),
    )
  );
}

/** Appends each unit to the header above it: "Weight" over "lb" gives "Weight (lb)". */
export function mergeUnitRow(headerRow: SheetRow, unitRow: SheetRow): SheetRow {
  const cells = headerRow.cells.map((header, index) => {
    const unit = getCellText(unitRow, index);
    return isPlaceholder(unit) ? header : `${header} (${unit.replace(UNIT_SYMBOL, '$1')})`;
  });
  return { ...headerRow, cells };
}
