import { RECEIPT_LONG_SIDE } from '@/libs/rules/limits';

import type { Pixels } from '../types';

/** Runs in the page, because WebKit cannot decode a Blob in a worker. */
export async function decodeJpeg(jpeg: ArrayBuffer): Promise<Pixels> {
  const bitmap = await createImageBitmap(new Blob([jpeg], { type: 'image/jpeg' }));
  const scale = Math.min(1, RECEIPT_LONG_SIDE / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale)];
  const canvas = new OffscreenCanvas(width, height);
  try {
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error('There is no memory for a canvas');
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    return { width, height, data: context.getImageData(0, 0, width, height).data };
  } finally {
    bitmap.close();
    // WebKit limits the memory of all canvases together, and is slow to collect them.
    canvas.width = 0;
  }
}
