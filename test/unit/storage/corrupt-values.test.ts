import { DEFAULT_SETTINGS } from '@/domain/settings';
import { buildPlanRecord } from '@test/support/builders';
import { createFakeServices } from '@test/support/fake-services';
import { launchApplication, launchWithData, renamePlan } from '@test/support/launch-application';
import { failCalls } from '@test/support/storage-faults';

const planA = buildPlanRecord({ id: 'a' });
const planB = buildPlanRecord({ id: 'b' });

const CORRUPT_VALUES = {
  'an empty string': '',
  'truncated JSON': '{"plan":',
  null: 'null',
  'a number': '7',
  'another shape': '[{"plan":{}}]',
  'too large for Android to read': JSON.stringify('x'.repeat(3_000_000)),
};

function launchWithValue(key: string, value: string) {
  const services = createFakeServices({ plans: [planA, planB] });
  services.storage.values.set(key, value);
  return launchApplication(services);
}

describe.each(Object.entries(CORRUPT_VALUES))('a value that is %s', (_name, value) => {
  it('gives the default settings', async () => {
    const { settingsStore } = await launchWithValue('settings', value);

    expect(settingsStore.state.getState()).toEqual({ isLoaded: true, settings: DEFAULT_SETTINGS });
  });

  it.each(['plans:index', 'summary:a'])('costs no plan under %s', async (key) => {
    const { firstList } = await launchWithValue(key, value);

    expect(firstList.map((summary) => summary.id)).toEqual(['a', 'b']);
  });

  it('makes only its own plan unreadable', async () => {
    const { planStore } = await launchWithValue('plan:a', value);

    expect(await planStore.loadAllPlans()).toEqual([planB]);
    expect(planStore.state.getState().unreadableIds).toEqual(new Set(['a']));
  });

  it('is repaired by Replace all', async () => {
    const { planStore } = await launchWithValue('plan:a', value);

    await planStore.importPlans([planA], { replaceAll: true });

    expect(await planStore.loadAllPlans()).toEqual([planA]);
    expect(planStore.state.getState().unreadableIds.size).toBe(0);
  });
});

describe('an unreadable plan', () => {
  it('keeps its record and its index entry through every other kind of write', async () => {
    const application = await launchWithValue('plan:a', '{"plan":');
    const { planStore, storage } = application;

    await renamePlan(application, 'b', 'Renamed');
    await planStore.addPlan(buildPlanRecord({ id: 'c' }));
    await planStore.deletePlan('b');
    await planStore.importPlans([buildPlanRecord({ id: 'd' })], { replaceAll: false });

    expect(storage.values.get('plan:a')).toBe('{"plan":');
    expect(JSON.parse(storage.values.get('plans:index') ?? '')).toEqual(['a', 'c', 'd']);
  });

  it('is removed by Replace all', async () => {
    const { planStore, storage } = await launchWithValue('plan:a', '{"plan":');

    await planStore.importPlans([planB], { replaceAll: true });

    expect(storage.values.has('plan:a')).toBe(false);
  });

  it('includes a record that is stored under the id of another plan', async () => {
    const { planStore } = await launchWithValue('plan:a', JSON.stringify(planB));

    expect(planStore.state.getState().unreadableIds).toEqual(new Set(['a']));
  });

  it('returns once its read succeeds', async () => {
    const services = createFakeServices({ plans: [planA] });
    failCalls(services.storage, 'get', 'plan:a');
    const { planStore } = await launchApplication(services);

    services.storage.interceptCall = null;

    expect(await planStore.loadAllPlans()).toEqual([planA]);
    expect(planStore.state.getState().unreadableIds.size).toBe(0);
  });
});

it('ignores index entries that are repeated or have no record, and adds the missing ones', async () => {
  const { planStore } = await launchWithValue('plans:index', '["b","deleted","b"]');

  expect(await planStore.listPlanIds()).toEqual(['b', 'a']);
});

it('discards a corrupt journal and keeps the plans', async () => {
  const { planStore, storage } = await launchWithValue('journal', '{"removedIds":["a"');

  expect(await planStore.loadAllPlans()).toEqual([planA, planB]);
  expect(storage.values.has('journal')).toBe(false);
});

describe('settings', () => {
  it('keep their valid fields when one is invalid', async () => {
    const { settingsStore } = await launchWithValue('settings', '{"theme":"dark","sortKey":7}');

    expect(settingsStore.state.getState().settings).toEqual({ ...DEFAULT_SETTINGS, theme: 'dark' });
  });

  it('keep the second of two quick changes when the first fails', async () => {
    const { settingsStore, storage } = await launchWithData();
    storage.failNextCall();

    await Promise.allSettled([
      settingsStore.updateSettings({ theme: 'dark' }),
      settingsStore.updateSettings({ sortKey: 'name' }),
    ]);

    expect(settingsStore.state.getState().settings).toEqual({
      ...DEFAULT_SETTINGS,
      sortKey: 'name',
    });
  });
});
