import { intersection, union, without } from 'es-toolkit/array';
import * as v from 'valibot';

import type { PlanRecord } from '@/domain/model';
import type { PlanSummary } from '@/domain/plan-summary';
import { parsePlanRecord } from '@/domain/plan-validation';

import { BatchWriter, type SerializedRecord } from './batch-writer';
import { recoverStorage } from './journal';
import { readValue, serializeValue } from './json-values';
import type { Database } from './key-value-storage';
import { extractPlanIds, PLAN_INDEX_KEY, PLAN_PREFIX } from './storage-keys';
import { SummaryCache } from './summary-cache';

/** Throws when the record could not be read back. */
export function serializeRecord(record: PlanRecord): SerializedRecord {
  return { planId: record.plan.id, json: serializeValue(record) };
}

/**
 * Stores plans so that an interrupted write leaves the old state or the new one. A plan exists
 * exactly when its record does. Callers must not overlap calls.
 */
export class PlanRepository {
  /** Every stored plan, readable or not, in index order. */
  planIds: readonly string[] = [];
  /** False until `open` has read `planIds`. */
  isOpen = false;

  private readonly database: Database;
  private readonly summaryCache: SummaryCache;
  private readonly batchWriter: BatchWriter;
  /** Plans whose last read failed in storage, as opposed to in validation. */
  private readonly inaccessibleIds = new Set<string>();
  /** Plans whose last write failed. It may have taken effect, so their summary is unknown. */
  private readonly unconfirmedIds = new Set<string>();

  constructor(database: Database) {
    this.database = database;
    this.summaryCache = new SummaryCache(database);
    this.batchWriter = new BatchWriter(database);
  }

  /** Recovers from an interrupted write, reads `planIds` and returns their cached summaries. */
  async open(): Promise<PlanSummary[]> {
    const keys = await recoverStorage(this.database.storage);
    const storedIds = extractPlanIds(keys, PLAN_PREFIX);
    const index = await readValue(this.database, PLAN_INDEX_KEY, v.parser(v.array(v.string())));
    this.planIds = union(intersection(index ?? [], storedIds), storedIds);
    this.isOpen = true;
    const summaries = await this.summaryCache.readSummaries(keys);
    return this.planIds.flatMap((planId) => summaries.get(planId) ?? []);
  }

  /** Never rejects. An unreadable record stays in storage and in `planIds`. */
  async readRecord(planId: string): Promise<PlanRecord | 'missing' | 'unreadable'> {
    if (!this.planIds.includes(planId)) return 'missing';
    try {
      const json = await this.fetchRecordJson(planId);
      if (json === null) {
        // After an interrupted removal, iOS still lists the key.
        this.planIds = without(this.planIds, planId);
        return 'missing';
      }
      const record = parsePlanRecord(JSON.parse(json));
      if (record.plan.id !== planId) throw new Error(`The record has plan.id=${record.plan.id}`);
      return record;
    } catch (error) {
      this.database.logError(`Failed to read planId=${planId}`, error);
      return 'unreadable';
    }
  }

  async writeRecord(record: PlanRecord): Promise<void> {
    const { storage } = this.database;
    const { planId, json } = serializeRecord(record);
    const isNewPlan = !this.planIds.includes(planId);
    const planIds = isNewPlan ? [...this.planIds, planId] : this.planIds;

    await this.changeRecord(planId, async () => {
      // The record is written last: `open` ignores an index entry that has no record.
      if (isNewPlan) await storage.set(PLAN_INDEX_KEY, serializeValue(planIds));
      await storage.set(PLAN_PREFIX + planId, json);
    });
    this.planIds = planIds;
  }

  async deleteRecord(planId: string): Promise<void> {
    const { storage, logError } = this.database;
    await this.changeRecord(planId, () => storage.remove(PLAN_PREFIX + planId));
    this.planIds = without(this.planIds, planId);
    await storage
      .set(PLAN_INDEX_KEY, serializeValue(this.planIds))
      .catch((error: unknown) =>
        logError(`Failed to remove planId=${planId} from the index`, error),
      );
  }

  /** Writes all of `records` or none of them. `replaceAll` also removes every other plan. */
  async writeRecords(records: readonly SerializedRecord[], replaceAll: boolean): Promise<void> {
    const { planIds: currentIndex, inaccessibleIds } = this;
    const writtenIds = records.map((record) => record.planId);
    await this.summaryCache.invalidateSummaries(writtenIds);
    const batch = { records, replaceAll, currentIndex, inaccessibleIds };
    this.planIds = await this.batchWriter.writeBatch(batch);
    for (const planId of writtenIds) inaccessibleIds.delete(planId);
  }

  /** Makes the cache hold `summaries` and no others. Never rejects. */
  async cacheSummaries(summaries: readonly PlanSummary[]): Promise<void> {
    await this.summaryCache
      .replaceSummaries(summaries.filter((summary) => !this.unconfirmedIds.has(summary.id)))
      .catch((error: unknown) =>
        this.database.logError('Failed to write the summary cache', error),
      );
  }

  private async changeRecord(planId: string, write: () => Promise<void>): Promise<void> {
    await this.batchWriter.runPendingRecovery();
    await this.summaryCache.invalidateSummaries([planId]);
    this.unconfirmedIds.add(planId);
    await write();
    this.unconfirmedIds.delete(planId);
  }

  private async fetchRecordJson(planId: string): Promise<string | null> {
    await this.batchWriter.runPendingRecovery();
    const json = await this.database.storage.get(PLAN_PREFIX + planId).catch((error: unknown) => {
      this.inaccessibleIds.add(planId);
      throw error;
    });
    // Once a read has failed, iOS answers the next one with null.
    if (json === null && this.inaccessibleIds.has(planId)) {
      throw new Error(`The value of planId=${planId} is still inaccessible`);
    }
    this.inaccessibleIds.delete(planId);
    return json;
  }
}
