import { expect } from '@playwright/test';

import {
  clickButton,
  clickControl,
  fillField,
  launchApp,
  locateControl,
  locateText,
  test,
} from '@test/support/browser';
import { readSamplePlan } from '@test/support/builders';

const plans = [readSamplePlan('tuesday')];

test('works a route from the first load to the closing summary', async ({ page }) => {
  await launchApp(page, { plans, url: '/plan/tuesday/loading' });
  await clickButton(page, 'Start loading', 'Loaded', 'Not loaded');
  await clickControl(page, 'radio', 'Did not fit');
  await clickButton(page, ...Array<string>(12).fill('Loaded'));
  await expect(page.getByTestId('next-item')).toContainText('1 item stayed behindFence panels × 4');

  await clickButton(page, 'Start unloading');
  await clickControl(page, 'checkbox', 'Egg trays × 4');
  await clickButton(page, 'Options for Butter');
  await clickControl(page, 'radio', 'Refused');
  await clickButton(page, 'Save');
  await clickControl(page, 'checkbox', 'Flour sacks × 3');

  await page.reload();
  await expect(locateControl(page, 'button', 'Riverside Hotel')).toContainText('Next stop');
  await clickControl(page, 'radio', 'Per stop');
  for (const stopName of [/^Riverside/, /^Oak Street/, /^Northgate/, /^Hillview/]) {
    await clickControl(page, 'checkbox', stopName);
  }
  await clickButton(page, /^Route finished/);

  await expect(locateText(page, 'Still on board · 1 item')).toBeVisible();
  await expect(locateText(page, 'Not loaded · 1 item')).toBeVisible();
  await expect(locateText(page, 'Delivered · 12 items')).toBeVisible();
});

test('does not move a row when its tick finishes the stop', async ({ page }) => {
  await launchApp(page, { plans, url: '/plan/tuesday/unload-checklist' });
  await clickControl(page, 'checkbox', 'Egg trays × 4');
  const lastRow = locateControl(page, 'checkbox', 'Flour sacks × 3');
  const boundsBefore = await lastRow.boundingBox();

  await clickControl(page, 'checkbox', 'Butter × 3');
  await lastRow.click();
  await locateControl(page, 'checkbox', 'Wine glasses × 6').hover();

  expect(await lastRow.boundingBox()).toEqual(boundsBefore);
});

test('ticks codes that a scanner types back to back', async ({ page }) => {
  await launchApp(page, { plans, url: '/plan/tuesday/unload-checklist' });
  await clickButton(page, 'Find cargo');

  await page.keyboard.type('butter\negg trays\n');

  await expect(locateText(page, '2 of 14 unloaded')).toBeVisible();
});

test('returns the focus to the search field after a confirmation', async ({ page }) => {
  await launchApp(page, { plans, url: '/plan/tuesday/unload-checklist' });
  await clickButton(page, 'Find cargo');
  await fillField(page, 'Label, tag or stop', 'Paint');

  await page.keyboard.press('Enter');
  await clickButton(page, 'Tick anyway');

  await expect(page.getByRole('searchbox')).toBeFocused();
});
