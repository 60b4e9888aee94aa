import { useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { keys } from '@/hooks/app/query-keys';
import type { ActionRunner } from '@/hooks/app/use-action';
import { useReread } from '@/hooks/app/use-view';
import { useWorkspace } from '@/hooks/app/use-workspace';
import { useSheetClosing, type SheetClosing } from '@/hooks/navigation/use-leave';
import { useOfferNewReport } from '@/hooks/report/use-new-report';
import { toDelete, toDiscard, useConfirm } from '@/hooks/ui/use-confirmation';
import { haptics } from '@/libs/device/haptics';
import { loggedAs } from '@/libs/log';
import { formatDay, isLongAgo, todayIn } from '@/libs/rules/days';
import { hasChanges, type Draft } from '@/libs/rules/draft';
import type { ServerCopy } from '@/libs/rules/model';
import type { Region } from '@/libs/rules/region';
import {
  deleteExpense,
  discardDraft,
  leaveUnfinished,
  saveAndRepeat,
  saveDraft,
} from '@/services/drafts';

import { showDraft } from './use-draft';

export type EditorActions = Record<'save' | 'repeat' | 'finishLater' | 'remove', () => void> & {
  closing: SheetClosing;
};

const SAVING = { stage: 'drafts.save', failure: 'The expense was not saved.' };

const DELETE_WARNINGS: Record<ServerCopy, string> = {
  none: 'The expense and its receipts will be removed from this device.',
  maybe:
    'The server may already have this expense, and deleting it here does not remove it there. Ask your AP team before you enter it again, or it could be paid twice.',
  stored:
    'The server already has this expense, and deleting it here does not remove it there. Receipts that have not been sent will be lost.',
};

/** The ways out of the editor. `draft` has the form as it is on screen. */
export function useEditorActions(
  run: ActionRunner['run'],
  draft: Draft,
  region: Region,
): EditorActions {
  const { expenseId, form, saved, isUnfinished } = draft;
  const workspace = useWorkspace();
  const queries = useQueryClient();
  const confirm = useConfirm();
  const reread = useReread();
  const { offerIfEmpty } = useOfferNewReport();

  async function discard(): Promise<void> {
    await discardDraft(workspace, expenseId);
    if (isUnfinished) await reread(keys.report);
  }
  const closing = useSheetClosing(hasChanges(draft), (closeSheet) =>
    run({ stage: 'drafts.discard', failure: 'The changes were not discarded.' }, async () => {
      const question = toDiscard(
        isUnfinished
          ? 'What you have just entered will be lost. The expense stays unfinished, with its photos.'
          : 'What you entered and any new photos will be lost.',
      );
      if (hasChanges(draft) && !(await confirm(question))) return;
      await discard();
      closeSheet();
    }),
  );
  const { isClosed, close } = closing;
  useOnLeaving(() => {
    if (!isClosed() && !hasChanges(draft)) discard().catch(loggedAs('drafts.discard'));
  });

  /** `save` returns the draft that takes this one's place, if any. */
  function saveBy(save: typeof saveDraft): void {
    if (isClosed()) return;
    run(SAVING, async () => {
      if (isLongAgo(form.date, todayIn(region)) && form.date !== saved?.date) {
        const message = `${formatDay(form.date, region)} is more than a year ago.`;
        if (
          !(await confirm({
            title: 'Is the date right?',
            message,
            yes: 'Keep it',
            no: 'Change it',
          }))
        )
          return;
      }
      const next = await save(workspace, expenseId, form);
      // The next one of a pile need not wait for a long report.
      await reread(next ? keys.recentClasses : keys.report);
      haptics.success();
      if (next) showDraft(queries, workspace, next, { how: 'setParams' });
      else close();
      void reread(next ? keys.report : keys.recentClasses);
    });
  }

  return {
    closing,
    save: () => saveBy(saveDraft),
    repeat: () => saveBy(saveAndRepeat),
    finishLater: () =>
      run({ stage: 'drafts.keep', failure: 'The expense was not kept.' }, async () => {
        await leaveUnfinished(workspace, expenseId, form);
        close();
        await reread(keys.report);
      }),
    remove: () =>
      run({ stage: 'drafts.delete', failure: 'The expense was not deleted.' }, async () => {
        const copy = saved?.failure?.mayBeRepeat ? 'maybe' : (saved?.serverCopy ?? 'none');
        if (!(await confirm(toDelete('expense', DELETE_WARNINGS[copy])))) return;
        await deleteExpense(workspace, expenseId);
        await reread(keys.report);
        if (saved) await offerIfEmpty().finally(close);
        else close();
      }),
  };
}

function useOnLeaving(onLeaving: () => void): void {
  const navigation = useNavigation();
  const notify = useEffectEvent(onLeaving);
  useEffect(() => navigation.addListener('beforeRemove', () => notify()), [navigation]);
}
