import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildBackupText, SAMPLE_BACKUP } from '@test/support/backup-files';
import { buildPlanRecord, readFixture, readSamplePlan } from '@test/support/builders';
import {
  createFakeServices,
  readStoredPlans,
  type FakeServices,
} from '@test/support/fake-services';
import { advanceTime, getControl, pressButton, renderApp } from '@test/support/render-app';

const plans = [readSamplePlan('tuesday'), buildPlanRecord({ name: 'Local plan' })];

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices({ plans });
});

async function openImport() {
  await renderApp({ services, url: '/settings' });
  await pressButton('Import backup');
  // The second pass lays out the list.
  await advanceTime();
}

async function pickFile(content: string | Uint8Array, name = 'backup.json') {
  services.files.setNextPick(name, content);
  await openImport();
}

describe('picking', () => {
  it('returns to the settings without a message after a cancel', async () => {
    await openImport();

    expect(screen.getByText('Settings')).toBeOnTheScreen();
    expect(screen.queryByText(/Could not|Opening your files/)).toBeNull();
  });

  it('shows the cause when the file cannot be read', async () => {
    services.files.refusesReads = true;

    await pickFile(SAMPLE_BACKUP);

    expect(screen.getByText('Could not read the file')).toBeOnTheScreen();
    expect(screen.getByText('Permission denied')).toBeOnTheScreen();
  });

  it('shows the cause when the picker fails', async () => {
    jest.spyOn(services.files, 'pickFile').mockRejectedValue(new Error('No space left on device'));

    await openImport();

    expect(screen.getByText('No space left on device')).toBeOnTheScreen();
  });

  it('previews another file after a refusal', async () => {
    await pickFile('');

    services.files.setNextPick('backup.json', SAMPLE_BACKUP);
    await pressButton('Choose another file');

    expect(screen.getByText('5 plans, version 1')).toBeOnTheScreen();
  });

  it('keeps the refusal when the second picker is cancelled', async () => {
    await pickFile('');

    await pressButton('Choose another file');

    expect(screen.getByText('The file is empty')).toBeOnTheScreen();
  });

  it('opens one picker for a double tap', async () => {
    await pickFile('');
    const pickFileSpy = jest.spyOn(services.files, 'pickFile');

    fireEvent.press(getControl('button', 'Choose another file'));
    await pressButton('Choose another file');

    expect(pickFileSpy).toHaveBeenCalledTimes(1);
  });

  it('leads to the route sheet import for a spreadsheet', async () => {
    await pickFile(readFixture('route-sheets/clean.csv'), 'friday.csv');

    await pressButton('Import a route sheet');

    expect(screen.getByRole('heading', { name: 'Import route sheet' })).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('names the plans and marks those that already exist', async () => {
    await pickFile(SAMPLE_BACKUP);

    const rows = screen.getAllByTestId('preview-row');
    expect(rows).toHaveLength(5);
    expect(rows[0]).toHaveTextContent(/^Tuesday routeAlready hereVan 2 · 5 stops · 14 items$/);
    expect(screen.getAllByText('Already here')).toHaveLength(1);
  });

  it('imports nothing when the user goes back', async () => {
    await pickFile(SAMPLE_BACKUP);

    await pressButton('Back');

    expect(readStoredPlans(services)).toEqual(plans);
  });
});

describe('Merge', () => {
  it('adds the plans and shows the result', async () => {
    await pickFile(SAMPLE_BACKUP);

    await pressButton('Merge');

    expect(screen.getByText('5 plans imported')).toBeOnTheScreen();
    expect(screen.getByText(/^1 plan was already here.* 1 plan is archived/)).toBeOnTheScreen();
    expect(readStoredPlans(services)).toHaveLength(7);
  });

  it('imports once for a double tap', async () => {
    await pickFile(SAMPLE_BACKUP);
    const mergeButton = getControl('button', 'Merge');

    await act(async () => {
      fireEvent.press(mergeButton);
      fireEvent.press(mergeButton);
    });
    await advanceTime();

    expect(readStoredPlans(services)).toHaveLength(7);
  });

  it('opens the imported version of a single plan, not the local one', async () => {
    await pickFile(buildBackupText([buildPlanRecord({ id: 'tuesday', name: 'From the file' })]));

    await pressButton('Merge');
    await pressButton('Open plan');

    expect(screen.getByRole('heading', { name: 'From the file' })).toBeOnTheScreen();
  });

  it('keeps the preview after a failed write, so that the user can try again', async () => {
    await pickFile(SAMPLE_BACKUP);
    services.storage.failNextCall();

    await pressButton('Merge');
    expect(screen.getByText('Could not save. Nothing was imported.')).toBeOnTheScreen();
    expect(readStoredPlans(services)).toEqual(plans);

    await pressButton('Merge');
    expect(readStoredPlans(services)).toHaveLength(7);
  });

  it('stays on its progress until a slow write is done', async () => {
    await pickFile(SAMPLE_BACKUP);
    services.storage.delayNextCall(1_000);

    await pressButton('Merge');
    await pressButton('Back');
    expect(screen.getByText('Importing the backup')).toBeOnTheScreen();

    await advanceTime(1_000);
    expect(screen.getByText('5 plans imported')).toBeOnTheScreen();
  });
});

describe('Replace all', () => {
  it('leaves only the plans of the file once it is confirmed', async () => {
    await pickFile(SAMPLE_BACKUP);

    await pressButton('Replace all');
    await pressButton('Replace all');

    const storedIds = readStoredPlans(services).map(({ plan }) => plan.id);
    expect(storedIds).toEqual(['tuesday', 'custom', 'accents', 'done', 'empty']);
  });

  it('changes nothing when it is cancelled', async () => {
    await pickFile(SAMPLE_BACKUP);

    await pressButton('Replace all');
    await pressButton('Cancel');

    expect(readStoredPlans(services)).toEqual(plans);
  });

  it('counts the plans that it deletes, unreadable ones included', async () => {
    services.storage.values.set('plan:corrupt', '{"plan":');
    await pickFile(SAMPLE_BACKUP);

    await pressButton('Replace all');

    expect(
      screen.getByText(/deletes 3 plans from this phone, including 1 that could not be read/),
    ).toBeOnTheScreen();
  });
});
