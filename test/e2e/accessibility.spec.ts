import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';

import { MIN_TOUCH_SIZE } from '@/ui/tokens';
import { test } from '@test/support/browser';

import { SCENES } from './scenes';
import { openScene } from './scenes/scene';

declare const axe: typeof Axe;

const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

async function findSeriousViolations(page: Page) {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(() => axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [node] }) => `${id}: ${node?.failureSummary} ${node?.html}`);
}

function findSmallControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              offsetHeight > 0 && Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map((control) => control.ariaLabel),
      MIN_TOUCH_SIZE,
    );
}

for (const scene of SCENES) {
  test(`${scene.name} has no serious axe finding and no target under 48 dp`, async ({ page }) => {
    await openScene(page, scene);

    expect(await findSeriousViolations(page)).toEqual([]);
    expect(await findSmallControls(page)).toEqual([]);
  });
}
