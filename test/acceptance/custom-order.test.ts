import { screen } from '@testing-library/react-native';

import { buildThreeStopPlan, readSamplePlan } from '@test/support/builders';
import { listRowNames, pressButton, renderApp, restartApp } from '@test/support/render-app';

it('keeps a manual move and its banner after a restart', async () => {
  const services = await renderApp({ plans: [buildThreeStopPlan()], url: '/plan/abc/loading' });

  await pressButton('Move Box A up');
  await restartApp(services, '/plan/abc/loading');

  expect(listRowNames('loading-row')).toEqual(['1. Box C', '2. Box A', '3. Box B']);
  expect(screen.getByText('Custom order')).toBeOnTheScreen();
});

it('restores the recommended order and removes the banner when Recalculate is confirmed', async () => {
  await renderApp({ plans: [readSamplePlan('custom')], url: '/plan/custom/loading' });

  await pressButton('Recalculate');
  expect(screen.getByText('Recalculate the order?')).toBeOnTheScreen();
  await pressButton('Recalculate');

  expect(listRowNames('loading-row')).toEqual(['1. Books', '2. Piano']);
  expect(screen.queryByText('Custom order')).toBeNull();
});
