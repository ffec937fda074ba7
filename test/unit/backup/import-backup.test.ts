import { intersection } from 'es-toolkit/array';

import { importBackup } from '@/application/backup/import-backup';
import { previewImport } from '@/application/backup/preview-import';
import { markAllLoaded } from '@/domain/edits/checklist-edits';
import { setPlanFields } from '@/domain/edits/plan-edits';
import type { PlanRecord } from '@/domain/model';
import { groupCargoByStop } from '@/domain/stop-lookup';
import { buildBackup } from '@test/support/backup-files';
import { buildPlanRecord, buildThreeStopPlan } from '@test/support/builders';
import { createFakeServices } from '@test/support/fake-services';
import {
  launchApplication,
  launchWithData,
  readPlansAfterRestart,
} from '@test/support/launch-application';

const plan = buildThreeStopPlan({ pinned: true });
const otherPlan = buildPlanRecord({ id: 'other' });

function listIds(record: PlanRecord) {
  return [record.plan, ...record.stops, ...record.cargo].map((entity) => entity.id);
}

/** Nests the items in their stops and drops every id. */
function removeIds(record: PlanRecord) {
  const content = { plan: record.plan, stops: groupCargoByStop(record.stops, record.cargo) };
  const idKeys = ['id', 'planId', 'stopId'];
  return JSON.parse(
    JSON.stringify(content, (key, value) => (idKeys.includes(key) ? undefined : value)),
  );
}

function launchWithUnreadablePlan() {
  const services = createFakeServices();
  services.storage.values.set('plan:abc', '{"plan":');
  return launchApplication(services);
}

describe('Merge', () => {
  it('adds a plan with a new id as it is', async () => {
    const application = await launchWithData({ plans: [otherPlan] });

    await importBackup(application, buildBackup(plan), 'merge');

    expect(await readPlansAfterRestart(application)).toEqual([otherPlan, plan]);
  });

  it('gives a plan whose id exists new plan, stop and cargo ids, and changes nothing else', async () => {
    const application = await launchWithData({ plans: [plan] });

    const [importedId = ''] = await importBackup(application, buildBackup(plan), 'merge');

    const imported = await application.planStore.loadPlan(importedId);
    expect(intersection(listIds(imported), listIds(plan))).toEqual([]);
    expect(removeIds(imported)).toEqual(removeIds(plan));
    expect(await readPlansAfterRestart(application)).toEqual([plan, imported]);
  });

  it('does not overwrite an unreadable plan that has the same id', async () => {
    const application = await launchWithUnreadablePlan();

    await importBackup(application, buildBackup(plan), 'merge');

    expect(application.storage.values.get('plan:abc')).toBe('{"plan":');
    expect(await readPlansAfterRestart(application)).toHaveLength(1);
  });
});

describe('Replace all', () => {
  it('removes a plan that a failed write stored without the app knowing', async () => {
    const application = await launchWithData();
    application.storage.values.set('plan:other', JSON.stringify(otherPlan));

    await importBackup(application, buildBackup(plan), 'replace');

    expect(await readPlansAfterRestart(application)).toEqual([plan]);
  });

  it('leaves only the keys of the imported plans, and the settings', async () => {
    const application = await launchWithData({
      plans: [markAllLoaded(plan), otherPlan],
      settings: { theme: 'dark' },
    });

    await importBackup(application, buildBackup(plan), 'replace');

    expect([...application.storage.values.keys()].sort()).toEqual([
      'plan:abc',
      'plans:index',
      'settings',
      'summary:abc',
    ]);
    expect(await readPlansAfterRestart(application)).toEqual([plan]);
  });
});

describe('Update', () => {
  const localPlan = markAllLoaded(plan);

  it('overwrites the plan and no other', async () => {
    const application = await launchWithData({ plans: [localPlan, otherPlan] });

    await importBackup(application, buildBackup(plan), 'update');

    expect(await readPlansAfterRestart(application)).toEqual([plan, otherPlan, expect.anything()]);
  });

  it('keeps the local version, with its ticks, as an archived and unpinned copy', async () => {
    const application = await launchWithData({ plans: [localPlan] });

    await importBackup(application, buildBackup(plan), 'update');

    const [, copy] = (await readPlansAfterRestart(application)).map(removeIds);
    const expectedFields = { name: 'Test plan (before update)', archived: true, pinned: false };
    expect(copy).toEqual(removeIds(setPlanFields(localPlan, expectedFields)));
  });

  it('shortens the name of the copy to the name limit', async () => {
    const application = await launchWithData({
      plans: [setPlanFields(plan, { name: 'x'.repeat(80) })],
    });

    await importBackup(application, buildBackup(plan), 'update');

    const [, copy] = await readPlansAfterRestart(application);
    expect(copy?.plan.name).toBe(`${'x'.repeat(64)} (before update)`);
  });

  it.each([
    ['a plan that is not stored', [otherPlan]],
    ['several plans', [plan, otherPlan]],
  ])('is not offered for a file of %s', async (_name, plans) => {
    const { planStore } = await launchWithData({ plans: [plan] });

    expect(await previewImport(planStore, buildBackup(...plans))).toMatchObject({ update: null });
  });

  it('is not offered when the stored version is unreadable, because it could not be copied', async () => {
    const { planStore } = await launchWithUnreadablePlan();

    expect(await previewImport(planStore, buildBackup(plan))).toMatchObject({ update: null });
  });
});
