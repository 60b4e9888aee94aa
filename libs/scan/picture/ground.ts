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
  const { data, width } = pixels;
  const cellSize = Math.max(2, Math.round(longSide(pixels) / CELLS_ALONG));
  const size = {
    width: Math.floor(pixels.width / cellSize),
    height: Math.floor(pixels.height / cellSize),
  };
  const newGrid = (): Float32Array => new Float32Array(size.width * size.height);
  const [mean, darkest, warmth] = [newGrid(), newGrid(), newGrid()];

  for (let cell = 0; cell < mean.length; cell++) {
    const corner = (Math.floor(cell / size.width) * width + (cell % size.width)) * cellSize;
    let reds = 0;
    let blues = 0;
    let sum = 0;
    let least = 255;
    for (let down = 0; down < cellSize; down++) {
      for (let across = 0; across < cellSize; across++) {
        const at = (corner + down * width + across) * 4;
        const brightness = (data[at]! + 2 * data[at + 1]! + data[at + 2]!) / 4;
        reds += data[at]!;
        blues += data[at + 2]!;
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
  const { width, height } = size;
  return spreadAndTurn(spreadAndTurn(grid, width, reach, sign), height, reach, sign);
}

/** Spreads along each row, and writes the rows as columns, so that twice does both directions. */
function spreadAndTurn(
  grid: Float32Array,
  width: number,
  reach: number,
  sign: 1 | -1,
): Float32Array {
  const result = new Float32Array(grid.length);
  const height = grid.length / width;
  for (let row = 0; row < height; row++) {
    const start = row * width;
    let best = -1;
    for (let column = 0; column < width; column++) {
      const first = start + Math.max(0, column - reach);
      const last = start + Math.min(width - 1, column + reach);
      // While the best so far is in reach, only the cell that comes into reach can beat it.
      const isInReach = best >= first;
      if (!isInReach) best = first;
      for (let at = isInReach ? last : first; at <= last; at++) {
        if (sign * grid[at]! >= sign * grid[best]!) best = at;
      }
      result[column * height + row] = grid[best]!;
    }
  }
  return result;
}
