import { centre, median, right, union } from '../geometry';
import { entriesFor, type Entry } from '../text/entries';
import { rowsOf, textOf, type Row } from '../text/rows';
import type { Line } from '../types';
import type { Text } from './recognise';
import type { Spot } from './spots';

/** Lengths are in line heights. */
const LONGEST_PRICE = 7;
/** A tax code or a speck. */
const STRAY_LENGTH = 1.2;
const CLEAR = 0.8;
const DIGITS_THAT_MATTER = /\d[.,]\d\d?(?!\d)|\d\/\d|\d:\d\d|[x*]{3}\d|\d-[a-z\d]{2,3}-\d|20[12]\d/i;

/** The lines that were found, in rows, and what has been read of them so far. */
export class Page {
  readonly layout: Spot[][];
  private readonly texts = new Map<Spot, Text>();
  private readonly studied = new Set<Spot>();
  private readonly middle: number;

  constructor(spots: Spot[]) {
    const usualHeight = median(spots.map(({ box }) => box.height));
    const isStray = ({ length, box }: Spot): boolean =>
      length * Math.max(1, box.height / usualHeight) < STRAY_LENGTH;
    this.layout = rowsOf(spots.filter((spot) => !isStray(spot)));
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

  /** The short line that ends a row on the right, where a price would be. */
  priceIn(row: Spot[]): Spot | undefined {
    const last = row.at(-1);
    return last && last.length < LONGEST_PRICE && right(last.box) > this.middle ? last : undefined;
  }

  /** Skims, and goes on to study a line whose digits matter and were not clear. */
  async read(spots: Spot[] = []): Promise<string> {
    for (const spot of spots) {
      if (this.texts.has(spot)) continue;
      const skimmed = await spot.skim();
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
      const [first, second] = [this.texts.get(spot), await spot.study()];
      const keepsFirst =
        first && first.confidence > second.confidence && first.text.length >= second.text.length;
      this.texts.set(spot, keepsFirst ? first : second);
    }
    return textOf(this.linesOf(spots));
  }

  private linesOf(spots: Spot[]): Line[] {
    return spots.flatMap((spot) => {
      const { text = '', confidence = 0 } = this.texts.get(spot) ?? {};
      const { box, slope } = spot;
      return text ? [{ text, confidence, box, ...(slope !== undefined && { slope }) }] : [];
    });
  }
}
