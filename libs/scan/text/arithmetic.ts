import type { Figure } from './entries';
import { isPayment, isTotal } from './labels';

/** Any more terms, and some choice of them would add up to anything. */
const MOST_TERMS = 8;
/** Where the smallest coins are gone, cash is rounded by up to this many cents. */
export const CASH_ROUNDING = 5;

const isTerm = (figure: Figure): boolean =>
  figure.cents > 0 && !isTotal(figure) && !isPayment(figure) && figure.kind !== 'change';

function effectsOf({ kind, cents, isNegative }: Figure): number[] {
  if (kind === 'rounding') return [cents, -cents];
  return kind === 'discount' || isNegative ? [-cents] : [cents];
}

/** Whether `start` and some of the terms make `target`. A tax may be listed and then summed up. */
function reaches(start: number, figures: Figure[], target: number): boolean {
  const terms = figures.filter((figure) => isTerm(figure) && figure.kind !== 'aside');
  if (terms.length > MOST_TERMS || start === target || start === 0) return false;
  const sums = terms.reduce(
    (all, term) => [...all, ...all.flatMap((sum) => effectsOf(term).map((add) => sum + add))],
    [start],
  );
  return sums.includes(target);
}

/** Whether the later figure is the earlier one with the taxes, tips and so on between them. */
export function leadsTo(figures: Figure[], earlier: Figure, later: Figure): boolean {
  const [from, to] = [figures.indexOf(earlier), figures.indexOf(later)];
  return from < to && reaches(earlier.cents, figures.slice(from + 1, to), later.cents);
}

export function isSum(figures: Figure[], figure: Figure): boolean {
  const at = figures.indexOf(figure);
  const before = figures.slice(Math.max(0, at - MOST_TERMS), at);
  if (before.some((start) => !isPayment(start) && leadsTo(figures, start, figure))) return true;
  // An emailed receipt gives its total first, and the sum after it.
  const subtotal = figures.findIndex(({ kind }, index) => index > at && kind === 'subtotal');
  const terms = figures.slice(subtotal + 1, subtotal + 1 + MOST_TERMS);
  return subtotal >= 0 && reaches(figures[subtotal]!.cents, terms, figure.cents);
}

export const changeIn = (figures: Figure[]): number =>
  figures.find(({ kind }) => kind === 'change')?.cents ?? 0;

/** What may have been paid in all. A payment is often printed twice, and may be one of several. */
export function paidIn(figures: Figure[]): number[] {
  const payments = figures.filter(isPayment).flatMap(({ cents }) => (cents > 0 ? [cents] : []));
  const sumOf = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);
  const paid = [...payments, sumOf(payments), sumOf([...new Set(payments)])];
  return paid.map((cents) => cents - changeIn(figures)).filter((cents) => cents > 0);
}

/** The gross amounts that a tax table's rows give: net and tax, with or without their sum. */
export function grossesIn(figures: Figure[]): number[] {
  return figures.flatMap(({ columns }) => {
    const [largest = 0, second = 0, third = 0] = [...columns].sort((a, b) => b - a);
    if (columns.length === 2 && second > 0 && second < 0.3 * largest) return [largest + second];
    return third > 0 && largest === second + third ? [largest] : [];
  });
}
