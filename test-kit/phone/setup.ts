/* eslint-disable @typescript-eslint/no-require-imports -- Jest's factories cannot use imports. */
import { timeoutManager } from '@tanstack/react-query';
import { Alert, AppState, Share } from 'react-native';

import { device, resetDevice } from './device';
import './fake-pickers';
import './fake-scanner';
import { netInfo } from './fake-network';
import './hermes';

jest.mock('expo-file-system', () => require('./fake-storage').fileSystem);
jest.mock('expo-sqlite', () => require('./fake-storage').sqlite);
jest.mock('expo-secure-store', () => require('./fake-storage').secureStore);
jest.mock('expo-camera', () => require('./fake-camera').camera);
jest.mock('expo-image-manipulator', () => require('./fake-camera').imageManipulator);
jest.mock('@react-native-community/netinfo', () => require('./fake-network').netInfo);
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  const digestStringAsync = async (_, text) => createHash('sha256').update(text).digest('hex');
  const digest = async (_, bytes) =>
    Uint8Array.from(createHash('sha256').update(bytes).digest()).buffer;
  return { randomUUID, digest, digestStringAsync, CryptoDigestAlgorithm: {} };
});
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: require('./fake-network').networking,
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => {
  const { device: phone } = require('./device');
  return { getLocales: () => [phone.locale], getCalendars: () => [{ timeZone: phone.timeZone }] };
});
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `expenses://${path}`,
  addEventListener: () => ({ remove: () => undefined }),
  openSettings: jest.fn(async () => undefined),
}));
// By path, since the package does not export these files.
jest.mock('../../node_modules/@expo/ui/src/swift-ui/DatePicker', () => ({
  DatePicker: 'SystemCalendar',
}));
jest.mock('../../node_modules/@expo/ui/src/jetpack-compose/DatePicker', () => ({
  DatePickerDialog: 'SystemCalendar',
}));
jest.mock('../../node_modules/@expo/ui/src/swift-ui/Host', () => ({ Host: 'Host' }));
jest.mock('../../node_modules/@expo/ui/src/jetpack-compose/Host', () => ({ Host: 'Host' }));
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
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
require('expo/src/winter/FormData').installFormDataPatch(FormData);
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' } });

const realNow = Date.now;
Date.now = () => realNow() + device.clockShiftMs;

Object.defineProperty(AppState, 'currentState', { get: () => device.appState });
AppState.addEventListener = (event, listener) => {
  if (event === 'change') device.appStateListeners.add(listener);
  return { remove: () => device.appStateListeners.delete(listener) };
};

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
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  netInfo.tell();
  device.appStateListeners.forEach((listener) => listener(device.appState));
});
