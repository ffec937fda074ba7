import { formatNumber } from '@/domain/numbers';
import {
  MAX_COLUMN_COUNT,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
  MAX_UNPACKED_MEGABYTES,
  SheetError,
  type SheetErrorCode,
} from '@/domain/route-sheet/sheet-error';
import { describeDeviceError } from '@/ui/error-messages';

export interface TitledMessage {
  title: string;
  message: string;
}

const EXPORT_LESS = 'Save only the route that you need.';

const REFUSAL_MESSAGES: Record<SheetErrorCode, TitledMessage> = {
  'backup-file': {
    title: 'This is a Stowline backup',
    message: 'Open it with “Import backup” in Settings.',
  },
  'file-too-large': {
    title: 'The file is too large',
    message: `A route sheet can be up to ${MAX_FILE_MEGABYTES} MB. ${EXPORT_LESS}`,
  },
  'legacy-workbook': {
    title: 'This Excel file cannot be opened',
    message: 'It is an old .xls file, or it has a password. Save it as .xlsx without a password.',
  },
  'no-rows': {
    title: 'The file has no rows',
    message: 'Put one row for each stop or item below the header.',
  },
  'not-utf-8': {
    title: 'The file’s text cannot be read',
    message: 'Open it in your spreadsheet program and save it as “CSV UTF-8” or as .xlsx.',
  },
  'too-many-columns': {
    title: 'Too many columns',
    message: `A route sheet can have up to ${MAX_COLUMN_COUNT} columns. Remove those that you do not need.`,
  },
  'too-many-rows': {
    title: 'Too many rows',
    message: `A route sheet can have up to ${formatNumber(MAX_ROW_COUNT)} rows. ${EXPORT_LESS}`,
  },
  'unbalanced-quote': {
    title: 'A quotation mark is out of place',
    message: 'A cell that starts with " must also end with it.',
  },
  'unpacked-too-large': {
    title: 'The workbook is too large',
    message: `It unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. ${EXPORT_LESS}`,
  },
  'unreadable-workbook': {
    title: 'The workbook cannot be opened',
    message: 'It is damaged, or it is not an Excel file. Save it again as .xlsx or “CSV UTF-8”.',
  },
  'unsupported-format': {
    title: 'This kind of file cannot be imported',
    message: 'Choose an .xlsx, .csv or .tsv file, or copy the stops and paste them.',
  },
};

/** Returns why a file or pasted text could not be read, for users. */
export function describeSheetError(error: unknown): TitledMessage {
  if (!(error instanceof SheetError)) {
    return { title: 'Could not read the file', message: describeDeviceError(error) };
  }
  const { title, message } = REFUSAL_MESSAGES[error.code];
  return {
    title,
    message: error.rowNumber === null ? message : `${message} See row ${error.rowNumber}.`,
  };
}
