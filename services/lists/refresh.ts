import * as z from 'zod';

import type { Database } from '@/db/database';
import {
  addBatch,
  beginVersion,
  publishVersion,
  purgeUnpublishedVersions,
  VALUES_PER_BATCH,
} from '@/db/list-versions';
import { findCurrentVersion } from '@/db/lists';
import { readJson } from '@/libs/ap/answers';
import type { ApClient } from '@/libs/ap/client';
import { cardItem, customerItem, expenseClassItem, lookupItem } from '@/libs/ap/schemas';
import { MAX_LIST_VALUES } from '@/libs/rules/limits';
import type { ListName, ListValue } from '@/libs/rules/lists';

export type RefreshResult = 'refreshed' | 'signInNeeded' | 'unreachable' | 'malformed' | 'tooLong';

type RefreshParts = {
  database: Database;
  client: ApClient;
  digestOf: (text: string) => Promise<string>;
};

const plain = (code: string, label: string): ListValue => ({ code, label, expenseClass: null });
const lookups = z.array(lookupItem.transform(({ code, label }) => plain(code, label)));
const NAMED_LISTS: Partial<Record<ListName, z.ZodType<ListValue[]>>> = {
  'expense-classes': z.array(
    expenseClassItem.transform((item) => ({ ...plain(item.id, item.name), expenseClass: item })),
  ),
  cards: z.array(
    cardItem.transform(({ id, label, last4 }) =>
      plain(id, last4 ? `${label} •••• ${last4.padStart(4, '0')}` : label),
    ),
  ),
  customers: z.array(customerItem.transform(({ id, name }) => plain(id, name))),
};
// The items are checked later, a batch at a time.
const anyArray = z.custom<unknown[]>(Array.isArray);

/**
 * Fills a new version of the list beside the cached one, a batch at a time so that typing goes on,
 * and shows it only when it is whole. Run one refresh of a list at a time.
 */
export async function refreshList(
  { database, client, digestOf }: RefreshParts,
  accountId: number,
  list: ListName,
): Promise<RefreshResult> {
  const answer = await client.fetchList(list);
  if (answer.kind === 'unauthorised') return 'signInNeeded';
  if (answer.kind !== 'accepted') return 'unreachable';

  const publish = async (versionId: number): Promise<RefreshResult> => {
    await database.write((tx) => publishVersion(tx, accountId, list, versionId));
    await purgeUnpublishedVersions(database, accountId, list);
    return 'refreshed';
  };
  const digest = await digestOf(answer.value);
  const cached = await database.read((tx) => findCurrentVersion(tx, accountId, list));
  if (cached?.digest === digest) return publish(cached.id);

  const items = readJson(answer.value, anyArray);
  if (!items) return 'malformed';
  if (items.length > MAX_LIST_VALUES) return 'tooLong';

  await purgeUnpublishedVersions(database, accountId, list);
  const schema = NAMED_LISTS[list] ?? lookups;
  const versionId = await database.write((tx) => beginVersion(tx, { accountId, list, digest }));
  for (let start = 0; start < items.length; start += VALUES_PER_BATCH) {
    const values = schema.safeParse(items.slice(start, start + VALUES_PER_BATCH)).data;
    if (!values) return 'malformed';
    await database.write((tx) => addBatch(tx, versionId, values));
  }
  return publish(versionId);
}
