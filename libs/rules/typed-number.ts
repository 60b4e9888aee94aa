import type { Checked } from './refusal';
import type { Region } from './region';

/** What settles how a number is meant. `decimals` is how many its currency has. */
export type NumberContext = { region: Region; decimals: number };

const LONGEST_INPUT = 40;

// Thousands in threes, or in the Indian manner (1,23,456), with one mark throughout.
const WHOLE = /^(?:\d*|[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*|[1-9]\d?(?:,\d{2})+,\d{3})$/;
const ONE_MARK_THREE_DIGITS = /^([1-9]\d{0,2})([.,])(\d{3})$/;

type Parts = { whole: string; decimals: string };

/** Keyboards follow the phone's language, so digits and signs may be Arabic, Persian or full-width. */
export const toPlainCharacters = (text: string): string =>
  text
    .replace(/[\uff01-\uff5e\uffe0-\uffe6]/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[٬’]/g, "'")
    .replace(/[−–—]/g, '-')
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

export const isNegative = (typed: string): boolean =>
  /^\D*-.*\d|^\(.*\d.*\)$|\d-$/.test(toPlainCharacters(typed));

/** Reads a typed amount or quantity as a whole, positive number of hundredths. */
export function parseHundredths(typed: string, context: NumberContext): Checked<number> {
  if (isNegative(typed)) return { error: 'It must be greater than 0.' };
  // `45,-` is how much of Europe writes 45,00.
  const text = toPlainCharacters(typed).replace(/([.,])--?$/, '$1');
  const read = text.length <= LONGEST_INPUT && /\d/.test(text) && readParts(text, context);
  if (!read) {
    const example = context.decimals === 0 ? '1500' : `45 or 45${context.region.decimalMark}50`;
    return { error: `This is not a number. Use digits, such as ${example}.` };
  }
  if (read.error !== undefined) return read;

  const decimals = read.value.decimals.replace(/0+$/, '');
  if (context.decimals === 0 && decimals !== '') {
    return { error: 'This currency has no decimals. Enter a whole amount.' };
  }
  if (decimals.length > 2) return { error: 'Use at most two decimals. Round it if it has more.' };
  const value = Number(read.value.whole.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return value > 0 ? { value } : { error: 'It must be greater than 0.' };
}

function readParts(text: string, context: NumberContext): Checked<Parts> | null {
  if (ONE_MARK_THREE_DIGITS.test(text)) return settleThousandsOrDecimals(text, context);
  if (WHOLE.test(text)) return { value: { whole: text, decimals: '' } };
  const [, whole = '', mark, decimals = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  // `1,0000` is more likely ten thousand with a misplaced mark than one with four decimals.
  if (mark === context.region.groupMark && decimals.length > 2) return null;
  return mark && WHOLE.test(whole) && !whole.includes(mark) ? { value: { whole, decimals } } : null;
}

/** `1,500` is thousands where the currency or the region says so, and decimals where both do. */
function settleThousandsOrDecimals(text: string, context: NumberContext): Checked<Parts> {
  const { region, decimals: currencyDecimals } = context;
  const [, whole = '', mark, digits = ''] = ONE_MARK_THREE_DIGITS.exec(text) ?? [];
  if (currencyDecimals === 0 || (currencyDecimals === 2 && mark === region.groupMark)) {
    return { value: { whole: text, decimals: '' } };
  }
  if (currencyDecimals > 2 && mark === region.decimalMark) {
    return { value: { whole, decimals: digits } };
  }
  const asDecimals = digits.endsWith('0')
    ? whole + region.decimalMark + digits.slice(0, 2)
    : 'round it to two decimals';
  return {
    error: `${text} is ambiguous: thousands or three decimals? Type ${whole}${digits}, or ${asDecimals}.`,
  };
}
