import { SCENES } from '@test/e2e/scenes';
import { openScene } from '@test/e2e/scenes/scene';
import { test } from '@test/support/browser';

const DEVICES = [
  { name: 'small', viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  { name: 'phone', viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  {
    name: 'landscape',
    viewport: { width: 844, height: 390 },
    insets: { left: 47, right: 47, bottom: 21 },
  },
  { name: 'tablet', viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
];

const THEME_CHANGE_TIME_MS = 300;

for (const { name: deviceName, viewport, insets } of DEVICES) {
  test.describe(() => {
    test.use({ viewport, deviceScaleFactor: 2 });

    for (const scene of SCENES) {
      test(`${deviceName}/${scene.name}`, async ({ page }) => {
        const pathPrefix = `screenshots/${deviceName}/${scene.name}`;
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

        await openScene(page, scene);
        await page.screenshot({ path: `${pathPrefix}.light.png` });

        await page.emulateMedia({ colorScheme: 'dark' });
        await page.waitForTimeout(THEME_CHANGE_TIME_MS);
        await page.screenshot({ path: `${pathPrefix}.dark.png` });
      });
    }
  });
}
