import type { ProgressListener } from '@/application/batches';
import type { PickedFile } from '@/application/file-service';
import { BACKUP_FORMAT } from '@/domain/backup/backup-format';
import {
  BYTES_PER_MEGABYTE,
  MAX_FILE_MEGABYTES,
  SheetError,
} from '@/domain/route-sheet/sheet-error';
import type { SheetTable } from '@/domain/route-sheet/tables/sheet-table';
import { parseSheetText } from '@/domain/route-sheet/tables/sheet-text';

import { readWorkbook } from './read-workbook';

export interface SheetSource {
  /** Null for pasted text. */
  fileName: string | null;
  planName: string;
  tables: readonly SheetTable[];
}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Starts an .xls file, and an .xlsx file that has a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const UNSUPPORTED_EXTENSION = /\.(pdf|docx?|rtf|ods|numbers|xlsb|zip|jpe?g|png|heic|webp|gif)$/i;
const JSON_OR_MARKUP = /^\s*(\{\s*"|\[\s*[{[]|<[?!]|<(html|table)\b)/i;

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function assertSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new SheetError(
      'file-too-large',
      `sizeBytes=${sizeBytes} exceeds ${MAX_FILE_MEGABYTES} MB`,
    );
  }
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new SheetError('not-utf-8', String(error));
  }
}

function parseText(text: string): SheetTable[] {
  if (text.includes('\0')) throw new SheetError('not-utf-8', 'The text contains U+0000');
  if (JSON_OR_MARKUP.test(text)) {
    const code = text.includes(BACKUP_FORMAT) ? 'backup-file' : 'unsupported-format';
    throw new SheetError(code, 'The text is JSON or markup');
  }
  return [parseSheetText(text)];
}

async function readTables(file: PickedFile, onProgress?: ProgressListener): Promise<SheetTable[]> {
  if (UNSUPPORTED_EXTENSION.test(file.name)) {
    throw new SheetError('unsupported-format', `name=${file.name} has an unsupported extension`);
  }
  assertSize(file.sizeBytes);
  const bytes = await file.readBytes();
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw new SheetError('legacy-workbook', `name=${file.name} is a compound file`);
  }
  return hasSignature(bytes, ZIP_SIGNATURE)
    ? readWorkbook(bytes, onProgress)
    : parseText(decodeText(bytes));
}

/** Reads a CSV, TSV, text or XLSX file, and discards the picker's copy. */
export async function readSheetFile(
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<SheetSource> {
  const planName =
    file.name
      .replace(/\.\w+$/, '')
      .replaceAll('_', ' ')
      .trim() || 'Imported route';
  try {
    return { fileName: file.name, planName, tables: await readTables(file, onProgress) };
  } finally {
    file.discard();
  }
}

export function readPastedText(text: string, planName: string): SheetSource {
  assertSize(text.length);
  return { fileName: null, planName, tables: parseText(text) };
}
