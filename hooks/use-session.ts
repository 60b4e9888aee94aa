import { useQuery } from '@tanstack/react-query';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useAtomCallback } from 'jotai/utils';
import * as z from 'zod';

import { findAccount, findLatestAccount, recordSignIn } from '@/db/accounts';
import { findDraft } from '@/db/drafts';
import { readJson } from '@/libs/ap/answers';
import { logInAt } from '@/libs/ap/sign-in';
import { regionCurrency } from '@/libs/device/region';
import { deleteSecret, readSecret, writeSecret } from '@/libs/device/secrets';
import { Refusal } from '@/libs/rules/refusal';

import { blockerAtom, draftAtom, uploadRunAtom } from './screen-state';
import { servicesOf, sessionAtom, type Session } from './services';
import { refreshEveryList } from './use-list-refresh';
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

/** Nothing of one account's stays on screen for another. */
const switchAccountAtom = atom(null, async (get, set, session: Session | null) => {
  const { database } = servicesOf(get);
  const draft = session && (await database.read((tx) => findDraft(tx, session.accountId)));
  get(uploadRunAtom)?.controller.abort();
  set(uploadRunAtom, null);
  set(blockerAtom, null);
  set(draftAtom, draft);
  set(sessionAtom, session);
});

export const restoreSessionAtom = atom(null, async (get, set) => {
  const stored = readJson((await readSecret(SESSION_KEY)) ?? '', storedSession);
  // The keychain outlives a reinstall, so its account may be gone.
  const account = stored && (await servicesOf(get).database.read((tx) => findAccount(tx, stored)));
  if (!account) return;
  const session = { ...stored, accountId: account.id };
  await set(switchAccountAtom, session);
  void refreshEveryList(get, session);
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
  const hasEveryList = await refreshEveryList(get, session);
  await writeSecret(SESSION_KEY, JSON.stringify(stored));
  await Promise.all([reread(get, accountId, 'report'), reread(get, accountId, 'prefill')]);

  const isSameAccount = get(sessionAtom)?.accountId === accountId;
  if (isSameAccount) set(sessionAtom, session);
  else await set(switchAccountAtom, session);
  return { isSameAccount, hasEveryList };
});

export const signOutAtom = atom(null, async (_get, set) => {
  await deleteSecret(SESSION_KEY);
  await set(switchAccountAtom, null);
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
