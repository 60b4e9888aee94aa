import { and, eq, inArray, isNull, sql } from 'drizzle-orm';

import type { ListName, ListValue } from '@/libs/rules/lists';
import { foldForSearch } from '@/libs/rules/text';

import { expectRow, type Database, type Tx } from './database';
import { versionsOf } from './lists';
import { listValues, listVersions } from './schema';

/** Small enough that a search or a keystroke waiting behind one batch does not feel it. */
export const VALUES_PER_BATCH = 500;

export async function beginVersion(
  tx: Tx,
  version: { accountId: number; list: ListName; digest: string },
): Promise<number> {
  const [created] = await tx.insert(listVersions).values(version).returning();
  return expectRow(created).id;
}

/** One JSON parameter leaves the per-row work to SQLite's thread. A repeated code is dropped. */
export async function addValues(
  tx: Tx,
  versionId: number,
  firstPosition: number,
  values: ListValue[],
): Promise<void> {
  const rows = values.map(({ code, label, expenseClass }) => [
    foldForSearch(`${code} ${label}`),
    code,
    label,
    expenseClass,
  ]);
  await tx.run(sql`
    insert or ignore into ${listValues}
      (version_id, position, search_text, code, label, expense_class)
    select ${versionId}, ${firstPosition} + key, value ->> 0, value ->> 1, value ->> 2, value ->> 3
    from json_each(${JSON.stringify(rows)})`);
}

/** Makes this version the one that readers see, as refreshed now. */
export async function publishVersion(
  tx: Tx,
  accountId: number,
  list: ListName,
  versionId: number,
): Promise<void> {
  await tx
    .update(listVersions)
    .set({ refreshedAt: sql`case when ${listVersions.id} = ${versionId} then ${Date.now()} end` })
    .where(versionsOf(accountId, list));
}

export async function purgeUnpublishedVersions(
  database: Database,
  accountId: number,
  list: ListName,
): Promise<void> {
  const unpublished = and(versionsOf(accountId, list), isNull(listVersions.refreshedAt));
  const versions = await database.read((tx) => tx.select().from(listVersions).where(unpublished));
  for (const { id } of versions) {
    while (await database.write((tx) => removeBatch(tx, id)));
    await database.write(async (tx) => tx.delete(listVersions).where(eq(listVersions.id, id)));
  }
}

async function removeBatch(tx: Tx, versionId: number): Promise<boolean> {
  const rowid = sql`rowid`;
  const batch = tx
    .select({ rowid })
    .from(listValues)
    .where(eq(listValues.versionId, versionId))
    .orderBy(listValues.position)
    .limit(VALUES_PER_BATCH);
  await tx.delete(listValues).where(inArray(rowid, batch));
  const [changes] = await tx.values<[number]>(sql`select changes()`);
  return changes?.[0] === VALUES_PER_BATCH;
}
