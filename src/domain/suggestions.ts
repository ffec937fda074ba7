import { uniqBy } from 'es-toolkit/array';

import type { CargoItem, PlanRecord, Stop } from './model';
import { getSearchText } from './plan-search';
import { compareValues, foldText } from './text';

const MAX_SUGGESTION_COUNT = 3;
const MIN_QUERY_LENGTH = 2;
/** Bounds the work per typed character when hundreds of plans repeat the same entry. */
const MAX_SCANNED_PLAN_COUNT = 20;

/** `getIdentity` returns the name first, then whatever else tells two entries apart. */
function findSuggestions<Entry>(
  records: Iterable<PlanRecord>,
  query: string,
  getEntries: (record: PlanRecord) => readonly Entry[],
  getIdentity: (entry: Entry) => [string, ...unknown[]],
): Entry[] {
  const foldedQuery = foldText(query.trim());
  if (foldedQuery.length < MIN_QUERY_LENGTH) return [];

  const matches = [...records]
    .filter((record) => getSearchText(record).includes(foldedQuery))
    .sort((left, right) => compareValues(right.plan.updatedAt, left.plan.updatedAt))
    .slice(0, MAX_SCANNED_PLAN_COUNT)
    .flatMap(getEntries)
    .filter((entry) => ` ${foldText(getIdentity(entry)[0])}`.includes(` ${foldedQuery}`));
  const distinctMatches = uniqBy(matches, (entry) => foldText(getIdentity(entry).join('\n')));
  return distinctMatches.slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns stops with a word that starts with `query`, from the most recently updated plans. */
export function suggestStops(records: Iterable<PlanRecord>, query: string): Stop[] {
  return findSuggestions(
    records,
    query,
    (record) => record.stops,
    (stop) => [stop.name, stop.address],
  );
}

export function suggestCargo(records: Iterable<PlanRecord>, query: string): CargoItem[] {
  return findSuggestions(
    records,
    query,
    (record) => record.cargo,
    (item) => [item.label, item.unitWeightKg],
  );
}
