/* eslint-disable @typescript-eslint/no-require-imports -- Jest's factories cannot use imports. */
import { timeoutManager } from '@tanstack/react-query';
import { Alert, AppState } from 'react-native';

import { device, resetDevice } from './device';
import { PhoneXhr } from './fake-network';
import './fake-pickers';
import './fake-scanner';

jest.mock('expo-file-system', () => require('./fake-storage').fileSystem);
jest.mock('expo-sqlite', () => require('./fake-storage').sqlite);
jest.mock('expo-secure-store', () => require('./fake-storage').secureStore);
jest.mock('expo-camera', () => require('./fake-camera').camera);
jest.mock('expo-image-manipulator', () => require('./fake-camera').imageManipulator);
jest.mock('@react-native-community/netinfo', () => require('./fake-network').netInfo);
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  const digestStringAsync = async (_, text) => createHash('sha256').update(text).digest('hex');
  return { randomUUID, digestStringAsync, CryptoDigestAlgorithm: {} };
});
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ currencyCode: 'EUR' }] }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `expenses://${path}`,
  addEventListener: () => ({ remove: () => undefined }),
  openSettings: jest.fn(async () => undefined),
}));
jest.mock('@expo/ui/community/datetime-picker', () => ({ DateTimePicker: 'DateTimePicker' }));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measured = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measured(800),
    measureFirstChildLayout: measured(800),
    measureItemLayout: measured(60),
  };
});

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

// What React Native sets up before any module loads.
globalThis.XMLHttpRequest = PhoneXhr;
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
require('expo/src/winter/FormData').installFormDataPatch(FormData);
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' } });

// The query cache's five-minute timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

beforeEach(() => {
  // Real I/O updates the screens whenever it ends, as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetDevice();
  jest.clearAllMocks();
  jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    const { appStateListeners } = device;
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});
