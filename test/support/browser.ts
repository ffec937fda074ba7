import { readFile } from 'node:fs/promises';

import { expect, test as baseTest, type Page } from '@playwright/test';

import type { StorageEntry } from '@/database/key-value-storage';

import { buildStorageEntries, type StoredData } from './fake-services';

type Role = Parameters<Page['getByRole']>[0];

export interface LaunchOptions extends StoredData {
  url?: string;
  /** Raw values, written after those of `plans` and `settings`. */
  storageEntries?: StorageEntry[];
}

/** Fails on an uncaught error, a console error, or a request outside the preview's origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const violations: string[] = [];
    page.on('pageerror', (error) => violations.push(`Uncaught error: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
    });
    page.on('websocket', (socket) => violations.push(`WebSocket: ${socket.url()}`));
    await page.context().route(
      (url) => url.origin !== baseURL,
      (route) => {
        violations.push(`External request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(page);
    expect(violations).toEqual([]);
  },
});

/** Opens the preview with the given storage. A reload keeps what the app has written since. */
export async function launchApp(page: Page, options: LaunchOptions = {}) {
  // The settings key is always written, because the dev entry adds samples to empty storage.
  const entries = buildStorageEntries({ settings: {}, ...options });
  await page.addInitScript(
    (initialEntries) => {
      if (localStorage.length > 0) return;
      for (const [key, value] of initialEntries) localStorage.setItem(key, value);
    },
    [...entries, ...(options.storageEntries ?? [])],
  );
  await page.goto(options.url ?? '/');
  await page.getByRole('heading').first().waitFor();
}

/** Makes every later write fail, as on a phone whose storage is full. */
export function failStorageWrites(page: Page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Injected storage failure');
    };
  });
}

/** Matches a control's name or, for a control that is named by its content, one of its texts. */
export function locateControl(page: Page, role: Role, name: string | RegExp) {
  const namedByContent = page.getByRole(role).and(page.locator(':not([aria-label])'));
  return page
    .getByRole(role, { name, exact: true })
    .or(namedByContent.filter({ has: page.getByText(name, { exact: true }) }));
}

/** Ignores the screens that stay mounted behind the current one. */
export function locateText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Waits for an opening sheet to reach its position, so that a click does not scroll to it. */
export async function waitForSheet(page: Page) {
  const isSettled = async () => {
    const getBottom = () =>
      document.querySelector('[aria-label=Close]')?.getBoundingClientRect().bottom ?? 0;
    const previousBottom = getBottom();
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    return getBottom() === previousBottom && previousBottom <= innerHeight;
  };
  await expect.poll(() => page.evaluate(isSettled), { intervals: [50] }).toBe(true);
}

export async function clickControl(page: Page, role: Role, name: string | RegExp) {
  const control = locateControl(page, role, name).last();
  await control.waitFor();
  await waitForSheet(page);
  await control.click();
}

/** Clicks each button in turn. */
export async function clickButton(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await clickControl(page, 'button', name);
}

export async function fillField(page: Page, label: string | RegExp, text: string) {
  const field = locateControl(page, 'textbox', label).or(locateControl(page, 'searchbox', label));
  await field.waitFor();
  await waitForSheet(page);
  await field.fill(text);
}

/** Clicks the button that opens the file picker, and picks a file with the given content. */
export async function pickFile(
  page: Page,
  buttonName: string,
  name: string,
  content: string | Buffer,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}

export async function downloadBackup(page: Page) {
  const downloadEvent = page.waitForEvent('download');
  await clickButton(page, 'Export backup');
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}
