import { delay } from 'es-toolkit/promise';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/database/key-value-storage';
import { PlanRepository, serializeRecord } from '@/database/plan-repository';
import type { EditContext, PlanChange, PlanEdit, PlanRecord } from '@/domain/model';
import { getSearchText } from '@/domain/plan-search';
import { summarizePlan } from '@/domain/plan-summary';
import { validatePlanRecord } from '@/domain/plan-validation';

import {
  mapPlans,
  processInBatches,
  scaleProgress,
  yieldToEventLoop,
  type ProgressListener,
} from './batches';
import {
  applyStateChanges,
  EMPTY_COLLECTIONS,
  requireRecord,
  type PlanState,
  type PlanStateChanges,
} from './plan-state';
import { createTaskQueue, type TaskQueue } from './task-queue';

/** Small enough that a tap during background loading waits for only a few records. */
const READ_BATCH_SIZE = 5;

/** The only reader and writer of plans. All storage access runs through one queue. */
export class PlanStore {
  readonly state: StoreApi<PlanState> = createStore<PlanState>(() => ({
    status: 'loading',
    ...EMPTY_COLLECTIONS,
  }));

  private readonly services: Database & EditContext;
  private readonly repository: PlanRepository;
  private readonly enqueueTask: TaskQueue = createTaskQueue();
  /** The records as storage holds them, without pending edits. */
  private readonly savedRecords = new Map<string, PlanRecord>();
  /** The result of the last edit of each plan that has a pending write. */
  private readonly latestDrafts = new Map<string, PlanRecord>();

  constructor(services: Database & EditContext) {
    this.services = services;
    this.repository = new PlanRepository(services);
  }

  /**
   * Publishes the plan list and, after `backgroundDelayMs`, reads the remaining records for search.
   * Never rejects.
   */
  async initialize(backgroundDelayMs = 0): Promise<void> {
    this.state.setState({ status: 'loading' });
    try {
      const cachedSummaries = await this.enqueueTask(() => this.repository.open());
      const summaries = new Map(cachedSummaries.map((summary) => [summary.id, summary]));
      this.state.setState({ summaries });
      await this.loadRecords(this.repository.planIds.filter((planId) => !summaries.has(planId)));
    } catch (error) {
      this.services.logError('Failed to open the plan repository', error);
      this.state.setState({ status: 'failed' });
      return;
    }
    this.state.setState({ status: 'ready' });

    if (this.listUnreadIds().length > 0) {
      await delay(backgroundDelayMs);
      // The newest plans are the likeliest to be opened or searched for.
      await this.loadRecords(this.listUnreadIds().reverse());
    }
    await this.refreshSummaryCache();
  }

  /** Reads the given plans into `state`, unless they are there already. */
  loadRecords(planIds: readonly string[], onProgress?: ProgressListener): Promise<void> {
    return processInBatches(
      planIds.filter((planId) => !this.savedRecords.has(planId)),
      READ_BATCH_SIZE,
      (batch) => this.enqueueTask(() => this.readBatch(batch)),
      onProgress,
    );
  }

  /** Rejects when the plan does not exist or is unreadable. */
  async loadPlan(planId: string): Promise<PlanRecord> {
    await this.loadRecords([planId]);
    return requireRecord(this.state.getState().records, planId);
  }

  /** Returns every readable plan as saved, in index order. Unreadable plans are tried again. */
  async loadAllPlans(onProgress?: ProgressListener): Promise<PlanRecord[]> {
    await this.loadRecords(await this.listPlanIds(), onProgress);
    return (await this.listPlanIds()).flatMap((planId) => this.savedRecords.get(planId) ?? []);
  }

  /** Returns the ids of all stored plans, readable or not, once the pending writes are done. */
  listPlanIds(): Promise<readonly string[]> {
    return this.enqueueTask(async () => {
      this.assertOpen();
      return this.repository.planIds;
    });
  }

  addPlan(record: PlanRecord): Promise<void> {
    return this.enqueueTask(async () => {
      this.assertOpen();
      const validRecord = validatePlanRecord(record);
      await this.saveRecord(validRecord);
      this.publishChanges({ updatedRecords: [validRecord] });
    });
  }

  /**
   * Publishes the edit at once and resolves when it is stored. If the write fails, the edit is
   * withdrawn, the promise rejects, and the edits queued behind it still apply.
   */
  async updatePlan(planId: string, edit: PlanEdit): Promise<PlanChange> {
    if (!this.state.getState().records.has(planId)) await this.loadPlan(planId);
    const base = requireRecord(this.state.getState().records, planId);
    const draft = this.applyEdit(base, edit);
    if (draft === base) return { before: base, after: base };
    this.latestDrafts.set(planId, draft);
    this.publishChanges({ updatedRecords: [draft] });

    return this.enqueueTask(async () => {
      // Lets the draft reach the screen before the record is serialized.
      await yieldToEventLoop();
      try {
        const before = requireRecord(this.savedRecords, planId);
        // `base` differs from the saved record after an import or a failed write ahead of this one.
        const after = before === base ? draft : this.applyEdit(before, edit);
        await this.saveRecord(after);
        return { before, after };
      } finally {
        this.replaceDraft(draft);
      }
    });
  }

  deletePlan(planId: string): Promise<void> {
    return this.enqueueTask(async () => {
      await this.repository.deleteRecord(planId);
      this.savedRecords.delete(planId);
      this.publishChanges({ deletedIds: [planId] });
    });
  }

  /**
   * Writes all of `records` or none, with their own timestamps. A record overwrites the stored plan
   * that has its id. `replaceAll` also removes every other plan, unreadable ones included.
   */
  async importPlans(
    records: readonly PlanRecord[],
    { replaceAll, onProgress }: { replaceAll: boolean; onProgress?: ProgressListener },
  ): Promise<void> {
    await this.loadAllPlans();
    const validRecords = await mapPlans(
      records,
      validatePlanRecord,
      scaleProgress(onProgress, 0, 0.6),
    );
    const serializedRecords = await mapPlans(
      validRecords,
      serializeRecord,
      scaleProgress(onProgress, 0.6, 0.9),
    );
    await this.enqueueTask(async () => {
      await this.repository.writeRecords(serializedRecords, replaceAll);
      if (replaceAll) this.savedRecords.clear();
      for (const record of validRecords) this.savedRecords.set(record.plan.id, record);
      this.state.setState((state) =>
        applyStateChanges(replaceAll ? EMPTY_COLLECTIONS : state, { updatedRecords: validRecords }),
      );
    });
    await this.refreshSummaryCache();
  }

  /** Without the stored ids, a write could overwrite a plan and an export would omit them all. */
  private assertOpen(): void {
    if (!this.repository.isOpen) throw new Error('The plan repository is not open');
  }

  private applyEdit(record: PlanRecord, edit: PlanEdit): PlanRecord {
    const edited = edit(record, this.services);
    if (edited === record) return record;
    const updatedAt = this.services.getCurrentTime().toISOString();
    return validatePlanRecord({ ...edited, plan: { ...edited.plan, updatedAt } });
  }

  private async saveRecord(record: PlanRecord): Promise<void> {
    await this.repository.writeRecord(record);
    this.savedRecords.set(record.plan.id, record);
  }

  /** Publishes the saved record in place of `draft`, unless a later edit is still pending. */
  private replaceDraft(draft: PlanRecord): void {
    const planId = draft.plan.id;
    if (this.latestDrafts.get(planId) !== draft) return;
    this.latestDrafts.delete(planId);
    const savedRecord = this.savedRecords.get(planId);
    if (savedRecord && savedRecord !== this.state.getState().records.get(planId)) {
      this.publishChanges({ updatedRecords: [savedRecord] });
    }
  }

  private listUnreadIds(): string[] {
    const planIds = [...this.state.getState().summaries.keys()];
    return planIds.filter((planId) => !this.savedRecords.has(planId));
  }

  private async readBatch(planIds: readonly string[]): Promise<void> {
    const updatedRecords: PlanRecord[] = [];
    const unreadableIds: string[] = [];
    const deletedIds: string[] = [];
    // A task ahead in the queue may have read a plan already.
    for (const planId of planIds.filter((id) => !this.savedRecords.has(id))) {
      const result = await this.repository.readRecord(planId);
      if (result === 'unreadable') {
        unreadableIds.push(planId);
      } else if (result === 'missing') {
        deletedIds.push(planId);
      } else {
        // Warms the search cache, so that the first typed character does not fold every plan.
        getSearchText(result);
        this.savedRecords.set(planId, result);
        updatedRecords.push(result);
      }
    }
    this.publishChanges({ updatedRecords, unreadableIds, deletedIds });
  }

  private refreshSummaryCache(): Promise<void> {
    return this.enqueueTask(() =>
      this.repository.cacheSummaries([...this.savedRecords.values()].map(summarizePlan)),
    );
  }

  private publishChanges(changes: PlanStateChanges): void {
    this.state.setState((state) => applyStateChanges(state, changes));
  }
}
