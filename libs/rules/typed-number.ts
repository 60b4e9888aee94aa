import type { Checked } from './refusal';

const NOT_A_NUMBER = 'This is not a number. Use digits, such as 45 or 45.50.';
const LONGEST_INPUT = 40;

// Thousands in threes, or in the Indian manner (1,23,456), with one mark throughout.
const WHOLE = /^(?:\d*|[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*|[1-9]\d?(?:,\d{2})+,\d{3})$/;
const ONE_MARK_THREE_DIGITS = /^([1-9]\d{0,2})[.,](\d{3})$/;

/** Number pads follow the phone's language, so digits may be Arabic, Persian or full-width. */
const toPlainCharacters = (text: string): string =>
  text
    .replace(/[٠-٩۰-۹０-９]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[٫．]/g, '.')
    .replace(/[٬’]/g, "'")
    .replace(/，/g, ',')
    .replace(/\s+/g, ' ')
    .trim();

/** Reads a typed amount or quantity as a whole, positive number of hundredths. */
export function parseHundredths(typed: string): Checked<number> {
  const text = toPlainCharacters(typed);
  if (text.length > LONGEST_INPUT || !/\d/.test(text)) return { error: NOT_A_NUMBER };
  if (/^[-−–]/.test(text)) return { error: 'It must be greater than 0.' };

  const ambiguous = ONE_MARK_THREE_DIGITS.exec(text);
  if (ambiguous) {
    const asThousands = `${ambiguous[1]}${ambiguous[2]}`;
    return {
      error: `${text} is ambiguous: thousands or three decimals? Type ${asThousands}, or use at most two decimals.`,
    };
  }

  const parts = splitAtDecimalMark(text);
  if (!parts) return { error: NOT_A_NUMBER };
  if (parts.decimals.length > 2) return { error: 'Use at most two decimals.' };

  const value = Number(parts.whole.replace(/\D/g, '') + parts.decimals.padEnd(2, '0'));
  return value > 0 ? { value } : { error: 'It must be greater than 0.' };
}

function splitAtDecimalMark(text: string): { whole: string; decimals: string } | null {
  if (WHOLE.test(text)) return { whole: text, decimals: '' };
  const [, whole = '', mark, decimals = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  return mark && WHOLE.test(whole) && !whole.includes(mark) ? { whole, decimals } : null;
}
