// Mocks for the native modules that jest-expo does not cover.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { resetNotificationCenter } from './notificationsMock';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-video', () => require('./videoMock'));
jest.mock('expo-notifications', () => require('./notificationsMock').notificationsModule);
// FlashList's own jestSetup mocks this module, but also replaces FlashList with a removed export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `showcart://${path.replace(/^\//, '')}`,
}));
jest.mock('expo-crypto', () => ({
  getRandomBytes: (length) => Uint8Array.from(require('node:crypto').randomBytes(length)),
}));
// Tests press faster than a double tap. doubleTap.test.js uses the real hook.
jest.mock('@/hooks/useIsTapGuardActive', () => ({ useIsTapGuardActive: () => false }));

configure({ asyncUtilTimeout: 5000 });

beforeEach(() => AsyncStorage.clear());
beforeEach(() => resetNotificationCenter());
