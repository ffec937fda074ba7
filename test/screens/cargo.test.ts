import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildPlanRecord, buildThreeStopPlan, readSamplePlan } from '@test/support/builders';
import { readStoredPlans } from '@test/support/fake-services';
import { generatePlan } from '@test/support/generated-plans';
import {
  enterText,
  getControl,
  pressButton,
  pressControl,
  renderPlan,
} from '@test/support/render-app';

async function openNewCargo(label: string, unitSystem: 'metric' | 'imperial' = 'metric') {
  const record = buildPlanRecord({
    stops: [
      { id: 'A', name: 'A' },
      { id: 'B', name: 'B' },
    ],
  });
  const services = await renderPlan(record, 'cargo', { unitSystem });
  await pressButton('Add cargo');
  await enterText('Label', label);
  return () => readStoredPlans(services)[0]?.cargo;
}

it('stores every field', async () => {
  const readCargo = await openNewCargo('Glasses');

  await pressButton('Stop: 1 A');
  await pressControl('radio', 'B');
  await enterText('Unit weight', '6,25');
  await pressButton('Increase quantity');
  await enterText('Length', '40');
  await enterText('Width', '30.5');
  await pressControl('switch', 'Fragile');
  await enterText('Tags', 'this side up');
  await fireEventAsync(screen.getByLabelText('Tags'), 'submitEditing');
  await enterText('Tags', 'not confirmed with Enter');
  await pressButton('Save');

  expect(readCargo()).toMatchObject([
    {
      label: 'Glasses',
      stopId: 'B',
      unitWeightKg: 6.25,
      quantity: 2,
      lengthCm: 40,
      widthCm: 30.5,
      heightCm: null,
      fragile: true,
      tags: ['this side up', 'not confirmed with Enter'],
    },
  ]);
});

it.each([
  ['Label', '', 'A label is required'],
  ['Unit weight', '50000.01', 'Must be from 0 to 50,000 kg'],
  ['Unit weight', '-1', 'Must be from 0 to 50,000 kg'],
  ['Unit weight', '0.125', 'Use up to 2 decimal places'],
  ['Unit weight', '1,250', 'Could mean 1.25 or 1250. Type the one you mean.'],
  ['Unit weight', 'heavy', 'Enter a number'],
  ['Quantity', '0', 'Must be a whole number from 1 to 9,999'],
  ['Quantity', '2.5', 'Must be a whole number from 1 to 9,999'],
  ['Quantity', '10000', 'Must be a whole number from 1 to 9,999'],
  ['Height', '10001', 'Must be from 0 to 10,000 cm'],
  ['Tags', 'x'.repeat(81), 'Must be 80 characters or fewer'],
])('refuses %s "%s" with the message on that field', async (label, text, expectedMessage) => {
  const readCargo = await openNewCargo('Box');

  await enterText(label, text);
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveProp('accessibilityHint', expectedMessage);
  expect(readCargo()).toEqual([]);
});

it('refuses a 21st tag', async () => {
  const tags = Array.from({ length: 20 }, (_, index) => `tag ${index}`);
  await renderPlan(buildThreeStopPlan({}, { A: { tags } }), 'cargo');

  await pressButton('Box A');
  await enterText('Tags', 'one more');
  await pressButton('Save');

  expect(screen.getByText('An item can have up to 20 tags')).toBeOnTheScreen();
});

it('shows the line weight while typing', async () => {
  await openNewCargo('Glasses');

  await enterText('Unit weight', '6');
  await enterText('Quantity', '6');

  expect(screen.getByText('36 kg')).toBeOnTheScreen();
});

it('keeps only the stop for the next item after "Save and add another"', async () => {
  const readCargo = await openNewCargo('First');
  await pressButton('Stop: 1 A');
  await pressControl('radio', 'B');
  await enterText('Unit weight', '5');

  await pressButton('Save and add another');
  await enterText('Label', 'Second');
  await pressButton('Save');

  expect(readCargo()).toMatchObject([
    { label: 'First', stopId: 'B', unitWeightKg: 5 },
    { label: 'Second', stopId: 'B', unitWeightKg: null },
  ]);
});

it('stores pounds and inches as metric values that display as typed', async () => {
  const readCargo = await openNewCargo('Bolts', 'imperial');

  await enterText('Unit weight', '1');
  await enterText('Quantity', '100');
  await enterText('Length', '4');
  await pressButton('Save');

  expect(readCargo()).toMatchObject([{ unitWeightKg: 0.453592, lengthCm: 10.16 }]);
  expect(getControl('button', 'Bolts')).toHaveTextContent('Bolts100 × 1 lb · 4 × – × – in100 lb');
});

it('leaves an untouched weight exactly as stored', async () => {
  const services = await renderPlan(
    buildThreeStopPlan({}, { A: { unitWeightKg: 33.333333 } }),
    'cargo',
  );

  await pressButton('Box A');
  await enterText('Label', 'Renamed');
  await pressButton('Save');

  expect(readStoredPlans(services)[0]?.cargo[0]).toMatchObject({
    label: 'Renamed',
    unitWeightKg: 33.333333,
  });
});

it('fills in the weight and fragility of earlier cargo', async () => {
  await renderPlan(readSamplePlan('tuesday'), 'cargo-editor');

  await enterText('Label', 'wine');
  await pressButton('Wine glasses');

  expect(screen.getByLabelText('Unit weight')).toHaveDisplayValue('6');
  expect(getControl('switch', 'Fragile')).toBeChecked();
});

it('deletes an item until that is undone', async () => {
  await renderPlan(buildThreeStopPlan(), 'cargo');

  await pressButton('Box B');
  await pressButton('Delete cargo');
  expect(screen.queryByText('Box B')).toBeNull();
  await pressButton('Undo');

  expect(screen.getByText('Box B')).toBeOnTheScreen();
});

it('keeps the form and stores nothing when the write fails', async () => {
  const services = await renderPlan(buildThreeStopPlan(), 'cargo-editor');
  await enterText('Label', 'Piano');
  services.storage.failNextCall();

  await pressButton('Save');

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Piano');
  expect(readStoredPlans(services)[0]?.cargo).toHaveLength(3);
});

it('asks for a stop first in a plan without stops, then continues to the cargo', async () => {
  await renderPlan(buildPlanRecord(), 'cargo');

  await pressButton('Add cargo');
  expect(screen.getByText('Add a stop first')).toBeOnTheScreen();
  await enterText('Name', 'Bakery');
  await pressButton('Save');

  expect(getControl('button', 'Stop: 1 Bakery')).toBeOnTheScreen();
});

it('explains the limit instead of opening the editor for a 501st item', async () => {
  await renderPlan(generatePlan(1, 100, 500), 'cargo');

  await pressButton('Add cargo');

  expect(screen.getByText(/A plan holds up to 500 items/)).toBeOnTheScreen();
});
