import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type BetterSqlite from 'better-sqlite3';

import type { Device, Presence } from '@/libs/device/contracts';
import type { Region } from '@/libs/rules/region';

import { diskFolder, jpegOfSize, pictureSavingAs } from './disk-folder';
import { connectionTo } from './sqlite';

export const US: Region = {
  locale: 'en-US',
  decimalMark: '.',
  groupMark: ',',
  timeZone: 'America/Denver',
  currency: 'USD',
};

export const GERMANY: Region = {
  locale: 'de-DE',
  decimalMark: ',',
  groupMark: '.',
  timeZone: 'Europe/Berlin',
  currency: 'EUR',
};

const unavailable = (): Promise<never> => Promise.reject(new Error('This device has no scanner.'));
const NO_SCANNER = { warmUp: unavailable, scan: unavailable, scanParts: unavailable };

/** What a test can do to the device while the app runs. */
export class Surroundings implements Presence {
  region = US;
  private state = { isInFront: true, isOnline: true };
  private readonly watchers = new Set<() => void>();

  isInFront = (): boolean => this.state.isInFront;
  isOnline = (): boolean => this.state.isOnline;

  watch(onChange: () => void): () => void {
    this.watchers.add(onChange);
    return () => void this.watchers.delete(onChange);
  }

  set(changes: Partial<Surroundings['state']>): void {
    Object.assign(this.state, changes);
    for (const onChange of this.watchers) onChange();
  }
}

/** Real SQLite and real files, in a folder. */
export function nodeDevice(
  root: string,
  sqlite: BetterSqlite.Database,
  surroundings: Surroundings,
): Device {
  const keychain = new Map<string, string>();
  const logPath = join(root, 'log.txt');
  return {
    connectToSqlite: async () => connectionTo(sqlite),
    folder: diskFolder(join(root, 'receipts')),
    secrets: {
      read: async (key) => keychain.get(key) ?? null,
      write: async (key, value) => void keychain.set(key, value),
      remove: async (key) => void keychain.delete(key),
    },
    logFile: {
      read: async () => (existsSync(logPath) ? readFileSync(logPath, 'utf8') : ''),
      write: async (text) => writeFileSync(logPath, text),
    },
    presence: surroundings,
    readRegion: () => surroundings.region,
    newId: () => randomUUID(),
    digestOf: async (content) => createHash('sha256').update(content).digest('hex'),
    scanner: NO_SCANNER,
    openChosenFile: () => Promise.reject(new Error('This device has no decoder.')),
    loadPicture: async () => pictureSavingAs(jpegOfSize(100)),
    loadTurnedPicture: async () => pictureSavingAs(jpegOfSize(100)),
    letScreenSettle: async () => undefined,
    keepAwake: () => () => undefined,
  };
}
