export const MAX_FILE_MEGABYTES = 10;
export const MAX_UNPACKED_MEGABYTES = 50;
export const BYTES_PER_MEGABYTE = 1024 * 1024;
/** Counts the rows that have a value, besides the header row. */
export const MAX_ROW_COUNT = 20_000;
/** Counts the cells of one row that have a value. */
export const MAX_COLUMN_COUNT = 300;

export type SheetErrorCode =
  | 'backup-file'
  | 'file-too-large'
  | 'legacy-workbook'
  | 'no-rows'
  | 'not-utf-8'
  | 'too-many-columns'
  | 'too-many-rows'
  | 'unbalanced-quote'
  | 'unpacked-too-large'
  | 'unreadable-workbook'
  | 'unsupported-format';

/** Refuses a whole source. `message` is for developers; `code` selects the text that users see. */
export class SheetError extends Error {
  readonly code: SheetErrorCode;
  readonly rowNumber: number | null;

  constructor(code: SheetErrorCode, message: string, rowNumber: number | null = null) {
    super(message);
    this.name = 'SheetError';
    this.code = code;
    this.rowNumber = rowNumber;
  }
}

/** `rowCount` includes the header row. */
export function assertRowCount(rowCount: number): void {
  if (rowCount - 1 > MAX_ROW_COUNT) {
    throw new SheetError('too-many-rows', `rowCount=${rowCount} exceeds ${MAX_ROW_COUNT}`);
  }
}
