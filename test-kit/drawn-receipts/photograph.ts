import sharp from 'sharp';

import type { Pixels, Size } from '@/libs/scan/types';

const TABLES = { dark: [74, 52, 38], pale: [232, 230, 224] };

export type Setting = {
  /** The share of the frame's long side that the paper's long side takes. */
  fill: number;
  degrees: number;
  table: keyof typeof TABLES;
  frame?: Size;
  blur?: number;
  /** 1 is a good light. */
  light?: number;
};

const tables = new Map<string, Buffer>();

function grainedTable(shade: Setting['table'], { width, height }: Size): Buffer {
  const table = Buffer.alloc(width * height * 4, 255);
  for (let at = 0; at < width * height; at++) {
    const x = (at % width) / width;
    const y = at / width / height;
    const grain = 5 * Math.sin(190 * x + 6 * Math.sin(9 * y)) + 3 * Math.sin(47 * x + 5 * y);
    for (let colour = 0; colour < 3; colour++)
      table[at * 4 + colour] = TABLES[shade][colour]! + grain;
  }
  return table;
}

/** Paper on a grained table, in light that falls off to one side, with a sensor's noise. */
export async function photograph(paper: Buffer | null, setting: Setting): Promise<Pixels> {
  const { width, height } = setting.frame ?? { width: 1_200, height: 1_600 };
  const name = `${setting.table} ${width} ${height}`;
  const table = tables.get(name) ?? grainedTable(setting.table, { width, height });
  tables.set(name, table);

  const raw = { width, height, channels: 4 } as const;
  const layers = paper ? [{ input: await laid(paper, setting, Math.max(width, height)) }] : [];
  let data = await sharp(table, { raw }).composite(layers).raw().toBuffer();
  if (setting.blur) data = await sharp(data, { raw }).blur(setting.blur).raw().toBuffer();

  let seed = 1;
  for (let at = 0; at < width * height; at++) {
    seed = (Math.imul(seed, 1_103_515_245) + 12_345) >>> 0;
    const light = (setting.light ?? 1) * (0.96 - (0.15 * (at % width)) / width);
    for (let colour = at * 4; colour < at * 4 + 3; colour++) {
      data[colour] = Math.max(0, data[colour]! * light + (seed >>> 29) - 4);
    }
  }
  return { data, width, height };
}

async function laid(paper: Buffer, { fill, degrees }: Setting, frameSide: number): Promise<Buffer> {
  const side = Math.round(fill * frameSide);
  const quickPng = { compressionLevel: 0 };
  const sized = sharp(paper).resize(side, side, { fit: 'inside' }).ensureAlpha().png(quickPng);
  const turned = sharp(await sized.toBuffer()).rotate(degrees, { background: '#0000' });
  return turned.png(quickPng).toBuffer();
}
