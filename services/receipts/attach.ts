import type { Tx } from '@/db/database';
import { insertPhoto } from '@/db/photos';
import type { Picture, Size } from '@/libs/device/contracts';
import { loggedAs } from '@/libs/log';
import type { Receipt } from '@/libs/rules/model';
import { withPhotoReplaced } from '@/libs/rules/photo';
import { Refusal } from '@/libs/rules/refusal';

import type { Workspace } from '../workspace';
import type { NewReceipt } from './files';
import { changeReceipts } from './keeper';

export type Destination = {
  expenseId: string;
  /** The receipt that is being retaken. */
  replacing?: string;
  /** Runs in the same transaction, so that a new expense and its photo appear together. */
  begin?: (tx: Tx) => Promise<unknown>;
};

type Taken = { whole: NewReceipt; fullSize: Size };

const sourceFileOf = (photoId: string): string => `${photoId}.source.jpg`;

function place(current: Receipt[], added: Receipt[], replacing?: string): Receipt[] {
  const old = current.find(({ id }) => id === replacing);
  if (!old) return [...current, ...added];
  if (old.sendTried) throw new Refusal('The server may already have this photo.');
  return withPhotoReplaced(current, old.photoId ?? '', added);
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
  const written: string[] = [];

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
      for (const load of loaders) {
        if (held) await keepSource(held.picture, held.id);
        held = undefined;
        held = { picture: await load(), id: device.newId() };
        const { picture, id } = held;
        const whole = await keeper.files.write(picture, id, id);
        taken.push({ whole, fullSize: { width: picture.width, height: picture.height } });
        written.push(whole.fileName, sourceFileOf(id));
      }
      await keeper.release(await database.write(record));
    } catch (error) {
      held?.picture.release();
      await Promise.all(written.map(keeper.files.undo));
      throw error;
    }
    if (!held) return;
    const { picture, id } = held;
    await scanning.follow(() =>
      keepSource(picture, id).then(() => keeper.release([sourceFileOf(id)])),
    );
  });
}
