import * as z from 'zod';

import type { Database } from '@/db/database';
import {
  addBatch,
  beginVersion,
  publishVersion,
  removeUnpublishedBatch,
  type NewVersion,
} from '@/db/list-versions';
import type { ListVersion } from '@/db/lists';
import { readJson } from '@/libs/ap/json';
import { valueSchemaOf } from '@/libs/ap/list-items';
import { logEvent } from '@/libs/log';
import type { ListName, ListValue } from '@/libs/rules/lists';

import { isAbort, type Step } from './pace';
import type { SlicedList } from './slices';

export type ListTarget = {
  database: Database;
  accountId: number;
  list: ListName;
  step: Step;
};

const MOST_NAMED_ITEMS = 5;
const LONGEST_NAME = 24;
const anyArray = z.custom<unknown[]>(Array.isArray);

/** As `#3 "adv" (kind)`: its place, its id and its first unreadable field. */
function nameOf(item: unknown, place: number, error: z.ZodError): string {
  const { id, code } = Object(item) as Record<string, unknown>;
  const name = JSON.stringify(id ?? code ?? null).slice(0, LONGEST_NAME);
  return `#${place} ${name} (${String(error.issues[0]?.path[0] ?? 'not an object')})`;
}

/** Removes replaced and half-filled versions. What an abort leaves, the next refresh removes. */
export async function removeUnpublished(target: ListTarget): Promise<void> {
  const { database, accountId, list, step } = target;
  const removeBatch = (): Promise<boolean> =>
    database.write((tx) => removeUnpublishedBatch(tx, accountId, list));
  try {
    while (await step(removeBatch));
  } catch (error) {
    if (!isAbort(error)) throw error;
  }
}

/** Fills a new version beside the cached one, a batch at a time, and shows it only when whole. */
export async function storeList(
  { database, accountId, list, step }: ListTarget,
  { slices, itemCount }: SlicedList,
  origin: Pick<NewVersion, 'digest' | 'etag'>,
): Promise<'changed' | 'malformed'> {
  const schema = valueSchemaOf(list);
  const namedItems: string[] = [];
  let place = 0;
  let skippedCount = 0;
  let version: ListVersion | undefined;

  // A commit waits for the disk, so a short list is begun, filled and shown in one.
  async function storeSlice(slice: string, isLast: boolean): Promise<boolean> {
    const items = readJson(`[${slice}]`, anyArray);
    if (!items) return false;
    const values: ListValue[] = [];
    for (const item of items) {
      place++;
      const read = schema.safeParse(item);
      if (read.success) values.push(read.data);
      else if (skippedCount++ < MOST_NAMED_ITEMS) namedItems.push(nameOf(item, place, read.error));
    }
    if (isLast && skippedCount > 0) {
      logEvent(
        'lists.skipped',
        `${list}: ${skippedCount} of ${itemCount}: ${namedItems.join(', ')}`,
      );
      // With nothing readable this is some other list, and no reason to empty the cached one.
      if (skippedCount === itemCount) return false;
    }
    version = await database.write(async (tx) => {
      const filling = version ?? (await beginVersion(tx, { accountId, list, ...origin }));
      await addBatch(tx, filling, values);
      if (isLast) await publishVersion(tx, { ...filling, skippedCount });
      return filling;
    });
    return true;
  }

  const parts = slices.length > 0 ? slices : [''];
  for (const [index, slice] of parts.entries()) {
    if (!(await step(() => storeSlice(slice, index === parts.length - 1)))) return 'malformed';
  }
  return 'changed';
}
