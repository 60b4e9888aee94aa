import { Asset } from 'expo-asset';
import { readAsStringAsync } from 'expo-file-system/legacy';

import { scannerAssets } from './scanner-assets';
import type { ScannerFiles } from './scanner-view';

export const scannerFiles: ScannerFiles = {
  async locate(file) {
    const asset = Asset.fromModule(scannerAssets()[file]);
    // Android unpacks an asset into the cache, which may have been purged since. This has it checked.
    asset.downloaded = false;
    const { localUri } = await asset.downloadAsync();
    if (!localUri) throw new Error(`The scanner's ${file} is not on this device`);
    return localUri;
  },
  // Only the legacy API encodes a part of a file natively, off the JavaScript thread.
  readBase64: (uri, position, length) =>
    readAsStringAsync(uri, { encoding: 'base64', position, length }),
};
