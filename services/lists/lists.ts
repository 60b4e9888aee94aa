import {
  countMissingLists,
  findCurrentVersion,
  findListValue,
  listClasses,
  listElements,
  searchList,
} from '@/db/lists';
import type { ListPage, ListSearch, ListVersion } from '@/db/lists';
import { listRecentCodes, namePicks, rememberPicks } from '@/db/picks';
import { expectRow } from '@/db/database';
import type { ListName, ListValue, RefreshOutcome } from '@/libs/rules/lists';
import type { ExpenseClass } from '@/libs/rules/model';
import type { ListPick, NamedPick } from '@/libs/rules/picks';

import { matchCardsAgain } from '../receipts/reading';
import type { Workspace } from '../workspace';

export type { ListCursor, ListSearch, ListVersion } from '@/db/lists';

const MOST_RECENT = 8;

/** Uploads go first: a refresh waits for one, and starts over if one begins. */
export async function refreshBetweenUploads(
  workspace: Workspace,
  list: ListName,
  { signal, isUrgent }: { signal?: AbortSignal; isUrgent?: boolean } = {},
): Promise<RefreshOutcome> {
  const { uploads, database, device, accountId } = workspace;
  for (;;) {
    await uploads.whenIdle();
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const stopWatching = uploads.watch(() => uploads.isRunning && abort());
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();
    try {
      const options = { signal: controller.signal, isUrgent };
      const outcome = await workspace.refreshList(workspace, list, options);
      if (list === 'cards' && outcome === 'changed') {
        await database.write((tx) => matchCardsAgain(tx, device, accountId));
      }
      return outcome;
    } catch (error) {
      if (signal?.aborted || !controller.signal.aborted) throw error;
    } finally {
      stopWatching();
      signal?.removeEventListener('abort', abort);
    }
  }
}

export const viewVersion = async (
  { database, accountId }: Workspace,
  list: ListName,
): Promise<ListVersion | null> =>
  (await database.read((tx) => findCurrentVersion(tx, accountId, list))) ?? null;

export const viewClasses = ({ database, accountId }: Workspace): Promise<ExpenseClass[]> =>
  database.read((tx) => listClasses(tx, accountId));

export const viewElements = ({ database, accountId }: Workspace): Promise<string[]> =>
  database.read((tx) => listElements(tx, accountId));

export const viewMissingCount = ({ database, accountId }: Workspace): Promise<number> =>
  database.read((tx) => countMissingLists(tx, accountId));

/** Before anything is typed, the values that were picked last come first. */
export const search = (
  { database, accountId }: Workspace,
  wanted: ListSearch,
): Promise<ListPage & { recent: ListValue[] }> =>
  database.read(async (tx) => {
    const { list, kind, typed, cursor } = wanted;
    const codes =
      typed.trim() === '' && !cursor ? await listRecentCodes(tx, accountId, list, MOST_RECENT) : [];
    const recent: ListValue[] = [];
    for (const code of codes) {
      const value = await findListValue(tx, accountId, list, code);
      if (value && (!kind || value.expenseClass?.kind === kind)) recent.push(value);
    }
    return { recent, ...(await searchList(tx, accountId, wanted)) };
  });

export const viewRecentClassIds = ({ database, accountId }: Workspace): Promise<string[]> =>
  database.read((tx) => listRecentCodes(tx, accountId, 'expense-classes', MOST_RECENT));

export const viewPick = async (
  { database, accountId }: Workspace,
  pick: ListPick,
): Promise<NamedPick> =>
  expectRow((await database.read((tx) => namePicks(tx, accountId, [pick])))[0]);

export const rememberPick = ({ database, accountId }: Workspace, pick: ListPick): Promise<void> =>
  database.write((tx) => rememberPicks(tx, accountId, [pick]));
