import { usePreventRemove } from 'expo-router/react-navigation';
import { useAtomValue, useSetAtom } from 'jotai';
import { useState } from 'react';

import { haptics } from '@/libs/device/haptics';
import { today } from '@/libs/rules/days';
import { checkDraft, hasChanges, type Draft } from '@/libs/rules/draft';
import type { FieldErrors } from '@/libs/rules/expense-check';
import type { ExpenseForm } from '@/libs/rules/expense-form';
import { isLocked, type ExpenseClass } from '@/libs/rules/model';
import { explainFailure } from '@/libs/rules/refusal';

import { cancelDraftAtom, changeFormAtom, deleteExpenseAtom, saveDraftAtom } from './draft-actions';
import { blockerAtom, draftAtom } from './screen-state';
import { useAction } from './use-action';
import type { FormContext } from './use-lists';

export type Editor = {
  form: ExpenseForm;
  context: FormContext;
  expenseClass: ExpenseClass | undefined;
  isLocked: boolean;
  errors: FieldErrors;
  /** Counts the taps on Save that errors have turned away. */
  refusedSaves: number;
  /** The user asked for something else, and was led back to this draft. */
  wasLedBack: boolean;
  failure: string | null;
  change: (change: Partial<ExpenseForm> | ((form: ExpenseForm) => ExpenseForm)) => void;
  save: () => void;
  cancel: () => void;
  remove: () => void;
};

export function useEditor(draft: Draft, context: FormContext): Editor {
  const { run, error } = useAction();
  const changeForm = useSetAtom(changeFormAtom);
  const saveDraft = useSetAtom(saveDraftAtom);
  const cancelDraft = useSetAtom(cancelDraftAtom);
  const deleteExpense = useSetAtom(deleteExpenseAtom);
  const isOpen = useAtomValue(draftAtom) !== null;
  const wasLedBack = useAtomValue(blockerAtom)?.cause === 'draft';

  const { form, saved } = draft;
  const expenseClass = context.classes.find(({ id }) => id === form.classId);
  const { errors } = checkDraft(draft, { ...context, expenseClass, today: today() });
  const hasErrors = Object.keys(errors).length > 0;
  // A new expense is not marked up before the first Save. A saved one that has gone wrong is.
  const [refusedSaves, setRefusedSaves] = useState(saved && hasErrors ? 1 : 0);
  const [writeFailure, setWriteFailure] = useState<string | null>(null);

  const cancel = (): void => run('The changes were not discarded.', cancelDraft);
  usePreventRemove(isOpen && hasChanges(draft), cancel);

  return {
    form,
    context,
    expenseClass,
    isLocked: saved !== null && isLocked(saved),
    errors: refusedSaves > 0 ? errors : {},
    refusedSaves,
    wasLedBack,
    failure: error ?? writeFailure,
    change(change) {
      changeForm(typeof change === 'function' ? change : (old) => ({ ...old, ...change })).then(
        () => setWriteFailure(null),
        (thrown) => setWriteFailure(explainFailure(thrown, 'Your last change is not stored yet.')),
      );
    },
    save() {
      if (!isOpen) return;
      if (hasErrors) {
        haptics.error();
        return setRefusedSaves(refusedSaves + 1);
      }
      run('The expense was not saved.', async () => {
        await saveDraft();
        haptics.success();
      });
    },
    cancel,
    remove: () => run('The expense was not deleted.', deleteExpense),
  };
}
