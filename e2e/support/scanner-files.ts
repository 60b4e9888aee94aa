import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

import { scannerAssets } from '@/libs/device/scanner-assets';
import type { ScannerFile } from '@/libs/scan/worker/protocol';
import { filesAt } from '@/scripts/files';

// Under Node, an asset is its path.
for (const extension of ['.onnx', '.txt', '.wasm']) {
  require.extensions[extension] = (asset, path) => (asset.exports = path);
}

/** Finds the scanner's files in an export by their bytes. Each must be there exactly once. */
export function scannerFilesIn(folder: string): Record<ScannerFile, string> {
  const exported = filesAt(folder);
  const found = Object.entries(scannerAssets()).map(([file, source]) => {
    const bytes = readFileSync(source);
    const copies = exported.filter(
      (path) => statSync(path).size === bytes.length && readFileSync(path).equals(bytes),
    );
    assert.equal(copies.length, 1, `${folder} holds the scanner's ${file} ${copies.length} times`);
    return [file, copies[0]];
  });
  return Object.fromEntries(found);
}
