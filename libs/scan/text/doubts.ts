import { centre, right } from '../geometry';
import { CASH_ROUNDING, changeIn, paidIn } from './arithmetic';
import { isFigure, type Entry, type Figure } from './entries';
import { isPayment, isTotal } from './labels';
import { textOf } from './rows';
import type { Candidate } from './total';

/** How sure the reader must be of an amount that nothing else bears out. */
const CLEARLY_READ = 0.85;
/** A tip, or a tax and a service charge together, add no more than this share. */
const MOST_ADDED = 0.6;
/** The points for adding up and for having been paid, together. */
const WELL_SUPPORTED = 4;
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
  const doubts = [
    isRefund,
    hasAnotherTotal,
    mayHaveTip,
    mayGoOn,
    isRoundedLater,
    isWhatADepositLeft,
    hasLargerNote,
    wasPaidOtherwise,
    isShaky,
  ];
  return doubts.some((doubt) => doubt(facts));
}

const isRefund = ({ figure }: Case): boolean => figure.isNegative && isTotal(figure);

/** A share of a split bill, a second receipt, or a total whose tip could not be read. */
function hasAnotherTotal({ figure, standing, support }: Case): boolean {
  return standing.filter(isTotal).some((other) => {
    if (Math.abs(other.cents - figure.cents) < CASH_ROUNDING) return false;
    const isLarger = other.cents > figure.cents;
    if (other.rowIndex < figure.rowIndex) return isLarger && support < WELL_SUPPORTED / 2;
    return isLarger || support < WELL_SUPPORTED || isShareOf(figure, other);
  });
}

const isShareOf = (whole: Figure, share: Figure): boolean =>
  [2, 3, 4].some((people) => Math.abs(share.cents * people - whole.cents) < people);

/** A tip below the total, or the lines for writing one and a new total by hand. */
function mayHaveTip({ figure, before, after }: Case): boolean {
  const isCounted = (tip: Entry): boolean =>
    isIncluded(tip) ||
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

/** A charge follows the total, and nothing shows that it was part of it. */
const mayGoOn = ({ figure, after, figures }: Case): boolean =>
  after[0]?.kind === 'fee' &&
  Boolean(after[0].cents) &&
  !isIncluded(after[0]) &&
  !paidIn(figures).includes(figure.cents);

const isRoundedLater = ({ figure, after }: Case): boolean =>
  figure.cents % CASH_ROUNDING !== 0 &&
  after.some(({ kind, cents }) => kind === 'rounding' && cents);

const isWhatADepositLeft = ({ figure, before }: Case): boolean =>
  figure.kind === 'due' &&
  before.some(
    (each) => isPayment(each) && (each.isNegative || /deposit|prepa/.test(each.letters)),
  ) &&
  !before.some((each) => isTotal(each) && each.cents === figure.cents);

const isIncluded = ({ letters }: Entry): boolean => /incl|inkl|compris/.test(letters);

/** A bare number under the total, and a little larger, is how people note what they paid. */
function hasLargerNote({ figure, after, figures }: Case): boolean {
  const near = after.filter(({ rowIndex }) => rowIndex <= figure.rowIndex + 2 * ROWS_NEAR);
  const isLarger = (cents: number): boolean =>
    cents > figure.cents &&
    cents <= (1 + MOST_ADDED) * figure.cents &&
    cents - changeIn(figures) !== figure.cents;

  return near.some(({ letters, cents, columns, row }) => {
    const text = textOf(row.lines);
    // A flourish or a row of stars beside it may be read as Chinese.
    if (/[a-z]{3}/.test(letters) || columns.length > 1 || text.includes('%')) return false;
    if (cents !== null) return isLarger(cents);
    // Handwriting often loses its point and its last digits, but it starts right.
    const isUnderIt = row.lines.some(({ box }) => right(box) > centre(figure.box).x);
    const [digits = ''] = /\d+/.exec(text.replace(/[\s.,:'-]/g, '')) ?? [];
    const length = String(figure.cents).length;
    const fits = digits.length >= length - 2 && digits.length <= length;
    return isUnderIt && fits && isLarger(Number(digits.padEnd(length, '0')));
  });
}

function wasPaidOtherwise({ figure, figures, support }: Case): boolean {
  const paid = paidIn(figures);
  if (paid.length === 0 || paid.some((cents) => Math.abs(cents - figure.cents) < CASH_ROUNDING)) {
    return false;
  }
  const payments = figures.filter((each) => isPayment(each) && each.rowIndex > figure.rowIndex);
  const isCharge = ({ kind, confidence }: Figure): boolean =>
    kind === 'payment' && confidence >= CLEARLY_READ && changeIn(figures) === 0;
  const isCovered = ({ kind, cents }: Figure): boolean =>
    kind === 'due' && paid.includes(figure.cents - cents);
  if (payments.some(({ cents }) => cents === figure.cents) || figures.some(isCovered)) return false;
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
