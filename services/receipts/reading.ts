import type { Tx } from '@/db/database';
import { findDraftRow, listDraftRows, readDraftReceipts, updateDraft } from '@/db/drafts';
import { readAccount } from '@/db/accounts';
import { findExpense } from '@/db/expenses';
import { findCardEndingIn } from '@/db/lists';
import { readStoredPhotos } from '@/db/photos';
import type { Device } from '@/libs/device/contracts';
import { logFault } from '@/libs/log';
import { isMonthFirst, todayIn } from '@/libs/rules/days';
import type { PrintedAmount } from '@/libs/rules/reading';
import { readReceipt } from '@/libs/scan/read-receipt';
import type { Line, Reading } from '@/libs/scan/types';

/** Reads a new expense's pages as one receipt, once every one of them has been scanned. */
export async function refreshReading(tx: Tx, device: Device, expenseId: string): Promise<void> {
  const draft = await findDraftRow(tx, expenseId);
  const photos = await readStoredPhotos(tx, expenseId);
  const isWaiting = photos.some(({ scan, sourceFile }) => scan === null && sourceFile !== null);
  if (!draft || (await findExpense(tx, expenseId))) return;
  // One page of three can show a total that is not the bill's.
  if (isWaiting) return updateDraft(tx, expenseId, { reading: null });

  const inOrder = new Set((await readDraftReceipts(tx, expenseId)).map(({ photoId }) => photoId));
  const pages = [...inOrder].flatMap((photoId) => photos.find(({ id }) => id === photoId) ?? []);
  const { currency } = await readAccount(tx, draft.accountId);
  const read = readPages(
    pages.map(({ scan }) => scan?.lines ?? []),
    currency,
    device,
  );
  if (!read) return updateDraft(tx, expenseId, { reading: null });

  const { total, likelyAmounts, cardLastFour, ...rest } = read;
  const onPhoto = ({ page, ...amount }: Reading['likelyAmounts'][number]): PrintedAmount => ({
    ...amount,
    photoId: pages[page]?.id ?? '',
  });
  // A page that could not be read may be the one with the real total.
  const isComplete = pages.every(({ scan }, page) => page === total?.page || scan?.isLegible);
  const reading = {
    ...rest,
    total: total && isComplete ? onPhoto(total) : null,
    likelyAmounts: (total && !isComplete ? [total] : likelyAmounts).map(onPhoto),
    cardId: cardLastFour && (await findCardEndingIn(tx, draft.accountId, cardLastFour)),
  };
  await updateDraft(tx, expenseId, { reading });
}

/** For new cards. One that was matched stays if it is withdrawn, since it has still paid. */
export async function matchCardsAgain(tx: Tx, device: Device, accountId: number): Promise<void> {
  for (const { expenseId, reading } of await listDraftRows(tx, accountId)) {
    if (reading?.cardId === null) await refreshReading(tx, device, expenseId);
  }
}

/** Reading only ever helps, so a fault in it must not undo the change that called for it. */
function readPages(pages: Line[][], currency: string, device: Device): Reading | null {
  if (pages.every((lines) => lines.length === 0)) return null;
  const region = device.readRegion();
  try {
    return readReceipt(pages, {
      currency,
      today: todayIn(region),
      monthFirst: isMonthFirst(region),
    });
  } catch (error) {
    logFault('scan.read', error);
    return null;
  }
}
