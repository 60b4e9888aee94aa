import sharp from 'sharp';

import { MAX_RECEIPTS, RECEIPT_LONG_SIDE, RECEIPT_QUALITY } from '@/libs/rules/limits';
import { scanParts, scanPicture } from '@/libs/scan/scan';
import type { Crop, Models, Pixels } from '@/libs/scan/types';

export async function decode(image: Buffer): Promise<Pixels> {
  const upright = sharp(image).autoOrient().toColourspace('srgb').flatten({ background: 'white' });
  const { data, info } = await upright.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

const imageOf = ({ data, width, height }: Pixels) =>
  sharp(data, { raw: { width, height, channels: 4 } });

/** The JPEG that the app would upload for a picture. */
export const shrunk = (picture: Pixels): Promise<Buffer> =>
  imageOf(picture)
    .resize(RECEIPT_LONG_SIDE, RECEIPT_LONG_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: RECEIPT_QUALITY * 100 })
    .toBuffer();

/** Does what the platform's manipulator does with a crop: one JPEG a part. */
export async function cutParts(picture: Pixels, crop: Crop | null): Promise<Buffer[]> {
  if (!crop) return [await shrunk(picture)];
  const raw = { resolveWithObject: true } as const;
  const { data, info } = await imageOf(picture).rotate(crop.degrees).raw().toBuffer(raw);
  const cuts = crop.parts.map(async ({ x, y, width, height }) => {
    const [left, top] = [Math.round(x * info.width), Math.round(y * info.height)];
    const size = {
      width: Math.round((x + width) * info.width) - left,
      height: Math.round((y + height) * info.height) - top,
    };
    const cut = imageOf({ ...info, data }).extract({ left, top, ...size });
    return shrunk({ ...size, data: await cut.raw().toBuffer() });
  });
  return Promise.all(cuts);
}

/** Scans a full-size picture as the app does: shrunk first, then its parts if the print is small. */
export async function scanPhoto(picture: Pixels, models: Models, maxParts = MAX_RECEIPTS) {
  const fullSize = { width: picture.width, height: picture.height };
  const scan = await scanPicture(await decode(await shrunk(picture)), models, {
    fullSize,
    maxParts,
  });
  if (!scan.needsCloserLook || !scan.crop) return scan;
  const parts = await Promise.all((await cutParts(picture, scan.crop)).map(decode));
  return scanParts(parts, models, scan.crop);
}
