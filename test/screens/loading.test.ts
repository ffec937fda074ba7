import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { moveCargoItem } from '@/domain/edits/order-edits';
import { buildThreeStopPlan, readSamplePlan } from '@test/support/builders';
import {
  enterText,
  getControl,
  listRowNames,
  pressButton,
  pressControl,
  renderPlan,
  restartApp,
} from '@test/support/render-app';

const RECOMMENDED_ROWS = ['1. Box C', '2. Box B', '3. Box A'];

it('labels both ends of the sequence and shows the disclaimer', async () => {
  await renderPlan(buildThreeStopPlan(), 'loading');

  expect(screen.getByText('1 = load first / deepest')).toBeOnTheScreen();
  expect(screen.getByText('3 = load last / nearest door')).toBeOnTheScreen();
  expect(screen.getByText('Does not check 3D fit, axle loads or legal limits.')).toBeOnTheScreen();
});

it('explains the three rules', async () => {
  await renderPlan(buildThreeStopPlan(), 'loading');

  await pressButton('How this order works');

  expect(getControl('dialog', 'How this order works')).toHaveTextContent(
    /last stop loads first.*Fragile cargo loads later.*Heavy before light/,
  );
});

it('warns on the blocked row only', async () => {
  await renderPlan(readSamplePlan('custom'), 'loading');

  expect(getControl('button', 'Piano')).toHaveTextContent(/Behind 1 item for a later stop/);
  expect(getControl('button', 'Books')).not.toHaveTextContent(/Behind/);
});

it('announces a move', async () => {
  await renderPlan(buildThreeStopPlan(), 'loading');

  await pressButton('Move Box C down');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Box C moved to number 2 of 3',
  );
});

it('withdraws a move whose write fails', async () => {
  const services = await renderPlan(buildThreeStopPlan(), 'loading');
  services.storage.failNextCall();

  await pressButton('Move Box C down');

  expect(listRowNames('loading-row')).toEqual(RECOMMENDED_ROWS);
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
});

describe('move to position', () => {
  async function moveLastRowTo(position: string) {
    await renderPlan(buildThreeStopPlan(), 'loading');
    await pressButton('Box A');
    await pressButton('Move to position…');
    await enterText(/^Position/, position);
    await pressButton('Move');
  }

  it('moves the row', async () => {
    await moveLastRowTo('1');

    expect(listRowNames('loading-row')).toEqual(['1. Box A', '2. Box C', '3. Box B']);
  });

  it('refuses a position past the end', async () => {
    await moveLastRowTo('4');

    expect(screen.getByText('Must be a whole number from 1 to 3')).toBeOnTheScreen();
  });
});

it('keeps the custom order when Recalculate is cancelled', async () => {
  await renderPlan(readSamplePlan('custom'), 'loading');

  await pressButton('Recalculate');
  await pressButton('Cancel');

  expect(listRowNames('loading-row')).toEqual(['1. Piano', '2. Books']);
});

describe('Fix', () => {
  it('makes every item reachable until that is undone', async () => {
    await renderPlan(readSamplePlan('custom'), 'loading');

    await pressButton('Fix');
    expect(screen.getByText('Every item is reachable')).toBeOnTheScreen();
    await pressButton('Undo');

    expect(listRowNames('loading-row')).toEqual(['1. Piano', '2. Books']);
  });

  it('asks first once loading has started', async () => {
    await renderPlan(
      moveCargoItem(buildThreeStopPlan({}, { A: { loaded: true } }), 'Box A', 1),
      'loading',
    );

    await pressButton('Fix');
    expect(screen.getByText('Fix the order?')).toBeOnTheScreen();
    await pressButton('Fix');

    expect(listRowNames('loading-row')).toEqual(RECOMMENDED_ROWS);
  });
});

describe('notices of a custom order', () => {
  it('reports new cargo, also after a restart', async () => {
    const services = await renderPlan(buildThreeStopPlan({ orderMode: 'custom' }), 'cargo');

    await pressButton('Add cargo for C');
    await enterText('Label', 'Piano');
    await pressButton('Save');
    await restartApp(services, '/plan/abc/loading');

    expect(listRowNames('loading-row')).toEqual([...RECOMMENDED_ROWS, '4. Piano']);
    expect(screen.getByText('New cargo was added at the end')).toBeOnTheScreen();
  });

  it('reports moved stops until it is dismissed', async () => {
    const services = await renderPlan(buildThreeStopPlan({ orderMode: 'custom' }), 'loading');

    await pressControl('tab', 'Stops');
    await pressButton('Reverse');
    await pressControl('tab', 'Loading');
    await pressButton('Dismiss: Order may be outdated');
    await restartApp(services, '/plan/abc/loading');

    expect(screen.queryByText('Order may be outdated')).toBeNull();
  });
});
