import type { Print } from './print';

const LEAST_BRIGHTNESS = 0.17;
const LEAST_SHARPNESS = 0.26;
const LEAST_PRINT_HEIGHT = 6;
const LEAST_CLARITY = 0.85;

/** `printHeight` is in pixels of the uploaded JPEG, and `clarity` is the reader's confidence. */
export const isLegible = (print: Print, printHeight: number, clarity: number): boolean =>
  print.brightness >= LEAST_BRIGHTNESS &&
  print.sharpness >= LEAST_SHARPNESS &&
  printHeight >= LEAST_PRINT_HEIGHT &&
  clarity >= LEAST_CLARITY;
