import * as z from 'zod';

import { findAccount, findLatestAccount, recordSignIn } from '@/db/accounts';
import { countNewDrafts } from '@/db/drafts';
import { countExpenses } from '@/db/expenses';
import { readReport } from '@/db/reports';
import { createApClient } from '@/libs/ap/client';
import { readJson } from '@/libs/ap/json';
import { explainFailedLogin } from '@/libs/ap/sign-in';
import { logEvent, loggedAs } from '@/libs/log';
import { codeOf } from '@/libs/rules/failure';
import { Refusal } from '@/libs/rules/refusal';

import type { App, Session, Workspace } from './workspace';

export type Credentials = { serverUrl: string; username: string; password: string };

/** `unsentCount` is how many expenses that account has on the device. */
export type LastSignIn = { serverUrl: string; username: string; unsentCount: number };

const SESSION_KEY = 'session';
const storedSession = z.object({
  serverUrl: z.string(),
  userId: z.string(),
  token: z.string(),
  expiresAt: z.string().nullable().catch(null),
});

export async function restoreSession({ device, database }: App): Promise<Session | null> {
  // Android's store can fail to decrypt. That reads as signed out, and the expenses stay.
  const secret = await device.secrets.read(SESSION_KEY).catch(loggedAs('session.restore'));
  const stored = readJson(secret ?? '', storedSession);
  // The keychain outlives a reinstall, so its account may be gone.
  const account = stored && (await database.read((tx) => findAccount(tx, stored)));
  return account ? { ...stored, accountId: account.id } : null;
}

/** Does not wait for the lists. */
export async function signIn(app: App, credentials: Credentials): Promise<Session> {
  const { device, database, adapter, patience } = app;
  const { serverUrl, username, password } = credentials;
  const answer = await createApClient({ serverUrl, adapter, patience }).logIn(username, password);
  if (answer.kind !== 'accepted') {
    logEvent('session.signIn', codeOf(answer.failure));
    throw new Refusal(explainFailedLogin(answer.failure));
  }

  const { userId, token, expiresAt = null, baseCurrency = null } = answer.value;
  const currencies = { serverCurrency: baseCurrency, regionCurrency: device.readRegion().currency };
  const accountId = await database.write((tx) =>
    recordSignIn(tx, { serverUrl, userId, username, ...currencies }, device.newId()),
  );
  const stored = { serverUrl, userId, token, expiresAt };
  await device.secrets.write(SESSION_KEY, JSON.stringify(stored));
  return { ...stored, accountId };
}

export const signOut = ({ device }: App): Promise<void> => device.secrets.remove(SESSION_KEY);

export const readLastSignIn = ({ database }: App): Promise<LastSignIn> =>
  database.read(async (tx) => {
    const account = await findLatestAccount(tx);
    if (!account) return { serverUrl: '', username: '', unsentCount: 0 };
    const saved = await countExpenses(tx, (await readReport(tx, account.id)).id);
    const unsentCount = saved + (await countNewDrafts(tx, account.id));
    return { serverUrl: account.serverUrl, username: account.username, unsentCount };
  });

/** Any reply at all shows that the device has a connection. */
export async function isServerInReach(workspace: Workspace): Promise<boolean> {
  const answer = await createApClient(workspace).probe();
  return answer.kind === 'accepted' || answer.failure.status !== undefined;
}
