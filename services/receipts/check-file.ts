import { MAX_RECEIPT_BYTES } from '@/libs/rules/limits';
import { Refusal } from '@/libs/rules/refusal';

const ROOM_FOR_PADDING = 64;

/** Whether the bytes begin and end as a JPEG does. */
export const isWholeJpeg = (bytes: Uint8Array): boolean =>
  bytes[0] === 0xff &&
  bytes[1] === 0xd8 &&
  bytes
    .subarray(-ROOM_FOR_PADDING)
    .some((byte, index, tail) => byte === 0xff && tail[index + 1] === 0xd9);

export function checkNewFile(bytes: Uint8Array): void {
  if (bytes.length > MAX_RECEIPT_BYTES) {
    throw new Refusal(
      'This photo is over 2 MB even after compression. Retake it on a plain background.',
    );
  }
  // On a full disk, Android's encoder stops half-way and reports success.
  if (!isWholeJpeg(bytes)) throw new Error('The JPEG has no end marker: no space was left for it.');
}
