import { screen } from '@testing-library/react-native';

import { buildThreeStopPlan, readSamplePlan } from '@test/support/builders';
import { getControl, pressButton, pressControl, renderApp } from '@test/support/render-app';

it('unloads every item of a stop that is ticked in per-stop mode', async () => {
  await renderApp({ plans: [readSamplePlan('tuesday')], url: '/plan/tuesday/stops' });

  await pressButton('Unload');
  await pressControl('radio', 'Per stop');
  await pressControl('checkbox', 'Corner Bakery');

  for (const itemName of ['Egg trays × 4', 'Butter × 3', 'Flour sacks × 3']) {
    expect(getControl('button', itemName)).toHaveTextContent(/· unloaded ·/);
  }
  expect(screen.getByText('3 of 14 unloaded')).toBeOnTheScreen();
});

it('duplicates a partly unloaded plan with its stops and cargo, and no progress', async () => {
  await renderApp({ plans: [buildThreeStopPlan({ name: 'Monday' }, { A: { unloaded: true } })] });

  await pressButton('Options for Monday');
  await pressButton('Duplicate');

  expect(getControl('button', 'Monday')).toHaveTextContent(/1 of 3 unloaded/);
  expect(getControl('button', 'Monday (copy)')).toHaveTextContent(
    /Stops3Items3Weight30 kg0 of 3 unloaded/,
  );
});
