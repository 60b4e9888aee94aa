import { desc, eq, getTableColumns, max } from 'drizzle-orm';

import type {
  Expense,
  ExpenseFields,
  ExpenseSummary,
  ExpenseWithReceipts,
  Receipt,
} from '@/libs/rules/model';

import type { Tx } from './database';
import { inOnePiece } from './in-one-piece';
import { prunePhotos } from './photos';
import { fileNamesOf, readReceipts, type DroppedFiles } from './receipts';
import { expenses, receipts } from './schema';

const { reportId: _reportId, position: _position, ...expenseColumns } = getTableColumns(expenses);

export async function findExpense(tx: Tx, expenseId: string): Promise<ExpenseWithReceipts | null> {
  const row = await tx
    .select(expenseColumns)
    .from(expenses)
    .where(eq(expenses.id, expenseId))
    .get();
  return row ? { ...row, receipts: await readReceipts(tx, receipts, expenseId) } : null;
}

/** Newest first. */
export function listExpenseSummaries(tx: Tx, reportId: string): Promise<ExpenseSummary[]> {
  const receiptCount = tx.$count(receipts, eq(receipts.expenseId, expenses.id));
  const query = tx
    .select({ ...expenseColumns, receiptCount })
    .from(expenses)
    .where(eq(expenses.reportId, reportId))
    .orderBy(desc(expenses.date), desc(expenses.position));
  return inOnePiece(tx, query.$dynamic());
}

/** In the order of entry, which is the order of sending. */
export async function listExpensesWithReceipts(
  tx: Tx,
  reportId: string,
): Promise<ExpenseWithReceipts[]> {
  const { expenseId, position, ...receiptColumns } = getTableColumns(receipts);
  const rows: { expense: Expense; receipt: Receipt | null }[] = await tx
    .select({ expense: expenseColumns, receipt: receiptColumns })
    .from(expenses)
    .leftJoin(receipts, eq(expenseId, expenses.id))
    .where(eq(expenses.reportId, reportId))
    .orderBy(expenses.position, position);

  const list: ExpenseWithReceipts[] = [];
  for (const { expense, receipt } of rows) {
    if (list.at(-1)?.id !== expense.id) list.push({ ...expense, receipts: [] });
    if (receipt) list.at(-1)?.receipts.push(receipt);
  }
  return list;
}

export const countExpenses = async (tx: Tx, reportId: string): Promise<number> =>
  tx.$count(expenses, eq(expenses.reportId, reportId));

export async function insertExpense(
  tx: Tx,
  reportId: string,
  id: string,
  fields: ExpenseFields,
): Promise<void> {
  const [last] = await tx
    .select({ position: max(expenses.position) })
    .from(expenses)
    .where(eq(expenses.reportId, reportId));
  await tx
    .insert(expenses)
    .values({ ...fields, id, reportId, position: (last?.position ?? 0) + 1 });
}

export async function updateExpense(
  tx: Tx,
  expenseId: string,
  changes: Partial<Expense>,
): Promise<void> {
  await tx.update(expenses).set(changes).where(eq(expenses.id, expenseId));
}

export async function removeExpense(tx: Tx, expense: ExpenseWithReceipts): Promise<DroppedFiles> {
  await tx.delete(expenses).where(eq(expenses.id, expense.id));
  return [...fileNamesOf(expense.receipts), ...(await prunePhotos(tx, expense.id))];
}

export async function relabelExpenses(tx: Tx, reportId: string, currency: string): Promise<void> {
  await tx.update(expenses).set({ currency }).where(eq(expenses.reportId, reportId));
}
