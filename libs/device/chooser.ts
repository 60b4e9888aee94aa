import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ChosenFile, OpenedFile } from './contracts';
import { loadPicture } from './picture';

function chosen(name: string, uri: string): ChosenFile {
  const copy = new File(uri);
  return { name, uri, sizeBytes: copy.size, release: () => void (copy.exists && copy.delete()) };
}

export async function choosePhotos(most: number): Promise<ChosenFile[]> {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: true,
    selectionLimit: most,
    orderedSelection: true,
  });
  return (assets ?? []).map(({ fileName, uri }) => chosen(fileName ?? 'Photo', uri));
}

export async function chooseFiles(): Promise<ChosenFile[]> {
  const { assets } = await getDocumentAsync({
    type: ['image/*', 'application/pdf'],
    multiple: true,
  });
  return (assets ?? []).map(({ name, uri }) => chosen(name, uri));
}

export async function openChosenFile({ uri }: ChosenFile): Promise<OpenedFile> {
  return { pageCount: 1, loadPage: () => loadPicture(uri), close: () => undefined };
}
