import { MutationObserver, useIsMutating, useQueryClient } from '@tanstack/react-query';
import { useCallback, useId, useState } from 'react';

import { haptics } from '@/libs/device/haptics';
import { explainFailure } from '@/libs/rules/refusal';

import type { Step } from './query-client';
import { keys } from './query-keys';

export type ActionRunner = {
  id: string;
  /** A tap while an action runs is ignored. */
  run: (step: Step, action: () => Promise<unknown>) => void;
  error: string | null;
};

/** A screen's actions, each a mutation: one runs at a time, and the last failure is kept in words. */
export function useAction(): ActionRunner {
  const queries = useQueryClient();
  const id = useId();
  const [error, setError] = useState<string | null>(null);
  const run = useCallback<ActionRunner['run']>(
    ({ stage, failure }, action) => {
      if (queries.isMutating({ mutationKey: keys.action(id) }) > 0) return;
      setError(null);
      // `useMutation` would draw the whole screen again before the action could get on.
      const mutation = new MutationObserver(queries, {
        mutationKey: keys.action(id, stage),
        mutationFn: action,
        meta: { stage },
      });
      mutation
        .mutate()
        .catch((cause: unknown) => {
          haptics.error();
          setError(explainFailure(cause, failure));
        })
        .finally(mutation.reset);
    },
    [queries, id],
  );
  return { id, run, error };
}

/** Whether that step runs now, or without one, any. */
export const useIsRunning = ({ id }: ActionRunner, step?: Step): boolean =>
  useIsMutating({ mutationKey: keys.action(id, step?.stage) }) > 0;
