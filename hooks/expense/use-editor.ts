import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { keys } from '@/hooks/app/query-keys';
import { useAction } from '@/hooks/app/use-action';
import { usePresentRegion } from '@/hooks/app/use-region';
import { useReread } from '@/hooks/app/use-view';
import { useWorkspace } from '@/hooks/app/use-workspace';
import type { EditorContext } from '@/hooks/lists/use-lists';
import { useSheetClosing } from '@/hooks/navigation/use-leave';
import { useOfferNewReport } from '@/hooks/report/use-new-report';
import { toDelete, toDiscard, useConfirm } from '@/hooks/ui/use-confirmation';
import { haptics } from '@/libs/device/haptics';
import { loggedAs } from '@/libs/log';
import { formatDay, isDay, isLongAgo, todayIn } from '@/libs/rules/days';
import { checkDraft, hasChanges, type Draft } from '@/libs/rules/draft';
import type { FieldErrors } from '@/libs/rules/expense-check';
import type { ExpenseForm } from '@/libs/rules/expense-form';
import { isLocked, type Day, type ExpenseClass, type ServerCopy } from '@/libs/rules/model';
import type { Region } from '@/libs/rules/region';
import { deleteExpense, discardDraft, saveDraft } from '@/services/drafts';

import { useForm, type FormChange } from './use-form';

export type Editor = {
  form: ExpenseForm;
  context: EditorContext;
  region: Region;
  today: Day;
  expenseClass: ExpenseClass | undefined;
  isLocked: boolean;
  isDateOdd: boolean;
  errors: FieldErrors;
  /** Counts the taps on Save that errors have turned away. */
  refusedSaves: number;
  failure: string | null;
  change: (change: FormChange) => void;
  save: () => void;
  cancel: () => void;
  remove: () => void;
};

const DELETE_WARNINGS: Record<ServerCopy, string> = {
  none: 'The expense and its receipts will be removed from this device.',
  maybe:
    'The server may already have this expense, and deleting it here does not remove it there. Ask your AP team before you enter it again, or it could be paid twice.',
  stored:
    'The server already has this expense, and deleting it here does not remove it there. Receipts that have not been sent will be lost.',
};

export function useEditor(stored: Draft, context: EditorContext): Editor {
  const workspace = useWorkspace();
  const { run, error } = useAction();
  const confirm = useConfirm();
  const reread = useReread();
  const { offerIfEmpty } = useOfferNewReport();
  const { form, change, failure } = useForm(stored);
  const draft = { ...stored, form };
  const { expenseId, saved } = draft;

  const region = usePresentRegion();
  const today = todayIn(region);
  const expenseClass = context.classes.find(({ id }) => id === form.classId);
  const { errors } = checkDraft(draft, { ...context, expenseClass, region });
  const hasErrors = Object.keys(errors).length > 0;
  const isDateOdd = isDay(form.date) && isLongAgo(form.date, today);
  // A new expense is not marked up before the first Save. A saved one that has gone wrong is.
  const [refusedSaves, setRefusedSaves] = useState(saved && hasErrors ? 1 : 0);

  const { isClosed, close, cancel } = useSheetClosing(hasChanges(draft), (closeSheet) =>
    run({ stage: 'drafts.discard', failure: 'The changes were not discarded.' }, async () => {
      const question = toDiscard('What you entered and any new photos will be lost.');
      if (hasChanges(draft) && !(await confirm(question))) return;
      await discardDraft(workspace, expenseId);
      closeSheet();
    }),
  );
  useOnLeaving(() => {
    if (isClosed || hasChanges(draft)) return;
    discardDraft(workspace, expenseId).catch(loggedAs('drafts.discard'));
  });

  async function saveUnlessDateIsWrong(): Promise<void> {
    if (isDateOdd && form.date !== saved?.date) {
      const message = `${formatDay(form.date, region)} is more than a year ago.`;
      const question = { title: 'Is the date right?', message, yes: 'Keep it', no: 'Change it' };
      if (!(await confirm(question))) return;
    }
    await saveDraft(workspace, expenseId, form);
    await reread(keys.report);
    haptics.success();
    close();
  }

  return {
    ...{ form, context, region, today, expenseClass, isDateOdd, refusedSaves, change, cancel },
    isLocked: saved !== null && isLocked(saved),
    errors: refusedSaves > 0 ? errors : {},
    failure: error ?? failure,
    save() {
      if (isClosed) return;
      if (hasErrors) {
        haptics.error();
        return setRefusedSaves(refusedSaves + 1);
      }
      run({ stage: 'drafts.save', failure: 'The expense was not saved.' }, saveUnlessDateIsWrong);
    },
    remove: () =>
      run({ stage: 'drafts.delete', failure: 'The expense was not deleted.' }, async () => {
        const copy = saved?.failure?.mayBeRepeat ? 'maybe' : (saved?.serverCopy ?? 'none');
        if (!(await confirm(toDelete('expense', DELETE_WARNINGS[copy])))) return;
        await deleteExpense(workspace, expenseId);
        await reread(keys.report);
        await offerIfEmpty().finally(close);
      }),
  };
}

function useOnLeaving(onLeaving: () => void): void {
  const navigation = useNavigation();
  const notify = useEffectEvent(onLeaving);
  useEffect(() => navigation.addListener('beforeRemove', () => notify()), [navigation]);
}
