import { Semaphore } from 'async-mutex';

import type { Tx } from '@/db/database';
import { findNextToScan, updatePhoto, type StoredPhoto } from '@/db/photos';
import { logEvent, loggedAs } from '@/libs/log';
import { MAX_RECEIPTS } from '@/libs/rules/limits';
import type { Scan, Size } from '@/libs/scan/types';

import type { NewReceipt } from './files';
import { scanFile, ScanJob, type ScanParts } from './scan-job';

const MOST_TRIES = 3;
const PICTURES_IN_MEMORY = 2;

/**
 * Works through the photos that the database holds as not scanned, one at a time. A photo whose
 * scan fails stays as it was taken.
 */
export class Scanning {
  private working: Promise<void> | null = null;
  private mayHaveMore = false;
  private readonly begun = new Map<string, Promise<Scan>>();
  private readonly memory = new Semaphore(PICTURES_IN_MEMORY);
  private readonly writing = new Set<Promise<void>>();
  private readonly watchers = new Set<(photo: StoredPhoto) => void>();

  constructor(private readonly app: ScanParts) {}

  /** Calls back when a photo has been read, and again when it has been cropped. */
  watch(onChange: (photo: StoredPhoto) => void): () => void {
    this.watchers.add(onChange);
    return () => void this.watchers.delete(onChange);
  }

  warmUp(): void {
    this.app.device.scanner.warmUp().catch(loggedAs('scan.start'));
  }

  /** For the only photo of a new expense, so that it is read while its rows are being written. */
  beginEarly({ id, fileName }: NewReceipt, fullSize: Size): void {
    if (this.working) return;
    const scan = scanFile(this.app.device, fileName, { fullSize, maxParts: MAX_RECEIPTS });
    // The photo's job reports a failure. If its rows are never written, the scan means nothing.
    scan.catch(() => undefined);
    this.begun.clear();
    this.begun.set(id, scan);
  }

  /** For a new photo. Resolves at once, unless photos come faster than their copies are written. */
  async follow(writeSource: () => Promise<void>): Promise<void> {
    const turn = this.memory.acquire();
    // It counts as being written from now, or its crop could be cut from the small copy.
    const written = turn
      .then(([, free]) => writeSource().finally(free))
      .finally(() => this.writing.delete(written));
    this.writing.add(written);
    await turn;
    void this.catchUp();
  }

  /** At a start. The photo that is next may be the one that ended the app, so its tries count. */
  async resume(): Promise<void> {
    const countTry = async (tx: Tx): Promise<void> => {
      const photo = await findNextToScan(tx);
      if (photo) await updatePhoto(tx, photo.id, { tries: photo.tries + 1 });
    };
    await this.app.database.write(countTry).catch(loggedAs('scan.store'));
    return this.catchUp();
  }

  /** Resolves when every photo is done. Never fails. */
  catchUp(): Promise<void> {
    this.mayHaveMore = true;
    return (this.working ??= this.scanAll());
  }

  private async scanAll(): Promise<void> {
    // A write that fails ends the round, since the same photo would come up again and again.
    await this.scanWhileThereIsMore().catch(loggedAs('scan.store'));
    this.working = null;
  }

  private async scanWhileThereIsMore(): Promise<void> {
    while (this.mayHaveMore) {
      this.mayHaveMore = false;
      const photo = await this.app.database.read(findNextToScan);
      if (!photo) continue;
      await this.scan(photo);
      this.mayHaveMore = true;
    }
  }

  private async scan(photo: StoredPhoto): Promise<void> {
    const job = new ScanJob(this.app, photo, this.begun.get(photo.id));
    this.begun.delete(photo.id);
    const sourcesWritten = async (): Promise<void> => void (await Promise.all(this.writing));
    const notify = (): void => this.watchers.forEach((onChange) => onChange(photo));
    if (photo.tries >= MOST_TRIES) logEvent('scan.photo', 'The app ended during each try.');
    else await job.run(sourcesWritten, notify).catch(loggedAs('scan.photo'));
    await sourcesWritten();
    await job.finish();
    notify();
  }
}
