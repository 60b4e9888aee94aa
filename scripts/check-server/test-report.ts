import { isSurelyNotStored } from '@/libs/ap/answers';
import type { Expense } from '@/libs/rules/model';
import { centsToDecimal } from '@/libs/rules/money';
import { countOf } from '@/libs/rules/text';

import type { Connection, Tried } from './connection';
import type { TestPhoto } from './test-photo';

/** The test's document, and the first expense that the server acknowledged in it. */
export type Filed = { reportId: string; serverDocId: string; expense: Expense };

/** Every write goes through here, so that it can say what the server should hold afterwards. */
export class TestReport {
  readonly description = `TEST, do not pay: server check of ${new Date().toISOString().slice(0, 19)}Z`;
  private readonly documents = new Set<string>();
  private readonly expenses = new Map<string, Expense & { serverDocId: string }>();
  /** A photo counts once for each key that it was given. */
  private readonly photos = new Map<string, { expenseId: string }>();
  private readonly unclear = new Set<string>();
  private readonly acknowledged = new Set<string>();

  constructor(readonly connection: Connection) {}

  async sendDocument(reportId: string, token?: string): Promise<Tried<string>> {
    const tried = await this.connection.call(
      (client) => client.sendReport(reportId, this.description),
      token,
    );
    if (tried.kind === 'accepted') this.documents.add(tried.value);
    return this.note(reportId, tried);
  }

  async sendExpense(serverDocId: string, expense: Expense, token?: string): Promise<Tried<true>> {
    const tried = await this.connection.call(
      (client) => client.sendExpense(serverDocId, expense),
      token,
    );
    if (tried.kind === 'accepted' && !this.expenses.has(expense.id)) {
      this.expenses.set(expense.id, { ...expense, serverDocId });
    }
    return this.note(expense.id, tried);
  }

  async sendPhoto(
    { id }: Expense,
    { receipt, file }: TestPhoto,
    token?: string,
  ): Promise<Tried<string>> {
    const tried = await this.connection.call(
      (client) => client.sendReceipt(id, receipt, file, () => undefined),
      token,
    );
    if (tried.kind === 'accepted')
      this.photos.set(`${receipt.id} ${tried.value}`, { expenseId: id });
    return this.note(receipt.id, tried);
  }

  get storedExpenses(): Expense[] {
    return [...this.expenses.values()];
  }

  /** What the AP team should find in their own system. Empty when nothing can be there. */
  expectedContents(): string[] {
    const lines = [...this.documents].flatMap((each) => this.contentsOf(each));
    const doubts = [...this.unclear].filter((id) => !this.acknowledged.has(id)).length;
    if (doubts === 0) return lines;
    return [
      ...lines,
      `${countOf(doubts, 'more thing')} got no clear answer, and may be there too.`,
    ];
  }

  private contentsOf(document: string): string[] {
    const name = `Document ${this.connection.quote(document)}`;
    const expenses = [...this.expenses.values()].filter((each) => each.serverDocId === document);
    if (expenses.length === 0) return [`${name}: empty`];

    const photosOf = (id: string): number =>
      [...this.photos.values()].filter(({ expenseId }) => expenseId === id).length;
    const cents = expenses.reduce((sum, { amountCents }) => sum + amountCents, 0);
    const photos = expenses.reduce((sum, { id }) => sum + photosOf(id), 0);
    return [
      `${name}: ${countOf(expenses.length, 'expense')}, ${centsToDecimal(cents)} in all, ${countOf(photos, 'photo')}`,
      ...expenses.map(
        ({ id, amountCents, note }) =>
          `  ${id} ${centsToDecimal(amountCents).padStart(7)}  ${countOf(photosOf(id), 'photo').padEnd(8)}  ${note}`,
      ),
    ];
  }

  private note<Value>(id: string, tried: Tried<Value>): Tried<Value> {
    if (tried.kind === 'accepted') this.acknowledged.add(id);
    else if (!isSurelyNotStored(tried)) this.unclear.add(id);
    return tried;
  }
}
