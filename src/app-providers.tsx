import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { createApplication, startApplication } from './application/application';
import type { Services } from './application/services';
import { SnackbarProvider } from './components/overlays/snackbar-context';
import { ApplicationContext } from './hooks/use-application';
import { ThemeProvider } from './screens/root/theme-provider';

/** Leaves the JavaScript thread to the first screen. */
const BACKGROUND_READ_DELAY_MS = 1_000;

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** The providers above the router, which the error screen can therefore also use. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [application] = useState(() => createApplication(services));

  useEffect(() => {
    void startApplication(application, BACKGROUND_READ_DELAY_MS);
  }, [application]);

  return (
    <ApplicationContext value={application}>
      <ThemeProvider>
        <SnackbarProvider>{children}</SnackbarProvider>
      </ThemeProvider>
    </ApplicationContext>
  );
}
