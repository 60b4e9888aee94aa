import sharp from 'sharp';

import { drawPaper, sideBySide } from '@/test-kit/drawn-receipts/paper';
import { photograph } from '@/test-kit/drawn-receipts/photograph';
import * as texts from '@/test-kit/drawn-receipts/texts';
import { loadNodeModels } from '@/test-kit/node-models';
import { cutParts, decode, scanPhoto } from '@/test-kit/node-pictures';

import { readReceipt } from '../read-receipt';

const US = { currency: 'USD', today: '2026-03-06', monthFirst: true };
const ON_A_DESK = { fill: 0.6, degrees: 7, table: 'dark' };

let models;
beforeAll(async () => {
  models = await loadNodeModels();
});

async function shoot(rows, setting = {}, paper = {}) {
  const photo = await photograph(await drawPaper(rows, paper), { ...ON_A_DESK, ...setting });
  const scan = await scanPhoto(photo, models);
  return { photo, scan, reading: readReceipt([scan.lines], US) };
}

function countPixels({ data }, isMark) {
  let count = 0;
  for (let at = 0; at < data.length; at += 4) count += isMark(data[at], data[at + 2]) ? 1 : 0;
  return count;
}
const isPen = (red, blue) => blue > red + 50;
const isBarcode = (red, blue) => red > blue + 70;

async function keptShare(photo, crop, isMark) {
  const [whole] = await cutParts(photo, { ...crop, parts: [{ x: 0, y: 0, width: 1, height: 1 }] });
  const [part] = await cutParts(photo, crop);
  const [before, after] = [await decode(whole), await decode(part)];
  const enlargement = after.width / (before.width * crop.parts[0].width);
  return countPixels(after, isMark) / enlargement ** 2 / countPixels(before, isMark);
}

describe('reading a photo', () => {
  test('a taxi receipt is straightened, and its total is where the scan says', async () => {
    const { scan, reading } = await shoot(texts.TAXI);
    expect(reading).toMatchObject({
      total: { cents: 2970, page: 0 },
      day: '2026-03-04',
      merchant: 'Harbor Cab',
      cardLastFour: '4242',
    });
    expect(scan.isLegible).toBe(true);
    expect(scan.crop.degrees).toBeCloseTo(353, 0);
    expect(JSON.parse(JSON.stringify(scan))).toEqual(scan);

    const [part] = scan.crop.parts;
    const { y, height } = reading.total.box;
    // The eighth of nine rows.
    expect((y + height / 2 - part.y) / part.height).toBeCloseTo(0.74, 1);
    expect(part.width * part.height).toBeLessThan(0.45);
  });

  test('a fuel receipt that is upside down is turned upright', async () => {
    const { scan, reading } = await shoot(texts.FUEL, { degrees: 176, table: 'pale' });
    expect(scan.crop.degrees).toBeCloseTo(184, 0);
    expect(reading).toMatchObject({ total: { cents: 4291 }, day: '2026-02-27' });
  });

  test('a parking receipt on its side is turned upright, and is in euros', async () => {
    const { scan, reading } = await shoot(texts.PARKING, { degrees: 90 });
    expect(scan.crop.degrees).toBe(270);
    expect(reading).toMatchObject({ total: null, foreignCurrency: 'EUR', day: '2026-03-02' });
    expect(readReceipt([scan.lines], { ...US, currency: 'EUR' }).total.cents).toBe(1850);
  });

  test('an airline receipt gives the day of issue, not of the flight', async () => {
    const { reading } = await shoot(texts.AIRLINE, { fill: 0.7, degrees: -2 }, { columns: 56 });
    expect(reading).toMatchObject({
      total: { cents: 38240 },
      day: '2026-02-12',
      cardLastFour: '5100',
    });
  });

  test('a hotel bill of three pages gives the total charged', async () => {
    const pages = [];
    for (const rows of texts.HOTEL) {
      pages.push(
        (await shoot(rows, { fill: 0.85 }, { columns: 52, leastHeight: 1150 })).scan.lines,
      );
    }
    expect(readReceipt(pages, US)).toMatchObject({
      total: { cents: 64923, page: 2 },
      day: '2026-02-26',
      merchant: 'Lakeview Hotel',
    });
  });

  test('a tip added by hand never leaves the printed total as sure', async () => {
    const { reading } = await shoot(texts.TIPPED_BY_HAND);
    const offered = reading.total ? [reading.total] : reading.likelyAmounts;
    expect([undefined, 3470]).toContain(reading.total?.cents);
    expect(offered.length).toBeGreaterThan(0);
  });

  test('a screenshot in dark mode is read and left whole', async () => {
    const dark = await sharp(await drawPaper(texts.CAFE))
      .negate({ alpha: false })
      .toBuffer();
    const scan = await scanPhoto(await decode(dark), models);
    expect(scan).toMatchObject({ crop: null, isLegible: true });
    expect(readReceipt([scan.lines], US).total.cents).toBe(2870);
  });
});

describe('cropping', () => {
  test.each(['dark', 'pale'])('keeps ink far below the print, on a %s table', async (table) => {
    const rows = [...texts.CAFE, '', '', '', '@barcode', '', '', '', '', '@signature'];
    const { photo, scan } = await shoot(rows, { table, fill: 0.55, degrees: -11 });
    expect(scan.crop.parts[0].height).toBeLessThan(0.62);
    expect(await keptShare(photo, scan.crop, isPen)).toBeGreaterThan(0.9);
    expect(await keptShare(photo, scan.crop, isBarcode)).toBeGreaterThan(0.9);
  });

  test('leaves next to nothing of a dark table', async () => {
    const { photo, scan } = await shoot(texts.CAFE, { fill: 0.45 });
    const part = await decode((await cutParts(photo, scan.crop))[0]);
    const table = countPixels(part, (red, blue) => red < 90 && red > blue + 20);
    expect(table / (part.width * part.height)).toBeLessThan(0.06);
  });

  test('keeps a second slip that holds only a signature', async () => {
    const slips = await sideBySide(await drawPaper(texts.CAFE), await drawPaper(['@signature']));
    const photo = await photograph(slips, { ...ON_A_DESK, fill: 0.65 });
    const { crop } = await scanPhoto(photo, models);
    expect(crop.parts[0].height).toBeLessThan(0.5);
    expect(await keptShare(photo, crop, isPen)).toBeGreaterThan(0.9);
  });

  test('splits a long roll into overlapping parts, in order, within the limit', async () => {
    const frame = { width: 1100, height: 4032 };
    const photo = await photograph(await drawPaper(texts.LONG_ROLL), {
      ...ON_A_DESK,
      fill: 0.96,
      degrees: 1,
      frame,
    });
    const { crop, lines, isLegible } = await scanPhoto(photo, models, 2);
    const [first, second] = crop.parts;
    expect(crop.parts).toHaveLength(2);
    expect(second.y).toBeGreaterThan(first.y);
    expect(second.y).toBeLessThan(first.y + first.height - 0.02);
    expect(isLegible).toBe(true);
    expect(readReceipt([lines], US)).toMatchObject({ total: { cents: 20250 }, day: '2026-02-20' });
    expect(lines.length).toBeLessThan(40);
  });
});

describe('a poor photo', () => {
  test.each([
    ['blurred', { blur: 5.5 }],
    ['dark', { light: 0.1 }],
  ])('is hard to read when it is %s', async (_name, setting) => {
    const { scan, reading } = await shoot(texts.CAFE, setting);
    expect(scan.isLegible).toBe(false);
    expect([undefined, 2870]).toContain(reading.total?.cents);
  });

  test('of a bare table is hard to read, and left alone', async () => {
    const scan = await scanPhoto(await photograph(null, ON_A_DESK), models);
    expect(scan).toEqual({ crop: null, isLegible: false, lines: [], needsCloserLook: false });
  });

  test('of a notice fills nothing and is not cropped', async () => {
    const { scan, reading } = await shoot(texts.POSTER);
    expect(scan.crop).toBeNull();
    expect(reading).toMatchObject({ total: null, likelyAmounts: [], day: null, merchant: null });
  });
});
