import { clamp, type Patch } from '../geometry';
import type { Line, Models, Pixels } from '../types';
import { samplePlanes } from './sample';

export const LINE_HEIGHT = 48;
const STEP = 8;
const LONGEST_LINE = 1_600;

export type Text = Pick<Line, 'text' | 'confidence'> & { meanConfidence: number };

/** Reads one line, stretched or squeezed to about `wantedWidth`. */
export async function recogniseLine(
  pixels: Pixels,
  models: Models,
  box: Patch,
  wantedWidth: number,
  height = LINE_HEIGHT,
): Promise<Text> {
  const width = clamp(Math.ceil(wantedWidth / STEP) * STEP, 4 * STEP, LONGEST_LINE);
  const size = { width, height };
  const chances = await models.recognise(samplePlanes(pixels, box, size), size);
  return decode(chances, models.alphabet);
}

/** The likeliest entry at each step. A repeat counts once, unless a blank comes between. */
function decode(chances: Float32Array, alphabet: string[]): Text {
  const characters: { character: string; chance: number }[] = [];
  let previous = 0;
  for (let start = 0; start < chances.length; start += alphabet.length) {
    let best = 0;
    let chance = chances[start]!;
    // The chances add up to 1, so nothing can beat a half.
    for (let entry = 1; entry < alphabet.length && chance <= 0.5; entry++) {
      if (chances[start + entry]! <= chance) continue;
      best = entry;
      chance = chances[start + entry]!;
    }
    const last = characters.at(-1);
    if (best !== 0 && best !== previous) characters.push({ character: alphabet[best]!, chance });
    else if (best !== 0 && last) last.chance = Math.max(last.chance, chance);
    previous = best;
  }

  const text = characters.map(({ character }) => character).join('');
  const weighed = characters
    .filter(({ character }) => /[\p{L}\d]/u.test(character))
    .map(({ chance }) => chance);
  return {
    text: text.normalize('NFKC').trim(),
    confidence: weighed.length > 0 ? Math.min(...weighed) : 0,
    meanConfidence: weighed.reduce((sum, chance) => sum + chance, 0) / (weighed.length || 1),
  };
}
