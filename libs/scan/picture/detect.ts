import { area, levelBounds, median, patchOf, pointIn, type Patch, type Point } from '../geometry';
import type { Models, Pixels } from '../types';
import { flood } from './flood';
import { samplePlanes } from './sample';

const TEXT_CHANCE = 0.3;
const LEAST_MEAN_CHANCE = 0.55;
/** The detector marks only a line's core. This much of its area over its outline is added back. */
const UNSHRINK = 1.5;
/** A shorter mark has no direction of its own. */
const LEAST_LINE_ASPECT = 3;

/** The lines of text in a region, which the detector sees at `scale` times its size. */
export async function detectText(
  pixels: Pixels,
  models: Models,
  region: Patch,
  scale: number,
): Promise<Patch[]> {
  const side = (length: number): number => Math.max(32, Math.round((length * scale) / 32) * 32);
  const size = { width: side(region.width), height: side(region.height) };
  const chances = await models.detect(samplePlanes(pixels, region, size), size);
  const pointOf = (cell: number): Point =>
    pointIn(region, {
      x: (((cell % size.width) + 0.5) / size.width - 0.5) * region.width,
      y: ((Math.floor(cell / size.width) + 0.5) / size.height - 0.5) * region.height,
    });

  const seen = new Uint8Array(chances.length);
  const isText = (cell: number): boolean => chances[cell]! > TEXT_CHANCE;
  const boxes: Patch[] = [];
  for (let start = 0; start < chances.length; start++) {
    if (seen[start] || !isText(start)) continue;
    const cells = flood(size, [start], seen, isText);
    const meanChance = cells.reduce((sum, cell) => sum + chances[cell]!, 0) / cells.length;
    if (cells.length < 10 || meanChance < LEAST_MEAN_CHANCE) continue;
    boxes.push(boxAround(cells.map(pointOf), region.angle, 1 / scale));
  }
  return boxes;
}

function boxAround(points: Point[], regionAngle: number, cellSize: number): Patch {
  let core = coreAround(points, nearest(longAxisOf(points), regionAngle));
  if (core.width < LEAST_LINE_ASPECT * core.height) core = coreAround(points, regionAngle);
  const [width, height] = [core.width + cellSize, core.height + cellSize];
  const margin = (UNSHRINK * width * height) / (width + height);
  return { ...core, width: width + margin, height: height + margin };
}

const coreAround = (points: Point[], angle: number): Patch =>
  patchOf(levelBounds(points, angle), angle);

function longAxisOf(points: Point[]): number {
  const meanX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
  const meanY = points.reduce((sum, { y }) => sum + y, 0) / points.length;
  let [spread, lean] = [0, 0];
  for (const { x, y } of points) {
    spread += (x - meanX) ** 2 - (y - meanY) ** 2;
    lean += 2 * (x - meanX) * (y - meanY);
  }
  return Math.atan2(lean, spread) / 2;
}

/** Of the two directions along an axis, the one nearer to `angle`. */
const nearest = (axis: number, angle: number): number =>
  axis + Math.round((angle - axis) / Math.PI) * Math.PI;

export const isLong = ({ width, height }: Patch): boolean => width > 2.2 * height;

/** The direction that most of the text runs in, or its opposite. */
export function textAxisOf(boxes: Patch[], near = 0): number {
  const lines = boxes.filter(isLong);
  const pull = (wave: (angle: number) => number): number =>
    lines.reduce((sum, box) => sum + area(box) * wave(2 * box.angle), 0);
  const rough = nearest(Math.atan2(pull(Math.sin), pull(Math.cos)) / 2, near);
  // Each line votes by its length, since a short one's direction is mostly noise.
  const votes = lines.flatMap((box) =>
    Array<number>(Math.round(box.width / box.height)).fill(nearest(box.angle, rough)),
  );
  return votes.length > 0 ? median(votes) : near;
}
