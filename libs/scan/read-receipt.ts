import { cardLastFourOf } from './text/card';
import { currencyOf, decimalsOf } from './text/currency';
import { dayOfPurchase } from './text/day';
import { entriesFor, isFigure, type Figure } from './text/entries';
import { merchantOf } from './text/merchant';
import { placeOf } from './text/place';
import { rowsOfPages, textOf } from './text/rows';
import { totalOf } from './text/total';
import type { Line, PrintedAmount, Reading, ReadOptions } from './types';

const MOST_LIKELY_AMOUNTS = 3;

const NOTHING: Reading = {
  total: null,
  likelyAmounts: [],
  foreignCurrency: null,
  day: null,
  merchant: null,
  cardLastFour: null,
  words: [],
};

const printed = ({ cents, row, box }: Figure): PrintedAmount => ({ cents, page: row.page, box });

/** What the pages of one expense say, in the order in which they were attached. */
export function readReceipt(pages: Line[][], options: ReadOptions): Reading {
  const rows = rowsOfPages(pages);
  const text = rows.flatMap(({ lines }) => lines.map((line) => line.text)).join('\n');
  const place = placeOf(text);
  const overall = currencyOf('', text, place)?.currencies ?? [options.currency];
  const likeliest = overall.includes(options.currency) ? options.currency : overall[0]!;
  const entries = entriesFor(rows, decimalsOf(likeliest));
  if (!entries.some(isFigure)) return NOTHING;

  const { sure, candidates } = totalOf(entries);
  const likely = candidates.map(({ figure }) => figure);
  const currency = currencyOf(textOf(likely[0]?.row.lines ?? []), text, place);
  const isForeign = currency !== null && !currency.currencies.includes(options.currency);
  // A device's region tells how dates are written at home, and a foreign currency may tell better.
  const order = place?.monthFirst ?? (currency && orderWhereUsed(currency.name)) ?? undefined;
  return {
    total: sure && !isForeign ? printed(sure.figure) : null,
    likelyAmounts: sure || isForeign ? [] : likely.slice(0, MOST_LIKELY_AMOUNTS).map(printed),
    foreignCurrency: isForeign ? currency.name : null,
    day: dayOfPurchase(rows, order, options),
    merchant: merchantOf(rows),
    cardLastFour: cardLastFourOf(rows),
    words: [...new Set(text.toLowerCase().match(/\p{L}{3,}/gu))],
  };
}

const orderWhereUsed = (currency: string): false | undefined =>
  /EUR|GBP|CHF|MYR|SGD|AUD|NZD|INR|BRL|MXN/.test(currency) ? false : undefined;
