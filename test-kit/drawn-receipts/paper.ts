import sharp from 'sharp';

/** Each mark has a colour of its own, so that a test can count what a crop has left of it. */
export const PEN = '#1428C8';
export const BARCODE = '#8C0A14';

const HANDWRITTEN: Record<string, string> = {
  '0': 'M11 0C-3 3-2 34 9 31S22 2 9 1',
  '3': 'M2 4C16-6 24 10 8 15C26 14 18 38 0 29',
  '4': 'M7 0L1 19L20 17M16 3L12 34',
  '6': 'M15 0C0 8-3 34 10 31S14 12 2 23',
  '7': 'M0 3L19 1L7 33',
  '.': 'M7 29l2 2',
};
const SIGNATURE = 'M0 30c20-70 40-40 20 10s50-60 50-20 30-30 40 0 40-40 50-10 60 0 110-25';

/**
 * Draws a receipt. A row is centred text, or `left|right`. One that starts with `#` is large.
 * `@signature` and `@barcode` draw those, and `left|~4.70` writes the amount by hand.
 * The face is whichever monospace one the machine has.
 */
export function drawPaper(rows: string[], { columns = 32, leastHeight = 0 } = {}): Promise<Buffer> {
  const width = columns * 15 + 60;
  let y = 50;
  const shapes = rows.map((row) => {
    const isTall = /^[#@]|~/.test(row);
    y += isTall ? 62 : 34;
    return drawRow(row, y, width);
  });
  const height = Math.max(leastHeight, y + 70);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#FAFAF7"/>
    <g font-family="monospace" font-size="24" fill="#26262B">${shapes.join('')}</g></svg>`;
  return sharp(Buffer.from(svg), { density: 108 }).png({ compressionLevel: 1 }).toBuffer();
}

const stroke = (path: string, x: number, y: number): string =>
  `<path d="${path}" transform="translate(${x} ${y}) skewX(-12)" fill="none" stroke="${PEN}"
    stroke-width="2.6" stroke-linecap="round"/>`;

function drawRow(row: string, y: number, width: number): string {
  if (row === '@signature') return stroke(SIGNATURE, 90, y - 10);
  if (row === '@barcode') {
    const bar = (index: number): string =>
      `<rect x="${70 + index * 9}" y="${y - 40}" width="${2 + ((index * 7) % 5)}" height="56"/>`;
    return `<g fill="${BARCODE}">${Array.from({ length: 42 }, (_, at) => bar(at)).join('')}</g>`;
  }
  const size = row.startsWith('#') ? 'font-size="34" font-weight="bold"' : '';
  const text = (words: string, x: number, anchor: string): string =>
    `<text x="${x}" y="${y}" text-anchor="${anchor}" ${size}>${words.replace(/&/g, '&amp;')}</text>`;
  const [left = '', right] = row.replace(/^#/, '').split('|');
  if (right === undefined) return text(left, width / 2, 'middle');
  if (!right.startsWith('~')) return text(left, 30, 'start') + text(right, width - 30, 'end');
  const digits = [...right.slice(1)].map((digit, index, all) =>
    stroke(HANDWRITTEN[digit]!, width - 50 - (all.length - index) * 24, y - 32 + (index % 2) * 3),
  );
  return text(left, 30, 'start') + digits.join('');
}

/** Two slips on one clear sheet, to be photographed together. */
export async function sideBySide(left: Buffer, right: Buffer): Promise<Buffer> {
  const { width, height } = await sharp(left).metadata();
  const sheet = { width: 2 * width + 90, height, channels: 4, background: '#0000' } as const;
  const slips = [
    { input: left, left: 0, top: 0 },
    { input: right, left: width + 90, top: 120 },
  ];
  return sharp({ create: sheet }).composite(slips).png({ compressionLevel: 1 }).toBuffer();
}
