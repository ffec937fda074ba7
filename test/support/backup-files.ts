import { set } from 'es-toolkit/compat';

import type { Backup } from '@/domain/backup/backup-format';
import type { PlanRecord } from '@/domain/model';

import { buildPlanRecord, readFixture } from './builders';

/** Five plans with only the required fields. The first is "Tuesday route". */
export const SAMPLE_BACKUP = readFixture('backups/version-1.json').toString();

export function buildBackupText(plans: readonly unknown[], fields: object = {}) {
  const header = {
    format: 'cargo-plan-backup',
    version: 1,
    exportedAt: '2027-01-08T06:30:00.000Z',
  };
  return JSON.stringify({ ...header, plans, ...fields });
}

/** Returns the sample with `value` at a path such as "plans.0.plan.name". Undefined removes the key. */
export function editSampleBackup(path: string, value: unknown) {
  return JSON.stringify(set(JSON.parse(SAMPLE_BACKUP), path, value));
}

export function buildBackup(...plans: PlanRecord[]): Backup {
  return { version: 1, exportedAt: null, plans };
}

/** A valid plan whose JSON is about 5 KB for each item, because every tag has 80 three-byte characters. */
export function buildLargePlan(itemCount: number) {
  const item = { tags: Array<string>(20).fill('東'.repeat(80)) };
  return buildPlanRecord({ name: 'Large plan', stops: [{ items: Array(itemCount).fill(item) }] });
}
