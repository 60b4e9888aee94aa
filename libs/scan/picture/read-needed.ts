import { centre, median, right, union } from '../geometry';
import { hasAmount } from '../text/amounts';
import { cardLastFourOf } from '../text/card';
import { signsIn } from '../text/currency';
import { datesIn } from '../text/dates';
import { isJourney, mentionsIn } from '../text/day';
import { entriesFor, isFigure } from '../text/entries';
import { isTotal, namesCard } from '../text/labels';
import { merchantOf, ROWS_IN_THE_HEAD } from '../text/merchant';
import { placeOf } from '../text/place';
import { plain, rowsOf, textOf, type Row } from '../text/rows';
import { totalOf } from '../text/total';
import type { Line } from '../types';
import type { Text } from './recognise';
import type { Spot } from './spots';

/** Lengths are in line heights. */
const LONGEST_AMOUNT = 6;
const LONGEST_TIP_LINE = 4.5;
const SHORTEST_DATE = 2.5;
/** A tax code or a speck. */
const STRAY_LENGTH = 1.15;
const CLEAR = 0.9;
const ROWS_OF_A_CARD_SLIP = 10;

/** Reads the total's block, the name, the date and the card, and leaves out items and small talk. */
export async function readNeededLines(spots: Spot[]): Promise<{ lines: Line[]; clarity: number }> {
  const page = new Page(spots);
  await readHead(page);
  const totalRow = await readTotal(page);
  await readDate(page, totalRow);
  await readCard(page, totalRow);
  await readPlace(page);
  return { lines: page.rows.flatMap(({ lines }) => lines), clarity: page.clarity };
}

class Page {
  readonly layout: Spot[][];
  private readonly texts = new Map<Spot, Text>();
  private readonly studied = new Set<Spot>();
  private readonly middle: number;

  constructor(spots: Spot[]) {
    this.layout = rowsOf(spots.filter(({ length }) => length > STRAY_LENGTH));
    this.middle = centre(union(spots.map(({ box }) => box))).x;
  }

  /** What has been read, with an empty row wherever nothing has. */
  get rows(): Row[] {
    const lineOf = (spot: Spot): Line[] => {
      const { text = '', confidence = 0 } = this.texts.get(spot) ?? {};
      return text ? [{ text, confidence, box: spot.box, slope: spot.slope }] : [];
    };
    return this.layout.map((row) => ({ page: 0, lines: row.flatMap(lineOf) }));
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
    return last && last.length < LONGEST_AMOUNT && right(last.box) > this.middle ? last : undefined;
  }

  async study(spot: Spot): Promise<string> {
    if (!this.studied.has(spot)) {
      this.studied.add(spot);
      const [first, second] = [this.texts.get(spot), await spot.study()];
      const keepsFirst =
        first && first.confidence > second.confidence && first.text.length >= second.text.length;
      this.texts.set(spot, keepsFirst ? first : second);
    }
    return this.texts.get(spot)?.text ?? '';
  }

  /** Skims, and studies a line whose digits matter and were not clear. */
  async read(spots: Spot[] = []): Promise<void> {
    for (const spot of spots.filter((each) => !this.texts.has(each))) {
      const skimmed = await spot.skim();
      this.texts.set(spot, skimmed);
      const matters = /\d[.,/-]\d\d?(?:[./-]|\b)|\d:\d\d|[x*]{3}\d/i.test(skimmed.text);
      if (matters && skimmed.confidence < CLEAR) await this.study(spot);
    }
  }
}

async function readHead(page: Page): Promise<void> {
  const head = page.layout.slice(0, ROWS_IN_THE_HEAD);
  const heightOf = (row: Spot[]): number => Math.max(...row.map(({ box }) => box.height));
  let nameHeight = 0;
  for (const row of head) {
    if (heightOf(row) <= 1.4 * nameHeight) continue;
    await page.read(row);
    if (nameHeight === 0 && merchantOf(page.rows)) nameHeight = heightOf(row);
  }
}

/** Goes up from the last price until it has passed the total's block. Returns the total's row. */
async function readTotal(page: Page): Promise<number> {
  const verdict = (): ReturnType<typeof totalOf> => totalOf(entriesFor(page.rows));
  let lastPriced = -1;
  let itemsPassed = 0;
  for (const [index, row] of [...page.layout.entries()].reverse()) {
    const price = page.priceIn(row);
    if (!price || !/\d/.test(row.length > 1 ? await page.study(price) : await skim(price)))
      continue;
    if (!hasAmount(textOf(page.rows[index]!.lines)) && row.length === 1) continue;
    await page.read(row);
    const here = entriesFor(page.rows).findLast(({ rowIndex }) => rowIndex === index);
    if (!here || !isFigure(here)) continue;
    lastPriced = Math.max(lastPriced, index);
    itemsPassed = here.kind === 'other' ? itemsPassed + 1 : 0;

    const { sure } = verdict();
    if (!sure || !isTotal(sure.figure) || index >= sure.figure.rowIndex) continue;
    const isBorneOut = sure.support >= 2;
    if (isBorneOut ? here.kind === 'subtotal' || itemsPassed >= 1 : itemsPassed >= 3) break;
  }

  const totalRow = verdict().sure?.figure.rowIndex ?? -1;
  // Anything below the total could overrule it, unless it is prose at the foot of the receipt.
  for (const [index, row] of page.layout.entries()) {
    const mayOverrule =
      index <= lastPriced + 1 || row.length > 1 || row[0]!.length < LONGEST_TIP_LINE;
    if (totalRow >= 0 && index > totalRow && mayOverrule) await page.read(row);
  }
  if (!verdict().sure) await page.read(page.layout.flat());
  return verdict().sure?.figure.rowIndex ?? page.layout.length;

  async function skim(spot: Spot): Promise<string> {
    await page.read([spot]);
    return page.text;
  }
}

/** The date is nearly always just above the items or below the total, and seldom among them. */
async function readDate(page: Page, totalRow: number): Promise<void> {
  const { layout } = page;
  const isItem = (index: number): boolean =>
    layout[index]!.length > 1 && page.priceIn(layout[index]!) !== undefined;
  const firstColumns = Math.max(
    0,
    layout.findIndex((_row, at) => at > 2 && isItem(at)),
  );
  const distanceOf = (index: number): number => {
    if (index > totalRow) return 2 + Math.min(index - totalRow, layout.length - index) / 2;
    return index < firstColumns ? firstColumns - index : (index - firstColumns) * 0.9;
  };
  const order = [...layout.keys()].sort((a, b) => distanceOf(a) - distanceOf(b));

  for (const index of order) {
    const enough = isJourney(plain(page.text)) ? 4 : 1;
    if (mentionsIn(page.rows).some(({ points }) => points >= enough)) return;
    const row = layout[index]!;
    await page.read(row.filter(({ length }) => length > SHORTEST_DATE));
    if (datesIn(plain(textOf(page.rows[index]!.lines))).length === 0) continue;
    // Its label is beside it or over it, and may say that it is some other date.
    await page.read(row);
    if (!/\d:\d\d/.test(textOf(page.rows[index]!.lines))) await page.read(layout[index - 1]);
  }
}

async function readCard(page: Page, totalRow: number): Promise<void> {
  const paysCash = entriesFor(page.rows).some(({ kind, cents }) => kind === 'change' && cents);
  const isNamed = (): boolean => entriesFor(page.rows).some(({ letters }) => namesCard(letters));
  if (paysCash) return;
  await page.read(page.layout[totalRow + 1]);
  const below = page.layout.slice(totalRow + 1, totalRow + 1 + ROWS_OF_A_CARD_SLIP);
  const above = page.layout.slice(Math.max(0, totalRow - ROWS_OF_A_CARD_SLIP), totalRow).reverse();
  for (const row of [...below, ...above]) {
    if (!isNamed() || cardLastFourOf(page.rows)) return;
    await page.read(row);
  }
}

/** The address tells the currency when no sign does, and which way round a date such as 3/4 is. */
async function readPlace(page: Page): Promise<void> {
  const isAmbiguous = ({ dayFirst, monthFirst }: ReturnType<typeof mentionsIn>[number]): boolean =>
    dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
  const isPlain = signsIn(page.text).some(({ currencies }) => currencies.length === 1);
  if (isPlain && !mentionsIn(page.rows).some(isAmbiguous)) return;
  for (const index of [2, 3, 1, 4, 0]) {
    if (placeOf(page.text)) return;
    await page.read(page.layout[index]);
  }
}
