import { useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';

import type { Workspace } from '@/services/workspace';

import { useWorkspace } from './use-workspace';

type KeyOf = (accountId: number) => QueryKey;

/** Reads what the account has stored. `part` picks what the caller shows. Undefined until the first read is in. */
export function useView<Value, Part = Value>(
  keyOf: KeyOf,
  view: (workspace: Workspace) => Promise<Value>,
  part?: (value: Value) => Part,
): Part | undefined {
  const workspace = useWorkspace();
  const queryKey = keyOf(workspace.accountId);
  return useQuery({ queryKey, queryFn: () => view(workspace), select: part, throwOnError: true })
    .data;
}

/** Call after a write. Resolves once the screens hold the new values. */
export function useReread(): (...keysOf: KeyOf[]) => Promise<unknown> {
  const queries = useQueryClient();
  const { accountId } = useWorkspace();
  return (...keysOf) =>
    Promise.all(
      keysOf.map(async (keyOf) => {
        const queryKey = keyOf(accountId);
        // A first read under way would be taken for the new one.
        await queries.cancelQueries({ queryKey });
        await queries.invalidateQueries({ queryKey });
      }),
    );
}
