import { TextDecoder } from 'node:util';

// React Native loads its modules at first use, so with a cold cache the first test transforms them.
jest.setTimeout(180_000);

// Expo's polyfill lacks the options that `@exodus/bytes` uses when it detects Node.
Object.assign(globalThis, { TextDecoder });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine, so a list is given a viewport that fits nine rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
