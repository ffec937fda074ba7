import type { FakeServices } from './fake-services';
import { advanceTime, pressButton, renderApp } from './render-app';
import { readSheetFixture } from './route-sheet-samples';

/** Longer than a double tap, during which "Create plan" ignores presses after a change of step. */
const TAP_GUARD_DURATION_MS = 500;

/** Launches the app and opens the import from the plan list. */
export async function openImport() {
  const services = await renderApp();
  await pressButton('Import a route sheet');
  return services;
}

/** `content` defaults to the fixture named `fileName`. */
export async function chooseFile(
  services: FakeServices,
  fileName: string,
  content: string | Buffer = readSheetFixture(fileName),
) {
  services.files.setNextPick(fileName, content);
  await pressButton('Choose file');
  await advanceTime();
}

export async function openReview(fileName: string, content?: string | Buffer) {
  const services = await openImport();
  await chooseFile(services, fileName, content);
  return services;
}

export async function confirmImport(buttonName = 'Create plan') {
  await advanceTime(TAP_GUARD_DURATION_MS);
  await pressButton(buttonName);
  await advanceTime();
}
