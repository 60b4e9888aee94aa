import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';

import type { DisplayedFile } from '@/libs/device/contracts';
import type { ReceiptKeeper } from '@/libs/receipts/keeper';
import type { Receipt } from '@/libs/rules/model';

import { draftAtom } from './screen-state';
import { workspaceAtom } from './services';
import { useAction, type ActionRunner } from './use-action';
import { useConfirm } from './use-confirmation';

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
        const mayDelete = await confirm({
          title: 'Delete this receipt?',
          message: 'The photo will be removed from this expense.',
          yes: 'Delete',
          no: 'Keep',
          destructive: true,
        });
        if (mayDelete) {
          await changeReceipts((keeper, expenseId) => keeper.detach(expenseId, receipt));
        }
      }),
  };
}

export type ReceiptImage = { uri: string } | 'missing' | 'loading';

export function useReceiptImage({ fileName, sizeBytes }: Receipt): ReceiptImage {
  const { keeper } = useAtomValue(workspaceAtom);
  const [loaded, setLoaded] = useState<{ fileName: string; file: DisplayedFile | null }>();

  useEffect(() => {
    const loading = keeper.display({ fileName, sizeBytes }).catch(() => null);
    let isWanted = true;
    void loading.then((file) => isWanted && setLoaded({ fileName, file }));
    return () => {
      isWanted = false;
      void loading.then((file) => file?.release());
    };
  }, [keeper, fileName, sizeBytes]);

  if (loaded?.fileName !== fileName) return 'loading';
  return loaded.file ? { uri: loaded.file.uri } : 'missing';
}
