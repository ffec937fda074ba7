import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildPlanRecord, buildThreeStopPlan, readSamplePlan } from '@test/support/builders';
import { generatePlan } from '@test/support/generated-plans';
import {
  advanceTime,
  enterText,
  getControl,
  listRowNames,
  pressButton,
  pressControl,
  renderApp,
  renderPlan,
} from '@test/support/render-app';

it('adds several stops in a row, in order', async () => {
  await renderPlan(buildPlanRecord(), 'stops');

  await pressButton('Add stop');
  await enterText('Name', 'Bakery');
  await pressButton('Save and add another');
  await enterText('Name', 'Hotel');
  await pressButton('Save');

  expect(listRowNames('stop-row')).toEqual(['Stop 1, Bakery', 'Stop 2, Hotel']);
});

it('shows an edited address in the list', async () => {
  await renderPlan(buildThreeStopPlan(), 'stops');

  await pressButton('B');
  await enterText('Address (optional)', '2 Quay Street');
  await pressButton('Save');

  expect(getControl('button', 'B')).toHaveTextContent(/2 Quay Street1 item · 10 kg/);
});

it('refuses an address over 1,000 characters', async () => {
  await renderPlan(buildThreeStopPlan(), 'stop-editor?stopId=A');

  await enterText('Address (optional)', 'x'.repeat(1_001));
  await pressButton('Save');

  expect(screen.getByText('Must be 1,000 characters or fewer')).toBeOnTheScreen();
});

it('fills in the address and notes of a stop from an earlier plan', async () => {
  await renderApp({
    plans: [readSamplePlan('tuesday'), readSamplePlan('empty')],
    url: '/plan/empty/stop-editor',
  });

  await enterText('Name', 'river');
  await pressButton('Riverside Hotel');

  expect(screen.getByLabelText('Address (optional)')).toHaveDisplayValue(
    '2 Quay Street, service yard',
  );
  expect(screen.getByLabelText('Notes (optional)')).toHaveDisplayValue('Ring at the kitchen door');
});

it('blocks deleting a stop that has cargo, and shows the count', async () => {
  await renderPlan(readSamplePlan('tuesday'), 'stop-editor?stopId=tuesday-stop-2');

  expect(getControl('button', 'Delete stop')).toBeDisabled();
  expect(screen.getByText('4 items at this stop')).toBeOnTheScreen();
});

it('deletes a stop after its cargo is moved to another', async () => {
  await renderPlan(buildThreeStopPlan(), 'stops');

  await pressButton('A');
  await pressButton('Move cargo to another stop');
  await pressControl('radio', 'C');
  await pressButton('Delete stop');

  expect(listRowNames('stop-row')).toEqual(['Stop 1, B', 'Stop 2, C']);
  expect(getControl('button', 'C')).toHaveTextContent(/2 items/);
});

it('moves a stop with an accessibility action, and reports the new loading order', async () => {
  await renderPlan(buildThreeStopPlan(), 'stops');

  await fireEventAsync(getControl('button', /^Reorder A/), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });
  await advanceTime();

  expect(listRowNames('stop-row')).toEqual(['Stop 1, B', 'Stop 2, A', 'Stop 3, C']);
  expect(screen.getByText('Loading order updated')).toBeOnTheScreen();
});

it('reverses the stops until that is undone', async () => {
  await renderPlan(buildThreeStopPlan(), 'stops');

  await pressButton('Reverse');
  expect(listRowNames('stop-row')).toEqual(['Stop 1, C', 'Stop 2, B', 'Stop 3, A']);
  await pressButton('Undo');

  expect(listRowNames('stop-row')).toEqual(['Stop 1, A', 'Stop 2, B', 'Stop 3, C']);
});

it('explains the limit instead of opening the editor for a 101st stop', async () => {
  await renderPlan(generatePlan(1, 100, 0), 'stops');

  await pressButton('Add stop');

  expect(screen.getByText(/A plan holds up to 100 stops/)).toBeOnTheScreen();
});
