import * as v from 'valibot';

import { planSummarySchema, type PlanSummary } from '@/domain/plan-summary';

import type { Database, StorageEntry } from './key-value-storage';
import { extractPlanIds, SUMMARY_PREFIX } from './storage-keys';

const cachedSummarySchema = v.pipe(v.string(), v.parseJson(), planSummarySchema);

/**
 * Lets the plan list appear without reading every record. A summary is removed before its record
 * is written, so an interrupted write leaves it missing, never stale.
 */
export class SummaryCache {
  private readonly database: Database;
  /** Has an entry for each summary key that may exist. The value is null when it is unknown. */
  private readonly jsonByPlanId = new Map<string, string | null>();

  constructor(database: Database) {
    this.database = database;
  }

  /** Returns the readable summaries among `storageKeys`, by plan id. */
  async readSummaries(storageKeys: readonly string[]): Promise<Map<string, PlanSummary>> {
    const planIds = extractPlanIds(storageKeys, SUMMARY_PREFIX);
    const values = await this.database.storage
      .multiGet(planIds.map((planId) => SUMMARY_PREFIX + planId))
      .catch((error: unknown) => this.database.logError('Failed to read the summary cache', error));

    const summaries = new Map<string, PlanSummary>();
    planIds.forEach((planId, index) => {
      const json = values?.[index] ?? null;
      this.jsonByPlanId.set(planId, json);
      const result = v.safeParse(cachedSummarySchema, json);
      if (result.success && result.output.id === planId) summaries.set(planId, result.output);
    });
    return summaries;
  }

  async invalidateSummaries(planIds: readonly string[]): Promise<void> {
    const cachedIds = planIds.filter((planId) => this.jsonByPlanId.has(planId));
    if (cachedIds.length === 0) return;
    await this.database.storage.multiRemove(cachedIds.map((planId) => SUMMARY_PREFIX + planId));
    for (const planId of cachedIds) this.jsonByPlanId.delete(planId);
  }

  /** Makes the cache hold exactly `summaries`, writing only the differences. */
  async replaceSummaries(summaries: readonly PlanSummary[]): Promise<void> {
    const obsoleteIds = new Set(this.jsonByPlanId.keys());
    const entries: StorageEntry[] = [];
    for (const summary of summaries) {
      obsoleteIds.delete(summary.id);
      const json = JSON.stringify(summary);
      if (json === this.jsonByPlanId.get(summary.id)) continue;
      // Recorded before the write, because a failed multiSet may still have stored the value.
      this.jsonByPlanId.set(summary.id, json);
      entries.push([SUMMARY_PREFIX + summary.id, json]);
    }
    await this.invalidateSummaries([...obsoleteIds]);
    if (entries.length > 0) await this.database.storage.multiSet(entries);
  }
}
