import { union } from '../geometry';
import type { Line, Rect } from '../types';
import { amountsIn, type Decimals } from './amounts';
import { signsIn } from './currency';
import { isPayment, isTotal, kindOf, lettersOf, namesTax, type Kind } from './labels';
import { isJustAbove, plain, textOf, type Row } from './rows';

/** A label and the amount after it. Either may be missing. */
export type Entry = {
  kind: Kind;
  letters: string;
  /** Without its sign. */
  cents: number | null;
  isNegative: boolean;
  /** Every amount after the label. More than one makes it a table's row. */
  columns: number[];
  confidence: number;
  row: Row;
  rowIndex: number;
  box: Rect;
};

export type Figure = Entry & { cents: number };

export const isFigure = (entry: Entry): entry is Figure => entry.cents !== null;

const SUGGESTIONS =
  /sugg?est|ggested|gratuityguide|tipguide|quickguide|convenience|tipcalc|addatip/;
const TAX_SUMMARY = /sum+[a-z]?ary|analysis|breakdown/;
const ROWS_IN_A_TABLE = 6;

export function entriesFor(rows: Row[], decimals: Decimals = 2): Entry[] {
  const read = (places: Decimals): Entry[] =>
    withoutLookalikes(withAmountsBelow(rows.flatMap((row, at) => entriesIn(row, at, places))));
  const entries = read(decimals === 0 ? 2 : decimals);
  // Amounts are whole where the currency has no cents, and on a taxi's "Total $45".
  const isWhole =
    decimals === 0
      ? !entries.some((entry) => isTotal(entry) && isFigure(entry))
      : !entries.some(isFigure) && rows.some(isWholeTotal);
  return isWhole ? read(0).filter((entry) => entry.kind !== 'other') : entries;
}

function isWholeTotal({ lines }: Row): boolean {
  const text = textOf(lines);
  const isTotalRow = isTotal({ kind: kindOf(lettersOf(plain(text))) });
  return isTotalRow && /\d/.test(text) && signsIn(text).length > 0;
}

function entriesIn(row: Row, rowIndex: number, decimals: Decimals): Entry[] {
  const entries: Entry[] = [];
  let label = '';
  let labelLines: Line[] = [];
  const add = (lines: Line[], amount: Partial<Entry>): void => {
    const letters = lettersOf(label);
    const none = { cents: null, isNegative: false, columns: [], confidence: 0 };
    const box = union(lines.map((line) => line.box));
    entries.push({ kind: kindOf(letters), letters, row, rowIndex, box, ...none, ...amount });
  };

  for (const line of row.lines) {
    const text = plain(line.text);
    let from = 0;
    for (const { cents, isNegative, start, end } of amountsIn(text, decimals)) {
      label += ` ${text.slice(from, start)}`;
      const last = entries.at(-1);
      if (last && lettersOf(label).length < 3) last.columns.push(cents);
      else {
        const { confidence } = line;
        add([...labelLines, line], { cents, isNegative, columns: [cents], confidence });
      }
      [label, labelLines, from] = ['', [], end];
    }
    label += ` ${text.slice(from)}`;
    if (from === 0) labelLines.push(line);
  }

  if (entries.length === 0) {
    // A handwritten point is often read as something else. Only arithmetic can vouch for this.
    const scrawl = /(?:^|[\s$])(\d{1,4})[:\-' ](\d\d)(?:\s|$)/.exec(label);
    const cents = Number(scrawl?.[1]) * 100 + Number(scrawl?.[2]);
    const isScrawled = scrawl && ['total', 'tip'].includes(kindOf(lettersOf(label)));
    add(row.lines, isScrawled ? { cents, columns: [cents] } : {});
  }
  return entries;
}

/** A total's amount may be printed under its label. */
function withAmountsBelow(entries: Entry[]): Entry[] {
  const takesNext = (entry?: Entry, next?: Entry): boolean =>
    entry?.cents === null &&
    (isTotal(entry) || entry.kind === 'payment') &&
    entry.row.lines.length === 1 &&
    next?.letters === '' &&
    next.columns.length === 1 &&
    next.row.page === entry.row.page &&
    isJustAbove(entry.box, next.box);

  return entries.flatMap((entry, index) => {
    const [previous, next] = [entries[index - 1], entries[index + 1]];
    if (takesNext(previous, entry)) return [];
    if (!next || !takesNext(entry, next)) return [entry];
    const { kind, letters } = entry;
    return [{ ...next, kind, letters, box: union([entry.box, next.box]) }];
  });
}

/** Suggested tips and tax tables have totals of their own. */
function withoutLookalikes(entries: Entry[]): Entry[] {
  const largestTotal = Math.max(0, ...entries.filter(isTotal).map(({ cents }) => cents ?? 0));
  let [suggestionsEnd, summaryEnd] = [-1, -1];
  let [lastTotal, tendered] = [0, 0];

  return entries.map((entry) => {
    const { kind, letters, cents, rowIndex } = entry;
    const text = plain(textOf(entry.row.lines));
    const hasHadTotal = lastTotal > 0;
    const hasRate = /\d ?%/.test(text);
    const isTable = new Set(entry.columns).size > 1;
    if (SUGGESTIONS.test(letters)) suggestionsEnd = rowIndex + ROWS_IN_A_TABLE;
    if (hasHadTotal && TAX_SUMMARY.test(letters)) summaryEnd = rowIndex + ROWS_IN_A_TABLE;
    if (isPayment(entry)) summaryEnd = -1;
    if (kind === 'cash' && hasHadTotal) tendered = cents ?? 0;

    const isTipHeading = cents === null && /tip.*total/.test(letters);
    const isSuggested =
      hasRate &&
      (rowIndex <= suggestionsEnd ||
        /=|\[/.test(text) ||
        /tip.*total/.test(text) ||
        (hasHadTotal && /total.*(?:tip|grat)/.test(text)) ||
        (kind === 'tip' && hasHadTotal && ratedTipsIn(entries) > 1));
    if (isTipHeading || (isSuggested && kind !== 'tax')) return { ...entry, kind: 'aside' };
    if (!isTotal(entry) || cents === null) return entry;

    // Some tills call the change a balance.
    if (kind === 'due' && hasHadTotal && tendered > cents && tendered > lastTotal) {
      return { ...entry, kind: 'change' };
    }
    // "Total includes 6% GST" can stand before the total, or before the tax.
    if (namesTax(letters) && cents < 0.3 * largestTotal) return { ...entry, kind: 'tax' };
    if (isTable || (rowIndex <= summaryEnd && kind === 'total')) return { ...entry, kind: 'table' };
    lastTotal = cents;
    return entry;
  });
}

const ratedTipsIn = (entries: Entry[]): number =>
  entries.filter(
    ({ kind, letters, row }) => (kind === 'tip' || !letters) && textOf(row.lines).includes('%'),
  ).length;
