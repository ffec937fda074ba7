import { PlanStore } from './plan-store';
import type { Services } from './services';
import { SettingsStore } from './settings-store';

export interface Application {
  services: Services;
  planStore: PlanStore;
  settingsStore: SettingsStore;
}

export function createApplication(services: Services): Application {
  return {
    services,
    planStore: new PlanStore(services),
    settingsStore: new SettingsStore(services),
  };
}

/** Never rejects: the stores publish their own failures. */
export async function startApplication(
  application: Application,
  backgroundDelayMs = 0,
): Promise<void> {
  const { services, planStore, settingsStore } = application;
  await Promise.all([
    settingsStore.loadSettings(),
    planStore.initialize(backgroundDelayMs),
    services.files
      .clearCache()
      .catch((error: unknown) => services.logError('Failed to clear the file cache', error)),
  ]);
}
