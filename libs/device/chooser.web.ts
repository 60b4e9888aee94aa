import { getDocumentAsync } from 'expo-document-picker';

import { Refusal } from '@/libs/rules/refusal';

import type { ChosenFile, OpenedFile } from './contracts';
import { inspectFile } from './file-format';
import { usefulSize } from './picture-size';
import { pictureOf } from './picture.web';

async function choose(type: string[]): Promise<ChosenFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple: true, base64: false });
  return (assets ?? []).map(({ name, uri, size = 0 }) => ({
    name,
    uri,
    sizeBytes: size,
    release: () => URL.revokeObjectURL(uri),
  }));
}

/** A browser's dialog has no limit, so more than `most` may come back. */
export const choosePhotos = (_most: number): Promise<ChosenFile[]> => choose(['image/*']);

export const chooseFiles = (): Promise<ChosenFile[]> => choose(['image/*', 'application/pdf']);

export async function openChosenFile({ uri }: ChosenFile): Promise<OpenedFile> {
  const blob = await (await fetch(uri)).blob();
  const facts = inspectFile(new Uint8Array(await blob.arrayBuffer()));
  if (!facts || facts.format === 'pdf') throw new Refusal('This file is not a photo.');
  return {
    pageCount: 1,
    async loadPage() {
      const bitmap = await createImageBitmap(blob);
      const { width, height } = usefulSize(bitmap);
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.drawImage(bitmap, 0, 0, width, height);
      bitmap.close();
      return pictureOf(canvas.transferToImageBitmap());
    },
    close: () => undefined,
  };
}
