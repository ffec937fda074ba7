import { chunk, difference, union } from 'es-toolkit/array';

import { applyJournal, discardJournal, writeJournal, type Journal } from './journal';
import { serializeValue } from './json-values';
import type { Database, StorageEntry } from './key-value-storage';
import { extractPlanIds, PLAN_INDEX_KEY, PLAN_PREFIX, SNAPSHOT_PREFIX } from './storage-keys';

/** iOS rewrites its list of all keys for each call that adds one, so snapshots share calls. */
const SNAPSHOTS_PER_WRITE = 50;

export interface SerializedRecord {
  planId: string;
  json: string;
}

interface Batch {
  records: readonly SerializedRecord[];
  /** Removes every plan that is not in `records`. */
  replaceAll: boolean;
  currentIndex: readonly string[];
  /** Plans whose read has failed before. If it fails again, they are overwritten without a snapshot. */
  inaccessibleIds: ReadonlySet<string>;
}

/** Makes a `multiSet` of several plans atomic, which it is not on iOS. */
export class BatchWriter {
  private readonly database: Database;
  /** Brings storage to a consistent state from the step that the last batch reached. */
  private pendingRecovery: (() => Promise<void>) | null = null;

  constructor(database: Database) {
    this.database = database;
  }

  /** Writes all of the records or none of them, and returns the new plan index. */
  async writeBatch(batch: Batch): Promise<string[]> {
    await this.runPendingRecovery();
    try {
      return await this.commitBatch(batch);
    } finally {
      // On failure the recovery stays pending; the next read, write or launch repeats it.
      await this.runPendingRecovery().catch((error: unknown) =>
        this.database.logError('Failed to apply the journal', error),
      );
    }
  }

  /** Must succeed before any other access to a plan. */
  async runPendingRecovery(): Promise<void> {
    await this.pendingRecovery?.();
    this.pendingRecovery = null;
  }

  private async commitBatch(batch: Batch): Promise<string[]> {
    const { storage } = this.database;
    const { records, replaceAll, currentIndex } = batch;
    // Read again, because a write that was reported as failed may have stored a plan.
    const storedIds = extractPlanIds(await storage.getAllKeys(), PLAN_PREFIX);
    const writtenIds = records.map((record) => record.planId);
    const planIndex = replaceAll ? writtenIds : union(currentIndex, writtenIds);

    this.pendingRecovery = () => discardJournal(storage);
    const rollback: Journal = {
      planIndex: [...currentIndex],
      removedIds: difference(writtenIds, storedIds),
      restoredIds: await this.writeSnapshots(batch, new Set(storedIds)),
    };
    await writeJournal(storage, rollback);

    this.pendingRecovery = () => applyJournal(storage, rollback);
    await storage.multiSet([
      ...records.map(({ planId, json }): StorageEntry => [PLAN_PREFIX + planId, json]),
      [PLAN_INDEX_KEY, serializeValue(planIndex)],
    ]);

    this.pendingRecovery = async () => {
      // The commit journal may be stored even though its write failed.
      await writeJournal(storage, rollback);
      await applyJournal(storage, rollback);
    };
    const replacedIds = replaceAll ? difference(storedIds, writtenIds) : [];
    const commit: Journal = { planIndex, removedIds: replacedIds, restoredIds: [] };
    await writeJournal(storage, commit);

    this.pendingRecovery = () => applyJournal(storage, commit);
    return planIndex;
  }

  /**
   * Copies each stored record that the batch changes, and returns their ids. Each copy has its own
   * key, because one value for all could pass the size limit.
   */
  private async writeSnapshots(batch: Batch, storedIds: ReadonlySet<string>): Promise<string[]> {
    const { storage } = this.database;
    const existingRecords = batch.records.filter((record) => storedIds.has(record.planId));
    const snapshotIds: string[] = [];
    for (const records of chunk(existingRecords, SNAPSHOTS_PER_WRITE)) {
      const entries: StorageEntry[] = [];
      for (const { planId, json } of records) {
        const storedJson = await storage.get(PLAN_PREFIX + planId).catch((error: unknown) => {
          if (batch.inaccessibleIds.has(planId)) return null;
          throw error;
        });
        if (storedJson === null || storedJson === json) continue;
        entries.push([SNAPSHOT_PREFIX + planId, storedJson]);
        snapshotIds.push(planId);
      }
      await storage.multiSet(entries);
    }
    return snapshotIds;
  }
}
