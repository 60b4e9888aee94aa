import type { Tx } from '@/db/database';
import { findPhoto, prunePhotos, updatePhoto, wholeReceiptOf, type StoredPhoto } from '@/db/photos';
import { fileNamesOf, noteFiles, readReceipts, replaceReceipts } from '@/db/receipts';
import type { DroppedFiles } from '@/db/receipts';
import { findExpense } from '@/db/expenses';
import { draftReceipts, receipts } from '@/db/schema';
import type { Device, Picture } from '@/libs/device/contracts';
import { loggedAs } from '@/libs/log';
import { MAX_RECEIPTS } from '@/libs/rules/limits';
import type { Receipt } from '@/libs/rules/model';
import { withPhotoReplaced } from '@/libs/rules/photo';
import { cardLastFourOf } from '@/libs/scan/text/card';
import { rowsOfPages } from '@/libs/scan/text/rows';
import type { Crop, Scan, ScanOptions } from '@/libs/scan/types';

import type { App } from '../workspace';
import { isWholeJpeg } from './check-file';
import { fileNameOf } from './files';
import { refreshReading } from './reading';

export type ScanParts = Pick<App, 'database' | 'device' | 'keeper' | 'uploads'>;

const TABLES = [draftReceipts, receipts];

async function withFiles<Result>(
  { folder }: Device,
  names: string[],
  work: (uris: string[]) => Promise<Result>,
): Promise<Result> {
  const files = await Promise.all(names.map(folder.display));
  return work(files.map(({ uri }) => uri)).finally(() => files.forEach((file) => file.release()));
}

export const scanFile = (device: Device, fileName: string, options: ScanOptions): Promise<Scan> =>
  withFiles(device, [fileName], ([uri = '']) => device.scanner.scan(uri, options));

/** Reads one photo and crops it, in its draft, its saved expense or both. It can start over. */
export class ScanJob {
  private parts: Receipt[] = [];
  private written: string[] = [];

  constructor(
    private readonly app: ScanParts,
    private readonly photo: StoredPhoto,
    private readonly begunScan?: Promise<Scan>,
  ) {}

  /** `onRead` is called as soon as the amount can be shown, before the crop is there. */
  async run(sourcesWritten: () => Promise<void>, onRead: () => void): Promise<void> {
    const { device } = this.app;
    const scan = await (this.begunScan ?? this.scanWhole());
    if (!scan.needsCloserLook) await this.record(scan).then(onRead);
    const { crop } = scan;
    if (!crop) return;

    await sourcesWritten();
    const parts = await this.cut(crop);
    if (scan.needsCloserLook) {
      await this.record(
        await withFiles(device, this.written, (uris) => device.scanner.scanParts(uris, crop)),
      );
    }
    this.parts = parts;
  }

  /** Puts the parts, if there are any, in the photo's place. Also after a failure. */
  finish(): Promise<void> {
    const { id, expenseId, sourceFile } = this.photo;
    return this.app.keeper.drop(async (tx) => {
      // Pages that were added meanwhile have taken the room, so it is scanned again for fewer parts.
      if (this.parts.length > (await this.roomForParts(tx))) return this.written;
      const replaced = this.parts.length > 0 ? await this.swapInParts(tx) : [];
      await updatePhoto(tx, id, { sourceFile: null });
      await refreshReading(tx, this.app.device, expenseId);
      const dropped = [...replaced, ...this.written, ...(await prunePhotos(tx, expenseId))];
      return [sourceFile ?? '', ...dropped];
    });
  }

  private async scanWhole(): Promise<Scan> {
    const { width, height, wholeFile } = this.photo;
    const maxParts = await this.app.database.read((tx) => this.roomForParts(tx));
    return scanFile(this.app.device, wholeFile ?? '', { fullSize: { width, height }, maxParts });
  }

  private record({ crop, isLegible, lines }: Scan): Promise<void> {
    const cardLastFour = cardLastFourOf(rowsOfPages([lines])) ?? undefined;
    const scan = { hasCrop: crop !== null, isLegible, lines, cardLastFour };
    return this.app.database.write(async (tx) => {
      await updatePhoto(tx, this.photo.id, { scan });
      await refreshReading(tx, this.app.device, this.photo.expenseId);
    });
  }

  private async roomForParts(tx: Tx): Promise<number> {
    let mostOthers = 0;
    for (const table of TABLES) {
      const list = await readReceipts(tx, table, this.photo.expenseId);
      const others = list.filter(({ photoId }) => photoId !== this.photo.id).length;
      if (others < list.length) mostOthers = Math.max(mostOthers, others);
    }
    return MAX_RECEIPTS - mostOthers;
  }

  private async swapInParts(tx: Tx): Promise<DroppedFiles> {
    const { id, expenseId } = this.photo;
    const saved = await findExpense(tx, expenseId);
    // What an upload has read or sent must stay as it is.
    const isInUse =
      (saved && this.app.uploads.isRunning) ||
      (saved?.failure?.receipt !== undefined &&
        saved.receipts.some(({ photoId }) => photoId === id)) ||
      saved?.receipts.some(({ photoId, sendTried }) => photoId === id && sendTried);
    const isGone = !(await findPhoto(tx, id));
    if (isInUse || isGone) return [];

    const dropped: DroppedFiles = [];
    for (const table of TABLES) {
      const list = await readReceipts(tx, table, expenseId);
      await replaceReceipts(tx, table, expenseId, withPhotoReplaced(list, id, this.parts));
      dropped.push(...fileNamesOf(list));
    }
    return dropped;
  }

  private async cut({ degrees, parts }: Crop): Promise<Receipt[]> {
    const { database, device, keeper } = this.app;
    const planned = parts.map((part) => ({ part, id: device.newId() }));
    this.written = planned.map(({ id }) => fileNameOf(id));
    await database.write((tx) => noteFiles(tx, this.written));
    const source = await this.loadBestPicture();
    try {
      const made: Receipt[] = [];
      for (const { part, id } of planned) {
        const picture = await source.cut(degrees, part);
        made.push({
          ...(await keeper.files.write(picture, id, this.photo.id).finally(picture.release)),
          part,
        });
      }
      return made;
    } finally {
      source.release();
    }
  }

  /** A kill or a full disk can leave the full-size copy missing or cut short. */
  private async loadBestPicture(): Promise<Picture> {
    const { device } = this.app;
    const sourceFile = this.photo.sourceFile ?? '';
    const bytes = await device.folder.read(sourceFile).catch(loggedAs('scan.source'));
    const best = bytes && isWholeJpeg(bytes) ? sourceFile : wholeReceiptOf(this.photo)?.fileName;
    return withFiles(device, [best ?? ''], ([uri = '']) => device.loadPicture(uri));
  }
}
