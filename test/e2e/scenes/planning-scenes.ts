import { addCargoItems } from '@/domain/edits/cargo-edits';
import { moveCargoItem } from '@/domain/edits/order-edits';
import { moveStop } from '@/domain/edits/stop-edits';
import { clickButton, failStorageWrites, fillField } from '@test/support/browser';
import {
  buildCargoDetails,
  createEditContext,
  getItem,
  readSamplePlan,
} from '@test/support/builders';

import type { Scene } from './scene';
import { largestPlan, longestTextPlan, tuesdayPlan } from './scene-plans';

const plans = [tuesdayPlan, readSamplePlan('empty'), largestPlan, longestTextPlan];
const customPlan = moveCargoItem(tuesdayPlan, getItem(tuesdayPlan, 'Linen cages').id, 2);
const outdatedPlan = addCargoItems(
  moveStop(customPlan, 'tuesday-stop-1', 2),
  [buildCargoDetails({ stopId: 'tuesday-stop-5' })],
  createEditContext(),
);

const PLAN_VARIANTS = { typical: 'tuesday', empty: 'empty', limits: 'largest', longest: 'longest' };

/** One scene of `routeName` for each of the typical, empty, largest and longest-text plans. */
export function buildVariantScenes(routeName: string): Scene[] {
  return Object.entries(PLAN_VARIANTS).map(([variant, planId]) => ({
    name: `${routeName}-${variant}`,
    plans,
    url: `/plan/${planId}/${routeName}`,
  }));
}

function buildClickScene(name: string, url: string, ...buttonNames: (string | RegExp)[]): Scene {
  return { name, plans, url, interact: (page) => clickButton(page, ...buttonNames) };
}

const EDITOR_SCENES: Scene[] = [
  buildClickScene('plan-editor-new', '/plan/new'),
  buildClickScene('plan-editor-invalid', '/plan/new', 'Save'),
  buildClickScene('plan-editor-longest', '/plan/longest/edit'),
  {
    name: 'plan-editor-save-failed',
    url: '/plan/new',
    interact: async (page) => {
      await fillField(page, 'Name', 'Friday route');
      await failStorageWrites(page);
      await clickButton(page, 'Save');
    },
  },
  {
    name: 'plan-editor-discard',
    interact: async (page) => {
      await clickButton(page, 'Create plan');
      await fillField(page, 'Name', 'Friday route');
      await clickButton(page, 'Cancel');
    },
  },
  buildClickScene('stop-editor-first', '/plan/empty/cargo', 'Add cargo'),
  buildClickScene('stop-editor-typical', '/plan/tuesday/stops', 'Riverside Hotel'),
  buildClickScene('stop-editor-longest', '/plan/longest/stop-editor?stopId=stop-1'),
  buildClickScene(
    'stop-editor-move-cargo',
    '/plan/tuesday/stops',
    'Riverside Hotel',
    /^Move cargo/,
  ),
  {
    name: 'stop-editor-suggestions',
    plans,
    url: '/plan/empty/stop-editor',
    interact: (page) => fillField(page, 'Name', 'river'),
  },
  buildClickScene('cargo-editor-new', '/plan/tuesday/cargo', 'Add cargo'),
  buildClickScene('cargo-editor-typical', '/plan/tuesday/cargo', 'Egg trays'),
  buildClickScene('cargo-editor-longest', '/plan/longest/cargo-editor?itemId=item-1'),
  buildClickScene('cargo-editor-stop-picker', '/plan/tuesday/cargo-editor', /^Stop: /),
  buildClickScene('cargo-editor-stop-picker-limits', '/plan/largest/cargo-editor', /^Stop: /),
  {
    name: 'cargo-editor-invalid',
    plans,
    url: '/plan/tuesday/cargo-editor',
    interact: async (page) => {
      await fillField(page, 'Unit weight', '1,250');
      await fillField(page, 'Quantity', '0');
      await fillField(page, 'Length', '20000');
      await clickButton(page, 'Save');
    },
  },
  {
    name: 'cargo-editor-suggestions',
    plans,
    url: '/plan/tuesday/cargo-editor',
    interact: (page) => fillField(page, 'Label', 'wine'),
  },
];

export const PLANNING_SCENES: Scene[] = [
  ...['stops', 'cargo', 'loading'].flatMap(buildVariantScenes),
  buildClickScene('stops-reversed', '/plan/tuesday/stops', 'Reverse'),
  buildClickScene('stops-full', '/plan/largest/stops', 'Add stop'),
  buildClickScene('cargo-full', '/plan/largest/cargo', 'Add cargo'),
  { name: 'loading-custom', plans: [customPlan], url: '/plan/tuesday/loading' },
  { name: 'loading-notices', plans: [outdatedPlan], url: '/plan/tuesday/loading' },
  {
    name: 'loading-pounds',
    plans,
    settings: { unitSystem: 'imperial' },
    url: '/plan/tuesday/loading',
  },
  {
    ...buildClickScene('loading-recalculate', '/plan/tuesday/loading', 'Recalculate'),
    plans: [customPlan],
  },
  buildClickScene('loading-rules', '/plan/tuesday/loading', 'How this order works'),
  buildClickScene('loading-row-menu', '/plan/tuesday/loading', 'Fence panels'),
  buildClickScene('loading-move', '/plan/tuesday/loading', 'Fence panels', 'Move to position…'),
  ...EDITOR_SCENES,
];
