import type { SequenceEntry } from './loading-sequence';
import type { CargoItem, Stop } from './model';
import { foldText } from './text';

export type ScanResult =
  | { status: 'pending' | 'already-marked'; entry: SequenceEntry }
  | { status: 'ambiguous' | 'no-exact-match' };

/** True when `query` is part of the stop's name or address, or is its number, as in "stop 3". */
export function matchesStop({ position, name, address }: Stop, query: string): boolean {
  const foldedQuery = foldText(query.trim());
  return (
    foldedQuery === `stop ${position}` || foldText([name, address].join('\n')).includes(foldedQuery)
  );
}

/** Keeps the entries whose label, tags or stop contain `query`, ignoring case and accents. */
export function filterEntries<Entry extends SequenceEntry>(
  entries: Entry[],
  query: string,
): Entry[] {
  const foldedQuery = foldText(query.trim());
  if (foldedQuery === '') return entries;
  return entries.filter(
    ({ item, stop }) =>
      foldText([item.label, ...item.tags].join('\n')).includes(foldedQuery) ||
      matchesStop(stop, query),
  );
}

/**
 * Finds the one item whose label or tag equals `code`. Items that `isPending` rejects are
 * considered only when no pending item matches.
 */
export function matchScannedCode(
  entries: readonly SequenceEntry[],
  code: string,
  isPending: (item: CargoItem) => boolean,
): ScanResult {
  const foldedCode = foldText(code.trim());
  const matches = entries.filter(({ item }) =>
    [item.label, ...item.tags].some((text) => foldText(text) === foldedCode),
  );
  const [pendingMatch, secondPendingMatch] = matches.filter(({ item }) => isPending(item));
  if (secondPendingMatch) return { status: 'ambiguous' };
  if (pendingMatch) return { status: 'pending', entry: pendingMatch };
  return matches[0]
    ? { status: 'already-marked', entry: matches[0] }
    : { status: 'no-exact-match' };
}
