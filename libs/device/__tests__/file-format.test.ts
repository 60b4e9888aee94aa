import sharp from 'sharp';

import * as samples from '@/test-kit/sample-files';

import { inspectFile } from '../file-format';

const { billPdf, opaqueImage, orientedJpeg, transparentImage } = samples;

const SMALL = { width: 60, height: 80 };

/** With a whole JPEG in its header, as a camera's thumbnail is. */
async function jpegWithThumbnail() {
  const [photo, thumbnail] = [await orientedJpeg(1, SMALL), await opaqueImage('jpeg', SMALL)];
  const segment = Buffer.of(0xff, 0xe2, 0, 0);
  segment.writeUInt16BE(thumbnail.length + 2, 2);
  return Buffer.concat([photo.subarray(0, 2), segment, thumbnail, photo.subarray(2)]);
}

/** Its EXIF directory is not where cameras put it, as after some editors. */
async function editedJpeg() {
  const photo = await opaqueImage('jpeg', SMALL);
  const exif = Buffer.from('\xff\xe1\0\x1fExif\0\0MM\0*\0\0\0\x11Some text\0\0\0\0\0\0', 'latin1');
  return Buffer.concat([photo.subarray(0, 2), exif, photo.subarray(2)]);
}

const progressiveJpeg = async () =>
  sharp(await opaqueImage('png', SMALL))
    .jpeg({ progressive: true })
    .toBuffer();

const IMAGES = [
  ['jpeg', false, jpegWithThumbnail],
  ['jpeg', false, editedJpeg],
  ['jpeg', false, progressiveJpeg],
  ['png', false, () => opaqueImage('png', SMALL)],
  ['png', true, () => transparentImage('png', SMALL)],
  ['webp', false, () => opaqueImage('webp', SMALL)],
  ['webp', true, () => transparentImage('webp', SMALL)],
  ['heif', false, () => opaqueImage('avif', SMALL)],
];

function isAccepted(bytes) {
  try {
    return inspectFile(bytes) !== null;
  } catch {
    return false;
  }
}

const acceptedLengths = (file) =>
  [...file.keys()].filter((length) => isAccepted(file.subarray(0, length)));

test.each(IMAGES)(
  'a %s (transparent: %s) is known, also with a trailer, and at no shorter length',
  async (format, mayBeTransparent, make) => {
    const file = await make();
    const facts = { format, mayBeTransparent, ...SMALL };
    expect(inspectFile(new Uint8Array(file))).toEqual(facts);
    expect(inspectFile(Buffer.concat([file, Buffer.alloc(99, 'more')]))).toEqual(facts);
    expect(acceptedLengths(file)).toEqual([]);
  },
);

test('a PDF may have text around it, and is accepted at no shorter length', async () => {
  const pdf = await billPdf();
  const wrapped = Buffer.concat([Buffer.from('\r\n\r\n'), pdf, Buffer.from('\n<html></html>')]);
  expect(inspectFile(wrapped)).toEqual({ format: 'pdf' });
  expect(acceptedLengths(pdf.subarray(0, pdf.lastIndexOf('%%EOF') + 5))).toEqual([]);
  expect(isAccepted(Buffer.concat([pdf, Buffer.from('9 0 obj 1 endobj 10 0')]))).toBe(false);
});

test.each(['Dear guest', 'PK\x03\x04 a document', '\0\0\0\x10ftypqt  \0\0\0\0', '<svg/>'])(
  '%j is of another type',
  (text) => expect(inspectFile(Buffer.from(text))).toBeNull(),
);
