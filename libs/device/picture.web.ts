// The manipulator's browser build resamples in JavaScript and passes through PNG; a canvas does neither.
import { transfer } from 'comlink';

import { loggedAs } from '@/libs/log';

import type { Picture, Size } from './contracts';
import type { Held } from './painter/main';
import { startPainter, type Paint } from './painter/start-painter';

let running: Paint | undefined;
const painterInUse = (): Paint => (running ??= startPainter(() => (running = undefined)));

// With the app, since its script may be out of reach by the first photo.
painterInUse();

/** All that can be sent of a size that is a whole picture. */
const sidesOf = ({ width, height }: Size): Size => ({ width, height });

const pictureIn = (paint: Paint, { id, width, height }: Held): Picture => ({
  width,
  height,
  saveJpeg: async (size, quality) =>
    URL.createObjectURL(await paint((painter) => painter.encode(id, sidesOf(size), quality))),
  cut: async (degrees, part) =>
    pictureIn(paint, await paint((painter) => painter.cut(id, degrees, part))),
  release: () => void paint((painter) => painter.release(id)).catch(loggedAs('picture.release')),
});

async function handOver(source: ImageBitmap | VideoFrame, size: Size): Promise<Picture> {
  const paint = painterInUse();
  return pictureIn(paint, await paint((painter) => painter.hold(transfer(source, [source]), size)));
}

/** The bitmap is of no use to the caller afterwards. */
export const pictureOf = (bitmap: ImageBitmap): Promise<Picture> =>
  handOver(bitmap, sidesOf(bitmap));

export async function pictureOfFrame(video: HTMLVideoElement): Promise<Picture> {
  // Firefox on Android has none, and copies the frame in the page.
  if (typeof VideoFrame === 'undefined') return pictureOf(await createImageBitmap(video));
  return handOver(new VideoFrame(video), { width: video.videoWidth, height: video.videoHeight });
}

export const loadPicture = async (uri: string): Promise<Picture> =>
  pictureOf(await createImageBitmap(await (await fetch(uri)).blob()));

export async function loadTurnedPicture(uri: string): Promise<Picture> {
  const picture = await loadPicture(uri);
  return picture.cut(90, { x: 0, y: 0, width: 1, height: 1 }).finally(picture.release);
}
