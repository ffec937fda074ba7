import { expect, type Page } from '@playwright/test';

import { groupCargoByStop } from '@/domain/stop-lookup';
import {
  clickButton,
  clickControl,
  fillField,
  launchApp,
  locateControl,
  locateText,
  test,
} from '@test/support/browser';
import { readSamplePlan, TUESDAY_LOADING_ORDER } from '@test/support/builders';

const tuesdayPlan = readSamplePlan('tuesday');

async function saveAndAddAnother(page: Page, firstFieldLabel: string) {
  await clickButton(page, 'Save and add another');
  await expect(locateControl(page, 'textbox', firstFieldLabel)).toHaveValue('');
}

async function dragRow(page: Page, rowName: string, distancePx: number) {
  const handle = locateControl(page, 'button', new RegExp(`^Reorder ${rowName}`));
  await handle.hover();
  const { x, y, width, height } = await handle.evaluate((element) =>
    element.getBoundingClientRect().toJSON(),
  );
  await page.mouse.down();
  await expect(handle).toHaveCSS('opacity', '0.6');
  await page.mouse.move(x + width / 2, y + height / 2 + distancePx, { steps: 20 });
  await page.mouse.up();
}

test('orders a route that is entered through the screens, also after a reload', async ({
  page,
}) => {
  await launchApp(page);
  await clickButton(page, 'Create plan');
  await fillField(page, 'Name', 'Tuesday route');
  await fillField(page, 'Vehicle (optional)', 'Van 2');
  await clickButton(page, 'Save', 'Add stop');
  for (const stop of tuesdayPlan.stops) {
    await fillField(page, 'Name', stop.name);
    await fillField(page, 'Address (optional)', stop.address ?? '');
    await saveAndAddAnother(page, 'Name');
  }
  await clickButton(page, 'Cancel');
  await clickControl(page, 'tab', 'Cargo');
  await clickButton(page, 'Add cargo');
  for (const { stop, items } of groupCargoByStop(tuesdayPlan.stops, tuesdayPlan.cargo)) {
    await clickButton(page, /^Stop: /);
    await clickControl(page, 'radio', stop.name);
    for (const item of items) {
      await fillField(page, 'Label', item.label);
      await fillField(page, 'Unit weight', String(item.unitWeightKg ?? ''));
      await fillField(page, 'Quantity', String(item.quantity));
      if (item.fragile) await clickControl(page, 'switch', 'Fragile');
      await saveAndAddAnother(page, 'Label');
    }
  }
  await clickButton(page, 'Cancel');
  await clickControl(page, 'tab', 'Loading');
  await expect(page.getByTestId('loading-row')).toContainText(TUESDAY_LOADING_ORDER);

  await page.reload();

  await expect(page.getByTestId('loading-row')).toContainText(TUESDAY_LOADING_ORDER);
  await expect(locateText(page, 'Van 2 · 5 stops · 742 kg')).toBeVisible();
});

test('moves the focus through the cargo fields with the Next key', async ({ page }) => {
  await launchApp(page, { plans: [tuesdayPlan], url: '/plan/tuesday/cargo-editor' });

  for (const label of ['Label', 'Unit weight', 'Quantity', 'Length', 'Width', 'Height', 'Tags']) {
    await expect(locateControl(page, 'textbox', label)).toBeFocused();
    await page.keyboard.press('Enter');
  }
});

test('reorders stops by dragging', async ({ page }) => {
  await launchApp(page, { plans: [tuesdayPlan], url: '/plan/tuesday/stops' });

  await dragRow(page, 'Corner Bakery', 170);

  await expect(locateControl(page, 'button', 'Reorder Corner Bakery, number 3 of 5')).toBeVisible();
});

test('reorders the loading sequence by dragging', async ({ page }) => {
  await launchApp(page, { plans: [tuesdayPlan], url: '/plan/tuesday/loading' });

  await dragRow(page, 'Water packs', -160);

  await expect(locateControl(page, 'button', 'Reorder Water packs, number 2 of 14')).toBeVisible();
  await expect(locateText(page, 'Custom order')).toBeVisible();
});

test.describe('in a German locale', () => {
  test.use({ locale: 'de-DE' });

  test('shows a decimal comma in figures and fields', async ({ page }) => {
    await launchApp(page, { plans: [tuesdayPlan], url: '/plan/tuesday/cargo' });
    await expect(locateText(page, '4 × 1,5 kg')).toBeVisible();

    await clickButton(page, 'Egg trays');

    await expect(locateControl(page, 'textbox', 'Unit weight')).toHaveValue('1,5');
  });
});

test('writes the sample plans into empty storage', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByTestId('plan-card')).toHaveCount(3);
});
