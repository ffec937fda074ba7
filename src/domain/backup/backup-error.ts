/** Identifies a plan, stop or item of a file, even when its name is unusable. */
export interface EntryReference {
  kind: 'plan' | 'stop' | 'item';
  index: number;
  name: string | null;
}

export interface InvalidRecordFailure {
  code: 'invalid-record';
  /** The plan, followed by the stop or item when the issue is in one. */
  entries: EntryReference[];
  /** The key path in the file, such as "deliveryException.reason". Null for a whole entry. */
  field: string | null;
  message: string;
}

export type BackupFailure =
  | InvalidRecordFailure
  | { code: 'newer-version'; version: number }
  | { code: 'plan-too-large'; planName: string }
  | {
      code:
        | 'empty-file'
        | 'export-too-large'
        | 'file-too-large'
        | 'no-plans'
        | 'not-json'
        | 'not-utf-8'
        | 'nothing-to-export'
        | 'spreadsheet'
        | 'truncated'
        | 'unknown-version'
        | 'wrong-format';
    };

/** A refused import or export. `failure` selects the text that users see. */
export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure) {
    super(`Backup refused: ${JSON.stringify(failure)}`);
    this.name = 'BackupError';
    this.failure = failure;
  }
}

export function hasFailureCode(error: unknown, ...codes: BackupFailure['code'][]): boolean {
  return error instanceof BackupError && codes.includes(error.failure.code);
}
