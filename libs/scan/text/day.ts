import type { Day } from '@/libs/rules/model';

import { overlap } from '../geometry';
import type { ReadOptions } from '../types';
import { hasAmount } from './amounts';
import { datesIn, hasTime, type PrintedDate } from './dates';
import { kindOf, lettersOf } from './labels';
import { isJustAbove, plain, textOf, type Row } from './rows';

const NOT_THE_PURCHASE = new RegExp(
  'return|refund|exchange|expir|^exp$|valid|until|(?<!drive)thru|before|due|warrant|birth|since|deliver|offer' +
    '|redeem|(?<!fri)ends|^by$|umtausch|ruckgabe|gultig|(?<!i)bis(?:zum)?$|fallig|jusqu|echeance|valable|hasta' +
    '|vencim|devoluc|entro|scadenza|geldig|ruilen|verval|validade|arriv|checkin|anreise|ankunft' +
    '|llegada|aankomst|chegada|entry|^enter|einfahrt|^in$|^from$|travel|flight|^board',
);
const THE_PURCHASE = new RegExp(
  'issue|purchase|paid|payment|invoice|receipt|transaction|book|order|sale|bill|rechnung|beleg|kauf' +
    '|ausstell|achat|factur|fattur|factuur|fatura|emis|compra|acquisto|aankoop',
);
/** A stay or a hire is paid for when it ends. */
const THE_END = /depart|checkout|abreise|salida|partenza|vertrek|saida|exit|ausfahrt|^out$|dropoff/;
const ANY_DATE = /date|datum|fecha|data|tarikh/;
// A bar sells flights too, and a taxi has passengers.
const FLIGHT =
  /airline|airways|itinerary|boarding|e-?ticket|(?:flight|flug|vuelo|vlucht)\W{0,3}(?:[a-z]{2} ?)?\d{2,4}(?![\d.,])|passenger[^]*flight/;
const STAY = /hotel|folio|\barrival|check-?in\b|nights?\b|anreise/;

const READABLE = 0.45;
/** In days. */
const RECENT = 45;
const PLAUSIBLE = 120;
const OLDEST = 15 * 365;

/** `points` say how likely it is to be the day of purchase. Below 0, it is not. */
export type Mention = PrintedDate & { points: number };

export const isJourney = (text: string): boolean => FLIGHT.test(text) || STAY.test(text);

export function mentionsIn(rows: Row[]): Mention[] {
  const isFlight = FLIGHT.test(plain(rows.map(({ lines }) => textOf(lines)).join('\n')));
  return rows.flatMap(({ lines }, index) => {
    const rowText = plain(textOf(lines));
    return lines.flatMap((line, place) => {
      if (line.confidence < READABLE) return [];
      const text = plain(line.text);
      const left = plain(lines[place - 1]?.text ?? '');
      const over = rows[index - 1]?.lines.find(
        ({ box }) => overlap(box, line.box).width > 0 && isJustAbove(box, line.box),
      );
      const above = over && !/\d\d[/.:-]\d/.test(over.text) ? lettersOf(plain(over.text)) : '';

      return datesIn(text).map((date, order, dates) => {
        const own = lettersOf(text.slice(dates[order - 1]?.end ?? 0, date.start));
        const beside = own || (datesIn(left).length === 0 ? lettersOf(left) : '');
        const isTimed = hasTime(rowText);
        // A heading or a wrapped sentence labels a date that stands alone under it.
        const label = beside || (isTimed && !isFlight ? '' : above);
        return { ...date, points: pointsFor(label, rowText, isFlight) };
      });
    });
  });
}

function pointsFor(label: string, rowText: string, isFlight: boolean): number {
  if (NOT_THE_PURCHASE.test(label)) return -1;
  if (THE_END.test(label)) return isFlight ? -1 : 3;
  const timed = hasTime(rowText) ? 1 : 0;
  if (THE_PURCHASE.test(label)) return 4;
  if (hasAmount(rowText) && !timed) return kindOf(lettersOf(rowText)) === 'payment' ? 3 : 0;
  if (isFlight) return ANY_DATE.test(label) && !timed && !/[a-z]{2} ?\d{3}/.test(rowText) ? 1 : -1;
  return 1 + timed + (ANY_DATE.test(label) ? 1 : 0);
}

/** `placeOrder` is whether the month comes first where the receipt was printed, if that is known. */
export function dayOfPurchase(
  rows: Row[],
  placeOrder: boolean | undefined,
  options: ReadOptions,
): Day | null {
  const mentions = mentionsIn(rows);
  const clue = orderShownBy(mentions) ?? placeOrder;
  const dated = mentions.flatMap((mention) => {
    const day = mention.points > 0 ? settle(mention, clue, options) : null;
    return day ? [{ day, points: mention.points }] : [];
  });
  const most = Math.max(...dated.map(({ points }) => points));
  const days = dated.flatMap(({ day, points }) => (points === most ? [day] : [])).sort();
  const [first, last] = [days[0], days.at(-1)];
  // A bill may be opened before midnight and closed after it.
  return first && last && daysBetween(first, last) <= 1 ? last : null;
}

/** One date that can be read only one way shows how the till writes them all. */
function orderShownBy(dates: PrintedDate[]): boolean | undefined {
  const isMonthFirst = dates.some(({ dayFirst }) => !dayFirst);
  const isDayFirst = dates.some(({ monthFirst }) => !monthFirst);
  return isMonthFirst === isDayFirst ? undefined : isMonthFirst;
}

const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / 86_400_000;

function settle(date: PrintedDate, clue: boolean | undefined, options: ReadOptions): Day | null {
  const within = (day: Day | null, most: number): Day | null => {
    const age = day ? daysBetween(day, options.today) : -1;
    return age >= 0 && age <= most ? day : null;
  };
  if (!date.dayFirst || !date.monthFirst || date.dayFirst === date.monthFirst) {
    return within(date.dayFirst ?? date.monthFirst, OLDEST);
  }
  const [usual, other] =
    (clue ?? options.monthFirst)
      ? [date.monthFirst, date.dayFirst]
      : [date.dayFirst, date.monthFirst];
  if (clue !== undefined) return within(usual, OLDEST);
  // The region says little about a receipt from a trip, so a far likelier reading overrules it.
  const fallback = within(other, PLAUSIBLE) ? null : within(usual, OLDEST);
  return within(usual, PLAUSIBLE) ?? within(other, RECENT) ?? fallback;
}
