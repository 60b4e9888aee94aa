import { eq, getTableColumns, sql } from 'drizzle-orm';

import { MAX_RECEIPTS } from '@/libs/rules/limits';
import type { Receipt } from '@/libs/rules/model';
import { Refusal } from '@/libs/rules/refusal';

import type { Tx } from './database';
import { draftReceipts, receipts } from './schema';

type ReceiptTable = typeof receipts;

/** Names of files whose rows are gone. The receipt keeper removes those that no other row names. */
export type DroppedFiles = string[];

export const fileNamesOf = (list: Pick<Receipt, 'fileName'>[]): string[] =>
  list.map(({ fileName }) => fileName);

export function readReceipts(tx: Tx, table: ReceiptTable, ownerId: string): Promise<Receipt[]> {
  const { expenseId, position, ...columns } = getTableColumns(table);
  return tx.select(columns).from(table).where(eq(expenseId, ownerId)).orderBy(position);
}

export async function replaceReceipts(
  tx: Tx,
  table: ReceiptTable,
  expenseId: string,
  list: Receipt[],
): Promise<void> {
  if (list.length > MAX_RECEIPTS) {
    throw new Refusal(`An expense can have at most ${MAX_RECEIPTS} receipts.`);
  }
  await tx.delete(table).where(eq(table.expenseId, expenseId));
  if (list.length === 0) return;
  await tx
    .insert(table)
    .values(list.map((receipt, index) => ({ ...receipt, expenseId, position: index + 1 })));
}

/** Those of these files that no row of any account names. */
export async function findUnnamedFiles(tx: Tx, fileNames: string[]): Promise<string[]> {
  const unnamed = await tx.values<[string]>(sql`
    select value from json_each(${JSON.stringify(fileNames)})
    where value not in (select ${receipts.fileName} from ${receipts})
      and value not in (select ${draftReceipts.fileName} from ${draftReceipts})`);
  return unnamed.map(([fileName]) => fileName);
}
