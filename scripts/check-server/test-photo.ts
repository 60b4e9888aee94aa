import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { RECEIPT_LONG_SIDE, RECEIPT_QUALITY } from '@/libs/rules/limits';
import type { Receipt } from '@/libs/rules/model';

export type TestPhoto = { receipt: Receipt; file: File };

const [WIDTH, HEIGHT] = [RECEIPT_LONG_SIDE * 0.75, RECEIPT_LONG_SIDE];
const LARGEST_COMMENT_BYTES = 60_000;

/** JPEG comments of this many bytes in all. Each starts with a marker and its length. */
function commentsOf(totalBytes: number): Buffer[] {
  const count = Math.ceil(totalBytes / LARGEST_COMMENT_BYTES);
  return Array.from({ length: count }, (_, index) => {
    const comment = Buffer.alloc(Math.floor((totalBytes + index) / count), 'test ');
    comment.writeUInt16BE(0xfffe, 0);
    comment.writeUInt16BE(comment.length - 2, 2);
    return comment;
  });
}

/** A real JPEG of a large cross, unlike any other, filled up to `sizeBytes` if that is given. */
export async function drawPhoto(sizeBytes?: number): Promise<TestPhoto> {
  const id = randomUUID();
  const cross = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <path d="M0 0L${WIDTH} ${HEIGHT}M${WIDTH} 0L0 ${HEIGHT}" stroke="#${id.slice(0, 6)}" stroke-width="80"/>
  </svg>`;
  const jpeg = await sharp(Buffer.from(cross))
    .flatten({ background: 'white' })
    .jpeg({ quality: RECEIPT_QUALITY * 100 })
    .toBuffer();

  // After the first segment, by which some servers tell a JPEG.
  const at = 4 + jpeg.readUInt16BE(4);
  const comments = sizeBytes ? commentsOf(sizeBytes - jpeg.length) : [];
  const bytes = Buffer.concat([jpeg.subarray(0, at), ...comments, jpeg.subarray(at)]);
  const file = new File([bytes], `${id}.jpg`, { type: 'image/jpeg' });
  const stored = { fileName: file.name, width: WIDTH, height: HEIGHT, sizeBytes: file.size };
  return {
    file,
    receipt: {
      id,
      ...stored,
      digest: null,
      photoId: null,
      part: null,
      sendTried: false,
      remoteKey: null,
    },
  };
}
