import * as z from 'zod';

import type { Receipt } from './model';

/** In fractions of the photo as the scanner turned it. */
export const boxSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});
export type Box = z.infer<typeof boxSchema>;

const EVERYTHING: Box = { x: 0, y: 0, width: 1, height: 1 };

/** What was taken or chosen. The scanner makes one receipt of it, or several parts. */
export type Photo = {
  id: string;
  /** The digest of its first, uncropped receipt. */
  fingerprint: string;
  isScanning: boolean;
  isHardToRead: boolean;
  hasCrop: boolean;
  /** Its uncropped receipt is kept until Save. */
  hasWhole: boolean;
};

export const photoOf = (receipt: Receipt, photos: Photo[]): Photo | undefined =>
  photos.find(({ id }) => id === receipt.photoId);

/** The first, uncropped receipt has its photo's id. */
export const isWhole = (receipt: Receipt): boolean => receipt.id === receipt.photoId;

export function canRestoreWhole(receipt: Receipt, photos: Photo[]): boolean {
  const photo = photoOf(receipt, photos);
  return !!photo && photo.hasCrop && photo.hasWhole && !photo.isScanning && !isWhole(receipt);
}

/** Puts these in place of all of a photo's receipts. */
export function withPhotoReplaced(receipts: Receipt[], photoId: string, by: Receipt[]): Receipt[] {
  const first = receipts.findIndex((receipt) => receipt.photoId === photoId);
  return receipts.flatMap((receipt, index) =>
    receipt.photoId !== photoId ? [receipt] : index === first ? by : [],
  );
}

/** The receipt that shows this box of a photo, and where in it. Null once the user has turned it. */
export function findOnReceipts(
  { photoId, box }: { photoId: string; box: Box },
  receipts: Receipt[],
  photos: Photo[],
): { receipt: Receipt; box: Box } | null {
  for (const receipt of receipts.filter((each) => each.photoId === photoId)) {
    const isAsScanned = isWhole(receipt) && photoOf(receipt, photos)?.hasCrop === false;
    const part = isAsScanned ? EVERYTHING : receipt.part;
    const middle = box.y + box.height / 2;
    if (!part || middle < part.y || middle > part.y + part.height) continue;
    const [x, y] = [(box.x - part.x) / part.width, (box.y - part.y) / part.height];
    return {
      receipt,
      box: { x, y, width: box.width / part.width, height: box.height / part.height },
    };
  }
  return null;
}
