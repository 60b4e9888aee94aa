import type { ExpenseSummary, ExpenseWithReceipts } from './model';

export type Ending =
  | { kind: 'complete' | 'partial' | 'stopped' | 'signInNeeded' }
  | { kind: 'reportFailed' | 'deviceFault'; reason: string };

type ExpenseEvent = { expenseId: string } & (
  | { kind: 'expenseSending' | 'expenseStored' | 'expenseUploaded' }
  | { kind: 'expenseFailed'; reason: string }
  | { kind: 'receiptSending'; receiptId: string; fraction: number }
  | { kind: 'receiptStored'; receiptId: string }
);

export type UploadEvent =
  | { kind: 'began'; serverDocId: string | null; expenses: ExpenseWithReceipts[] }
  | { kind: 'document'; serverDocId: string }
  | ExpenseEvent;

export type ExpenseProgress = {
  /** With its `uploadStatus`, `uploadError` and `serverCopy` as they are now. */
  expense: ExpenseSummary;
  isSending: boolean;
  /** By receipt id, the share that has been sent. Only an acknowledged receipt reaches 1. */
  receiptShares: Record<string, number>;
};

export type UploadProgress = { serverDocId: string | null; rows: ExpenseProgress[] };

export const NO_PROGRESS: UploadProgress = { serverDocId: null, rows: [] };
const UNACKNOWLEDGED_SHARE = 0.95;

export const isUploaded = (row: ExpenseProgress): boolean =>
  row.expense.uploadStatus === 'uploaded';

export const receiptsSent = (row: ExpenseProgress): number =>
  Object.values(row.receiptShares).filter((share) => share === 1).length;

/** From 0 to 1. Each expense and each receipt is one step. */
export function shareDone({ rows }: UploadProgress): number {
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

/** Rows uploaded by an earlier try stay, so that a retry shows the whole report. */
export function advance(progress: UploadProgress, event: UploadEvent): UploadProgress {
  if (event.kind === 'document') return { ...progress, serverDocId: event.serverDocId };
  if (event.kind === 'began') {
    const { serverDocId, expenses } = event;
    const planned = new Set(expenses.map(({ id }) => id));
    const earlier = progress.rows.filter(
      (row) =>
        isUploaded(row) && !planned.has(row.expense.id) && progress.serverDocId === serverDocId,
    );
    return { serverDocId, rows: [...earlier, ...expenses.map(waitingRow)] };
  }
  const rows = progress.rows.map((row) =>
    row.expense.id === event.expenseId ? advanceRow(row, event) : row,
  );
  return { ...progress, rows };
}

const waitingRow = ({ receipts, ...expense }: ExpenseWithReceipts): ExpenseProgress => ({
  expense: {
    ...expense,
    receiptCount: receipts.length,
    uploadStatus: 'pending',
    uploadError: null,
  },
  isSending: false,
  receiptShares: Object.fromEntries(receipts.map(({ id, remoteKey }) => [id, remoteKey ? 1 : 0])),
});

function advanceRow(row: ExpenseProgress, event: ExpenseEvent): ExpenseProgress {
  const withExpense = (changes: Partial<ExpenseSummary>): ExpenseProgress => ({
    ...row,
    expense: { ...row.expense, ...changes },
  });
  // Byte counts are throttled, so one can arrive after the acknowledgement.
  const withShare = (id: string, share: number): ExpenseProgress => ({
    ...row,
    isSending: true,
    receiptShares: { ...row.receiptShares, [id]: Math.max(share, row.receiptShares[id] ?? 0) },
  });

  switch (event.kind) {
    case 'expenseSending':
      return { ...row, isSending: true };
    case 'expenseStored':
      return withExpense({ serverCopy: 'stored' });
    case 'expenseUploaded':
      return withExpense({ uploadStatus: 'uploaded' });
    case 'expenseFailed':
      return withExpense({ uploadStatus: 'failed', uploadError: event.reason });
    case 'receiptSending':
      return withShare(event.receiptId, event.fraction * UNACKNOWLEDGED_SHARE);
    case 'receiptStored':
      return withShare(event.receiptId, 1);
  }
}

/** After an upload, what is left can be edited or deleted. No row moves under the user's finger. */
export function rowsAsSaved(rows: ExpenseProgress[], saved: ExpenseSummary[]): ExpenseProgress[] {
  const savedById = new Map(saved.map((expense) => [expense.id, expense]));
  return rows.flatMap((row) => {
    const expense = isUploaded(row) ? row.expense : savedById.get(row.expense.id);
    return expense ? [{ ...row, expense }] : [];
  });
}
