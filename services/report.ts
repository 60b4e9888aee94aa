import { readAccount } from '@/db/accounts';
import { listDeliveries } from '@/db/deliveries';
import { listExpenseSummaries, updateExpense } from '@/db/expenses';
import { countMissingLists } from '@/db/lists';
import { namePicks } from '@/db/picks';
import { readReport, renewReport, updateReport } from '@/db/reports';
import { isLocked, type Delivery, type ExpenseSummary, type Report } from '@/libs/rules/model';
import { sumTotals, type Totals } from '@/libs/rules/money';
import { keyOfPick, picksOf, type NamedPick } from '@/libs/rules/picks';
import { Refusal } from '@/libs/rules/refusal';

import { editReport, type Workspace } from './workspace';

export type ReportRow = ExpenseSummary & { stalePicks: NamedPick[] };

export type ReportView = Report &
  Totals & {
    currency: string;
    expenses: ReportRow[];
    deliveries: Delivery[];
    missingListCount: number;
  };

export const viewReport = ({ database, accountId }: Workspace): Promise<ReportView> =>
  database.read(async (tx) => {
    const { id, tripDescription, serverDocId } = await readReport(tx, accountId);
    const { currency } = await readAccount(tx, accountId);
    const summaries = await listExpenseSummaries(tx, id);
    const picks = new Map(summaries.flatMap(picksOf).map((pick) => [keyOfPick(pick), pick]));
    const named = await namePicks(tx, accountId, [...picks.values()]);
    const stale = new Map(
      named.filter((pick) => pick.isStale).map((pick) => [keyOfPick(pick), pick]),
    );
    // A locked expense cannot be corrected, so nothing in it is marked.
    const stalePicksOf = (expense: ExpenseSummary): NamedPick[] =>
      stale.size === 0 || isLocked(expense)
        ? []
        : picksOf(expense).flatMap((pick) => stale.get(keyOfPick(pick)) ?? []);
    return {
      ...{ id, tripDescription, serverDocId, currency },
      ...sumTotals(summaries, currency),
      expenses: summaries.map((expense) => ({ ...expense, stalePicks: stalePicksOf(expense) })),
      missingListCount: await countMissingLists(tx, accountId),
      deliveries: await listDeliveries(tx, accountId),
    };
  });

/** `reportId` is the one that the text was typed for, so a late keystroke misses the next trip. */
export const describeTrip = (
  workspace: Workspace,
  reportId: string,
  tripDescription: string,
): Promise<void> =>
  editReport(workspace, async (tx) => {
    const { id, serverDocId } = await readReport(tx, workspace.accountId);
    if (id !== reportId || serverDocId !== null) {
      throw new Refusal('The server already has this description.');
    }
    await updateReport(tx, workspace.accountId, { tripDescription });
  });

/** What the old document answered says nothing about the new one, but a photo's failure holds. */
export const startNewReport = (workspace: Workspace): Promise<void> =>
  editReport(workspace, async (tx) => {
    const report = await readReport(tx, workspace.accountId);
    for (const { id, failure } of await listExpenseSummaries(tx, report.id)) {
      if (failure && failure.receipt === undefined) {
        await updateExpense(tx, id, { uploadStatus: 'pending', failure: null });
      }
    }
    await renewReport(tx, report, workspace.device.newId());
  });
