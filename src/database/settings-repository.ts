import * as v from 'valibot';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings';

import { readValue, serializeValue } from './json-values';
import type { Database } from './key-value-storage';
import { SETTINGS_KEY } from './storage-keys';

export async function readSettings(database: Database): Promise<Settings> {
  const settings = await readValue(database, SETTINGS_KEY, v.parser(settingsSchema));
  return settings ?? DEFAULT_SETTINGS;
}

export function writeSettings({ storage }: Database, settings: Settings): Promise<void> {
  return storage.set(SETTINGS_KEY, serializeValue(settings));
}
