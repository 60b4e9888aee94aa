// expo-image-picker and expo-document-picker. Each copies what is picked into the cache.
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { extname, join } from 'node:path';

import { Platform } from 'react-native';

import { device } from './device';

const FOLDERS = { photos: 'ImagePicker', files: 'DocumentPicker' };
const ANDROID_MOST_PHOTOS = 100;
const TYPES = { '.pdf': 'application/pdf', '.mov': 'video/*', '': 'application/octet-stream' };

const newPickers = () => ({
  /** What the user picks next, as `{ name, bytes }`. None is a cancel, and an error is thrown. */
  next: [],
  /** The options of each opening. */
  opened: [],
  isOpen: false,
});

export const pickers = newPickers();

beforeEach(() => void Object.assign(pickers, newPickers()));

const folderOf = (picker) => join(device.container, 'cache', FOLDERS[picker]);

/** The pickers' copies that are still in the cache. */
export const pickedCopies = () =>
  Object.keys(FOLDERS)
    .map(folderOf)
    .filter(existsSync)
    .flatMap((folder) => readdirSync(folder));

function copy(picker, { name, bytes }) {
  mkdirSync(folderOf(picker), { recursive: true });
  const path = join(folderOf(picker), randomUUID() + extname(name ?? ''));
  writeFileSync(path, bytes);
  return `file://${path}`;
}

async function pick(options, assetsOf) {
  pickers.opened.push(options);
  pickers.isOpen = true;
  await new Promise(setImmediate);
  const picked = pickers.next;
  Object.assign(pickers, { next: [], isOpen: false });
  if (picked instanceof Error) throw picked;
  const assets = assetsOf(picked);
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

async function launchImageLibraryAsync(options) {
  const { allowsMultipleSelection, selectionLimit, orderedSelection } = options;
  if (Platform.OS === 'android' && pickers.isOpen) return { canceled: true, assets: null };
  if (Platform.OS === 'android' && selectionLimit > ANDROID_MOST_PHOTOS) {
    throw new Error('Max items must be less or equals MediaStore.getPickImagesMaxLimit()');
  }
  return pick(options, (picked) => {
    const allowed = picked.slice(0, allowsMultipleSelection ? selectionLimit || Infinity : 1);
    // Unless asked, they come in the library's order. The size is the provider's word.
    return (orderedSelection ? allowed : allowed.reverse()).map((photo) => ({
      uri: photo.uri ?? copy('photos', photo),
      fileName: photo.name ?? null,
      fileSize: 0,
    }));
  });
}

async function getDocumentAsync(options) {
  if (pickers.isOpen) throw new Error('Different document picking in progress');
  const isOffered = ({ name }) =>
    [options.type].flat().includes(TYPES[extname(name).toLowerCase()] ?? 'image/*');
  return pick(options, (picked) =>
    picked
      .filter(isOffered)
      .slice(0, options.multiple ? Infinity : 1)
      .map((file) => ({ uri: copy('files', file), name: file.name, size: undefined })),
  );
}

const mockPickers = { launchImageLibraryAsync, getDocumentAsync };

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: (options) => mockPickers.launchImageLibraryAsync(options),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: (options) => mockPickers.getDocumentAsync(options),
}));
