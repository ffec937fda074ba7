import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlanRecord, readSamplePlan } from '@test/support/builders';
import { createFakeServices } from '@test/support/fake-services';
import {
  advanceTime,
  getControl,
  pressButton,
  renderApp,
  restartApp,
} from '@test/support/render-app';

const url = '/settings';
const plans = [readSamplePlan('tuesday'), buildPlanRecord({ archived: true })];
const manyPlans = Array.from({ length: 30 }, () => buildPlanRecord());

it('shares every plan, archived ones too, in a file named after the day', async () => {
  const { files } = await renderApp({ plans, url });

  await pressButton('Export backup');

  expect(files.sharedFiles.map((file) => ({ ...file, content: JSON.parse(file.content) }))).toEqual(
    [
      {
        name: 'cargo-plan-backup-2027-01-08.json',
        mimeType: 'application/json',
        content: {
          format: 'cargo-plan-backup',
          version: 1,
          exportedAt: expect.stringMatching(/^2027-01-08T06:40/),
          plans,
        },
      },
    ],
  );
});

it('exports once for a double tap', async () => {
  const { files } = await renderApp({ plans, url });

  fireEvent.press(getControl('button', 'Export backup'));
  await pressButton('Export backup');

  expect(files.sharedFiles).toHaveLength(1);
});

it('offers no export without plans', async () => {
  await renderApp({ url });

  expect(getControl('button', 'Export backup')).toBeDisabled();
});

it('shows progress until the file is ready', async () => {
  await renderApp({ plans: manyPlans, url });

  fireEvent.press(getControl('button', 'Export backup'));
  expect(screen.getByLabelText('Preparing the backup')).toBeOnTheScreen();

  await advanceTime();
  expect(screen.queryByLabelText('Preparing the backup')).toBeNull();
});

it('opens no share sheet after the user has left the settings', async () => {
  const { files } = await renderApp({ plans: manyPlans });
  await pressButton('Settings');

  fireEvent.press(getControl('button', 'Export backup'));
  await pressButton('Back');

  expect(files.sharedFiles).toEqual([]);
});

it('shows the cause of a failed write, and exports at the next attempt', async () => {
  const { files } = await renderApp({ plans, url });
  files.refusesWrites = true;

  await pressButton('Export backup');
  expect(screen.getByText('No space left on device')).toBeOnTheScreen();

  files.refusesWrites = false;
  await pressButton('Export backup');
  expect(files.sharedFiles).toHaveLength(1);
});

it('deletes the exported copy at the next launch', async () => {
  const services = await renderApp({ plans, url });
  await pressButton('Export backup');
  expect(services.files.cache.size).toBe(1);

  await restartApp(services);

  expect(services.files.cache.size).toBe(0);
});

it.each([
  ['Export 2 plans', 1],
  ['Cancel', 0],
])('says how many plans it must omit, and obeys "%s"', async (buttonName, expectedFileCount) => {
  const services = createFakeServices({ plans });
  services.storage.values.set('plan:corrupt', '{"plan":');
  await renderApp({ services, url });

  await pressButton('Export backup');
  expect(screen.getByText('1 plan could not be read')).toBeOnTheScreen();

  await pressButton(buttonName);
  expect(services.files.sharedFiles).toHaveLength(expectedFileCount);
});

describe('saving to a directory', () => {
  function renderWithDirectoryPicker() {
    const services = createFakeServices({ plans });
    services.files.enableDirectoryPicker();
    return renderApp({ services, url });
  }

  it('is hidden where the platform has no directory picker', async () => {
    await renderApp({ plans, url });

    expect(screen.queryByText('Save backup to a folder')).toBeNull();
  });

  it('writes the backup and confirms it', async () => {
    const { files } = await renderWithDirectoryPicker();

    await pressButton('Save backup to a folder');

    expect(files.savedFiles).toMatchObject([{ name: 'cargo-plan-backup-2027-01-08.json' }]);
    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });

  it('says nothing after a cancel', async () => {
    const { files } = await renderWithDirectoryPicker();
    files.cancelsDirectoryPicker = true;

    await pressButton('Save backup to a folder');

    expect(screen.queryByText(/Backup saved|Could not/)).toBeNull();
  });
});
