import { median, quantile, quantiles, type Patch } from '../geometry';
import type { Pixels } from '../types';
import { isLong } from './detect';
import { sampleGreen } from './sample';

const ROWS = 24;
const LINES_LOOKED_AT = 9;

/** How the print looks, whatever it says. Brightness runs from 0 to 1. */
export type Print = {
  brightness: number;
  isLightOnDark: boolean;
  /** The steepest step between neighbouring samples, as a share of the contrast. */
  sharpness: number;
};

export function printOf(pixels: Pixels, boxes: Patch[]): Print {
  const lines = boxes.filter(isLong);
  const every = Math.ceil(lines.length / LINES_LOOKED_AT);
  const looks = lines.filter((_box, index) => index % every === 0).map((box) => look(pixels, box));
  return {
    brightness: median(looks.map(({ brightness }) => brightness)),
    isLightOnDark: looks.filter(({ isLightOnDark }) => isLightOnDark).length > 0.7 * looks.length,
    sharpness: median(looks.map(({ sharpness }) => sharpness)),
  };
}

function look(pixels: Pixels, box: Patch): Print {
  const width = Math.min(5 * ROWS, Math.round((box.width / box.height) * ROWS));
  const patch = { ...box, width: (width / ROWS) * box.height };
  const green = sampleGreen(pixels, patch, { width, height: ROWS }).map((value) => (value + 1) / 2);
  const [dark = 0, usual = 0, bright = 0] = quantiles(green, [0.02, 0.5, 0.98]);
  const steepest = (apart: number): number =>
    quantile(
      green.slice(apart).map((value, at) => Math.abs(value - green[at]!)),
      0.98,
    );
  return {
    brightness: bright,
    isLightOnDark: bright - usual > 2 * (usual - dark),
    // A shaken camera blurs in one direction only.
    sharpness: Math.min(steepest(1), steepest(width)) / (bright - dark || 1),
  };
}
