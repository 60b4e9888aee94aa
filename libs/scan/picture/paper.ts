import { cornersOf, median, pointIn, type Patch, type Point } from '../geometry';
import { flood } from './flood';
import type { Ground } from './ground';

/** Light that changes by more than this share within three cells is an edge. */
const EDGE = 0.1;
/** The share of its brightness that paper keeps in a deep shadow. */
const SHADOW = 0.3;
/** Of the paper's brightness, for a table that has another colour too. */
const DARK_TABLE = 0.5;
const FAINT_INK = 0.17;
const STRONG_INK = 0.35;
/** Ink differs from its ground by more than a sensor's noise. */
const NOISE = 22;
const SAME_WARMTH = 0.12;
const NEARLY_AS_BRIGHT = 0.8;
/** In cells. */
const SMALLEST_SLIP = 400;
const WIDEST_FOLD = 8;

/** Points, in the picture's pixels, whose bounds in any direction hold what each is named for. */
export type Outlines = { paper: Point[]; ink: Point[]; allButDarkTable: Point[] };

/**
 * The paper is whatever the text lies on, as far as an edge. On a pale table there may be none, so
 * the ink is found too: any mark on that paper, and any strong one on what might also be paper.
 */
export function outlinesOf(ground: Ground, text: Patch[]): Outlines {
  const { light, dimmest, brightest, warmth } = ground;
  const seeds = text.length > 0 ? text.flatMap((box) => cellsAlong(ground, box)) : marksOf(ground);
  const paperLight = median(seeds.map((cell) => light[cell]!));
  const paperWarmth = median(seeds.map((cell) => warmth[cell]!));

  const isSmooth = (cell: number): boolean =>
    dimmest[cell]! > SHADOW * paperLight && dimmest[cell]! > (1 - EDGE) * brightest[cell]!;
  const hasItsColour = (cell: number): boolean =>
    Math.abs(warmth[cell]! - paperWarmth) < SAME_WARMTH;
  const isAsBright = (cell: number): boolean => light[cell]! > NEARLY_AS_BRIGHT * paperLight;
  const onPaper = new Uint8Array(light.length);
  const paper = flood(ground, seeds, onPaper, isSmooth);

  // A second slip is as bright as the first. A part behind a fold or a hard shadow is next to it.
  const mayBePaper = new Uint8Array(light.length);
  for (const cells of patchesOf(ground, (cell) => !onPaper[cell] && isSmooth(cell))) {
    const isMostly = (test: (cell: number) => boolean): boolean =>
      cells.filter(test).length > cells.length / 2;
    const adjoins = (): boolean =>
      cells.length < paper.length && cells.some((cell) => isNear(ground, onPaper, cell));
    if (cells.length < SMALLEST_SLIP || !isMostly(hasItsColour)) continue;
    if (isMostly(isAsBright) || adjoins()) cells.forEach((cell) => (mayBePaper[cell] = 1));
  }

  const isInk = (cell: number): boolean => {
    if (!onPaper[cell]) return mayBePaper[cell] === 1 && isDarkerBy(ground, cell, STRONG_INK);
    // Where an edge is too soft to see, the paper runs on into the table and its grain.
    return isDarkerBy(ground, cell, isAsBright(cell) ? FAINT_INK : STRONG_INK);
  };
  const strokes = patchesOf(ground, isInk).filter(
    (cells) => cells.length >= (cells.some((cell) => onPaper[cell] && isAsBright(cell)) ? 4 : 10),
  );
  // A solid logo or a QR code is too broad for a stroke, and shows as a hole in the paper.
  const holes = patchesOf(ground, (cell) => !onPaper[cell]).filter(
    (cells) =>
      !cells.some((cell) => isAtBorder(ground, cell)) &&
      cells.some((cell) => light[cell]! < (1 - STRONG_INK) * paperLight),
  );

  const mayBeLitPaper = (cell: number): boolean =>
    light[cell]! > (hasItsColour(cell) ? SHADOW : DARK_TABLE) * paperLight;

  return {
    allButDarkTable: outlineOf(ground, [...light.keys()].filter(mayBeLitPaper)),
    paper: outlineOf(ground, paper),
    ink: [...outlineOf(ground, [...strokes, ...holes].flat()), ...text.flatMap(cornersOf)],
  };
}

const isDarkerBy = ({ dimmest, darkest }: Ground, cell: number, share: number): boolean =>
  dimmest[cell]! - darkest[cell]! > Math.max(NOISE, share * dimmest[cell]!);

/** Where print too small to be seen as text would be: marks on the brighter part of the picture. */
function marksOf(ground: Ground): number[] {
  const brightest = ground.light.reduce((most, light) => Math.max(most, light), 0);
  return [...ground.light.keys()].filter(
    (cell) => ground.dimmest[cell]! > 0.6 * brightest && isDarkerBy(ground, cell, FAINT_INK),
  );
}

function cellsAlong({ width, height, cellSize }: Ground, box: Patch): number[] {
  const cells: number[] = [];
  for (let along = -box.width / 2; along < box.width / 2; along += cellSize) {
    const { x, y } = pointIn(box, { x: along, y: 0 });
    const [column, row] = [Math.floor(x / cellSize), Math.floor(y / cellSize)];
    if (column >= 0 && column < width && row >= 0 && row < height) cells.push(row * width + column);
  }
  return cells;
}

function patchesOf(ground: Ground, belongs: (cell: number) => boolean): number[][] {
  const seen = new Uint8Array(ground.light.length);
  const patches: number[][] = [];
  for (let cell = 0; cell < seen.length; cell++) {
    if (!seen[cell] && belongs(cell)) patches.push(flood(ground, [cell], seen, belongs));
  }
  return patches;
}

const isNear = ({ width }: Ground, region: Uint8Array, cell: number): boolean =>
  [1, -1, width, -width].some((step) => region[cell + step * WIDEST_FOLD] === 1);

const isAtBorder = ({ width, height }: Ground, cell: number): boolean =>
  cell < width || cell >= width * (height - 1) || (cell + 1) % width <= 1;

/** The outer ends of each row of cells. */
function outlineOf({ width, cellSize }: Ground, cells: number[]): Point[] {
  const firsts: number[] = [];
  const lasts: number[] = [];
  for (const cell of cells) {
    const row = Math.floor(cell / width);
    firsts[row] = Math.min(firsts[row] ?? width, cell % width);
    lasts[row] = Math.max(lasts[row] ?? 0, (cell % width) + 1);
  }
  return firsts.flatMap((first, row) =>
    [first, lasts[row]!].map((column) => ({ x: column * cellSize, y: (row + 0.5) * cellSize })),
  );
}
