import {
  useQueries,
  useQuery,
  type QueryClient,
  type QueryState,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useId } from 'react';

import { keys } from '@/hooks/app/query-keys';
import { useReread } from '@/hooks/app/use-view';
import { useWorkspace } from '@/hooks/app/use-workspace';
import type { RefreshState } from '@/libs/rules/list-words';
import { everyList, type ListName, type RefreshOutcome } from '@/libs/rules/lists';
import { refreshBetweenUploads, viewVersion } from '@/services/lists/lists';

import { useElements } from './use-lists';

/** `isCostly` when asking again means downloading the whole list again. */
type Refreshed = { outcome: RefreshOutcome; isCostly: boolean };

const COSTLY_LIST_STAYS_FRESH_MS = 15 * 60_000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** One query a list. It runs at the start, on reconnecting and on each return to the app. */
function useRefreshQuery(): (list: ListName, picker?: string) => UseQueryOptions<Refreshed> {
  const workspace = useWorkspace();
  const reread = useReread();
  return (list, picker) => ({
    queryKey: keys.refresh(workspace.token, list, picker),
    async queryFn(context) {
      const isUrgent = picker !== undefined;
      // Without the signal, a picker's refresh runs to its end after the picker has closed.
      const signal = isUrgent ? undefined : context.signal;
      const outcome = await refreshBetweenUploads(workspace, list, { signal, isUrgent });
      if (outcome === 'changed') {
        await reread((id) => keys.list(id, list), keys.missingLists, keys.formContext, keys.report);
        if (list === 'cards') await reread(keys.drafts);
      } else if (outcome === 'unchanged') await reread((id) => keys.version(id, list));
      const isThere = outcome === 'changed' || outcome === 'unchanged';
      const isOversized = outcome === 'tooLarge' || outcome === 'tooLong';
      return {
        outcome,
        isCostly: isOversized || (isThere && !(await viewVersion(workspace, list))?.etag),
      };
    },
    networkMode: 'online',
    staleTime: ({ state }) => (state.data?.isCostly ? COSTLY_LIST_STAYS_FRESH_MS : 0),
    refetchOnReconnect: 'always',
    refetchOnMount: 'always',
    refetchInterval({ state }) {
      const mayPass = ['unreachable', 'malformed'].includes(state.data?.outcome ?? '');
      const tries = state.dataUpdateCount + state.errorUpdateCount;
      return (mayPass || state.status === 'error') && Math.min(LONGEST_RETRY_MS, 1000 * 2 ** tries);
    },
  });
}

export function useListsKeptFresh(): void {
  const queryOf = useRefreshQuery();
  const lists = everyList(useElements() ?? []);
  useQueries({
    queries: lists.map((list) => ({ ...queryOf(list), notifyOnChangeProps: [] })),
  });
}

export const refreshEveryList = (queries: QueryClient): void =>
  void queries.invalidateQueries({ queryKey: keys.refreshes }, { cancelRefetch: false });

export function refreshStateOf({
  data,
  fetchStatus,
  status,
}: Pick<QueryState, 'data' | 'fetchStatus' | 'status'>): RefreshState {
  if (fetchStatus !== 'idle') return fetchStatus === 'paused' ? 'offline' : 'refreshing';
  return status === 'error'
    ? 'notStored'
    : ((data as Refreshed | undefined)?.outcome ?? 'refreshing');
}

/** Refreshes the list, ahead of the others, when its picker opens. */
export const useListRefresh = (list: ListName): RefreshState =>
  refreshStateOf(useQuery(useRefreshQuery()(list, useId())));
