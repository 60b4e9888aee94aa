import { MAX_LIST_VALUES } from '@/libs/rules/limits';
import { everyList, MAX_LIST_BYTES, type ListName, type ListValue } from '@/libs/rules/lists';
import { countOf } from '@/libs/rules/text';

import type { Connection, Exchange } from './connection';
import { failed, passed, warning, type Checks, type Finding } from './findings';
import { checkItems } from './item-checks';
import { faultOf } from './judge';
import { readList, type ListFault } from './read-list';

/** A list that could not be read is missing. */
export type Lists = Map<ListName, ListValue[]>;

const SLOW_MS = 10_000;
const LARGE_BYTES = MAX_LIST_BYTES / 4;
const NO_LIST = 'The list stays empty or out of date, so expenses that need it cannot be saved.';
const FEWER = 'Send only what this employee may pick.';
const REFUSALS: Partial<Record<ListFault, [seen: string, fix: string]>> = {
  malformed: ['the reply is not a JSON array', 'Answer with a JSON array, or [] for none.'],
  wrapped: ['the array is wrapped in an object', 'Answer with the bare array.'],
  paged: ['the reply is one page of several', 'Answer with the whole list, as one bare array.'],
  tooLong: [`over ${MAX_LIST_VALUES.toLocaleString('en')} items`, FEWER],
  tooLarge: [`over ${MAX_LIST_BYTES / 1e6} MB`, FEWER],
};

function judgeWhole(check: string, list: ListName, count: number, { text, ms }: Exchange): Finding {
  const bytes = Buffer.byteLength(text);
  const seen = `${countOf(count, 'item')}, ${(bytes / 1000).toFixed(1)} kB, ${ms} ms`;
  // A company may well have no cards and no customers.
  if (count === 0 && list !== 'cards' && list !== 'customers') {
    return (list === 'expense-classes' ? failed : warning)(check, seen, {
      harm: 'There is nothing to pick, so expenses that need this list cannot be saved.',
      fix: 'List at least one item for this user.',
    });
  }
  if (ms < SLOW_MS && bytes < LARGE_BYTES) return passed(check, seen);
  return warning(check, seen, {
    harm: 'On a mobile link, they wait long for this list after signing in.',
    fix: `Compress and cache it. ${FEWER}`,
  });
}

/** Reads every list that the app would, and every item in it. */
export async function* checkLists(connection: Connection): Checks<Lists> {
  const lists: Lists = new Map();
  const sentAgain: string[] = [];

  async function* checkList(list: ListName): Checks {
    const path = `/${connection.quote(list)}`;
    const check = `GET ${path}`;
    const { body, exchange } = await connection.download(list);
    const read = await readList(list, body);
    if (typeof read === 'string') {
      const [seen, fix = 'Answer 200, to the token that login gave.'] = REFUSALS[read] ?? [];
      const advice = { harm: NO_LIST, fix };
      yield seen ? failed(check, seen, advice) : faultOf(connection, check, exchange, advice);
      return;
    }
    lists.set(list, read.values);
    yield judgeWhole(check, list, read.items.length, exchange);
    yield* checkItems(`Items of ${path}`, list, read, connection.quote);

    const etag = typeof body === 'object' ? body.etag : null;
    const isKept = etag && (await connection.download(list, etag)).body === 'unchanged';
    if (!isKept) sentAgain.push(path);
  }

  yield* checkList('expense-classes');
  const elements = (lists.get('expense-classes') ?? []).flatMap(
    ({ expenseClass }) => expenseClass?.variableElements ?? [],
  );
  for (const list of everyList([...new Set(elements)])) {
    if (list !== 'expense-classes') yield* checkList(list);
  }

  if (sentAgain.length > 0) {
    yield warning('Unchanged lists', `sent whole again: ${sentAgain.join(', ')}`, {
      harm: 'Each picker that they open downloads its whole list, on their data plan.',
      fix: 'Send an `ETag`, and answer 304 to an `If-None-Match` that has it.',
    });
  } else if (lists.size > 0) yield passed('Unchanged lists', 'status 304');
  return lists;
}
