import { importBackup } from '@/application/backup/import-backup';
import { duplicatePlan } from '@/domain/plan-copies';
import { summarizePlan } from '@/domain/plan-summary';
import { buildBackup } from '@test/support/backup-files';
import { buildPlanRecord } from '@test/support/builders';
import { buildStorageEntries, createFakeServices } from '@test/support/fake-services';
import { FakeStorage } from '@test/support/fake-storage';
import {
  launchApplication,
  renamePlan,
  type TestApplication,
} from '@test/support/launch-application';
import { enumerateFaults, runWithFaults } from '@test/support/storage-faults';

type Write = (application: TestApplication) => Promise<unknown>;

const planA = buildPlanRecord({ id: 'a', name: 'Stored A' });
const planB = buildPlanRecord({ id: 'b', name: 'Stored B' });
const planC = buildPlanRecord({ id: 'c', name: 'Stored C' });
const importedA = buildPlanRecord({ id: 'a', name: 'Imported A' });
// One plan of each kind: changed, identical, stored but unreadable, and new.
const backup = buildBackup(
  importedA,
  planB,
  buildPlanRecord({ id: 'corrupt' }),
  buildPlanRecord({ id: 'd' }),
);

/** An image is the content of the storage as JSON, so that a Set removes the repeated ones. */
const INITIAL_IMAGE = JSON.stringify([
  ...buildStorageEntries({ plans: [planA, planB, planC] }),
  ['plan:corrupt', '{"plan":'],
]);

const WRITES: Record<string, Write> = {
  save: (application) => renamePlan(application, 'a', 'Renamed'),
  delete: ({ planStore }) => planStore.deletePlan('a'),
  duplicate: ({ planStore, services }) => planStore.addPlan(duplicatePlan(planA, services)),
  merge: (application) => importBackup(application, backup, 'merge'),
  replace: (application) => importBackup(application, backup, 'replace'),
  update: (application) => importBackup(application, buildBackup(importedA), 'update'),
};

function captureImage(storage: FakeStorage) {
  return JSON.stringify([...storage.values].sort());
}

/** Every call generates the same ids, so that the results of two runs can be compared. */
function createServices(image: string) {
  let idCount = 0;
  const storage = new FakeStorage(JSON.parse(image));
  return { ...createFakeServices(), storage, generateId: () => `new-${idCount++}` };
}

/** Launches on `image` without a fault, and returns everything that a user could see. */
async function readVisibleState(image: string) {
  const { planStore, firstList, storage } = await launchApplication(createServices(image));
  const plans = await planStore.loadAllPlans();
  expect(new Set(firstList)).toEqual(new Set(plans.map(summarizePlan)));
  expect([...storage.values.keys()].filter((key) => key.startsWith('journal'))).toEqual([]);
  return JSON.stringify({ plans, unreadableIds: [...planStore.state.getState().unreadableIds] });
}

async function readVisibleStates(images: Iterable<string>) {
  return new Set(await Promise.all([...new Set(images)].map(readVisibleState)));
}

/** Runs `write` with no fault, with each single fault, and with each pair of faults. */
async function collectOutcomes(write: Write) {
  const outcomes = {
    all: new Set<string>(),
    succeeded: new Set<string>(),
    afterNextEdit: new Set<string>(),
  };
  await enumerateFaults(2, async (faults) => {
    const application = await launchApplication(createServices(INITIAL_IMAGE));
    const { storage } = application;
    const result = await runWithFaults(storage, faults, () => write(application));
    outcomes.all.add(captureImage(storage));
    if (result.hasSucceeded) outcomes.succeeded.add(captureImage(storage));
    if (!result.isKilled) {
      const [firstPlanId = ''] = await application.planStore.listPlanIds();
      await renamePlan(application, firstPlanId, 'Next edit');
      outcomes.afterNextEdit.add(captureImage(storage));
    }
    return result.stepCount;
  });
  return outcomes;
}

/** Launches on `image` with each single fault, and returns the images that this leaves. */
async function interruptRecovery(image: string) {
  const images = new Set<string>();
  await enumerateFaults(1, async (faults) => {
    const services = createServices(image);
    const result = await runWithFaults(services.storage, faults, () => launchApplication(services));
    images.add(captureImage(services.storage));
    return result.stepCount;
  });
  return [...images];
}

describe.each(Object.entries(WRITES))('%s with faults at every storage step', (_name, write) => {
  let outcomes: Awaited<ReturnType<typeof collectOutcomes>>;
  let oldState: string;
  let newState: string;

  beforeAll(async () => {
    const application = await launchApplication(createServices(INITIAL_IMAGE));
    await write(application);
    oldState = await readVisibleState(INITIAL_IMAGE);
    newState = await readVisibleState(captureImage(application.storage));
    outcomes = await collectOutcomes(write);
  });

  it('leaves exactly the old state or the new one for the next launch', async () => {
    expect(newState).not.toBe(oldState);
    expect(await readVisibleStates(outcomes.all)).toEqual(new Set([oldState, newState]));
  });

  it('leaves the old state or the new one when the recovery at launch is interrupted too', async () => {
    const images = await Promise.all([...outcomes.all].map(interruptRecovery));

    expect(await readVisibleStates(images.flat())).toEqual(new Set([oldState, newState]));
  });

  it('leaves the new state whenever it reports success', async () => {
    expect(await readVisibleStates(outcomes.succeeded)).toEqual(new Set([newState]));
  });

  it('never rolls back an edit that is saved after the faults', async () => {
    const states = await readVisibleStates(outcomes.afterNextEdit);

    expect(states.size).toBeGreaterThan(0);
    for (const state of states) expect(state).toContain('Next edit');
  });
});
