import { parseFlag } from '@/domain/route-sheet/cells/cell-vocabulary';
import type { SheetLayout } from '@/domain/route-sheet/sheet-layout';
import { buildTextKey, getCellText, type SheetRow } from '@/domain/route-sheet/tables/sheet-table';

import { getFieldText } from './field-text';

// The patterns apply to folded text, in the languages of the header synonyms.
const STATUS_HEADER = /status|statut|\betat|estado|situacao/;
const CANCELLED_WORD = /^(cancell?ed|storniert|annulee?|cancelad[oa]|anulad[oa])(?![a-z])/;
/** "Cancelled", which holds a yes, or "Cancelled at", which holds a date. */
const CANCELLED_HEADER = new RegExp(`${CANCELLED_WORD.source}[ _?]?(at|on|am|le|el|em|date)?$`);

/**
 * Returns a predicate for the rows of `layout`. It must be called in row order, because a shop
 * marks only the first line of a cancelled order.
 */
export function createCancellationDetector(layout: SheetLayout): (row: SheetRow) => boolean {
  const findColumnIndexes = (pattern: RegExp): number[] =>
    layout.columns
      .filter(({ title }) => pattern.test(buildTextKey(title)))
      .map(({ index }) => index);
  const statusIndexes = findColumnIndexes(STATUS_HEADER);
  const flagIndexes = findColumnIndexes(CANCELLED_HEADER);
  let isPreviousCancelled = false;

  return (row) => {
    const getKey = (index: number): string => buildTextKey(getCellText(row, index));
    const continuesCancelledRow =
      isPreviousCancelled &&
      statusIndexes.every((index) => getKey(index) === '') &&
      getFieldText(row, layout, 'stopName') + getFieldText(row, layout, 'address') === '';
    isPreviousCancelled =
      continuesCancelledRow ||
      statusIndexes.some((index) => CANCELLED_WORD.test(getKey(index))) ||
      flagIndexes.some((index) => parseFlag(getKey(index)) !== false);
    return isPreviousCancelled;
  };
}
