import { plain } from './rows';

/** `start` and `end` are places in the text. */
export type Amount = { cents: number; isNegative: boolean; start: number; end: number };

const NOT_MONEY = String.raw`(?! ?(?:%|(?:uhr|am|pm|kg|gal|km|mi|miles|ltr?|kwh|hrs?)\b))`;
const ALONE_BEFORE = String.raw`(?<!\d|\d[.,/:])`;
const ALONE_AFTER = String.raw`(?!\d|[.,/:]\d)${NOT_MONEY}`;
const GROUPED = String.raw`[1-9]\d{0,2}(?:[.,'’]\d{3})+`;
// A space groups thousands only where the comma is the decimal mark: "2 100.00" is two at 100.
const SPACED = String.raw`[1-9]\d{0,2}(?: \d{3})+(?=,)`;
const WHOLE_PART = String.raw`${ALONE_BEFORE}(${GROUPED}|${SPACED}|\d{1,7}|(?<![a-z.]))`;

const PATTERNS = {
  // The reader mixes up the comma and the point, so only the count of digits tells what one means.
  2: String.raw`${WHOLE_PART}(?:[.,]|(?<=\d)(?:[.,] | [.,]))(\d\d)${ALONE_AFTER}`,
  3: String.raw`${WHOLE_PART}[.,](\d\d)0?${ALONE_AFTER}`,
  0: String.raw`${ALONE_BEFORE}(?<!\d-|#)(${GROUPED}|\d{1,7})(?:[.,](00))?${ALONE_AFTER}(?!-\d)`,
};

export type Decimals = keyof typeof PATTERNS;

/** Takes text that has been through `plain`. */
export function amountsIn(text: string, decimals: Decimals = 2): Amount[] {
  const mended = text.replace(/(?<=[\d$]|rm|\d[.,])o(?=[.,]?[\do]|\b)|\bo(?=[.,]\d)/g, '0');
  return [...mended.matchAll(new RegExp(PATTERNS[decimals], 'g'))].map((match) => {
    const [start, end] = [match.index, match.index + match[0].length];
    const isNegative =
      /(?<!-)-(?:[$£€¥]|rm)?$/.test(text.slice(0, start)) || /^ ?cr\b|^-$/.test(text.slice(end));
    const cents = Number(match[1]?.replace(/\D/g, '')) * 100 + Number(match[2] ?? 0);
    return { cents, isNegative, start, end };
  });
}

export const hasAmount = (text: string): boolean => amountsIn(plain(text)).length > 0;
