import type { PlanRecord } from './model';
import { foldText } from './text';

export type SearchField =
  'name' | 'vehicle' | 'notes' | 'stop' | 'address' | 'stop-notes' | 'cargo' | 'tag';

export interface SearchMatch {
  field: SearchField;
  text: string;
}

const searchTextCache = new WeakMap<PlanRecord, string>();

function listSearchFields({ plan, stops, cargo }: PlanRecord): [SearchField, (string | null)[]][] {
  return [
    ['name', [plan.name]],
    ['vehicle', [plan.vehicle]],
    ['notes', [plan.notes]],
    ['stop', stops.map((stop) => stop.name)],
    ['address', stops.map((stop) => stop.address)],
    ['stop-notes', stops.map((stop) => stop.notes)],
    ['cargo', cargo.map((item) => item.label)],
    ['tag', cargo.flatMap((item) => item.tags)],
  ];
}

/**
 * Returns every searchable text of `record`, folded once and cached. A query is a single line, so
 * the newline between two texts keeps a match from spanning them.
 */
export function getSearchText(record: PlanRecord): string {
  let searchText = searchTextCache.get(record);
  if (searchText === undefined) {
    const texts = listSearchFields(record).flatMap(([, fieldTexts]) => fieldTexts);
    searchText = foldText(texts.join('\n'));
    searchTextCache.set(record, searchText);
  }
  return searchText;
}

/** Returns the ids of the plans that contain `query`, ignoring case and accents. */
export function searchPlans(records: Iterable<PlanRecord>, query: string): Set<string> {
  const foldedQuery = foldText(query.trim());
  const matches = [...records].filter((record) => getSearchText(record).includes(foldedQuery));
  return new Set(matches.map((record) => record.plan.id));
}

/** Returns the first field of `record` that contains `query`. */
export function findSearchMatch(record: PlanRecord, query: string): SearchMatch | null {
  const foldedQuery = foldText(query.trim());
  for (const [field, texts] of listSearchFields(record)) {
    const text = texts.find((candidate) => candidate && foldText(candidate).includes(foldedQuery));
    if (text) return { field, text };
  }
  return null;
}
