import { clamp, pointIn, type Patch } from '../geometry';
import type { Pixels } from '../types';
import { sampleGreen } from './sample';

const ROWS = 32;
const STRIPS = 8;
/** How far a line's ends may lie from where the detector put them, in rows. */
const MOST_DROP = 6;
/** A row with less than this share of the busiest row's strokes is outside the letters. */
const BUSY = 0.25;

/** A box's height, in heights of its letters. */
const WITH_MARGINS = 1.5;

/** `printHeight` is about that of a capital letter. */
export type TextBox = Patch & { printHeight: number };

/** The detector sees a small picture, so its boxes are loose. This finds the letters within one. */
export function fitted(pixels: Pixels, box: Patch): TextBox {
  const strips = strokesByStrip(pixels, box);
  function profileAt(drop: number): number[] {
    const profile = Array<number>(ROWS).fill(0);
    for (let index = 0; index < STRIPS; index++) {
      const strip = strips[index]!;
      for (let row = 0; row < ROWS; row++) {
        const at = Math.min(ROWS - 1.001, Math.max(0, row + drop * ((index + 0.5) / STRIPS - 0.5)));
        const past = at - (at | 0);
        profile[row]! += strip[at | 0]! * (1 - past) + strip[(at | 0) + 1]! * past;
      }
    }
    return profile;
  }

  const level = profileAt(0);
  let best = { drop: 0, profile: level, crispness: crispnessOf(level) };
  for (let drop = -MOST_DROP; drop <= MOST_DROP && box.width > 2 * box.height; drop += 0.5) {
    const profile = profileAt(drop);
    const crispness = crispnessOf(profile);
    if (crispness > best.crispness) best = { drop, profile, crispness };
  }

  const [top, bottom] = busyRowsOf(best.profile);
  const rowHeight = box.height / ROWS;
  const printHeight = (bottom - top) * rowHeight;
  return {
    ...box,
    ...pointIn(box, { x: 0, y: ((top + bottom - ROWS) / 2) * rowHeight }),
    angle: box.angle + Math.atan((best.drop * rowHeight) / box.width),
    height: WITH_MARGINS * printHeight,
    printHeight,
  };
}

const crispnessOf = (profile: number[]): number =>
  profile.slice(3).reduce((sum, value, row) => sum + (value - profile[row]!) ** 2, 0);

/** How much upright stroke each row holds. Rules and underlines hold none, and any colours do. */
function strokesByStrip(pixels: Pixels, box: Patch): Float32Array[] {
  const width = STRIPS * clamp(Math.round((box.width / box.height) * 2), 2, 40);
  const green = sampleGreen(pixels, box, { width, height: ROWS });
  const strips = Array.from({ length: STRIPS }, () => new Float32Array(ROWS));
  for (let row = 0; row < ROWS; row++) {
    for (let column = 1; column < width; column++) {
      const at = row * width + column;
      strips[Math.floor((column * STRIPS) / width)]![row]! += Math.abs(green[at]! - green[at - 1]!);
    }
  }
  return strips;
}

function busyRowsOf(profile: number[]): [number, number] {
  const middle = profile.slice(ROWS / 4, (3 * ROWS) / 4);
  const [least, most] = [Math.min(...profile), Math.max(...middle)];
  const isBusy = (row: number): boolean => (profile[row] ?? 0) > least + BUSY * (most - least);
  let top = ROWS / 4 + middle.indexOf(most);
  let bottom = top + 1;
  while (isBusy(top - 1)) top--;
  while (isBusy(bottom)) bottom++;
  // Too thin to be letters, so the detector's word stands.
  return bottom - top < ROWS / 4 ? [ROWS / 5, (4 * ROWS) / 5] : [top, bottom];
}
