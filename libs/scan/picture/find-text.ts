import {
  area,
  centre,
  clamp,
  cornersOf,
  grown,
  holds,
  levelBounds,
  patchOf,
  quantile,
  union,
  wholeOf,
  type Patch,
} from '../geometry';
import type { Models, Pixels, Rect } from '../types';
import { detectText, isLong } from './detect';
import { fitted, type TextBox } from './fit';

/** The detector's time goes by area. These are in its own pixels. */
const GLANCE_AREA = 448 * 336;
const LARGEST_AREA = 1_024 * 768;
const BEST_PRINT_HEIGHT = 10;
const LEAST_PRINT_HEIGHT = 7.5;
const NARROWEST_TEXT = 256;
const USUAL_WIDTH = 352;

const LARGEST_SCALE = 2.2;
const FEWEST_LINES = 3;

export type FoundText = {
  boxes: TextBox[];
  /** Of the receipt's ordinary print, in the picture's pixels. */
  printHeight: number;
};

export const hasText = ({ boxes }: FoundText): boolean =>
  boxes.filter(isLong).length >= FEWEST_LINES;

async function findAt(
  pixels: Pixels,
  models: Models,
  region: Patch,
  scale: number,
): Promise<FoundText> {
  const boxes = (await detectText(pixels, models, region, scale)).map((box) => fitted(pixels, box));
  const heights = boxes.filter(isLong).map(({ printHeight }) => printHeight);
  return { boxes, printHeight: quantile(heights, 0.4) };
}

export type Glance = FoundText & { scale: number };

/** A quick look at the whole picture, which misses small print. */
export async function glanceAtText(pixels: Pixels, models: Models): Promise<Glance> {
  const scale = Math.sqrt(GLANCE_AREA / area(pixels));
  return { ...(await findAt(pixels, models, wholeOf(pixels), scale)), scale };
}

/** The boxes, and any that a larger scale finds: a faint total, or one that touches a rule. */
export async function withMissedLines(
  pixels: Pixels,
  models: Models,
  { boxes, printHeight }: FoundText,
  angle: number,
): Promise<TextBox[]> {
  const boundsOf = (box: Patch): Rect => levelBounds(cornersOf(box), angle);
  const region = patchOf(grown(union(boxes.map(boundsOf)), 3 * printHeight), angle);
  const scale = Math.min((1.5 * BEST_PRINT_HEIGHT) / printHeight, largestScaleFor(region));
  const covers = (box: Patch, other: Patch): boolean =>
    holds(boundsOf(box), centre(boundsOf(other))) && box.width > 0.6 * other.width;
  const { boxes: found } = await findAt(pixels, models, region, scale);
  const missed = found.filter((other) => !boxes.some((box) => covers(box, other)));
  return [...boxes.filter((box) => !missed.some((other) => covers(other, box))), ...missed];
}

const largestScaleFor = (region: Patch): number =>
  Math.min(LARGEST_SCALE, Math.sqrt(LARGEST_AREA / area(region)));

/** Every line in a region, seen at the smallest scale that keeps the lines apart. */
export async function findLines(
  pixels: Pixels,
  models: Models,
  region: Patch,
  seenBefore: FoundText | null,
): Promise<FoundText> {
  const largest = largestScaleFor(region);
  const scaleFor = (text: FoundText | null): number => {
    if (!text || !hasText(text)) return Math.min(largest, USUAL_WIDTH / region.width);
    // Lines that a glance ran together look like large print, so the text's width counts too.
    const { width } = levelBounds(text.boxes.flatMap(cornersOf), region.angle);
    return clamp(BEST_PRINT_HEIGHT / text.printHeight, NARROWEST_TEXT / width, largest);
  };

  const scale = scaleFor(seenBefore);
  const found = await findAt(pixels, models, region, scale);
  const isGoodEnough = hasText(found) && found.printHeight * scale >= LEAST_PRINT_HEIGHT;
  const better = hasText(found) ? scaleFor(found) : largest;
  return isGoodEnough || better < 1.25 * scale ? found : findAt(pixels, models, region, better);
}
