import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from './app-providers';
import type { Services } from './application/services';

// The root layout hides the splash screen once the theme and the fonts are ready.
void preventAutoHideAsync();

const routeContext = require.context('./app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
