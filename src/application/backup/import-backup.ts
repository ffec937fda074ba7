import { intersectionBy } from 'es-toolkit/array';

import type { Application } from '@/application/application';
import { mapPlans, scaleProgress, type ProgressListener } from '@/application/batches';
import type { Backup } from '@/domain/backup/backup-format';
import { createArchivedCopy, type ImportMode } from '@/domain/backup/import-modes';
import type { PlanRecord } from '@/domain/model';
import { reassignIds } from '@/domain/plan-copies';

/** Stores every plan of `backup` and returns their stored ids, or rejects and changes nothing. */
export async function importBackup(
  { planStore, services }: Application,
  backup: Backup,
  mode: ImportMode,
  onProgress?: ProgressListener,
): Promise<string[]> {
  const localRecords = await planStore.loadAllPlans(scaleProgress(onProgress, 0, 0.1));
  const storedIds = new Set(await planStore.listPlanIds());

  const records = await mapPlans(
    backup.plans,
    (record) =>
      mode === 'merge' && storedIds.has(record.plan.id) ? reassignIds(record, services) : record,
    scaleProgress(onProgress, 0.1, 0.3),
  );
  const overwrittenRecords = intersectionBy(localRecords, records, getPlanId);
  const archivedCopies =
    mode === 'update'
      ? overwrittenRecords.map((record) => createArchivedCopy(record, services))
      : [];

  await planStore.importPlans([...records, ...archivedCopies], {
    replaceAll: mode === 'replace',
    onProgress: scaleProgress(onProgress, 0.3, 1),
  });
  return records.map(getPlanId);
}

function getPlanId(record: PlanRecord): string {
  return record.plan.id;
}
