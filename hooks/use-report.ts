import { atom, useSetAtom } from 'jotai';

import { readAccount } from '@/db/accounts';
import { listExpenseSummaries } from '@/db/expenses';
import { readReport, saveTripDescription, startNewReport } from '@/db/reports';
import { endInterruptedUploads } from '@/db/uploads';
import type { ExpenseSummary, Report } from '@/libs/rules/model';
import { sumTotals, type Totals } from '@/libs/rules/money';

import { blockerAtom, unsavedDescriptionAtom, uploadRunAtom } from './screen-state';
import { isUploadingAtom, queryClientAtom, workspaceAtom } from './services';
import { confirmAtom, type Question } from './use-confirmation';
import { reread, storedKey, useStored } from './use-stored';

export type ReportView = Report & Totals & { currency: string; expenses: ExpenseSummary[] };

export const useReport = (): ReportView | undefined =>
  useStored(['report'], async (tx, accountId) => {
    const report = await readReport(tx, accountId);
    const { currency } = await readAccount(tx, accountId);
    const expenses = await listExpenseSummaries(tx, report.id);
    return { ...report, ...sumTotals(expenses, currency), currency, expenses };
  });

/** A full disk can keep an upload from recording its end, which would refuse every edit. */
export const endStuckUploadAtom = atom(null, async (get) => {
  const { database, keeper, accountId, newId } = get(workspaceAtom);
  const ended = await database.write(async (tx) =>
    get(isUploadingAtom) ? 0 : endInterruptedUploads(tx, newId),
  );
  if (ended > 0) await Promise.all([keeper.sweep(), reread(get, accountId, 'report')]);
});

export const describeTripAtom = atom(null, async (get, set, tripDescription: string) => {
  const { database, accountId } = get(workspaceAtom);
  set(blockerAtom, null);
  set(unsavedDescriptionAtom, tripDescription);
  await database.write((tx) => saveTripDescription(tx, accountId, tripDescription));
  set(unsavedDescriptionAtom, (latest) => (latest === tripDescription ? null : latest));
  // Cheaper than reading every expense again on each keystroke.
  get(queryClientAtom).setQueryData<ReportView>(
    storedKey(accountId, ['report']),
    (report) => report && { ...report, tripDescription },
  );
});

export const offerNewReportAtom = atom(
  null,
  async (get, set, wording: Pick<Question, 'message' | 'no'>) => {
    const { database, accountId, newId } = get(workspaceAtom);
    const question = { title: 'Start a new report?', yes: 'Start a new report', ...wording };
    if (!(await set(confirmAtom, question))) return;
    await set(endStuckUploadAtom);
    await database.write((tx) => startNewReport(tx, accountId, newId()));
    set(uploadRunAtom, null);
    set(blockerAtom, null);
    await reread(get, accountId, 'report');
  },
);

export const useDescribeTrip = (): ((text: string) => Promise<void>) =>
  useSetAtom(describeTripAtom);

export function useStartNewReport(): (serverDocId: string) => Promise<void> {
  const offer = useSetAtom(offerNewReportAtom);
  return (serverDocId) =>
    offer({
      message: `Whatever the server already has stays in document ${serverDocId}. The rest goes into a new one, and nothing arrives twice.`,
      no: 'Cancel',
    });
}
