import type { Database, Tx } from '@/db/database';
import { updateExpense } from '@/db/expenses';
import { updateReceipt, type ReceiptMark } from '@/db/receipts';
import { updateReport } from '@/db/reports';
import type { Receipt } from '@/libs/rules/model';
import type { ExpenseMark } from '@/libs/rules/upload-progress';

import type { FileState } from '../receipts/files';
import type { Workspace } from '../workspace';
import { wipeExpense } from './wipe';

/** All that the upload machine may do on the device. A write is durable once it resolves. */
export type UploadStorage = {
  inspect(receipt: Receipt): Promise<FileState>;
  formPart(receipt: Receipt): Promise<Blob>;
  markDocument(serverDocId: string): Promise<void>;
  markExpense(expenseId: string, mark: ExpenseMark): Promise<void>;
  markReceipt(id: string, mark: ReceiptMark): Promise<void>;
  wipe(expenseId: string): Promise<void>;
};

type Mark<Result> = (tx: Tx) => Promise<Result>;

/** A commit waits for the disk, so marks that are waiting at the same time share one. */
function batchMarks(database: Database): <Result>(mark: Mark<Result>) => Promise<Result> {
  let waiting: { marks: Mark<unknown>[]; written: Promise<unknown[]> } | null = null;
  return async <Result>(mark: Mark<Result>) => {
    if (!waiting) {
      const marks: Mark<unknown>[] = [];
      const close = (): void => {
        if (waiting?.marks === marks) waiting = null;
      };
      const written = database.write(async (tx) => {
        close();
        const results = [];
        for (const each of marks) results.push(await each(tx));
        return results;
      });
      waiting = { marks, written: written.finally(close) };
    }
    const index = waiting.marks.push(mark) - 1;
    return (await waiting.written)[index] as Result;
  };
}

export function createUploadStorage(workspace: Workspace): UploadStorage {
  const { database, keeper, device, accountId } = workspace;
  const write = batchMarks(database);
  return {
    inspect: keeper.inspect,
    formPart: ({ fileName }) => device.folder.formPart(fileName),
    markDocument: (serverDocId) => write((tx) => updateReport(tx, accountId, { serverDocId })),
    markExpense: (expenseId, mark) => write((tx) => updateExpense(tx, expenseId, mark)),
    markReceipt: (receiptId, mark) => write((tx) => updateReceipt(tx, receiptId, mark)),
    wipe: async (expenseId) =>
      keeper.release(await write((tx) => wipeExpense(tx, device, accountId, expenseId))),
  };
}
