import fc from 'fast-check';

import { createBackup } from '@/application/backup/create-backup';
import { importBackup } from '@/application/backup/import-backup';
import { readBackupFile } from '@/application/backup/read-backup-file';
import { BackupError } from '@/domain/backup/backup-error';
import { describeBackupError } from '@/ui/backup-messages';
import { editSampleBackup, SAMPLE_BACKUP } from '@test/support/backup-files';
import { buildPlanRecord } from '@test/support/builders';
import { buildPickedFile } from '@test/support/fake-files';
import {
  launchWithData,
  readPlansAfterRestart,
  type TestApplication,
} from '@test/support/launch-application';
import { planArbitrary } from '@test/support/plan-arbitrary';

const SEED = 20_270_108;

async function replaceFromFile(application: TestApplication, content: string | Uint8Array) {
  await importBackup(application, await readBackupFile(buildPickedFile(content)), 'replace');
}

it('restores exactly the exported plans with Replace all', async () => {
  const plansArbitrary = fc.array(planArbitrary, { minLength: 1, maxLength: 4 });

  const property = fc.asyncProperty(plansArbitrary, planArbitrary, async (plans, otherPlan) => {
    const source = await launchWithData();
    for (const record of plans) await source.planStore.addPlan(record);
    const target = await launchWithData({ plans: [otherPlan] });

    const { file } = await createBackup(source);
    await replaceFromFile(target, file.content);

    expect(await readPlansAfterRestart(target)).toEqual(plans);
  });

  await fc.assert(property, { seed: SEED, numRuns: 100 });
});

function listPaths(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    key,
    ...listPaths(child).map((path) => `${key}.${path}`),
  ]);
}

const sampleBytes = Buffer.from(SAMPLE_BACKUP);

const valueMutation = fc
  .tuple(
    fc.constantFrom(...listPaths(JSON.parse(SAMPLE_BACKUP))),
    fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constantFrom(undefined, '', 0, 1, 1.5, 'tuesday')),
  )
  .map(([path, value]) => Buffer.from(editSampleBackup(path, value)));

const byteMutation = fc
  .tuple(
    fc.nat(sampleBytes.length),
    fc.constantFrom(0, 1, 40, sampleBytes.length),
    fc.uint8Array({ maxLength: 2 }),
  )
  .map(([offset, removedCount, insertedBytes]) =>
    Buffer.concat([
      sampleBytes.subarray(0, offset),
      insertedBytes,
      sampleBytes.subarray(offset + removedCount),
    ]),
  );

it.each([
  ['a changed value', valueMutation],
  ['changed bytes', byteMutation],
])(
  'imports a file with %s whole, or refuses it with a reason and writes nothing',
  async (_name, mutation) => {
    const outcomes = new Set<string>();

    const property = fc.asyncProperty(fc.noBias(mutation), async (content) => {
      const application = await launchWithData({ plans: [buildPlanRecord({ id: 'tuesday' })] });
      const valuesBefore = new Map(application.storage.values);

      const [result] = await Promise.allSettled([replaceFromFile(application, content)]);

      outcomes.add(result.status);
      if (result.status === 'fulfilled') {
        const expectedCount = JSON.parse(content.toString()).plans.length;
        expect(await readPlansAfterRestart(application)).toHaveLength(expectedCount);
      } else {
        expect(result.reason).toBeInstanceOf(BackupError);
        expect(describeBackupError(result.reason).message).not.toMatch(/undefined|\[object/);
        expect(application.storage.values).toEqual(valuesBefore);
      }
    });

    await fc.assert(property, { seed: SEED, numRuns: 400 });
    expect(outcomes).toEqual(new Set(['fulfilled', 'rejected']));
  },
);
