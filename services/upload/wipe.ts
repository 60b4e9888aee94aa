import { eq } from 'drizzle-orm';

import { expectRow, type Tx } from '@/db/database';
import { countDelivery } from '@/db/deliveries';
import { countExpenses, findExpense, removeExpense } from '@/db/expenses';
import type { DroppedFiles } from '@/db/receipts';
import { readReport, renewReport } from '@/db/reports';
import { expenses, reports } from '@/db/schema';
import type { Device } from '@/libs/device/contracts';
import { todayIn } from '@/libs/rules/days';

/** Removes an expense that the server fully has and, with the last one, the report. */
export async function wipeExpense(
  tx: Tx,
  device: Device,
  accountId: number,
  expenseId: string,
): Promise<DroppedFiles> {
  const expense = expectRow((await findExpense(tx, expenseId)) ?? undefined);
  if (expense.serverCopy !== 'stored' || expense.receipts.some((each) => each.remoteKey === null)) {
    throw new Error('The server has not acknowledged all of this expense.');
  }
  const report = await readReport(tx, accountId);
  await countDelivery(tx, report, expense.serverDocId, todayIn(device.readRegion()));
  const dropped = await removeExpense(tx, expense);
  if ((await countExpenses(tx, report.id)) === 0) await renewReport(tx, report, device.newId());
  return dropped;
}

/** Storage format 1 marked an expense as uploaded, and wiped it only when the upload ended. */
export async function wipeLeftovers(tx: Tx, device: Device): Promise<void> {
  const leftovers = await tx
    .select({ accountId: reports.accountId, id: expenses.id })
    .from(expenses)
    .innerJoin(reports, eq(reports.id, expenses.reportId))
    .where(eq(expenses.uploadStatus, 'uploaded'));
  for (const { accountId, id } of leftovers) await wipeExpense(tx, device, accountId, id);
}
