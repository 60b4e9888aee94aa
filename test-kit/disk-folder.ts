import { randomBytes, randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Picture, ReceiptFolder } from '@/libs/device/contracts';

/** A new empty folder, inside one that the test run removes when it ends. */
export const scratchFolder = (): string =>
  fs.mkdtempSync(join(process.env.SCRATCH_ROOT ?? tmpdir(), 'expenses-'));

export function diskFolder(root: string): ReceiptFolder {
  fs.mkdirSync(root, { recursive: true });
  const pathOf = (fileName: string): string => join(root, fileName);
  return {
    adopt: async (temporaryUri, fileName) => fs.renameSync(temporaryUri, pathOf(fileName)),
    read: async (fileName) => fs.readFileSync(pathOf(fileName)),
    sizeOf: async (fileName) =>
      fs.statSync(pathOf(fileName), { throwIfNoEntry: false })?.size ?? null,
    display: async (fileName) => ({ uri: pathOf(fileName), release: () => undefined }),
    formPart: async (fileName) =>
      new File([fs.readFileSync(pathOf(fileName))], fileName, { type: 'image/jpeg' }),
    list: async () => fs.readdirSync(root),
    remove: async (fileName) => fs.unlinkSync(pathOf(fileName)),
  };
}

/** Random bytes between a JPEG's two markers, so that no two are alike. */
export const jpegOfSize = (sizeBytes: number): Buffer =>
  Buffer.concat([Buffer.of(0xff, 0xd8), randomBytes(sizeBytes - 4), Buffer.of(0xff, 0xd9)]);

/** A picture whose encoder writes exactly these bytes. */
export const pictureSavingAs = (bytes: Uint8Array): Picture => ({
  width: 3000,
  height: 4000,
  async saveJpeg() {
    const path = join(process.env.SCRATCH_ROOT ?? tmpdir(), `${randomUUID()}.jpg`);
    fs.writeFileSync(path, bytes);
    return path;
  },
  cut: async () => pictureSavingAs(bytes),
  release: () => undefined,
});
