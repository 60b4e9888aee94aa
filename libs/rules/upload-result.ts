import { formatDay } from './days';
import { isTurnedAway } from './failure';
import { TYPE_LABELS, type Delivery, type ExpenseSummary } from './model';
import { formatAmount, sumTotals } from './money';
import type { Region } from './region';
import { countOf } from './text';
import { isUploaded, type Ending, type ExpenseProgress } from './upload-progress';

/** An ended upload as things stand now: what is left can since have been corrected or deleted. */
export type UploadResult = {
  /** What failed, then what is pending, then what was sent. */
  rows: ExpenseProgress[];
  sent: ExpenseSummary[];
  leftCount: number;
  failedCount: number;
  /** Something that is left failed in this upload, whether or not it has been corrected. */
  hadFailure: boolean;
  mayNeedSignIn: boolean;
  mayNeedNewReport: boolean;
};

const rankOf = ({ expense }: ExpenseProgress): number =>
  ['failed', 'pending', 'uploaded'].indexOf(expense.uploadStatus);

export function resultOf(
  ended: ExpenseProgress[],
  ending: Ending,
  report: { serverDocId: string | null; expenses: ExpenseSummary[] },
): UploadResult {
  const savedById = new Map(report.expenses.map((expense) => [expense.id, expense]));
  const endedIds = new Set(ended.map(({ expense }) => expense.id));
  const remaining = [
    ...ended.filter((row) => isUploaded(row) || savedById.has(row.expense.id)),
    // Repeat can add an expense from here, and a retry would send it.
    ...report.expenses
      .filter(({ id }) => !endedIds.has(id))
      .map((expense) => ({ expense, isSending: false, receiptShares: {} })),
  ];
  const rows = remaining
    .map((row) => ({
      ...row,
      expense: (!isUploaded(row) && savedById.get(row.expense.id)) || row.expense,
    }))
    .sort((one, other) => rankOf(one) - rankOf(other));
  const sent = rows.filter(isUploaded).map(({ expense }) => expense);
  const failures = rows.flatMap(({ expense }) => expense.failure ?? []);
  const ownFailure = 'failure' in ending ? [ending.failure] : [];
  const leftCount = rows.length - sent.length;
  return {
    rows,
    sent,
    leftCount,
    failedCount: failures.length,
    hadFailure:
      [...remaining, ...rows].some(({ expense }) => expense.failure) ||
      ending.kind === 'reportFailed',
    mayNeedSignIn: leftCount > 0 && [...failures, ...ownFailure].some((each) => each.mayNeedSignIn),
    mayNeedNewReport:
      report.serverDocId !== null && (leftCount === 0 || failures.some(isTurnedAway)),
  };
}

/** The documents that are known to hold these expenses. */
export const documentsOf = (sent: ExpenseSummary[]): string[] => [
  ...new Set(sent.flatMap(({ serverDocId }) => serverDocId ?? [])),
];

/** What the documents and totals of these expenses leave unsaid. */
export function notesOn(
  sent: ExpenseSummary[],
  reportId: string | null,
  deliveries: Delivery[],
): string[] {
  const unplaced = sent.filter(({ serverDocId }) => serverDocId === null).length;
  const counts = deliveries.filter((each) => each.reportId === reportId).map(({ count }) => count);
  const earlier = counts.reduce<number>((sum, count) => sum + (count ?? 0), 0) - sent.length;
  return [
    unplaced > 0 &&
      `The server did not say which document holds ${countOf(unplaced, 'expense')} from an earlier try.`,
    (earlier > 0 || counts.includes(null)) &&
      'These totals leave out what was sent before the app last started.',
  ].filter((note) => note !== false);
}

/** A record for the employee to keep, since the app keeps none. One line an expense. */
export function summaryText(
  tripDescription: string,
  sent: ExpenseSummary[],
  notes: string[],
  currency: string,
  region: Region,
): string {
  const amount = (cents: number, code: string): string =>
    `${formatAmount(cents, code, region)} ${code}`;
  const { totalCents, dueCents } = sumTotals(sent, currency);
  const documents = documentsOf(sent);
  const lines = [...sent]
    .sort((one, other) => one.date.localeCompare(other.date))
    .map((expense) =>
      [
        formatDay(expense.date, region),
        expense.className,
        TYPE_LABELS[expense.type] + (expense.type === 'rebilled' && expense.cardId ? ', card' : ''),
        amount(expense.amountCents, expense.currency),
        expense.note.replace(/\s+/g, ' ').trim(),
        documents.length > 1 && expense.serverDocId,
      ]
        .filter(Boolean)
        .join(' · '),
    );
  return [
    tripDescription,
    ...documents.map((serverDocId) => `Document ${serverDocId}`),
    ...notes,
    '',
    ...lines,
    '',
    `Total Expenses: ${amount(totalCents, currency)}`,
    `Amount Due You: ${amount(dueCents, currency)}`,
  ].join('\n');
}
