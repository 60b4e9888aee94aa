import type { Picture, Size } from './contracts';

type Context = OffscreenCanvasRenderingContext2D;

function paint({ width, height }: Size, draw: (context: Context) => void): OffscreenCanvas {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false }) as Context;
  context.imageSmoothingQuality = 'high';
  draw(context);
  return canvas;
}

/** The manipulator's browser build resamples in JavaScript and passes through PNG; a canvas does neither. */
export const pictureOf = (bitmap: ImageBitmap): Picture => ({
  width: bitmap.width,
  height: bitmap.height,
  async saveJpeg(size, quality) {
    const canvas = paint(size, (context) =>
      context.drawImage(bitmap, 0, 0, size.width, size.height),
    );
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
  },
  release: () => bitmap.close(),
});

export async function loadTurnedPicture(uri: string): Promise<Picture> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const canvas = paint({ width: bitmap.height, height: bitmap.width }, (context) => {
    context.setTransform(0, 1, -1, 0, bitmap.height, 0);
    context.drawImage(bitmap, 0, 0);
  });
  bitmap.close();
  return pictureOf(canvas.transferToImageBitmap());
}
