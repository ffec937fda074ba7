import { act, fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/app-providers';
import type { PlanRecord } from '@/domain/model';

import { createFakeServices, type FakeServices, type StoredData } from './fake-services';

interface RenderOptions extends StoredData {
  url?: string;
  /** Used as given, in place of services built from `plans` and `settings`. */
  services?: FakeServices;
}

type RenderedNode = ReturnType<typeof screen.toJSON> | string;

/** Text outside a `Text` element is an error on a phone, but the test renderer accepts it. */
function listUnwrappedTexts(node: RenderedNode): string[] {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(listUnwrappedTexts);
  return node?.children && node.type !== 'Text' ? node.children.flatMap(listUnwrappedTexts) : [];
}

/** Runs pending promises, and the timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 20) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  expect(listUnwrappedTexts(screen.toJSON())).toEqual([]);
}

/** Launches the app on its real routes, and returns its fake services. */
export async function renderApp({ url = '/', services, ...storedData }: RenderOptions = {}) {
  const appServices = services ?? createFakeServices(storedData);
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={appServices}>{children}</AppProviders>,
  });
  // The first pass reads storage and mounts the screen; the second lays out its list.
  await advanceTime();
  await advanceTime();
  return appServices;
}

/** Launches the app with one stored plan, on one of that plan's routes. */
export function renderPlan(
  record: PlanRecord,
  routeName: string,
  settings?: StoredData['settings'],
) {
  return renderApp({ plans: [record], settings, url: `/plan/${record.plan.id}/${routeName}` });
}

/** Closes the app and launches it again on the same storage. */
export async function restartApp(services: FakeServices, url = '/') {
  screen.unmount();
  await renderApp({ services, url });
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = getControl(role, name);
  await act(async () => void fireEvent.press(control));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Matches a control's label or, for a control that is named by its content, one of its texts. */
export function getControl(role: string, name: string | RegExp) {
  const [control, ...others] = [
    ...screen.queryAllByLabelText(name).filter((element) => element.props.role === role),
    ...screen.queryAllByRole(role, { name }).filter((element) => !element.props.accessibilityLabel),
  ];
  if (!control || others.length > 0) {
    throw new Error(`Expected exactly one control with role=${role} and name=${name}`);
  }
  return control;
}

export async function enterText(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Enters `text` and presses Enter. */
export async function submitText(label: string, text: string) {
  await enterText(label, text);
  fireEvent(screen.getByLabelText(label), 'submitEditing', { nativeEvent: { text } });
  await advanceTime();
}

type Element = ReturnType<typeof screen.getByTestId>;

/** Returns the `index` prop of the list cell that contains `element`. */
function getCellIndex(element: Element | null): number {
  return element ? (element.props.index ?? getCellIndex(element.parent)) : 0;
}

export function getText(element: Element, index: number) {
  return within(element).getAllByText(/./)[index]?.props.children;
}

const ROW_NAME_GETTERS = {
  'plan-card': (row: Element) => getText(row, 0),
  'stop-row': (row: Element) => `Stop ${getText(row, 0)}, ${getText(row, 1)}`,
  'loading-row': (row: Element) => `${getText(row, 0)}. ${getText(row, 1)}`,
};

/** Returns the names of the rows with `testId` in display order; recycling changes the tree order. */
export function listRowNames(testId: keyof typeof ROW_NAME_GETTERS): string[] {
  return screen
    .queryAllByTestId(testId)
    .sort((left, right) => getCellIndex(left) - getCellIndex(right))
    .map(ROW_NAME_GETTERS[testId]);
}
