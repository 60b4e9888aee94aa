import { countNewDrafts } from '@/db/drafts';
import { readEveryAccount } from '@/db/every-account';
import { countExpenses } from '@/db/expenses';
import { readReport } from '@/db/reports';

import type { App } from './workspace';

/** The URL of each server for which some account on this device has an expense, finished or not. */
export const findServersOwed = ({ database }: App): Promise<string[]> =>
  database.read(async (tx) => {
    const serverUrls = new Set<string>();
    for (const { id, serverUrl } of await readEveryAccount(tx)) {
      const saved = await countExpenses(tx, (await readReport(tx, id)).id);
      if (saved > 0 || (await countNewDrafts(tx, id)) > 0) serverUrls.add(serverUrl);
    }
    return [...serverUrls];
  });
