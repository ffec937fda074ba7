import type { PlanRecord } from '@/domain/model';
import { clickButton, clickControl, failStorageWrites, fillField } from '@test/support/browser';
import { buildPlanRecord } from '@test/support/builders';

import { buildVariantScenes } from './planning-scenes';
import type { Scene } from './scene';
import { finishedPlan, loadedPlan, tuesdayPlan, unloadingPlan } from './scene-plans';

function createSceneBuilder(routeName: string) {
  return (state: string, record: PlanRecord, interact?: Scene['interact']): Scene => ({
    name: `${routeName}-${state}`,
    plans: [record],
    url: `/plan/${record.plan.id}/${routeName}`,
    interact,
  });
}

const buildLoadScene = createSceneBuilder('load-checklist');
const buildUnloadScene = createSceneBuilder('unload-checklist');

export const CHECKLIST_SCENES: Scene[] = [
  ...['load-checklist', 'unload-checklist'].flatMap(buildVariantScenes),
  buildLoadScene('started', tuesdayPlan, (page) => clickButton(page, 'Loaded', 'Loaded', 'Loaded')),
  buildLoadScene('not-loaded', tuesdayPlan, (page) => clickButton(page, 'Not loaded')),
  buildLoadScene('menu', tuesdayPlan, (page) => clickButton(page, 'Checklist options')),
  buildLoadScene('reset', loadedPlan, (page) =>
    clickButton(page, 'Checklist options', 'Reset checklist'),
  ),
  buildLoadScene('finished', loadedPlan),
  buildLoadScene('summary', loadedPlan, (page) => clickButton(page, 'Summary')),
  buildLoadScene('no-matches', tuesdayPlan, async (page) => {
    await clickButton(page, 'Find cargo');
    await fillField(page, 'Label, tag or stop', 'piano');
  }),
  buildUnloadScene('started', unloadingPlan),
  buildUnloadScene('stops-only', buildPlanRecord({ stops: [{ unloaded: true }, {}, {}] })),
  buildUnloadScene('per-stop', tuesdayPlan, async (page) => {
    await clickControl(page, 'radio', 'Per stop');
    await clickControl(page, 'checkbox', 'Corner Bakery');
  }),
  buildUnloadScene('stop-menu', unloadingPlan, (page) =>
    clickButton(page, 'Options for Riverside Hotel'),
  ),
  buildUnloadScene('stop-problem', unloadingPlan, (page) =>
    clickButton(page, 'Options for Riverside Hotel', 'Report a problem at this stop', 'Save'),
  ),
  buildUnloadScene('problem', unloadingPlan, async (page) => {
    await clickButton(page, 'Options for Coffee beans');
    await clickControl(page, 'radio', 'Damaged');
    await fillField(page, /^Pieces affected/, '1');
    await fillField(page, 'Note (optional)', 'Bag split in transit');
  }),
  buildUnloadScene('refused', unloadingPlan, async (page) => {
    await clickButton(page, 'Options for Coffee beans');
    await clickControl(page, 'radio', 'Refused');
    await clickButton(page, 'Save');
  }),
  buildUnloadScene('find', unloadingPlan, async (page) => {
    await clickButton(page, 'Find cargo');
    await fillField(page, 'Label, tag or stop', 'pa');
  }),
  buildUnloadScene('other-stop', unloadingPlan, async (page) => {
    await clickButton(page, 'Find cargo');
    await fillField(page, 'Label, tag or stop', 'Paint');
    await page.keyboard.press('Enter');
  }),
  buildUnloadScene('save-failed', unloadingPlan, async (page) => {
    await failStorageWrites(page);
    await clickControl(page, 'checkbox', 'Menu cards');
  }),
  buildUnloadScene('menu', unloadingPlan, (page) => clickButton(page, 'Checklist options')),
  buildUnloadScene('reset', unloadingPlan, (page) =>
    clickButton(page, 'Checklist options', 'Reset checklist'),
  ),
  buildUnloadScene('finished', finishedPlan),
  buildUnloadScene('summary', finishedPlan, (page) => clickButton(page, /^Route finished/)),
  ...buildVariantScenes('route-summary'),
];
