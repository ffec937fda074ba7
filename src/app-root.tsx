import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from './app-providers';
import type { Services } from './application/services';
import { FONT_ASSETS } from './ui/fonts';

// The root layout hides the splash screen once the theme and the fonts are ready.
void preventAutoHideAsync();

// Starts reading the fonts while the first modules load. The root layout handles the outcome.
loadFonts(FONT_ASSETS).catch(() => undefined);

const routeContext = require.context('./app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
