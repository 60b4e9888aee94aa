// The entry of the browser's picture worker. Copying a 12 MP frame would stall the page's own thread.
import { expose } from 'comlink';

import type { Rect, Size } from '@/libs/scan/types';

import { planCut } from '../cut-plan';

/** A picture that stays in the worker until it is released. */
export type Held = Size & { id: number };

type Source = ImageBitmap | VideoFrame;
type Painting = Size & { source: Source };
type Context = OffscreenCanvasRenderingContext2D;

const paintings = new Map<number, Painting>();
let lastId = 0;

function paintingOf(id: number): Painting {
  const painting = paintings.get(id);
  if (!painting) throw new Error('The picture has been released');
  return painting;
}

function contextOf({ width, height }: Size): Context {
  // `willReadFrequently` keeps it off the graphics card, whose textures may end at 4,096 px.
  const options = { alpha: false, willReadFrequently: true };
  const context = new OffscreenCanvas(width, height).getContext('2d', options) as Context;
  context.imageSmoothingQuality = 'high';
  return context;
}

function scaled({ source }: Painting, size: Size): OffscreenCanvas {
  const context = contextOf(size);
  context.drawImage(source, 0, 0, size.width, size.height);
  return context.canvas;
}

/** A camera has few buffers, and its preview stands still while they are all held. */
function giveFrameBack(painting: Painting): void {
  if (painting.source instanceof ImageBitmap) return;
  const copy = scaled(painting, painting).transferToImageBitmap();
  painting.source.close();
  painting.source = copy;
}

const painter = {
  hold(source: Source, { width, height }: Size): Held {
    if (!(source instanceof ImageBitmap)) paintings.forEach(giveFrameBack);
    paintings.set(++lastId, { source, width, height });
    return { id: lastId, width, height };
  },

  encode: (id: number, size: Size, quality: number): Promise<Blob> =>
    scaled(paintingOf(id), size).convertToBlob({ type: 'image/jpeg', quality }),

  cut(id: number, degrees: number, part: Rect): Held {
    const whole = paintingOf(id);
    const { size, centre } = planCut(whole, degrees, part);
    const context = contextOf(size);
    context.translate(size.width / 2, size.height / 2);
    context.rotate((degrees * Math.PI) / 180);
    context.drawImage(whole.source, -centre.x, -centre.y, whole.width, whole.height);
    return painter.hold(context.canvas.transferToImageBitmap(), size);
  },

  release(id: number): void {
    paintings.get(id)?.source.close();
    paintings.delete(id);
  },
};

export type Painter = typeof painter;

expose(painter);
