import { baseCurrencyOf, readAccount, type Account } from '@/db/accounts';
import type { Tx } from '@/db/database';
import { listDeliveries } from '@/db/deliveries';
import { listDraftRows } from '@/db/drafts';
import { listExpenseSummaries } from '@/db/expenses';
import { findCardEndingIn, findClass } from '@/db/lists';
import { namePicks } from '@/db/picks';
import { glanceAtReceipts, type ReceiptGlance } from '@/db/receipts';
import { readReport } from '@/db/reports';
import { draftReceipts, receipts } from '@/db/schema';
import { listScanningExpenseIds } from '@/db/photos';
import { duplicatesAmong, type Likeness } from '@/libs/rules/duplicates';
import { centsSoFar } from '@/libs/rules/expense-check';
import {
  isLocked,
  kindOf,
  type Delivery,
  type ExpenseSummary,
  type ExpenseType,
  type Report,
} from '@/libs/rules/model';
import { sumTotals, type Totals } from '@/libs/rules/money';
import { keyOfPick, picksOf, type NamedPick } from '@/libs/rules/picks';
import { withReading } from '@/libs/rules/reading';
import type { Region } from '@/libs/rules/region';

import type { Workspace } from './workspace';

type Pictured = Likeness & { firstFile: string | null };
type Marked = { isDuplicate: boolean };

export type ReportRow = ExpenseSummary &
  Pictured &
  Marked & {
    customer: string | null;
    stalePicks: NamedPick[];
    /** Whether one of its receipts has the last four digits of a company card. */
    showsCompanyCard: boolean;
  };

type Unfinished = Pictured & {
  type: ExpenseType;
  note: string;
  className: string;
  receiptCount: number;
  isScanning: boolean;
};
export type UnfinishedRow = Unfinished & Marked;

export type ReportView = Report &
  Totals & {
    currency: string;
    expenses: ReportRow[];
    /** Oldest first. They count in no total. */
    unfinished: UnfinishedRow[];
    deliveries: Delivery[];
  };

const picturedBy = (glance?: ReceiptGlance): Pick<Pictured, 'firstFile' | 'fingerprints'> => ({
  firstFile: glance?.firstFile ?? null,
  fingerprints: glance?.fingerprints ?? [],
});

async function listSaved(
  tx: Tx,
  accountId: number,
  reportId: string,
): Promise<Omit<ReportRow, 'isDuplicate'>[]> {
  const summaries = await listExpenseSummaries(tx, reportId);
  const glances = await glanceAtReceipts(tx, receipts);
  const picks = new Map(summaries.flatMap(picksOf).map((pick) => [keyOfPick(pick), pick]));
  const named = await namePicks(tx, accountId, [...picks.values()]);
  const byKey = new Map(named.map((pick) => [keyOfPick(pick), pick]));
  const lastFoursOf = ({ id }: ExpenseSummary): string[] => glances.get(id)?.cardLastFours ?? [];
  const companyLastFours = new Set<string>();
  for (const lastFour of new Set(summaries.flatMap(lastFoursOf))) {
    if (await findCardEndingIn(tx, accountId, lastFour)) companyLastFours.add(lastFour);
  }
  return summaries.map((expense) => {
    const own = picksOf(expense).flatMap((pick) => byKey.get(keyOfPick(pick)) ?? []);
    return {
      ...expense,
      ...picturedBy(glances.get(expense.id)),
      customer: own.find(({ list }) => list === 'customers')?.label ?? null,
      showsCompanyCard: lastFoursOf(expense).some((lastFour) => companyLastFours.has(lastFour)),
      // A locked expense cannot be corrected, so nothing in it is marked.
      stalePicks: own.filter(({ isStale }) => isStale && !isLocked(expense)),
    };
  });
}

async function listUnfinished(tx: Tx, account: Account, region: Region): Promise<Unfinished[]> {
  const drafts = (await listDraftRows(tx, account.id)).filter((draft) => draft.isUnfinished);
  if (drafts.length === 0) return [];
  const glances = await glanceAtReceipts(tx, draftReceipts);
  const scanning = new Set(await listScanningExpenseIds(tx));
  const rows: Unfinished[] = [];
  for (const { expenseId: id, form: stored, reading } of drafts) {
    const form = withReading(stored, reading, region);
    const { type, note, date, className, classId } = form;
    const hasRate = classId !== null && kindOf(type) !== 'monetary';
    const expenseClass = hasRate ? await findClass(tx, account.id, classId) : undefined;
    rows.push({
      ...{ id, type, note, date, className, ...picturedBy(glances.get(id)) },
      amountCents: centsSoFar(form, {
        expenseClass,
        baseCurrency: baseCurrencyOf(account),
        region,
      }),
      receiptCount: glances.get(id)?.count ?? 0,
      isScanning: scanning.has(id),
    });
  }
  return rows;
}

export const viewReport = ({ database, device, accountId }: Workspace): Promise<ReportView> =>
  database.read(async (tx) => {
    const { id, tripDescription, serverDocId } = await readReport(tx, accountId);
    const account = await readAccount(tx, accountId);
    const saved = await listSaved(tx, accountId, id);
    const unfinished = await listUnfinished(tx, account, device.readRegion());
    const causeOf = duplicatesAmong([...saved, ...unfinished]);
    const marked = <Row extends Likeness>(row: Row): Row & Marked => ({
      ...row,
      isDuplicate: causeOf(row) !== null,
    });
    return {
      ...{ id, tripDescription, serverDocId, currency: account.currency },
      ...sumTotals(saved, account.currency),
      expenses: saved.map(marked),
      unfinished: unfinished.map(marked),
      deliveries: await listDeliveries(tx, accountId),
    };
  });
