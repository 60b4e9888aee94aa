import { and, eq, inArray, ne } from 'drizzle-orm';

import { today } from '@/libs/rules/days';
import { pickGlValues } from '@/libs/rules/gl-values';
import { isLocked, type ExpenseWithReceipts, type Receipt } from '@/libs/rules/model';
import { findBlocker, type Blocker } from '@/libs/rules/upload-gate';

import { baseCurrencyOf, readAccount } from './accounts';
import type { Tx } from './database';
import { findDraft } from './drafts';
import { listExpensesWithReceipts, updateExpense } from './expenses';
import { listClasses } from './lists';
import { fileNamesOf, type DroppedFiles } from './receipts';
import { readReport, startNewReport, updateReport } from './reports';
import { expenses, receipts, reports } from './schema';

export type UploadPlan = {
  reportId: string;
  tripDescription: string;
  serverDocId: string | null;
  expenses: ExpenseWithReceipts[];
};

/** Passes the gate and enters `uploading` in one transaction, so that no edit slips between. */
export async function beginUpload(
  tx: Tx,
  accountId: number,
  spareReportId: string,
): Promise<UploadPlan | Blocker> {
  // A draft exists only while the editor is open, and its receipts' marks would go stale.
  if (await findDraft(tx, accountId)) return { cause: 'draft' };

  const report = await readReport(tx, accountId);
  const tripDescription = report.tripDescription.trim();
  const list = await listExpensesWithReceipts(tx, report.id);
  const classes = new Map((await listClasses(tx, accountId)).map((each) => [each.id, each]));
  const baseCurrency = baseCurrencyOf(await readAccount(tx, accountId));
  const blocker = findBlocker({
    tripDescription,
    expenses: list,
    classes,
    baseCurrency,
    today: today(),
  });
  if (blocker) return blocker;

  // A class may have lost an element since the expense was saved.
  for (const expense of list) {
    const elements = classes.get(expense.classId)?.variableElements;
    if (elements && !isLocked(expense) && elements.length < Object.keys(expense.glValues).length) {
      expense.glValues = pickGlValues(elements, expense.glValues);
      await updateExpense(tx, expense.id, { glValues: expense.glValues });
    }
  }
  await tx
    .update(expenses)
    .set({ uploadStatus: 'pending', uploadError: null })
    .where(and(eq(expenses.reportId, report.id), eq(expenses.uploadStatus, 'failed')));

  // The old id may have a document under the old description, which no call could change.
  const isReworded = report.sentDescription !== null && report.sentDescription !== tripDescription;
  const reportId = isReworded ? spareReportId : report.id;
  await updateReport(tx, accountId, {
    id: reportId,
    sentDescription: tripDescription,
    status: 'uploading',
  });
  return { reportId, tripDescription, serverDocId: report.serverDocId, expenses: list };
}

export type ReceiptMark = Partial<Pick<Receipt, 'sendTried' | 'remoteKey'>>;

export async function updateReceipt(
  tx: Tx,
  receiptId: string,
  changes: ReceiptMark,
): Promise<void> {
  await tx.update(receipts).set(changes).where(eq(receipts.id, receiptId));
}

/** Leaves `uploading`: wipes what the server fully has, and the report too if that is all of it. */
export async function endUpload(
  tx: Tx,
  accountId: number,
  nextReportId: string,
): Promise<DroppedFiles> {
  const report = await readReport(tx, accountId);
  const inReport = eq(expenses.reportId, report.id);
  const uploaded = and(inReport, eq(expenses.uploadStatus, 'uploaded'));
  const remaining = await tx.$count(expenses, and(inReport, ne(expenses.uploadStatus, 'uploaded')));

  const wiped = await tx
    .delete(receipts)
    .where(
      inArray(receipts.expenseId, tx.select({ id: expenses.id }).from(expenses).where(uploaded)),
    )
    .returning({ fileName: receipts.fileName });
  await tx.delete(expenses).where(uploaded);
  await updateReport(tx, accountId, {
    status: report.serverDocId === null ? 'draft' : 'partiallyUploaded',
  });
  if (remaining === 0) await startNewReport(tx, accountId, nextReportId);
  return fileNamesOf(wiped);
}

/** Ends the uploads that a kill or a full disk cut short, and counts them. None may be running. */
export async function endInterruptedUploads(tx: Tx, newId: () => string): Promise<number> {
  const interrupted = await tx.select().from(reports).where(eq(reports.status, 'uploading'));
  for (const { accountId } of interrupted) await endUpload(tx, accountId, newId());
  return interrupted.length;
}
