import { createApplication, startApplication } from '@/application/application';
import { setPlanFields } from '@/domain/edits/plan-edits';

import { createFakeServices, type FakeServices, type StoredData } from './fake-services';

export type TestApplication = Awaited<ReturnType<typeof launchApplication>>;

/** Starts the stores without an interface. `firstList` is the plan list as it first appears. */
export async function launchApplication(services: FakeServices) {
  const application = createApplication(services);
  let firstSummaries = application.planStore.state.getState().summaries;
  application.planStore.state.subscribe((state, previousState) => {
    if (previousState.status === 'loading') firstSummaries = state.summaries;
  });
  await startApplication(application);
  return {
    ...application,
    services,
    storage: services.storage,
    firstList: [...firstSummaries.values()],
  };
}

export function launchWithData(storedData: StoredData = {}) {
  return launchApplication(createFakeServices(storedData));
}

/** Returns the plans that a new launch finds in the storage of `application`. */
export async function readPlansAfterRestart({ services }: { services: FakeServices }) {
  const { planStore } = await launchApplication(services);
  return planStore.loadAllPlans();
}

export function renamePlan({ planStore }: TestApplication, planId: string, name: string) {
  return planStore.updatePlan(planId, (record) => setPlanFields(record, { name }));
}
