import { useQuery } from '@tanstack/react-query';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useAtomCallback } from 'jotai/utils';
import * as z from 'zod';

import { findAccount, findLatestAccount, recordSignIn } from '@/db/accounts';
import { readJson } from '@/libs/ap/answers';
import { logInAt } from '@/libs/ap/sign-in';
import { regionCurrency } from '@/libs/device/region';
import { deleteSecret, readSecret, writeSecret } from '@/libs/device/secrets';
import { Refusal } from '@/libs/rules/refusal';

import { clearScreensAtom } from './screen-state';
import { servicesOf, sessionAtom } from './services';
import { refreshEveryListAtom } from './use-list-refresh';
import { reread } from './use-stored';

export type Credentials = { serverUrl: string; username: string; password: string };
export type SignedIn = { isSameAccount: boolean; hasEveryList: boolean };

const SESSION_KEY = 'session';
const storedSession = z.object({
  serverUrl: z.string(),
  userId: z.string(),
  token: z.string(),
  expiresAt: z.string().nullable(),
});

export const restoreSessionAtom = atom(null, async (get, set) => {
  const stored = readJson((await readSecret(SESSION_KEY)) ?? '', storedSession);
  // The keychain outlives a reinstall, so its account may be gone.
  const account = stored && (await servicesOf(get).database.read((tx) => findAccount(tx, stored)));
  if (!account) return;
  const session = { ...stored, accountId: account.id };
  set(sessionAtom, session);
  void set(refreshEveryListAtom, session);
});

const signInAtom = atom(null, async (get, set, credentials: Credentials): Promise<SignedIn> => {
  const { database, newId } = servicesOf(get);
  const { serverUrl, username, password } = credentials;
  const login = await logInAt(serverUrl, username, password);
  if (login.error !== undefined) throw new Refusal(login.error);

  const { userId, token, expiresAt = null, baseCurrency = null } = login.value;
  const currencies = { serverCurrency: baseCurrency, regionCurrency: regionCurrency() };
  const accountId = await database.write((tx) =>
    recordSignIn(tx, { serverUrl, userId, username, ...currencies }, newId()),
  );
  const stored = { serverUrl, userId, token, expiresAt };
  const session = { ...stored, accountId };
  const isSameAccount = get(sessionAtom)?.accountId === accountId;
  // An account that is already in use has its lists, and may have an upload waiting.
  const refreshing = set(refreshEveryListAtom, session);
  const hasEveryList = isSameAccount || (await refreshing);
  await writeSecret(SESSION_KEY, JSON.stringify(stored));
  await Promise.all([reread(get, accountId, 'report'), reread(get, accountId, 'prefill')]);

  if (!isSameAccount) set(clearScreensAtom);
  set(sessionAtom, session);
  return { isSameAccount, hasEveryList };
});

export const signOutAtom = atom(null, async (_get, set) => {
  await deleteSecret(SESSION_KEY);
  set(clearScreensAtom);
  set(sessionAtom, null);
});

export const useAccountId = (): number | null => useAtomValue(sessionAtom)?.accountId ?? null;

export const useSignIn = (): ((credentials: Credentials) => Promise<SignedIn>) =>
  useSetAtom(signInAtom);

/** The last sign-in's server and name. Undefined until read. */
export function useRememberedSignIn(): Omit<Credentials, 'password'> | undefined {
  const read = useAtomCallback(async (get) => {
    const latest = await servicesOf(get).database.read(findLatestAccount);
    return { serverUrl: latest?.serverUrl ?? '', username: latest?.username ?? '' };
  });
  return useQuery({ queryKey: ['remembered'], queryFn: read, networkMode: 'always', gcTime: 0 })
    .data;
}
