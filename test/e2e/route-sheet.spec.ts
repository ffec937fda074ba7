import { expect } from '@playwright/test';

import {
  clickButton,
  launchApp,
  locateControl,
  locateText,
  pickFile,
  test,
} from '@test/support/browser';
import { buildThreeStopPlan } from '@test/support/builders';
import { generateSheetCsv, generateSheetRows } from '@test/support/route-sheet-samples';
import { buildWorkbook } from '@test/support/workbooks';

test('a 100-stop workbook opens as a loading order that survives a reload', async ({ page }) => {
  await launchApp(page, { plans: [buildThreeStopPlan()] });

  await clickButton(page, 'Import a route sheet');
  await pickFile(
    page,
    'Choose file',
    'Friday.xlsx',
    buildWorkbook({ Route: generateSheetRows(100, 5) }),
  );
  await clickButton(page, 'Create plan');
  await page.waitForURL(/\/loading/);
  await page.reload();

  await expect(locateText(page, /^Box 100-1/)).toBeVisible();
});

test('the review of 20,000 rows renders only the stops near the screen', async ({ page }) => {
  await launchApp(page, { url: '/import/route-sheet' });

  await pickFile(page, 'Choose file', 'Year.csv', generateSheetCsv(4_000, 5));

  await expect(locateControl(page, 'button', 'Create 40 plans')).toBeEnabled();
  await expect(locateControl(page, 'button', 'Customer 2')).toBeAttached();
  expect(await locateControl(page, 'button', /^Customer \d+$/).count()).toBeLessThan(50);
});
