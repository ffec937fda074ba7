import { screen } from '@testing-library/react-native';

import { markAllLoaded, markItemNotLoaded, setItemLoaded } from '@/domain/edits/checklist-edits';
import type { PlanRecord } from '@/domain/model';
import { buildBackupText } from '@test/support/backup-files';
import { buildThreeStopPlan, getItem, readSamplePlan } from '@test/support/builders';
import { readStoredPlans } from '@test/support/fake-services';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '@test/support/render-app';

const plan = buildThreeStopPlan();

async function previewUpdate(local: PlanRecord, incoming: PlanRecord) {
  const { files } = await renderApp({ plans: [local], url: '/settings' });
  files.setNextPick('plan.json', buildBackupText([incoming]));
  await pressButton('Import backup');
  // The second pass lays out the list.
  await advanceTime();
}

it('shows both update times, and marks the newer one', async () => {
  await previewUpdate(plan, buildThreeStopPlan({ updatedAt: '2027-01-07T14:05:00.000Z' }));

  expect(screen.getByTestId('incoming-version')).toHaveTextContent(/Jan 7, 2027, 2:05 PM.*Newer/);
  expect(screen.getByTestId('local-version')).toHaveTextContent(/Jan 5, 2027, 6:00 AM.*unloaded$/);
});

it('marks the local version when the file is older', async () => {
  await previewUpdate(buildThreeStopPlan({ updatedAt: '2027-01-07T14:05:00.000Z' }), plan);

  expect(screen.getByTestId('local-version')).toHaveTextContent(/Newer/);
  expect(screen.getByTestId('incoming-version')).not.toHaveTextContent(/Newer/);
});

it('offers Update beside Merge and Replace all', async () => {
  await previewUpdate(plan, plan);

  expect(screen.getAllByLabelText(/^(Update|Merge|Replace all)$/)).toHaveLength(3);
});

it('lists the ticks and problems that the file lacks', async () => {
  const tickedPlan = setItemLoaded(plan, getItem(plan, 'Box C').id, true);
  const localPlan = markItemNotLoaded(tickedPlan, getItem(plan, 'Box A').id, 'did-not-fit');

  await previewUpdate(localPlan, plan);

  const [firstRow, secondRow] = screen.getAllByTestId('preview-row');
  expect(screen.getByText('The file lacks 1 tick and 1 problem')).toBeOnTheScreen();
  expect(firstRow).toHaveTextContent(/Box ANot loaded: did not fit$/);
  expect(secondRow).toHaveTextContent(/Box CTicked loaded$/);
});

it('says so when the file has every local tick', async () => {
  await previewUpdate(setItemLoaded(plan, getItem(plan, 'Box C').id, true), markAllLoaded(plan));

  expect(screen.getByText('Updating loses no ticks or problems')).toBeOnTheScreen();
});

it('carries a plan to another phone and back, with its custom order and new ticks', async () => {
  const planner = await renderApp({ plans: [readSamplePlan('custom')], url: '/plan/custom/share' });
  await pressButton('Send to another phone');

  screen.unmount();
  const loader = await renderApp();
  loader.files.setNextPick('plan.json', planner.files.sharedFiles[0]?.content ?? '');
  await pressButton('Import backup');
  await pressButton('Merge');
  await restartApp(loader, '/plan/custom/load-checklist');
  await pressControl('checkbox', /Piano/);
  await restartApp(loader, '/plan/custom/share');
  await pressButton('Send to another phone');

  await restartApp(planner, '/settings');
  planner.files.setNextPick('plan.json', loader.files.sharedFiles[0]?.content ?? '');
  await pressButton('Import backup');
  await pressButton('Update');

  const [updatedPlan, archivedCopy] = readStoredPlans(planner);
  expect([updatedPlan]).toEqual(readStoredPlans(loader));
  expect(updatedPlan?.cargo).toMatchObject([
    { label: 'Piano', loadIndex: 1, loaded: true },
    { label: 'Books', loadIndex: 2, loaded: false },
  ]);
  expect(archivedCopy?.plan).toMatchObject({ name: 'Piano first (before update)', archived: true });
});
