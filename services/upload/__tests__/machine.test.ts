import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { commitDraft } from '@/db/drafts';
import { startNewReport } from '@/db/reports';
import { PATIENCE } from '@/libs/ap/deadlines';
import { jpegOfSize } from '@/test-kit/disk-folder';
import { startSlowLink } from '@/test-kit/slow-link';
import { app, callsOf, standIn } from '@/test-kit/with-stand-in';

const photos = (count, size = 2000) => Array.from({ length: count }, () => jpegOfSize(size));
const add = (photoCount = 0, changes = {}) =>
  app.saveExpense({ amount: '45', ...changes }, photos(photoCount));
const open = (savedId) => app.openDraft(savedId);
const classNamed = (wanted) => standIn.company.classes.find(({ id }) => id === wanted);
const COMPLETE = { kind: 'complete' };

beforeEach(() => app.describe('Denver'));

describe('the gate', () => {
  test.each([
    ['  ', /Enter a trip description/],
    ['x'.repeat(201), /at most 200/],
  ])('refuses a bad description (%#)', async (text, message) => {
    await add();
    await app.describe(text);
    expect(await app.upload()).toEqual({
      cause: 'description',
      message: expect.stringMatching(message),
    });
    expect(callsOf('report')).toEqual([]);
  });

  test('refuses an empty report', async () => {
    expect(await app.upload()).toMatchObject({ cause: 'empty' });
  });

  test('refuses while the editor is open, and leaves its draft alone', async () => {
    const { form } = await open(await add());
    expect(await app.upload()).toEqual({ cause: 'draft' });
    await app.write((tx, id) => commitDraft(tx, id, { ...form, amount: '46' }));
    await app.upload();
    expect(standIn.ledger.expenses).toMatchObject([{ amount: '46.00' }]);
  });

  test('names an expense that its class now makes invalid, unless it is locked', async () => {
    const [locked, free] = [await add(), await add()];
    standIn.faults.add({ id: locked, effect: 'loseReply' });
    standIn.faults.add({ id: free, effect: 'refuse' });
    await app.upload();
    classNamed('supplies').requiresReceipt = true;
    await app.refresh('expense-classes');
    expect(await app.upload()).toMatchObject({ cause: 'expense', expenseId: free });
    await app.saveExpense({}, photos(1), free);
    expect(await app.upload()).toEqual(COMPLETE);
  });

  test('refuses amounts in a currency that the server has stopped using', async () => {
    await add();
    standIn.company.baseCurrency = 'EUR';
    await app.signIn(app.server);
    expect(await app.upload()).toMatchObject({ message: expect.stringMatching(/Only EUR/) });
  });

  test('sends only the elements that the class still has', async () => {
    await add(0, { classId: 'meals', glValues: { ENT: '01', CC: '100' } });
    classNamed('meals').variableElements = ['CC'];
    await app.refresh('expense-classes');
    expect(await app.upload()).toEqual(COMPLETE);
    expect(standIn.ledger.expenses[0].glValues).toEqual({ CC: '100' });
  });
});

test('a wipe leaves no trace in the database file or the folder', async () => {
  await add(2, { note: 'a private note' });
  expect(await app.upload()).toEqual(COMPLETE);
  const file = readFileSync(join(app.root, 'expenses.db'), 'latin1');
  expect(file).not.toMatch(/a private note|Denver/);
  expect(await app.folder.list()).toEqual([]);
  expect(await app.report()).toMatchObject({
    tripDescription: '',
    status: 'draft',
    serverDocId: null,
  });
});

test('when the report call fails, nothing else is sent', async () => {
  await add();
  standIn.faults.add({ call: 'report', effect: 'refuse', reason: 'no open period' });
  expect(await app.upload()).toEqual({ kind: 'reportFailed', reason: 'no open period' });
  expect(await app.expenses()).toMatchObject([{ uploadStatus: 'pending', serverCopy: 'none' }]);
  expect(callsOf('expense')).toEqual([]);
});

test('a description reworded after a lost reply is the one that the expenses get', async () => {
  await add();
  standIn.faults.add({ call: 'report', effect: 'loseReply' });
  await app.upload();
  await app.describe('Boulder');
  await app.upload();
  const { serverDocId } = standIn.ledger.expenses[0];
  expect(standIn.ledger.documents).toContainEqual(
    expect.objectContaining({ serverDocId, tripDescription: 'Boulder' }),
  );
});

test.each([
  [401, 'maybe'],
  [404, 'maybe'],
  [422, 'none'],
])('after an unclear try, a %i leaves the server copy as "%s"', async (status, serverCopy) => {
  await add();
  standIn.faults.add({ call: 'expense', effect: 'refuse', status: 500 });
  standIn.faults.add({ call: 'expense', effect: 'refuse', status });
  await app.upload();
  await app.upload();
  expect(await app.expenses()).toMatchObject([{ serverCopy }]);
});

test.each(['report', 'expense', 'receipt'])('a 401 on the %s call fails nothing', async (call) => {
  await add(1);
  await add(1);
  standIn.faults.add({ call, effect: 'refuse', status: 401 });
  expect(await app.upload()).toEqual({ kind: 'signInNeeded' });
  expect((await app.expenses()).map(({ uploadStatus }) => uploadStatus)).not.toContain('failed');
  expect(await app.upload()).toEqual(COMPLETE);
  expect(standIn.ledger).toMatchObject({ documents: [{}], expenses: [{}, {}], receipts: [{}, {}] });
});

test('a missing photo fails its expense before anything of it is sent', async () => {
  await add(2);
  const [{ receipts }] = await app.expenses();
  rmSync(join(app.root, 'receipts', receipts[1].fileName));
  await app.upload();
  expect(await app.expenses()).toMatchObject([
    { serverCopy: 'none', uploadError: expect.stringMatching(/receipt 2 is missing/) },
  ]);
});

test('the required last receipt of a locked expense can only be replaced', async () => {
  const expenseId = await add(1, { classId: 'lodging', glValues: { ENT: '01', CC: '100' } });
  standIn.faults.add({ call: 'receipt', effect: 'refuse', status: 413 });
  await app.upload();
  const { form, receipts } = await open(expenseId);
  await app.keeper.detach(expenseId, receipts[0]);
  await expect(app.write((tx, id) => commitDraft(tx, id, form))).rejects.toThrow(
    /requires a receipt/,
  );
  await app.saveExpense({}, photos(1), expenseId);
  expect(await app.upload()).toEqual(COMPLETE);
  expect(callsOf('expense')).toHaveLength(1);
});

test('a new report with only receipts left to send makes no empty document', async () => {
  await add(1);
  standIn.faults.add({ call: 'receipt', effect: 'refuse', status: 500 });
  await app.upload();
  await app.write((tx, id) => startNewReport(tx, id, app.newId()));
  expect(await app.upload()).toEqual(COMPLETE);
  expect(standIn.ledger.documents).toHaveLength(1);
});

test('nothing is edited while it runs, and Stop leaves the rest pending', async () => {
  const [first] = [await add(), await add()];
  standIn.faults.add({ call: 'expense', effect: 'timeOut' });
  const controller = new AbortController();
  let uploading;
  await new Promise((resolve) => {
    const onEvent = ({ kind }) => kind === 'expenseSending' && resolve(null);
    uploading = app.upload({ signal: controller.signal, onEvent });
  });
  await expect(open(first)).rejects.toThrow(/until the upload has ended/);
  await expect(app.describe('Elsewhere')).rejects.toThrow(/until the upload has ended/);
  controller.abort();

  expect(await uploading).toEqual({ kind: 'stopped' });
  expect(await app.report()).toMatchObject({
    tripDescription: 'Denver',
    status: 'partiallyUploaded',
  });
  expect(await app.expenses()).toMatchObject([
    { uploadStatus: 'pending', serverCopy: 'maybe' },
    { uploadStatus: 'pending', serverCopy: 'none' },
  ]);
});

test('four receipts travel at once, beside the expenses', async () => {
  const ids = [await add(6), await add()];
  standIn.faults.add({ call: 'receipt', effect: 'timeOut', times: 6 });
  const controller = new AbortController();
  const uploading = app.upload({ signal: controller.signal });
  while (callsOf('receipt').length < 4 || standIn.ledger.expenses.length < 2) {
    await new Promise((resolve) => setTimeout(resolve, 20));
  }
  controller.abort();
  await uploading;
  expect([callsOf('receipt').length, callsOf('expense')]).toEqual([4, ids]);
});

describe('on a clock that runs 50 times as fast', () => {
  const SCALE = 50;
  const patience = {
    baseMs: PATIENCE.baseMs / SCALE,
    slowestBitsPerSecond: PATIENCE.slowestBitsPerSecond * SCALE,
  };

  test('a 2 MB photo gets through a 100 kbit/s link, byte for byte', async () => {
    const [photo] = photos(1, 2_000_000);
    await app.saveExpense({ amount: '1' }, [photo]);
    const link = await startSlowLink(standIn.port, 100_000 * SCALE);
    const ending = await app.upload({ serverUrl: link.url, patience }).finally(link.close);
    expect(ending).toEqual(COMPLETE);
    expect(standIn.ledger.readPhoto(standIn.ledger.receipts[0]).equals(photo)).toBe(true);
  });

  test('a dead link times out, and the photo stays', async () => {
    await app.saveExpense({ amount: '1' }, photos(1, 200_000));
    standIn.faults.add({ call: 'receipt', effect: 'timeOut' });
    expect(await app.upload({ patience })).toEqual({ kind: 'partial' });
    expect(await app.expenses()).toMatchObject([{ uploadError: 'server unavailable' }]);
    expect(await app.folder.list()).toHaveLength(1);
  });
});
