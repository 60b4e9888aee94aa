import { todayIn } from '@/libs/rules/days';
import { shareDone } from '@/libs/rules/upload-progress';
import { documentsOf, notesOn, resultOf, summaryText } from '@/libs/rules/upload-result';
import { deleteExpense } from '@/services/drafts';
import { startNewReport } from '@/services/report';
import { GERMANY, US } from '@/test-kit/node-device';
import { add, addEach, app, callsOf, standIn, until, whatIsLeft } from '@/test-kit/with-stand-in';

const COMPLETE = { kind: 'complete' };
const meet = (fault) => standIn.faults.add({ call: 'expense', effect: 'refuse', ...fault });
const result = async () =>
  resultOf(app.uploads.run.rows, app.uploads.run.ending, await app.report());
const notes = async () =>
  notesOn((await result()).sent, app.uploads.run.reportId, (await app.report()).deliveries);
const deliveries = async () =>
  (await app.report()).deliveries.map(({ serverDocId, count }) => [serverDocId, count]);
const holdingDocuments = () => standIn.ledger.expenses.map(({ serverDocId }) => serverDocId);

async function remove(id) {
  await app.openDraft(id);
  await deleteExpense(app, id);
}

beforeEach(() => app.describe('Denver'));

test('failures come first, and the result follows corrections and deletions', async () => {
  const [sent, corrected, deleted, paused] = await addEach(10, 20, 30, 40);
  for (const id of [corrected, deleted]) meet({ id });
  meet({ id: paused, status: 401 });
  await app.upload();
  const order = async () => (await result()).rows.map(({ expense }) => expense.id);
  expect(await order()).toEqual([corrected, deleted, paused, sent]);
  expect(await result()).toMatchObject({ leftCount: 3, failedCount: 2, hadFailure: true });

  await app.saveExpense({ amount: '21' }, [], corrected);
  await remove(deleted);
  expect(await result()).toMatchObject({
    rows: [{ expense: { amountCents: 2100 } }, {}, {}],
    ...{ leftCount: 2, failedCount: 0, hadFailure: true },
  });

  await app.upload();
  expect(await result()).toMatchObject({ leftCount: 0, hadFailure: false, sent: [{}, {}, {}] });
  expect(await notes()).toEqual([]);
});

test('after Stop, nothing is said to have failed', async () => {
  await addEach(10, 20, 30);
  meet({ skip: 1, effect: 'timeOut' });
  const uploading = app.upload();
  await until(() => callsOf('expense').length === 2 && shareDone(app.uploads.run.rows) === 1 / 3);
  app.uploads.stop();
  await uploading;
  expect(await result()).toMatchObject({
    ...{ leftCount: 2, failedCount: 0, hadFailure: false },
    ...{ mayNeedNewReport: false, mayNeedSignIn: false },
  });
});

test.each([
  [{ status: 403 }, true],
  [{ call: 'report', status: 403 }, true],
  [{ effect: 'reply', status: 302, headers: { Location: '/portal/sign-in' } }, true],
  [{ status: 422 }, false],
])('after %j, a sign-in is offered: %s', async (fault, mayNeedSignIn) => {
  await add();
  meet(fault);
  await app.upload();
  expect(await result()).toMatchObject({ mayNeedSignIn });
});

test('a closed document offers a new report, which clears the old failures', async () => {
  await add();
  standIn.closedDocuments.add('ER-1001');
  await app.upload();
  expect(await whatIsLeft()).toEqual(['none, failed, the document is closed']);
  expect(await result()).toMatchObject({ mayNeedNewReport: true });
  await startNewReport(app);
  expect(await whatIsLeft()).toEqual(['none, pending']);
  await app.describe('Denver, part two');
  expect([await app.upload(), holdingDocuments()]).toEqual([COMPLETE, ['ER-1002']]);
});

test('after the last failed expense is deleted, the next trip has its own document and rows', async () => {
  const [, personal] = await addEach(10, 20);
  meet({ id: personal });
  await app.upload();
  await remove(personal);
  expect(await result()).toMatchObject({ leftCount: 0, mayNeedNewReport: true });
  await startNewReport(app);
  expect((await app.report()).tripDescription).toBe('');
  await addEach(30);
  await app.describe('Boulder');
  await app.upload();
  expect(holdingDocuments()).toEqual(['ER-1001', 'ER-1002']);
  expect((await result()).sent).toMatchObject([{ amountCents: 3000 }]);
  expect(await deliveries()).toEqual([['ER-1002', 1]]);
});

describe('after an unclear try and a new report', () => {
  async function uploadTwice(first, between = () => undefined) {
    await add();
    meet(first);
    await app.upload();
    await startNewReport(app);
    between();
    expect(await app.upload()).toEqual(COMPLETE);
    return documentsOf((await result()).sent);
  }

  test('the earlier document is named if it has the expense, and no other is made', async () => {
    expect(await uploadTwice({ effect: 'loseReply' })).toEqual(['ER-1001']);
    expect([standIn.ledger.documents.length, await deliveries()]).toEqual([1, [['ER-1001', 1]]]);
  });

  test('the new document is named if the earlier one says that it has not', async () => {
    const close = () => standIn.closedDocuments.add('ER-1001');
    expect(await uploadTwice({ status: 500 }, close)).toEqual(['ER-1002']);
    expect(holdingDocuments()).toEqual(['ER-1002']);
  });

  test.each([404, 500])('none is named if the earlier one answers %i', async (status) => {
    expect(await uploadTwice({ effect: 'loseReply' }, () => meet({ status }))).toEqual([]);
    expect(await deliveries()).toEqual([[null, 1]]);
    expect(await notes()).toEqual([expect.stringMatching(/did not say which document/)]);
  });
});

test('after a kill, the report tells how many are in which document, and the rest follow', async () => {
  await addEach(10, 20, 30);
  meet({ skip: 1, effect: 'timeOut' });
  const { uploads } = app;
  const killed = app.upload();
  await until(async () => callsOf('expense').length === 2 && (await app.expenses()).length === 2);
  await app.start();
  expect(await app.report()).toMatchObject({
    totalCents: 5000,
    deliveries: [{ serverDocId: 'ER-1001', count: 1, day: todayIn(US) }],
  });
  uploads.stop();
  await killed;

  expect(await app.upload()).toEqual(COMPLETE);
  expect(holdingDocuments()).toEqual(Array(3).fill('ER-1001'));
  expect(await deliveries()).toEqual([['ER-1001', 3]]);
  expect(await notes()).toEqual([expect.stringMatching(/leave out what was sent before/)]);
});

test('a finished upload’s rows are not carried into the next trip', async () => {
  await add(1);
  meet({ call: 'receipt', status: 500 });
  await app.upload();
  await startNewReport(app);
  await app.upload();
  await addEach(20);
  await app.describe('Boulder');
  await app.upload();
  expect((await result()).rows).toMatchObject([{ expense: { amountCents: 2000 } }]);
});

test('the summary has the document, a line an expense by date, and both totals', async () => {
  await add(0, { amount: '1659.84', date: '2026-03-02', note: 'Printer\n and paper' });
  await add(0, { type: 'companyCard', cardId: 'card-1', amount: '30', date: '2026-03-01' });
  const byCard = { paidWithCard: true, cardId: 'card-1', customerId: 'cust-1' };
  await add(0, { type: 'rebilled', ...byCard, amount: '5', date: '2026-03-03' });
  await app.upload();
  const { sent } = await result();
  expect(
    summaryText(app.uploads.run.tripDescription, sent, [], 'USD', GERMANY).split('\n'),
  ).toEqual([
    'Denver',
    'Document ER-1001',
    '',
    '1. März 2026 · Office supplies · Company card · 30,00 USD',
    '2. März 2026 · Office supplies · Regular · 1.659,84 USD · Printer and paper',
    '3. März 2026 · Office supplies · Re-billed, card · 5,00 USD',
    '',
    'Total Expenses: 1.694,84 USD',
    'Amount Due You: 1.659,84 USD',
  ]);
});
