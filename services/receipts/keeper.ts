import { Mutex } from 'async-mutex';

import { expectRow, type Database, type Tx } from '@/db/database';
import { changeDraftReceipts, readDraftReceipts } from '@/db/drafts';
import { findSpareFiles, forgetFiles, listKnownFiles, type DroppedFiles } from '@/db/receipts';
import type { Device, Picture } from '@/libs/device/contracts';
import { loggedAs } from '@/libs/log';
import { RECEIPT_QUALITY } from '@/libs/rules/limits';
import { canRemove, canRotate, type Receipt } from '@/libs/rules/model';
import { Refusal } from '@/libs/rules/refusal';

import { checkNewFile, isWholeJpeg } from './check-file';
import { receiptSizeFor } from './shrink';

export type ReceiptFile = Pick<Receipt, 'fileName' | 'sizeBytes' | 'digest'>;
export type FileState = 'intact' | 'missing' | 'damaged';

/**
 * The one owner of receipt files. A file is in place before its row is written and goes after its
 * last row, so a kill never leaves a row without its file. Changes run in the order asked for, so
 * Save waits for a turn that is under way. `attach`, `rotate` and `detach` work on a draft, and
 * return its receipts.
 */
export type ReceiptKeeper = {
  attach(expenseId: string, picture: Picture): Promise<Receipt[]>;
  rotate(expenseId: string, receiptId: string): Promise<Receipt[]>;
  detach(expenseId: string, receiptId: string): Promise<Receipt[]>;
  /** A turn makes a new receipt, and a second tap may still name the old one. */
  latestIdOf(receiptId: string): string;
  /** Runs a write that drops receipt rows, then removes their files. */
  drop(write: (tx: Tx) => Promise<DroppedFiles>): Promise<void>;
  /** Removes those of these files that no row names any more. Never fails. */
  release(dropped: DroppedFiles): Promise<void>;
  sweep(): Promise<void>;
  /** Resolves once the changes asked for so far are done. */
  settle(): Promise<void>;
  inspect(file: ReceiptFile): Promise<FileState>;
  /** Files that this database has never named, as after its loss. They stay until the user says. */
  listStrays(): Promise<string[]>;
  removeStrays(fileNames: string[]): Promise<void>;
};

export function createReceiptKeeper(database: Database, device: Device): ReceiptKeeper {
  const { folder } = device;
  const mutex = new Mutex();
  const successors = new Map<string, string>();

  function latestIdOf(receiptId: string): string {
    const successor = successors.get(receiptId);
    return successor ? latestIdOf(successor) : receiptId;
  }

  async function removeFile(fileName: string): Promise<void> {
    if ((await folder.sizeOf(fileName)) !== null) await folder.remove(fileName);
  }

  async function removeSpare(candidates?: string[]): Promise<string[]> {
    const spare = await database.read((tx) => findSpareFiles(tx, candidates));
    await Promise.all(spare.map(removeFile));
    return spare;
  }

  // The rows are already right, and the next start sweeps what is left.
  async function release(dropped: DroppedFiles): Promise<void> {
    if (dropped.length > 0) await removeSpare(dropped).catch(loggedAs('receipts.release'));
  }

  async function inspect({ fileName, sizeBytes, digest }: ReceiptFile): Promise<FileState> {
    const size = await folder.sizeOf(fileName);
    if (size !== sizeBytes) return size === null ? 'missing' : 'damaged';
    const bytes = await folder.read(fileName).catch(loggedAs('receipts.read'));
    if (!bytes) return 'damaged';
    const isIntact =
      digest === null ? isWholeJpeg(bytes) : digest === (await device.digestOf(bytes));
    return isIntact ? 'intact' : 'damaged';
  }

  async function store(
    expenseId: string,
    picture: Picture,
    place: (current: Receipt[], added: Receipt) => Receipt[],
  ): Promise<Receipt[]> {
    const id = device.newId();
    const fileName = `${id}.jpg`;
    const size = receiptSizeFor(picture);
    const uri = await picture.saveJpeg(size, RECEIPT_QUALITY).finally(picture.release);
    try {
      await folder.adopt(uri, fileName);
      const bytes = await folder.read(fileName);
      checkNewFile(bytes);
      const file = { fileName, sizeBytes: bytes.length, digest: await device.digestOf(bytes) };
      const added = { id, ...size, ...file, sendTried: false, remoteKey: null };
      return await database.write((tx) =>
        changeDraftReceipts(tx, expenseId, (current) => place(current, added)),
      );
    } catch (error) {
      await removeFile(fileName).catch(loggedAs('receipts.undo'));
      throw error;
    }
  }

  async function findCurrent(
    expenseId: string,
    receiptId: string,
  ): Promise<Receipt & { index: number }> {
    const current = await database.read((tx) => readDraftReceipts(tx, expenseId));
    const receipt = current.find(({ id }) => id === receiptId || id === latestIdOf(receiptId));
    if (!receipt) throw new Refusal('This receipt is no longer attached.');
    return { ...receipt, index: current.indexOf(receipt) };
  }

  async function rotate(expenseId: string, receiptId: string): Promise<Receipt[]> {
    const receipt = await findCurrent(expenseId, receiptId);
    if (!canRotate(receipt)) throw new Refusal('The server may already have this photo.');
    const state = await inspect(receipt);
    if (state !== 'intact') throw new Refusal(`This photo is ${state}, and cannot be rotated.`);
    const file = await folder.display(receipt.fileName);
    const turned = await device.loadTurnedPicture(file.uri).finally(file.release);
    const receipts = await store(expenseId, turned, (current, added) =>
      current.map((each) => (each.id === receipt.id ? added : each)),
    );
    successors.set(receipt.id, expectRow(receipts[receipt.index]).id);
    await release([receipt.fileName]);
    return receipts;
  }

  async function detach(expenseId: string, receiptId: string): Promise<Receipt[]> {
    const receipt = await findCurrent(expenseId, receiptId);
    if (!canRemove(receipt)) throw new Refusal('The server already has this photo.');
    const receipts = await database.write((tx) =>
      changeDraftReceipts(tx, expenseId, (current) =>
        current.filter(({ id }) => id !== receipt.id),
      ),
    );
    await release([receipt.fileName]);
    return receipts;
  }

  async function sweep(): Promise<void> {
    const removed = await removeSpare();
    if (removed.length > 0) await database.write((tx) => forgetFiles(tx, removed));
  }

  async function listStrays(): Promise<string[]> {
    const known = new Set(await database.read(listKnownFiles));
    const unknown = (await folder.list()).filter((fileName) => !known.has(fileName));
    const sizes = await Promise.all(unknown.map(folder.sizeOf));
    return unknown.filter((_fileName, index) => sizes[index]);
  }

  async function removeStrays(fileNames: string[]): Promise<void> {
    const strays = await listStrays();
    await Promise.all(strays.filter((name) => fileNames.includes(name)).map(removeFile));
  }

  const inTurn =
    <Inputs extends unknown[], Result>(work: (...inputs: Inputs) => Promise<Result>) =>
    (...inputs: Inputs): Promise<Result> =>
      mutex.runExclusive(() => work(...inputs));

  return {
    attach: inTurn((expenseId, picture) =>
      store(expenseId, picture, (current, added) => [...current, added]),
    ),
    rotate: inTurn(rotate),
    detach: inTurn(detach),
    drop: inTurn(async (write) => release(await database.write(write))),
    sweep: inTurn(sweep),
    listStrays: inTurn(listStrays),
    removeStrays: inTurn(removeStrays),
    settle: inTurn(async () => undefined),
    latestIdOf,
    release,
    inspect,
  };
}
