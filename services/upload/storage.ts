import type { Database, Tx } from '@/db/database';
import { updateExpense } from '@/db/expenses';
import { updateReport } from '@/db/reports';
import {
  beginUpload,
  endUpload,
  updateReceipt,
  type ReceiptMark,
  type UploadPlan,
} from '@/db/uploads';
import type { ReceiptKeeper } from '@/services/receipts/keeper';
import type { Expense } from '@/libs/rules/model';
import type { Blocker } from '@/libs/rules/upload-gate';

export type ExpenseMark = Partial<Pick<Expense, 'serverCopy' | 'uploadStatus' | 'uploadError'>>;

/** All that the upload machine may do on the device. A write is durable once it resolves. */
export type UploadStorage = Pick<ReceiptKeeper, 'isIntact' | 'formPart'> & {
  begin(): Promise<UploadPlan | Blocker>;
  markDocument(serverDocId: string): Promise<void>;
  markExpense(expenseId: string, mark: ExpenseMark): Promise<void>;
  markReceipt(id: string, mark: ReceiptMark): Promise<void>;
  end(): Promise<void>;
};

type Mark = (tx: Tx) => Promise<void>;

/** A commit waits for the disk, so marks that are waiting at the same time share one. */
function batchMarks(database: Database): (mark: Mark) => Promise<void> {
  let waiting: { marks: Mark[]; written: Promise<void> } | null = null;
  return (mark) => {
    if (!waiting) {
      const marks: Mark[] = [];
      const written = database.write(async (tx) => {
        waiting = null;
        for (const each of marks) await each(tx);
      });
      waiting = { marks, written };
    }
    waiting.marks.push(mark);
    return waiting.written;
  };
}

export function createUploadStorage(
  { database, keeper, newId }: { database: Database; keeper: ReceiptKeeper; newId: () => string },
  accountId: number,
): UploadStorage {
  const write = batchMarks(database);
  return {
    begin: () => database.write((tx) => beginUpload(tx, accountId, newId())),
    markDocument: (serverDocId) => write((tx) => updateReport(tx, accountId, { serverDocId })),
    markExpense: (expenseId, mark) => write((tx) => updateExpense(tx, expenseId, mark)),
    markReceipt: (receiptId, mark) => write((tx) => updateReceipt(tx, receiptId, mark)),
    end: () => keeper.drop((tx) => endUpload(tx, accountId, newId())),
    isIntact: keeper.isIntact,
    formPart: keeper.formPart,
  };
}
