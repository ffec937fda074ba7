import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { setStopUnloaded } from '@/domain/edits/checklist-edits';
import { buildPlanRecord, buildThreeStopPlan, readSamplePlan } from '@test/support/builders';
import { readStoredPlans } from '@test/support/fake-services';
import {
  advanceTime,
  getControl,
  getText,
  pressButton,
  pressControl,
  renderPlan,
  submitText,
} from '@test/support/render-app';

const planAtSecondStop = setStopUnloaded(readSamplePlan('tuesday'), 'tuesday-stop-1', true);

it.each(['stops', 'cargo', 'loading'])('opens with one tap from the %s tab', async (tabName) => {
  await renderPlan(buildThreeStopPlan(), tabName);

  await pressButton('Unload');

  expect(screen.getByText('0 of 3 unloaded')).toBeOnTheScreen();
});

it('highlights the next stop, with its address and notes', async () => {
  await renderPlan(planAtSecondStop, 'unload-checklist');

  expect(getControl('button', 'Riverside Hotel')).toHaveTextContent(
    /2 Quay Street, service yardRing at the kitchen door.*Next stop/,
  );
});

it('lists the items of the next stop only, nearest the door first', async () => {
  await renderPlan(readSamplePlan('tuesday'), 'unload-checklist');

  const itemNames = screen.getAllByRole('checkbox').map((row) => getText(row, 0));

  expect(itemNames).toEqual(['Egg trays × 4', 'Butter × 3', 'Flour sacks × 3']);
});

it('counts only cargo on board in the positions and the weight', async () => {
  await renderPlan(planAtSecondStop, 'unload-checklist');

  await pressControl('checkbox', 'Wine glasses × 6');

  expect(screen.getByText('No. 10 · at the door')).toBeOnTheScreen();
  expect(screen.getByText('No. 9 · behind 1 item · 32 kg')).toBeOnTheScreen();
  expect(screen.getByText('610 kg on board')).toBeOnTheScreen();
});

it('keeps a finished stop open and opens the next one below it', async () => {
  await renderPlan(buildThreeStopPlan(), 'unload-checklist');

  await pressControl('checkbox', 'Box A');

  expect(getControl('checkbox', 'Box A')).toBeChecked();
  expect(getControl('checkbox', 'Box B')).not.toBeChecked();
});

it('announces a tick', async () => {
  await renderPlan(buildThreeStopPlan(), 'unload-checklist');

  await pressControl('checkbox', 'Box A');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Box A unloaded');
});

it('keeps the ticks when the mode changes', async () => {
  await renderPlan(buildThreeStopPlan(), 'unload-checklist');

  await pressControl('checkbox', 'Box A');
  await pressControl('radio', 'Per stop');

  expect(getControl('checkbox', 'A')).toBeChecked();
});

it('withdraws a tick whose write fails', async () => {
  const services = await renderPlan(buildThreeStopPlan(), 'unload-checklist');
  services.storage.failNextCall();

  await pressControl('checkbox', 'Box A');

  expect(getControl('checkbox', 'Box A')).not.toBeChecked();
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
});

it('stores all of fifty quick ticks on slow storage', async () => {
  const items = Array.from({ length: 50 }, (_, index) => ({ label: `P${index}` }));
  const services = await renderPlan(buildPlanRecord({ stops: [{ items }] }), 'unload-checklist');
  services.storage.interceptCall = () => new Promise((resolve) => setTimeout(resolve, 200));

  await pressButton('Find cargo');
  for (const { label } of items) await submitText('Label, tag or stop', label);
  await advanceTime(11_000);

  expect(readStoredPlans(services)[0]?.cargo.filter((item) => item.unloaded)).toHaveLength(50);
});

describe('undo of a stop tick', () => {
  beforeEach(async () => {
    await renderPlan(readSamplePlan('tuesday'), 'unload-checklist');
    await pressControl('checkbox', 'Butter × 3');
    await pressButton('Options for Corner Bakery');
    await pressButton('Tick the whole stop');
  });

  it('keeps the ticks that were made before', async () => {
    await pressButton('Undo');

    expect(screen.getByText('1 of 14 unloaded')).toBeOnTheScreen();
  });

  it('is withdrawn by a later edit', async () => {
    await pressControl('checkbox', 'Wine glasses × 6');

    expect(screen.queryByText('Undo')).toBeNull();
  });
});

it('resets after a confirmation', async () => {
  await renderPlan(planAtSecondStop, 'unload-checklist');

  await pressButton('Checklist options');
  await pressButton('Reset checklist');
  await pressButton('Reset');

  expect(screen.getByText('0 of 14 unloaded')).toBeOnTheScreen();
});

it('counts stops on a route without cargo', async () => {
  await renderPlan(buildPlanRecord({ stops: [{ name: 'A' }, { name: 'B' }] }), 'unload-checklist');

  await pressControl('checkbox', 'A');

  expect(screen.getByText('1 of 2 visited')).toBeOnTheScreen();
});
