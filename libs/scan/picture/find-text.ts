import { area, clamp, cornersOf, levelBounds, quantile, wholeOf, type Patch } from '../geometry';
import type { Models, Pixels } from '../types';
import { detectText, isLong, textAxisOf } from './detect';
import { fitted, type TextBox } from './fit';

/** The detector's time goes by area. These are in its own pixels. */
const GLANCE_AREA = 448 * 336;
const LARGEST_AREA = 1_024 * 768;
const BEST_PRINT_HEIGHT = 10;
const LEAST_PRINT_HEIGHT = 7.5;
const NARROWEST_TEXT = 256;
/** In radians. */
const LEVEL = 0.08;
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

/** A quick look at the whole picture: enough to tell where the text is, and which way it runs. */
export async function glanceAtText(pixels: Pixels, models: Models): Promise<FoundText> {
  const whole = wholeOf(pixels);
  const glance = await findAt(pixels, models, whole, Math.sqrt(GLANCE_AREA / area(pixels)));
  if (hasText(glance)) return glance;
  return findAt(pixels, models, whole, Math.sqrt(LARGEST_AREA / area(pixels)));
}

/** Large, level print is already seen well at a glance. */
export const isSeenWell = (pixels: Pixels, { printHeight, boxes }: FoundText): boolean =>
  printHeight * Math.sqrt(GLANCE_AREA / area(pixels)) >= 0.9 * BEST_PRINT_HEIGHT &&
  levelBounds(boxes.flatMap(cornersOf), 0).width > 0.6 * pixels.width &&
  Math.abs(textAxisOf(boxes)) < LEVEL;

/** Every line in a region, seen at the smallest scale that keeps the lines apart. */
export async function findLines(
  pixels: Pixels,
  models: Models,
  region: Patch,
  expected: FoundText,
): Promise<FoundText> {
  const largest = Math.min(2, Math.sqrt(LARGEST_AREA / area(region)));
  const scaleFor = ({ boxes, printHeight }: FoundText): number => {
    // Lines that a glance ran together look like large print, so the text's width counts too.
    const width = levelBounds(boxes.flatMap(cornersOf), region.angle).width;
    const least = NARROWEST_TEXT / (boxes.length > 0 ? width : region.width);
    return clamp(BEST_PRINT_HEIGHT / printHeight, least, largest);
  };

  const scale = scaleFor(expected);
  const found = await findAt(pixels, models, region, scale);
  const better = scaleFor(found);
  const isGoodEnough = found.printHeight * scale >= LEAST_PRINT_HEIGHT || better < 1.25 * scale;
  return isGoodEnough ? found : findAt(pixels, models, region, better);
}
