import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildPlanRecord, buildThreeStopPlan, readSamplePlan } from '@test/support/builders';
import { createFakeServices, readStoredPlans } from '@test/support/fake-services';
import {
  advanceTime,
  enterText,
  getControl,
  listRowNames,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '@test/support/render-app';

const SEARCH_LABEL = 'Search plans, stops, cargo';
const monday = buildThreeStopPlan({ name: 'Monday' });

describe('search', () => {
  it('says where in the plan the match is', async () => {
    await renderApp({ plans: [readSamplePlan('tuesday')] });

    await enterText(SEARCH_LABEL, 'mill');

    expect(screen.getByText('Address: 14 Mill Lane')).toBeOnTheScreen();
  });

  it('offers to clear a query that matches nothing', async () => {
    await renderApp({ plans: [monday] });

    await enterText(SEARCH_LABEL, 'piano');
    expect(screen.getByText('No matches for “piano”')).toBeOnTheScreen();
    await pressButton('Clear search');

    expect(listRowNames('plan-card')).toEqual(['Monday']);
  });

  it('includes archived plans only while the toggle is on', async () => {
    await renderApp({ plans: [monday, readSamplePlan('done')] });

    await enterText(SEARCH_LABEL, 'chairs');
    expect(listRowNames('plan-card')).toEqual([]);
    await pressControl('switch', 'Archived');

    expect(getControl('button', 'Showroom returns')).toHaveTextContent(/Archived/);
  });
});

it('keeps the sort order and the Archived toggle after a restart', async () => {
  const services = await renderApp({ plans: [monday, readSamplePlan('done')] });

  await pressControl('switch', 'Archived');
  await pressButton(/^Sort:/);
  await pressControl('radio', 'Name');
  await pressControl('radio', 'Z to A');
  await restartApp(services);

  expect(listRowNames('plan-card')).toEqual(['Showroom returns', 'Monday']);
});

it('shows the derived status on the card', async () => {
  await renderApp({ plans: [buildThreeStopPlan({ name: 'Monday' }, { C: { loaded: true } })] });

  expect(getControl('button', 'Monday')).toHaveTextContent(/^MondayLoading/);
});

it('shows 0% for a plan without cargo', async () => {
  await renderApp({ plans: [buildPlanRecord()] });

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 0 });
});

describe('plan menu', () => {
  it('opens on a long press', async () => {
    await renderApp({ plans: [monday] });

    await fireEventAsync(getControl('button', 'Monday'), 'longPress');

    expect(getControl('button', 'Duplicate')).toBeOnTheScreen();
  });

  it('pins a plan above the others', async () => {
    await renderApp({
      plans: [monday, buildPlanRecord({ name: 'Friday' })],
      settings: { sortKey: 'name', sortDir: 'asc' },
    });

    await pressButton('Options for Monday');
    await pressButton('Pin');

    expect(listRowNames('plan-card')).toEqual(['Monday', 'Friday']);
  });

  it('hides an archived plan until the archiving is undone', async () => {
    await renderApp({ plans: [monday] });

    await pressButton('Options for Monday');
    await pressButton('Archive');
    expect(screen.getByText('All plans are archived')).toBeOnTheScreen();
    await pressButton('Undo');

    expect(listRowNames('plan-card')).toEqual(['Monday']);
  });

  it('duplicates the stops only, and opens the copy', async () => {
    await renderApp({ plans: [monday] });

    await pressButton('Options for Monday');
    await pressButton('Duplicate stops only');
    await pressButton('Open');

    expect(screen.getByText('Monday (copy)')).toBeOnTheScreen();
    expect(screen.getAllByText('No cargo')).toHaveLength(3);
  });

  it('keeps a plan whose deletion is cancelled', async () => {
    const services = await renderApp({ plans: [monday] });

    await pressButton('Options for Monday');
    await pressButton('Delete');
    await pressButton('Cancel');

    expect(readStoredPlans(services)).toEqual([monday]);
  });

  it('returns to the list when a plan is deleted from its own menu', async () => {
    const services = await renderApp({ plans: [monday] });

    await pressButton('Monday');
    await pressButton('Plan options');
    await pressButton('Delete');
    await pressButton('Delete plan');

    expect(screen.getByText('No plans yet')).toBeOnTheScreen();
    expect(readStoredPlans(services)).toEqual([]);
  });
});

describe('launch', () => {
  it('offers a retry when storage cannot be read', async () => {
    const services = createFakeServices({ plans: [monday] });
    services.storage.interceptCall = () => Promise.reject(new Error('Injected storage failure'));
    await renderApp({ services });
    expect(screen.getByText('Could not open your plans')).toBeOnTheScreen();

    services.storage.interceptCall = null;
    await pressButton('Try again');

    expect(listRowNames('plan-card')).toEqual(['Monday']);
  });

  it('renders nothing until the theme setting is read', async () => {
    const services = createFakeServices({ settings: { theme: 'dark' } });
    services.storage.delayNextCall(1_000);
    await renderApp({ services });
    expect(screen.queryByText('Stowline')).toBeNull();

    await advanceTime(1_000);

    expect(screen.getByText('Stowline')).toHaveStyle({ color: '#EEF1F9' });
  });

  it('explains an unknown plan id', async () => {
    await renderApp({ url: '/plan/unknown/loading' });

    expect(screen.getByText('Plan not found')).toBeOnTheScreen();
  });

  it.each(['new', 'a/b?c#d', '100%', '50%25'])(
    'opens a plan whose imported id is "%s"',
    async (id) => {
      await renderApp({ plans: [buildThreeStopPlan({ id, name: 'Monday' })] });

      await pressButton('Monday');
      await pressButton('Unload');

      expect(screen.getByText('0 of 3 unloaded')).toBeOnTheScreen();
    },
  );

  it('offers a retry when a screen throws', async () => {
    const services = createFakeServices({ plans: [monday] });
    const clock = jest.spyOn(services, 'getCurrentTime').mockImplementation(() => {
      throw new Error('Injected render failure');
    });
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await renderApp({ services });
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    clock.mockRestore();
    await pressButton('Try again');

    expect(listRowNames('plan-card')).toEqual(['Monday']);
  });
});
