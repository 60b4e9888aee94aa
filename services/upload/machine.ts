import { Semaphore } from 'async-mutex';

import { isSurelyNotStored, settlesEarlierTries, type Answer } from '@/libs/ap/answers';
import type { ApClient } from '@/libs/ap/client';
import type { Presence } from '@/libs/device/contracts';
import { logEvent, logFault } from '@/libs/log';
import { codeOf, isTurnedAway, mayBeOnServerAlready, type Failure } from '@/libs/rules/failure';
import { RECEIPTS_AT_ONCE } from '@/libs/rules/limits';
import { isLocked, type ExpenseWithReceipts, type Receipt } from '@/libs/rules/model';
import { explainFailure } from '@/libs/rules/refusal';
import type { Ending, ExpenseMark, UploadEvent } from '@/libs/rules/upload-progress';

import { Dispatcher, type Verdict } from './dispatcher';
import type { UploadPlan } from './gate';
import type { UploadStorage } from './storage';

const UNACKNOWLEDGED_SHARE = 0.95;

export type UploadParts = {
  storage: UploadStorage;
  client: ApClient;
  presence: Presence;
  /** Stops the upload. The client is given its signal, to end the calls under way. */
  controller: AbortController;
  onEvent: (event: UploadEvent) => void;
};

/**
 * Sends a plan. What the server may hold is written before each request leaves, and nothing is
 * wiped before its answer is, so the app can be killed at any line.
 */
export class UploadMachine {
  private readonly dispatcher: Dispatcher;
  private readonly receiptLanes = new Semaphore(RECEIPTS_AT_ONCE);
  private serverDocId: string | null;
  private uploadedCount = 0;

  constructor(
    private readonly parts: UploadParts,
    private readonly plan: UploadPlan,
  ) {
    this.serverDocId = plan.serverDocId;
    this.dispatcher = new Dispatcher({
      ...parts,
      probe: () => parts.client.probe(),
      onWait: (until) => parts.onEvent({ kind: 'waiting', until }),
    });
  }

  async run(): Promise<Ending> {
    const { dispatcher, plan, parts } = this;
    parts.onEvent({ kind: 'began', ...plan });
    if (plan.isRetry) dispatcher.doubtServer();
    await this.haltOnFault(this.sendAll());
    dispatcher.close();

    if (this.uploadedCount === plan.expenses.length) return { kind: 'complete' };
    return dispatcher.halt ?? { kind: parts.controller.signal.aborted ? 'stopped' : 'partial' };
  }

  private async sendAll(): Promise<void> {
    const { expenses } = this.plan;
    const completing: Promise<unknown>[] = [];
    const check = (index: number): Promise<boolean | undefined> =>
      this.haltOnFault(this.checkFiles(expenses[index]));
    // The next expense's files are read while this one travels.
    let checking = check(0);
    try {
      for (const [index, expense] of expenses.entries()) {
        const hasFiles = await checking;
        if (!this.dispatcher.mayGoOn) break;
        checking = check(index + 1);
        if (hasFiles && (expense.serverCopy === 'stored' || (await this.sendExpense(expense)))) {
          completing.push(this.haltOnFault(this.complete(expense)));
        }
      }
    } finally {
      await Promise.all([checking, ...completing]);
    }
  }

  /** Before the expense is sent, so that a bad photo does not also leave it locked. */
  private async checkFiles(expense: ExpenseWithReceipts | undefined): Promise<boolean> {
    if (!expense) return false;
    for (const [index, receipt] of expense.receipts.entries()) {
      const state =
        receipt.remoteKey === null ? await this.parts.storage.inspect(receipt) : 'intact';
      if (state === 'intact') continue;
      const code = state === 'missing' ? 'photoMissing' : 'photoDamaged';
      await this.fail(expense, { code, receipt: index + 1 });
      return false;
    }
    return true;
  }

  /** Made when the first expense needs it, so that none is left empty without need. */
  private async requireDocument(): Promise<string | null> {
    if (this.serverDocId !== null) return this.serverDocId;
    const { client, storage } = this.parts;
    const { reportId, tripDescription } = this.plan;
    const verdict = await this.dispatcher.send(() => client.sendReport(reportId, tripDescription));
    if (verdict?.kind === 'accepted') {
      await storage.markDocument(verdict.value);
      this.serverDocId = verdict.value;
    } else if (verdict) {
      this.dispatcher.haltWith({ kind: 'reportFailed', failure: verdict.failure });
    }
    return this.serverDocId;
  }

  private async sendExpense(expense: ExpenseWithReceipts): Promise<boolean> {
    let wasInDoubt = mayBeOnServerAlready(expense);
    const tryAt = (target: string): Promise<Answer<true>> => {
      // An unclear try leaves its document on the expense, even once a 422 has unlocked it.
      wasInDoubt ||= isLocked(expense) || expense.serverDocId !== null;
      return this.tryExpense(expense, target);
    };
    const sendTo = (target: string | null): Promise<Verdict<true> | null> | null =>
      target === null ? null : this.dispatcher.send(() => tryAt(target));

    // An earlier report's document may have it, and only that one's answer can tell.
    const earlier = expense.serverCopy === 'maybe' ? expense.serverDocId : null;
    const asksEarlier = earlier !== null && earlier !== this.serverDocId;
    let verdict = asksEarlier ? await sendTo(earlier) : null;
    const said = verdict?.kind === 'accepted' ? undefined : verdict?.failure;
    // Some servers throw at a closed document.
    if (!asksEarlier || (said && (isTurnedAway(said) || said.status === 500))) {
      verdict = await sendTo(await this.requireDocument());
    }

    if (verdict && verdict.kind !== 'accepted') {
      const { failure } = verdict;
      const mayBeRepeat = failure.code === 'conflict' || (failure.code === 'refused' && wasInDoubt);
      await this.fail(expense, { ...failure, mayBeRepeat });
    }
    return verdict?.kind === 'accepted';
  }

  private async tryExpense(expense: ExpenseWithReceipts, target: string): Promise<Answer<true>> {
    const { serverCopy, serverDocId, uploadStatus, failure } = expense;
    const isOnlyTarget = serverCopy === 'none' || serverDocId === target;
    await this.mark(expense, {
      ...{ serverCopy: 'maybe', serverDocId: isOnlyTarget ? target : null },
      ...{ uploadStatus: 'pending', failure: null },
    });
    const answer = await this.parts.client.sendExpense(target, expense);
    if (isSurelyNotStored(answer)) {
      const copy = settlesEarlierTries(answer) ? 'none' : serverCopy;
      const restored = { serverCopy: copy, serverDocId, uploadStatus, failure };
      await this.mark(expense, restored, { serverCopy: copy, serverDocId });
    }
    return answer;
  }

  /** For an expense that the server has. Runs beside the next expense's call. */
  private async complete(expense: ExpenseWithReceipts): Promise<void> {
    if (expense.serverCopy !== 'stored') await this.mark(expense, { serverCopy: 'stored' });
    const isAllSent =
      expense.receipts.every(({ remoteKey }) => remoteKey !== null) ||
      (await this.receiptLanes.runExclusive(() => this.sendReceipts(expense)));
    if (!isAllSent) return;
    await this.parts.storage.wipe(expense.id);
    this.uploadedCount += 1;
    this.parts.onEvent({
      kind: 'expense',
      expenseId: expense.id,
      mark: { uploadStatus: 'uploaded' },
    });
  }

  /** In page order, so a page that fails holds back the later ones. */
  private async sendReceipts(expense: ExpenseWithReceipts): Promise<boolean> {
    for (const [index, receipt] of expense.receipts.entries()) {
      if (receipt.remoteKey !== null) continue;
      const verdict = await this.dispatcher.send(() => this.tryReceipt(expense, receipt));
      if (verdict?.kind === 'accepted') continue;
      if (verdict) await this.fail(expense, { ...verdict.failure, receipt: index + 1 });
      return false;
    }
    return true;
  }

  private async tryReceipt(
    expense: ExpenseWithReceipts,
    receipt: Receipt,
  ): Promise<Answer<string>> {
    const { client, storage, onEvent } = this.parts;
    const show = (share: number): void =>
      onEvent({ kind: 'receipt', expenseId: expense.id, receiptId: receipt.id, share });
    const file = await storage.formPart(receipt);
    await Promise.all([
      storage.markReceipt(receipt.id, { sendTried: true }),
      expense.failure && this.mark(expense, { uploadStatus: 'pending', failure: null }),
    ]);

    const answer = await client.sendReceipt(expense.id, receipt, file, (fraction) =>
      show(fraction * UNACKNOWLEDGED_SHARE),
    );
    if (answer.kind === 'accepted') {
      await storage.markReceipt(receipt.id, { remoteKey: answer.value });
      show(1);
    } else {
      receipt.sendTried =
        !settlesEarlierTries(answer) && (receipt.sendTried || !isSurelyNotStored(answer));
      if (!receipt.sendTried) await storage.markReceipt(receipt.id, { sendTried: false });
    }
    return answer;
  }

  private async fail(expense: ExpenseWithReceipts, failure: Failure): Promise<void> {
    logEvent(failure.receipt ? 'upload.receipt' : 'upload.expense', codeOf(failure));
    await this.mark(expense, { uploadStatus: 'failed', failure });
  }

  /** `shown` leaves out an earlier upload's failure, which is not this one's news. */
  private async mark(expense: ExpenseWithReceipts, mark: ExpenseMark, shown = mark): Promise<void> {
    await this.parts.storage.markExpense(expense.id, mark);
    Object.assign(expense, mark);
    this.parts.onEvent({ kind: 'expense', expenseId: expense.id, mark: shown });
  }

  /** A step that cannot be saved ends the upload, since going on could lose track of the server. */
  private async haltOnFault<Result>(step: Promise<Result>): Promise<Result | undefined> {
    try {
      return await step;
    } catch (error) {
      logFault('upload.device', error);
      const message = explainFailure(error, 'The upload could not save its progress.');
      this.dispatcher.haltWith({ kind: 'deviceFault', message });
      return undefined;
    }
  }
}
