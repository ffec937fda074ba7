import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildThreeStopPlan, listLoadingLabels } from '@test/support/builders';
import { readStoredPlans } from '@test/support/fake-services';
import {
  advanceTime,
  enterText,
  getControl,
  listRowNames,
  pressButton,
  pressControl,
  renderApp,
} from '@test/support/render-app';
import { generateSheetCsv, OPEN_WEIGHT_CSV } from '@test/support/route-sheet-samples';
import { chooseFile, confirmImport, openImport, openReview } from '@test/support/route-sheet-steps';

const PASTE_LABEL = 'Stops in driving order';

async function pasteText(text: string) {
  const services = await openImport();
  await pressButton('Paste a list');
  await enterText(PASTE_LABEL, text);
  return services;
}

async function openImportFromPlan() {
  const services = await renderApp({ plans: [buildThreeStopPlan()], url: '/plan/abc/stops' });
  await pressButton('Plan options');
  await pressButton('Add from a route sheet');
  return services;
}

describe('a file', () => {
  it('reaches the loading order in four taps from the plan list', async () => {
    const services = await renderApp({ plans: [buildThreeStopPlan()] });

    await pressButton('Import a route sheet');
    await chooseFile(services, 'Friday.csv', OPEN_WEIGHT_CSV);
    await pressControl('radio', 'Per piece');
    await pressButton('Create plan');
    await advanceTime();

    const [, record] = readStoredPlans(services);
    expect(record).toMatchObject({
      plan: { name: 'Friday' },
      cargo: [{ unitWeightKg: 20 }, { unitWeightKg: 10 }],
    });
    expect(listRowNames('loading-row')).toEqual([
      expect.stringContaining('Paper cups'),
      expect.stringContaining('Cooking oil'),
    ]);
  });

  it('writes nothing before the confirmation', async () => {
    const { storage } = await openReview('clean.csv');

    expect(screen.getByText('742 kg')).toBeOnTheScreen();
    expect(storage.values.size).toBe(0);
  });

  it('deletes the picker’s copy', async () => {
    const { files } = await openReview('clean.csv');

    expect(files.cache.size).toBe(0);
  });

  it('shows nothing when the picker is cancelled', async () => {
    await openImport();

    await pressButton('Choose file');

    expect(screen.queryByText(/Could not|Reading/)).toBeNull();
    expect(getControl('button', 'Choose file')).toBeEnabled();
  });

  it('says how to save a file that is not UTF-8', async () => {
    await openReview('not-utf-8.csv');

    expect(screen.getByText(/save it as “CSV UTF-8” or as .xlsx/)).toBeOnTheScreen();
  });

  it('shows the cause of a failed read', async () => {
    const services = await openImport();
    services.files.refusesReads = true;

    await chooseFile(services, 'clean.csv');

    expect(screen.getByText('Permission denied')).toBeOnTheScreen();
  });

  it('shows progress until the review is ready', async () => {
    const services = await openImport();
    services.storage.delayNextCall(1_000);

    await chooseFile(services, 'clean.csv');

    expect(screen.getByText('Reading the route')).toBeOnTheScreen();
  });
});

describe('creating plans', () => {
  it('creates one plan on a double tap', async () => {
    const services = await openReview('clean.csv');
    const button = getControl('button', 'Create plan');

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();

    expect(readStoredPlans(services)).toHaveLength(1);
  });

  it('creates a plan for each vehicle and returns to the list', async () => {
    const services = await openReview('two-vehicles.csv');

    await confirmImport('Create 2 plans');

    expect(readStoredPlans(services).map(({ plan }) => plan.vehicle)).toEqual(['Van 1', 'Van 2']);
    expect(listRowNames('plan-card')).toHaveLength(2);
  });

  it('stores no plan when the write fails halfway', async () => {
    const services = await openReview('two-vehicles.csv');
    services.storage.interceptBatchKey = () => {
      if (readStoredPlans(services).length === 0) return;
      services.storage.interceptBatchKey = null;
      throw new Error('Injected storage failure');
    };

    await confirmImport('Create 2 plans');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(readStoredPlans(services)).toEqual([]);
  });

  it('can be tried again after a failed write', async () => {
    const services = await openReview('clean.csv');
    services.storage.failNextCall();
    await confirmImport();

    await confirmImport();

    expect(readStoredPlans(services)).toHaveLength(1);
  });
});

describe('pasted text', () => {
  it('becomes a plan with one stop per line', async () => {
    const services = await pasteText('Net Loft, 7 Pier Road\nDock Cafe');

    await pressButton('Review stops');
    await confirmImport();

    expect(readStoredPlans(services)).toMatchObject([
      { stops: [{ name: 'Net Loft', address: '7 Pier Road' }, { name: 'Dock Cafe' }] },
    ]);
  });

  it('is not imported by the second tap of a double tap on "Review stops"', async () => {
    const services = await pasteText('Net Loft');

    await pressButton('Review stops');
    await pressButton('Create plan');

    expect(readStoredPlans(services)).toEqual([]);
  });

  it('is still there after going back from the review', async () => {
    await pasteText('Net Loft');
    await pressButton('Review stops');

    await pressButton('Back');

    expect(screen.getByLabelText(PASTE_LABEL)).toHaveDisplayValue('Net Loft');
  });

  it('is not discarded without a question', async () => {
    await pasteText('Net Loft');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText(PASTE_LABEL)).toHaveDisplayValue('Net Loft');
  });
});

describe('adding to a plan', () => {
  it('appends the stops and returns to the plan', async () => {
    const services = await openImportFromPlan();
    await chooseFile(services, 'extra.csv', 'Stop,Cargo\nD,Box D');

    await confirmImport('Add to plan');

    expect(readStoredPlans(services).map(listLoadingLabels)).toEqual([
      ['Box D', 'Box C', 'Box B', 'Box A'],
    ]);
    expect(listRowNames('stop-row')).toHaveLength(4);
  });

  it('appends only the chosen vehicle', async () => {
    const services = await openImportFromPlan();
    await chooseFile(services, 'two-vehicles.csv');

    await pressButton('2 new plans');
    await pressControl('radio', /Van 2/);
    await confirmImport('Add to plan');

    expect(readStoredPlans(services).map(listLoadingLabels)).toEqual([
      ['B-1', 'Box C', 'Box B', 'Box A'],
    ]);
  });

  it('offers a new plan for a sheet that does not fit', async () => {
    const services = await openImportFromPlan();
    await chooseFile(services, 'extra.csv', generateSheetCsv(98, 1));
    expect(screen.getByText('This does not fit into the open plan')).toBeOnTheScreen();

    await confirmImport();

    expect(readStoredPlans(services).map(({ stops }) => stops.length)).toEqual([3, 98]);
  });
});

describe('the template', () => {
  it('imports without a question', async () => {
    const services = await openImport();
    await pressButton('Share a template');

    await chooseFile(services, 'template.csv', services.files.sharedFiles[0]?.content);
    await confirmImport();

    expect(readStoredPlans(services).map(listLoadingLabels)).toEqual([
      ['Coffee beans', 'Flour sacks', 'Egg trays'],
    ]);
  });

  it('shows why it could not be shared', async () => {
    const services = await openImport();
    services.files.refusesWrites = true;

    await pressButton('Share a template');

    expect(screen.getByText('No space left on device')).toBeOnTheScreen();
  });
});
