import { screen, within } from '@testing-library/react-native';

import { buildPlanRecord } from '@test/support/builders';
import {
  enterText,
  getControl,
  listRowNames,
  pressButton,
  pressControl,
  renderApp,
} from '@test/support/render-app';

async function fillCargoForm(label: string, unitWeight: string) {
  await pressButton('Add cargo');
  await enterText('Label', label);
  await enterText('Unit weight', unitWeight);
}

it('shows the empty state on a fresh install', async () => {
  await renderApp();

  expect(screen.getByText('No plans yet')).toBeOnTheScreen();
  expect(listRowNames('plan-card')).toEqual([]);
});

it('lists a new plan with its vehicle, 0 stops and 0 kg', async () => {
  await renderApp();

  await pressButton('Create plan');
  await enterText('Name', 'Tuesday route');
  await enterText('Vehicle (optional)', 'Van 2');
  await pressButton('Save');
  await pressButton('Back');

  const card = getControl('button', 'Tuesday route');
  expect(card).toHaveTextContent(/Van 2.*Stops0Items0Weight0 kg/);
});

it('loads the cargo of stops A, B and C in the order C, B, A', async () => {
  const plan = buildPlanRecord({ id: 'abc', stops: [{ name: 'A' }, { name: 'B' }, { name: 'C' }] });
  await renderApp({ plans: [plan], url: '/plan/abc/cargo' });

  for (const stopName of ['A', 'B', 'C']) {
    await fillCargoForm(`Box ${stopName}`, '10');
    await pressButton(/^Stop: /);
    await pressControl('radio', stopName);
    await pressButton('Save');
  }
  await pressControl('tab', 'Loading');

  expect(listRowNames('loading-row')).toEqual(['1. Box C', '2. Box B', '3. Box A']);
});

it('loads a heavy fragile item after a light non-fragile item, and says why', async () => {
  const plan = buildPlanRecord({ id: 'one', stops: [{ name: 'A' }] });
  await renderApp({ plans: [plan], url: '/plan/one/cargo' });

  await fillCargoForm('Mirror', '50');
  await pressControl('switch', 'Fragile');
  await pressButton('Save');
  await fillCargoForm('Towels', '5');
  await pressButton('Save');
  await pressControl('tab', 'Loading');

  expect(listRowNames('loading-row')).toEqual(['1. Towels', '2. Mirror']);
  const fragileRow = within(getControl('button', 'Mirror'));
  expect(fragileRow.getByText('Stop 1 of 1 · 50 kg · fragile – loaded later')).toBeOnTheScreen();
});
