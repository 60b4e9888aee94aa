import { Mutex } from 'async-mutex';

import type { Database, Tx } from '@/db/database';
import { readDraftReceipts } from '@/db/drafts';
import { findPhoto, prunePhotos, wholeReceiptOf } from '@/db/photos';
import { fileNamesOf, noteFiles, replaceReceipts, type DroppedFiles } from '@/db/receipts';
import { draftReceipts } from '@/db/schema';
import type { Device } from '@/libs/device/contracts';
import { canRemove, canRotate, type Receipt } from '@/libs/rules/model';
import { withPhotoReplaced } from '@/libs/rules/photo';
import { Refusal } from '@/libs/rules/refusal';

import { createReceiptFiles, fileNameOf, type ReceiptFiles } from './files';
import { refreshReading } from './reading';

type ReceiptChange = (expenseId: string, receiptId: string) => Promise<void>;

/** The receipt that the user named, or the parts that have since taken its place. */
type Meant = [Receipt, ...Receipt[]];

/**
 * The one owner of receipt files. A file is in place before its row is written and goes after its
 * last row, so a kill never leaves a row without its file. Changes run in the order asked for, so
 * Save waits for a turn that is under way. Those that name a receipt work on a draft.
 */
export type ReceiptKeeper = Pick<
  ReceiptFiles,
  'inspect' | 'release' | 'sweep' | 'listStrays' | 'removeStrays'
> & {
  rotate: ReceiptChange;
  detach: ReceiptChange;
  /** Undoes the scanner's crop. */
  restoreWhole: ReceiptChange;
  /** A turn makes a new receipt, and a second tap may still name the old one. */
  latestIdOf(receiptId: string): string;
  /** Runs a write that drops receipt rows, then removes their files. */
  drop(write: (tx: Tx) => Promise<DroppedFiles>): Promise<void>;
  /** For work that adds files and their rows. */
  inTurn<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Resolves once the changes asked for so far are done. */
  settle(): Promise<void>;
  files: Pick<ReceiptFiles, 'write' | 'writeSource' | 'undo'>;
};

/** Changes a draft's receipts, and with them its photos and what it has read. */
export async function changeReceipts(
  tx: Tx,
  device: Device,
  expenseId: string,
  change: (current: Receipt[]) => Receipt[],
): Promise<DroppedFiles> {
  const before = await readDraftReceipts(tx, expenseId);
  const after = change(before);
  await replaceReceipts(tx, draftReceipts, expenseId, after);
  const gone = before.filter((receipt) => !after.includes(receipt));
  const pruned = gone.length > 0 ? await prunePhotos(tx, expenseId) : [];
  await refreshReading(tx, device, expenseId);
  return [...fileNamesOf(gone), ...pruned];
}

export function createReceiptKeeper(database: Database, device: Device): ReceiptKeeper {
  const files = createReceiptFiles(database, device);
  const mutex = new Mutex();
  const successors = new Map<string, string>();

  function latestIdOf(receiptId: string): string {
    const successor = successors.get(receiptId);
    return successor ? latestIdOf(successor) : receiptId;
  }

  const drop = async (write: (tx: Tx) => Promise<DroppedFiles>): Promise<void> =>
    files.release(await database.write(write));

  const replace = (expenseId: string, change: (current: Receipt[]) => Receipt[]): Promise<void> =>
    drop((tx) => changeReceipts(tx, device, expenseId, change));

  const onReceipt =
    (work: (expenseId: string, meant: Meant) => Promise<void>): ReceiptChange =>
    (expenseId, receiptId) =>
      mutex.runExclusive(async () => {
        const current = await database.read((tx) => readDraftReceipts(tx, expenseId));
        const exact = current.find(({ id }) => id === receiptId || id === latestIdOf(receiptId));
        // The scanner may have cropped it since the tap. An uncropped receipt has its photo's id.
        const [first, ...others] = exact
          ? [exact]
          : current.filter(({ photoId }) => photoId === receiptId);
        if (!first) throw new Refusal('This receipt has just changed. Look at it, and try again.');
        return work(expenseId, [first, ...others]);
      });

  async function rotate(expenseId: string, [receipt]: Meant): Promise<void> {
    if (!canRotate(receipt)) throw new Refusal('The server may already have this photo.');
    const state = await files.inspect(receipt);
    if (state !== 'intact') throw new Refusal(`This photo is ${state}, and cannot be rotated.`);
    const id = device.newId();
    await database.write((tx) => noteFiles(tx, [fileNameOf(id)]));
    const file = await device.folder.display(receipt.fileName);
    const picture = await device.loadTurnedPicture(file.uri).finally(file.release);
    const turned = await files.write(picture, id, receipt.photoId).finally(picture.release);
    await replace(expenseId, (current) =>
      current.map((each) => (each.id === receipt.id ? turned : each)),
    ).finally(() => files.release([turned.fileName]));
    successors.set(receipt.id, id);
  }

  async function detach(expenseId: string, meant: Meant): Promise<void> {
    if (!meant.every(canRemove)) throw new Refusal('The server already has this photo.');
    const ids = meant.map(({ id }) => id);
    await replace(expenseId, (current) => current.filter(({ id }) => !ids.includes(id)));
  }

  async function restoreWhole(expenseId: string, [{ photoId }]: Meant): Promise<void> {
    const photo = await database.read((tx) => findPhoto(tx, photoId ?? ''));
    const whole = photo && wholeReceiptOf(photo);
    if (!whole) throw new Refusal('The whole photo is no longer on this device.');
    successors.delete(whole.id);
    await replace(expenseId, (current) => withPhotoReplaced(current, whole.id, [whole]));
  }

  return {
    rotate: onReceipt(rotate),
    detach: onReceipt(detach),
    restoreWhole: onReceipt(restoreWhole),
    drop: (write) => mutex.runExclusive(() => drop(write)),
    inTurn: (work) => mutex.runExclusive(work),
    settle: () => mutex.runExclusive(() => undefined),
    sweep: () => mutex.runExclusive(files.sweep),
    listStrays: () => mutex.runExclusive(files.listStrays),
    removeStrays: (fileNames) => mutex.runExclusive(() => files.removeStrays(fileNames)),
    release: files.release,
    inspect: files.inspect,
    latestIdOf,
    files,
  };
}
