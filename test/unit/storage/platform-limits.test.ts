import { setPlanFields } from '@/domain/edits/plan-edits';
import { buildLargePlan } from '@test/support/backup-files';
import { buildPlanRecord } from '@test/support/builders';
import { createFakeServices } from '@test/support/fake-services';
import {
  launchApplication,
  launchWithData,
  readPlansAfterRestart,
} from '@test/support/launch-application';
import { failCalls } from '@test/support/storage-faults';

const planA = buildPlanRecord({ id: 'a' });
const planB = buildPlanRecord({ id: 'b' });
const changedA = setPlanFields(planA, { name: 'Changed' });

describe('the 2 MB read limit of Android', () => {
  it('refuses a record that is over the limit in bytes, before any storage call', async () => {
    const { planStore, storage } = await launchWithData();
    storage.calls.length = 0;

    const write = planStore.addPlan(buildLargePlan(400));

    await expect(write).rejects.toMatchObject({ code: 'value-too-large' });
    expect(storage.calls).toEqual([]);
  });

  it('rolls back plans that together are over the limit', async () => {
    const plans = [buildLargePlan(300), buildLargePlan(300)];
    const application = await launchWithData({ plans });
    application.storage.interceptBatchKey = (key) => {
      if (key === 'plans:index') throw new Error('Injected failure');
    };
    const changedPlans = plans.map((record) => setPlanFields(record, { name: 'Changed' }));

    const write = application.planStore.importPlans(changedPlans, { replaceAll: true });

    await expect(write).rejects.toThrow('Injected failure');
    expect(await readPlansAfterRestart(application)).toEqual(plans);
  });
});

describe('an import', () => {
  it('writes its records and the index in one multiSet', async () => {
    const { planStore, storage } = await launchWithData();

    await planStore.importPlans([planA, planB], { replaceAll: false });

    expect(storage.calls.filter(({ keys }) => keys.some((key) => key.startsWith('plan:')))).toEqual(
      [{ method: 'multiSet', keys: ['plan:a', 'plan:b', 'plans:index'] }],
    );
  });

  it('needs no space for a snapshot of a plan that it does not change', async () => {
    const { planStore, storage } = await launchWithData();
    await planStore.importPlans([planA, planB], { replaceAll: false });

    await planStore.importPlans([changedA, planB], { replaceAll: true });

    const usedKeys = storage.calls.flatMap((call) => call.keys);
    expect(new Set(usedKeys.filter((key) => key.startsWith('journal:')))).toEqual(
      new Set(['journal:a']),
    );
  });
});

describe('storage that fills up during an import', () => {
  it('frees the snapshots and still deletes a plan when the journal does not fit', async () => {
    const { planStore, storage } = await launchWithData({ plans: [planA, planB] });
    failCalls(storage, 'set', 'journal');
    await expect(planStore.importPlans([changedA], { replaceAll: true })).rejects.toThrow();

    await planStore.deletePlan('b');

    expect([...storage.values.keys()]).toEqual(['plan:a', 'plans:index']);
  });

  it('removes the imported records before it needs to write again', async () => {
    const { planStore, storage } = await launchWithData();
    storage.interceptBatchKey = (key) => {
      if (key !== 'plans:index') return;
      jest.spyOn(storage, 'set').mockRejectedValue(new Error('Storage is full'));
      throw new Error('Storage is full');
    };

    await expect(planStore.importPlans([planA], { replaceAll: false })).rejects.toThrow();

    expect(storage.values.has('plan:a')).toBe(false);
  });
});

describe('the file store of iOS', () => {
  it('gets a record of over 1,024 characters for the smallest plan, so that it is replaced atomically', async () => {
    const { planStore, storage } = await launchWithData();

    await planStore.addPlan(planA);

    expect(storage.values.get('plan:a')?.length).toBeGreaterThan(1024);
  });

  it('shows a plan as deleted when a kill left its key without a value', async () => {
    const services = createFakeServices({ plans: [planA, planB] });
    const keys = await services.storage.getAllKeys();
    jest.spyOn(services.storage, 'getAllKeys').mockResolvedValue(keys);
    services.storage.values.delete('plan:a');

    const { planStore } = await launchApplication(services);

    expect(await planStore.listPlanIds()).toEqual(['b']);
    expect(planStore.state.getState().unreadableIds.size).toBe(0);
  });

  it('keeps reporting an unreadable plan that has no value at the second read', async () => {
    const services = createFakeServices({ plans: [planA] });
    failCalls(services.storage, 'get', 'plan:a');
    const { planStore, storage } = await launchApplication(services);
    jest.spyOn(storage, 'get').mockResolvedValue(null);

    await planStore.loadAllPlans();

    expect(planStore.state.getState().unreadableIds).toEqual(new Set(['a']));
  });
});
