import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/app-root';
import type { Services } from '@/application/services';
import { deviceServices } from '@/infrastructure/device-services';

import { browserFiles } from './browser-files';
import { browserPrinter } from './browser-printer';
import { seedEmptyStorage } from './sample-plans';

const browserServices: Services = {
  ...deviceServices,
  files: browserFiles,
  printer: browserPrinter,
  setNativeTheme: (theme) => {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
};

const services = Platform.OS === 'web' ? browserServices : deviceServices;

function DevApp(): ReactElement | null {
  const [isSeeded, setIsSeeded] = useState(false);

  useEffect(() => {
    seedEmptyStorage(services)
      .catch((error: unknown) => services.logError('Failed to write the sample plans', error))
      .finally(() => setIsSeeded(true));
  }, []);

  return isSeeded ? <AppRoot services={services} /> : null;
}

registerRootComponent(DevApp);
