import { desc, eq, getTableColumns, max } from 'drizzle-orm';

import { MAX_EXPENSES } from '@/libs/rules/limits';
import type {
  Expense,
  ExpenseFields,
  ExpenseSummary,
  ExpenseWithReceipts,
  Receipt,
} from '@/libs/rules/model';
import { Refusal } from '@/libs/rules/refusal';
import { groupThousands } from '@/libs/rules/text';

import type { Tx } from './database';
import { expenses, receipts } from './schema';

const { reportId: _reportId, position: _position, ...expenseColumns } = getTableColumns(expenses);

export const findExpense = (tx: Tx, expenseId: string): Promise<Expense | undefined> =>
  tx.select(expenseColumns).from(expenses).where(eq(expenses.id, expenseId)).get();

/** Newest first. */
export function listExpenseSummaries(tx: Tx, reportId: string): Promise<ExpenseSummary[]> {
  const { classId, quantity, rate, customerId, glValues, ...shown } = expenseColumns;
  return tx
    .select({ ...shown, receiptCount: tx.$count(receipts, eq(receipts.expenseId, expenses.id)) })
    .from(expenses)
    .where(eq(expenses.reportId, reportId))
    .orderBy(desc(expenses.date), desc(expenses.position));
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

export async function requireRoomForExpense(tx: Tx, reportId: string): Promise<void> {
  if ((await countExpenses(tx, reportId)) >= MAX_EXPENSES) {
    throw new Refusal(
      `A report can hold ${groupThousands(MAX_EXPENSES)} expenses. Upload this one, then add more.`,
    );
  }
}

export async function insertExpense(
  tx: Tx,
  reportId: string,
  id: string,
  fields: ExpenseFields,
): Promise<void> {
  await requireRoomForExpense(tx, reportId);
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
