// Runs before each test file of the ios and android projects: replaces the phone's native side.
import { format } from 'node:util';
import 'react-native-gesture-handler/jestSetup';
import './hermesIntl';
import { resetNativeModules } from './nativeModules';

// The preset otherwise reports Expo Go.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: jest.fn(() => false) }));

// The package's own mock generates no ID.
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => require('../nodeDatabase').openNodeDatabase()),
}));

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's Modal never reports a dismissal, on which a sheet waits.
jest.unmock('react-native/Libraries/Modal/Modal');
jest.mock('react-native/Libraries/Modal/RCTModalHostViewNativeComponent', () => ({
  __esModule: true,
  default: require('./nativeViews').NativeModal,
}));

jest.mock('expo-camera/build/ExpoCamera', () => require('./nativeViews').NativeCamera);

// FlashList's own Jest set-up refers to an export that it no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listFrame = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listFrame,
    measureFirstChildLayout: () => listFrame,
    measureItemLayout: () => ({ ...listFrame, height: 90 }),
  };
});

const CONSOLE_METHODS = ['debug', 'error', 'log', 'warn'];
let consoleMessages;

beforeEach(() => {
  resetNativeModules();
  consoleMessages = [];
  for (const method of CONSOLE_METHODS) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

// React and React Native report most misuse only on the console.
afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
  }
});
