/* eslint-disable @typescript-eslint/no-require-imports -- Jest's factories cannot use imports. */
import { Alert, AppState } from 'react-native';

import { device, resetDevice } from './device';
import { PhoneXhr } from './fake-network';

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
  openSettings: jest.fn(async () => undefined),
}));
jest.mock('@expo/ui/community/datetime-picker', () => ({ DateTimePicker: 'DateTimePicker' }));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measured = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measured(800),
    measureFirstChildLayout: measured(800),
    measureItemLayout: measured(60),
  };
});

// What React Native sets up before any module loads.
globalThis.XMLHttpRequest = PhoneXhr;
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
require('expo/src/winter/FormData').installFormDataPatch(FormData);
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' } });

beforeEach(() => {
  resetDevice();
  jest.clearAllMocks();
  jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    const { appStateListeners } = device;
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});
