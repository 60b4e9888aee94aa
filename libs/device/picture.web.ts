import { RECEIPT_LONG_SIDE } from '@/libs/rules/limits';
import type { Rect } from '@/libs/scan/types';

import type { Picture, Size } from './contracts';
import { planCut } from './cut-plan';

type Context = OffscreenCanvasRenderingContext2D;

const BAND_PIXELS = 1_000_000;

function paint({ width, height }: Size, draw: (context: Context) => void): OffscreenCanvas {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false }) as Context;
  context.imageSmoothingQuality = 'high';
  draw(context);
  return canvas;
}

/** Paints a band at a time and lets the screen draw in between, since 12 MP at once would stall it. */
async function paintInBands(
  size: Size,
  draw: (context: Context) => void,
): Promise<OffscreenCanvas> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true }) as Context;
  const rows = Math.ceil(BAND_PIXELS / size.width);
  for (let top = 0; top < size.height; top += rows) {
    context.save();
    context.beginPath();
    context.rect(0, top, size.width, rows);
    context.clip();
    draw(context);
    context.restore();
    // A canvas puts off its painting until it is read.
    context.getImageData(0, top, 1, 1);
    await new Promise((resolve) => setTimeout(resolve));
  }
  return canvas;
}

async function cutBitmap(bitmap: ImageBitmap, degrees: number, part: Rect): Promise<ImageBitmap> {
  const { size, centre } = planCut(bitmap, degrees, part);
  const canvas = await paintInBands(size, (context) => {
    context.translate(size.width / 2, size.height / 2);
    context.rotate((degrees * Math.PI) / 180);
    context.drawImage(bitmap, -centre.x, -centre.y);
  });
  return canvas.transferToImageBitmap();
}

/** The manipulator's browser build resamples in JavaScript and passes through PNG; a canvas does neither. */
export const pictureOf = (bitmap: ImageBitmap): Picture => ({
  width: bitmap.width,
  height: bitmap.height,
  async saveJpeg(size, quality) {
    const isLarge = Math.max(size.width, size.height) > RECEIPT_LONG_SIDE;
    const canvas = await (isLarge ? paintInBands : paint)(size, (context) =>
      context.drawImage(bitmap, 0, 0, size.width, size.height),
    );
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
  },
  cut: async (degrees, part) => pictureOf(await cutBitmap(bitmap, degrees, part)),
  release: () => bitmap.close(),
});

export const loadPicture = async (uri: string): Promise<Picture> =>
  pictureOf(await createImageBitmap(await (await fetch(uri)).blob()));

export async function loadTurnedPicture(uri: string): Promise<Picture> {
  const picture = await loadPicture(uri);
  return picture.cut(90, { x: 0, y: 0, width: 1, height: 1 }).finally(picture.release);
}
