// What the rest of the report says about an open draft. Save changes the report, so these are called
// where they are shown, and the form around them is not drawn again.
import { useMemo } from 'react';

import { keys } from '@/hooks/app/query-keys';
import { useView } from '@/hooks/app/use-view';
import { useReport } from '@/hooks/report/use-report';
import { suggestClasses } from '@/libs/rules/class-suggestions';
import type { Draft } from '@/libs/rules/draft';
import { duplicatesAmong, type DuplicateCause } from '@/libs/rules/duplicates';
import { centsSoFar } from '@/libs/rules/expense-check';
import { kindOf, type ExpenseClass } from '@/libs/rules/model';
import { viewReport } from '@/services/report-view';

import type { Editor } from './use-editor';

export function useDuplicateCause(editor: Editor): DuplicateCause | null {
  const { draft, form, context, expenseClass, region } = editor;
  const report = useReport();
  const causeOf = useMemo(
    () => duplicatesAmong(report ? [...report.expenses, ...report.unfinished] : []),
    [report],
  );
  return causeOf({
    id: draft.expenseId,
    date: form.date,
    amountCents: centsSoFar(form, { ...context, expenseClass, region }),
    fingerprints: draft.receipts.flatMap(
      ({ photoId, digest }) =>
        draft.photos.find((photo) => photo.id === photoId)?.fingerprint ?? digest ?? [],
    ),
  });
}

export function useShowsCompanyCard({ expenseId, saved, reading }: Draft): boolean {
  const row = useReport()?.expenses.find(({ id }) => id === expenseId);
  return saved ? !!row?.showsCompanyCard : !!reading?.cardId;
}

export function useSuggestedClasses({ draft, form, context }: Editor): ExpenseClass[] {
  const expenses = useReport()?.expenses;
  const [kind, note, words] = [kindOf(form.type), form.note, draft.reading?.words];
  const { classes, recentClassIds: recentIds } = context;
  return useMemo(
    () =>
      suggestClasses(classes, {
        kind,
        note,
        words: words ?? [],
        expenses: expenses ?? [],
        recentIds,
      }),
    [classes, kind, note, words, expenses, recentIds],
  );
}

/** How many other expenses are waiting to be finished. */
export const usePileCount = ({ expenseId }: Draft): number =>
  useView(
    keys.report,
    viewReport,
    ({ unfinished }) => unfinished.filter(({ id }) => id !== expenseId).length,
  ) ?? 0;
