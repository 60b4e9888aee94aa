import { pointIn, turned, type Patch } from '../geometry';
import type { Pixels, Size } from '../types';

const [RED, GREEN, BLUE] = [0, 1, 2];

/** A patch of the picture, levelled and scaled to `size`, as the planes that the models take. */
export const samplePlanes = (pixels: Pixels, patch: Patch, size: Size): Float32Array =>
  sample(pixels, patch, size, [BLUE, GREEN, RED]);

/** The green plane alone, which will do for brightness. */
export const sampleGreen = (pixels: Pixels, patch: Patch, size: Size): Float32Array =>
  sample(pixels, patch, size, [GREEN]);

function sample(pixels: Pixels, patch: Patch, size: Size, colours: number[]): Float32Array {
  const { data, width, height } = pixels;
  const [stepX, stepY] = [patch.width / size.width, patch.height / size.height];
  // Thin strokes would fall between single samples when shrinking.
  const [tapsX, tapsY] = [Math.ceil(stepX / 1.5), Math.ceil(stepY / 1.5)];
  const across = turned({ x: stepX / tapsX, y: 0 }, patch.angle);
  const down = turned({ x: 0, y: stepY / tapsY }, patch.angle);
  const first = pointIn(patch, {
    x: (stepX / tapsX - patch.width) / 2,
    y: (stepY / tapsY - patch.height) / 2,
  });
  const plane = size.width * size.height;
  const planes = new Float32Array(colours.length * plane).fill(-1);
  const weight = 2 / 255 / (tapsX * tapsY);
  const stride = width * 4;
  const [lastX, lastY] = [width - 1.001, height - 1.001];

  // Where each tap of a row falls is worked out once, for all the colours.
  const taps = size.width * tapsX;
  const corners = new Int32Array(taps);
  const [pastXs, pastYs] = [new Float64Array(taps), new Float64Array(taps)];
  for (let row = 0; row < size.height * tapsY; row++) {
    const startX = first.x + row * down.x - 0.5;
    const startY = first.y + row * down.y - 0.5;
    for (let tap = 0; tap < taps; tap++) {
      let x = startX + tap * across.x;
      let y = startY + tap * across.y;
      x = x < 0 ? 0 : x > lastX ? lastX : x;
      y = y < 0 ? 0 : y > lastY ? lastY : y;
      corners[tap] = (y | 0) * stride + (x | 0) * 4;
      pastXs[tap] = x - (x | 0);
      pastYs[tap] = y - (y | 0);
    }
    for (let index = 0; index < colours.length; index++) {
      const colour = colours[index]!;
      let target = index * plane + Math.floor(row / tapsY) * size.width;
      for (let tap = 0; tap < taps; target++) {
        let sum = 0;
        for (const end = tap + tapsX; tap < end; tap++) {
          const at = corners[tap]! + colour;
          const pastX = pastXs[tap]!;
          const upper = data[at]! + (data[at + 4]! - data[at]!) * pastX;
          const lower = data[at + stride]! + (data[at + stride + 4]! - data[at + stride]!) * pastX;
          sum += upper + (lower - upper) * pastYs[tap]!;
        }
        planes[target]! += sum * weight;
      }
    }
  }
  return planes;
}
