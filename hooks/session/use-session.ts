import { useQuery, useQueryClient } from '@tanstack/react-query';

import { keys } from '@/hooks/app/query-keys';
import { useApp } from '@/hooks/app/use-workspace';
import { refreshEveryList } from '@/hooks/lists/use-list-refresh';
import { useConfirm } from '@/hooks/ui/use-confirmation';
import { readLastSignIn, signIn, signOut } from '@/services/session';
import type { Credentials, LastSignIn } from '@/services/session';
import type { Session } from '@/services/workspace';

export type { Credentials, LastSignIn };

/** Undefined until read. */
export function useLastSignIn(): LastSignIn | undefined {
  const app = useApp();
  const queryFn = (): Promise<LastSignIn> => readLastSignIn(app);
  return useQuery({ queryKey: keys.lastSignIn, queryFn, gcTime: 0, throwOnError: true }).data;
}

export function useSignIn(): (credentials: Credentials) => Promise<Session> {
  const app = useApp();
  const queries = useQueryClient();
  return async (credentials) => {
    const session = await signIn(app, credentials);
    // The server may have named another currency.
    await queries.invalidateQueries({ queryKey: keys.account(session.accountId) });
    // A new token has new queries, but some servers hand out the same one again.
    if (queries.getQueryData<Session>(keys.session)?.token === session.token)
      refreshEveryList(queries);
    queries.setQueryData(keys.session, session);
    return session;
  };
}

export function useSignOut(): () => Promise<void> {
  const app = useApp();
  const queries = useQueryClient();
  const confirm = useConfirm();
  return async () => {
    const maySignOut = await confirm({
      title: 'Sign out?',
      message:
        'Your expenses, receipts and defaults stay on this device for when you return. Signing in again needs a connection.',
      yes: 'Sign out',
      no: 'Stay signed in',
    });
    if (!maySignOut) return;
    await signOut(app);
    queries.setQueryData(keys.session, null);
  };
}
