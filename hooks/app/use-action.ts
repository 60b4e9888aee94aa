import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useId } from 'react';

import { haptics } from '@/libs/device/haptics';
import { explainFailure } from '@/libs/rules/refusal';

import type { Step } from './query-client';

export type ActionRunner = {
  /** A tap while an action runs is ignored. */
  run: (step: Step, action: () => Promise<unknown>) => void;
  isBusy: boolean;
  /** Of the action that is running. */
  stage: string | undefined;
  error: string | null;
};

/** A screen's actions as one mutation: one runs at a time, and the last failure is kept in words. */
export function useAction(): ActionRunner {
  const queries = useQueryClient();
  const id = useId();
  const { mutate, isPending, error, variables } = useMutation({
    mutationKey: [id],
    mutationFn: ({ action }: Step & { action: () => Promise<unknown> }) => action(),
    onError: haptics.error,
  });
  const run = useCallback<ActionRunner['run']>(
    (step, action) => {
      // `isPending` would let a second tap in before the next render.
      if (queries.isMutating({ mutationKey: [id] }) === 0) mutate({ ...step, action });
    },
    [queries, id, mutate],
  );
  return {
    run,
    isBusy: isPending,
    stage: isPending ? variables.stage : undefined,
    error: error && explainFailure(error, variables.failure),
  };
}
