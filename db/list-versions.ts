import { and, eq, inArray, isNull, ne, sql } from 'drizzle-orm';

import { searchFormOf, shownCodeOf, type ListName, type ListValue } from '@/libs/rules/lists';
import { wordsOf } from '@/libs/rules/text';

import { expectRow, type Tx } from './database';
import { listBatches, listValues, listVersions } from './list-schema';
import { versionsOf, type ListVersion } from './lists';

export type NewVersion = Pick<ListVersion, 'accountId' | 'list' | 'digest' | 'etag'>;

export class VersionLostError extends Error {
  constructor() {
    super('The cached lists were rebuilt during the refresh.');
  }
}

async function expectVersion(tx: Tx, versionId: number): Promise<void> {
  const { id } = listVersions;
  const found = await tx.select({ id }).from(listVersions).where(eq(id, versionId)).get();
  if (!found) throw new VersionLostError();
}

export async function beginVersion(tx: Tx, version: NewVersion): Promise<ListVersion> {
  const [created] = await tx.insert(listVersions).values(version).returning();
  return expectRow(created);
}

/** One JSON parameter leaves the per-row work to SQLite's thread. A repeated code is dropped. */
export async function addBatch(tx: Tx, version: ListVersion, values: ListValue[]): Promise<void> {
  const { id: versionId, list } = version;
  await expectVersion(tx, versionId);
  const rows = values.map((value) => [
    searchFormOf(list, shownCodeOf(list, value)),
    searchFormOf(list, value.label),
    value.code,
    value.label,
    value.expenseClass,
  ]);
  const words = wordsOf(rows.map(([code, label]) => `${code} ${label}`).join(' '));
  const [batch] = await tx
    .insert(listBatches)
    .values({ versionId, searchText: [...new Set(words)].join(' ') })
    .returning({ id: listBatches.id });

  await tx.run(sql`
    insert or ignore into ${listValues}
      (version_id, batch_id, search_code, search_label, code, label, expense_class)
    select ${versionId}, ${expectRow(batch).id},
      value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4
    from json_each(${JSON.stringify(rows)})`);
}

/** Makes this version the one that readers see, as refreshed now. */
export async function publishVersion(tx: Tx, version: ListVersion): Promise<void> {
  const { id, accountId, list, etag, skippedCount } = version;
  await expectVersion(tx, id);
  await tx
    .update(listVersions)
    .set({ refreshedAt: null })
    .where(and(versionsOf(accountId, list), ne(listVersions.id, id)));
  await tx
    .update(listVersions)
    .set({ refreshedAt: Date.now(), etag, skippedCount })
    .where(eq(listVersions.id, id));
}

/** Removes one batch of the versions that no reader sees. With none left: false, and they go too. */
export async function removeUnpublishedBatch(
  tx: Tx,
  accountId: number,
  list: ListName,
): Promise<boolean> {
  const unpublished = and(versionsOf(accountId, list), isNull(listVersions.refreshedAt));
  const versionIds = tx.select({ id: listVersions.id }).from(listVersions).where(unpublished);
  const batch = await tx
    .select({ id: listBatches.id })
    .from(listBatches)
    .where(inArray(listBatches.versionId, versionIds))
    .limit(1)
    .get();
  if (batch) await tx.delete(listBatches).where(eq(listBatches.id, batch.id));
  else await tx.delete(listVersions).where(unpublished);
  return batch !== undefined;
}
