// The phones' image decoders, as far as sizes go.
import { readFileSync } from 'node:fs';

import { imageSize } from 'image-size';

/** Upright, and also for a file that is cut short. Null for what is no image. */
export function decodedSize(path) {
  const bytes = readFileSync(path);
  try {
    const { width, height, orientation = 1 } = imageSize(bytes);
    return orientation > 4 ? { width: height, height: width } : { width, height };
  } catch {
    return null;
  }
}
