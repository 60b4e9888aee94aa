import { openChosenFile } from './chooser';
import type { Device } from './contracts';
import { digestOf, newId } from './crypto';
import { keepAwake } from './keep-awake';
import { logFile } from './log-file';
import { openStorage } from './open-storage';
import { loadPicture, loadTurnedPicture } from './picture';
import { presence } from './presence';
import { receiptFolder } from './receipt-folder';
import { readRegion } from './region';
import { scanner } from './scanner';
import { secrets } from './secrets';

const SCREEN_CHANGE_MS = 500;

export const thisDevice: Device = {
  connectToSqlite: openStorage,
  folder: receiptFolder,
  secrets,
  logFile,
  presence,
  readRegion,
  newId,
  digestOf,
  scanner,
  openChosenFile,
  loadPicture,
  loadTurnedPicture,
  keepAwake,
  letScreenSettle: () => new Promise((resolve) => setTimeout(resolve, SCREEN_CHANGE_MS)),
};
