import { useMemo, useState } from 'react';

import { useAction } from '@/hooks/app/use-action';
import { usePresentRegion } from '@/hooks/app/use-region';
import { useMakeDefault } from '@/hooks/defaults/use-defaults';
import type { EditorContext } from '@/hooks/lists/use-lists';
import { useImportAsPages, type Choosers } from '@/hooks/receipts/use-import';
import { useReport } from '@/hooks/report/use-report';
import { haptics } from '@/libs/device/haptics';
import { suggestClasses } from '@/libs/rules/class-suggestions';
import { todayIn } from '@/libs/rules/days';
import { checkDraft, type Draft } from '@/libs/rules/draft';
import { duplicatesAmong, type DuplicateCause } from '@/libs/rules/duplicates';
import { centsSoFar, type FieldErrors } from '@/libs/rules/expense-check';
import type { ExpenseForm } from '@/libs/rules/expense-form';
import { isLocked, kindOf, type Day, type ExpenseClass } from '@/libs/rules/model';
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
    suggestedClasses: ExpenseClass[];
    duplicate: DuplicateCause | null;
    showsCompanyCard: boolean;
    /** How many other expenses are waiting to be finished. */
    pileCount: number;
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
  const { expenseId: id, saved, photos } = draft;
  const actions = useEditorActions(run, draft, region);

  const expenseClass = context.classes.find((each) => each.id === form.classId);
  const checking = { ...context, expenseClass, region };
  const { errors } = checkDraft(draft, checking);
  const hasErrors = Object.keys(errors).length > 0;
  // A new expense is not marked up before the first Save. A saved one that has gone wrong is.
  const [refusedSaves, setRefusedSaves] = useState(saved && hasErrors ? 1 : 0);
  const ifValid = (save: () => void) => (): void => {
    if (!hasErrors) return save();
    haptics.error();
    setRefusedSaves(refusedSaves + 1);
  };

  const report = useReport();
  const causeOf = useMemo(
    () => duplicatesAmong(report ? [...report.expenses, ...report.unfinished] : []),
    [report],
  );
  const fingerprints = draft.receipts.flatMap(
    ({ photoId, digest }) =>
      photos.find((photo) => photo.id === photoId)?.fingerprint ?? digest ?? [],
  );

  const [kind, note, words] = [kindOf(form.type), form.note, stored.reading?.words];
  const { classes, recentClassIds: recentIds } = context;
  const suggestedClasses = useMemo(
    () =>
      suggestClasses(classes, {
        kind,
        note,
        words: words ?? [],
        expenses: report?.expenses ?? [],
        recentIds,
      }),
    [classes, kind, note, words, report, recentIds],
  );

  return {
    ...{ ...actions, save: ifValid(actions.save), repeat: ifValid(actions.repeat) },
    ...useImportAsPages(action, draft),
    ...{ draft, form, context, region, expenseClass, suggestedClasses, refusedSaves, change },
    today: todayIn(region),
    duplicate: causeOf({
      id,
      date: form.date,
      amountCents: centsSoFar(form, checking),
      fingerprints,
    }),
    showsCompanyCard: saved
      ? !!report?.expenses.find((row) => row.id === id)?.showsCompanyCard
      : !!stored.reading?.cardId,
    pileCount: report?.unfinished.filter((row) => row.id !== id).length ?? 0,
    isLocked: saved !== null && isLocked(saved),
    isScanning: photos.some((photo) => photo.isScanning),
    errors: refusedSaves > 0 ? errors : {},
    failure: error ?? failure,
    makeDefault: useMakeDefault(run),
  };
}
