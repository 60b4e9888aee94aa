import { jpegOfSize } from '@/test-kit/disk-folder';
import { app, standIn } from '@/test-kit/with-stand-in';

import { readPrefill, saveDefaults } from '../defaults';
import { commitDraft, discardDraft, findDraft, openDraft, saveDraftForm } from '../drafts';
import { insertExpense, listExpenseSummaries } from '../expenses';

const NO_DEFAULTS = { cardId: null, customerId: null, glValues: {} };
const open = (savedId) => app.openDraft(savedId);
const setCurrency = (code) => app.write((tx, id) => saveDefaults(tx, id, NO_DEFAULTS, code));

test('a draft with changes survives a restart, and comes before any other expense', async () => {
  const savedId = await app.saveExpense({ amount: '1' });
  const { expenseId, form } = await open();
  await app.write((tx) => saveDraftForm(tx, expenseId, { ...form, amount: '1,6' }));
  await app.start();
  expect(await open(savedId)).toMatchObject({ expenseId, form: { amount: '1,6' } });
  expect(await app.expenses()).toHaveLength(1);
});

test('saving three times at once saves one expense', async () => {
  const form = { ...(await open()).form, amount: '45', classId: 'supplies' };
  await Promise.allSettled([1, 2, 3].map(() => app.write((tx, id) => commitDraft(tx, id, form))));
  expect(await app.expenses()).toMatchObject([{ amountCents: 4500 }]);
});

test('a write that fails is undone, and takes no other write with it', async () => {
  const failing = app.write(async (tx, id) => {
    await openDraft(tx, id, { newId: app.newId() });
    throw new Error('interrupted');
  });
  await Promise.allSettled([failing, app.describe('Denver')]);
  expect(await app.write(findDraft)).toBeNull();
  expect((await app.report()).tripDescription).toBe('Denver');
});

test('rows are newest first, each with its own receipt count', async () => {
  await app.saveExpense({ amount: '1', date: '2026-03-02' }, [jpegOfSize(9), jpegOfSize(9)]);
  await app.saveExpense({ amount: '2', date: '2026-03-01' }, [jpegOfSize(9)]);
  await app.saveExpense({ amount: '3', date: '2026-03-02' });
  const { id } = await app.report();
  const rows = await app.write((tx) => listExpenseSummaries(tx, id));
  expect(rows.map((row) => [row.amountCents, row.receiptCount])).toEqual([
    [300, 0],
    [100, 2],
    [200, 1],
  ]);
});

test('the 1,001st expense is refused before anything is typed', async () => {
  await app.saveExpense({ amount: '1' });
  const [[expense], report] = [await app.expenses(), await app.report()];
  await app.write(async (tx) => {
    for (let count = 1; count < 1000; count++)
      await insertExpense(tx, report.id, app.newId(), expense);
  });
  await expect(open()).rejects.toThrow('A report can hold 1,000 expenses');
  expect((await open(expense.id)).saved).not.toBeNull();
});

test('a default that is no longer listed fills nothing', async () => {
  const defaults = { cardId: 'card-2', customerId: 'gone', glValues: { ENT: '01', CC: '999' } };
  await app.write((tx, id) => saveDefaults(tx, id, defaults, 'USD'));
  for (const list of ['cards', 'customers', 'lookups/ENT', 'lookups/CC']) await app.refresh(list);
  expect((await app.write(readPrefill)).defaults).toEqual({
    cardId: 'card-2',
    customerId: null,
    glValues: { ENT: '01' },
  });
});

test('the currency can be corrected only if the server sets none and nothing has been sent', async () => {
  await expect(setCurrency('EUR')).rejects.toThrow(/no longer be changed/);
  delete standIn.company.baseCurrency;
  await app.signIn(app.server);
  await open(await app.saveExpense({ amount: '45' }));
  await setCurrency('EUR');
  expect(await app.expenses()).toMatchObject([{ amountCents: 4500, currency: 'EUR' }]);
  expect((await app.write(findDraft)).form.currency).toBe('EUR');

  await app.write(discardDraft);
  await app.describe('Denver');
  standIn.faults.add({ call: 'expense', effect: 'loseReply' });
  await app.upload();
  await expect(setCurrency('GBP')).rejects.toThrow(/no longer be changed/);
});

test('Save never reports success without a draft to save', async () => {
  const form = { ...(await open()).form, amount: '45', classId: 'supplies' };
  app.sqlite.exec('delete from drafts');
  await expect(app.write((tx, id) => commitDraft(tx, id, form))).rejects.toThrow(/missing/);
});

test('the id of an uploaded expense is never opened as a new one', async () => {
  const savedId = await app.saveExpense({ amount: '45' });
  await app.describe('Denver');
  await app.upload();
  await expect(open(savedId)).rejects.toThrow(/no longer on this device/);
});
