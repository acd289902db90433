import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import '@test/mocks/bottomSheet';
import '@test/mocks/reactNativeMaps';

import { format } from 'node:util';

import { configure } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// `createURL` reads the scheme from the app manifest, which tests do not have.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `pinfolk:/${path}`,
}));

// Between them, the two presets render the regular layouts and the compact, large-text ones.
Dimensions.set({
  window: Platform.select({
    ios: { width: 390, height: 844, scale: 3, fontScale: 1 },
    android: { width: 320, height: 640, scale: 2, fontScale: 2 },
  }),
});

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

const consoleMessages: string[] = [];

beforeEach(() => {
  // The whole app runs on real timers and sockets, so it also renders between `act` calls.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...values) => {
      consoleMessages.push(format(...values));
    });
  }
});

// A console warning or error fails the test that caused it.
afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
