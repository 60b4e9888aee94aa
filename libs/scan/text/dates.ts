import type { Day } from '@/libs/rules/model';

/** A date in a text. It has two readings when its day and month could be either way round. */
export type PrintedDate = {
  dayFirst: Day | null;
  monthFirst: Day | null;
  start: number;
  end: number;
};

const MONTHS = [
  'jan(?:uary|uari?|vier|v|eiro)?|ene(?:ro)?|gen(?:naio)?',
  'feb(?:ruary|ruari?|rero|braio)?|fev(?:rier|r|ereiro)?',
  'mar(?:ch|zo?|s|co)?|maart|mrt|mrz|mac',
  'apr(?:ile?)?|avr(?:il)?|abr(?:il)?',
  'mayo?|maio?|mei|mag(?:gio)?',
  'jun(?:e|io?|ho)?|juin|giu(?:gno)?',
  'ju[l1](?:y|io?|ho)?|juil(?:let)?|lug(?:lio)?',
  'aug(?:ust(?:us)?)?|aout|ago(?:sto)?',
  'sep(?:t(?:ember|embre|iembre)?)?|set(?:tembre|embro)?',
  '[o0][ck]t(?:ober|obre|ubre)?|ott(?:obre)?|out(?:ubro)?',
  'n[o0]v(?:ember|embre|iembre|embro)?',
  'de[cz](?:ember|embre|embro)?|dic(?:iembre|embre)?',
];
const MONTH = `(${MONTHS.join('|')})`;
const TIME = String.raw`(?:[01]?\d|2[0-3]):[0-5]\d`;
// The reader often drops the space between a date and its time.
const YEAR = String.raw`(20\d\d(?!:\d)|\d\d)(?=${TIME}|(?<=20\d\d)\d{3,4}:|(?!\d|:\d))`;
const START = String.raw`(?:(?<!\d)|(?<=:\d\d))`;
const GAP = String.raw`[ ,./\-']{0,3}`;

type Form = { pattern: string; read: (parts: string[]) => [Day | null, Day | null] };

const either = (day: Day | null): [Day | null, Day | null] => [day, day];
const monthOf = (name = ''): number =>
  MONTHS.findIndex((month) => new RegExp(`^(?:${month})$`).test(name)) + 1;

function inDigits([first, mark, second, year]: string[]): [Day | null, Day | null] {
  const [dayFirst, monthFirst] = [dayOf(year, second, first), dayOf(year, first, second)];
  // Those who write dates with points put the day first.
  return (mark === '.' || mark === ',') && dayFirst ? [dayFirst, null] : [dayFirst, monthFirst];
}

const FORMS: Form[] = [
  {
    pattern: String.raw`${START}(20\d\d) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?)(?=${TIME}|(?!\d))`,
    read: ([year, month, day]) => either(dayOf(year, month, day)),
  },
  {
    pattern: String.raw`${START}(?<!\d[./])(\d\d?) ?([/.]|,(?=\d\d\.\d\d)) ?(\d\d?) ?[/.,] ?${YEAR}(?![./]\d)`,
    read: inDigits,
  },
  { pattern: String.raw`${START}(?<!\d-)(\d\d?)(-)(\d\d?)-${YEAR}(?!-\d{3})`, read: inDigits },
  { pattern: String.raw`(\d\d)([/.])(\d\d)\2(?=20\d\d)${YEAR}`, read: inDigits },
  {
    pattern: String.raw`${START}(\d\d?)(?:st|nd|rd|th|er)?${GAP}(?:de ?)?${MONTH}${GAP}(?:de ?)?${YEAR}(?![ ,']{1,2}20\d\d|'\d)`,
    read: ([day, month, year]) => either(dayOf(year, monthOf(month), day)),
  },
  {
    pattern: String.raw`${MONTH}${GAP}(?!20\d\d(?!\d))(\d\d?)(?:st|nd|rd|th)?(?:[ ,./\-']{1,3}|(?<=\d\d))${YEAR}`,
    read: ([month, day, year]) => either(dayOf(year, monthOf(month), day)),
  },
];

type Digits = string | number | undefined;

function dayOf(year: Digits, month: Digits, day: Digits): Day | null {
  const date = new Date(Date.UTC(2000 + (Number(year) % 100), Number(month) - 1, Number(day)));
  const exists = date.getUTCMonth() === Number(month) - 1 && date.getUTCDate() === Number(day);
  return exists ? date.toISOString().slice(0, 10) : null;
}

/** Takes text that has been through `plain`. */
export function datesIn(text: string): PrintedDate[] {
  const dates: PrintedDate[] = [];
  for (const { pattern, read } of FORMS) {
    for (const match of text.matchAll(new RegExp(pattern, 'g'))) {
      const [start, end] = [match.index, match.index + match[0].length];
      const [dayFirst, monthFirst] = read(match.slice(1));
      const isNew = dates.every((other) => other.end <= start || other.start >= end);
      if (isNew && (dayFirst || monthFirst)) dates.push({ dayFirst, monthFirst, start, end });
    }
  }
  return dates.sort((a, b) => a.start - b.start);
}

export const hasTime = (text: string): boolean => new RegExp(TIME).test(text);
