import { Mutex } from 'async-mutex';

import type { Database, Tx } from '@/db/database';
import { changeDraftReceipts } from '@/db/drafts';
import { findUnnamedFiles, type DroppedFiles } from '@/db/receipts';
import type { DisplayedFile, Picture, ReceiptFolder } from '@/libs/device/contracts';
import { RECEIPT_QUALITY } from '@/libs/rules/limits';
import { canRemove, canRotate, type Receipt } from '@/libs/rules/model';
import { Refusal } from '@/libs/rules/refusal';

import { checkReceiptFile } from './check-file';
import { receiptSizeFor } from './shrink';

type ReceiptFile = Pick<Receipt, 'fileName' | 'sizeBytes'>;

/**
 * The one owner of receipt files. A file is in place before its row is written and goes after its
 * last row, so a kill can leave a spare file for `sweep`, but never a row without its file.
 * `attach`, `rotate` and `detach` work on the draft, and return its receipts.
 */
export type ReceiptKeeper = {
  attach(expenseId: string, picture: Picture): Promise<Receipt[]>;
  rotate(expenseId: string, receipt: Receipt): Promise<Receipt[]>;
  detach(expenseId: string, receipt: Receipt): Promise<Receipt[]>;
  /** Runs a write that drops receipt rows, then removes their files. */
  drop(write: (tx: Tx) => Promise<DroppedFiles>): Promise<void>;
  sweep(): Promise<void>;
  isIntact(file: ReceiptFile): Promise<boolean>;
  /** Refuses a file that is missing. */
  display(file: ReceiptFile): Promise<DisplayedFile>;
  formPart(receipt: Receipt): Promise<Blob>;
};

type KeeperParts = {
  database: Database;
  folder: ReceiptFolder;
  newId: () => string;
  loadTurnedPicture: (uri: string) => Promise<Picture>;
};

export function createReceiptKeeper(parts: KeeperParts): ReceiptKeeper {
  const { database, folder } = parts;
  // Keeps a sweep from taking a new file whose row is about to be written.
  const newFileMutex = new Mutex();

  /** Never fails: the rows are already right, and the next start sweeps what is left. */
  async function removeUnnamed(fileNames: string[]): Promise<void> {
    if (fileNames.length === 0) return;
    const unnamed = await database.read((tx) => findUnnamedFiles(tx, fileNames)).catch(() => []);
    await Promise.allSettled(unnamed.map((fileName) => folder.remove(fileName)));
  }

  const isIntact = async ({ fileName, sizeBytes }: ReceiptFile): Promise<boolean> =>
    (await folder.sizeOf(fileName)) === sizeBytes;

  async function display(file: ReceiptFile): Promise<DisplayedFile> {
    if (!(await isIntact(file))) throw new Refusal('This photo is missing from this device.');
    return folder.display(file.fileName);
  }

  async function store(
    expenseId: string,
    picture: Picture,
    place: (current: Receipt[], added: Receipt) => Receipt[],
  ): Promise<Receipt[]> {
    const id = parts.newId();
    const fileName = `${id}.jpg`;
    const size = receiptSizeFor(picture);
    const uri = await picture.saveJpeg(size, RECEIPT_QUALITY).finally(picture.release);

    return newFileMutex.runExclusive(async () => {
      try {
        await folder.adopt(uri, fileName);
        const bytes = await folder.read(fileName);
        checkReceiptFile(bytes);
        const unsent = { sendTried: false, remoteKey: null };
        const added = { id, fileName, ...size, sizeBytes: bytes.length, ...unsent };
        return await database.write((tx) =>
          changeDraftReceipts(tx, expenseId, (current) => place(current, added)),
        );
      } catch (error) {
        await removeUnnamed([fileName]);
        throw error;
      }
    });
  }

  return {
    attach: (expenseId, picture) =>
      store(expenseId, picture, (current, added) => [...current, added]),

    async rotate(expenseId, receipt) {
      if (!canRotate(receipt)) throw new Refusal('The server may already have this photo.');
      const file = await display(receipt);
      const turned = await parts.loadTurnedPicture(file.uri).finally(file.release);
      const receipts = await store(expenseId, turned, (current, added) => {
        if (!current.some(({ id }) => id === receipt.id)) {
          throw new Refusal('This receipt is no longer attached.');
        }
        return current.map((each) => (each.id === receipt.id ? added : each));
      });
      await removeUnnamed([receipt.fileName]);
      return receipts;
    },

    async detach(expenseId, receipt) {
      if (!canRemove(receipt)) throw new Refusal('The server already has this photo.');
      const receipts = await database.write((tx) =>
        changeDraftReceipts(tx, expenseId, (current) =>
          current.filter(({ id }) => id !== receipt.id),
        ),
      );
      await removeUnnamed([receipt.fileName]);
      return receipts;
    },

    drop: async (write) => removeUnnamed(await database.write(write)),
    sweep: () => newFileMutex.runExclusive(async () => removeUnnamed(await folder.list())),
    isIntact,
    display,
    formPart: ({ fileName }) => folder.formPart(fileName),
  };
}
