import { RECEIPT_LONG_SIDE } from '@/libs/rules/limits';

import {
  area,
  between,
  bottom,
  clamp,
  cornersOf,
  fractionOf,
  grown,
  holds,
  levelBounds,
  longSide,
  overlap,
  patchOf,
  pointIn,
  right,
  wholeOf,
} from '../geometry';
import type { Crop, Rect, ScanOptions, Size } from '../types';
import type { Outlines } from './paper';

const DEGREE = Math.PI / 180;
const QUARTER_TURN = 90 * DEGREE;
const UNNOTICED_SKEW = 0.7 * DEGREE;
/** Up to this skew, a crooked receipt looks better than a straight one with blank corners. */
const BEARABLE_SKEW = 6 * DEGREE;
const UNNOTICED_BLANK_SHARE = 0.01;
/** A crop that keeps more of the picture than this is not worth a second JPEG. */
const NEARLY_WHOLE = 0.9;

/** Heights of print in an uploaded JPEG. */
const SPLIT_BELOW = 11;
const HEIGHT_IN_PARTS = 16;
const LEAST_ASPECT_TO_SPLIT = 2;
const PART_OVERLAP = 0.1;

export type Layout = { outlines: Outlines; angle: number; printHeight: number };

/** What to keep, in the picture's pixels once it is turned so that `angle` lies level. */
export type Plan = { angle: number; canvas: Rect; parts: Rect[] };

export const canvasOf = (picture: Size, angle: number): Rect =>
  levelBounds(cornersOf(wholeOf(picture)), angle);

export function planCrop(picture: Size, layout: Layout, options: ScanOptions): Plan {
  const square = Math.round(layout.angle / QUARTER_TURN) * QUARTER_TURN;
  const skew = Math.abs(layout.angle - square);
  const straightened = [
    keptAt(picture, layout, layout.angle),
    inkAt(picture, layout, layout.angle),
  ].find((rect) => blankShareOf(picture, rect, layout.angle) <= UNNOTICED_BLANK_SHARE);

  const staysCrooked = skew < UNNOTICED_SKEW || (!straightened && skew < BEARABLE_SKEW);
  const angle = staysCrooked ? square : layout.angle;
  const canvas = canvasOf(picture, angle);
  const kept = staysCrooked
    ? keptAt(picture, layout, angle)
    : (straightened ?? inkAt(picture, layout, angle));
  const whole = area(kept) > NEARLY_WHOLE * area(canvas) ? canvas : kept;
  const fullScale = longSide(options.fullSize) / longSide(picture);
  return { angle, canvas, parts: split(whole, layout.printHeight, fullScale, options.maxParts) };
}

export function wholePicture(picture: Size): Plan {
  const canvas = canvasOf(picture, 0);
  return { angle: 0, canvas, parts: [canvas] };
}

export function cropOf({ angle, canvas, parts }: Plan): Crop | null {
  const degrees = (Math.round((720 - angle / DEGREE) * 100) % 36_000) / 100;
  if (degrees === 0 && parts[0] === canvas) return null;
  return { degrees, parts: parts.map((part) => fractionOf(canvas, part)) };
}

/** How many times larger a part is uploaded than it is in the picture that was scanned. */
export const enlargementOf = (part: Size, fullScale: number): number =>
  Math.min(fullScale, RECEIPT_LONG_SIDE / longSide(part));

export function inkAt(picture: Size, { outlines, printHeight }: Layout, angle: number): Rect {
  const ink = levelBounds(outlines.ink, angle);
  return overlap(grown(ink, 1.5 * printHeight + 0.01 * longSide(ink)), canvasOf(picture, angle));
}

/** Reaches the paper's edge on each side where one is near, and leaves a wide margin elsewhere. */
function keptAt(picture: Size, layout: Layout, angle: number): Rect {
  const ink = inkAt(picture, layout, angle);
  const paper = grown(levelBounds(layout.outlines.paper, angle), 0.015 * longSide(ink));
  const margin = (toEdge: number): number =>
    toEdge < 0.15 * longSide(ink) ? Math.max(0, toEdge) : 0.05 * longSide(ink);
  const kept = between(
    ink.x - margin(ink.x - paper.x),
    ink.y - margin(ink.y - paper.y),
    right(ink) + margin(right(paper) - right(ink)),
    bottom(ink) + margin(bottom(paper) - bottom(ink)),
  );
  // A dark border costs faint print its contrast, in the readers that AP teams use.
  const lit = levelBounds([...layout.outlines.allButDarkTable, ...layout.outlines.ink], angle);
  return overlap(overlap(kept, lit), canvasOf(picture, angle));
}

function blankShareOf(picture: Size, rect: Rect, angle: number): number {
  const patch = patchOf(rect, angle);
  const inside = { x: 0, y: 0, width: picture.width, height: picture.height };
  const steps = Array.from({ length: 40 }, (_, step) => (step + 0.5) / 40 - 0.5);
  const points = steps.flatMap((across) =>
    steps.map((down) => pointIn(patch, { x: across * rect.width, y: down * rect.height })),
  );
  return points.filter((point) => !holds(inside, point)).length / points.length;
}

export function split(
  whole: Rect,
  printHeight: number,
  fullScale: number,
  maxParts: number,
): Rect[] {
  const enlargement = enlargementOf(whole, fullScale);
  const wouldHelp =
    printHeight * enlargement < SPLIT_BELOW &&
    whole.height > LEAST_ASPECT_TO_SPLIT * whole.width &&
    fullScale > 1.25 * enlargement;
  if (!wouldHelp || maxParts < 2) return [whole];

  const wanted = Math.min(fullScale, HEIGHT_IN_PARTS / printHeight);
  const tallest = Math.max(RECEIPT_LONG_SIDE / wanted, whole.width);
  const needed = Math.ceil((whole.height / tallest - PART_OVERLAP) / (1 - PART_OVERLAP));
  const count = clamp(needed, 2, maxParts);
  const height = whole.height / (count - (count - 1) * PART_OVERLAP);
  return Array.from({ length: count }, (_, index) => ({
    ...whole,
    y: whole.y + index * height * (1 - PART_OVERLAP),
    height,
  }));
}
