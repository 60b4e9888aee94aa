import { PICTURE_LONG_SIDE, PICTURE_PIXELS } from '@/libs/rules/limits';

import type { Size } from './contracts';

/** The size in whole pixels, shrunk to what is of use and what every canvas holds. */
export function usefulSize({ width, height }: Size): Size {
  const scale = Math.min(
    1,
    Math.sqrt(PICTURE_PIXELS / (width * height)),
    PICTURE_LONG_SIDE / Math.max(width, height),
  );
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
