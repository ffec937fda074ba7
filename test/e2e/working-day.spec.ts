import { expect } from '@playwright/test';

import {
  clickButton,
  clickControl,
  downloadBackup,
  fillField,
  launchApp,
  locateControl,
  locateText,
  pickFile,
  test,
} from '@test/support/browser';

for (const [unitOption, unit] of [
  ['kg, cm', 'kg'],
  ['lb, in', 'lb'],
] as const) {
  const routeSheet = [
    `Customer,Address,Item,Qty,Unit weight (${unit})`,
    'Net Loft,7 Pier Road,Oil,3,18.4',
    'Net Loft,7 Pier Road,Ice,1,approx 40',
    'Dock Cafe,1 Slip Lane,Cups,100,1',
  ].join('\n');

  test(`completes a day's work in ${unit}, from a fresh install to a restore`, async ({ page }) => {
    await launchApp(page);
    await clickButton(page, 'Settings');
    await clickControl(page, 'radio', unitOption);

    await test.step('import a sheet and correct it', async () => {
      await clickButton(page, 'Back', 'Import a route sheet');
      await pickFile(page, 'Choose file', 'Friday.csv', routeSheet);
      await clickButton(page, 'Create plan', 'Correct row 3');
      await fillField(page, `Unit weight (${unit})`, '40');
      await clickButton(page, 'Save', 'Done', 'Create plan');
      await expect(locateText(page, `2 stops · 195.2 ${unit}`)).toBeVisible();
    });

    await test.step('reorder and print', async () => {
      await clickButton(page, 'Move Ice up', 'Plan options', 'Share');
      await page.getByRole('group', { name: 'Load sheet' }).getByLabel('Print').click();
      await expect(page.frameLocator('#print-frame').locator('body')).toContainText(
        new RegExp(`Cups.*100 ${unit}.*Ice.*Oil`, 's'),
      );
    });

    await test.step('load, and deliver with a problem', async () => {
      await clickButton(
        page,
        'Back',
        'Start loading',
        'Loaded',
        'Loaded',
        'Loaded',
        'Start unloading',
      );
      await clickControl(page, 'checkbox', 'Oil × 3');
      await clickButton(page, 'Options for Ice');
      await clickControl(page, 'radio', 'Refused');
      await clickButton(page, 'Save');
      await clickControl(page, 'checkbox', 'Cups × 100');
      await expect(locateText(page, `40 ${unit} on board`)).toBeVisible();
      await clickButton(page, /^Route finished/, 'Done');
    });

    await test.step('repeat the round', async () => {
      await clickButton(page, 'Options for Friday', 'Duplicate');
      await expect(locateControl(page, 'button', 'Friday (copy)')).toContainText('0 of 3 unloaded');
    });

    await test.step('back up, and restore on an empty install', async () => {
      await clickButton(page, 'Settings');
      const backup = await downloadBackup(page);
      await page.evaluate(() => localStorage.clear());
      await page.goto('/');
      await pickFile(page, 'Import backup', backup.name, backup.content);
      await clickButton(page, 'Merge', 'Show all plans');
      await expect(locateControl(page, 'button', 'Friday')).toContainText('2 of 3 unloaded');
    });
  });
}
