import type { Failure } from './failure';
import type { Expense, ExpenseSummary, ExpenseWithReceipts } from './model';

export type Ending =
  | { kind: 'complete' | 'partial' | 'stopped' }
  | { kind: 'signInNeeded'; wasTokenAccepted: boolean }
  | { kind: 'serverBusy'; until: number }
  | { kind: 'reportFailed' | 'serverGone'; failure: Failure }
  | { kind: 'deviceFault'; message: string };

export type ExpenseMark = Partial<
  Pick<Expense, 'serverCopy' | 'serverDocId' | 'uploadStatus' | 'failure'>
>;

export type UploadEvent =
  | { kind: 'began'; reportId: string; tripDescription: string; expenses: ExpenseWithReceipts[] }
  /** The server has asked for a pause. Null when it is over. */
  | { kind: 'waiting'; until: number | null }
  | { kind: 'expense'; expenseId: string; mark: ExpenseMark }
  /** Only an acknowledged receipt has a share of 1. */
  | { kind: 'receipt'; expenseId: string; receiptId: string; share: number };

export type ExpenseProgress = {
  /** With its marks as they are now. */
  expense: ExpenseSummary;
  isSending: boolean;
  receiptShares: Record<string, number>;
};

export type UploadProgress = {
  reportId: string | null;
  tripDescription: string;
  waitingUntil: number | null;
  rows: ExpenseProgress[];
};

export const isUploaded = (row: ExpenseProgress): boolean =>
  row.expense.uploadStatus === 'uploaded';

export const receiptsSent = (row: ExpenseProgress): number =>
  Object.values(row.receiptShares).filter((share) => share === 1).length;

/** From 0 to 1. Each expense and each receipt is one step. */
export function shareDone(rows: ExpenseProgress[]): number {
  let steps = 0;
  let done = 0;
  for (const { expense, receiptShares } of rows) {
    steps += 1 + expense.receiptCount;
    if (expense.uploadStatus !== 'pending') done += 1 + expense.receiptCount;
    else if (expense.serverCopy === 'stored') {
      done += Object.values(receiptShares).reduce((sum, share) => sum + share, 1);
    }
  }
  return steps === 0 ? 0 : done / steps;
}

const waitingRow = ({ receipts, ...expense }: ExpenseWithReceipts): ExpenseProgress => ({
  expense: { ...expense, receiptCount: receipts.length, uploadStatus: 'pending', failure: null },
  isSending: false,
  receiptShares: Object.fromEntries(receipts.map(({ id, remoteKey }) => [id, remoteKey ? 1 : 0])),
});

/** An event costs the same however many expenses there are. Only a snapshot copies them all. */
export class ProgressTracker {
  private readonly rows = new Map<string, ExpenseProgress>();
  private whole: Omit<UploadProgress, 'rows'> = {
    reportId: null,
    tripDescription: '',
    waitingUntil: null,
  };

  snapshot(): UploadProgress {
    return { ...this.whole, rows: [...this.rows.values()] };
  }

  advance(event: UploadEvent): void {
    if (event.kind === 'began') return this.begin(event);
    if (event.kind === 'waiting') {
      this.whole.waitingUntil = event.until;
      return;
    }
    const row = this.rows.get(event.expenseId);
    if (!row) return;
    const next = { ...row, isSending: true };
    if (event.kind === 'expense') next.expense = { ...row.expense, ...event.mark };
    else {
      // Byte counts are throttled, so one can arrive after the acknowledgement.
      const share = Math.max(event.share, row.receiptShares[event.receiptId] ?? 0);
      next.receiptShares = { ...row.receiptShares, [event.receiptId]: share };
    }
    this.rows.set(event.expenseId, next);
  }

  /** Rows uploaded by an earlier try stay, so that a retry shows the whole report. */
  private begin({ reportId, tripDescription, expenses }: UploadEvent & { kind: 'began' }): void {
    for (const [id, row] of this.rows) {
      if (!isUploaded(row) || reportId !== this.whole.reportId) this.rows.delete(id);
    }
    for (const expense of expenses) this.rows.set(expense.id, waitingRow(expense));
    this.whole = { reportId, tripDescription, waitingUntil: null };
  }
}
