import {
  isCountingWord,
  isPlaceholder,
  parseRowType,
} from '@/domain/route-sheet/cells/cell-vocabulary';
import {
  findUnit,
  SHEET_LENGTH_UNITS,
  SHEET_WEIGHT_UNITS,
  type SheetUnit,
} from '@/domain/route-sheet/cells/measure-units';
import { parseAmount, splitDimensions } from '@/domain/route-sheet/cells/number-cells';
import type { ColumnRole } from '@/domain/route-sheet/headers/header-synonyms';
import { foldText } from '@/domain/text';

import { hasHeaderWord, isMostly, isNumeric, type SheetColumn } from './sheet-columns';

const WAREHOUSE_BIN = /^(aisle|bin|rack|shelf|zone)\b|^\S*\d\S*$/i;
const ORDER_STATUS = /deliver|pending|complete|fail|attempt|assign|cancel|entreg|pend[ei]/i;
const SIDE_ROLES: readonly (ColumnRole | null)[] = ['length', 'width', 'height'];

export function holdsUnits({ sampleValues }: SheetColumn, units: readonly SheetUnit[]): boolean {
  return sampleValues.every((value) => findUnit(units, [foldText(value)]));
}

/** True for a yes-or-no column such as "is_depot". */
export function isDepotFlag(column: SheetColumn): boolean {
  return hasHeaderWord(column, ['depot', 'isdepot']);
}

/** True for 1, 2, 3 and so on, or the same from 0. */
function holdsRowNumbers({ sampleValues }: SheetColumn): boolean {
  const firstValue = Number(sampleValues[0]);
  return (
    firstValue <= 1 && sampleValues.every((value, index) => Number(value) === firstValue + index)
  );
}

function resolveOrderRole(column: SheetColumn): ColumnRole {
  if (holdsRowNumbers(column)) return 'rowId';
  const holdsPositions = column.sampleValues.every((value) => Number(value) <= column.valueCount);
  return holdsPositions ? 'stopOrder' : 'orderReference';
}

/** "3 boxes" is a quantity, "120 kg" a weight, and "3 chairs" a label. */
function resolvePackagesRole(column: SheetColumn, values: readonly string[]): ColumnRole {
  if (holdsUnits(column, [...SHEET_WEIGHT_UNITS, ...SHEET_LENGTH_UNITS])) return 'unit';
  const suffixes = values.map((value) => parseAmount(value, '.')?.suffix);
  if (isMostly(suffixes, (suffix) => suffix !== undefined && isCountingWord(suffix)))
    return 'packages';
  const isWeight = isMostly(
    suffixes,
    (suffix = '') => findUnit(SHEET_WEIGHT_UNITS, [suffix]) !== undefined,
  );
  return isWeight ? 'weight' : 'label';
}

function resolveRole(column: SheetColumn, columns: readonly SheetColumn[]): ColumnRole | null {
  const values = column.sampleValues.filter((value) => !isPlaceholder(value));
  const hasStreetAt = (offset: number): boolean =>
    columns.some((other) => other.role === 'street' && other.index === column.index + offset);
  const hasOtherColumn = (...roles: (ColumnRole | null)[]): boolean =>
    columns.some((other) => other !== column && roles.includes(other.role));
  const holdsDimensions = (): boolean =>
    isMostly(values, (value) => splitDimensions(value).length > 1);

  switch (column.role) {
    case 'stop':
      return isMostly(values, isNumeric) && !hasOtherColumn('stopOrder')
        ? 'stopOrder'
        : 'destination';
    case 'stopOrder': {
      // Without a route, "Position" numbers the lines of a delivery note.
      const hasRoute = hasOtherColumn('vehicle', 'route', 'driver');
      return column.headerWords.join() === 'position' && !hasRoute ? null : 'stopOrder';
    }
    case 'order':
      return resolveOrderRole(column);
    case 'name':
      // Shopify calls its order number "Name", and French "Nombre" is a count.
      if (isMostly(values, (value) => /^#\w*\d/.test(value))) return 'orderReference';
      return hasHeaderWord(column, ['nombre']) && isMostly(values, isNumeric) ? 'quantity' : 'name';
    case 'rowId': {
      const isBesideStreet = hasStreetAt(-1) || (hasStreetAt(1) && column.index > 0);
      const isCounter = hasHeaderWord(column, ['id']) || holdsRowNumbers(column);
      return isBesideStreet && !isCounter ? 'houseNumber' : 'rowId';
    }
    case 'location':
      return isMostly(values, (value) => WAREHOUSE_BIN.test(value)) ? null : 'location';
    case 'region':
      return isMostly(values, (value) => ORDER_STATUS.test(value)) ? null : 'region';
    case 'label':
      return isMostly(values, isNumeric) && hasOtherColumn('label') ? 'itemReference' : 'label';
    case 'packages':
      return resolvePackagesRole(column, values);
    case 'weight':
      if (holdsUnits(column, SHEET_WEIGHT_UNITS)) return 'unit';
      // German "Maße" (dimensions) and "Masse" (mass) fold to the same word.
      return hasHeaderWord(column, ['masse']) && holdsDimensions() ? 'dimensions' : 'weight';
    case 'length':
    case 'width':
    case 'height': {
      const isOnlySide = columns.filter((other) => SIDE_ROLES.includes(other.role)).length === 1;
      return isOnlySide && column.title.length === 1 ? null : column.role;
    }
    case 'dimensions':
      return holdsDimensions() ? 'dimensions' : null;
    case 'unit':
      // "Weight/unit" is a weight, and "Unit" after the street is a flat.
      if (hasHeaderWord(column, ['weight']) && values.some((value) => /\d/.test(value)))
        return 'weight';
      return hasStreetAt(-1) ? 'addressLine2' : 'unit';
    case 'rowType':
      return values.some(parseRowType) || isDepotFlag(column) ? 'rowType' : null;
    default:
      return column.role;
  }
}

/** Settles, from its values and its neighbors, each column whose header has several meanings. */
export function resolveColumnRoles(columns: readonly SheetColumn[]): SheetColumn[] {
  return columns.map((column) => ({ ...column, role: resolveRole(column, columns) }));
}
