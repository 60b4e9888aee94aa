import { onlineManager, useQuery, type FetchQueryOptions } from '@tanstack/react-query';
import { useAtomValue, useStore, type Getter } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { listClasses } from '@/db/lists';
import { createApClient } from '@/libs/ap/client';
import { digestOf } from '@/libs/device/crypto';
import { refreshList, type RefreshResult } from '@/libs/lists/refresh';
import { allElements } from '@/libs/rules/gl-values';
import { elementList, type ListName } from '@/libs/rules/lists';

import { queryClientAtom, servicesOf, sessionAtom, workspaceAtom, type Session } from './services';
import { reread } from './use-stored';

export type RefreshState = RefreshResult | 'refreshing' | 'offline' | 'notStored';

/** As a query, so that callers who ask at the same time share one refresh. */
const refreshQuery = (
  get: Getter,
  session: Session,
  list: ListName,
): FetchQueryOptions<RefreshState> => ({
  queryKey: [session.accountId, 'refresh', list],
  networkMode: 'always',
  async queryFn() {
    if (!onlineManager.isOnline()) return 'offline';
    const { accountId, serverUrl, token } = session;
    const { database } = servicesOf(get);
    const client = createApClient({ serverUrl, token });
    const result = await refreshList({ database, client, digestOf }, accountId, list).catch(
      () => 'notStored' as const,
    );
    if (result === 'refreshed') {
      await Promise.all([reread(get, accountId, 'list', list), reread(get, accountId, 'prefill')]);
    }
    return result;
  },
});

/** Resolves to whether every list is now fresh. */
export async function refreshEveryList(get: Getter, session: Session): Promise<boolean> {
  async function refresh(list: ListName): Promise<RefreshState> {
    const queryClient = get(queryClientAtom);
    const query = refreshQuery(get, session, list);
    const isShared = queryClient.isFetching({ queryKey: query.queryKey }) > 0;
    const state = await queryClient.fetchQuery(query);
    // The shared refresh may have set off with the token from before a sign-in.
    return isShared && state === 'signInNeeded' ? queryClient.fetchQuery(query) : state;
  }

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
}

/** Refreshes the list when its picker opens, and when the connection returns. */
export function useListRefresh(list: ListName): RefreshState {
  const { get } = useStore();
  const { data, isFetching } = useQuery({
    ...refreshQuery(get, useAtomValue(workspaceAtom), list),
    refetchOnReconnect: true,
    refetchOnWindowFocus: false,
  });
  return isFetching || !data ? 'refreshing' : data;
}

/** Refreshes every list when the connection returns, or the app comes to the front. */
export function useListsKeptFresh(): void {
  const { get } = useStore();
  useEffect(() => {
    function refresh(): void {
      const session = get(sessionAtom);
      if (session && onlineManager.isOnline()) void refreshEveryList(get, session);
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
  }, [get]);
}
