import { createBackup } from '@/application/backup/create-backup';
import { importBackup } from '@/application/backup/import-backup';
import { readBackupFile } from '@/application/backup/read-backup-file';
import { serializeBackup } from '@/application/backup/serialize-backup';
import type { ProgressListener } from '@/application/batches';
import { buildBackup, buildBackupText, buildLargePlan } from '@test/support/backup-files';
import { buildPlanRecord } from '@test/support/builders';
import { buildPickedFile } from '@test/support/fake-files';
import { launchWithData, type TestApplication } from '@test/support/launch-application';

type Operation = (application: TestApplication, onProgress: ProgressListener) => Promise<unknown>;

const plans = Array.from({ length: 50 }, () => buildPlanRecord());

describe.each<[string, Operation]>([
  ['exporting', createBackup],
  [
    'reading',
    (_application, onProgress) =>
      readBackupFile(buildPickedFile(buildBackupText(plans)), onProgress),
  ],
  [
    'importing',
    (application, onProgress) =>
      importBackup(application, buildBackup(...plans), 'merge', onProgress),
  ],
])('%s fifty plans', (_name, runOperation) => {
  it('reports progress that rises in several steps', async () => {
    const fractions: number[] = [];

    await runOperation(await launchWithData({ plans }), (fraction) => fractions.push(fraction));

    expect(new Set(fractions).size).toBeGreaterThanOrEqual(5);
    expect([0, ...fractions, 1]).toEqual([0, ...fractions, 1].sort((left, right) => left - right));
  });

  it('lets a timer run before it ends', async () => {
    const handleTimer = jest.fn();

    await runOperation(await launchWithData({ plans }), () => setTimeout(handleTimer, 0));

    expect(handleTimer).toHaveBeenCalled();
  });
});

it('refuses an export that would be over the import limit in bytes', async () => {
  const records = Array(75).fill(buildLargePlan(300));

  await expect(serializeBackup(records, new Date(0))).rejects.toMatchObject({
    failure: { code: 'export-too-large' },
  });
});
