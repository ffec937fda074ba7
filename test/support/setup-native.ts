import { format } from 'node:util';

// expo-router's testing library replaces Reanimated with this module.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  // The bottom sheet never finishes opening with the mock's own `makeMutable`.
  makeMutable: jest.requireActual('react-native-reanimated').makeMutable,
  useReducedMotion: () => false,
}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The test renderer has no native views, and the bottom sheet warns when it finds no handle.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => 1,
}));

// A warning from React or a library fails the test that caused it.
const consoleMessages: string[] = [];

beforeEach(() => {
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...args) => {
      consoleMessages.push(format(...args).slice(0, 1_000));
    });
  }
});

afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
