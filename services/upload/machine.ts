import { Semaphore } from 'async-mutex';

import type { UploadPlan } from '@/db/uploads';
import type { Answer } from '@/libs/ap/answers';
import type { ApClient } from '@/libs/ap/client';
import { RECEIPTS_AT_ONCE } from '@/libs/rules/limits';
import type { ExpenseWithReceipts, Receipt } from '@/libs/rules/model';
import { explainFailure } from '@/libs/rules/refusal';
import type { Blocker } from '@/libs/rules/upload-gate';
import type { Ending, UploadEvent } from '@/libs/rules/upload-progress';

import type { UploadStorage } from './storage';

const SERVER_UNAVAILABLE = 'server unavailable';

type UploadParts = {
  storage: UploadStorage;
  client: ApClient;
  /** Stops the upload. The client is given the same signal, to end the calls under way. */
  signal: AbortSignal;
  onEvent: (event: UploadEvent) => void;
};

/**
 * draft → uploading → wiped, or partiallyUploaded. What the server may hold is written before each
 * request leaves, and nothing is wiped before its answer is, so the app can be killed at any line.
 */
export async function runUpload(parts: UploadParts): Promise<Blocker | Ending> {
  const plan = await parts.storage.begin();
  return 'cause' in plan ? plan : new Upload(parts, plan).run();
}

class Upload {
  private readonly receiptSlots = new Semaphore(RECEIPTS_AT_ONCE);
  /** Once set, no new call starts. Calls under way still have their answers recorded. */
  private halt: Ending | null = null;
  private uploadedCount = 0;

  constructor(
    private readonly parts: UploadParts,
    private readonly plan: UploadPlan,
  ) {}

  async run(): Promise<Ending> {
    const { storage, signal, onEvent } = this.parts;
    onEvent({ kind: 'began', serverDocId: this.plan.serverDocId, expenses: this.plan.expenses });
    await this.haltOnFault(this.sendAll());
    await this.haltOnFault(storage.end());

    if (this.halt) return this.halt;
    if (this.uploadedCount === this.plan.expenses.length) return { kind: 'complete' };
    return { kind: signal.aborted ? 'stopped' : 'partial' };
  }

  private get mayGoOn(): boolean {
    return this.halt === null && !this.parts.signal.aborted;
  }

  private async sendAll(): Promise<void> {
    const haveFiles = await Promise.all(this.plan.expenses.map((each) => this.checkFiles(each)));
    const expenses = this.plan.expenses.filter((_each, index) => haveFiles[index]);
    const needsDocument = expenses.some(({ serverCopy }) => serverCopy !== 'stored');
    const serverDocId = this.plan.serverDocId ?? (needsDocument ? await this.sendReport() : null);

    const completing: Promise<void>[] = [];
    try {
      for (const expense of expenses) {
        if (!this.mayGoOn) break;
        const isStored =
          expense.serverCopy === 'stored' ||
          (serverDocId !== null && (await this.sendExpense(serverDocId, expense)));
        if (isStored) completing.push(this.haltOnFault(this.complete(expense)));
      }
    } finally {
      await Promise.all(completing);
    }
  }

  private async sendReport(): Promise<string | null> {
    const { client, storage, onEvent } = this.parts;
    const answer = await client.sendReport(this.plan.reportId, this.plan.tripDescription);
    if (answer.kind === 'accepted') {
      await storage.markDocument(answer.value);
      onEvent({ kind: 'document', serverDocId: answer.value });
      return answer.value;
    }
    const reason = this.reasonToFail(answer);
    if (reason) this.halt = { kind: 'reportFailed', reason };
    return null;
  }

  /** Before the expense is sent, so that a missing photo does not also leave it locked. */
  private async checkFiles(expense: ExpenseWithReceipts): Promise<boolean> {
    const found = await Promise.all(
      expense.receipts.map(
        (receipt) => receipt.remoteKey !== null || this.parts.storage.isIntact(receipt),
      ),
    );
    const missing = found.indexOf(false);
    if (missing >= 0) {
      await this.fail(expense, `receipt ${missing + 1} is missing from this device: retake it`);
    }
    return missing < 0;
  }

  private async sendExpense(serverDocId: string, expense: ExpenseWithReceipts): Promise<boolean> {
    const { client, storage, onEvent } = this.parts;
    const expenseId = expense.id;
    await storage.markExpense(expenseId, { serverCopy: 'maybe' });
    onEvent({ kind: 'expenseSending', expenseId });

    const answer = await client.sendExpense(serverDocId, expense);
    if (answer.kind === 'accepted') return true;
    if (answer.kind !== 'unclear') {
      // Only a 422 shows that an earlier, unclear try was not stored either.
      const settles = answer.kind === 'refused' && answer.status === 422;
      await storage.markExpense(expenseId, { serverCopy: settles ? 'none' : expense.serverCopy });
    }
    const reason = this.reasonToFail(answer);
    if (reason) await this.fail(expense, reason);
    return false;
  }

  /** For an expense that the server has. Runs beside the next expense's call. */
  private async complete(expense: ExpenseWithReceipts): Promise<void> {
    if (expense.serverCopy !== 'stored') {
      await this.parts.storage.markExpense(expense.id, { serverCopy: 'stored' });
      this.parts.onEvent({ kind: 'expenseStored', expenseId: expense.id });
    }
    const unsent = expense.receipts.filter(({ remoteKey }) => remoteKey === null);
    const reasons: string[] = [];
    let acknowledged = 0;

    const send = async (receipt: Receipt): Promise<void> => {
      if (!this.mayGoOn) return;
      const answer = await this.sendReceipt(expense.id, receipt);
      if (answer.kind === 'accepted') {
        acknowledged += 1;
        return;
      }
      const reason = this.reasonToFail(answer);
      if (reason) reasons.push(reason);
    };
    await Promise.all(
      unsent.map((receipt) =>
        this.receiptSlots.runExclusive(() => this.haltOnFault(send(receipt))),
      ),
    );

    if (acknowledged === unsent.length) {
      await this.parts.storage.markExpense(expense.id, { uploadStatus: 'uploaded' });
      this.uploadedCount += 1;
      this.parts.onEvent({ kind: 'expenseUploaded', expenseId: expense.id });
    } else if (reasons[0]) {
      await this.fail(expense, reasons[0]);
    }
  }

  private async sendReceipt(expenseId: string, receipt: Receipt): Promise<Answer<string>> {
    const { client, storage, onEvent } = this.parts;
    const receiptId = receipt.id;
    const file = await storage.formPart(receipt);
    await storage.markReceipt(receiptId, { sendTried: true });

    const answer = await client.sendReceipt(expenseId, receipt, file, (fraction) =>
      onEvent({ kind: 'receiptSending', expenseId, receiptId, fraction }),
    );
    if (answer.kind === 'accepted') {
      await storage.markReceipt(receiptId, { remoteKey: answer.value });
      onEvent({ kind: 'receiptStored', expenseId, receiptId });
    }
    return answer;
  }

  /** Null when the answer fails nothing: a 401 pauses the upload, and a stop leaves things pending. */
  private reasonToFail(answer: Exclude<Answer<unknown>, { kind: 'accepted' }>): string | null {
    if (answer.kind === 'refused') return answer.reason;
    if (answer.kind === 'unclear') return this.parts.signal.aborted ? null : SERVER_UNAVAILABLE;
    this.halt ??= { kind: 'signInNeeded' };
    return null;
  }

  private async fail({ id }: ExpenseWithReceipts, reason: string): Promise<void> {
    await this.parts.storage.markExpense(id, { uploadStatus: 'failed', uploadError: reason });
    this.parts.onEvent({ kind: 'expenseFailed', expenseId: id, reason });
  }

  /** A step that cannot be saved ends the upload, since going on could lose track of the server. */
  private async haltOnFault(step: Promise<void>): Promise<void> {
    try {
      await step;
    } catch (error) {
      const reason = explainFailure(error, 'The upload could not save its progress.');
      this.halt = { kind: 'deviceFault', reason };
    }
  }
}
