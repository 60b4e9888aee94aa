import { atom, useSetAtom } from 'jotai';

import type { ReceiptKeeper } from '@/services/receipts/keeper';
import type { Receipt } from '@/libs/rules/model';

import { draftAtom } from './screen-state';
import { workspaceAtom } from './services';
import { useAction, type ActionRunner } from './use-action';
import { toDelete, useConfirm } from './use-confirmation';

type ReceiptChange = (keeper: ReceiptKeeper, expenseId: string) => Promise<Receipt[]>;

export const changeReceiptsAtom = atom(null, async (get, set, change: ReceiptChange) => {
  const expenseId = get(draftAtom)?.expenseId;
  if (!expenseId) return;
  const receipts = await change(get(workspaceAtom).keeper, expenseId);
  set(draftAtom, (draft) => (draft?.expenseId === expenseId ? { ...draft, receipts } : draft));
});

export type ReceiptActions = Omit<ActionRunner, 'run'> & {
  rotate: (receipt: Receipt) => void;
  remove: (receipt: Receipt) => void;
};

export function useReceiptActions(): ReceiptActions {
  const changeReceipts = useSetAtom(changeReceiptsAtom);
  const confirm = useConfirm();
  const { run, ...state } = useAction();
  return {
    ...state,
    rotate: (receipt) =>
      run('The receipt was not rotated.', () =>
        changeReceipts((keeper, expenseId) => keeper.rotate(expenseId, receipt)),
      ),
    remove: (receipt) =>
      run('The receipt was not deleted.', async () => {
        if (await confirm(toDelete('receipt', 'The photo will be removed from this expense.'))) {
          await changeReceipts((keeper, expenseId) => keeper.detach(expenseId, receipt));
        }
      }),
  };
}
