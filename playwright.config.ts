import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './test/support/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 8099);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
    locale: 'en-GB',
    timezoneId: 'UTC',
    viewport: { width: 390, height: 844 },
  },
  webServer: {
    command: `serve --single --no-clipboard --no-request-logging --no-compression --listen tcp://127.0.0.1:${port} dev/dist`,
    env: { NO_UPDATE_CHECK: '1' },
    url: baseURL,
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'scripts', testMatch: 'capture-screenshots.ts' },
    { name: 'bench', testDir: 'scripts/bench', testMatch: 'screens.ts', timeout: 1_200_000 },
  ],
});
