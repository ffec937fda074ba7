import { screen } from '@testing-library/react-native';

import { PALETTES } from '@/ui/palette';
import { buildThreeStopPlan } from '@test/support/builders';
import { createFakeServices } from '@test/support/fake-services';
import {
  getControl,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '@test/support/render-app';

it('applies the dark theme, also after a restart', async () => {
  const services = await renderApp({ url: '/settings' });
  expect(screen.getByText('Settings')).toHaveStyle({ color: PALETTES.light.textHigh });

  await pressControl('radio', 'Dark');
  await restartApp(services, '/settings');

  expect(screen.getByText('Settings')).toHaveStyle({ color: PALETTES.dark.textHigh });
});

it('shows weights in pounds', async () => {
  await renderApp({ plans: [buildThreeStopPlan()] });

  await pressButton('Settings');
  await pressControl('radio', 'lb, in');
  await pressButton('Back');

  expect(screen.getByText('66.14 lb')).toBeOnTheScreen();
});

it('keeps the old setting when the write fails', async () => {
  const services = await renderApp({ url: '/settings' });
  services.storage.failNextCall();

  await pressControl('radio', 'Dark');

  expect(getControl('radio', 'System')).toBeChecked();
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
});

it('hides dynamic color where the device has none', async () => {
  await renderApp({ url: '/settings' });

  expect(screen.queryByText('Dynamic color')).toBeNull();
});

it('applies dynamic color where the device has it', async () => {
  const wallpaperColors = { ...PALETTES.light, textHigh: '#201A17' };
  const services = {
    ...createFakeServices(),
    getDynamicColors: () => ({ light: wallpaperColors, dark: wallpaperColors }),
  };
  await renderApp({ services, url: '/settings' });

  await pressControl('switch', 'Dynamic color');

  expect(screen.getByText('Settings')).toHaveStyle({ color: '#201A17' });
});

it.each([
  /driver stays responsible/,
  /no account, internet access/,
  /SIL Open Font License/,
  /ISC License/,
])('states %s on the About screen', async (expectedText) => {
  await renderApp({ url: '/settings' });

  await pressButton('About Stowline');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
