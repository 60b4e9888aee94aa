import { atom, useSetAtom } from 'jotai';

import { readAccount } from '@/db/accounts';
import { listExpenseSummaries } from '@/db/expenses';
import { readReport, saveTripDescription, startNewReport } from '@/db/reports';
import type { ExpenseSummary, Report } from '@/libs/rules/model';
import { sumTotals, type Totals } from '@/libs/rules/money';

import { blockerAtom, uploadRunAtom } from './screen-state';
import { queryClientAtom, workspaceAtom } from './services';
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

const describeTripAtom = atom(null, async (get, set, tripDescription: string) => {
  const { database, accountId } = get(workspaceAtom);
  set(blockerAtom, null);
  await database.write((tx) => saveTripDescription(tx, accountId, tripDescription));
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
      message: `What was uploaded stays in document ${serverDocId}. Expenses that are still here move to the new report, and none is sent twice.`,
      no: 'Cancel',
    });
}
