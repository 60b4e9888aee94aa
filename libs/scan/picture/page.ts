import { centre, median, right, union } from '../geometry';
import { entriesFor, type Entry } from '../text/entries';
import { paperSlopesOf, rowsOf, textOf, type Row } from '../text/rows';
import type { Line } from '../types';
import type { Text } from './recognise';
import type { Spot, Way } from './spots';

/** Lengths are in line heights. */
const LONGEST_PRICE = 7;
/** A tax code or a speck. */
const STRAY_LENGTH = 1.2;
/** Of the usual line's height: a row of dashes. */
const RULE_HEIGHT = 0.45;
const CLEAR = 0.8;
const DIGITS_THAT_MATTER = /\d[.,]\d\d?(?!\d)|\d\/\d|[x*]{3}\d|\d-[a-z\d]{2,3}-\d|20[12]\d/i;

/** The lines that were found, in rows, and what has been read of them so far. */
export class Page {
  readonly layout: Spot[][];
  private readonly texts = new Map<Spot, Text>();
  private readonly studied = new Set<Spot>();
  private readonly middle: number;

  constructor(spots: Spot[]) {
    const usualHeight = median(spots.map(({ box }) => box.height));
    const isStray = ({ length, box }: Spot): boolean =>
      box.height < RULE_HEIGHT * usualHeight ||
      length * Math.max(1, box.height / usualHeight) < STRAY_LENGTH;
    const kept = spots.filter((spot) => !isStray(spot));
    // The few lines that get read must fall into the same rows without the others.
    const slopes = paperSlopesOf(kept);
    this.layout = rowsOf(kept.map((spot, index) => ({ ...spot, slope: slopes[index] })));
    this.middle = centre(union(spots.map(({ box }) => box))).x;
  }

  /** One for each row of the layout, empty where nothing has been read. */
  get rows(): Row[] {
    return this.layout.map((row) => ({ page: 0, lines: this.linesOf(row) }));
  }

  get entries(): Entry[] {
    return entriesFor(this.rows);
  }

  get text(): string {
    return [...this.texts.values()].map(({ text }) => text).join('\n');
  }

  get clarity(): number {
    return median([...this.texts.values()].map(({ meanConfidence }) => meanConfidence));
  }

  confidenceOf(spots: Spot[]): number {
    return Math.min(...this.linesOf(spots).map(({ confidence }) => confidence));
  }

  /** The short line that ends a row on the right, where a price would be. */
  priceIn(row: Spot[]): Spot | undefined {
    const last = row.at(-1);
    return last && last.length < LONGEST_PRICE && right(last.box) > this.middle ? last : undefined;
  }

  /** Skims, and goes on to study a line whose digits matter and were not clear. */
  async read(spots: Spot[] = [], way: Way = 'skim'): Promise<string> {
    for (const spot of spots) {
      if (this.texts.has(spot)) continue;
      const skimmed = await spot.read(way);
      this.texts.set(spot, skimmed);
      if (skimmed.confidence < CLEAR && DIGITS_THAT_MATTER.test(skimmed.text)) {
        await this.study([spot]);
      }
    }
    return textOf(this.linesOf(spots));
  }

  async study(spots: Spot[] = []): Promise<string> {
    for (const spot of spots.filter((each) => !this.studied.has(each))) {
      this.studied.add(spot);
      const [first, second] = [this.texts.get(spot), await spot.read('study')];
      const keepsFirst =
        first && first.confidence > second.confidence && first.text.length >= second.text.length;
      this.texts.set(spot, keepsFirst ? first : second);
    }
    return textOf(this.linesOf(spots));
  }

  private linesOf(spots: Spot[]): Line[] {
    return spots.flatMap((spot) => {
      const { text = '', confidence = 0 } = this.texts.get(spot) ?? {};
      return text ? [{ text, confidence, box: spot.box, slope: spot.slope || 0 }] : [];
    });
  }
}
