import type { Page } from '@playwright/test';

import { launchApp, waitForSheet, type LaunchOptions } from '@test/support/browser';

/** Long enough for a fade, and for a list to render the rows that it scrolled to. */
const SETTLE_TIME_MS = 400;

/** One state of one screen. Every scene is captured as a screenshot and checked with axe. */
export interface Scene extends LaunchOptions {
  /** Kebab case; it becomes the screenshot's file name. */
  name: string;
  interact?: (page: Page) => Promise<unknown>;
}

export async function openScene(page: Page, scene: Scene) {
  await launchApp(page, scene);
  await scene.interact?.(page);
  await waitForSheet(page);
  await page.waitForTimeout(SETTLE_TIME_MS);
}
