import { setTimeout } from 'node:timers/promises';

import { setItemUnloaded } from '@/domain/edits/checklist-edits';
import { setPlanFields } from '@/domain/edits/plan-edits';
import type { PlanEdit, PlanRecord } from '@/domain/model';
import { buildPlanRecord, buildThreeStopPlan, getItem } from '@test/support/builders';
import { createFakeServices, readStoredPlans } from '@test/support/fake-services';
import { generatePlan } from '@test/support/generated-plans';
import {
  launchApplication,
  launchWithData,
  readPlansAfterRestart,
  renamePlan,
} from '@test/support/launch-application';

const plan = buildThreeStopPlan();

function tickItem(label: string): PlanEdit {
  return (record) => setItemUnloaded(record, getItem(record, label).id, true);
}

function listTickedLabels(record: PlanRecord | undefined) {
  return record?.cargo.filter((item) => item.unloaded).map((item) => item.label);
}

describe('stored format', () => {
  it('stores a plan, its stops and its cargo under plan:<id>, and the id in plans:index', async () => {
    const { planStore, storage } = await launchWithData();

    await planStore.addPlan(plan);

    const values = [...storage.values].map(([key, json]) => [key, JSON.parse(json)]);
    expect(Object.fromEntries(values)).toEqual({
      'plans:index': ['abc'],
      'plan:abc': { plan: plan.plan, stops: plan.stops, cargo: plan.cargo },
    });
  });

  it('leaves no key of a deleted plan', async () => {
    const { planStore, storage } = await launchWithData({ plans: [plan] });

    await planStore.deletePlan('abc');

    expect(JSON.stringify([...storage.values])).not.toContain('abc');
  });

  it('refuses to save what an import would refuse', async () => {
    const application = await launchWithData({ plans: [plan] });

    await expect(renamePlan(application, 'abc', '')).rejects.toMatchObject({
      code: 'invalid-record',
    });

    expect(await readPlansAfterRestart(application)).toEqual([plan]);
  });
});

describe('updatedAt', () => {
  it.each<[string, PlanEdit]>([
    ['a tick', tickItem('Box A')],
    ['pinning', (record) => setPlanFields(record, { pinned: true })],
    ['archiving', (record) => setPlanFields(record, { archived: true })],
  ])('is set by %s', async (_name, edit) => {
    const { planStore, services } = await launchWithData({ plans: [plan] });

    await planStore.updatePlan('abc', edit);

    expect(readStoredPlans(services)[0]?.plan.updatedAt).toBe('2027-01-08T06:40:00.000Z');
  });

  it('is kept by an import', async () => {
    const { planStore, services } = await launchWithData();

    await planStore.importPlans([plan], { replaceAll: false });

    expect(readStoredPlans(services)[0]?.plan.updatedAt).toBe('2027-01-05T06:00:00.000Z');
  });
});

describe('queued writes', () => {
  it('loses none of fifty quick ticks on slow storage', async () => {
    const record = generatePlan(1, 5, 50, { id: 'round' });
    const application = await launchWithData({ plans: [record] });
    application.storage.interceptCall = () => setTimeout(3);

    const writes = [];
    for (const item of record.cargo) {
      writes.push(
        application.planStore.updatePlan('round', (current) =>
          setItemUnloaded(current, item.id, true),
        ),
      );
      await setTimeout(1);
    }
    await Promise.all(writes);

    const [storedRecord] = await readPlansAfterRestart(application);
    expect(listTickedLabels(storedRecord)).toHaveLength(50);
  });

  it('shows a tick before it is stored', async () => {
    const { planStore, services } = await launchWithData({ plans: [plan] });

    void planStore.updatePlan('abc', tickItem('Box A'));

    expect(listTickedLabels(planStore.state.getState().records.get('abc'))).toEqual(['Box A']);
    expect(readStoredPlans(services)).toEqual([plan]);
  });

  it('touches no key of another plan for a tick', async () => {
    const { planStore, storage } = await launchWithData({ plans: [plan, buildPlanRecord()] });
    storage.calls.length = 0;

    await planStore.updatePlan('abc', tickItem('Box A'));

    expect(storage.calls.flatMap((call) => call.keys)).toEqual(['summary:abc', 'plan:abc']);
  });

  it.each([
    [0, ['Box B', 'Box C']],
    [1, ['Box A', 'Box C']],
    [2, ['Box A', 'Box B']],
  ])(
    'withdraws only its own edit when the write at index %i fails',
    async (failedIndex, expectedLabels) => {
      const { planStore, storage, services } = await launchWithData({ plans: [plan] });
      let writeIndex = 0;
      storage.interceptCall = ({ method }) => {
        if (method === 'set' && writeIndex++ === failedIndex) throw new Error('Injected failure');
      };

      const results = await Promise.allSettled(
        ['Box A', 'Box B', 'Box C'].map((label) => planStore.updatePlan('abc', tickItem(label))),
      );

      expect(results.findIndex(({ status }) => status === 'rejected')).toBe(failedIndex);
      expect(listTickedLabels(await planStore.loadPlan('abc'))).toEqual(expectedLabels);
      expect(listTickedLabels(readStoredPlans(services)[0])).toEqual(expectedLabels);
    },
  );

  it('does not bring back a plan that is edited while it is being deleted', async () => {
    const { planStore, services } = await launchWithData({ plans: [plan] });

    void planStore.deletePlan('abc');
    const edit = planStore.updatePlan('abc', tickItem('Box A'));

    await expect(edit).rejects.toMatchObject({ code: 'plan-not-found' });
    expect(planStore.state.getState().summaries.size).toBe(0);
    expect(readStoredPlans(services)).toEqual([]);
  });

  it('shows an edit that was made while an import overwrote its plan', async () => {
    const { planStore, storage } = await launchWithData({ plans: [plan] });
    storage.interceptCall = () => {
      storage.interceptCall = null;
      void planStore.updatePlan('abc', tickItem('Box A'));
    };

    await planStore.importPlans([setPlanFields(plan, { name: 'Imported' })], { replaceAll: true });

    const record = await planStore.loadPlan('abc');
    expect([record.plan.name, listTickedLabels(record)]).toEqual(['Imported', ['Box A']]);
  });
});

describe('storage that fails at launch', () => {
  function launchWithFailure() {
    const services = createFakeServices({ plans: [plan] });
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Injected failure'));
    return launchApplication(services);
  }

  it('reports the failure instead of an empty list', async () => {
    const { planStore } = await launchWithFailure();

    expect(planStore.state.getState().status).toBe('failed');
    await expect(planStore.loadAllPlans()).rejects.toThrow('not open');
  });

  it('refuses an import, which could overwrite a plan that it does not know of', async () => {
    const { planStore, services } = await launchWithFailure();

    const write = planStore.importPlans([buildPlanRecord({ id: 'abc' })], { replaceAll: false });

    await expect(write).rejects.toThrow('not open');
    expect(readStoredPlans(services)).toEqual([plan]);
  });

  it('lists the plans after a second attempt', async () => {
    const { planStore } = await launchWithFailure();

    await planStore.initialize();

    expect(await planStore.loadAllPlans()).toEqual([plan]);
  });
});
