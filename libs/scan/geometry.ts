import type { Rect, Size } from './types';

export type Point = { x: number; y: number };

/** A rectangle around the centre `x`, `y`, turned clockwise by `angle` radians. */
export type Patch = Size & Point & { angle: number };

export const right = ({ x, width }: Rect): number => x + width;
export const bottom = ({ y, height }: Rect): number => y + height;
export const area = ({ width, height }: Size): number => width * height;
export const longSide = ({ width, height }: Size): number => Math.max(width, height);
export const centre = (rect: Rect): Point => ({
  x: rect.x + rect.width / 2,
  y: rect.y + rect.height / 2,
});

export const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

/** For each share, the value that so many of the others lie below, or 0 when there are none. */
export function quantiles(values: ArrayLike<number>, shares: number[]): number[] {
  const sorted = new Float64Array(values).sort();
  return shares.map((share) => sorted[Math.floor(sorted.length * share)] ?? 0);
}

export const quantile = (values: ArrayLike<number>, share: number): number =>
  quantiles(values, [share])[0]!;

export const median = (values: ArrayLike<number>): number => quantile(values, 0.5);

export const between = (left: number, top: number, right: number, bottom: number): Rect => ({
  x: left,
  y: top,
  width: right - left,
  height: bottom - top,
});

export function boundsOf(points: Point[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return between(left, top, right, bottom);
}

export const union = (rects: Rect[]): Rect =>
  boundsOf(rects.flatMap((rect) => [rect, { x: right(rect), y: bottom(rect) }]));

export const overlap = (a: Rect, b: Rect): Rect =>
  between(
    Math.max(a.x, b.x),
    Math.max(a.y, b.y),
    Math.min(right(a), right(b)),
    Math.min(bottom(a), bottom(b)),
  );

export const grown = (rect: Rect, margin: number): Rect =>
  between(rect.x - margin, rect.y - margin, right(rect) + margin, bottom(rect) + margin);

export const holds = (rect: Rect, { x, y }: Point): boolean =>
  x >= rect.x && x <= right(rect) && y >= rect.y && y <= bottom(rect);

export const fractionOf = (whole: Rect, rect: Rect): Rect => ({
  x: (rect.x - whole.x) / whole.width,
  y: (rect.y - whole.y) / whole.height,
  width: rect.width / whole.width,
  height: rect.height / whole.height,
});

/** Clockwise about the origin. */
export function turned({ x, y }: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** The point that lies at `offset` from the patch's centre, along the patch's own axes. */
export function pointIn(patch: Patch, offset: Point): Point {
  const { x, y } = turned(offset, patch.angle);
  return { x: patch.x + x, y: patch.y + y };
}

export const cornersOf = (patch: Patch): Point[] =>
  [-0.5, 0.5].flatMap((across) =>
    [-0.5, 0.5].map((down) => pointIn(patch, { x: across * patch.width, y: down * patch.height })),
  );

/** The bounds of points, once the picture is turned so that text at `angle` lies level. */
export const levelBounds = (points: Point[], angle: number): Rect =>
  boundsOf(points.map((point) => turned(point, -angle)));

/** The reverse of `levelBounds`. */
export const patchOf = (rect: Rect, angle: number): Patch => ({
  ...turned(centre(rect), angle),
  width: rect.width,
  height: rect.height,
  angle,
});

export const wholeOf = ({ width, height }: Size): Patch =>
  patchOf({ x: 0, y: 0, width, height }, 0);
