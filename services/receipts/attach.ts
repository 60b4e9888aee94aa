import type { Tx } from '@/db/database';
import { insertPhoto } from '@/db/photos';
import { noteFiles } from '@/db/receipts';
import type { Picture, Size } from '@/libs/device/contracts';
import { loggedAs } from '@/libs/log';
import type { Receipt } from '@/libs/rules/model';

import type { Workspace } from '../workspace';
import { fileNameOf, type NewReceipt } from './files';
import { changeReceipts } from './keeper';

export type Destination = {
  expenseId: string;
  /** The photo that is being retaken. Its receipts may be cropped while the camera is open. */
  replacing?: string;
  /** Runs in the same transaction, so that a new expense and its photo appear together. */
  begin?: (tx: Tx) => Promise<unknown>;
};

type Taken = { whole: NewReceipt; fullSize: Size };

const sourceFileOf = (photoId: string): string => `${photoId}.source.jpg`;

/** A part that the server may have stays. */
export const isRetaken = (receipt: Receipt, replacing?: string): boolean =>
  receipt.photoId === replacing && !receipt.sendTried;

function place(current: Receipt[], added: Receipt[], replacing?: string): Receipt[] {
  const first = current.findIndex((receipt) => isRetaken(receipt, replacing));
  const kept = current.filter((receipt) => !isRetaken(receipt, replacing));
  return first < 0
    ? [...kept, ...added]
    : [...kept.slice(0, first), ...added, ...kept.slice(first)];
}

/**
 * Attaches all of these pictures to a draft, or none. Each is safe as an uncropped receipt when
 * this resolves. The scanner follows, and the last picture's full-size copy is written meanwhile.
 */
export function attachPictures(
  workspace: Workspace,
  { expenseId, replacing, begin }: Destination,
  loaders: (() => Promise<Picture>)[],
): Promise<void> {
  const { database, device, keeper, scanning, accountId } = workspace;
  const taken: Taken[] = [];
  const pages = loaders.map((load) => ({ load, id: device.newId() }));
  const fileNames = pages.flatMap(({ id }) => [fileNameOf(id), sourceFileOf(id)]);

  // Without the copy, the crop is made from the uncropped receipt.
  const keepSource = (picture: Picture, photoId: string): Promise<void> =>
    keeper.files
      .writeSource(picture, sourceFileOf(photoId))
      .catch(loggedAs('receipts.source'))
      .finally(picture.release);

  async function record(tx: Tx): Promise<string[]> {
    await begin?.(tx);
    for (const { whole, fullSize } of taken) {
      const { id, fileName, digest, width, height, sizeBytes } = whole;
      await insertPhoto(tx, {
        ...{ id, accountId, expenseId, fingerprint: digest, ...fullSize },
        ...{
          sourceFile: sourceFileOf(id),
          wholeFile: fileName,
          whole: { width, height, sizeBytes },
        },
      });
    }
    const added = taken.map(({ whole }) => whole);
    return changeReceipts(tx, device, expenseId, (current) => place(current, added, replacing));
  }

  return keeper.inTurn(async () => {
    let held: { picture: Picture; id: string } | undefined;
    try {
      // After a kill, the sweep takes half an import. A lone photo may be the only copy, and stays.
      if (pages.length > 1) await database.write((tx) => noteFiles(tx, fileNames));
      for (const { load, id } of pages) {
        if (held) await keepSource(held.picture, held.id);
        held = undefined;
        const picture = await load();
        held = { picture, id };
        const whole = await keeper.files.write(picture, id, id);
        const fullSize = { width: picture.width, height: picture.height };
        taken.push({ whole, fullSize });
        if (begin && pages.length === 1) scanning.beginEarly(whole, fullSize);
      }
      await keeper.release(await database.write(record));
    } catch (error) {
      held?.picture.release();
      await Promise.all(fileNames.map(keeper.files.undo));
      throw error;
    }
    if (!held) return;
    const { picture, id } = held;
    await scanning.follow(async () => {
      await device.letScreenSettle();
      await keepSource(picture, id);
      await keeper.release([sourceFileOf(id)]);
    });
  });
}
