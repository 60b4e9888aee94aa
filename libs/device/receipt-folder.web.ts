import type { ReceiptFolder } from './contracts';

const directory = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('receipts', { create: true });

const fileNamed = async (fileName: string): Promise<File> =>
  (await (await directory()).getFileHandle(fileName)).getFile();

export const receiptFolder: ReceiptFolder = {
  async adopt(temporaryUri, fileName) {
    try {
      const jpeg = await (await fetch(temporaryUri)).blob();
      const handle = await (await directory()).getFileHandle(fileName, { create: true });
      const writer = await handle.createWritable();
      await writer.write(jpeg);
      await writer.close();
    } finally {
      URL.revokeObjectURL(temporaryUri);
    }
  },
  read: async (fileName) => new Uint8Array(await (await fileNamed(fileName)).arrayBuffer()),
  sizeOf: (fileName) =>
    fileNamed(fileName).then(
      ({ size }) => size,
      (error: DOMException) => (error.name === 'NotFoundError' ? null : Promise.reject(error)),
    ),
  async display(fileName) {
    const uri = URL.createObjectURL(await fileNamed(fileName));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  formPart: async (fileName) =>
    new File([await fileNamed(fileName)], fileName, { type: 'image/jpeg' }),
  list: async () => Array.fromAsync((await directory()).keys()),
  remove: async (fileName) => (await directory()).removeEntry(fileName),
};
