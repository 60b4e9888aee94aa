// What a file is, by its bytes. Decoders show half of a truncated file, so its end is checked here.
import { HEIF } from 'image-size/types/heif';
import { JPG } from 'image-size/types/jpg';
import { PNG } from 'image-size/types/png';
import { WEBP } from 'image-size/types/webp';

import type { Size } from './contracts';

export type ImageFormat = 'jpeg' | 'png' | 'webp' | 'heif';

/** The size is as stored, before any turn that the file asks for. */
export type ImageFacts = Size & { format: ImageFormat; mayBeTransparent: boolean };

export type FileFacts = ImageFacts | { format: 'pdf' };

/** Readers accept this much ahead of a PDF's header. */
const PDF_LEAD_BYTES = 1024;
const JPEG_START_OF_SCAN = 0xda;
/** Baseline, extended and progressive. */
const JPEG_FRAMES = [0xc0, 0xc1, 0xc2];
const JPEG_END = '\xff\xd9';
const PNG_COLOUR_TYPE_AT = 25;
const PNG_ALPHA_BIT = 4;

const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const textAt = (bytes: Uint8Array, at: number, length: number): string =>
  String.fromCharCode(...bytes.subarray(at, at + length));

function lastPlaceOf(text: string, bytes: Uint8Array): number {
  for (let at = bytes.length; at > 0;) {
    at = bytes.lastIndexOf(text.charCodeAt(0), at - 1);
    if (at >= 0 && textAt(bytes, at, text.length) === text) return at;
  }
  return -1;
}

/** Where each segment starts, up to the first scan. */
function jpegSegments(bytes: Uint8Array): number[] {
  const view = viewOf(bytes);
  const starts: number[] = [];
  for (let at = 2; at >= 0;) {
    const marker = view.getUint8(at + 1);
    const isFill = marker === 0xff;
    if (!isFill) starts.push(at);
    if (marker === JPEG_START_OF_SCAN) return starts;
    at = bytes.indexOf(0xff, at + (isFill ? 1 : 2 + view.getUint16(at + 2)));
  }
  throw new Error('The jpeg has no scan');
}

/** A thumbnail has an end of its own, ahead of the scan. A motion photo goes on after the end. */
const isWholeJpeg = (bytes: Uint8Array): boolean =>
  lastPlaceOf(JPEG_END, bytes) > (jpegSegments(bytes).at(-1) ?? 0);

/** The library's reader also parses EXIF, and throws on some that is valid. */
function jpegSize(bytes: Uint8Array): Size {
  const view = viewOf(bytes);
  const frame = jpegSegments(bytes).find((at) => JPEG_FRAMES.includes(view.getUint8(at + 1)));
  if (!frame) throw new Error('The jpeg has no frame');
  return { height: view.getUint16(frame + 5), width: view.getUint16(frame + 7) };
}

function pngChunks(bytes: Uint8Array): string[] {
  const view = viewOf(bytes);
  const names: string[] = [];
  for (let at = 8; at + 12 <= bytes.length; at += 12 + view.getUint32(at)) {
    names.push(textAt(bytes, at + 4, 4));
  }
  return names;
}

/** Steps over the boxes up to the pixels. Some cameras add data of their own after those. */
function isWholeHeif(bytes: Uint8Array): boolean {
  const view = viewOf(bytes);
  for (let at = 0; ;) {
    const stated = view.getUint32(at);
    // 0 stands for the rest of the file, and 1 for a length of 64 bits.
    const length = stated === 1 ? view.getUint32(at + 12) : stated || bytes.length - at;
    if (length < 8 || at + length > bytes.length) return false;
    if (textAt(bytes, at + 4, 4) === 'mdat') return true;
    at += length;
  }
}

type Reader = {
  header: typeof JPG;
  isWhole(bytes: Uint8Array): boolean;
  mayBeTransparent(bytes: Uint8Array): boolean;
};

const READERS: Record<ImageFormat, Reader> = {
  jpeg: {
    header: { ...JPG, calculate: jpegSize },
    isWhole: isWholeJpeg,
    mayBeTransparent: () => false,
  },
  png: {
    header: PNG,
    isWhole: (bytes) => pngChunks(bytes).includes('IEND'),
    mayBeTransparent: (bytes) =>
      (viewOf(bytes).getUint8(PNG_COLOUR_TYPE_AT) & PNG_ALPHA_BIT) !== 0 ||
      pngChunks(bytes).includes('tRNS'),
  },
  webp: {
    header: WEBP,
    isWhole: (bytes) => viewOf(bytes).getUint32(4, true) + 8 <= bytes.length,
    // Only the simple lossy kind cannot be.
    mayBeTransparent: (bytes) => textAt(bytes, 12, 4) !== 'VP8 ',
  },
  // Android's web view has no decoder for it, so a see-through one could not be flattened anyway.
  heif: { header: HEIF, isWhole: isWholeHeif, mayBeTransparent: () => false },
};

/** Null for a file of any other type. Throws for one that is cut short or malformed. */
export function inspectFile(bytes: Uint8Array): FileFacts | null {
  const formats = Object.keys(READERS) as ImageFormat[];
  const format = formats.find((each) => READERS[each].header.validate(bytes));
  if (format) {
    const { header, isWhole, mayBeTransparent } = READERS[format];
    if (!isWhole(bytes)) throw new Error(`The ${format} is cut short`);
    const first = header.calculate(bytes);
    // A HEIC lists its tiles and its thumbnail beside the whole.
    const { width, height } = (first.images ?? [first]).reduce((largest, each) =>
      each.width * each.height > largest.width * largest.height ? each : largest,
    );
    return { format, width, height, mayBeTransparent: mayBeTransparent(bytes) };
  }
  if (!textAt(bytes, 0, PDF_LEAD_BYTES).includes('%PDF-')) return null;
  if (lastPlaceOf('%%EOF', bytes) <= lastPlaceOf('endobj', bytes)) {
    throw new Error('The PDF is cut short');
  }
  return { format: 'pdf' };
}
