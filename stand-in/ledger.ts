import { appendFileSync, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ExpenseRequest } from '@/libs/ap/schemas';

export type DocumentEntry = {
  serverDocId: string;
  userId: string;
  tripDescription: string;
  key?: string;
};
export type ExpenseEntry = ExpenseRequest & { serverDocId: string };
export type ReceiptEntry = { remoteKey: string; expenseId: string; fileName: string; key?: string };

type Entry = { document: DocumentEntry } | { expense: ExpenseEntry } | { receipt: ReceiptEntry };

/** What the stand-in has accepted: one line of JSON for each thing, and the photos beside it. */
export class Ledger {
  readonly documents: DocumentEntry[] = [];
  readonly expenses: ExpenseEntry[] = [];
  readonly receipts: ReceiptEntry[] = [];
  private readonly journal: string;

  constructor(private readonly folder: string) {
    mkdirSync(folder, { recursive: true });
    this.journal = join(folder, 'ledger.jsonl');
    const lines = existsSync(this.journal) ? readFileSync(this.journal, 'utf8').split('\n') : [];
    for (const line of lines.filter(Boolean)) this.remember(JSON.parse(line));
  }

  addDocument(fields: Omit<DocumentEntry, 'serverDocId'>): DocumentEntry {
    const document = { ...fields, serverDocId: `ER-${1001 + this.documents.length}` };
    this.record({ document });
    return document;
  }

  addExpense(expense: ExpenseEntry): void {
    this.record({ expense });
  }

  addReceipt(fields: Omit<ReceiptEntry, 'remoteKey'>, jpeg: Uint8Array): ReceiptEntry {
    const receipt = { ...fields, remoteKey: `photo-${this.receipts.length + 1}` };
    writeFileSync(this.photoPath(receipt), jpeg);
    this.record({ receipt });
    return receipt;
  }

  readPhoto(receipt: ReceiptEntry): Buffer<ArrayBuffer> {
    return readFileSync(this.photoPath(receipt));
  }

  private photoPath({ remoteKey }: ReceiptEntry): string {
    return join(this.folder, `${remoteKey}.jpg`);
  }

  private record(entry: Entry): void {
    appendFileSync(this.journal, `${JSON.stringify(entry)}\n`);
    this.remember(entry);
  }

  private remember(entry: Entry): void {
    if ('document' in entry) this.documents.push(entry.document);
    else if ('expense' in entry) this.expenses.push(entry.expense);
    else this.receipts.push(entry.receipt);
  }
}
