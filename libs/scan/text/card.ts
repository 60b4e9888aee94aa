import { lettersOf, namesCard } from './labels';
import { plain, textOf, type Row } from './rows';

// The reader takes a row of stars for all sorts of things.
const MASKED = /(?:[x*#•●×米+]{2,} ?-? ?|\.{3,} ?(?=\d{4}$))(\d{4})(?![\d*]|[.,]\d| ?[x*]{2})/;
const NAMED =
  /(?:ending(?: ?(?:in|with))?|last ?(?:4|four)(?: ?digits)?|visa|mastercard|amex|discover)[ :#*.x(-]{0,6}(\d{4})(?!\d|[.,/]\d)/;
const ANOTHER_NUMBER =
  /member|loyal|reward|gift|bonus|payback|frequent|miles|merch|term|^[mt]id|iban|kto|konto|phone|auth|order|ticket/;

/** Null when the receipt names no card, or more than one. */
export function cardLastFourOf(rows: Row[]): string | null {
  const texts = rows.map(({ lines }) => plain(textOf(lines)));
  const found = texts.flatMap((text, index) => {
    const match = NAMED.exec(text) ?? MASKED.exec(text);
    if (!match || ANOTHER_NUMBER.test(lettersOf(text.slice(0, match.index)))) return [];
    const isFullMask = /(?:[x*#] ?){11}[x*#] ?\d{4}/.test(text);
    const near = texts.slice(Math.max(0, index - 2), index + 3).map(lettersOf);
    return isFullMask || near.some((each) => namesCard(each) || /acct/.test(each))
      ? [match[1]]
      : [];
  });
  return new Set(found).size === 1 ? (found[0] ?? null) : null;
}
