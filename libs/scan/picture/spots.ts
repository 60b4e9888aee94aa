import { clamp, fractionOf, quantile, turned, type Patch } from '../geometry';
import type { Line, Models, Pixels, Rect, Size } from '../types';
import { LINE_HEIGHT, recogniseLine, type Text } from './recognise';

/** The room that a character gets in the reader's input. Narrower ones start to go missing. */
const ROOM = {
  skim: { width: 13, height: 32 },
  // A low line takes two thirds of the time, but now and then loses a short number's last digit.
  skimPrice: { width: 13, height: LINE_HEIGHT },
  study: { width: 19, height: LINE_HEIGHT },
};
/** In line heights, until a receipt's own print has been measured. */
const USUAL_PITCH = 0.4;
const NARROWEST_PITCH = 0.24;

export type Way = keyof typeof ROOM;
export type Reader = Record<Way, (box: Patch) => Promise<Text>>;

/** A line that has been found, and can be read if it is wanted. */
export type Spot = Pick<Line, 'box' | 'slope'> & {
  /** Its width in heights, which is what reading it costs. */
  length: number;
  read(way: Way): Promise<Text>;
};

/** Reading takes time by the width, so lines are squeezed as far as this receipt's print allows. */
export function readerOf(pixels: Pixels, models: Models): Reader {
  const measured: { pitch: number; height: number }[] = [];

  /** Tall print is often no wider than the rest, but small print is narrower. */
  function pitchOf({ height }: Patch): number {
    if (measured.length < 3) return USUAL_PITCH * height;
    const narrow = (values: number[]): number => quantile(values, 0.35);
    const usual = narrow(measured.map(({ pitch }) => pitch));
    const inHeights = narrow(measured.map((each) => each.pitch / each.height));
    return clamp(usual, NARROWEST_PITCH * height, 1.1 * inHeights * height);
  }

  async function read(box: Patch, character: Size): Promise<Text> {
    const pitch = pitchOf(box);
    const width = (box.width / pitch) * character.width;
    const text = await recogniseLine(pixels, models, box, width, character.height);
    const { length } = text.text;
    const { height } = box;
    if (length >= 5 && text.confidence > 0.7)
      measured.push({ pitch: box.width / (length + 1), height });
    // A garbled line may have been squeezed too far, as after a heading in wide letters.
    else if (length >= 3 && text.meanConfidence < 0.8 && pitch > USUAL_PITCH * height) {
      measured.push({ pitch: 0.9 * USUAL_PITCH * height, height });
    }
    return text;
  }

  function once(character: Size): Reader['skim'] {
    const texts = new Map<Patch, Text>();
    return async (box) => {
      const text = texts.get(box) ?? (await read(box, character));
      texts.set(box, text);
      return text;
    };
  }

  return { skim: once(ROOM.skim), skimPrice: once(ROOM.skimPrice), study: once(ROOM.study) };
}

/** `canvas` is where the crop's canvas lies, once the picture is turned to level `angle`. */
export function spotOf(patch: Patch, reader: Reader, angle: number, canvas: Rect): Spot {
  const { x, y } = turned(patch, -angle);
  const { width, height } = patch;
  const hasDirection = width > 2.2 * height;
  return {
    box: fractionOf(canvas, { x: x - width / 2, y: y - height / 2, width, height }),
    ...(hasDirection && { slope: (Math.tan(patch.angle - angle) * canvas.width) / canvas.height }),
    length: width / height,
    read: (way) => reader[way](patch),
  };
}
