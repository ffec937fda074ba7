import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import type { Services } from '@/application/services';

import { asyncStorage } from './async-storage';
import { deviceFiles } from './device-files';
import { devicePrinter } from './device-printer';
import { getDynamicColors } from './dynamic-colors';
import { logError } from './logging';

export const deviceServices: Services = {
  storage: asyncStorage,
  files: deviceFiles,
  printer: devicePrinter,
  getDynamicColors,
  setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  generateId: randomUUID,
  getCurrentTime: () => new Date(),
  logError,
};
