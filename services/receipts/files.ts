import type { Database } from '@/db/database';
import { findSpareFiles, forgetFiles, listKnownFiles, type DroppedFiles } from '@/db/receipts';
import type { Device, Picture } from '@/libs/device/contracts';
import { loggedAs } from '@/libs/log';
import { RECEIPT_QUALITY } from '@/libs/rules/limits';
import type { Receipt } from '@/libs/rules/model';

import { checkNewFile, isWholeJpeg } from './check-file';
import { receiptSizeFor } from './shrink';

export type ReceiptFile = Pick<Receipt, 'fileName' | 'sizeBytes' | 'digest'>;
export type FileState = 'intact' | 'missing' | 'damaged';
export type NewReceipt = Receipt & { digest: string };

/** The receipt folder, by the rule that only a file which this database has named is removed. */
export type ReceiptFiles = {
  /** Shrinks the picture into a checked file. The receipt has no row yet. */
  write(picture: Picture, receiptId: string, photoId: string | null): Promise<NewReceipt>;
  writeSource(picture: Picture, fileName: string): Promise<void>;
  /** For a file that was just written, and whose row was not. Never fails. */
  undo(fileName: string): Promise<void>;
  inspect(file: ReceiptFile): Promise<FileState>;
  /** Removes those of these files that no row names any more. Never fails. */
  release(dropped: DroppedFiles): Promise<void>;
  sweep(): Promise<void>;
  /** Files that this database has never named, as after its loss. They stay until the user says. */
  listStrays(): Promise<string[]>;
  removeStrays(fileNames: string[]): Promise<void>;
};

const SOURCE_QUALITY = 0.92;

export const fileNameOf = (receiptId: string): string => `${receiptId}.jpg`;

export function createReceiptFiles(database: Database, device: Device): ReceiptFiles {
  const { folder } = device;

  async function remove(fileName: string): Promise<void> {
    if ((await folder.sizeOf(fileName)) !== null) await folder.remove(fileName);
  }
  const undo = (fileName: string): Promise<void> =>
    remove(fileName).catch(loggedAs('receipts.undo'));

  async function removeSpare(candidates?: string[]): Promise<string[]> {
    const spare = await database.read((tx) => findSpareFiles(tx, candidates));
    await Promise.all(spare.map(remove));
    return spare;
  }

  async function listStrays(): Promise<string[]> {
    const listed = await folder.list();
    const known = new Set(await database.read(listKnownFiles));
    const unknown = listed.filter((fileName) => !known.has(fileName));
    const sizes = await Promise.all(unknown.map(folder.sizeOf));
    return unknown.filter((_fileName, index) => sizes[index]);
  }

  return {
    async write(picture, id, photoId) {
      const fileName = fileNameOf(id);
      const size = receiptSizeFor(picture);
      const uri = await picture.saveJpeg(size, RECEIPT_QUALITY);
      try {
        await folder.adopt(uri, fileName);
        const bytes = await folder.read(fileName);
        checkNewFile(bytes);
        const file = { fileName, sizeBytes: bytes.length, digest: await device.digestOf(bytes) };
        return { id, photoId, part: null, ...size, ...file, sendTried: false, remoteKey: null };
      } catch (error) {
        await undo(fileName);
        throw error;
      }
    },

    async writeSource(picture, fileName) {
      const { width, height } = picture;
      await folder.adopt(await picture.saveJpeg({ width, height }, SOURCE_QUALITY), fileName);
    },

    async inspect({ fileName, sizeBytes, digest }) {
      const size = await folder.sizeOf(fileName);
      if (size !== sizeBytes) return size === null ? 'missing' : 'damaged';
      const bytes = await folder.read(fileName).catch(loggedAs('receipts.read'));
      if (!bytes) return 'damaged';
      const isIntact =
        digest === null ? isWholeJpeg(bytes) : digest === (await device.digestOf(bytes));
      return isIntact ? 'intact' : 'damaged';
    },

    // The rows are already right, and the next start sweeps what is left.
    async release(dropped) {
      if (dropped.length > 0) await removeSpare(dropped).catch(loggedAs('receipts.release'));
    },

    async sweep() {
      const removed = await removeSpare();
      if (removed.length > 0) await database.write((tx) => forgetFiles(tx, removed));
    },

    async removeStrays(fileNames) {
      await Promise.all(
        (await listStrays()).filter((name) => fileNames.includes(name)).map(remove),
      );
    },
    listStrays,
    undo,
  };
}
