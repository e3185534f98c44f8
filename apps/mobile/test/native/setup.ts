import { jest } from '@jest/globals';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = require('node:crypto');
  return { randomUUID, getRandomBytesAsync: async (count) => new Uint8Array(randomBytes(count)) };
});
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })) }));
jest.mock('expo-notifications', () => require('./fakes/notifications'));
jest.mock('expo-secure-store', () => require('./fakes/secure-store'));
jest.mock('expo-sqlite', () => require('./fakes/sqlite'));
jest.mock('expo-file-system', () => require('./fakes/file-system'));
jest.mock('expo-local-authentication', () => require('./fakes/local-authentication'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: require('./fakes/app-state').AppState,
}));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const { storeProtection } = require('./fakes/store-protection');
  const requireOptionalNativeModule = (name) =>
    name === 'StoreProtection' ? storeProtection.module : expo.requireOptionalNativeModule(name);
  return { ...expo, requireOptionalNativeModule };
});
