import { AppError } from '@/domain/app-error';
import type { PlanRecord } from '@/domain/model';
import { summarizePlan, type PlanSummary } from '@/domain/plan-summary';

export interface PlanState {
  status: 'loading' | 'ready' | 'failed';
  /** Every plan that is not known to be unreadable. */
  summaries: ReadonlyMap<string, PlanSummary>;
  /** The plans read so far, including edits whose write is pending. */
  records: ReadonlyMap<string, PlanRecord>;
  unreadableIds: ReadonlySet<string>;
}

type PlanCollections = Omit<PlanState, 'status'>;

export const EMPTY_COLLECTIONS: PlanCollections = {
  summaries: new Map(),
  records: new Map(),
  unreadableIds: new Set(),
};

export interface PlanStateChanges {
  updatedRecords?: readonly PlanRecord[];
  deletedIds?: readonly string[];
  unreadableIds?: readonly string[];
}

export function applyStateChanges(
  state: PlanCollections,
  { updatedRecords = [], deletedIds = [], unreadableIds = [] }: PlanStateChanges,
): PlanCollections {
  const next = {
    summaries: new Map(state.summaries),
    records: new Map(state.records),
    unreadableIds: new Set([...state.unreadableIds, ...unreadableIds]),
  };
  for (const planId of [...deletedIds, ...unreadableIds]) {
    next.summaries.delete(planId);
    next.records.delete(planId);
  }
  for (const planId of deletedIds) next.unreadableIds.delete(planId);
  for (const record of updatedRecords) {
    next.summaries.set(record.plan.id, summarizePlan(record));
    next.records.set(record.plan.id, record);
    next.unreadableIds.delete(record.plan.id);
  }
  return next;
}

export function requireRecord(
  records: ReadonlyMap<string, PlanRecord>,
  planId: string,
): PlanRecord {
  const record = records.get(planId);
  if (!record) throw new AppError('plan-not-found', `No readable plan has planId=${planId}`);
  return record;
}

export function getPlanAvailability(
  { status, summaries, records, unreadableIds }: PlanState,
  planId: string,
): 'loaded' | 'loading' | 'unreadable' | 'missing' {
  if (records.has(planId)) return 'loaded';
  if (status === 'failed' || unreadableIds.has(planId)) return 'unreadable';
  return status === 'loading' || summaries.has(planId) ? 'loading' : 'missing';
}
