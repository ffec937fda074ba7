import { expect } from '@playwright/test';

import { SAMPLE_BACKUP } from '@test/support/backup-files';
import {
  clickButton,
  downloadBackup,
  launchApp,
  locateControl,
  locateText,
  pickFile,
  test,
} from '@test/support/browser';
import { readSamplePlan } from '@test/support/builders';

test('a downloaded backup undoes a later merge, also after a reload', async ({ page }) => {
  const plans = [readSamplePlan('accents'), readSamplePlan('custom')];
  await launchApp(page, { plans, url: '/settings' });
  const backup = await downloadBackup(page);

  await pickFile(page, 'Import backup', 'sample.json', SAMPLE_BACKUP);
  await clickButton(page, 'Merge', 'Show all plans', 'Settings');
  await expect(locateText(page, '7 plans on this phone')).toBeVisible();

  await pickFile(page, 'Import backup', backup.name, backup.content);
  await clickButton(page, 'Replace all', 'Replace all', 'Show all plans', 'Settings');
  await page.reload();

  expect(JSON.parse((await downloadBackup(page)).content).plans).toEqual(plans);
});

test('opening the backup import without a click returns to the plan list', async ({ page }) => {
  await launchApp(page, { url: '/import/backup' });

  await expect(locateControl(page, 'button', 'Create plan')).toBeVisible();
});
