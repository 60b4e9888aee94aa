import { area, clamp, longSide, wholeOf, type Patch } from '../geometry';
import type { Models, Pixels } from '../types';
import { detectText, isLong, lineHeightOf } from './detect';

/** The detector's time goes by area. These are in its own pixels. */
const GLANCE_AREA = 448 * 336;
const LARGEST_AREA = 1_024 * 768;
/** However small the print, the detector's boxes are about this much taller than it. */
const BOX_SLACK = 8.5;
const BEST_PRINT_HEIGHT = 12;
const LEAST_PRINT_HEIGHT = 8.5;
const FEWEST_LINES = 3;

export type FoundText = {
  boxes: Patch[];
  /** An estimate, in the picture's pixels. */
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
  const boxes = await detectText(pixels, models, region, scale);
  return { boxes, printHeight: Math.max(3, lineHeightOf(boxes) * scale - BOX_SLACK) / scale };
}

/** A quick look at the whole picture: enough to tell where the text is, and which way it runs. */
export async function glanceAtText(pixels: Pixels, models: Models): Promise<FoundText> {
  const whole = wholeOf(pixels);
  const glance = await findAt(pixels, models, whole, Math.sqrt(GLANCE_AREA / area(pixels)));
  if (hasText(glance)) return glance;
  return findAt(pixels, models, whole, Math.sqrt(LARGEST_AREA / area(pixels)));
}

/** Every line in a region, seen at the smallest scale that keeps the lines apart. */
export async function findLines(
  pixels: Pixels,
  models: Models,
  region: Patch,
  expectedPrintHeight: number,
): Promise<FoundText> {
  const largest = Math.min(2, Math.sqrt(LARGEST_AREA / area(region)));
  const scaleFor = (printHeight: number): number =>
    clamp(BEST_PRINT_HEIGHT / printHeight, 320 / longSide(region), largest);

  const scale = scaleFor(expectedPrintHeight);
  const found = await findAt(pixels, models, region, scale);
  const better = scaleFor(found.printHeight);
  const isGoodEnough = found.printHeight * scale >= LEAST_PRINT_HEIGHT || better < 1.25 * scale;
  return isGoodEnough ? found : findAt(pixels, models, region, better);
}
