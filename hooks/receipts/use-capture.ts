import { useQueryClient } from '@tanstack/react-query';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';

import { keys } from '@/hooks/app/query-keys';
import { useAction, useIsRunning } from '@/hooks/app/use-action';
import { useReread } from '@/hooks/app/use-view';
import { useWorkspace } from '@/hooks/app/use-workspace';
import { showDraft, useDraft } from '@/hooks/expense/use-draft';
import type { CameraSubject } from '@/hooks/navigation/screens';
import { useLeaveWhen } from '@/hooks/navigation/use-leave';
import { useSubject } from '@/hooks/navigation/use-subject';
import type { ChosenFile, Picture } from '@/libs/device/contracts';
import type { Draft } from '@/libs/rules/draft';
import { MAX_RECEIPTS } from '@/libs/rules/limits';
import { Refusal } from '@/libs/rules/refusal';
import { beginExpense, viewDraft } from '@/services/drafts';
import { attachPictures } from '@/services/receipts/attach';
import { importAsExpenses, importAsPages } from '@/services/receipts/import';

import { useChoosers, type Choosers } from './use-import';

export type Capture = Choosers & {
  /** What a photo becomes. */
  purpose: 'expense' | 'page' | 'retake';
  isSeveral: boolean;
  takenCount: number;
  isBusy: boolean;
  error: string | null;
  toggleSeveral: () => void;
  shoot: (takePicture: () => Promise<Picture>) => void;
};

const MOST_PHOTOS_FOR_A_PILE = 50;

/** The camera screen's work. One photo closes it, unless Several is on. */
export function useCapture(): Capture {
  const { id, replacing } = useSubject<CameraSubject>();
  const workspace = useWorkspace();
  const queries = useQueryClient();
  const reread = useReread();
  const action = useAction();
  const { run, error } = action;
  const isBusy = useIsRunning(action);
  const [isSeveral, setSeveral] = useState(false);
  const [takenCount, setTakenCount] = useState(0);
  const [end, setEnd] = useState<{ opens: Draft | null } | null>(null);
  const receiptCount = useDraft(id ?? '')?.receipts.length ?? 0;
  const room = replacing ? 1 : MAX_RECEIPTS - receiptCount;

  useEffect(() => workspace.scanning.warmUp(), [workspace.scanning]);
  // Leaving now would let the expense be saved without the photo.
  usePreventRemove(isBusy && !end, () => undefined);
  useLeaveWhen(end ? !end.opens : room <= 0 && !isBusy);
  const openEditor = useEffectEvent((draft: Draft) =>
    showDraft(queries, workspace, draft, { how: 'replace' }),
  );
  useEffect(() => void (end?.opens && openEditor(end.opens)), [end]);

  async function afterPages(expenseId: string, count: number): Promise<void> {
    await reread((accountId) => keys.draft(accountId, expenseId));
    if (isSeveral) setTakenCount(takenCount + count);
    else setEnd({ opens: null });
  }

  async function afterExpenses([first, ...others]: string[], isPile: boolean): Promise<void> {
    if (first === undefined) return;
    if (!isPile) return setEnd({ opens: await viewDraft(workspace, first) });
    setTakenCount(takenCount + 1 + others.length);
    void reread(keys.report);
  }

  async function takeFiles(files: ChosenFile[]): Promise<void> {
    if (id) {
      return afterPages(id, await importAsPages(workspace, { expenseId: id, replacing }, files));
    }
    const isPile = isSeveral || files.length > 1;
    const { expenseIds, problems } = await importAsExpenses(workspace, files, isPile);
    await afterExpenses(expenseIds, isPile);
    if (problems.length > 0) throw new Refusal(problems.join('\n'));
    if (isPile && !isSeveral) setEnd({ opens: null });
  }

  return {
    ...useChoosers(action, id ? room : MOST_PHOTOS_FOR_A_PILE, takeFiles),
    purpose: replacing ? 'retake' : id ? 'page' : 'expense',
    isSeveral,
    takenCount,
    isBusy: isBusy || end !== null,
    error,
    toggleSeveral: () => setSeveral(!isSeveral),
    shoot(takePicture) {
      if (end) return;
      run({ stage: 'receipts.attach', failure: 'The photo was not saved.' }, async () => {
        const destination = id ? { expenseId: id, replacing } : beginExpense(workspace, isSeveral);
        const picture = await takePicture();
        await attachPictures(workspace, destination, [async () => picture]);
        await (id ? afterPages(id, 1) : afterExpenses([destination.expenseId], isSeveral));
      });
    },
  };
}
