import { MAX_AMOUNT_CENTS } from '@/libs/rules/limits';

import { CASH_ROUNDING, changeIn, grossesIn, isSum, leadsTo, paidIn } from './arithmetic';
import { isInDoubt } from './doubts';
import { isFigure, type Entry, type Figure } from './entries';
import { isPayment, isTotal, type Kind } from './labels';

const LABEL_POINTS: Partial<Record<Kind, number>> = { final: 3, due: 3, total: 2 };
const POINTS = { sum: 2, paid: 2, paidWithChange: 3, gross: 1, repeat: 0.5, settled: 3 };
const ENOUGH_WITH_LABEL = 2;
const ENOUGH_WITHOUT_LABEL = 3;
const CLEAR_LEAD = 1;

export type Candidate = {
  figure: Figure;
  /** Points for what the receipt calls it. */
  label: number;
  /** Points for what else on the receipt agrees with it. */
  support: number;
};

/** `candidates` has the likeliest first. */
export type Verdict = { sure: Candidate | null; candidates: Candidate[] };

export function totalOf(entries: Entry[]): Verdict {
  const figures = entries.filter(isFigure).map(withGrossOfTable);
  const usable = figures.filter(
    ({ kind, cents }) => cents > 0 && cents <= MAX_AMOUNT_CENTS && !NEVER_THE_TOTAL.has(kind),
  );
  const standing = usable.filter((figure) => !isReplaced(figures, figure));
  const candidates = [...new Set(standing.map(({ cents }) => cents))]
    .map((cents) => standing.filter((figure) => figure.cents === cents))
    .map((same) => weigh(same, figures, entries))
    .sort((a, b) => pointsOf(b) - pointsOf(a) || b.figure.cents - a.figure.cents);

  const [best, ...others] = candidates;
  const rival = others.find(({ label }) => label > 0 || best?.label === 0);
  const isSure =
    best !== undefined &&
    pointsOf(best) >= (best.label > 0 ? ENOUGH_WITH_LABEL : ENOUGH_WITHOUT_LABEL) &&
    pointsOf(best) - (rival ? pointsOf(rival) : 0) >= CLEAR_LEAD &&
    !isInDoubt(best, standing, entries);
  return { sure: isSure ? best : null, candidates };
}

const NEVER_THE_TOTAL = new Set<Kind>(['aside', 'tax', 'tip', 'discount', 'rounding', 'change']);

const pointsOf = ({ label, support }: Candidate): number => label + support;

const isOfSubtotal = (figure: Figure, figures: Figure[]): boolean =>
  figures.some((each) => each.kind === 'subtotal' && leadsTo(figures, each, figure));

const withGrossOfTable = (figure: Figure): Figure =>
  figure.kind === 'table' ? { ...figure, cents: Math.max(...figure.columns) } : figure;

/** A total that a later one builds on, or a balance that is what a deposit left of a total. */
function isReplaced(figures: Figure[], figure: Figure): boolean {
  const at = figures.indexOf(figure);
  const [before, after] = [figures.slice(0, at), figures.slice(at + 1)];
  const isRoundedTo = ({ cents }: Figure): boolean =>
    cents !== figure.cents && cents % 5 === 0 && Math.abs(cents - figure.cents) < CASH_ROUNDING;
  const isBuiltOn = after.some(
    (later) =>
      (isTotal(later) && (isRoundedTo(later) || leadsTo(figures, figure, later))) ||
      (isPayment(later) && changeIn(figures) === 0 && leadsTo(figures, figure, later)),
  );
  if (isBuiltOn) return true;

  const isLeftOver = (total: Figure): boolean =>
    paidIn(before).some((paid) => total.cents - paid === figure.cents);
  return figure.kind === 'due' && before.some((total) => isTotal(total) && isLeftOver(total));
}

/** `same` holds every standing mention of one amount. */
function weigh(same: Figure[], figures: Figure[], entries: Entry[]): Candidate {
  const labelOf = (figure: Figure): number => labelPointsOf(figure, figures, entries);
  const figure = same.reduce((best, each) => (labelOf(each) >= labelOf(best) ? each : best));
  const { cents } = figure;
  const hasChange = changeIn(figures) > 0;
  // A payment cannot vouch for itself.
  const isPaid = paidIn(figures).includes(cents) && (hasChange || !same.every(isPayment));
  const isSettled =
    isPayment(figure) &&
    new Set(figures.filter(isPayment).map((payment) => payment.cents)).size === 1 &&
    figures.some((each) => each.kind === 'due' && each.cents === 0);

  const addsUp = (each: Figure): boolean =>
    each.kind === 'other' ? isOfSubtotal(each, figures) : isSum(figures, each);
  const supports: [boolean, number][] = [
    [same.some(addsUp), POINTS.sum],
    [isPaid, hasChange ? POINTS.paidWithChange : POINTS.paid],
    [grossesIn(figures).includes(cents), POINTS.gross],
    [same.length > 1, POINTS.repeat],
    [isPayment(figure) && same.some(addsUp), POINTS.paid],
    [isSettled && !hasChange, POINTS.settled],
  ];
  const support = supports.reduce((sum, [holds, points]) => sum + (holds ? points : 0), 0);
  return { figure, label: labelOf(figure), support };
}

function labelPointsOf(figure: Figure, figures: Figure[], entries: Entry[]): number {
  const hasTotal = figures.some((each) => isTotal(each) && each.cents > 0);
  const isLast = figures
    .slice(figures.indexOf(figure) + 1)
    .every((later) => isPayment(later) || later.kind === 'change' || later.cents === figure.cents);
  if (hasTotal) return LABEL_POINTS[figure.kind] ?? 0;

  // With no total in sight, a weaker label will do.
  if (figure.kind === 'table') return grossesIn([figure]).includes(figure.cents) ? 1 : 0;
  // A total's label is often the one thing in large or reversed print, and goes unread.
  if (figure.kind === 'other') return isLast && isOfSubtotal(figure, figures) ? 1 : 0;
  if (figure.kind === 'amount') return isLast ? 2 : 0;
  const above = entries.find(({ rowIndex }) => rowIndex === figure.rowIndex - 1);
  const isCalledPaid = /paid|bezahlt|betaald|paye|pagado|pagato/.test(figure.letters);
  const isWhole = isCalledPaid || (above?.cents === null && isTotal(above));
  return isPayment(figure) && isWhole && isLast && changeIn(figures) === 0 ? 2 : 0;
}
