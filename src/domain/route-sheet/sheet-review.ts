import { listQuestions, listWarnings, type Question, type Warning } from './ambiguities';
import { buildPlanDrafts, type PlanDraft } from './drafts/plan-drafts';
import { groupRoutes } from './drafts/route-grouping';
import { fillContinuationRows } from './rows/row-continuation';
import type { RowReading } from './rows/row-reading';
import { hasStopColumn, type SheetLayout } from './sheet-layout';
import type { SheetRow } from './tables/sheet-table';

/** `corrected` and `included` rows are imported because of the user's edit. */
export type RowStatus = 'invalid' | 'skipped' | 'corrected' | 'included';

/** A row that is not simply imported as it stands. */
export interface FlaggedRow extends Pick<RowReading, 'row' | 'skipReason' | 'issues'> {
  status: RowStatus;
}

/** What an import would do, and what the user must know first. */
export interface SheetReview {
  layout: SheetLayout;
  drafts: readonly PlanDraft[];
  /** Fewer than the drafts when a route exceeds the limits of one plan. */
  routeCount: number;
  questions: readonly Question[];
  warnings: readonly Warning[];
  /** The rows that belong to a stop. */
  deliveryRows: readonly SheetRow[];
  flaggedRows: readonly FlaggedRow[];
}

function getRowStatus(reading: RowReading, { selection }: SheetLayout): RowStatus | null {
  const action = selection.rowEdits.get(reading.row.rowNumber)?.action;
  if (reading.issues.length > 0) return action === 'skip' ? 'skipped' : 'invalid';
  if (!reading.stop) return 'skipped';
  if (action === 'correct') return 'corrected';
  return reading.skipReason ? 'included' : null;
}

/** `rowReadings` has one reading for each of `layout.dataRows`. */
export function buildReview(
  layout: SheetLayout,
  rowReadings: readonly RowReading[],
  planName: string,
): SheetReview {
  const readings = hasStopColumn(layout) ? fillContinuationRows(rowReadings, layout) : [];
  const routes = groupRoutes(readings);
  return {
    layout,
    drafts: buildPlanDrafts(routes, planName),
    routeCount: routes.length,
    questions: listQuestions(layout, readings),
    warnings: listWarnings(layout, readings, routes),
    deliveryRows: readings.filter(({ stop }) => stop).map(({ row }) => row),
    flaggedRows: readings.flatMap((reading) => {
      const status = getRowStatus(reading, layout);
      return status ? { ...reading, status } : [];
    }),
  };
}

export function listRowsWithStatus(review: SheetReview, status: RowStatus): FlaggedRow[] {
  return review.flaggedRows.filter((flaggedRow) => flaggedRow.status === status);
}
