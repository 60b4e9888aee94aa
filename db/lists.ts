import {
  and,
  between,
  eq,
  gte,
  isNotNull,
  ne,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import * as z from 'zod';

import { everyList, searchFormOf, type ListName, type ListValue } from '@/libs/rules/lists';
import { CLASS_KINDS, type ClassKind, type ExpenseClass } from '@/libs/rules/model';
import { wordsOf } from '@/libs/rules/text';

import type { Tx } from './database';
import { DamagedListError } from './list-repair';
import { listBatches, listValues, listVersions } from './list-schema';

export type ListVersion = typeof listVersions.$inferSelect;

/** The last value of a page. */
export type ListCursor = { versionId: number; rank: number; batchId: number; valueId: number };
export type ListSearch = {
  list: ListName;
  kind?: ClassKind;
  typed: string;
  cursor?: ListCursor | null;
};
export type ListPage = { values: ListValue[]; nextCursor: ListCursor | null };

type StoredValue = [code: string, label: string, classJson: string | null];
type Match = [versionId: number, rank: number, batchId: number, valueId: number, ...StoredValue];

const VALUES_PER_PAGE = 60;
const MOST_SEARCH_WORDS = 10;
const { code, label, expenseClass, searchCode, searchLabel } = listValues;
const classKind = sql`${expenseClass} ->> 'kind'`;

const storedClass: z.ZodType<ExpenseClass> = z.object({
  id: z.string(),
  name: z.string(),
  glMask: z.string(),
  variableElements: z.array(z.string()),
  kind: z.enum(CLASS_KINDS),
  rate: z
    .string()
    .regex(/^\d+\.\d+$/)
    .nullable(),
  reimbursableDefault: z.boolean(),
  requiresReceipt: z.boolean(),
});

function readClass(json: string): ExpenseClass {
  try {
    return storedClass.parse(JSON.parse(json));
  } catch (error) {
    throw error instanceof SyntaxError || error instanceof z.ZodError
      ? new DamagedListError()
      : error;
  }
}

const readValue = (...[code, label, classJson]: StoredValue): ListValue => ({
  code,
  label,
  expenseClass: classJson === null ? null : readClass(classJson),
});

export const versionsOf = (accountId: number, list: ListName): SQL | undefined =>
  and(eq(listVersions.accountId, accountId), eq(listVersions.list, list));

const currentVersionOf = (accountId: number, list: ListName): SQL | undefined =>
  and(versionsOf(accountId, list), isNotNull(listVersions.refreshedAt));

const currentVersionId = (accountId: number, list: ListName): SQL =>
  sql`(select ${listVersions.id} from ${listVersions} where ${currentVersionOf(accountId, list)})`;

const valuesOf = (accountId: number, list: ListName): SQL =>
  eq(listValues.versionId, currentVersionId(accountId, list));

export const findCurrentVersion = (
  tx: Tx,
  accountId: number,
  list: ListName,
): Promise<ListVersion | undefined> =>
  tx.select().from(listVersions).where(currentVersionOf(accountId, list)).get();

export async function findListValue(
  tx: Tx,
  accountId: number,
  list: ListName,
  wanted: string,
): Promise<ListValue | undefined> {
  const [row] = await tx.values<StoredValue>(sql`
    select ${code}, ${label}, ${expenseClass} from ${listValues}
    where ${valuesOf(accountId, list)} and ${code} = ${wanted}`);
  return row && readValue(...row);
}

export const findClass = async (
  tx: Tx,
  accountId: number,
  classId: string,
): Promise<ExpenseClass | undefined> =>
  (await findListValue(tx, accountId, 'expense-classes', classId))?.expenseClass ?? undefined;

/** The class of each kind that has exactly one. */
export async function findSoleClasses(
  tx: Tx,
  accountId: number,
): Promise<Partial<Record<ClassKind, ExpenseClass>>> {
  const rows = await tx.values<[string]>(sql`
    select ${expenseClass} from ${listValues} where ${valuesOf(accountId, 'expense-classes')}
    group by ${classKind} having count(*) = 1`);
  return Object.fromEntries(rows.map(([json]) => readClass(json)).map((sole) => [sole.kind, sole]));
}

/** The elements of all classes, in the order in which the server first names them. */
export async function listElements(tx: Tx, accountId: number): Promise<string[]> {
  const rows = await tx.values<[string]>(sql`
    select element.value from (
      select ${expenseClass} -> 'variableElements' as elements, min(${listValues.id}) as first_id
      from ${listValues} where ${valuesOf(accountId, 'expense-classes')} group by elements
    ), json_each(elements) as element
    group by element.value order by min((first_id << 16) + element.key)`);
  return rows.map(([element]) => element);
}

const isInBatch = eq(listValues.batchId, listBatches.id);
const batchEdge = (edge: 'min' | 'max'): SQL =>
  sql`(select ${sql.raw(edge)}(${listValues.id}) from ${listValues} where ${isInBatch})`;
// A batch's ids are one run, and reading that is faster than going through an index.
const isInRunOfBatch = between(listValues.id, batchEdge('min'), batchEdge('max'));

// The plus keeps SQLite from taking this, and not the batch, as its way into the table.
const isPast = ({ valueId }: ListCursor): SQL => sql`+${listValues.id} > ${valueId}`;

/** What a value of a batch must be to match, best rank first. No value has two ranks. */
function ranksOf(phrase: string): (SQL | undefined)[] {
  if (phrase === '') return [isInRunOfBatch];
  const words = wordsOf(phrase).slice(0, MOST_SEARCH_WORDS);
  const holdWords = (...texts: SQLWrapper[]): SQL | undefined =>
    and(...words.map((word) => or(...texts.map((text) => sql`instr(${text}, ${word})`))));
  return [
    and(isInBatch, eq(searchCode, phrase)),
    and(isInBatch, eq(searchLabel, phrase), ne(searchCode, phrase)),
    and(
      holdWords(listBatches.searchText),
      isInRunOfBatch,
      holdWords(searchLabel, searchCode),
      ne(searchCode, phrase),
      ne(searchLabel, phrase),
    ),
  ];
}

/**
 * The values with that very code, then with that very label, then with every typed word, each in
 * the server's order. A cursor into a version that has been replaced gives an empty last page.
 */
export async function searchList(
  tx: Tx,
  accountId: number,
  { list, kind, typed, cursor }: ListSearch,
): Promise<ListPage> {
  const selects = ranksOf(searchFormOf(list, typed)).flatMap((isOfRank, rank) => {
    if (cursor && rank < cursor.rank) return [];
    const conditions = and(
      eq(listBatches.versionId, currentVersionId(accountId, list)),
      cursor ? eq(listBatches.versionId, cursor.versionId) : undefined,
      cursor?.rank === rank ? and(gte(listBatches.id, cursor.batchId), isPast(cursor)) : undefined,
      isOfRank,
      kind && sql`${classKind} = ${kind}`,
    );
    // A cross join makes SQLite go batch by batch, which the indexes and the order rely on.
    return sql`select * from (
      select ${listBatches.versionId}, ${rank} as rank, ${listValues.batchId},
        ${listValues.id} as value_id, ${code}, ${label}, ${expenseClass}
      from ${listBatches} cross join ${listValues}
      where ${conditions}
      order by ${listBatches.id}, ${listValues.id} limit ${VALUES_PER_PAGE + 1})`;
  });
  const matches = await tx.values<Match>(
    sql`${sql.join(selects, sql` union all `)} order by rank, value_id limit ${VALUES_PER_PAGE + 1}`,
  );

  const page = matches.slice(0, VALUES_PER_PAGE);
  const values = page.map(([, , , , ...stored]) => readValue(...stored));
  const last = page.at(-1);
  if (!last || matches.length === page.length) return { values, nextCursor: null };
  const [versionId, rank, batchId, valueId] = last;
  return { values, nextCursor: { versionId, rank, batchId, valueId } };
}

export async function listClasses(tx: Tx, accountId: number): Promise<ExpenseClass[]> {
  const rows = await tx.values<[string]>(sql`
    select ${expenseClass} from ${listValues} where ${valuesOf(accountId, 'expense-classes')}
    order by ${listValues.id}`);
  return rows.map(([json]) => readClass(json));
}

/** How many lists have never been fetched. Until it is 0, not everything works offline. */
export async function countMissingLists(tx: Tx, accountId: number): Promise<number> {
  const cached = await tx
    .select({ list: listVersions.list })
    .from(listVersions)
    .where(and(eq(listVersions.accountId, accountId), isNotNull(listVersions.refreshedAt)));
  const wanted = everyList(await listElements(tx, accountId));
  return wanted.filter((name) => !cached.some(({ list }) => list === name)).length;
}

/** Null unless exactly one company card ends so. A card's label ends in its last four digits. */
export async function findCardEndingIn(
  tx: Tx,
  accountId: number,
  lastFour: string,
): Promise<string | null> {
  const [first, second] = await tx.values<[string]>(sql`
    select ${code} from ${listValues}
    where ${valuesOf(accountId, 'cards')} and ${label} glob ${`* •••• ${lastFour}`}`);
  return first && !second ? first[0] : null;
}

export const countListValues = async (tx: Tx, accountId: number, list: ListName): Promise<number> =>
  tx.$count(listValues, valuesOf(accountId, list));
