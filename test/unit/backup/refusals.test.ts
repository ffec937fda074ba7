import { readBackupFile } from '@/application/backup/read-backup-file';
import type { PickedFile } from '@/application/file-service';
import { describeBackupError } from '@/ui/backup-messages';
import {
  buildBackupText,
  buildLargePlan,
  editSampleBackup,
  SAMPLE_BACKUP,
} from '@test/support/backup-files';
import { buildPlanRecord, readFixture } from '@test/support/builders';
import { buildPickedFile } from '@test/support/fake-files';

const SIZE_LIMIT_BYTES = 100 * 1024 * 1024;
const sampleBytes = Buffer.from(SAMPLE_BACKUP);

/** Returns the title and message that the user sees, or "Accepted". */
function describeOutcome(content: string | Uint8Array, fields?: Partial<PickedFile>) {
  return readBackupFile(buildPickedFile(content, fields)).then(
    () => 'Accepted',
    (error) => Object.values(describeBackupError(error)).join('. '),
  );
}

it.each([
  ['empty', '', 'The file is empty'],
  ['only white space', '\uFEFF \r\n', 'The file is empty'],
  ['plain text', 'Tuesday route', 'The file is not JSON'],
  ['rich text', '{\\rtf1 Tuesday route}', 'The file is not JSON'],
  ['UTF-16', Buffer.from(`\uFEFF${SAMPLE_BACKUP}`, 'utf16le'), 'The file is not UTF-8 text'],
  ['Latin-1', Buffer.from(SAMPLE_BACKUP, 'latin1'), 'The file is not UTF-8 text'],
  ['truncated', SAMPLE_BACKUP.slice(0, 5_000), 'The file is cut off'],
  [
    'truncated inside a character',
    sampleBytes.subarray(0, sampleBytes.indexOf('東') + 1),
    'The file is cut off',
  ],
  ['a JSON list', '[]', 'This is not a Stowline backup'],
  ['JSON null', 'null', 'This is not a Stowline backup'],
  ['of another format', editSampleBackup('format', 'other'), 'This is not a Stowline backup'],
  [
    'of version 2',
    editSampleBackup('version', 2),
    'The file is version 2, and this app reads version 1',
  ],
  [
    'of version 2, with another layout',
    buildBackupText([], { version: 2, plans: {} }),
    'The file is version 2',
  ],
  ['of version 0, which never existed', editSampleBackup('version', 0), 'no valid version'],
  ['without a version', editSampleBackup('version', undefined), 'no valid version'],
  ['without a plan list', editSampleBackup('plans', undefined), 'The backup has no plans'],
  ['without a plan', editSampleBackup('plans', []), 'The backup has no plans'],
])('refuses a file that is %s', async (_name, content, expectedText) => {
  expect(await describeOutcome(content)).toContain(expectedText);
});

it.each([
  [
    'plans.0.cargo.1.quantity',
    0,
    'Plan “Tuesday route”, item “Butter”, field “quantity”: must be a whole number from 1 to 9,999.',
  ],
  ['plans.0.cargo.1.unitWeightKg', 50_001, 'field “unitWeightKg”: must be from 0 to 50,000 kg.'],
  ['plans.0.cargo.1.stopId', 'unknown', 'field “stopId”: names a stop that is not in the plan.'],
  ['plans.0.cargo.1.id', 'tuesday-item-1', 'item “Butter”, field “id”: is used more than once.'],
  ['plans.0.cargo.1.planId', 'custom', 'field “planId”: belongs to another plan.'],
  ['plans.0.cargo.1.label', ' ', 'item 2, field “label”: a label is required.'],
  ['plans.0.cargo.1.fragile', undefined, 'field “fragile”: is missing.'],
  ['plans.0.cargo.1.deliveryException', {}, 'field “deliveryException.reason”: is missing.'],
  ['plans.0.cargo.1', null, 'Plan “Tuesday route”, item 2: must be an object.'],
  ['plans.0.stops.0.position', 6, 'stop “Corner Bakery”, field “position”: must run from 1 to 5'],
  ['plans.1.cargo.1.loadIndex', 3, 'item “Books”, field “loadIndex”: must run from 1 to 2'],
  ['plans.1.plan.name', 7, 'Plan 2, field “name”: must be text.'],
  ['plans.1.plan.orderMode', 'random', 'field “orderMode”: must be "auto" or "custom".'],
  ['plans.1.plan.updatedAt', '5/1/2027', 'field “updatedAt”: must be a date and time'],
  ['plans.4', 'text', 'Plan 5: must be an object.'],
])('names the entry when %s is %j', async (path, value, expectedText) => {
  expect(await describeOutcome(editSampleBackup(path, value))).toContain(expectedText);
});

it.each([
  ['stops', 101, 'Plan “Tuesday route”, field “stops”: a plan holds up to 100 stops.'],
  ['cargo', 501, 'Plan “Tuesday route”, field “cargo”: a plan holds up to 500 items.'],
])('names the plan whose %s list has %i entries', async (key, length, expectedText) => {
  const content = editSampleBackup(`plans.0.${key}`, Array(length).fill({}));

  expect(await describeOutcome(content)).toContain(expectedText);
});

it('names the second of two plans that have the same id', async () => {
  const plans = ['First', 'Second'].map((name) => buildPlanRecord({ id: 'same', name }));

  expect(await describeOutcome(buildBackupText(plans))).toContain(
    'Plan “Second”, field “id”: is used more than once.',
  );
});

it('names a plan that is too large to be read back from storage', async () => {
  expect(await describeOutcome(buildBackupText([buildLargePlan(400)]))).toBe(
    'A plan is too large to store. Shorten the notes or tags of “Large plan”.',
  );
});

it('refuses a file over 100 MB without reading it', async () => {
  const readBytes = jest.fn();

  const outcome = await describeOutcome('', { sizeBytes: SIZE_LIMIT_BYTES + 1, readBytes });

  expect(outcome).toContain('A backup can be up to 100 MB');
  expect(readBytes).not.toHaveBeenCalled();
});

it('accepts a file of exactly 100 MB', async () => {
  expect(await describeOutcome(SAMPLE_BACKUP, { sizeBytes: SIZE_LIMIT_BYTES })).toBe('Accepted');
});

it.each([
  ['friday.CSV', readFixture('route-sheets/clean.csv')],
  ['friday.xlsx', Buffer.from('PK\x03\x04\xff\xfe', 'latin1')],
])('suggests the route sheet import for %s', async (name, content) => {
  expect(await describeOutcome(content, { name })).toContain('use “Import a route sheet”');
});

it('accepts a backup that has the name of a spreadsheet', async () => {
  expect(await describeOutcome(SAMPLE_BACKUP, { name: 'backup.csv' })).toBe('Accepted');
});
