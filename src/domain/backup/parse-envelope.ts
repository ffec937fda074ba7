import * as v from 'valibot';

import { timestampSchema } from '@/domain/field-schemas';

import { BackupError } from './backup-error';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './backup-format';

/** A backup whose plans are not validated yet. */
type BackupEnvelope = Omit<Backup, 'plans'> & { plans: unknown[] };

const JSON_OBJECT_START = /^\s*\{\s*("|$)/;

const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.optional(v.unknown()),
});

const contentSchema = v.object({
  // The export time is only displayed, so it is no reason to refuse a backup.
  exportedAt: v.fallback(v.nullable(timestampSchema), null),
  plans: v.pipe(v.array(v.unknown()), v.nonEmpty()),
});

/** Throws `BackupError` unless `text` is a backup of a supported version with at least one plan. */
export function parseEnvelope(text: string): BackupEnvelope {
  const json = parseJson(text);
  if (!v.is(headerSchema, json)) throw new BackupError({ code: 'wrong-format' });
  const version = checkVersion(json.version);
  const content = v.safeParse(contentSchema, json);
  if (!content.success) throw new BackupError({ code: 'no-plans' });
  return { version, ...content.output };
}

function parseJson(text: string): unknown {
  if (!/\S/.test(text)) throw new BackupError({ code: 'empty-file' });
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError cannot tell the two apart: its message differs between JavaScript engines.
    throw new BackupError({ code: JSON_OBJECT_START.test(text) ? 'truncated' : 'not-json' });
  }
}

/** Version 1 is the first version. When there is a second, the migration starts here. */
function checkVersion(version: unknown): number {
  if (version === BACKUP_VERSION) return version;
  const isNewer = typeof version === 'number' && version > BACKUP_VERSION;
  throw new BackupError(isNewer ? { code: 'newer-version', version } : { code: 'unknown-version' });
}
