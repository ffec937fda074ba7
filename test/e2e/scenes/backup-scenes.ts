import type { Page } from '@playwright/test';

import { markAllLoaded } from '@/domain/edits/checklist-edits';
import type { PlanRecord } from '@/domain/model';
import { buildBackupText, editSampleBackup, SAMPLE_BACKUP } from '@test/support/backup-files';
import {
  clickButton,
  failStorageWrites,
  locateControl,
  locateText,
  pickFile,
} from '@test/support/browser';
import { readFixture, readSamplePlan } from '@test/support/builders';
import { generatePlan } from '@test/support/generated-plans';

import type { Scene } from './scene';
import {
  finishedPlan,
  largestPlan,
  loadedPlan,
  longestTextPlan,
  tuesdayPlan,
  unloadingPlan,
} from './scene-plans';

const FILE_NAME = 'cargo-plan-backup-2027-01-05.json';
const plans = [unloadingPlan, readSamplePlan('custom'), generatePlan(3, 12, 38)];
const manyPlans = Array.from({ length: 25 }, (_, seed) => generatePlan(seed, 6, 15));

function setUpdatedAt(record: PlanRecord, updatedAt: string): PlanRecord {
  return { ...record, plan: { ...record.plan, updatedAt } };
}

/** Picks a file, then clicks each button in turn. */
function importFile(content: string, ...buttonNames: string[]) {
  return async (page: Page) => {
    await pickFile(page, 'Import backup', FILE_NAME, content);
    await locateControl(page, 'button', /^(Merge|Choose another file)$/).waitFor();
    await clickButton(page, ...buttonNames);
  };
}

/** Starts a long operation and drops the timer of its first yield, so that its progress stays visible. */
async function suspendOperation(page: Page, startOperation: () => Promise<void>) {
  const restoreTimers = await page.evaluateHandle(() => {
    const { setTimeout } = window;
    window.setTimeout = new Proxy(setTimeout, {
      apply: (target, _this, args) => (args[1] === 0 ? 0 : Reflect.apply(target, window, args)),
    });
    return () => void (window.setTimeout = setTimeout);
  });
  await startOperation();
  await page.locator('[aria-valuenow]:not([aria-valuenow="0"])').waitFor();
  await restoreTimers.evaluate((restore) => restore());
}

const scenes: Scene[] = [
  { name: 'backup-settings-empty', plans: [] },
  {
    name: 'backup-export-progress',
    plans: manyPlans,
    interact: async (page) => {
      await locateText(page, '25 plans on this phone').waitFor();
      await suspendOperation(page, () => clickButton(page, 'Export backup'));
    },
  },
  {
    name: 'backup-export-omitted',
    storageEntries: [['plan:corrupt', '{"plan":']],
    interact: (page) => clickButton(page, 'Export backup'),
  },
  {
    name: 'backup-export-failed',
    interact: async (page) => {
      await page.evaluate(() => {
        URL.createObjectURL = () => {
          throw new Error('No space left on device');
        };
      });
      await clickButton(page, 'Export backup');
    },
  },
  {
    name: 'backup-reading',
    interact: (page) =>
      suspendOperation(page, () =>
        pickFile(page, 'Import backup', FILE_NAME, buildBackupText(manyPlans)),
      ),
  },
  { name: 'backup-preview-typical', interact: importFile(SAMPLE_BACKUP) },
  { name: 'backup-preview-empty-phone', plans: [], url: '/', interact: importFile(SAMPLE_BACKUP) },
  {
    name: 'backup-preview-longest',
    plans: [longestTextPlan],
    interact: importFile(buildBackupText([longestTextPlan, largestPlan, ...manyPlans])),
  },
  { name: 'backup-replace-confirmation', interact: importFile(SAMPLE_BACKUP, 'Replace all') },
  {
    name: 'backup-writing',
    interact: async (page) => {
      await importFile(buildBackupText(manyPlans))(page);
      await suspendOperation(page, () => clickButton(page, 'Merge'));
    },
  },
  {
    name: 'backup-write-failed',
    interact: async (page) => {
      await failStorageWrites(page);
      await importFile(SAMPLE_BACKUP, 'Merge')(page);
    },
  },
  { name: 'backup-result-merged', interact: importFile(SAMPLE_BACKUP, 'Merge') },
  { name: 'backup-result-updated', interact: importFile(buildBackupText([loadedPlan]), 'Update') },
  {
    name: 'backup-update-newer-file',
    plans: [tuesdayPlan],
    interact: importFile(buildBackupText([setUpdatedAt(loadedPlan, '2027-01-08T06:25:00.000Z')])),
  },
  {
    name: 'backup-update-local-marks',
    plans: [setUpdatedAt(finishedPlan, '2027-01-08T14:05:00.000Z')],
    interact: importFile(buildBackupText([unloadingPlan])),
  },
  {
    name: 'backup-update-longest',
    plans: [markAllLoaded(longestTextPlan)],
    interact: importFile(buildBackupText([longestTextPlan])),
  },
  { name: 'backup-refused-version', interact: importFile(editSampleBackup('version', 99)) },
  {
    name: 'backup-refused-record',
    interact: importFile(editSampleBackup('plans.0.cargo.3.quantity', 0)),
  },
  {
    name: 'backup-refused-spreadsheet',
    interact: (page) =>
      pickFile(page, 'Import backup', 'friday.csv', readFixture('route-sheets/clean.csv')),
  },
];

export const BACKUP_SCENES: Scene[] = scenes.map((scene) => ({
  url: '/settings',
  plans,
  ...scene,
}));
