import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { insertDraft } from '@/db/drafts';
import { insertExpense } from '@/db/expenses';
import { hasChanges } from '@/libs/rules/draft';
import { withPaidWithCard, withType } from '@/libs/rules/expense-form';
import { isStaleValue } from '@/libs/rules/failure';
import { nameOf } from '@/libs/rules/picks';
import { jpegOfSize, pictureSavingAs } from '@/test-kit/disk-folder';
import { GERMANY, US } from '@/test-kit/node-device';
import { add, app, standIn, whatIsLeft } from '@/test-kit/with-stand-in';

import { saveDefaults, viewFormContext } from '../defaults';
import { discardDraft, findOpenDraft, saveDraft, storeForm, viewDraft } from '../drafts';

const NO_DEFAULTS = { cardId: null, customerId: null, glValues: {} };
const open = (savedId) => app.openDraft(savedId);
const setCurrency = (currency) => saveDefaults(app, { ...NO_DEFAULTS, currency });
const CODED = { classId: 'meals', glValues: { ENT: '02', CC: '100' } };

afterEach(() => jest.restoreAllMocks());

test('a draft with changes survives a restart, and is the one that opens', async () => {
  await app.saveExpense({ amount: '1' });
  const { expenseId, form } = await open();
  await storeForm(app, expenseId, { ...form, amount: '1,6' });
  await app.start();
  expect(await findOpenDraft(app)).toMatchObject({ expenseId, form: { amount: '1,6' } });
  expect(await app.expenses()).toHaveLength(1);
});

test('saving three times at once saves one expense', async () => {
  const { expenseId, form: opened } = await open();
  const form = { ...opened, amount: '45', classId: 'supplies' };
  await Promise.allSettled([1, 2, 3].map(() => saveDraft(app, expenseId, form)));
  expect(await app.expenses()).toMatchObject([{ amountCents: 4500 }]);
});

test('the report gives every expense exactly as stored, the latest day and entry first', async () => {
  const notes = ['["a", 1]', 'null', '007', 'a\\b "c"\n\t\u2028🧾', ''];
  for (const [index, day] of ['02', '03', '02', '01', '03'].entries()) {
    const amount = index === 0 ? '0.01' : '999999.99';
    await app.saveExpense({ ...CODED, amount, note: notes[index], date: `2026-03-${day}` });
  }
  const stored = (await app.expenses()).map(({ receipts: _, ...expense }) => expense);
  expect(stored.map(({ note }) => note)).toEqual(notes);
  expect((await app.report()).expenses).toMatchObject([4, 1, 2, 0, 3].map((at) => stored[at]));
});

test('a write that fails is undone, and takes no other write with it', async () => {
  const draft = await open();
  const failing = app.write(async (tx, id) => {
    await insertDraft(tx, id, { ...draft, expenseId: 'undone' });
    throw new Error('interrupted');
  });
  await Promise.allSettled([failing, app.describe('Denver')]);
  expect(await viewDraft(app, 'undone')).toBeNull();
  expect((await app.report()).tripDescription).toBe('Denver');
});

test('rows are newest first, each with its own receipt count', async () => {
  await app.saveExpense({ amount: '1', date: '2026-03-02' }, [jpegOfSize(9), jpegOfSize(9)]);
  await app.saveExpense({ amount: '2', date: '2026-03-01' }, [jpegOfSize(9)]);
  await app.saveExpense({ amount: '3', date: '2026-03-02' });
  const { expenses: rows } = await app.report();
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
      await insertExpense(tx, report.id, app.device.newId(), expense);
  });
  await expect(open()).rejects.toThrow('A report can hold 1,000 expenses');
  expect((await open(expense.id)).saved).not.toBeNull();
});

test('a default that is no longer listed fills nothing', async () => {
  const defaults = { cardId: 'card-2', customerId: 'gone', glValues: { ENT: '01', CC: '999' } };
  await saveDefaults(app, { ...defaults, currency: 'USD' });
  for (const list of ['cards', 'customers', 'lookups/ENT', 'lookups/CC']) await app.refresh(list);
  expect((await viewFormContext(app)).defaults).toEqual({
    cardId: 'card-2',
    customerId: null,
    glValues: { ENT: '01' },
  });
});

test('the currency can be corrected only if the server sets none and nothing has been sent', async () => {
  await expect(setCurrency('EUR')).rejects.toThrow(/no longer be changed/);
  delete standIn.company.baseCurrency;
  await app.signIn();
  const { expenseId } = await open(await app.saveExpense({ amount: '45' }));
  await expect(setCurrency('yen')).rejects.toThrow(/not a currency code/);
  await setCurrency('eur');
  expect(await app.expenses()).toMatchObject([{ amountCents: 4500, currency: 'EUR' }]);
  expect((await viewDraft(app, expenseId)).form.currency).toBe('EUR');

  await discardDraft(app, expenseId);
  await app.describe('Denver');
  standIn.faults.add({ call: 'expense', effect: 'loseReply' });
  await app.upload();
  expect(standIn.ledger.expenses).toMatchObject([{ amount: '45.00', currency: 'EUR' }]);
  await expect(setCurrency('GBP')).rejects.toThrow(/no longer be changed/);
});

test('Save never reports success without a draft to save', async () => {
  const { expenseId, form: opened } = await open();
  const form = { ...opened, amount: '45', classId: 'supplies' };
  app.sqlite.exec('delete from drafts');
  await expect(saveDraft(app, expenseId, form)).rejects.toThrow(/missing/);
});

test('the id of an uploaded expense is never opened as a new one', async () => {
  const savedId = await app.saveExpense({ amount: '45' });
  await app.describe('Denver');
  await app.upload();
  await expect(open(savedId)).rejects.toThrow(/no longer on this device/);
});

test('a card expense that becomes re-billed keeps its card, and nothing is due', async () => {
  const id = await add(0, { type: 'companyCard', cardId: 'card-2', amount: '200' });
  await app.saveExpense({ type: 'rebilled', customerId: 'cust-1' }, [], id);
  expect(await app.report()).toMatchObject({
    ...{ totalCents: 20000, dueCents: 0 },
    expenses: [{ type: 'rebilled', cardId: 'card-2' }],
  });
});

test('a slip onto Mileage and back changes nothing, even across a kill', async () => {
  const id = await add(0, { ...CODED, type: 'companyCard', cardId: 'card-2', amount: '200' });
  const [before, prefill] = [await app.expenses(), await viewFormContext(app)];
  await storeForm(app, id, withType((await open(id)).form, 'mileage', prefill));
  await app.start();
  const draft = await open(id);
  const form = withType(draft.form, 'companyCard', prefill);
  expect(hasChanges({ ...draft, form })).toBe(false);
  await saveDraft(app, id, form);
  expect(await app.expenses()).toEqual(before);
});

test('the server gets what the form shows, and no default that does not apply', async () => {
  const defaults = { cardId: 'card-1', customerId: 'cust-2', glValues: CODED.glValues };
  await saveDefaults(app, { ...defaults, currency: 'USD' });
  const driven = await app.saveExpense({ type: 'mileage', classId: 'mileage', quantity: '10' });
  await app.saveExpense({ type: 'regular', classId: 'meals', amount: '1' }, [], driven);
  const note = ' "Quoted" <b>bold</b> & 🧾\nsecond line ';
  await add(0, { type: 'rebilled', amount: '20', note });
  const [{ expenseId, form }, prefill] = [await open(), await viewFormContext(app)];
  const byCard = withPaidWithCard(withType(form, 'rebilled', prefill), true, prefill);
  await saveDraft(app, expenseId, { ...byCard, classId: 'supplies', amount: '300' });
  expect(await app.report()).toMatchObject({ totalCents: 32100, dueCents: 2100 });

  await app.describe('Denver');
  await app.upload();
  expect(standIn.ledger.expenses).toMatchObject([
    { ...CODED, type: 'regular', quantity: null, rate: null, cardId: null, customerId: null },
    { type: 'rebilled', cardId: null, customerId: 'cust-2', note },
    { type: 'rebilled', cardId: 'card-1', customerId: 'cust-2' },
  ]);
});

test('a saved rate stays when its class changes, until the class is picked again', async () => {
  const id = await app.saveExpense({ ...CODED, type: 'mileage', classId: 'van', quantity: '13' });
  standIn.company.classes.find((each) => each.id === 'van').rate = '250';
  await app.refresh('expense-classes');
  await app.saveExpense({ note: 'edited' }, [], id);
  await expect(app.saveExpense({ classId: 'van', quantity: '5000' }, [], id)).rejects.toThrow(
    /over the amount limit/,
  );
  expect(await app.expenses()).toMatchObject([{ rate: '0.725', amountCents: 943 }]);
});

test('an amount saved in one region is the same after a move to another', async () => {
  app.surroundings.region = GERMANY;
  const id = await add(0, { amount: '1.500' });
  expect((await open(id)).form.amount).toBe('1500,00');
  app.surroundings.region = US;
  await app.saveExpense({}, [], id);
  expect(await app.expenses()).toMatchObject([{ amountCents: 150000 }]);
});

test('after a flight, today is that of the new time zone, without a restart', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2026-08-20T20:00-07:00'));
  for (const timeZone of ['America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Honolulu']) {
    app.surroundings.region = { ...US, timeZone };
    await add();
  }
  await app.describe('Round the world');
  expect(await app.upload()).toEqual({ kind: 'complete' });
  const days = standIn.ledger.expenses.map(({ date }) => date);
  expect(days).toEqual(['2026-08-20', '2026-08-21', '2026-08-20']);
});

test.each([
  ['lacks most fields', '{"amount":"12.50"}', '12.50'],
  ['has broken fields', '{"amount":"12.50","type":"bus","glValues":7,"setAside":[1]}', '12.50'],
  ['has fields of a later release', '{"amount":"12.50","tip":{}}', '12.50'],
  ['is no object', 'null', ''],
  ['is no JSON', '{"amount":"12.', ''],
])('a draft whose form %s opens, and is saved with its photo', async (_how, json, amount) => {
  const { expenseId } = await open();
  await app.attach(expenseId, pictureSavingAs(jpegOfSize(10)));
  app.sqlite.prepare('update drafts set form = ?, opened_form = ?').run(json, json);
  await app.start();
  const { form } = await findOpenDraft(app);
  expect(form).toMatchObject({ amount, type: 'regular', note: '', glValues: {}, cardId: null });
  const filled = { amount: '12.50', date: '2026-01-05', currency: 'USD', classId: 'supplies' };
  await saveDraft(app, expenseId, { ...form, ...filled });
  expect(await app.expenses()).toMatchObject([{ amountCents: 1250, receipts: [{}] }]);
});

test('broken JSON in the defaults, the GL values or a failure keeps nothing from opening', async () => {
  await add();
  app.sqlite.exec(`update accounts set defaults = '{';
    update expenses set gl_values = '[', upload_error = '{"code":"fromTheFuture"}'`);
  expect((await app.report()).expenses).toMatchObject([
    { amountCents: 4500, glValues: {}, failure: { code: 'refused' } },
  ]);
  expect((await viewFormContext(app)).defaults).toEqual(NO_DEFAULTS);
});

describe('a failure', () => {
  beforeEach(() => app.describe('Denver'));

  test.each([
    ['a meal', { ...CODED, amount: '1659.84' }],
    ['a drive', { ...CODED, type: 'mileage', classId: 'van', quantity: '13.5' }],
  ])('of %s stays after an unchanged Save, and goes with a change', async (_name, changes) => {
    const id = await add(1, changes);
    standIn.faults.add({ call: 'expense', effect: 'refuse', reason: 'over budget' });
    await app.upload();
    await app.saveExpense({}, [], id);
    expect(await whatIsLeft()).toEqual(['none, failed, over budget']);
    await app.saveExpense({ note: 'approved' }, [], id);
    expect(await whatIsLeft()).toEqual(['none, pending']);
  });

  test('of a missing photo stays until that photo is replaced', async () => {
    const id = await add(1, { ...CODED, classId: 'lodging' });
    const [{ receipts }] = await app.expenses();
    rmSync(join(app.root, 'receipts', receipts[0].fileName));
    await app.upload();
    await app.saveExpense({}, [], id);
    await app.saveExpense({ note: 'edited' }, [], id);
    expect(await whatIsLeft()).toEqual([expect.stringMatching(/failed, Receipt 1: .*missing/)]);
    await open(id);
    await app.keeper.detach(id, receipts[0].id);
    await app.saveExpense({}, [jpegOfSize(10)], id);
    expect(await whatIsLeft()).toEqual(['none, pending']);
  });

  test('for a stale value leads to the one pick that has to be made again', async () => {
    const id = await add(0, CODED);
    standIn.company.lookups.CC.shift();
    await app.upload();
    for (const list of ['lookups/ENT', 'lookups/CC']) await app.refresh(list);
    const [{ failure, stalePicks }] = (await app.report()).expenses;
    expect(isStaleValue(failure)).toBe(true);
    expect(stalePicks).toMatchObject([{ list: 'lookups/CC', code: '100' }]);
    await app.saveExpense({ glValues: { ENT: '02', CC: '500' } }, [], id);
    await app.upload();
    expect(standIn.ledger.expenses).toMatchObject([{ glValues: { ENT: '02', CC: '500' } }]);
  });
});

test('a withdrawn card, customer or GL value is marked on its row, by name', async () => {
  const refreshAll = () => Promise.all(['cards', 'customers', 'lookups/CC'].map(app.refresh));
  await refreshAll();
  const payers = { paidWithCard: true, cardId: 'card-1', customerId: 'cust-1' };
  await add(0, { ...CODED, ...payers, type: 'rebilled' });
  await add();
  const { cards, customers, lookups } = standIn.company;
  for (const list of [cards, customers, lookups.CC]) list.shift();
  await refreshAll();
  const { expenses } = await app.report();
  expect(expenses.map(({ stalePicks }) => stalePicks.map((pick) => nameOf(pick)))).toEqual([
    [],
    ['Corporate Visa •••• 4417', 'Harborline Logistics', '100 · Sales'],
  ]);
});
