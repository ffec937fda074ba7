import type { Services } from '@/application/services';
import type { StorageEntry } from '@/database/key-value-storage';
import type { PlanRecord } from '@/domain/model';
import type { Settings } from '@/domain/settings';

import { createEditContext } from './builders';
import { FakeFiles } from './fake-files';
import { FakePrinter } from './fake-printer';
import { FakeStorage } from './fake-storage';

export interface FakeServices extends Services {
  storage: FakeStorage;
  files: FakeFiles;
  printer: FakePrinter;
}

export interface StoredData {
  plans?: readonly PlanRecord[];
  settings?: Partial<Settings>;
}

/** The keys are literals, so that the tests pin the storage format. */
export function buildStorageEntries({ plans = [], settings }: StoredData) {
  const entries = plans.map((record): StorageEntry => [
    `plan:${record.plan.id}`,
    JSON.stringify(record),
  ]);
  const planIds = plans.map((record) => record.plan.id);
  if (planIds.length > 0) entries.push(['plans:index', JSON.stringify(planIds)]);
  if (settings) entries.push(['settings', JSON.stringify(settings)]);
  return entries;
}

export function createFakeServices(storedData: StoredData = {}): FakeServices {
  return {
    ...createEditContext(),
    storage: new FakeStorage(buildStorageEntries(storedData)),
    files: new FakeFiles(),
    printer: new FakePrinter(),
    getDynamicColors: () => null,
    setNativeTheme: () => undefined,
    logError: () => undefined,
  };
}

/** Returns the stored records as they are, in the order in which they were first written. */
export function readStoredPlans({ storage }: FakeServices): PlanRecord[] {
  return [...storage.values]
    .filter(([key]) => key.startsWith('plan:'))
    .map(([, json]) => JSON.parse(json));
}
