import { isPlaceholder } from '@/domain/route-sheet/cells/cell-vocabulary';
import {
  findUnit,
  SHEET_LENGTH_UNITS,
  SHEET_WEIGHT_UNITS,
} from '@/domain/route-sheet/cells/measure-units';
import { getCellText, listRowValues, type SheetRow } from '@/domain/route-sheet/tables/sheet-table';

import { matchHeader } from './header-matching';

const UNIT_SYMBOL = /^[([]?([^\d\s()[\]]{1,4}[²³23]?)[)\]]?$/;
const MEASURE_ROLES = ['weight', 'length', 'width', 'height', 'dimensions'];

function isKnownUnit(text: string): boolean {
  const symbol = text.replace(UNIT_SYMBOL, '$1').toLowerCase();
  return findUnit([...SHEET_WEIGHT_UNITS, ...SHEET_LENGTH_UNITS], [symbol]) !== undefined;
}

/** True for a row of symbols, such as "pcs" and "[kg]", that has a known unit below a measure. */
export function isUnitRow(row: SheetRow, headerRow: SheetRow): boolean {
  return (
    listRowValues(row).every((value) => UNIT_SYMBOL.test(value)) &&
    headerRow.cells.some(
      (header, index) =>
        isKnownUnit(getCellText(row, index)) &&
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
