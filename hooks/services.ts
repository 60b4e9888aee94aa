import { QueryClient } from '@tanstack/react-query';
import { atom, type Getter } from 'jotai';

import type { Database } from '@/db/database';
import type { ReceiptKeeper } from '@/services/receipts/keeper';

export type Services = { database: Database; keeper: ReceiptKeeper; newId: () => string };

export type Session = {
  accountId: number;
  serverUrl: string;
  userId: string;
  token: string;
  expiresAt: string | null;
};

export type Workspace = Services & Session;

export const servicesAtom = atom<Services | null>(null);
export const sessionAtom = atom<Session | null>(null);

export const queryClientAtom = atom(
  () => new QueryClient({ defaultOptions: { queries: { retry: false } } }),
);

export function servicesOf(get: Getter): Services {
  const services = get(servicesAtom);
  if (!services) throw new Error('The app has not started.');
  return services;
}

/** For the screens and actions that exist only while someone is signed in. */
export const workspaceAtom = atom((get): Workspace => {
  const session = get(sessionAtom);
  if (!session) throw new Error('No one is signed in.');
  return { ...servicesOf(get), ...session };
});

/** True from the tap on Upload until the machine has returned. */
export const isUploadingAtom = atom(false);
