import { Directory, File, Paths } from 'expo-file-system';

import type { ReceiptFolder } from './contracts';

const directory = (): Directory => new Directory(Paths.document, 'receipts');
const fileNamed = (fileName: string): File => new File(directory(), fileName);

function removeIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export const receiptFolder: ReceiptFolder = {
  async adopt(temporaryUri, fileName) {
    try {
      directory().create({ idempotent: true });
      await new File(temporaryUri).move(fileNamed(fileName));
    } finally {
      // A new File, because `move` points the old one at its destination.
      removeIfPresent(new File(temporaryUri));
    }
  },
  read: (fileName) => fileNamed(fileName).bytes(),
  async sizeOf(fileName) {
    const file = fileNamed(fileName);
    return file.exists ? file.size : null;
  },
  display: async (fileName) => ({ uri: fileNamed(fileName).uri, release: () => undefined }),
  // React Native's FormData takes this shape in place of a Blob.
  formPart: async (fileName) =>
    ({ uri: fileNamed(fileName).uri, name: fileName, type: 'image/jpeg' }) as unknown as Blob,
  async list() {
    const folder = directory();
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },
  remove: async (fileName) => removeIfPresent(fileNamed(fileName)),
};
