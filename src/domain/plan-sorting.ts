import type { PlanSummary } from './plan-summary';
import type { SortDirection, SortKey } from './settings';
import { buildSortKey, compareValues } from './text';
import { convertToWholeGrams } from './weight';

const SORT_VALUE_GETTERS: Record<SortKey, (summary: PlanSummary) => string | number> = {
  updated: (summary) => summary.updatedAtMs,
  created: (summary) => summary.createdAtMs,
  name: (summary) => buildSortKey(summary.name),
  weight: (summary) => convertToWholeGrams(summary.totalWeightKg),
};

/** Pinned plans come first. Ties go to the plan that was updated last. */
export function sortPlans(
  summaries: readonly PlanSummary[],
  sortKey: SortKey,
  sortDirection: SortDirection,
): PlanSummary[] {
  const directionSign = sortDirection === 'asc' ? 1 : -1;
  return summaries
    .map((summary) => ({ summary, sortValue: SORT_VALUE_GETTERS[sortKey](summary) }))
    .sort(
      (left, right) =>
        Number(right.summary.pinned) - Number(left.summary.pinned) ||
        directionSign * compareValues(left.sortValue, right.sortValue) ||
        right.summary.updatedAtMs - left.summary.updatedAtMs,
    )
    .map(({ summary }) => summary);
}
