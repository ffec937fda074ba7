import { MAX_NAME_LENGTH } from '@/domain/limits';
import type { PlanRecord } from '@/domain/model';
import { findDuplicateIndex, type RecordIssue } from '@/domain/plan-integrity';
import { InvalidRecordError, parsePlanRecord } from '@/domain/plan-validation';

import { BackupError, type EntryReference, type InvalidRecordFailure } from './backup-error';

type KeyPath = RecordIssue['path'];

/** Validates the entry at `planIndex` of a backup. Throws `BackupError` for its first issue. */
export function parseBackupPlan(input: unknown, planIndex: number): PlanRecord {
  try {
    return parsePlanRecord(input);
  } catch (error) {
    if (!(error instanceof InvalidRecordError)) throw error;
    throw new BackupError(locateIssue(input, planIndex, error.issue));
  }
}

export function assertUniquePlanIds(records: readonly PlanRecord[]): void {
  const planIndex = findDuplicateIndex(records.map((record) => record.plan.id));
  if (planIndex < 0) return;
  const issue = { path: ['plan', 'id'], message: 'Is used more than once' };
  throw new BackupError(locateIssue(records[planIndex], planIndex, issue));
}

function locateIssue(
  input: unknown,
  planIndex: number,
  { path, message }: RecordIssue,
): InvalidRecordFailure {
  const [section, index] = path;
  const entries: EntryReference[] = [
    { kind: 'plan', index: planIndex, name: readName(input, ['plan', 'name']) },
  ];
  if (typeof index === 'number') {
    entries.push(
      section === 'stops'
        ? { kind: 'stop', index, name: readName(input, ['stops', index, 'name']) }
        : { kind: 'item', index, name: readName(input, ['cargo', index, 'label']) },
    );
  }
  const fieldPath = typeof index === 'number' ? path.slice(2) : path.slice(-1);
  return { code: 'invalid-record', entries, field: fieldPath.join('.') || null, message };
}

/** Returns null unless the value at `path` is text that is short enough to display. */
function readName(input: unknown, path: KeyPath): string | null {
  const name = path.reduce(readProperty, input);
  return typeof name === 'string' && name.length <= MAX_NAME_LENGTH ? name.trim() || null : null;
}

function readProperty(value: unknown, key: string | number): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined;
}
