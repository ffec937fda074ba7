import { expect } from '@playwright/test';

import { setStopUnloaded } from '@/domain/edits/checklist-edits';
import {
  clickButton,
  fillField,
  launchApp,
  locateControl,
  locateText,
  test,
} from '@test/support/browser';
import { listLoadingLabels } from '@test/support/builders';
import { generatePlan } from '@test/support/generated-plans';

import { largestPlan } from './scenes/scene-plans';

const plans = [largestPlan];
const labels = listLoadingLabels(largestPlan);

for (const routeName of [
  'stops',
  'cargo',
  'loading',
  'load-checklist',
  'unload-checklist',
  'route-summary',
]) {
  test(`mounts only the rows near the viewport on the ${routeName} route`, async ({ page }) => {
    await launchApp(page, { plans, url: `/plan/largest/${routeName}` });
    const weights = page.getByText(/ kg/);
    await weights.nth(5).waitFor();

    expect(await weights.count()).toBeLessThan(80);
  });
}

test('mounts only the cards near the viewport in the plan list', async ({ page }) => {
  await launchApp(page, {
    plans: Array.from({ length: 100 }, (_, seed) => generatePlan(seed, 1, 1)),
  });
  const cards = page.getByTestId('plan-card');
  await cards.nth(3).waitFor();

  expect(await cards.count()).toBeLessThan(15);
});

for (const routeName of ['loading', 'load-checklist']) {
  test(`scrolls the ${routeName} list to the segment that is tapped`, async ({ page }) => {
    await launchApp(page, { plans, url: `/plan/largest/${routeName}` });

    await locateControl(page, 'img', /^Vehicle/).click({ position: { x: 322, y: 30 } });

    await expect(page.getByText(labels[495] ?? '')).toBeInViewport();
  });
}

test('scrolls the unload checklist to the stop that is tapped, and expands it', async ({
  page,
}) => {
  await launchApp(page, { plans, url: '/plan/largest/unload-checklist' });

  await locateControl(page, 'img', /^Vehicle/).click({ position: { x: 60, y: 30 } });

  await expect(page.getByText(labels[4] ?? '')).toBeInViewport();
});

test('opens the unload checklist at the next stop', async ({ page }) => {
  const record = largestPlan.stops
    .slice(0, 60)
    .reduce((current, stop) => setStopUnloaded(current, stop.id, true), largestPlan);

  await launchApp(page, { plans: [record], url: '/plan/largest/unload-checklist' });

  await expect(locateText(page, 'Next stop')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(labels[195] ?? '')).toBeInViewport();
});

test('follows a row that is moved to a distant position', async ({ page }) => {
  await launchApp(page, { plans, url: '/plan/largest/loading' });

  await clickButton(page, labels[0] ?? '', 'Move to position…');
  await fillField(page, /^Position/, '400');
  await clickButton(page, 'Move');

  await expect(
    locateControl(page, 'button', `Reorder ${labels[0]}, number 400 of 500`),
  ).toBeInViewport({ ratio: 1 });
});
