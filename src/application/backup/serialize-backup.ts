import { mapPlans, type ProgressListener } from '@/application/batches';
import { BackupError } from '@/domain/backup/backup-error';
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES } from '@/domain/backup/backup-format';
import type { PlanRecord } from '@/domain/model';

const FOOTER = '\n]}\n';

/**
 * Returns the JSON of a backup, with one plan on each line. Rejects with `BackupError` when an
 * import would refuse the result for its size.
 */
export async function serializeBackup(
  records: readonly PlanRecord[],
  exportedAt: Date,
  onProgress?: ProgressListener,
): Promise<string> {
  const header = `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"exportedAt":"${exportedAt.toISOString()}","plans":[`;
  const encoder = new TextEncoder();
  let byteCount = header.length + FOOTER.length;

  function serializeLine(record: PlanRecord, index: number): string {
    const line = (index === 0 ? '\n' : ',\n') + JSON.stringify(record);
    byteCount += encoder.encode(line).length;
    if (byteCount > MAX_BACKUP_BYTES) throw new BackupError({ code: 'export-too-large' });
    return line;
  }

  const lines = await mapPlans(records, serializeLine, onProgress);
  return [header, ...lines, FOOTER].join('');
}
