import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { ListName, ListValue } from '@/libs/rules/lists';
import type { ClassKind, ExpenseClass } from '@/libs/rules/model';
import { foldForSearch } from '@/libs/rules/text';

import type { Tx } from './database';
import { listValues, listVersions } from './schema';

export type ListVersion = typeof listVersions.$inferSelect;

const MOST_SEARCH_WORDS = 10;
const { code, label, expenseClass } = listValues;

export const versionsOf = (accountId: number, list: ListName): SQL | undefined =>
  and(eq(listVersions.accountId, accountId), eq(listVersions.list, list));

const currentVersionOf = (accountId: number, list: ListName): SQL | undefined =>
  and(versionsOf(accountId, list), isNotNull(listVersions.refreshedAt));

export const findCurrentVersion = (
  tx: Tx,
  accountId: number,
  list: ListName,
): Promise<ListVersion | undefined> =>
  tx.select().from(listVersions).where(currentVersionOf(accountId, list)).get();

function selectValues(
  tx: Tx,
  accountId: number,
  list: ListName,
  { where, limit = -1 }: { where?: SQL; limit?: number },
): Promise<ListValue[]> {
  const current = tx
    .select({ id: listVersions.id })
    .from(listVersions)
    .where(currentVersionOf(accountId, list));
  return tx
    .select({ code, label, expenseClass })
    .from(listValues)
    .where(and(eq(listValues.versionId, current), where))
    .orderBy(listValues.position)
    .limit(limit);
}

export const findListValue = async (
  tx: Tx,
  accountId: number,
  list: ListName,
  wanted: string,
): Promise<ListValue | undefined> =>
  (await selectValues(tx, accountId, list, { where: eq(code, wanted) }))[0];

export const listClasses = async (tx: Tx, accountId: number): Promise<ExpenseClass[]> =>
  (await selectValues(tx, accountId, 'expense-classes', {})).flatMap(
    (value) => value.expenseClass ?? [],
  );

export type ListSearch = { list: ListName; kind?: ClassKind; typed: string; limit: number };

/** Values that hold every typed word, in the server's order, after the one with that very code. */
export async function searchList(
  tx: Tx,
  accountId: number,
  { list, kind, typed, limit }: ListSearch,
): Promise<ListValue[]> {
  const ofKind = kind && sql`${expenseClass} ->> 'kind' = ${kind}`;
  const words = foldForSearch(typed).split(/\s+/).filter(Boolean).slice(0, MOST_SEARCH_WORDS);
  const hasWords = words.map((word) => sql`instr(${listValues.searchText}, ${word})`);
  const matches = await selectValues(tx, accountId, list, {
    where: and(ofKind, ...hasWords),
    limit,
  });
  if (words.length === 0) return matches;

  const typedCode = typed.trim();
  const exact = await selectValues(tx, accountId, list, {
    where: and(ofKind, eq(code, typedCode)),
  });
  return [...exact, ...matches.filter((value) => value.code !== typedCode)];
}
