import { clickButton, fillField } from '@test/support/browser';
import { readSamplePlan } from '@test/support/builders';
import { generatePlan } from '@test/support/generated-plans';

import type { Scene } from './scene';
import { largestPlan, longestTextPlan, unloadingPlan } from './scene-plans';

const SEARCH_LABEL = 'Search plans, stops, cargo';
const archivedPlan = readSamplePlan('done');
const plans = [
  unloadingPlan,
  generatePlan(3, 12, 38, { name: 'Harbour restaurants' }),
  readSamplePlan('accents'),
  readSamplePlan('custom'),
  archivedPlan,
];
const storageEntries = [['plan:corrupt', '{"plan":'] as const];

export const APP_SCENES: Scene[] = [
  { name: 'plan-list-empty' },
  { name: 'plan-list-typical', plans },
  {
    name: 'plan-list-longest',
    plans: [longestTextPlan, largestPlan, archivedPlan],
    settings: { showArchived: true },
  },
  { name: 'plan-list-search', plans, interact: (page) => fillField(page, SEARCH_LABEL, 'mill') },
  {
    name: 'plan-list-no-matches',
    plans,
    interact: (page) => fillField(page, SEARCH_LABEL, 'chairs'),
  },
  { name: 'plan-list-all-archived', plans: [archivedPlan] },
  { name: 'plan-list-unreadable', plans, storageEntries },
  { name: 'plan-list-sort', plans, interact: (page) => clickButton(page, /^Sort:/) },
  {
    name: 'plan-list-menu',
    plans,
    interact: (page) => clickButton(page, 'Options for Tuesday route'),
  },
  {
    name: 'plan-list-delete',
    plans,
    interact: (page) => clickButton(page, 'Options for Tuesday route', 'Delete'),
  },
  {
    name: 'plan-list-storage-failed',
    interact: async (page) => {
      await page.addInitScript(() => {
        Storage.prototype.key = () => {
          throw new Error('Injected storage failure');
        };
      });
      await page.reload();
      await page.getByText('Could not open your plans').waitFor();
    },
  },
  { name: 'plan-not-found', url: '/plan/unknown/stops' },
  { name: 'plan-unreadable', storageEntries, url: '/plan/corrupt/stops' },
  { name: 'route-not-found', url: '/unknown' },
  { name: 'settings', plans, url: '/settings' },
  { name: 'settings-about', url: '/settings/about' },
];
