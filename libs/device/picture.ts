import type { PictureRef } from 'expo-camera';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { Platform } from 'react-native';

import type { Rect } from '@/libs/scan/types';

import type { Picture, Size } from './contracts';
import { planCut } from './cut-plan';
import { usefulSize } from './picture-size';

type Bitmap = PictureRef | ImageRef;

/** Android's scaler skips pixels when it shrinks by more than half, which breaks up small print. */
function resizeSteps(from: Size, to: Size): Size[] {
  const doubled = { width: to.width * 2, height: to.height * 2 };
  const needsStep =
    Platform.OS === 'android' && from.width > doubled.width && from.height > doubled.height;
  return needsStep ? [...resizeSteps(from, doubled), to] : [to];
}

async function render(
  source: Bitmap | string,
  edit?: (context: ImageManipulatorContext) => void,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    edit?.(context);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

const resize = (source: Bitmap, size: Size): Promise<ImageRef> =>
  render(source, (context) => {
    for (const step of resizeSteps(source, size)) context.resize(step);
  });

const crop = (context: ImageManipulatorContext, { x, y, width, height }: Rect): unknown =>
  context.crop({ originX: x, originY: y, width, height });

/** The bitmap stays in native memory, and goes to the manipulator by reference. */
export function pictureOf(source: Bitmap): Picture {
  const { width, height } = source;
  return {
    width,
    height,
    async saveJpeg(size, quality) {
      const image = await resize(source, size);
      try {
        return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
      } finally {
        image.release();
      }
    },
    async cut(degrees, part) {
      const plan = planCut({ width, height }, degrees, part);
      // iOS turns a picture on the main thread, so no more of it is turned than the part needs.
      const turned = await render(source, (context) => {
        crop(context, plan.region);
        if (degrees % 360 !== 0) context.rotate(degrees);
      });
      try {
        return pictureOf(await render(turned, (context) => crop(context, plan.partIn(turned))));
      } finally {
        turned.release();
      }
    },
    release: () => source.release(),
  };
}

export const loadPicture = async (uri: string): Promise<Picture> => pictureOf(await render(uri));

/** Loads an image of any size. Both phones apply its EXIF orientation as they decode it. */
export async function loadUsefulPicture(uri: string): Promise<Picture> {
  const whole = await render(uri);
  const size = usefulSize(whole);
  if (size.width === whole.width && size.height === whole.height) return pictureOf(whole);
  return pictureOf(await resize(whole, size).finally(() => whole.release()));
}

/** Loads a JPEG, turned a quarter clockwise. */
export const loadTurnedPicture = async (uri: string): Promise<Picture> =>
  pictureOf(await render(uri, (context) => context.rotate(90)));
