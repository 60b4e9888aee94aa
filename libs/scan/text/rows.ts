import { bottom, centre, median, overlap } from '../geometry';
import type { Line, Rect } from '../types';

type Placed = Pick<Line, 'box' | 'slope'>;

/** Lines that are printed side by side, from top to bottom and then from left to right. */
export function rowsOf<Item extends Placed>(items: Item[]): Item[][] {
  const middle = median(items.map(({ box }) => centre(box).x));
  const slopes = paperSlopesOf(items);
  const placed = items.map((item, index) => {
    const { x, y } = centre(item.box);
    return { item, level: y + (middle - x) * slopes[index]! };
  });
  type Row = typeof placed;

  const pairs = placed
    .flatMap((a, index) => placed.slice(index + 1).map((b) => ({ a, b })))
    .map(({ a, b }) => {
      const height = (a.item.box.height + b.item.box.height) / 2;
      return { a, b, apart: Math.abs(a.level - b.level) / height };
    })
    .filter(({ apart }) => apart < 0.6)
    .sort((first, second) => first.apart - second.apart);

  // The best-aligned pairs join first, and a row never holds one line above another.
  const rowOf = new Map(placed.map((each) => [each, [each]]));
  const canJoin = (one: Row, other: Row): boolean =>
    one.every((a) => other.every((b) => !areStacked(a.item, b.item)));
  for (const { a, b } of pairs) {
    const [one, other] = [rowOf.get(a)!, rowOf.get(b)!];
    if (one === other || !canJoin(one, other)) continue;
    const joined = [...one, ...other];
    joined.forEach((each) => rowOf.set(each, joined));
  }

  const meanLevel = (row: Row): number =>
    row.reduce((sum, { level }) => sum + level, 0) / row.length;
  return [...new Set(rowOf.values())]
    .sort((a, b) => meanLevel(a) - meanLevel(b))
    .map((row) => row.map(({ item }) => item).sort((a, b) => a.box.x - b.box.x));
}

/** Paper curls and a camera leans, so the slope is found afresh at each line. */
export function paperSlopesOf(items: Placed[]): number[] {
  const bySlope = items.filter(({ slope }) => slope !== undefined);
  bySlope.sort((a, b) => a.slope! - b.slope!);
  return items.map((item) => slopeNear(item, bySlope));
}

/** The median of the slopes, in which a line weighs more the longer and the nearer it is. */
function slopeNear({ box }: Placed, bySlope: Placed[]): number {
  const weights = bySlope.map((other) => {
    const rowsAway = (centre(other.box).y - centre(box).y) / box.height;
    return other.box.width ** 1.5 / (4 + rowsAway ** 2);
  });
  let rest = weights.reduce((sum, weight) => sum + weight, 0) / 2;
  return bySlope.find((_other, index) => (rest -= weights[index]!) <= 0)?.slope ?? 0;
}

const areStacked = ({ box: a }: Placed, { box: b }: Placed): boolean =>
  overlap(a, b).width > 0.5 * Math.min(a.width, b.width);

/** Lines between them may have been left unread, so following in a list does not tell. */
export const isJustAbove = (upper: Rect, lower: Rect): boolean =>
  lower.y - bottom(upper) < Math.max(upper.height, lower.height);

export const textOf = (row: Line[]): string => row.map(({ text }) => text).join('  ');

/** Lower case, without accents, and with the reader's full-width punctuation made plain. */
export const plain = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[。·]/g, '.')
    .replace(/[—–−]/g, '-')
    .toLowerCase();

export type Row = { page: number; lines: Line[] };

export const rowsOfPages = (pages: Line[][]): Row[] =>
  pages.flatMap((all, page) => rowsOf(all).map((lines) => ({ page, lines })));
