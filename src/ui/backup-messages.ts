import { lowerFirst, upperFirst } from 'es-toolkit/string';

import {
  BackupError,
  type BackupFailure,
  type InvalidRecordFailure,
} from '@/domain/backup/backup-error';
import { BACKUP_VERSION, MAX_BACKUP_MB } from '@/domain/backup/backup-format';

import { describeDeviceError } from './error-messages';

export interface BackupMessage {
  title: string;
  message: string;
}

const CHOOSE_BACKUP = 'Choose a .json file that Stowline exported.';

/** Returns why a backup could not be read or written, for users. */
export function describeBackupError(error: unknown): BackupMessage {
  return error instanceof BackupError
    ? describeFailure(error.failure)
    : { title: 'Could not read the file', message: describeDeviceError(error) };
}

function describeFailure(failure: BackupFailure): BackupMessage {
  switch (failure.code) {
    case 'empty-file':
      return {
        title: 'The file is empty',
        message: 'It may not have finished downloading. Copy or export it again.',
      };
    case 'file-too-large':
      return {
        title: 'The file is too large',
        message: `A backup can be up to ${MAX_BACKUP_MB} MB. ${CHOOSE_BACKUP}`,
      };
    case 'not-utf-8':
      return {
        title: 'This is not a backup',
        message: `The file is not UTF-8 text. ${CHOOSE_BACKUP}`,
      };
    case 'not-json':
      return { title: 'This is not a backup', message: `The file is not JSON. ${CHOOSE_BACKUP}` };
    case 'spreadsheet':
      return {
        title: 'This looks like a spreadsheet',
        message: 'It is not a backup. To make a plan from it, use “Import a route sheet”.',
      };
    case 'truncated':
      return {
        title: 'The file is cut off or damaged',
        message: 'Its JSON cannot be read to the end. Copy or export it again.',
      };
    case 'wrong-format':
      return {
        title: 'This is not a Stowline backup',
        message: `The file is JSON in another format. ${CHOOSE_BACKUP}`,
      };
    case 'newer-version':
      return {
        title: 'This backup needs a newer app',
        message: `The file is version ${failure.version}, and this app reads version ${BACKUP_VERSION}. Update the app and try again.`,
      };
    case 'unknown-version':
      return {
        title: 'The backup has no valid version',
        message: `Its version must be the number ${BACKUP_VERSION}. Export it again.`,
      };
    case 'no-plans':
      return { title: 'The backup has no plans', message: 'There is nothing in it to import.' };
    case 'invalid-record':
      return { title: 'The backup has an invalid entry', message: describeInvalidRecord(failure) };
    case 'plan-too-large':
      return {
        title: 'A plan is too large to store',
        message: `Shorten the notes or tags of “${failure.planName}”.`,
      };
    case 'nothing-to-export':
      return { title: 'Nothing to export', message: 'No plan on this phone could be read.' };
    case 'export-too-large':
      return {
        title: 'Too many plans for one backup',
        message: `A backup can be up to ${MAX_BACKUP_MB} MB. Delete plans that you no longer need.`,
      };
  }
}

/** "Plan “Tuesday route”, item “Paint”, field “quantity”: must be a whole number from 1 to 9,999." */
function describeInvalidRecord({ entries, field, message }: InvalidRecordFailure): string {
  const location = entries.map(({ kind, index, name }) =>
    name === null ? `${kind} ${index + 1}` : `${kind} “${name}”`,
  );
  if (field !== null) location.push(`field “${field}”`);
  return `${upperFirst(location.join(', '))}: ${lowerFirst(message)}.`;
}
