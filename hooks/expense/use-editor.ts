import { useState } from 'react';

import { useAction } from '@/hooks/app/use-action';
import { usePresentRegion } from '@/hooks/app/use-region';
import { useMakeDefault } from '@/hooks/defaults/use-defaults';
import type { EditorContext } from '@/hooks/lists/use-lists';
import { useImportAsPages, type Choosers } from '@/hooks/receipts/use-import';
import { haptics } from '@/libs/device/haptics';
import { todayIn } from '@/libs/rules/days';
import { checkDraft, type Draft } from '@/libs/rules/draft';
import type { FieldErrors } from '@/libs/rules/expense-check';
import type { ExpenseForm } from '@/libs/rules/expense-form';
import { isLocked, type Day, type ExpenseClass } from '@/libs/rules/model';
import type { ListPick } from '@/libs/rules/picks';
import { withReading } from '@/libs/rules/reading';
import type { Region } from '@/libs/rules/region';

import { useEditorActions, type EditorActions } from './use-editor-actions';
import { useForm, type FormChange } from './use-form';

export type Editor = EditorActions &
  Choosers & {
    /** With the form as it is on screen. */
    draft: Draft;
    form: ExpenseForm;
    context: EditorContext;
    region: Region;
    today: Day;
    expenseClass: ExpenseClass | undefined;
    isLocked: boolean;
    isScanning: boolean;
    errors: FieldErrors;
    /** Counts the taps on Save that errors have turned away. */
    refusedSaves: number;
    failure: string | null;
    change: (change: FormChange) => void;
    makeDefault: (pick: ListPick) => void;
  };

export function useEditor(stored: Draft, context: EditorContext): Editor {
  const action = useAction();
  const { run, error } = action;
  const region = usePresentRegion();
  const { form, change, failure } = useForm(stored, region);
  const draft = {
    ...stored,
    form,
    openedForm: withReading(stored.openedForm, stored.reading, region),
  };
  const { saved, photos } = draft;
  const actions = useEditorActions(run, draft, region);

  const expenseClass = context.classes.find((each) => each.id === form.classId);
  const { errors } = checkDraft(draft, { ...context, expenseClass, region });
  const hasErrors = Object.keys(errors).length > 0;
  // A new expense is not marked up before the first Save. A saved one that has gone wrong is.
  const [refusedSaves, setRefusedSaves] = useState(saved && hasErrors ? 1 : 0);
  const ifValid = (save: () => void) => (): void => {
    if (!hasErrors) return save();
    haptics.error();
    setRefusedSaves(refusedSaves + 1);
  };

  return {
    ...{ ...actions, save: ifValid(actions.save), repeat: ifValid(actions.repeat) },
    ...useImportAsPages(action, draft),
    ...{ draft, form, context, region, expenseClass, refusedSaves, change },
    today: todayIn(region),
    isLocked: saved !== null && isLocked(saved),
    isScanning: photos.some((photo) => photo.isScanning),
    errors: refusedSaves > 0 ? errors : {},
    failure: error ?? failure,
    makeDefault: useMakeDefault(run),
  };
}
