import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { keys } from '@/hooks/app/query-keys';
import { useView } from '@/hooks/app/use-view';
import { useWorkspace } from '@/hooks/app/use-workspace';
import type { ListName, ListValue } from '@/libs/rules/lists';
import type { ExpenseClass } from '@/libs/rules/model';
import type { NamedPick } from '@/libs/rules/picks';
import { viewFormContext, type FormContext } from '@/services/defaults';
import {
  search,
  viewClasses,
  viewElements,
  viewMissingCount,
  viewPick,
  viewRecentClassIds,
  viewVersion,
} from '@/services/lists/lists';
import type { ListCursor, ListSearch, ListVersion } from '@/services/lists/lists';

export type EditorContext = FormContext & { classes: ExpenseClass[]; recentClassIds: string[] };

export function useEditorContext(): EditorContext | undefined {
  const context = useView(keys.formContext, viewFormContext);
  const classes = useView(keys.classes, viewClasses);
  const recentClassIds = useView(keys.recentClasses, viewRecentClassIds);
  return context && classes && recentClassIds && { ...context, classes, recentClassIds };
}

export const useElements = (): string[] | undefined => useView(keys.elements, viewElements);

export const useMissingListCount = (): number | undefined =>
  useView(keys.missingLists, viewMissingCount);

/** Null when the list has never been fetched. */
export const useListVersion = (list: ListName): ListVersion | null | undefined =>
  useView(
    (accountId) => keys.version(accountId, list),
    (workspace) => viewVersion(workspace, list),
  );

export const useNamedPick = (list: ListName, code: string | null): NamedPick | null | undefined =>
  useView(
    (accountId) => keys.pick(accountId, list, code),
    async (workspace) => (code === null ? null : viewPick(workspace, { list, code })),
  );

/** `typed` is the search that these values answer, which lags behind the one being typed. */
export type Found = {
  typed: string;
  values: ListValue[];
  recentCount: number;
  showMore: () => void;
};

export function useListSearch(wanted: Omit<ListSearch, 'cursor'>): Found | undefined {
  const workspace = useWorkspace();
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: keys.search(workspace.accountId, wanted.list, wanted),
    queryFn: async ({ pageParam: cursor }) => ({
      typed: wanted.typed,
      ...(await search(workspace, { ...wanted, cursor })),
    }),
    initialPageParam: null as ListCursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
    gcTime: 0,
    throwOnError: true,
  });
  return useMemo(() => {
    if (!data) return undefined;
    const { pages } = data;
    const inOrder = pages.flatMap((page) => [...page.recent, ...page.values]);
    return {
      typed: pages[0]?.typed ?? '',
      values: [...new Map(inOrder.map((value) => [value.code, value])).values()],
      recentCount: pages[0]?.recent.length ?? 0,
      showMore: () => void (pages.at(-1)?.nextCursor && fetchNextPage({ cancelRefetch: false })),
    };
  }, [data, fetchNextPage]);
}
