import type { Database } from '@/db/database';
import { updateExpense } from '@/db/expenses';
import { updateReport } from '@/db/reports';
import {
  beginUpload,
  endUpload,
  updateReceipt,
  type ReceiptMark,
  type UploadPlan,
} from '@/db/uploads';
import type { ReceiptKeeper } from '@/libs/receipts/keeper';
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

export const createUploadStorage = (
  { database, keeper, newId }: { database: Database; keeper: ReceiptKeeper; newId: () => string },
  accountId: number,
): UploadStorage => ({
  begin: () => database.write((tx) => beginUpload(tx, accountId, newId())),
  markDocument: (serverDocId) =>
    database.write((tx) => updateReport(tx, accountId, { serverDocId })),
  markExpense: (expenseId, mark) => database.write((tx) => updateExpense(tx, expenseId, mark)),
  markReceipt: (receiptId, mark) => database.write((tx) => updateReceipt(tx, receiptId, mark)),
  end: () => keeper.drop((tx) => endUpload(tx, accountId, newId())),
  isIntact: keeper.isIntact,
  formPart: keeper.formPart,
});
