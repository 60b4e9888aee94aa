import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useAtomValue, type Getter } from 'jotai';

import type { Tx } from '@/db/database';

import { queryClientAtom, workspaceAtom } from './services';

type Topic = 'report' | 'prefill' | 'list';
type StoredKey = [Topic, ...unknown[]];

export const storedKey = (accountId: number, key: StoredKey): unknown[] => [accountId, ...key];

/** Reads from the database, and again after `reread`. Undefined until the first read is in. */
export function useStored<Value>(
  key: StoredKey,
  read: (tx: Tx, accountId: number) => Promise<Value>,
  options?: Pick<UseQueryOptions<Value>, 'gcTime' | 'placeholderData'>,
): Value | undefined {
  const { database, accountId } = useAtomValue(workspaceAtom);
  return useQuery<Value>({
    queryKey: storedKey(accountId, key),
    queryFn: () => database.read((tx) => read(tx, accountId)),
    networkMode: 'always',
    staleTime: Infinity,
    throwOnError: true,
    ...options,
  }).data;
}

/** Call after a write. Resolves once the screens hold the new values. */
export const reread = (get: Getter, accountId: number, ...key: StoredKey): Promise<void> =>
  get(queryClientAtom).invalidateQueries({
    queryKey: storedKey(accountId, key),
    refetchType: 'all',
  });
