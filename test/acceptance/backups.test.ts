import { screen } from '@testing-library/react-native';

import { markAllLoaded } from '@/domain/edits/checklist-edits';
import { editSampleBackup } from '@test/support/backup-files';
import { readSamplePlan } from '@test/support/builders';
import { readStoredPlans } from '@test/support/fake-services';
import { listRowNames, pressButton, renderApp } from '@test/support/render-app';

const plans = [
  markAllLoaded(readSamplePlan('tuesday')),
  readSamplePlan('custom'),
  readSamplePlan('accents'),
];

it('returns all plans identical after export, deleting them all, and Replace all', async () => {
  const services = await renderApp({ plans });
  const expectedNames = listRowNames('plan-card');

  await pressButton('Settings');
  await pressButton('Export backup');
  await pressButton('Back');

  for (const { plan } of plans) {
    await pressButton(`Options for ${plan.name}`);
    await pressButton('Delete');
    await pressButton('Delete plan');
  }
  expect(readStoredPlans(services)).toEqual([]);

  services.files.setNextPick('backup.json', services.files.sharedFiles[0]?.content ?? '');
  await pressButton('Import backup');
  await pressButton('Replace all');
  await pressButton('Replace all');
  await pressButton('Show all plans');

  expect(readStoredPlans(services)).toEqual(plans);
  expect(listRowNames('plan-card')).toEqual(expectedNames);
});

it('shows an error for a file of version 99, and leaves the data unchanged', async () => {
  const { files, storage } = await renderApp({ plans, url: '/settings' });
  const expectedValues = new Map(storage.values);

  files.setNextPick('backup.json', editSampleBackup('version', 99));
  await pressButton('Import backup');

  expect(
    screen.getByText(/^The file is version 99, and this app reads version 1/),
  ).toBeOnTheScreen();
  expect(storage.values).toEqual(expectedValues);
});
