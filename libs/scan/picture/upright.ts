import { turned, type Patch } from '../geometry';
import { isLong } from './detect';
import type { Text } from './recognise';

const MOST_PROBES = 6;
const FIRST_PROBES = 4;
/** Letters read clearly. Digits do not count, since most read as well upside down. */
const CLEAR_LEAD = 9;
const FEWEST_CHARACTERS = 6;
/** A line that is upside down seldom reads as so many clear letters. */
const SURELY_WORDS = 6;
const LETTERS = /\p{L}/gu;

export const flipped = <Box extends Patch>(box: Box): Box => ({
  ...box,
  angle: box.angle + Math.PI,
});

const clearCount = ({ text, meanConfidence }: Text, characters: RegExp): number =>
  meanConfidence > 0.85 ? (text.match(characters)?.length ?? 0) : 0;

/** Which way up the boxes read, or null when they hold nothing that can be read. */
export async function wayUpOf(
  boxes: Patch[],
  angle: number,
  skim: (box: Patch) => Promise<Text>,
): Promise<'upright' | 'flipped' | null> {
  // The top lines go first, because they are wanted anyway for the merchant's name.
  const lines = boxes.filter(isLong).sort((a, b) => turned(a, -angle).y - turned(b, -angle).y);
  const tallest = lines.reduce((best, box) => (box.height > best.height ? box : best));
  const spread = lines.filter((_box, index) => index % Math.ceil(lines.length / MOST_PROBES) === 0);
  const probes = new Set([...lines.slice(0, 2), tallest, ...spread]);

  // Most photos are upright, and words read clearly show it without turning any line over.
  let lettersInWords = 0;
  for (const box of [...probes].slice(0, FIRST_PROBES)) {
    const letters = clearCount(await skim(box), LETTERS);
    if (letters >= SURELY_WORDS) lettersInWords += letters;
    if (lettersInWords >= CLEAR_LEAD) return 'upright';
  }

  let [lead, characters] = [0, 0];
  for (const box of probes) {
    const upright = await skim(box);
    const letters = clearCount(upright, LETTERS);
    const turnedOver = letters >= SURELY_WORDS ? null : await skim(flipped(box));
    lead += letters - (turnedOver ? clearCount(turnedOver, LETTERS) : 0);
    characters += Math.max(...[upright, turnedOver ?? upright].map((at) => clearCount(at, /\w/g)));
    if (Math.abs(lead) >= CLEAR_LEAD) break;
  }
  if (characters < FEWEST_CHARACTERS) return null;
  return lead < -3 ? 'flipped' : 'upright';
}
