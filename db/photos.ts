import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { Receipt } from '@/libs/rules/model';
import type { Photo } from '@/libs/rules/photo';

import type { Tx } from './database';
import { noteFiles, type DroppedFiles } from './receipts';
import { draftReceipts, drafts, photos, receipts } from './schema';

export type StoredPhoto = typeof photos.$inferSelect;

export const readStoredPhotos = (tx: Tx, expenseId: string): Promise<StoredPhoto[]> =>
  tx.select().from(photos).where(eq(photos.expenseId, expenseId));

export const findPhoto = (tx: Tx, photoId: string): Promise<StoredPhoto | undefined> =>
  tx.select().from(photos).where(eq(photos.id, photoId)).get();

export const readPhotos = async (tx: Tx, expenseId: string): Promise<Photo[]> =>
  (await readStoredPhotos(tx, expenseId)).map(
    ({ id, fingerprint, sourceFile, wholeFile, scan }) => ({
      id,
      fingerprint,
      isScanning: sourceFile !== null,
      isHardToRead: scan?.isLegible === false,
      hasCrop: scan?.hasCrop ?? false,
      hasWhole: wholeFile !== null,
    }),
  );

export function wholeReceiptOf({ id, whole, wholeFile, fingerprint }: StoredPhoto): Receipt | null {
  if (!whole || wholeFile === null) return null;
  const unsent = { sendTried: false, remoteKey: null };
  return {
    id,
    photoId: id,
    part: null,
    fileName: wholeFile,
    digest: fingerprint,
    ...whole,
    ...unsent,
  };
}

export async function insertPhoto(
  tx: Tx,
  photo: typeof photos.$inferInsert & { sourceFile: string },
): Promise<void> {
  await tx.insert(photos).values(photo);
  await noteFiles(tx, [photo.sourceFile]);
}

export async function updatePhoto(
  tx: Tx,
  photoId: string,
  changes: Partial<StoredPhoto>,
): Promise<void> {
  await tx.update(photos).set(changes).where(eq(photos.id, photoId));
}

/** Those of an open editor go first, and then the oldest. */
export const findNextToScan = (tx: Tx): Promise<StoredPhoto | undefined> =>
  tx
    .select()
    .from(photos)
    .where(isNotNull(photos.sourceFile))
    .orderBy(
      sql`expense_id not in (select expense_id from ${drafts} where not is_unfinished)`,
      sql`rowid`,
    )
    .limit(1)
    .get();

/** Drops the photos that no receipt comes from any more, and what only a draft needed of the rest. */
export async function prunePhotos(tx: Tx, expenseId: string): Promise<DroppedFiles> {
  const isOwn = eq(photos.expenseId, expenseId);
  const { sourceFile, wholeFile } = photos;
  const before = await tx.select({ sourceFile, wholeFile }).from(photos).where(isOwn);
  if (before.length === 0) return [];
  const isUnused = sql`not exists (
    select 1 from ${receipts} where ${receipts.expenseId} = ${expenseId} and ${receipts.photoId} = ${photos.id}
    union all select 1 from ${draftReceipts}
      where ${draftReceipts.expenseId} = ${expenseId} and ${draftReceipts.photoId} = ${photos.id})`;
  await tx.delete(photos).where(and(isOwn, isUnused));
  const isSettled = sql`${sourceFile} is null and ${expenseId} not in (select expense_id from ${drafts})`;
  await tx
    .update(photos)
    .set({ wholeFile: null, whole: null, scan: sql`json_remove(${photos.scan}, '$.lines')` })
    .where(and(isOwn, isSettled));
  return before.flatMap((files) => [files.sourceFile ?? [], files.wholeFile ?? []].flat());
}

export async function listScanningExpenseIds(tx: Tx): Promise<string[]> {
  const rows = await tx
    .select({ id: photos.expenseId })
    .from(photos)
    .where(isNotNull(photos.sourceFile));
  return rows.map(({ id }) => id);
}
