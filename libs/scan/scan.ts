import { bottom, centre, fractionOf, longSide, wholeOf, type Patch } from './geometry';
import { findReceipt } from './picture/find-receipt';
import { findLines, withMissedLines, type FoundText } from './picture/find-text';
import { isLegible } from './picture/legibility';
import {
  cropOf,
  enlargementOf,
  planCrop,
  split,
  wholePicture,
  type Plan,
} from './picture/plan-crop';
import { printOf } from './picture/print';
import { readNeededLines, type Needed } from './picture/read-needed';
import { readerOf, spotOf, type Spot } from './picture/spots';
import { flipped, wayUpOf } from './picture/upright';
import { hasAmount } from './text/amounts';
import { entriesFor, isFigure } from './text/entries';
import { rowsOfPages } from './text/rows';
import type { Crop, Line, Models, Pixels, Rect, Scan, ScanOptions } from './types';

/** Smaller print than this, in pixels, loses its decimal points. */
const RELIABLE_PRINT_HEIGHT = 12;
/** So many lines are a receipt, even if they are too small to read. */
const MANY_LINES = 25;
/** No camera takes a picture this much taller than wide: it is a screenshot or a scan. */
const SCROLL_ASPECT = 4;

const NO_RECEIPT: Scan = { crop: null, isLegible: false, lines: [], needsCloserLook: false };

const lookCloser = (plan: Plan): Scan => ({
  crop: cropOf(plan),
  isLegible: true,
  lines: [],
  needsCloserLook: true,
});

/** With cents, or as a total in a currency that has none. */
const showsMoney = (lines: Line[]): boolean =>
  lines.some(({ text }) => hasAmount(text)) || entriesFor(rowsOfPages([lines]), 0).some(isFigure);

/** Finds the receipt in a picture and plans its crop. Reads it too, unless its print is too small. */
export async function scanPicture(
  pixels: Pixels,
  models: Models,
  options: ScanOptions,
): Promise<Scan> {
  if (Math.min(pixels.width, pixels.height) < 16) return NO_RECEIPT;
  const fullScale = longSide(options.fullSize) / longSide(pixels);
  const whole = wholePicture(pixels);
  if (pixels.height > SCROLL_ASPECT * pixels.width) {
    // Its text may be too small to find at all, so assume some sixty letters a line.
    const parts = split(whole.canvas, pixels.width / 60, fullScale, options.maxParts);
    if (parts.length > 1) return lookCloser({ ...whole, parts });
  }

  const found = await findReceipt(pixels, models);
  if (!found) return NO_RECEIPT;
  const reader = readerOf(pixels, models);
  const wayUp = await wayUpOf(found.boxes, found.angle, reader.skim);
  const boxes = wayUp === 'flipped' ? found.boxes.map(flipped) : found.boxes;
  const angle = found.angle + (wayUp === 'flipped' ? Math.PI : 0);

  const plan = planCrop(pixels, { ...found, angle }, options);
  const enlargement = enlargementOf(plan.parts[0]!, fullScale);
  const isTooSmall = found.printHeight < RELIABLE_PRINT_HEIGHT && enlargement > 1.25;
  if (isTooSmall && cropOf(plan) && (wayUp || boxes.length >= MANY_LINES)) return lookCloser(plan);
  if (!wayUp) return NO_RECEIPT;

  const read = (all: Patch[]): Promise<Needed> =>
    readNeededLines(all.map((box) => spotOf(box, reader, plan.angle, plan.canvas)));
  const first = await read(boxes);
  const { lines, clarity } =
    first.hasTotal || !showsMoney(first.lines)
      ? first
      : await read(await withMissedLines(pixels, models, { ...found, boxes }, angle));
  const legible = isLegible(printOf(pixels, boxes), found.printHeight * enlargement, clarity);
  // A poster or a keyboard has text too.
  if (!showsMoney(lines)) return { ...NO_RECEIPT, isLegible: legible };
  return { crop: cropOf(plan), isLegible: legible, lines, needsCloserLook: false };
}

/** Reads the JPEGs that were cut for a crop, in the order of its parts. */
export async function scanParts(parts: Pixels[], models: Models, crop: Crop): Promise<Scan> {
  if (parts.length !== crop.parts.length) throw new Error('Each part of the crop needs a picture.');
  const spots: Spot[] = [];
  let fullest: { pixels: Pixels; found: FoundText } | null = null;

  for (const [index, pixels] of parts.entries()) {
    const [before, part, after] = [-1, 0, 1].map((step) => crop.parts[index + step]);
    const found: FoundText = await findLines(
      pixels,
      models,
      wholeOf(pixels),
      fullest?.found ?? null,
    );
    if (found.boxes.length > (fullest?.found.boxes.length ?? 0)) fullest = { pixels, found };

    const reader = readerOf(pixels, models);
    const canvas = canvasAround(pixels, part!);
    // Where parts overlap, each keeps the lines on its own side of the middle.
    const from = before ? (bottom(before) + part!.y) / 2 : -Infinity;
    const to = after ? (bottom(part!) + after.y) / 2 : Infinity;
    const all = found.boxes.map((box) => spotOf(box, reader, 0, canvas));
    spots.push(...all.filter(({ box }) => centre(box).y >= from && centre(box).y < to));
  }
  if (!fullest) return { ...NO_RECEIPT, crop };

  const { lines, clarity } = await readNeededLines(spots);
  const print = printOf(fullest.pixels, fullest.found.boxes);
  const legible = isLegible(print, fullest.found.printHeight, clarity);
  return { crop, isLegible: legible, lines, needsCloserLook: false };
}

/** Where the whole canvas lies, in the pixels of a part that was cut from it. */
function canvasAround(pixels: Pixels, part: Rect): Rect {
  const { x, y, width, height } = fractionOf(part, { x: 0, y: 0, width: 1, height: 1 });
  return {
    x: x * pixels.width,
    y: y * pixels.height,
    width: width * pixels.width,
    height: height * pixels.height,
  };
}
