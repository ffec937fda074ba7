import { isPlainObject } from 'es-toolkit/predicate';

import { readBackupFile } from '@/application/backup/read-backup-file';
import { serializeBackup } from '@/application/backup/serialize-backup';
import {
  buildBackupText,
  buildLargePlan,
  editSampleBackup,
  SAMPLE_BACKUP,
} from '@test/support/backup-files';
import { listLoadingLabels, readFixture } from '@test/support/builders';
import { buildPickedFile } from '@test/support/fake-files';

function readBackup(content: string) {
  return readBackupFile(buildPickedFile(content));
}

/** Returns the sample with `transform` applied to the entries of every object. */
function transformObjects(transform: (entries: [string, unknown][]) => [string, unknown][]) {
  return JSON.stringify(JSON.parse(SAMPLE_BACKUP), (_key, value) =>
    isPlainObject(value) ? Object.fromEntries(transform(Object.entries(value))) : value,
  );
}

describe('a version 1 file with only the required fields', () => {
  it('gives its plans, version and export time', async () => {
    const { plans, ...header } = await readBackup(SAMPLE_BACKUP);

    expect(header).toEqual({ version: 1, exportedAt: '2027-01-05T06:00:00.000Z' });
    expect(plans.map(({ plan }) => plan.name)).toEqual([
      'Tuesday route',
      'Piano first',
      'Łódź – Tromsø',
      'Showroom returns',
      'Next week',
    ]);
  });

  it('gets the default of each optional field', async () => {
    const [record] = (await readBackup(SAMPLE_BACKUP)).plans;

    expect(record?.plan).toMatchObject({ cargoAppended: false, orderOutdated: false });
    expect(record?.cargo[0]).toMatchObject({
      loaded: false,
      notLoadedReason: null,
      deliveryException: null,
    });
  });

  it('gets the recommended order for an auto plan without load indexes', async () => {
    const { plans } = await readBackup(SAMPLE_BACKUP);

    expect(plans.map(listLoadingLabels)[0]?.join(', ')).toBe(
      'Compost bags, Fence panels, Clay pots, Water packs, Tissue cartons, Copy paper, Paint, ' +
        'Linen cages, Coffee beans, Menu cards, Wine glasses, Flour sacks, Butter, Egg trays',
    );
  });

  it('keeps a custom order', async () => {
    const { plans } = await readBackup(SAMPLE_BACKUP);

    expect(plans.map(listLoadingLabels)[1]).toEqual(['Piano', 'Books']);
  });
});

it('writes a version 1 file with every optional field back unchanged', async () => {
  const fixture = readFixture('backups/version-1-optional-fields.json').toString();

  const { plans } = await readBackup(fixture);
  const json = await serializeBackup(plans, new Date('2027-01-06T10:00:00Z'));

  expect(JSON.parse(json)).toStrictEqual(JSON.parse(fixture));
});

it.each([
  ['a byte order mark', `\uFEFF${SAMPLE_BACKUP}`],
  ['CRLF line ends', SAMPLE_BACKUP.replaceAll('\n', '\r\n')],
  ['CR line ends', SAMPLE_BACKUP.replaceAll('\n', '\r')],
  ['reversed key order', transformObjects((entries) => entries.reverse())],
  ['unknown fields', transformObjects((entries) => [...entries, ['color', 'red']])],
])('reads the same backup with %s', async (_name, content) => {
  expect(content).not.toBe(SAMPLE_BACKUP);
  expect(await readBackup(content)).toStrictEqual(await readBackup(SAMPLE_BACKUP));
});

it.each([undefined, 'yesterday'])(
  'accepts exportedAt=%s as an unknown time',
  async (exportedAt) => {
    const backup = await readBackup(editSampleBackup('exportedAt', exportedAt));

    expect(backup.exportedAt).toBeNull();
  },
);

it.each([0, 1, 2])(
  'decodes characters across chunk boundaries at byte offset %i',
  async (offset) => {
    const plan = buildLargePlan(250);

    const { plans } = await readBackup(' '.repeat(offset) + buildBackupText([plan]));

    expect(plans).toEqual([plan]);
  },
);

it.each([
  ['valid', SAMPLE_BACKUP],
  ['refused', 'text'],
])('discards the picked copy of a %s file', async (_name, content) => {
  const discard = jest.fn();

  await Promise.allSettled([readBackupFile(buildPickedFile(content, { discard }))]);

  expect(discard).toHaveBeenCalledTimes(1);
});
