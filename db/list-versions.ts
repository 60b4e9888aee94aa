import { and, eq, isNull, sql } from 'drizzle-orm';

import type { ListName, ListValue } from '@/libs/rules/lists';
import { foldForSearch, wordsOf } from '@/libs/rules/text';

import { expectRow, type Database, type Tx } from './database';
import { versionsOf } from './lists';
import { listBatches, listValues, listVersions } from './schema';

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
export async function addBatch(tx: Tx, versionId: number, values: ListValue[]): Promise<void> {
  const texts = values.map(({ code, label }) => foldForSearch(`${code} ${label}`));
  const searchText = [...new Set(texts.flatMap(wordsOf))].join(' ');
  const [batch] = await tx
    .insert(listBatches)
    .values({ versionId, searchText })
    .returning({ id: listBatches.id });

  const rows = values.map((value, index) => [
    texts[index],
    value.code,
    value.label,
    value.expenseClass,
  ]);
  await tx.run(sql`
    insert or ignore into ${listValues}
      (version_id, batch_id, search_text, code, label, expense_class)
    select ${versionId}, ${expectRow(batch).id}, value ->> 0, value ->> 1, value ->> 2, value ->> 3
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
  for (const version of versions) {
    const batches = await database.read((tx) =>
      tx
        .select({ id: listBatches.id })
        .from(listBatches)
        .where(eq(listBatches.versionId, version.id)),
    );
    for (const { id } of batches) {
      await database.write((tx) => tx.delete(listBatches).where(eq(listBatches.id, id)));
    }
    await database.write((tx) => tx.delete(listVersions).where(eq(listVersions.id, version.id)));
  }
}
