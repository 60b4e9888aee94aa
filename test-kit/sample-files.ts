// Files as a traveller would choose them, made on the spot.
import { degrees, PDFDocument, StandardFonts, type PDFPage } from '@cantoo/pdf-lib';
import sharp, { type Sharp } from 'sharp';

import type { Size } from '@/libs/device/contracts';

const COLOURS = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

/** An upright marked image's quarters, in reading order. The last is left unpainted. */
export const UPRIGHT = ['red', 'green', 'blue', 'white'];
/** The same for a scan in black and white. */
export const UPRIGHT_INK = ['black', 'white', 'white', 'white'];

export const USUAL_SIZE: Size = { width: 600, height: 800 };
export const LETTER: Size = { width: 612, height: 792 };
export const BILL_TOTAL = '412.80';

/** The colour in the middle of each quarter of an image, as stored. */
export async function quartersOf(image: Buffer): Promise<string[]> {
  const pixels = await sharp(image)
    .resize(6, 6, { fit: 'fill', kernel: 'nearest' })
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  return [7, 10, 25, 28].map((at) => {
    const pixel = [...pixels.subarray(at * 3, at * 3 + 3)];
    const near = Object.entries(COLOURS).find(([, colour]) =>
      colour.every((value, channel) => Math.abs(value - pixel[channel]!) < 48),
    );
    return near?.[0] ?? `rgb(${pixel})`;
  });
}

/** Its last quarter is transparent black, which is what a careless encoder keeps. */
function marked({ width, height }: Size, quarters = UPRIGHT): Sharp {
  const pixels = quarters.flatMap((name) =>
    name === 'white' ? [0, 0, 0, 0] : [...COLOURS[name as keyof typeof COLOURS], 255],
  );
  return sharp(Buffer.from(pixels), { raw: { width: 2, height: 2, channels: 4 } }).resize(
    width,
    height,
    { fit: 'fill', kernel: 'nearest' },
  );
}

const opaque = (size: Size, quarters?: string[]): Sharp =>
  marked(size, quarters).flatten({ background: 'white' });

export const opaqueImage = (
  format: 'jpeg' | 'png' | 'webp' | 'avif' | 'gif',
  size = USUAL_SIZE,
): Promise<Buffer> => opaque(size).toFormat(format).toBuffer();

export const transparentImage = (format: 'png' | 'webp', size = USUAL_SIZE): Promise<Buffer> =>
  marked(size).toFormat(format).toBuffer();

/** Transparent by its palette, with no alpha channel. */
export const palettePng = (): Promise<Buffer> =>
  marked(USUAL_SIZE).png({ palette: true }).toBuffer();

/** For each EXIF orientation, which of the upright quarters are stored in reading order. */
const STORED_QUARTERS = ['0123', '1032', '3210', '2301', '0213', '1302', '3120', '2031'];

/** Upright once its EXIF orientation, 1 to 8, is applied. It also names a place and a camera. */
export function orientedJpeg(orientation: number, size = USUAL_SIZE): Promise<Buffer> {
  const quarters = [...STORED_QUARTERS[orientation - 1]!].map((nth) => UPRIGHT[Number(nth)]!);
  const stored = orientation > 4 ? { width: size.height, height: size.width } : size;
  return opaque(stored, quarters)
    .withMetadata({ orientation })
    .withExifMerge({
      IFD0: { Make: 'Sample camera' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    })
    .jpeg()
    .toBuffer();
}

/** A HEIC's container around pixels that nothing decodes. sharp has no HEVC encoder. */
export async function undecodableHeic(): Promise<Buffer> {
  const avif = (await opaqueImage('avif', { width: 64, height: 64 })).toString('latin1');
  return Buffer.from(avif.replaceAll('avif', 'heic').replace('av01', 'hvc1'), 'latin1');
}

export const truncated = (file: Buffer): Buffer => file.subarray(0, Math.floor(file.length * 0.8));

const saved = async (pdf: PDFDocument): Promise<Buffer> => Buffer.from(await pdf.save());

export type BillOptions = {
  pages?: number;
  /** In points. */
  size?: Size;
  font?: keyof typeof StandardFonts;
  /** Needed to open it. */
  userPassword?: string;
  /** Needed only to change it. */
  ownerPassword?: string;
  script?: string;
};

/** A hotel's bill in a standard font, which is not embedded. The last page has `BILL_TOTAL`. */
export async function billPdf(options: BillOptions = {}): Promise<Buffer> {
  const { pages = 1, size = LETTER, font = 'Helvetica', script, ...passwords } = options;
  const pdf = await PDFDocument.create();
  const style = { font: await pdf.embedFont(StandardFonts[font]), size: 14 };
  for (let number = 1; number <= pages; number++) {
    const page = pdf.addPage([size.width, size.height]);
    const rows = [
      ['HARBOUR HOTEL', ''],
      [`Page ${number} of ${pages}`, ''],
      ['Room', '360.00'],
      ['Tax', '52.80'],
      ...(number === pages ? [['TOTAL', BILL_TOTAL]] : []),
    ];
    rows.forEach(([left = '', right = ''], row) => {
      const y = size.height - 60 - row * 28;
      page.drawText(left, { ...style, x: size.width * 0.1, y });
      page.drawText(right, { ...style, x: size.width * 0.7, y });
    });
  }
  if (script) pdf.addJavaScript('main', script);
  if (Object.keys(passwords).length > 0) pdf.encrypt(passwords);
  return saved(pdf);
}

/** Lines of bits in CCITT group 4: the one strip of a TIFF, which follows its header. */
async function faxBits(size: Size): Promise<Buffer> {
  const tiff = await opaque(size, UPRIGHT_INK)
    .toColourspace('b-w')
    .tiff({ compression: 'ccittfax4', bitdepth: 1, miniswhite: true, tileHeight: size.height })
    .toBuffer();
  return tiff.subarray(8, tiff.readUInt32LE(4));
}

/** A page's information and one generic region, which JBIG2 lets hold group 4. */
async function jbig2Segments(size: Size): Promise<Buffer> {
  const word = (value: number): number[] => [24, 16, 8, 0].map((shift) => (value >> shift) & 255);
  const segment = (number: number, type: number, data: number[]): number[] =>
    [word(number), type, 0, 1, word(data.length), data].flat();
  const box = [size.width, size.height, 0, 0].flatMap(word);
  return Buffer.from([
    ...segment(0, 48, [...box, 0, 0, 0]),
    ...segment(1, 38, [...box, 0, 1, ...(await faxBits(size))]),
  ]);
}

/** The marked image at 64 × 64, from OpenJPEG. sharp has no encoder for it. */
const JPEG_2000 =
  'AAAADGpQICANCocKAAAAFGZ0eXBqcDIgAAAAAGpwMiAAAAAtanAyaAAAABZpaGRyAAAAQAAAAEAAAwcHAAAAAAAPY29scgEAAAAAABAAAAJQanAyY/9P/1EALwAAAAAAQAAAAEAAAAAAAAAAAAAAAEAAAABAAAAAAAAAAAAAAwcBAQcBAQcBAf9SAAwAAAABAAQEBAAB/1wAEEBASEhQSEhQSEhQSEhQ/2QAJQABQ3JlYXRlZCBieSBPcGVuSlBFRyB2ZXJzaW9uIDIuNS40/5AACgAAAAABzAAB/5PfgKAOyRmUeW/4AUdC4in/f99T8gAsJd+AgBFPhSIdrFZ4tJel0auu0K3fgIAQzE4Lfb50PfZBLL5UnNrnz8A2fgHQ+0IAFoSrfSEQ2+2TZhIuDxai8mYbIEIbq/U9dS2/FqgskOtgGn/H2hIAFyrhOC5/ovtQo+0KAAx2eBzKNcaJN6fPwEp+AlH4BIAiGNp94xb6sqUukxVeS2M1lUQDeCUCeiVU5z3AUaqeGmTzvV8kLAjMchoO02/PwEAhbgxkVwnCBC8GamDVc/9/p+AcANTG4aI2m/AHs/TtnU/PwGp+A5H4BIA2njj8MlYkKj2Xnk8dUYpBjYIGxtbw3avLJ2at7ZcppyJHP1Z02McFDGjNN0O7P6f7v7q0dz+DFPWl0atOWQfPwGQ18j/jfcvKyLFbBxy8br5x69g2GwKyQbDXp+AwZ2qq8A4eJ+lVQDCQR8AHxrP2JFFf5sQfz8B+fgQR+AIAX6bHJ2/wGuLkoRoLyAwUlu0pBh7c2IBDJ5sQAU/mw8Q2ShQCVuNDMlCOwe4DBhPZpSE/O5sQG3jzYgGdfmw/yDdip8faDABe+sU/m/yj7QcAxDDqjolYd//Z';

const IN_COLOUR = { ColorSpace: 'DeviceRGB', BitsPerComponent: 8 };
const IN_INK = { ColorSpace: 'DeviceGray', BitsPerComponent: 1 };

const SCANS = {
  jpeg: async (size: Size) => ({
    bytes: await opaqueImage('jpeg', size),
    entries: { ...IN_COLOUR, Filter: 'DCTDecode' },
  }),
  jpeg2000: async () => ({
    bytes: Buffer.from(JPEG_2000, 'base64'),
    entries: { ...IN_COLOUR, Filter: 'JPXDecode', Width: 64, Height: 64 },
  }),
  ccitt: async (size: Size) => ({
    bytes: await faxBits(size),
    entries: { ...IN_INK, Filter: 'CCITTFaxDecode', DecodeParms: { K: -1, Columns: size.width } },
  }),
  jbig2: async (size: Size) => ({
    bytes: await jbig2Segments(size),
    entries: { ...IN_INK, Filter: 'JBIG2Decode' },
  }),
  damaged: async () => ({
    bytes: Buffer.from('not a JPEG'),
    entries: { ...IN_COLOUR, Filter: 'DCTDecode' },
  }),
};

export type ScanOptions = { pixels?: Size; page?: Size; turn?: 0 | 90 | 180 | 270 };

function fillWith(page: PDFPage, bytes: Buffer, entries: object): void {
  const { context } = page.doc;
  const image = context.stream(bytes, { Type: 'XObject', Subtype: 'Image', ...entries });
  const name = page.node.newXObject('Scan', context.register(image));
  const drawing = `${page.getWidth()} 0 0 ${page.getHeight()} 0 0 cm ${name} Do`;
  page.node.addContentStream(context.register(context.stream(drawing)));
}

/** One page that is all marked image: `UPRIGHT_INK` in CCITT and JBIG2, and otherwise `UPRIGHT`. */
export async function scannedPdf(
  encoding: keyof typeof SCANS,
  { pixels = USUAL_SIZE, page: size = LETTER, turn = 0 }: ScanOptions = {},
): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([size.width, size.height]);
  const { bytes, entries } = await SCANS[encoding](pixels);
  fillWith(page, bytes, { Width: pixels.width, Height: pixels.height, ...entries });
  page.setRotation(degrees(turn));
  return saved(pdf);
}
