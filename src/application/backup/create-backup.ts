import type { Application } from '@/application/application';
import { scaleProgress, type ProgressListener } from '@/application/batches';
import type { TextFile } from '@/application/file-service';
import { BackupError } from '@/domain/backup/backup-error';
import { BACKUP_FORMAT } from '@/domain/backup/backup-format';

import { serializeBackup } from './serialize-backup';

export interface CreatedBackup {
  file: TextFile;
  planCount: number;
  /** The number of stored plans that are unreadable, and therefore not in `file`. */
  omittedCount: number;
}

/** Builds the backup file of every readable plan, archived ones included. */
export async function createBackup(
  { planStore, services }: Application,
  onProgress?: ProgressListener,
): Promise<CreatedBackup> {
  const records = await planStore.loadAllPlans(scaleProgress(onProgress, 0, 0.3));
  if (records.length === 0) throw new BackupError({ code: 'nothing-to-export' });
  const omittedCount = planStore.state.getState().unreadableIds.size;
  const exportedAt = services.getCurrentTime();
  const file = {
    name: `${BACKUP_FORMAT}-${formatLocalDate(exportedAt)}.json`,
    mimeType: 'application/json',
    content: await serializeBackup(records, exportedAt, scaleProgress(onProgress, 0.3, 1)),
  };
  return { file, planCount: records.length, omittedCount };
}

/** "2027-01-08" in the device's time zone. */
function formatLocalDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}
