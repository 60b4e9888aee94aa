// The suites share a file, since loading the app and warming it up takes as long as eight tests.
import { Platform } from 'react-native';

// Here, so that its hooks hold for every suite.
import '@/test-kit/phone/drive';

const SUITES = {
  screens: './screens.suite',
  capture: '../../receipts/__tests__/capture.suite',
  travel: './travel.suite',
  // It is the same on both phones.
  ...(Platform.OS === 'android' && { recovery: './recovery.suite' }),
};

describe.each(Object.entries(SUITES))('%s', (_name, path) => void jest.requireActual(path));
