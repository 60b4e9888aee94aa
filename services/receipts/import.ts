import { readDraftReceipts } from '@/db/drafts';
import type { ChosenFile, OpenedFile, Picture } from '@/libs/device/contracts';
import { logFault } from '@/libs/log';
import { MAX_RECEIPTS } from '@/libs/rules/limits';
import { explainFailure, Refusal } from '@/libs/rules/refusal';
import { countOf } from '@/libs/rules/text';

import { beginExpense } from '../drafts';
import type { Workspace } from '../workspace';
import { attachPictures, isRetaken, type Destination } from './attach';

/** `problems` has a sentence for each file that could not be taken. */
export type Imported = { expenseIds: string[]; problems: string[] };

/** Names the file in whatever goes wrong with it. */
async function named<Result>(file: ChosenFile, work: Promise<Result>): Promise<Result> {
  try {
    return await work;
  } catch (error) {
    if (!(error instanceof Refusal)) logFault('receipts.import', error);
    throw new Refusal(`${file.name}: ${explainFailure(error, 'It could not be read.')}`);
  }
}

async function attachFiles(
  workspace: Workspace,
  destination: Destination,
  files: ChosenFile[],
): Promise<number> {
  const current = await workspace.database.read((tx) =>
    readDraftReceipts(tx, destination.expenseId),
  );
  const kept = current.filter((receipt) => !isRetaken(receipt, destination.replacing));
  const room = MAX_RECEIPTS - kept.length;
  const opened: OpenedFile[] = [];
  const loaders: (() => Promise<Picture>)[] = [];
  try {
    let pageCount = 0;
    for (const file of files) {
      const pages = await named(file, workspace.device.openChosenFile(file));
      opened.push(pages);
      pageCount += pages.pageCount;
      for (let index = 0; index < Math.min(pages.pageCount, room); index++) {
        loaders.push(() => named(file, pages.loadPage(index)));
      }
    }
    if (pageCount > room) {
      const subject = files.length === 1 ? `${files[0]?.name} has` : 'These files have';
      throw new Refusal(
        `${subject} ${countOf(pageCount, 'page')}, and there is room for ${room}: an expense can have ${MAX_RECEIPTS} receipts.`,
      );
    }
    await attachPictures(workspace, destination, loaders);
    return pageCount;
  } finally {
    for (const pages of opened) pages.close();
  }
}

/** As more pages of one expense: all of them, or none. Returns the number of pages. */
export function importAsPages(
  workspace: Workspace,
  destination: Destination,
  files: ChosenFile[],
): Promise<number> {
  return attachFiles(workspace, destination, files).finally(() =>
    files.forEach((file) => file.release()),
  );
}

/** Each file becomes an expense of its own. Of several, each waits as an unfinished one. */
export async function importAsExpenses(
  workspace: Workspace,
  files: ChosenFile[],
  isPile: boolean,
): Promise<Imported> {
  const imported: Imported = { expenseIds: [], problems: [] };
  for (const file of files) {
    const destination = beginExpense(workspace, isPile);
    try {
      await importAsPages(workspace, destination, [file]);
      imported.expenseIds.push(destination.expenseId);
    } catch (error) {
      if (!(error instanceof Refusal)) logFault('receipts.import', error);
      imported.problems.push(explainFailure(error, `${file.name} was not saved.`));
    }
  }
  return imported;
}
