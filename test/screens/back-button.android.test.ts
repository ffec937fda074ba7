import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildThreeStopPlan } from '@test/support/builders';
import { advanceTime, enterText, pressButton, renderApp } from '@test/support/render-app';

async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

beforeEach(async () => {
  await renderApp({ plans: [buildThreeStopPlan({ name: 'Monday' })] });
  await pressButton('Monday');
});

it('closes a sheet before it leaves the screen', async () => {
  await pressButton('Plan options');

  await pressHardwareBack();
  expect(screen.getByText('In unload order')).toBeOnTheScreen();
  await pressHardwareBack();

  expect(screen.getByText('Stowline')).toBeOnTheScreen();
});

it('asks before discarding a changed form', async () => {
  await pressButton('Add stop');
  await enterText('Name', 'D');

  await pressHardwareBack();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('cancels a dialog', async () => {
  await pressButton('Plan options');
  await pressButton('Delete');

  await pressHardwareBack();

  expect(screen.getByText('In unload order')).toBeOnTheScreen();
});
