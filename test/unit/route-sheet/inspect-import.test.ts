import { spawnSync } from 'node:child_process';
import path from 'node:path';

function inspectFixture(relativePath: string) {
  const filePath = path.resolve('test/fixtures', relativePath);
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/inspect-import.ts', filePath], {
    encoding: 'utf8',
  });
}

it('prints the plans and the skipped rows of a route sheet', () => {
  const { stdout } = inspectFixture('route-sheets/title-and-totals.csv');

  expect(JSON.parse(stdout)).toEqual({
    plans: [
      {
        name: 'title-and-totals',
        stopCount: 2,
        itemCount: 3,
        totalWeightKg: 40.5,
        loadingOrder: ['00418', '00419', '00417'],
      },
    ],
    ambiguities: [],
    validationErrors: [],
    skippedRows: [{ rowNumber: 8, reason: 'total', message: 'Row 8 is a total' }],
  });
});

it('prints the plans of a backup', () => {
  const { stdout } = inspectFixture('backups/version-1.json');

  expect(JSON.parse(stdout).plans[0]).toMatchObject({ name: 'Tuesday route', totalWeightKg: 742 });
});

it('prints the message of a refusal and exits with 1', () => {
  expect(inspectFixture('route-sheets/header-only.csv')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('The file has no rows'),
  });
});
