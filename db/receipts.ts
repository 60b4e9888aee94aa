import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { MAX_RECEIPTS } from '@/libs/rules/limits';
import type { Receipt } from '@/libs/rules/model';
import { Refusal } from '@/libs/rules/refusal';

import type { Tx } from './database';
import { draftReceipts, knownFiles, photos, receipts } from './schema';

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
  await noteFiles(tx, fileNamesOf(list));
}

export async function noteFiles(tx: Tx, fileNames: string[]): Promise<void> {
  await tx
    .insert(knownFiles)
    .values(fileNames.map((fileName) => ({ fileName })))
    .onConflictDoNothing();
}

export type ReceiptMark = Partial<Pick<Receipt, 'sendTried' | 'remoteKey'>>;

export async function updateReceipt(tx: Tx, receiptId: string, mark: ReceiptMark): Promise<void> {
  await tx.update(receipts).set(mark).where(eq(receipts.id, receiptId));
}

const among = (fileNames: string[]): SQL =>
  sql`(select value from json_each(${JSON.stringify(fileNames)}))`;

const IS_UNNAMED = sql`${knownFiles.fileName} not in (select file_name from ${receipts})
  and ${knownFiles.fileName} not in (select file_name from ${draftReceipts})
  and not exists (select 1 from ${photos} where ${knownFiles.fileName} in (source_file, whole_file))`;

/** Files that a row once named, and that no row of any account names now. */
export async function findSpareFiles(tx: Tx, candidates?: string[]): Promise<string[]> {
  const isCandidate = candidates && sql`${knownFiles.fileName} in ${among(candidates)}`;
  return fileNamesOf(await tx.select().from(knownFiles).where(and(isCandidate, IS_UNNAMED)));
}

export async function forgetFiles(tx: Tx, fileNames: string[]): Promise<void> {
  await tx.delete(knownFiles).where(sql`${knownFiles.fileName} in ${among(fileNames)}`);
}

export const listKnownFiles = async (tx: Tx): Promise<string[]> =>
  fileNamesOf(await tx.select().from(knownFiles));

/** What a row shows of an expense's receipts. */
export type ReceiptGlance = {
  firstFile: string;
  count: number;
  fingerprints: string[];
  cardLastFours: string[];
};

/** By expense id, for the saved receipts or for the drafts'. */
export async function glanceAtReceipts(
  tx: Tx,
  table: ReceiptTable,
): Promise<Map<string, ReceiptGlance>> {
  // Beside `min`, SQLite takes a bare column from the row that has the minimum.
  const rows = await tx.values<[string, string, number, string | null, string | null]>(sql`
    select ${table.expenseId}, ${table.fileName}, count(*),
      group_concat(coalesce(${photos.fingerprint}, ${table.digest})),
      group_concat(iif(json_valid(${photos.scan}), ${photos.scan} ->> 'cardLastFour', null)),
      min(${table.position})
    from ${table} left join ${photos} on ${photos.id} = ${table.photoId} group by ${table.expenseId}`);
  return new Map(
    rows.map(([expenseId, firstFile, count, fingerprints, cardLastFours]) => [
      expenseId,
      {
        firstFile,
        count,
        fingerprints: fingerprints?.split(',') ?? [],
        cardLastFours: cardLastFours?.split(',') ?? [],
      },
    ]),
  );
}
