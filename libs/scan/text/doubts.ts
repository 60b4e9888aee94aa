import { CASH_ROUNDING, changeIn, paidIn } from './arithmetic';
import { isFigure, type Entry, type Figure } from './entries';
import { isPayment, isTotal } from './labels';
import { textOf } from './rows';
import type { Candidate } from './total';

/** How sure the reader must be of an amount that nothing else bears out. */
const CLEARLY_READ = 0.85;
/** A tip, or a tax and a service charge together, add no more than this share. */
const MOST_ADDED = 0.6;
const ROWS_NEAR = 3;

type Case = Candidate & { standing: Figure[]; before: Entry[]; after: Entry[]; figures: Figure[] };

/** Whether anything on the receipt speaks against the best candidate. */
export function isInDoubt(best: Candidate, standing: Figure[], entries: Entry[]): boolean {
  const { rowIndex } = best.figure;
  const facts = {
    ...best,
    standing,
    before: entries.filter((entry) => entry.rowIndex < rowIndex),
    after: entries.filter((entry) => entry.rowIndex > rowIndex),
    figures: entries.filter(isFigure),
  };
  const doubts = [isRefund, hasAnotherTotal, mayHaveTip, hasLargerNote, wasPaidOtherwise, isShaky];
  return doubts.some((doubt) => doubt(facts));
}

const isRefund = ({ figure }: Case): boolean => figure.isNegative && isTotal(figure);

/** A share of a split bill, a second receipt, or a total whose tip could not be read. */
function hasAnotherTotal({ figure, standing, support }: Case): boolean {
  return standing.some(
    (other) =>
      (isTotal(other) &&
        Math.abs(other.cents - figure.cents) >= CASH_ROUNDING &&
        (other.rowIndex > figure.rowIndex
          ? other.cents > figure.cents || support < 4
          : other.cents > figure.cents && support < 2)) ||
      (isTotal(other) && other.rowIndex > figure.rowIndex && isShareOf(figure, other)),
  );
}

const isShareOf = (whole: Figure, share: Figure): boolean =>
  [2, 3, 4].some((people) => Math.abs(share.cents * people - whole.cents) < people);

/** A tip below the total, or the lines for writing one and a new total by hand. */
function mayHaveTip({ figure, before, after }: Case): boolean {
  const isCounted = (tip: Entry): boolean =>
    /incl|inkl|compris/.test(tip.letters) ||
    before.some(({ kind, cents }) => kind === tip.kind && cents === tip.cents) ||
    after.some(({ kind, cents }) => kind === 'subtotal' && cents! < figure.cents);

  return after.some((entry, index) => {
    const isShort = entry.letters.length <= 14;
    if (entry.kind === 'tip' && entry.cents !== null) return entry.cents > 0 && !isCounted(entry);
    const isScrawled = entry.cents === null && /\d(?![\d. ]*%)/.test(textOf(entry.row.lines));
    if (entry.kind !== 'tip') return entry.letters === 'total' && isScrawled && index < ROWS_NEAR;
    const newTotal = after.slice(index + 1, index + 1 + ROWS_NEAR).find(isTotal);
    return isShort && (isScrawled || (newTotal !== undefined && newTotal.cents !== figure.cents));
  });
}

/** A bare amount under the total, and a little larger, is how people note what they paid. */
function hasLargerNote({ figure, after, figures }: Case): boolean {
  const isTendered = (cents: number): boolean => cents - changeIn(figures) === figure.cents;
  return after.some(
    ({ letters, cents, columns, row, rowIndex }) =>
      letters.length < 3 &&
      columns.length === 1 &&
      cents !== null &&
      cents > figure.cents &&
      cents <= (1 + MOST_ADDED) * figure.cents &&
      rowIndex <= figure.rowIndex + 2 * ROWS_NEAR &&
      !textOf(row.lines).includes('%') &&
      !isTendered(cents),
  );
}

function wasPaidOtherwise({ figure, figures, support }: Case): boolean {
  const paid = paidIn(figures);
  if (paid.length === 0 || paid.some((cents) => Math.abs(cents - figure.cents) < CASH_ROUNDING)) {
    return false;
  }
  const payments = figures.filter((each) => isPayment(each) && each.rowIndex > figure.rowIndex);
  const isCharge = ({ kind, confidence }: Figure): boolean =>
    kind === 'payment' && confidence >= CLEARLY_READ && changeIn(figures) === 0;
  if (payments.some(({ cents }) => cents === figure.cents)) return false;
  // Cash that covers the total says nothing when the change was not read.
  const disagrees = ({ cents }: Figure): boolean => cents < figure.cents || changeIn(figures) > 0;
  return payments.some((each) => isCharge(each) || (support < 1 && disagrees(each)));
}

/** With only its label to go on, an amount must be clearly read and fit those above it. */
function isShaky({ figure, support, before }: Case): boolean {
  if (support >= 1) return false;
  const above = before.filter(isFigure).filter((each) => !isPayment(each) && each.kind !== 'aside');
  const subtotal = above.findLast(({ kind }) => kind === 'subtotal');
  const isReduced = above.some(({ kind, isNegative }) => kind === 'discount' || isNegative);
  const largest = Math.max(0, ...above.slice(-8).map(({ cents }) => cents));
  return (
    (support === 0 && figure.confidence < CLEARLY_READ) ||
    (!isReduced && figure.cents < largest - CASH_ROUNDING) ||
    (subtotal !== undefined && figure.cents > 2 * subtotal.cents)
  );
}
