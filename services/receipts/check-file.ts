import { MAX_RECEIPT_BYTES } from '@/libs/rules/limits';
import { Refusal } from '@/libs/rules/refusal';

const ROOM_FOR_PADDING = 64;

export function checkReceiptFile(bytes: Uint8Array): void {
  if (bytes.length > MAX_RECEIPT_BYTES) {
    throw new Refusal(
      'This photo is over 2 MB even after compression. Retake it on a plain background.',
    );
  }
  // On a full disk, Android's encoder stops half-way and reports success.
  const isWhole = bytes
    .subarray(-ROOM_FOR_PADDING)
    .some((byte, index, tail) => byte === 0xff && tail[index + 1] === 0xd9);
  if (!isWhole) throw new Error('The JPEG has no end marker.');
}
