import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { scratchFolder } from '../disk-folder';

function newDevice() {
  const container = scratchFolder();
  for (const folder of ['documents', 'cache']) mkdirSync(join(container, folder));
  return {
    /** The app's folder on disk. iOS moves it with an update. */
    container,
    openDatabases: [],
    openStatements: new Set(),
    keychain: new Map(),
    isKeychainBroken: false,
    isDiskFull: false,
    /** Statements that match fail as on a full disk. */
    failingSql: null,
    isConnected: true,
    /** What NetInfo believes. */
    isReportedConnected: true,
    /** Every HTTP call so far: its method, path, status and receivedBytes. */
    calls: [],
    openCalls: new Map(),
    appState: 'active',
    /** How far the phone's clock is ahead of the real one. */
    clockShiftMs: 0,
    /** Where the phone is now. `Date` stays in the zone that Jest started in. */
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    locale: {
      languageCode: 'en',
      regionCode: 'US',
      decimalSeparator: '.',
      digitGroupingSeparator: ',',
      currencyCode: 'EUR',
    },
    permission: { granted: true, canAskAgain: true },
    permissionRequests: 0,
    /** `ready`, `silent`, `missing` or `busy`. */
    cameraState: 'ready',
    sensor: { width: 3024, height: 4032 },
    shots: [],
    /** Set to make the encoder write these bytes. */
    nextJpeg: null,
    encodings: [],
    /** Native bitmaps and contexts that have not been released. */
    heldBitmaps: new Set(),
  };
}

/** The state of the pretend phone, which the fake native modules read. */
export const device = {
  ...newDevice(),
  // Modules subscribe as they load, which is once for a file of tests.
  connectionListeners: new Set(),
  appStateListeners: new Set(),
};

export const databasePath = () => join(device.container, 'documents/expenses.db');

export const resetDevice = () => Object.assign(device, newDevice());
