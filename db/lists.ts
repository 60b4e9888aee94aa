import { and, eq, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { MAX_LIST_VALUES } from '@/libs/rules/limits';
import type { ListName, ListValue } from '@/libs/rules/lists';
import type { ClassKind, ExpenseClass } from '@/libs/rules/model';
import { foldForSearch, wordsOf } from '@/libs/rules/text';

import type { Tx } from './database';
import { listBatches, listValues, listVersions } from './schema';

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

const currentVersionId = (tx: Tx, accountId: number, list: ListName): SQLWrapper =>
  tx.select({ id: listVersions.id }).from(listVersions).where(currentVersionOf(accountId, list));

export const findListValue = (
  tx: Tx,
  accountId: number,
  list: ListName,
  wanted: string,
): Promise<ListValue | undefined> =>
  tx
    .select({ code, label, expenseClass })
    .from(listValues)
    .where(and(eq(listValues.versionId, currentVersionId(tx, accountId, list)), eq(code, wanted)))
    .get();

export type ListSearch = { list: ListName; kind?: ClassKind; typed: string; limit: number };

/** Values that hold every typed word, in the server's order, after the one with that very code. */
export async function searchList(
  tx: Tx,
  accountId: number,
  { list, kind, typed, limit }: ListSearch,
): Promise<ListValue[]> {
  const words = wordsOf(foldForSearch(typed)).slice(0, MOST_SEARCH_WORDS);
  const hasWords = (text: SQLWrapper): SQL | undefined =>
    and(...words.map((word) => sql`instr(${text}, ${word})`));
  const matches = await tx
    .select({ code, label, expenseClass })
    .from(listBatches)
    .innerJoin(listValues, eq(listValues.batchId, listBatches.id))
    .where(
      and(
        eq(listBatches.versionId, currentVersionId(tx, accountId, list)),
        hasWords(listBatches.searchText),
        hasWords(listValues.searchText),
        kind && sql`${expenseClass} ->> 'kind' = ${kind}`,
      ),
    )
    .orderBy(listBatches.id, listValues.id)
    .limit(limit);

  const exact = words.length > 0 && (await findListValue(tx, accountId, list, typed.trim()));
  if (!exact || (kind && exact.expenseClass?.kind !== kind)) return matches;
  return [exact, ...matches.filter((value) => value.code !== exact.code)];
}

export async function listClasses(tx: Tx, accountId: number): Promise<ExpenseClass[]> {
  const all = { list: 'expense-classes', typed: '', limit: MAX_LIST_VALUES } as const;
  return (await searchList(tx, accountId, all)).flatMap((value) => value.expenseClass ?? []);
}
