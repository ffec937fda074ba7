import * as v from 'valibot';

import { serializeValue } from './json-values';
import type { KeyValueStorage } from './key-value-storage';
import { JOURNAL_KEY, PLAN_INDEX_KEY, PLAN_PREFIX, SNAPSHOT_PREFIX } from './storage-keys';

const journalSchema = v.object({
  planIndex: v.array(v.string()),
  removedIds: v.array(v.string()),
  /** Plans to restore from their snapshots. */
  restoredIds: v.array(v.string()),
});

/**
 * The steps that bring storage to a consistent state during a write of several plans. Until that
 * write is complete they roll it back; afterwards they remove what it replaced. They are
 * idempotent, so recovery can itself be interrupted.
 */
export type Journal = v.InferOutput<typeof journalSchema>;

export function writeJournal(storage: KeyValueStorage, journal: Journal): Promise<void> {
  return storage.set(JOURNAL_KEY, serializeValue(journal));
}

export async function applyJournal(storage: KeyValueStorage, journal: Journal): Promise<void> {
  // Removal comes first, because it frees the space that the other steps may need.
  await storage.multiRemove(journal.removedIds.map((planId) => PLAN_PREFIX + planId));
  for (const planId of journal.restoredIds) {
    const snapshot = await storage.get(SNAPSHOT_PREFIX + planId);
    // A snapshot is absent when an interrupted attempt has restored it already.
    if (snapshot === null) continue;
    await storage.set(PLAN_PREFIX + planId, snapshot);
  }
  await storage.set(PLAN_INDEX_KEY, serializeValue(journal.planIndex));
  await discardJournal(storage);
}

/** Removes the journal, and only then the snapshots that it refers to. */
export async function discardJournal(storage: KeyValueStorage): Promise<void> {
  await storage.remove(JOURNAL_KEY);
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(SNAPSHOT_PREFIX)));
}

/** Completes or rolls back a write that a previous run left unfinished. Returns the storage keys. */
export async function recoverStorage(storage: KeyValueStorage): Promise<readonly string[]> {
  const keys = await storage.getAllKeys();
  if (!keys.some((key) => key === JOURNAL_KEY || key.startsWith(SNAPSHOT_PREFIX))) return keys;

  const storedJournalSchema = v.pipe(v.string(), v.parseJson(), journalSchema);
  const result = v.safeParse(storedJournalSchema, await storage.get(JOURNAL_KEY));
  if (result.success) await applyJournal(storage, result.output);
  else await discardJournal(storage);
  return storage.getAllKeys();
}
