import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { buildThreeStopPlan } from '@test/support/builders';
import { getControl, pressButton, pressControl, renderPlan } from '@test/support/render-app';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

it('advances to the next item, and counts the weight so far', async () => {
  await renderPlan(buildThreeStopPlan(), 'loading');

  await pressButton('Start loading');
  await pressButton('Loaded');

  expect(screen.getByTestId('next-item')).toHaveTextContent(/Load next · 2 of 3Box BStop 2 · B/);
  expect(screen.getByText('1 of 3 loaded')).toBeOnTheScreen();
  expect(screen.getByText('10 of 30 kg')).toBeOnTheScreen();
});

it('accepts ticks in any order', async () => {
  await renderPlan(buildThreeStopPlan(), 'load-checklist');

  await pressControl('checkbox', 'Box A');

  expect(getControl('checkbox', 'Box A')).toBeChecked();
  expect(screen.getByTestId('next-item')).toHaveTextContent(/Box C/);
});

it('skips an item that is marked not loaded, and shows its reason', async () => {
  await renderPlan(buildThreeStopPlan(), 'load-checklist');

  await pressButton('Not loaded');
  await pressControl('radio', 'Out of stock');

  expect(getControl('button', 'Box C')).toHaveTextContent(/Not loaded: out of stock/);
  expect(screen.getByTestId('next-item')).toHaveTextContent(/Box B/);
});

it('clears a not-loaded mark', async () => {
  await renderPlan(
    buildThreeStopPlan({}, { C: { notLoadedReason: 'cancelled' } }),
    'load-checklist',
  );

  await pressButton('Box C');
  await pressButton('Clear this mark');

  expect(getControl('checkbox', 'Box C')).not.toBeChecked();
});

it('marks all as loaded until that is undone', async () => {
  await renderPlan(buildThreeStopPlan({}, { C: { loaded: true } }), 'load-checklist');

  await pressButton('Checklist options');
  await pressButton('Mark all as loaded');
  expect(screen.getByText('All on board')).toBeOnTheScreen();
  await pressButton('Undo');

  expect(screen.getByText('1 of 3 loaded')).toBeOnTheScreen();
});

it('resets after a confirmation', async () => {
  await renderPlan(buildThreeStopPlan({}, { C: { loaded: true } }), 'load-checklist');

  await pressButton('Checklist options');
  await pressButton('Reset checklist');
  await pressButton('Reset');

  expect(screen.getByText('0 of 3 loaded')).toBeOnTheScreen();
});

it('closes with a summary of what stayed behind', async () => {
  await renderPlan(
    buildThreeStopPlan({}, { B: { notLoadedReason: 'did-not-fit' } }),
    'load-checklist',
  );

  await pressButton('Loaded');
  await pressButton('Loaded');
  expect(screen.getByText('1 item stayed behind')).toBeOnTheScreen();
  await pressButton('Summary');

  expect(screen.getByText(/Not loaded: did not fit/)).toBeOnTheScreen();
});

it.each([
  ['load-checklist', true],
  ['unload-checklist', true],
  ['loading', false],
])('on the %s route, keeps the screen awake: %s', async (routeName, expected) => {
  jest.mocked(useKeepAwake).mockClear();

  await renderPlan(buildThreeStopPlan(), routeName);

  expect(jest.mocked(useKeepAwake).mock.calls.length > 0).toBe(expected);
});
