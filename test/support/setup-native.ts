import { format } from 'node:util';

// expo-router's testing library replaces Reanimated with this module.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  // The bottom sheet never finishes opening with the mock's own `makeMutable`.
  makeMutable: jest.requireActual('react-native-reanimated').makeMutable,
  useReducedMotion: () => false,
}));

// The mock evaluates derived values during render, which strict mode would report.
jest.requireActual('react-native-reanimated').configureReanimatedLogger({ strict: false });

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The test renderer has no native views, and the bottom sheet warns when it finds no handle.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => 1,
}));

/** react-native-draggable-flatlist 4.0.3 calls this API whenever its rows change order. */
const KNOWN_LIBRARY_WARNING = 'InteractionManager has been deprecated';

// A warning from React or a library fails the test that caused it.
const consoleMessages: string[] = [];

beforeEach(() => {
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...args) => {
      const message = format(...args).slice(0, 1_000);
      if (!message.startsWith(KNOWN_LIBRARY_WARNING)) consoleMessages.push(message);
    });
  }
});

afterEach(() => {
  expect([...new Set(consoleMessages.splice(0))]).toEqual([]);
});
