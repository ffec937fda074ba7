import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { SAMPLE_BACKUP } from '@test/support/backup-files';
import {
  clickButton,
  launchApp,
  locateControl,
  locateText,
  pickFile,
  test,
} from '@test/support/browser';
import { readSamplePlan } from '@test/support/builders';

async function downloadBackup(page: Page) {
  const downloadEvent = page.waitForEvent('download');
  await clickButton(page, 'Export backup');
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}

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
