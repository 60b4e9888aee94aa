import { useMutation, useMutationState } from '@tanstack/react-query';

import type { Step } from '@/hooks/app/query-client';
import { keys } from '@/hooks/app/query-keys';
import { useReread } from '@/hooks/app/use-view';
import { useWorkspace } from '@/hooks/app/use-workspace';
import { toDelete, useConfirm } from '@/hooks/ui/use-confirmation';
import { haptics } from '@/libs/device/haptics';
import type { Receipt } from '@/libs/rules/model';
import { explainFailure } from '@/libs/rules/refusal';

type Change = Step & { kind: 'rotate' | 'detach' | 'restoreWhole'; receiptId: string };

export type ReceiptActions = Record<
  'rotate' | 'remove' | 'restoreWhole',
  (receipt: Receipt) => void
>;

const ERROR_KEPT_MS = 10 * 60_000;
const MAY_BE_SENT =
  'The server may already have this photo, and deleting it here does not remove it there. Ask your AP team if it has to go.';

/** Every tap counts: the keeper takes them in turn, and they go on after the viewer has closed. */
export function useReceiptActions(expenseId: string): ReceiptActions {
  const { keeper } = useWorkspace();
  const confirm = useConfirm();
  const reread = useReread();
  const mutationKey = keys.receiptChanges(expenseId);
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: ({ kind, receiptId }: Change) => keeper[kind](expenseId, receiptId),
    onSuccess: () => reread((accountId) => keys.draft(accountId, expenseId)),
    onError(_error, change) {
      haptics.error();
      change.receiptId = keeper.latestIdOf(change.receiptId);
    },
    gcTime: ERROR_KEPT_MS,
  });
  return {
    rotate: ({ id: receiptId }) =>
      mutate({
        kind: 'rotate',
        receiptId,
        stage: 'receipts.rotate',
        failure: 'The receipt was not rotated.',
      }),
    restoreWhole: ({ id: receiptId }) =>
      mutate({
        kind: 'restoreWhole',
        receiptId,
        stage: 'receipts.restore',
        failure: 'The crop was not undone.',
      }),
    async remove({ id: receiptId, sendTried }) {
      const warning = sendTried ? MAY_BE_SENT : 'The photo will be removed from this expense.';
      if (!(await confirm(toDelete('receipt', warning)))) return;
      mutate({
        kind: 'detach',
        receiptId,
        stage: 'receipts.delete',
        failure: 'The receipt was not deleted.',
      });
    },
  };
}

/** By receipt id, why its last change failed. A turn that works gives the photo a new id. */
export function useReceiptErrors(expenseId: string): Map<string, string> {
  const changes = useMutationState({
    filters: { mutationKey: keys.receiptChanges(expenseId), status: 'error' },
    select: ({ state }) => ({ change: state.variables as Change, error: state.error }),
  });
  return new Map(
    changes.map(({ change, error }) => [change.receiptId, explainFailure(error, change.failure)]),
  );
}
