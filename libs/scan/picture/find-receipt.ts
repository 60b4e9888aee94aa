import {
  area,
  cornersOf,
  levelBounds,
  patchOf,
  wholeOf,
  type Patch,
  type Point,
} from '../geometry';
import type { Models, Pixels } from '../types';
import { textAxisOf } from './detect';
import { findLines, glanceAtText, hasText, type FoundText, type Glance } from './find-text';
import { groundOf } from './ground';
import { outlinesOf, type Outlines } from './paper';
import { inkAt, type Layout } from './plan-crop';
import { printOf } from './print';

/** In radians. */
const NEARLY_LEVEL = 0.08;
const ANOTHER_WAY = 0.2;
/** Heights of print in the glance's pixels. The smallest runs together, and looks like columns. */
const SEEN_WELL = 9;
const BARELY_SEEN = 4.5;

/** Its `angle` is that of the text or the opposite, since which way is up takes reading. */
export type Found = FoundText & Layout;

/** A glance says where the paper is. Then its lines are found at the scale that suits them. */
export async function findReceipt(pixels: Pixels, models: Models): Promise<Found | null> {
  const glance = await glanceAtText(pixels, models);
  const ground = groundOf(pixels);
  // Only dark ink can be told from its ground, so a dark screen is kept whole.
  const isKeptWhole = hasText(glance) && printOf(pixels, glance.boxes).isLightOnDark;
  const whole = cornersOf(wholeOf(pixels));
  const outlinesAround = (text: Patch[]): Outlines =>
    isKeptWhole ? { paper: whole, ink: whole, allButDarkTable: whole } : outlinesOf(ground, text);

  const outlines = outlinesAround(glance.boxes);
  if (outlines.ink.length === 0) return null;
  if (isSeenWell(pixels, glance)) return { ...glance, outlines, angle: textAxisOf(glance.boxes) };

  const regionAt = (angle: number): Patch =>
    patchOf(inkAt(pixels, { outlines, angle, printHeight: glance.printHeight }, angle), angle);
  const isClear = hasText(glance) && glance.printHeight * glance.scale >= BARELY_SEEN;
  let region = regionAt(isClear ? textAxisOf(glance.boxes) : acrossOf(outlines.ink));
  let text = await findLines(pixels, models, region, isClear ? glance : null);
  if (
    hasText(text) &&
    Math.abs(textAxisOf(text.boxes, region.angle) - region.angle) > ANOTHER_WAY
  ) {
    region = regionAt(textAxisOf(text.boxes));
    text = await findLines(pixels, models, region, text);
  }
  if (!hasText(text)) return null;
  const angle = textAxisOf(text.boxes, region.angle);
  // A glance that saw the print has already found its paper.
  const ink = [...outlines.ink, ...text.boxes.flatMap(cornersOf)];
  return { ...text, angle, outlines: isClear ? { ...outlines, ink } : outlinesAround(text.boxes) };
}

const isSeenWell = (pixels: Pixels, glance: Glance): boolean =>
  hasText(glance) &&
  glance.printHeight * glance.scale >= SEEN_WELL &&
  levelBounds(glance.boxes.flatMap(cornersOf), 0).width > 0.6 * pixels.width &&
  Math.abs(textAxisOf(glance.boxes)) < NEARLY_LEVEL;

/** Along the short side of the tightest rectangle round the points, as a receipt's text runs. */
function acrossOf(points: Point[]): number {
  const tightest = Array.from({ length: 45 }, (_, step) => ((2 * step - 44) * Math.PI) / 180)
    .map((angle) => ({ angle, bounds: levelBounds(points, angle) }))
    .reduce((best, each) => (area(each.bounds) < area(best.bounds) ? each : best));
  const { angle, bounds } = tightest;
  return bounds.width > 1.5 * bounds.height ? angle + Math.PI / 2 : angle;
}
