import { amountsIn, hasAmount } from '../text/amounts';
import { cardLastFourOf } from '../text/card';
import { signsIn } from '../text/currency';
import { datesIn, hasTime } from '../text/dates';
import { isJourney, mentionsIn, type Mention } from '../text/day';
import { isFigure } from '../text/entries';
import { isTotal, lettersOf, namesCard } from '../text/labels';
import { merchantOf, ROWS_IN_THE_HEAD, startsAddress } from '../text/merchant';
import { placeOf } from '../text/place';
import { plain } from '../text/rows';
import { totalOf, type Candidate } from '../text/total';
import type { Line } from '../types';
import { Page } from './page';
import type { Spot } from './spots';

/** Lengths are in line heights. */
const LONGEST_TIP_LINE = 4.5;
const LONGEST_AMOUNT = 4.5;
const SHORTEST_DATE = 2.8;
const ROWS_OF_A_CARD_SLIP = 10;
const MOST_ROWS_OF_TOTALS = 12;
/** In the order of the search, past the head, the foot and the first eight rows of items. */
const FARTHEST_DATE = 24;

const HINT_OF_A_DATE = /\d[:.,]\d\d[:.,]\d|\d\/\d+\/|201\d|202\d|dat[eu]/;

export type Needed = {
  lines: Line[];
  /** The reader's usual confidence. */
  clarity: number;
  hasTotal: boolean;
};

/** Reads the total's block, the name, the date and the card, and leaves out items and small talk. */
export async function readNeededLines(spots: Spot[]): Promise<Needed> {
  const page = new Page(spots);
  await readName(page);
  const totalRow = await readTotal(page);
  await readDate(page, totalRow);
  await readCard(page, totalRow);
  await readPlace(page);
  const hasTotal = totalRow < page.layout.length;
  return { lines: page.rows.flatMap(({ lines }) => lines), clarity: page.clarity, hasTotal };
}

async function readName(page: Page): Promise<void> {
  let nameHeight = 0;
  for (const row of page.layout.slice(0, ROWS_IN_THE_HEAD)) {
    const height = Math.max(...row.map(({ box }) => box.height));
    if (height <= 1.4 * nameHeight) continue;
    const text = await page.read(row);
    if (startsAddress(text)) return;
    // The name is shown as it is read, so it is worth its spaces and every letter.
    const isCutShort = row.some(({ length }) => text.length < length);
    const isRough = isCutShort || page.confidenceOf(row) < 0.8 || /\S{15}|[a-z][A-Z]/.test(text);
    if (isRough && /\p{L}{2}/u.test(text)) await page.study(row);
    if (nameHeight === 0 && merchantOf(page.rows)) nameHeight = height;
  }
}

const isBorneOut = (total: Candidate | null): boolean => total !== null && total.support >= 2;

/** The sure total, or one that is borne out, since reading the items will not lift its doubt. */
function totalOn(page: Page): Candidate | null {
  const { sure, candidates } = totalOf(page.entries);
  return sure ?? candidates.find((each) => isTotal(each.figure) && isBorneOut(each)) ?? null;
}

/** Returns the total's row, or the number of rows when there is none. */
async function readTotal(page: Page): Promise<number> {
  await readPricesUpwards(page);
  const totalRow = totalOn(page)?.figure.rowIndex ?? Infinity;
  // Anything below the total could overrule it, unless it is prose at the foot of the receipt.
  for (const [index, row] of page.layout.entries()) {
    const mayOverrule = index === totalRow + 1 || row[0]!.length < LONGEST_TIP_LINE;
    if (index > totalRow && mayOverrule) await page.read([row[0]!, ...row.slice(-1)]);
  }

  if (!totalOn(page)) await page.read(page.layout.flat());
  if (!isBorneOut(totalOf(page.entries).sure)) {
    const labelled = page.entries.filter(({ kind }) => kind !== 'other' && kind !== 'aside');
    const rows = labelled.filter((entry) => isFigure(entry) || isTotal(entry));
    for (const { rowIndex } of rows.slice(0, MOST_ROWS_OF_TOTALS)) {
      await page.study(page.layout[rowIndex]?.slice(-1));
    }
  }
  return totalOn(page)?.figure.rowIndex ?? page.layout.length;
}

/** Goes up from the foot until it has passed the total's block. */
async function readPricesUpwards(page: Page): Promise<void> {
  let itemsPassed = 0;
  for (const [index, row] of [...page.layout.entries()].reverse()) {
    const price = page.priceIn(row);
    if (!price) continue;
    const skimmed = await page.read([price], price.length < LONGEST_AMOUNT ? 'skimPrice' : 'skim');
    const mayBeMisread = !hasAmount(skimmed) && /^\W*\d[\d\W]{1,6}$/.test(skimmed);
    const [amount] = amountsIn(plain(mayBeMisread ? await page.study([price]) : skimmed));
    if (!amount?.cents) continue;
    // The columns of a tax table matter only in its row of totals.
    const label = lettersOf(plain(await page.read(row.slice(0, 1))));
    if (row.length < 3 || label.length > 3) await page.read(row);

    const kind = page.entries.findLast(({ rowIndex }) => rowIndex === index)?.kind;
    itemsPassed = kind === 'other' ? itemsPassed + 1 : 0;
    const total = totalOn(page);
    if (!total || !isTotal(total.figure)) continue;
    const isSettled = totalOf(page.entries).sure ? isBorneOut(total) : kind === 'subtotal';
    if (isSettled || itemsPassed >= 3) return;
  }
}

/** The date is nearly always just above the items or below the total, and seldom among them. */
async function readDate(page: Page, totalRow: number): Promise<void> {
  const { layout } = page;
  const hasColumns = (row: Spot[], index: number): boolean =>
    index > 2 && row.length > 1 && page.priceIn(row) !== undefined;
  const firstColumns = Math.max(0, layout.findIndex(hasColumns));
  const distanceOf = (index: number): number => {
    if (index <= firstColumns) return firstColumns - index;
    if (index < totalRow) return (index - firstColumns) * (index - firstColumns > 4 ? 3 : 1.2);
    // Tills that write a decimal comma print the date at the foot.
    const fromEnds = Math.min(index - totalRow, layout.length - index) / 2;
    return /\d,\d\d\b/.test(page.text) ? fromEnds - 5 : fromEnds + 3;
  };

  for (const index of [...layout.keys()].sort((a, b) => distanceOf(a) - distanceOf(b))) {
    const enough = isJourney(plain(page.text)) ? 4 : 1;
    if (mentionsIn(page.rows).some(({ points }) => points >= enough)) return;
    if (enough === 1 && distanceOf(index) > FARTHEST_DATE) return;
    const row = layout[index]!;
    const price = enough === 1 && row.length > 1 && page.priceIn(row);
    if (price && hasAmount(await page.read([price]))) continue;
    const long = row.filter(({ length }) => length > SHORTEST_DATE);
    let text = plain(await page.read(long));
    if (datesIn(text).length === 0 && HINT_OF_A_DATE.test(text)) {
      text = plain(await page.study(long));
    }
    if (datesIn(text).length === 0) continue;
    // Its label is beside it or over it, and may say that it is some other date.
    if (!hasTime(await page.read(row))) await page.read(layout[index - 1]);
  }
}

async function readCard(page: Page, totalRow: number): Promise<void> {
  if (page.entries.some(({ kind, cents }) => kind === 'change' && cents)) return;
  const below = page.layout.slice(totalRow + 1, totalRow + 1 + ROWS_OF_A_CARD_SLIP);
  const above = page.layout.slice(Math.max(0, totalRow - 2), totalRow).reverse();
  for (const row of [...below, ...above]) {
    if (!page.entries.some(({ letters }) => namesCard(letters))) return;
    if (cardLastFourOf(page.rows)) return;
    await page.read(row.filter((spot) => spot.length > SHORTEST_DATE));
  }
}

const isAmbiguous = ({ dayFirst, monthFirst }: Mention): boolean =>
  dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;

/** The address tells the currency when no sign does, and which way round a date such as 3/4 is. */
async function readPlace(page: Page): Promise<void> {
  const isPlain = signsIn(page.text).some(({ currencies }) => currencies.length === 1);
  if (isPlain && !mentionsIn(page.rows).some(isAmbiguous)) return;
  for (const index of [2, 3, 1, 4]) {
    if (placeOf(page.text)) return;
    await page.read(page.layout[index]);
  }
}
