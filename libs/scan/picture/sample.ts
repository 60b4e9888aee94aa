import { pointIn, turned, type Patch } from '../geometry';
import type { Pixels, Size } from '../types';

/** A patch of the picture, levelled and scaled to `size`, as the planes that the models take. */
export function samplePlanes(pixels: Pixels, patch: Patch, size: Size): Float32Array {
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
  const planes = new Float32Array(3 * plane).fill(-1);
  const weight = 2 / 255 / (tapsX * tapsY);
  const stride = width * 4;
  const [lastX, lastY] = [width - 1.001, height - 1.001];

  for (let row = 0; row < size.height * tapsY; row++) {
    const rowStart = Math.floor(row / tapsY) * size.width;
    for (let column = 0; column < size.width * tapsX; column++) {
      const x = Math.min(lastX, Math.max(0, first.x + column * across.x + row * down.x - 0.5));
      const y = Math.min(lastY, Math.max(0, first.y + column * across.y + row * down.y - 0.5));
      const pastX = x - (x | 0);
      const pastY = y - (y | 0);
      const target = rowStart + ((column / tapsX) | 0);
      const corner = (y | 0) * stride + (x | 0) * 4;
      for (let colour = 0; colour < 3; colour++) {
        const at = corner + colour;
        const upper = data[at]! + (data[at + 4]! - data[at]!) * pastX;
        const lower = data[at + stride]! + (data[at + stride + 4]! - data[at + stride]!) * pastX;
        planes[(2 - colour) * plane + target]! += (upper + (lower - upper) * pastY) * weight;
      }
    }
  }
  return planes;
}
