import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';

import { logFault } from '@/libs/log';

import type { ChosenFile, OpenedFile, Picture } from './contracts';
import { newId } from './crypto';
import { createDrawer } from './drawing/drawer';
import { flawed } from './drawing/tasks';
import { openFile, type FileDevice } from './open-file';
import { loadPicture, loadUsefulPicture } from './picture';
import { startDrawingView } from './scanner';

/** Android's picker throws above its own limit, and both take 0 for no limit. */
const MOST_PHOTOS = 100;

/** A file without an extension is of the last type. */
const FILE_TYPES = ['image/*', 'application/pdf', 'application/octet-stream'];

/** Android hands over the user's own file, as `content:`, when it cannot tell the type. */
function removeCopy(uri: string): void {
  if (!uri.startsWith('file:')) return;
  try {
    const copy = new File(uri);
    if (copy.exists) copy.delete();
  } catch (error) {
    logFault('file.release', error);
  }
}

/** The size is the copy's own: a provider may state none, or a wrong one. */
const chosen = (name: string, uri: string): ChosenFile => ({
  name,
  uri,
  sizeBytes: new File(uri).size,
  release: () => removeCopy(uri),
});

export async function choosePhotos(most: number): Promise<ChosenFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: Math.min(Math.max(most, 1), MOST_PHOTOS),
    orderedSelection: true,
    // With these the picker copies a photo. Otherwise it decodes it, at any size.
    quality: 1,
    preferredAssetRepresentationMode: Representation.Current,
  });
  return (assets ?? []).map(({ fileName, uri }, nth) =>
    chosen(fileName ?? `Photo ${nth + 1}`, uri),
  );
}

export async function chooseFiles(): Promise<ChosenFile[]> {
  const { assets } = await getDocumentAsync({ type: FILE_TYPES, multiple: true });
  return (assets ?? []).map(({ name, uri }) => chosen(name, uri));
}

/** By way of a file, since the manipulator would quote a data URI in its errors. */
async function pictureFromJpeg(base64: string): Promise<Picture> {
  const jpeg = new File(Paths.cache, `${newId()}.jpg`);
  try {
    jpeg.write(base64, { encoding: 'base64' });
    return await loadPicture(jpeg.uri);
  } finally {
    removeCopy(jpeg.uri);
  }
}

const draw = createDrawer(startDrawingView, pictureFromJpeg);

const phone: FileDevice = {
  readBytes: (uri) => new File(uri).bytes(),
  decodeImage: (file, { mayBeTransparent }) =>
    // The manipulator cannot paint a background, and Android saves transparent pixels as black.
    mayBeTransparent
      ? draw({ name: 'image', file })
      : loadUsefulPicture(file).then(
          (drawing) => ({ drawing }),
          (error: unknown) => flawed('damaged', error),
        ),
  draw,
};

export const openChosenFile = (file: ChosenFile): Promise<OpenedFile> => openFile(phone, file);
