import { isPlaceholder, parseFlag, parseRowType } from '@/domain/route-sheet/cells/cell-vocabulary';
import { isDepotFlag } from '@/domain/route-sheet/columns/column-roles';
import type { SheetField } from '@/domain/route-sheet/sheet-choices';
import type { SheetLayout } from '@/domain/route-sheet/sheet-layout';
import type { SheetRow } from '@/domain/route-sheet/tables/sheet-table';

import { hasCargoNumbers } from './cargo-cells';
import { getFieldText } from './field-text';

const DEPOT_FIELDS: readonly SheetField[] = ['stopName', 'address', 'reference', 'stopOrder'];
const DEPOT_WORD = /\bd[eé]p[oô]t\b/i;
const RETAILER_NAME = /\b(home|office|restaurant|brico) d[eé]p[oô]t\b/i;

function hasDepotSign(row: SheetRow, layout: SheetLayout): boolean {
  const getText = (field: SheetField): string => getFieldText(row, layout, field);
  const name = getText('stopName');
  return (
    DEPOT_FIELDS.some((field) => parseRowType(getText(field)) === 'depot') ||
    (DEPOT_WORD.test(name) && !RETAILER_NAME.test(name)) ||
    // Route planners number the depot 0. Routing data sets list it first, with a demand of 0.
    getText('stopOrder') === '0' ||
    (row === layout.dataRows[0] && getText('quantity').startsWith('0'))
  );
}

/**
 * Returns a predicate for the rows of `layout`. It must be called in row order, because it
 * recognizes the return to a depot by the name and address of an earlier row.
 */
export function createDepotDetector(layout: SheetLayout): (row: SheetRow) => boolean {
  const hasDepotFlag = layout.mapping.rowType.some(isDepotFlag);
  const depotKeys = new Set<string>();
  return (row) => {
    const getText = (field: SheetField): string => getFieldText(row, layout, field);
    if (hasDepotFlag) return parseFlag(getText('rowType')) === true;
    // Nothing is delivered to the route's own depot, so a "Warehouse" with cargo is a stop.
    if (!isPlaceholder(getText('label')) || hasCargoNumbers(row, layout)) return false;

    const stopKey = getText('stopName') + getText('address');
    const isDepot = depotKeys.has(stopKey) || hasDepotSign(row, layout);
    if (isDepot && stopKey !== '') depotKeys.add(stopKey);
    return isDepot;
  };
}
