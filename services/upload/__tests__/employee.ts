import { createHash, randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { insertExpense } from '@/db/expenses';
import { replaceReceipts } from '@/db/receipts';
import { readReport, updateReport } from '@/db/reports';
import { receipts as receiptTable } from '@/db/schema';
import { isTurnedAway, mayBeOnServerAlready } from '@/libs/rules/failure';
import { canRemove, canRotate, isLocked } from '@/libs/rules/model';
import { deleteExpense, saveDraft } from '@/services/drafts';
import { startNewReport } from '@/services/report';
import { jpegOfSize, pictureSavingAs } from '@/test-kit/disk-folder';

import { confirmOnServer } from '../upload';

const GL_VALUES = { ENT: '01', CC: '100' };

// For each type: what the user enters for the number n, and what the server must then hold.
const dollars = (n) => ({
  amount: `${n}.25`,
  quantity: null,
  rate: null,
  cardId: null,
  customerId: null,
});
export const ENTRIES = {
  regular: (n) => [{ amount: `${n},25` }, dollars(n)],
  companyCard: (n) => [
    { amount: `${n}.25`, cardId: 'card-1' },
    { ...dollars(n), cardId: 'card-1' },
  ],
  rebilled: (n) => [
    { amount: `${n}.25`, customerId: 'cust-1' },
    { ...dollars(n), customerId: 'cust-1' },
  ],
  mileage: (n) => [
    { classId: 'mileage', quantity: `${2 * n}` },
    { ...dollars(n), amount: `${n}.00`, quantity: `${2 * n}`, rate: '0.50' },
  ],
};

export const hexOf = (app, { fileName }) =>
  readFileSync(join(app.root, 'receipts', fileName), 'hex');

function receiptOf(app, page) {
  const [id, bytes] = [randomUUID(), Buffer.from(page, 'hex')];
  const file = { fileName: `${id}.jpg`, sizeBytes: bytes.length };
  writeFileSync(join(app.root, 'receipts', file.fileName), bytes);
  const digest = createHash('sha256').update(bytes).digest('hex');
  return { id, width: 1, height: 1, ...file, digest, sendTried: false, remoteKey: null };
}

/** Keeps its own record of what it entered, and does only what the screens allow. */
export class Employee {
  /** By note, which is unique: the server's own check of ids must not be what passes the test. */
  entered = new Map();
  neverToArrive = [];
  description = 'Trip 0';
  newReports = 0;
  rewordings = 0;
  private notesUsed = 0;

  constructor(
    private app,
    private server,
  ) {}

  /** The trip's first expenses are written directly, which is quicker. Later ones use the editor. */
  setOut(entries) {
    return this.app.write(async (tx, accountId) => {
      const report = await readReport(tx, accountId);
      await updateReport(tx, accountId, { tripDescription: this.description });
      for (const { type, n, photoCount } of entries) {
        const [id, note] = [randomUUID(), `note ${this.notesUsed++}`];
        const values = { type, glValues: GL_VALUES, ...ENTRIES[type](n)[1] };
        const pages = Array.from({ length: photoCount }, () => jpegOfSize(40).toString('hex'));
        this.entered.set(note, { values, pages });
        await insertExpense(tx, report.id, id, {
          ...{ ...values, note, date: '2026-03-01', currency: 'USD', className: type },
          classId: type === 'mileage' ? 'mileage' : 'meals',
          amountCents: Number(values.amount.replace('.', '')),
        });
        const receipts = pages.map((page) => receiptOf(this.app, page));
        if (photoCount > 0) await replaceReceipts(tx, receiptTable, id, receipts);
      }
    });
  }

  async enter({ type, n, photoCount }, existing = null) {
    const { app } = this;
    const note = existing?.note ?? `note ${this.notesUsed++}`;
    const [typed, values] = ENTRIES[type](n);
    const room = 10 - (existing?.receipts.length ?? 0);
    const photos = Array.from({ length: Math.min(photoCount, room) }, () => jpegOfSize(40));
    const { expenseId, form } = await app.openDraft(existing?.id);
    for (const photo of photos) await app.attach(expenseId, pictureSavingAs(photo));
    const changes = { type, classId: 'meals', glValues: GL_VALUES, paidWithCard: false, note };
    await saveDraft(app, expenseId, { ...form, ...changes, ...typed });

    const record = this.entered.get(note) ?? { pages: [] };
    if (!existing || !isLocked(existing)) record.values = { type, glValues: GL_VALUES, ...values };
    record.pages.push(...photos.map((photo) => photo.toString('hex')));
    this.entered.set(note, record);
  }

  async edit({ kind, pick, entry: values }) {
    const { app } = this;
    if (kind === 'add') return this.enter(values);
    if (kind === 'newReport' || kind === 'reword') {
      const { serverDocId } = await app.write(readReport);
      if (kind === 'newReport' && serverDocId) await this.startNewReport();
      if (kind === 'reword' && !serverDocId) {
        await app.describe((this.description = `Trip ${++this.rewordings}`));
      }
      return;
    }
    const list = await app.expenses();
    const expense = list[pick % list.length];
    if (kind === 'change') return this.enter(values, expense);
    if (kind === 'checkServer') return this.confirmWhatIsThere(list);
    if (kind === 'delete' && list.length > 1) {
      await app.openDraft(expense.id);
      await deleteExpense(app, expense.id);
      this.entered.delete(expense.note);
      if (!isLocked(expense)) this.neverToArrive.push(expense.note);
    }
    const index = pick % expense.receipts.length;
    const receipt = expense.receipts[index];
    const mayChange = { removePhoto: canRemove, rotatePhoto: canRotate }[kind];
    if (receipt && mayChange?.(receipt)) {
      await this.changePhoto(expense, index, kind === 'rotatePhoto');
    }
  }

  /** Takes the ways out that the result offers. */
  async followAdvice(left) {
    await this.confirmWhatIsThere(left);
    const isShutOut = (await this.app.expenses()).some(({ failure }) => isTurnedAway(failure));
    if (isShutOut) await this.startNewReport();
  }

  private async startNewReport() {
    this.newReports += 1;
    await startNewReport(this.app);
  }

  private async confirmWhatIsThere(list) {
    for (const { id, note } of list.filter(mayBeOnServerAlready)) {
      const isThere = this.server.ledger.expenses.some((each) => each.note === note);
      if (isThere) await confirmOnServer(this.app, id);
    }
  }

  private async changePhoto({ id: expenseId, note, receipts }, index, rotates) {
    const { app } = this;
    const { form } = await app.openDraft(expenseId);
    await app.keeper[rotates ? 'rotate' : 'detach'](expenseId, receipts[index].id);
    const changed = await app.draftReceipts(expenseId);
    this.entered.get(note).pages.splice(index, 1, ...(rotates ? [hexOf(app, changed[index])] : []));
    await saveDraft(app, expenseId, form);
  }
}
