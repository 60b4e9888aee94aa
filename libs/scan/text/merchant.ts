import { union } from '../geometry';
import { hasAmount } from './amounts';
import { datesIn } from './dates';
import { plain, type Row } from './rows';

export const ROWS_IN_THE_HEAD = 6;
const READABLE = 0.6;
const LONGEST_NAME = 60;

const GREETING =
  /^(?:welcome ?to|thank ?you ?for ?\w+ ?(?:at|with)|willkommen ?(?:bei|im)|bienvenue ?(?:chez|a))\s*/i;
const NOT_A_NAME = new RegExp(
  String.raw`^(?:tax ?|simplified ?tax ?|sales ?|official ?|your ?|e-?ticket ?)?(?:invoice|receipt)` +
    String.raw`|^(?:eur$|station|guest|customer|merchant|order|table|check|server|cashier|date|page|tel|phone|fax)\b` +
    String.raw`|^(?:welcome|thank|dine[ -]?in|take ?out|to ?go|copy|reprint|duplicate|cash ?(?:bill|sale))` +
    String.raw`|^(?:rechnung|quittung|kassenbon|kundenbeleg|factur|fattura|ricevuta|recibo|your ?guest)` +
    // The tray that a bill comes on advertises a card.
    String.raw`|\b(?:discover|visa|mastercard|american ?express)\b` +
    String.raw`|reprint|www\.|http|@|\d{4}|^\d{3}`,
);
const ADDRESS = new RegExp(
  String.raw`^\d{2,5} ?[a-z].*(?:st|ave|rd|blvd|street|road|hwy|way|dr|drive|place|lane)\b` +
    String.raw`|(?:str|stra[sb]+e|weg|platz)\.? ?\d|^(?:no|lot)[ .:]*\d|jalan|[a-z], ?[a-z]{2} ?\d{5}` +
    String.raw`|^\(?\d{3}\W{1,2}\d{3}-\d{4}|^\d{5} [a-z]|^(?:tel|phone)\b`,
);
const COMPANY_FORM = /^(?:sdn\.? ?bhd|trading|enterprise|restaurant|gmbh|ltd|llc|inc)\b/i;

/** The name comes before the address, so nothing from there on is taken for it. */
export const startsAddress = (text: string): boolean => ADDRESS.test(plain(text));

/** The name that heads the first page: the first line that could be one, unless another is larger. */
export function merchantOf(rows: Row[]): string | null {
  const head = rows
    .filter(({ page }) => page === 0)
    .slice(0, ROWS_IN_THE_HEAD)
    .map(({ lines }) => {
      // A heading such as "Invoice" may stand across the page from the name.
      const kept = lines.filter(
        ({ text, confidence }) => confidence >= READABLE && !NOT_A_NAME.test(nameIn(plain(text))),
      );
      const isPriced = lines.some(({ text }) => hasAmount(text) || datesIn(plain(text)).length > 0);
      const name = nameIn(kept.map(({ text }) => text).join(' '));
      return {
        name,
        isPriced,
        isAddress: startsAddress(lines[0]?.text ?? ''),
        height: union(kept.map(({ box }) => box)).height,
      };
    });

  const end = head.findIndex(
    ({ isPriced, isAddress }, index) => isAddress || (isPriced && index > 0),
  );
  const names = head
    .slice(0, end < 0 ? undefined : end)
    .filter(({ name, isPriced }) => !isPriced && couldBeName(name));
  const chosen = names.find(({ height }) => height > 1.4 * names[0]!.height) ?? names[0];
  if (!chosen) return null;
  const next = head[head.indexOf(chosen) + 1]?.name ?? '';
  return COMPANY_FORM.test(next) ? `${chosen.name} ${next}` : chosen.name;
}

const nameIn = (text: string): string =>
  text.replace(/^[^\p{L}\d]+|[^\p{L}\d.)]+$/gu, '').replace(GREETING, '');

function couldBeName(name: string): boolean {
  const letters = name.match(/\p{L}/gu)?.length ?? 0;
  return letters >= 3 && letters > 0.6 * name.length && name.length <= LONGEST_NAME;
}
