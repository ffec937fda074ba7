import { readSheetFile } from '@/application/route-sheet/read-sheet-source';
import { reviewSheet } from '@/application/route-sheet/review-sheet';
import type { RowEdit, SheetChoices } from '@/domain/route-sheet/sheet-choices';
import { listRowsWithStatus, type SheetReview } from '@/domain/route-sheet/sheet-review';
import { suggestSelection } from '@/domain/route-sheet/sheet-selection';
import type { UnitSystem } from '@/domain/units';

import { buildPickedFile } from './fake-files';

interface ReviewOptions {
  choices?: Partial<SheetChoices>;
  rowEdits?: [rowNumber: number, edit: RowEdit][];
  unitSystem?: UnitSystem;
}

/** Reads `content` as the file "Friday", with the suggested choices unless others are given. */
export async function reviewContent(
  content: string | Buffer,
  { choices, rowEdits, unitSystem = 'metric' }: ReviewOptions = {},
) {
  const { tables, planName } = await readSheetFile(buildPickedFile(content));
  const selection = suggestSelection(tables, []);
  return reviewSheet(
    { ...selection, choices: { ...selection.choices, ...choices }, rowEdits: new Map(rowEdits) },
    { planName, unitSystem },
  );
}

export function reviewLines(...lines: string[]) {
  return reviewContent(lines.join('\n'));
}

export function listDraftStops({ drafts }: SheetReview) {
  return drafts.flatMap((draft) => draft.stops);
}

export function listDraftStopNames(review: SheetReview) {
  return listDraftStops(review).map((stop) => stop.name);
}

export function listDraftItems(review: SheetReview) {
  return listDraftStops(review).flatMap((stop) => stop.items);
}

/** Returns the skip reason of each skipped row, by row number. */
export function getSkipReasons(review: SheetReview) {
  const skippedRows = listRowsWithStatus(review, 'skipped');
  return Object.fromEntries(skippedRows.map(({ row, skipReason }) => [row.rowNumber, skipReason]));
}

export function listRowIssues(review: SheetReview) {
  return listRowsWithStatus(review, 'invalid').flatMap(({ row, issues }) =>
    issues.map((issue) => ({ rowNumber: row.rowNumber, ...issue })),
  );
}
