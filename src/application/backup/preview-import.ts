import type { PlanStore } from '@/application/plan-store';
import type { Backup } from '@/domain/backup/backup-format';
import type { PlanRecord } from '@/domain/model';

export interface PlanUpdate {
  local: PlanRecord;
  incoming: PlanRecord;
}

export interface ImportPreview {
  backup: Backup;
  /** Every stored plan, readable or not. */
  storedIds: ReadonlySet<string>;
  unreadableCount: number;
  /** The number of plans in `backup` whose id is in `storedIds`. */
  conflictCount: number;
  /** Set when the backup is a single plan of which a readable version is stored. */
  update: PlanUpdate | null;
}

/** Compares `backup` with the stored plans. Writes nothing. */
export async function previewImport(planStore: PlanStore, backup: Backup): Promise<ImportPreview> {
  const storedIds = new Set(await planStore.listPlanIds());
  const conflictCount = backup.plans.filter(({ plan }) => storedIds.has(plan.id)).length;
  const update = await findUpdate(planStore, backup);
  const unreadableCount = planStore.state.getState().unreadableIds.size;
  return { backup, storedIds, unreadableCount, conflictCount, update };
}

async function findUpdate(planStore: PlanStore, { plans }: Backup): Promise<PlanUpdate | null> {
  const [incoming] = plans;
  if (!incoming || plans.length > 1) return null;
  await planStore.loadRecords([incoming.plan.id]);
  const local = planStore.state.getState().records.get(incoming.plan.id);
  return local ? { local, incoming } : null;
}
