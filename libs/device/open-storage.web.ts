import { loggedAs } from '@/libs/log';
import { Refusal } from '@/libs/rules/refusal';

import type { SqlConnection } from './contracts';
import { connectToSqlite } from './sqlite';

// Long enough for the page before a reload to let go.
const LOCK_WAIT_MS = 3_000;

/** Only one tab can hold the database. Also asks the browser to keep the app and its data. */
async function claimStorage(): Promise<void> {
  if (!isSecureContext) throw new Refusal('In a browser, this app needs HTTPS or localhost.');
  void navigator.storage.persist();
  if (!__DEV__)
    void navigator.serviceWorker
      .register('/service-worker.js')
      .catch(loggedAs('start.offlineCopy'));

  return new Promise((resolve, reject) => {
    const holdForever = (): Promise<never> => new Promise(() => resolve());
    navigator.locks
      .request('storage', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdForever)
      .catch(() => reject(new Refusal('This app is open in another tab. Close that one first.')));
  });
}

export const storageClaim: Promise<void> = claimStorage();

const opening = storageClaim.then(connectToSqlite);
// It may fail before start-up has asked for it.
opening.catch(loggedAs('start.storage'));

export const openStorage = (): Promise<SqlConnection> => opening;
