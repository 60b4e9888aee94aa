import { and, eq, ne } from 'drizzle-orm';

import { expectRow, type Tx } from './database';
import { countExpenses } from './expenses';
import { expenses, reports } from './schema';

export type StoredReport = typeof reports.$inferSelect;

export const readReport = async (tx: Tx, accountId: number): Promise<StoredReport> =>
  expectRow(await tx.select().from(reports).where(eq(reports.accountId, accountId)).get());

export async function updateReport(
  tx: Tx,
  accountId: number,
  changes: Partial<StoredReport>,
): Promise<void> {
  await tx.update(reports).set(changes).where(eq(reports.accountId, accountId));
}

/** Whether the server has, or may have, part of this report. */
export async function isAnythingSent(tx: Tx, report: StoredReport): Promise<boolean> {
  const locked = and(eq(expenses.reportId, report.id), ne(expenses.serverCopy, 'none'));
  return report.serverDocId !== null || (await tx.$count(expenses, locked)) > 0;
}

/** Lets go of the server's document. Expenses that are left keep their ids and their description. */
export async function renewReport(tx: Tx, report: StoredReport, newId: string): Promise<void> {
  const hasExpenses = (await countExpenses(tx, report.id)) > 0;
  await updateReport(tx, report.accountId, {
    id: newId,
    tripDescription: hasExpenses ? report.tripDescription : '',
    sentDescription: null,
    createdAt: Date.now(),
    serverDocId: null,
  });
}
