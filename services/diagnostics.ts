import { findLatestAccount } from '@/db/accounts';
import { countListValues, findCurrentVersion, listElements } from '@/db/lists';
import { everyList, type ListName } from '@/libs/rules/lists';

import type { App } from './workspace';

/** `refreshedAt` is null for a list that has never been fetched. */
export type ListState = {
  list: ListName;
  refreshedAt: number | null;
  count: number;
  skippedCount: number;
};

export type Diagnostics = {
  /** The one that signed in last. */
  account: { serverUrl: string; username: string } | null;
  lists: ListState[];
};

/** What a help desk needs to know. It reads no expense, and no secret. */
export const viewDiagnostics = ({ database }: App): Promise<Diagnostics> =>
  database.read(async (tx) => {
    const account = await findLatestAccount(tx);
    if (!account) return { account: null, lists: [] };
    const lists: ListState[] = [];
    for (const list of everyList(await listElements(tx, account.id))) {
      const { refreshedAt = null, skippedCount = 0 } =
        (await findCurrentVersion(tx, account.id, list)) ?? {};
      lists.push({
        list,
        refreshedAt,
        skippedCount,
        count: await countListValues(tx, account.id, list),
      });
    }
    return { account: { serverUrl: account.serverUrl, username: account.username }, lists };
  });
