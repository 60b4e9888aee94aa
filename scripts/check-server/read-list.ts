import * as z from 'zod';

import { readJson } from '@/libs/ap/json';
import type { ListDownload } from '@/libs/ap/list-download';
import { valueSchemaOf } from '@/libs/ap/list-items';
import type { ListName, ListValue, RefreshOutcome } from '@/libs/rules/lists';
import { sliceList } from '@/services/lists/slices';

export type ReadList = {
  items: unknown[];
  values: ListValue[];
  /** As `#3 (kind)`: the item's place, and the fields that cannot be read. */
  unreadable: string[];
};
export type ListFault = Exclude<RefreshOutcome, 'changed'>;

/** Reads a download with the app's own slicer and schemas, into memory and not a database. */
export async function readList(list: ListName, body: ListDownload): Promise<ReadList | ListFault> {
  if (typeof body === 'string') return body;
  const sliced = await sliceList(body.text, async (work) => work());
  if (typeof sliced === 'string') return sliced;
  if (body.totalCount > sliced.itemCount) return 'paged';
  const items = readJson(`[${sliced.slices.join()}]`, z.array(z.unknown()));
  if (!items) return 'malformed';

  const read: ReadList = { items, values: [], unreadable: [] };
  for (const [index, item] of items.entries()) {
    const { data, error } = valueSchemaOf(list).safeParse(item);
    const fields = error?.issues.map(({ path }) => String(path[0] ?? 'not an object'));
    if (data) read.values.push(data);
    else read.unreadable.push(`#${index + 1} (${fields?.join(', ')})`);
  }
  return read;
}
