import { MutationCache, notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { atom, useAtomValue } from 'jotai';

import { logFault } from '@/libs/log';
import { Refusal } from '@/libs/rules/refusal';

/** `stage` names the step in the log, and `failure` says to the user what did not happen. */
export type Step = { stage: string; failure: string };

// After a timer, which is the default, a frame could be painted with what was read before.
notifyManager.setScheduler(queueMicrotask);

// A refusal is no fault, and its words can quote what the user typed.
function logUnlessRefusal(stage: unknown, error: unknown): void {
  if (!(error instanceof Refusal)) logFault(String(stage), error);
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey: [root, , topic] }) =>
        logUnlessRefusal(`read.${root === 'account' ? topic : root}`, error),
    }),
    mutationCache: new MutationCache({
      onError: (error, variables, _result, { meta }) =>
        logUnlessRefusal(meta?.stage ?? (variables as Step).stage, error),
    }),
    // Most work is the database's, which needs no network and changes only when the app changes it.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

// Outside the React tree, which Android can rebuild while the database and an upload live on.
const queryClientAtom = atom(createQueryClient);

export const useOwnQueryClient = (): QueryClient => useAtomValue(queryClientAtom);
