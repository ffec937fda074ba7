import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildThreeStopPlan } from '@test/support/builders';
import { readStoredPlans } from '@test/support/fake-services';
import { advanceTime, enterText, pressButton, renderApp } from '@test/support/render-app';

async function openNewPlan(name: string) {
  const services = await renderApp();
  await pressButton('Create plan');
  await enterText('Name', name);
  return services;
}

it.each([
  ['Name', 'A name is required', '   '],
  ['Name', 'Must be 80 characters or fewer', 'x'.repeat(81)],
  ['Vehicle (optional)', 'Must be 80 characters or fewer', 'x'.repeat(81)],
  ['Notes (optional)', 'Must be 1,000 characters or fewer', 'x'.repeat(1_001)],
])('refuses the field %s with "%s"', async (label, expectedMessage, text) => {
  const services = await openNewPlan('Monday');

  await enterText(label, text);
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(readStoredPlans(services)).toEqual([]);
});

it('trims the name and stores empty optional fields as null', async () => {
  const services = await openNewPlan('  Monday  ');

  await pressButton('Save');

  expect(readStoredPlans(services)).toMatchObject([
    { plan: { name: 'Monday', vehicle: null, notes: null } },
  ]);
});

it('saves once on a double tap', async () => {
  const services = await openNewPlan('Monday');
  services.storage.delayNextCall(500);

  await pressButton('Save');
  await pressButton('Save');
  await advanceTime(500);

  expect(readStoredPlans(services)).toHaveLength(1);
});

it('stays on the form until the write is done', async () => {
  const services = await openNewPlan('Monday');
  services.storage.delayNextCall(500);

  await pressButton('Save');
  expect(screen.getByText('New plan')).toBeOnTheScreen();
  await advanceTime(500);

  expect(screen.getByText('No stops yet')).toBeOnTheScreen();
});

it('keeps the input after a failed write, and saves it on the next try', async () => {
  const services = await openNewPlan('Monday');
  services.storage.failNextCall();

  await pressButton('Save');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  await pressButton('Save');

  expect(readStoredPlans(services)).toMatchObject([{ plan: { name: 'Monday' } }]);
});

it('returns to the plan after an edit', async () => {
  await renderApp({ plans: [buildThreeStopPlan()], url: '/plan/abc/stops' });

  await pressButton('Plan options');
  await pressButton('Edit');
  await enterText('Vehicle (optional)', 'Van 9');
  await pressButton('Save');

  expect(screen.getByText('Van 9 · 3 stops · 30 kg')).toBeOnTheScreen();
});

describe('leaving', () => {
  it('does not ask when nothing changed', async () => {
    await openNewPlan('');

    await pressButton('Cancel');

    expect(screen.getByText('No plans yet')).toBeOnTheScreen();
  });

  it('keeps the input when the user keeps editing', async () => {
    await openNewPlan('Monday');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Monday');
  });

  it('saves nothing when the user discards', async () => {
    await openNewPlan('Monday');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.getByText('No plans yet')).toBeOnTheScreen();
  });

  it('asks when the native stack reports a prevented swipe', async () => {
    await openNewPlan('Monday');

    await fireEventAsync(screen.getByText('New plan'), 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
