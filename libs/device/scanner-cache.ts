/** The browser's cache of the scanner's files. Their names hold their digests, so it outlives a build. */
export const SCANNER_CACHE = 'scanner';

/** Whether a file of a built app belongs to the scanner. */
export const isScannerAsset = (path: string): boolean =>
  /scan-worker|onnxruntime-web|ocr-models/.test(path);
