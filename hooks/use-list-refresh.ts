import { onlineManager } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { atom, useAtomValue, useSetAtom, useStore } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { listClasses } from '@/db/lists';
import { createApClient } from '@/libs/ap/client';
import { digestOf } from '@/libs/device/crypto';
import { refreshList, type RefreshResult } from '@/services/lists/refresh';
import { allElements } from '@/libs/rules/gl-values';
import { elementList, type ListName } from '@/libs/rules/lists';

import { servicesOf, sessionAtom, workspaceAtom, type Session } from './services';
import { reread } from './use-stored';

export type RefreshState = RefreshResult | 'refreshing' | 'offline' | 'notStored';

type Queue = { mutex: Mutex; session: Session; waiting: Promise<RefreshState> | null };

const keyOf = ({ accountId }: Session, list: ListName): string => `${accountId} ${list}`;
const queuesAtom = atom(() => new Map<string, Queue>());
const statesAtom = atom<Record<string, RefreshState>>({});

const refreshNowAtom = atom(null, async (get, _set, session: Session, list: ListName) => {
  if (!onlineManager.isOnline()) return 'offline';
  const { accountId, serverUrl, token } = session;
  const parts = { ...servicesOf(get), client: createApClient({ serverUrl, token }), digestOf };
  const result = await refreshList(parts, accountId, list).catch(() => 'notStored' as const);
  if (result === 'refreshed') {
    await Promise.all([reread(get, accountId, 'list', list), reread(get, accountId, 'prefill')]);
  }
  return result;
});

/**
 * A refresh under way may have set off with an old token, or before the list changed. So callers
 * wait for it, and then share one more.
 */
const refreshAtom = atom(null, (get, set, session: Session, list: ListName) => {
  const key = keyOf(session, list);
  const queue = get(queuesAtom).get(key) ?? { mutex: new Mutex(), session, waiting: null };
  get(queuesAtom).set(key, queue);
  const show = (state: RefreshState): RefreshState => {
    set(statesAtom, (states) => ({ ...states, [key]: state }));
    return state;
  };

  show('refreshing');
  queue.session = session;
  queue.waiting ??= queue.mutex.runExclusive(async () => {
    queue.waiting = null;
    const state = await set(refreshNowAtom, queue.session, list);
    return queue.waiting ? state : show(state);
  });
  return queue.waiting;
});

/** Resolves to whether every list is now fresh. */
export const refreshEveryListAtom = atom(null, async (get, set, session: Session) => {
  const refresh = (list: ListName): Promise<RefreshState> => set(refreshAtom, session, list);

  async function refreshClassesAndElements(): Promise<RefreshState[]> {
    const state = await refresh('expense-classes');
    const classes = await servicesOf(get).database.read((tx) => listClasses(tx, session.accountId));
    return [state, ...(await Promise.all(allElements(classes).map(elementList).map(refresh)))];
  }
  const states = await Promise.all([
    refreshClassesAndElements(),
    refresh('cards'),
    refresh('customers'),
  ]);
  return states.flat().every((state) => state === 'refreshed');
});

/** Refreshes the list when its picker opens. */
export function useListRefresh(list: ListName): RefreshState {
  const workspace = useAtomValue(workspaceAtom);
  const refresh = useSetAtom(refreshAtom);
  useEffect(() => void refresh(workspace, list), [refresh, workspace, list]);
  return useAtomValue(statesAtom)[keyOf(workspace, list)] ?? 'refreshing';
}

/** Refreshes every list when the connection returns, or the app comes to the front. */
export function useListsKeptFresh(): void {
  const store = useStore();
  useEffect(() => {
    function refresh(): void {
      const session = store.get(sessionAtom);
      if (session && onlineManager.isOnline()) void store.set(refreshEveryListAtom, session);
    }
    const stopWatchingConnection = onlineManager.subscribe(refresh);
    const appState = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refresh(),
    );
    return () => {
      stopWatchingConnection();
      appState.remove();
    };
  }, [store]);
}
