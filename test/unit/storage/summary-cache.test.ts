import { PlanStore } from '@/application/plan-store';
import { summarizePlan } from '@/domain/plan-summary';
import { buildPlanRecord } from '@test/support/builders';
import {
  launchApplication,
  launchWithData,
  renamePlan,
  type TestApplication,
} from '@test/support/launch-application';

const planA = buildPlanRecord({ id: 'a', name: 'Stored A' });
const planB = buildPlanRecord({ id: 'b', name: 'Stored B' });

let application: TestApplication;

beforeEach(async () => {
  application = await launchWithData({ plans: [planA, planB] });
});

async function listNamesAtNextLaunch() {
  const { firstList } = await launchApplication(application.services);
  return firstList.map((summary) => summary.name).sort();
}

it('lists the plans before it reads any record', async () => {
  const planStore = new PlanStore(application.services);
  const statusesAtRead: string[] = [];
  application.storage.interceptCall = ({ keys }) => {
    if (keys[0]?.startsWith('plan:')) statusesAtRead.push(planStore.state.getState().status);
  };

  await planStore.initialize();

  expect(statusesAtRead).toEqual(['ready', 'ready']);
});

it('writes nothing at a launch that finds the cache complete', async () => {
  const handleWrite = jest.fn();
  application.storage.interceptWriteResult = handleWrite;

  await launchApplication(application.services);

  expect(handleWrite).not.toHaveBeenCalled();
});

it('lists a plan whose summary is missing', async () => {
  application.storage.values.delete('summary:a');

  expect(await listNamesAtNextLaunch()).toEqual(['Stored A', 'Stored B']);
});

it('does not list a summary whose plan is missing', async () => {
  application.storage.values.delete('plan:a');

  expect(await listNamesAtNextLaunch()).toEqual(['Stored B']);
});

it('lists an edited plan as edited', async () => {
  await renamePlan(application, 'a', 'Renamed');

  expect(await listNamesAtNextLaunch()).toEqual(['Renamed', 'Stored B']);
});

it('lists the stored version after a write that was reported as failed but took effect', async () => {
  application.storage.interceptWriteResult = () => {
    if (application.storage.calls.at(-1)?.keys.includes('plan:a'))
      throw new Error('Injected failure');
  };
  await expect(renamePlan(application, 'a', 'Renamed')).rejects.toThrow();

  // An import rewrites the cache from the records in memory.
  await application.planStore.importPlans([planB], { replaceAll: false });

  expect(await listNamesAtNextLaunch()).toEqual(['Renamed', 'Stored B']);
});

it('corrects a stale summary, in the list and in the cache, when it reads the record', async () => {
  const staleSummary = { ...summarizePlan(planA), name: 'Stale' };
  application.storage.values.set('summary:a', JSON.stringify(staleSummary));

  const { planStore } = await launchApplication(application.services);

  expect(planStore.state.getState().summaries.get('a')).toEqual(summarizePlan(planA));
  expect(await listNamesAtNextLaunch()).toEqual(['Stored A', 'Stored B']);
});

it('removes a plan from the list and the cache when its record turns out to be unreadable', async () => {
  application.storage.values.set('plan:a', '{"plan":');

  const { planStore } = await launchApplication(application.services);

  expect([...planStore.state.getState().summaries.keys()]).toEqual(['b']);
  expect(await listNamesAtNextLaunch()).toEqual(['Stored B']);
});
