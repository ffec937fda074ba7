import { difference, intersection, union } from 'es-toolkit/array';
import * as v from 'valibot';

import type { PlanRecord } from '@/domain/model';
import type { PlanSummary } from '@/domain/plan-summary';
import { parsePlanRecord } from '@/domain/plan-validation';

import {
  applyJournal,
  recoverStorage,
  removeSnapshots,
  writeJournal,
  writeSnapshots,
  type Journal,
} from './journal';
import { readValue, serializeValue } from './json-values';
import type { Database, StorageEntry } from './key-value-storage';
import { extractPlanIds, PLAN_INDEX_KEY, PLAN_PREFIX } from './storage-keys';
import { SummaryCache } from './summary-cache';

export interface BatchWrite {
  records: readonly PlanRecord[];
  /** Removes every plan that is not in `records`. */
  replaceAll: boolean;
  /** Plans that get no snapshot, because their stored value cannot be read. */
  unreadableIds: readonly string[];
}

/**
 * Stores plans so that an interrupted write leaves the old state or the new one. A plan exists
 * exactly when its record does. Callers must not overlap calls.
 */
export class PlanRepository {
  /** Every stored plan, readable or not, in index order. */
  planIds: readonly string[] = [];

  private readonly database: Database;
  private readonly summaryCache: SummaryCache;
  private pendingJournal: Journal | null = null;

  constructor(database: Database) {
    this.database = database;
    this.summaryCache = new SummaryCache(database);
  }

  /** Recovers from an interrupted write, reads `planIds` and returns their cached summaries. */
  async open(): Promise<PlanSummary[]> {
    const keys = await recoverStorage(this.database.storage);
    const storedIds = extractPlanIds(keys, PLAN_PREFIX);
    const index = await readValue(this.database, PLAN_INDEX_KEY, v.parser(v.array(v.string())));
    this.planIds = union(intersection(index ?? [], storedIds), storedIds);
    const summaries = await this.summaryCache.readSummaries(keys);
    return this.planIds.flatMap((planId) => summaries.get(planId) ?? []);
  }

  /** Returns null for an unreadable record, and leaves it in storage. */
  readRecord(planId: string): Promise<PlanRecord | null> {
    return readValue(this.database, PLAN_PREFIX + planId, (input) => {
      const record = parsePlanRecord(input);
      if (record.plan.id !== planId) throw new Error(`The record has plan.id=${record.plan.id}`);
      return record;
    });
  }

  async writeRecord(record: PlanRecord): Promise<void> {
    const { storage } = this.database;
    const planId = record.plan.id;
    const json = serializeValue(record);
    const isNewPlan = !this.planIds.includes(planId);
    const planIds = isNewPlan ? [...this.planIds, planId] : this.planIds;

    await this.prepareWrite([planId]);
    // The record is written last: `open` ignores an index entry that has no record.
    if (isNewPlan) await storage.set(PLAN_INDEX_KEY, serializeValue(planIds));
    await storage.set(PLAN_PREFIX + planId, json);
    this.planIds = planIds;
  }

  async deleteRecord(planId: string): Promise<void> {
    const { storage, logError } = this.database;
    await this.prepareWrite([planId]);
    await storage.remove(PLAN_PREFIX + planId);
    this.planIds = difference(this.planIds, [planId]);
    await storage
      .set(PLAN_INDEX_KEY, serializeValue(this.planIds))
      .catch((error: unknown) =>
        logError(`Failed to remove planId=${planId} from the index`, error),
      );
  }

  /** Writes all of `records` or none of them. */
  async writeBatch({ records, replaceAll, unreadableIds }: BatchWrite): Promise<void> {
    const { storage, logError } = this.database;
    const writtenIds = records.map((record) => record.plan.id);
    const planIndex = replaceAll ? writtenIds : union(this.planIds, writtenIds);
    const entries: StorageEntry[] = [
      ...records.map((record) => [PLAN_PREFIX + record.plan.id, serializeValue(record)] as const),
      [PLAN_INDEX_KEY, serializeValue(planIndex)],
    ];
    const restoredIds = difference(intersection(writtenIds, this.planIds), unreadableIds);
    const rollback: Journal = {
      planIndex: [...this.planIds],
      removedIds: difference(writtenIds, restoredIds),
      restoredIds,
    };
    const commit: Journal = {
      planIndex,
      removedIds: difference(this.planIds, planIndex),
      restoredIds: [],
    };

    await this.prepareWrite([...writtenIds, ...commit.removedIds]);
    try {
      await writeSnapshots(storage, restoredIds);
      this.pendingJournal = rollback;
      await writeJournal(storage, rollback);
      await storage.multiSet(entries);
      await writeJournal(storage, commit);
      this.pendingJournal = commit;
      this.planIds = planIndex;
    } finally {
      // On failure the journal stays pending; the next write or launch applies it.
      await this.flushJournal()
        .then(() => removeSnapshots(storage))
        .catch((error: unknown) => logError('Failed to apply the journal', error));
    }
  }

  async cacheSummaries(summaries: readonly PlanSummary[]): Promise<void> {
    try {
      await this.flushJournal();
      await this.summaryCache.replaceSummaries(summaries);
    } catch (error) {
      this.database.logError('Failed to write the summary cache', error);
    }
  }

  private async prepareWrite(planIds: readonly string[]): Promise<void> {
    await this.flushJournal();
    await this.summaryCache.invalidateSummaries(planIds);
  }

  private async flushJournal(): Promise<void> {
    if (!this.pendingJournal) return;
    const { storage } = this.database;
    // Written again, because iOS can persist a value later even though its write failed.
    await writeJournal(storage, this.pendingJournal);
    await applyJournal(storage, this.pendingJournal);
    this.pendingJournal = null;
  }
}
