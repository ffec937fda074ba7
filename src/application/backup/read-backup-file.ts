import { range } from 'es-toolkit/math';

import {
  mapPlans,
  processInBatches,
  scaleProgress,
  type ProgressListener,
} from '@/application/batches';
import type { PickedFile } from '@/application/file-service';
import { fitsValueLimit } from '@/database/json-values';
import { BackupError, hasFailureCode } from '@/domain/backup/backup-error';
import { MAX_BACKUP_BYTES, type Backup } from '@/domain/backup/backup-format';
import { assertUniquePlanIds, parseBackupPlan } from '@/domain/backup/parse-backup-plans';
import { parseEnvelope } from '@/domain/backup/parse-envelope';
import type { PlanRecord } from '@/domain/model';

const DECODE_CHUNK_BYTES = 512 * 1024;
const SPREADSHEET_FILE_NAME = /\.(csv|tsv|xls[xm]?|ods|numbers)$/i;

/**
 * Reads and validates a whole backup, and discards the picked copy. Rejects with `BackupError` for
 * a refused file, and with the platform's error for an unreadable one.
 */
export async function readBackupFile(
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<Backup> {
  try {
    if (file.sizeBytes > MAX_BACKUP_BYTES) throw new BackupError({ code: 'file-too-large' });
    const envelope = parseEnvelope(await readText(file, scaleProgress(onProgress, 0, 0.3)));
    const plans = await parsePlans(envelope.plans, scaleProgress(onProgress, 0.3, 1));
    return { ...envelope, plans };
  } catch (error) {
    const isSpreadsheet =
      hasFailureCode(error, 'not-json', 'not-utf-8') && SPREADSHEET_FILE_NAME.test(file.name);
    throw isSpreadsheet ? new BackupError({ code: 'spreadsheet' }) : error;
  } finally {
    file.discard();
  }
}

/** Decodes in chunks, because Expo implements `TextDecoder` in JavaScript. */
async function readText(file: PickedFile, onProgress: ProgressListener): Promise<string> {
  const bytes = await file.readBytes();
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const chunks = range(0, bytes.length, DECODE_CHUNK_BYTES).map((offset) =>
    bytes.subarray(offset, offset + DECODE_CHUNK_BYTES),
  );
  const parts: string[] = [];
  const decodeChunk = ([chunk]: Uint8Array[]): void => {
    parts.push(decoder.decode(chunk, { stream: true }));
  };
  await processInBatches(chunks, 1, decodeChunk, onProgress).catch(() => {
    throw new BackupError({ code: 'not-utf-8' });
  });
  return parts.join('');
}

async function parsePlans(inputs: unknown[], onProgress: ProgressListener): Promise<PlanRecord[]> {
  const records = await mapPlans(inputs, parseStorablePlan, onProgress);
  assertUniquePlanIds(records);
  return records;
}

function parseStorablePlan(input: unknown, planIndex: number): PlanRecord {
  const record = parseBackupPlan(input, planIndex);
  if (!fitsValueLimit(JSON.stringify(record))) {
    throw new BackupError({ code: 'plan-too-large', planName: record.plan.name });
  }
  return record;
}
