import type { PlanRecord } from '@/domain/model';

export const BACKUP_FORMAT = 'cargo-plan-backup';
export const BACKUP_VERSION = 1;

/** Applies to imports and exports, and equals the size limit of the Android database. */
export const MAX_BACKUP_MB = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1024 * 1024;

export interface Backup {
  version: number;
  /** Null when the file has no valid export time. */
  exportedAt: string | null;
  plans: PlanRecord[];
}
