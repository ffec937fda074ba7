import { moveCargoItem } from '@/domain/edits/order-edits';
import type { PlanRecord } from '@/domain/model';
import { clickButton } from '@test/support/browser';
import { buildPlanRecord, getItem } from '@test/support/builders';

import { buildVariantScenes } from './planning-scenes';
import type { Scene } from './scene';
import { finishedPlan, tuesdayPlan } from './scene-plans';

function buildShareScene(state: string, record: PlanRecord, interact?: Scene['interact']): Scene {
  return {
    name: `share-${state}`,
    plans: [record],
    url: `/plan/${record.plan.id}/share`,
    interact,
  };
}

export const SHARE_SCENES: Scene[] = [
  ...buildVariantScenes('share'),
  buildShareScene('stops-only', buildPlanRecord({ stops: [{}, {}, {}] })),
  buildShareScene('blocked', moveCargoItem(tuesdayPlan, getItem(tuesdayPlan, 'Linen cages').id, 2)),
  buildShareScene('finished', finishedPlan),
  buildShareScene('preparing', tuesdayPlan, async (page) => {
    // The request for the sheet's fonts stays pending.
    await page.route('**/*.ttf', () => undefined);
    await clickButton(page, 'Print');
  }),
  buildShareScene('failed', tuesdayPlan, async (page) => {
    await page.evaluate(() => {
      URL.createObjectURL = () => {
        throw new Error('No space left on device');
      };
    });
    await clickButton(page, 'Export spreadsheet');
  }),
];
