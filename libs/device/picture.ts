import type { PictureRef } from 'expo-camera';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import type { Picture, Size } from './contracts';

/** Android's scaler skips pixels when it shrinks by more than half, which breaks up small print. */
function resizeSteps(from: Size, to: Size): Size[] {
  const doubled = { width: to.width * 2, height: to.height * 2 };
  const needsStep =
    Platform.OS === 'android' && from.width > doubled.width && from.height > doubled.height;
  return needsStep ? [...resizeSteps(from, doubled), to] : [to];
}

/** The bitmap stays in native memory, and goes to the manipulator by reference. */
export function pictureOf(source: PictureRef | ImageRef): Picture {
  const { width, height } = source;
  return {
    width,
    height,
    async saveJpeg(size, quality) {
      const context = ImageManipulator.manipulate(source);
      let image: ImageRef | undefined;
      try {
        for (const step of resizeSteps({ width, height }, size)) context.resize(step);
        image = await context.renderAsync();
        return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
      } finally {
        image?.release();
        context.release();
      }
    },
    release: () => source.release(),
  };
}

/** Loads a JPEG, turned a quarter clockwise. */
export async function loadTurnedPicture(uri: string): Promise<Picture> {
  const context = ImageManipulator.manipulate(uri);
  try {
    context.rotate(90);
    return pictureOf(await context.renderAsync());
  } finally {
    context.release();
  }
}
