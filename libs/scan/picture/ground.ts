import { longSide } from '../geometry';
import type { Pixels, Size } from '../types';

const CELLS_ALONG = 400;
/** Marks narrower than twice this many cells are ink on the ground, not ground. */
const INK_REACH = 3;

/** A picture as a coarse grid that tells the ink from what it is on. */
export type Ground = Size & {
  cellSize: number;
  /** Brightness, from 0 to 255, with the ink wiped off. */
  light: Float32Array;
  /** The least `light` of a cell and its neighbours, so that an edge is not taken for ink. */
  dimmest: Float32Array;
  brightest: Float32Array;
  /** Each cell's darkest pixel, which keeps the thinnest pen stroke. */
  darkest: Float32Array;
  /** Red less blue, over their sum: near 0 for paper in daylight, and higher for wood or skin. */
  warmth: Float32Array;
};

export function groundOf(pixels: Pixels): Ground {
  const cellSize = Math.max(2, Math.round(longSide(pixels) / CELLS_ALONG));
  const size = {
    width: Math.floor(pixels.width / cellSize),
    height: Math.floor(pixels.height / cellSize),
  };
  const newGrid = (): Float32Array => new Float32Array(size.width * size.height);
  const [mean, darkest, warmth] = [newGrid(), newGrid(), newGrid()];

  for (let cell = 0; cell < mean.length; cell++) {
    const corner = (Math.floor(cell / size.width) * pixels.width + (cell % size.width)) * cellSize;
    let reds = 0;
    let blues = 0;
    let sum = 0;
    let least = 255;
    for (let down = 0; down < cellSize; down++) {
      for (let across = 0; across < cellSize; across++) {
        const at = (corner + down * pixels.width + across) * 4;
        const brightness = (pixels.data[at]! + 2 * pixels.data[at + 1]! + pixels.data[at + 2]!) / 4;
        reds += pixels.data[at]!;
        blues += pixels.data[at + 2]!;
        sum += brightness;
        least = Math.min(least, brightness);
      }
    }
    mean[cell] = sum / cellSize ** 2;
    darkest[cell] = least;
    warmth[cell] = (reds - blues) / (reds + blues + 1);
  }

  const light = spread(spread(mean, size, INK_REACH, 1), size, INK_REACH, -1);
  const [dimmest, brightest] = [spread(light, size, 1, -1), spread(light, size, 1, 1)];
  return { ...size, cellSize, light, dimmest, brightest, darkest, warmth };
}

/** Gives each cell the greatest (`sign` 1) or least (-1) value within `reach` of it. */
function spread(grid: Float32Array, size: Size, reach: number, sign: 1 | -1): Float32Array {
  const along = (values: Float32Array, step: number, length: number): Float32Array => {
    const result = new Float32Array(values.length);
    for (let cell = 0; cell < values.length; cell++) {
      const place = step === 1 ? cell % length : (cell / step) | 0;
      const last = cell + Math.min(reach, length - 1 - place) * step;
      let best = sign * values[cell]!;
      for (let at = cell - Math.min(reach, place) * step; at <= last; at += step) {
        if (sign * values[at]! > best) best = sign * values[at]!;
      }
      result[cell] = sign * best;
    }
    return result;
  };
  return along(along(grid, 1, size.width), size.width, size.height);
}
