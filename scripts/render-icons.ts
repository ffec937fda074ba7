import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { PALETTES } from '@/ui/palette';
import { getLaunchOptions } from '@test/support/chromium';

const ICONS = [
  { fileName: 'icon.png', sizePx: 1024, scale: 1, background: PALETTES.light.primary },
  { fileName: 'brand-mark.png', sizePx: 192, scale: 1, background: PALETTES.light.primary },
  // Android masks an adaptive icon to a circle that is 61% of its width.
  { fileName: 'adaptive-icon.png', sizePx: 1024, scale: 0.66, background: 'transparent' },
];

/** Renders the PNG assets from assets/icon.svg. */
async function renderIcons(): Promise<void> {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  for (const { fileName, sizePx, scale, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(
      `<body style="margin: 0; background: ${background}"><div style="scale: ${scale}">${svg}</div>`,
    );
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
