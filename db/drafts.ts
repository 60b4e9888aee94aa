import { and, eq, getTableColumns, notInArray, sql } from 'drizzle-orm';

import type { Draft } from '@/libs/rules/draft';
import type { Receipt } from '@/libs/rules/model';

import type { Tx } from './database';
import { findExpense } from './expenses';
import { prunePhotos, readPhotos } from './photos';
import { fileNamesOf, readReceipts, replaceReceipts, type DroppedFiles } from './receipts';
import { draftReceipts, drafts, expenses } from './schema';

export type DraftRow = Omit<typeof drafts.$inferSelect, 'accountId'>;

const { accountId: _accountId, ...columns } = getTableColumns(drafts);
const idColumn = drafts.expenseId;

/** Oldest first. */
export const listDraftRows = (tx: Tx, accountId: number): Promise<DraftRow[]> =>
  tx
    .select(columns)
    .from(drafts)
    .where(eq(drafts.accountId, accountId))
    .orderBy(sql`rowid`);

export async function findDraft(
  tx: Tx,
  accountId: number,
  expenseId: string,
): Promise<Draft | null> {
  const isWanted = and(eq(drafts.accountId, accountId), eq(idColumn, expenseId));
  const row = await tx.select(columns).from(drafts).where(isWanted).get();
  if (!row) return null;
  return {
    ...row,
    receipts: await readReceipts(tx, draftReceipts, expenseId),
    saved: await findExpense(tx, expenseId),
    photos: await readPhotos(tx, expenseId),
  };
}

export const countNewDrafts = async (tx: Tx, accountId: number): Promise<number> =>
  tx.$count(
    drafts,
    and(
      eq(drafts.accountId, accountId),
      notInArray(idColumn, tx.select({ id: expenses.id }).from(expenses)),
    ),
  );

export async function insertDraft(tx: Tx, accountId: number, draft: Draft): Promise<void> {
  const { receipts, saved, photos, ...row } = draft;
  await tx.insert(drafts).values({ accountId, ...row });
  if (receipts.length > 0) await replaceReceipts(tx, draftReceipts, draft.expenseId, receipts);
}

export async function updateDraft(
  tx: Tx,
  expenseId: string,
  changes: Partial<DraftRow>,
): Promise<void> {
  await tx.update(drafts).set(changes).where(eq(idColumn, expenseId));
}

export const readDraftReceipts = (tx: Tx, expenseId: string): Promise<Receipt[]> =>
  readReceipts(tx, draftReceipts, expenseId);

export async function removeDraft(tx: Tx, draft: Draft): Promise<DroppedFiles> {
  await tx.delete(drafts).where(eq(idColumn, draft.expenseId));
  return [...fileNamesOf(draft.receipts), ...(await prunePhotos(tx, draft.expenseId))];
}

export const findDraftRow = (
  tx: Tx,
  expenseId: string,
): Promise<typeof drafts.$inferSelect | undefined> =>
  tx.select().from(drafts).where(eq(idColumn, expenseId)).get();

async function listIds(tx: Tx, accountId: number, isUnfinished: boolean): Promise<string[]> {
  const isWanted = and(eq(drafts.accountId, accountId), eq(drafts.isUnfinished, isUnfinished));
  const rows = await tx
    .select({ id: idColumn })
    .from(drafts)
    .where(isWanted)
    .orderBy(sql`rowid`);
  return rows.map(({ id }) => id);
}

export const listUnfinishedIds = (tx: Tx, accountId: number): Promise<string[]> =>
  listIds(tx, accountId, true);

export const findOpenDraftId = async (tx: Tx, accountId: number): Promise<string | null> =>
  (await listIds(tx, accountId, false)).at(-1) ?? null;
