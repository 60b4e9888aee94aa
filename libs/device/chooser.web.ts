import { getDocumentAsync } from 'expo-document-picker';

import type { ChosenFile, OpenedFile } from './contracts';
import { createDrawer } from './drawing/drawer';
import { startDrawing, type DrawingHost } from './drawing/start-drawing';
import { openFile, type FileDevice } from './open-file';
import { pictureOf } from './picture.web';
import { scannerAssets } from './scanner-assets';
import { bytesAt } from './scanner.web';

/** The image picker's browser build would reject them all for one file that is not named as an image. */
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

const thisPage: DrawingHost<ImageBitmap> = {
  readPdfKit: () => bytesAt(String(scannerAssets().pdfKit)),
  readFile: bytesAt,
  keep: (canvas) => createImageBitmap(canvas),
};

const draw = createDrawer((onLost) => startDrawing(thisPage, onLost), pictureOf);

const browser: FileDevice = {
  readBytes: async (uri) => new Uint8Array(await bytesAt(uri)),
  decodeImage: (file) => draw({ name: 'image', file }),
  draw,
};

export const openChosenFile = (file: ChosenFile): Promise<OpenedFile> => openFile(browser, file);
