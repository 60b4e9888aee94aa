import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { PATIENCE } from '@/libs/ap/deadlines';
import { discardDraft, saveDraft } from '@/services/drafts';
import { describeTrip, startNewReport } from '@/services/report';
import { startSlowLink } from '@/test-kit/slow-link';
import {
  add,
  addEach,
  app,
  callsOf,
  photos,
  standIn,
  storedAmounts,
  until,
  whatIsLeft,
} from '@/test-kit/with-stand-in';

import { previewUpload } from '../gate';
import { createUploadStorage } from '../storage';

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
    const { expenseId, form } = await open(await add());
    expect(await app.upload()).toEqual({ cause: 'draft', expenseId });
    await saveDraft(app, expenseId, { ...form, amount: '46' });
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
    await app.signIn();
    expect(await app.upload()).toMatchObject({ message: expect.stringMatching(/Only EUR/) });
  });

  test('shows the count and both totals first, and sends nothing for that', async () => {
    await add();
    await add(0, { type: 'companyCard', cardId: 'card-1', amount: '30' });
    standIn.calls.length = 0;
    expect(await previewUpload(app)).toEqual({
      ...{ tripDescription: 'Denver', count: 2, currency: 'USD' },
      ...{ totalCents: 7500, dueCents: 4500 },
    });
    expect(standIn.calls).toEqual([]);
  });

  test('lets one upload run at a time', async () => {
    await add();
    const [first, second] = await Promise.allSettled([app.upload(), app.upload()]);
    expect([first.value, second.status]).toEqual([COMPLETE, 'rejected']);
    expect([callsOf('report').length, callsOf('expense').length]).toEqual([1, 1]);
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
  await add(2, { note: 'a private note', amount: '4321.87' });
  expect(await app.upload()).toEqual(COMPLETE);
  const file = readFileSync(join(app.root, 'expenses.db'), 'latin1');
  expect(file).not.toMatch(/a private note|Denver|4321\.87/);
  expect(await app.files()).toEqual([]);
  expect(app.sqlite.prepare('select id from photos').all()).toEqual([]);
  expect(await app.report()).toMatchObject({
    tripDescription: '',
    serverDocId: null,
  });
});

test('when the report call fails, nothing else is sent', async () => {
  await add();
  standIn.faults.add({ call: 'report', effect: 'refuse', reason: 'no open period' });
  expect(await app.upload()).toMatchObject({
    kind: 'reportFailed',
    failure: { words: 'no open period' },
  });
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
  expect(await app.upload()).toEqual({ kind: 'signInNeeded', wasTokenAccepted: call !== 'report' });
  expect((await app.expenses()).map(({ uploadStatus }) => uploadStatus)).not.toContain('failed');
  expect(await app.upload()).toEqual(COMPLETE);
  expect(standIn.ledger).toMatchObject({ documents: [{}], expenses: [{}, {}], receipts: [{}, {}] });
});

test('a missing photo fails its expense before anything of it is sent', async () => {
  await add(2);
  const [{ receipts }] = await app.expenses();
  rmSync(join(app.root, 'receipts', receipts[1].fileName));
  await app.upload();
  expect(await whatIsLeft()).toEqual([
    expect.stringMatching(/^none, failed, Receipt 2: the photo is missing/),
  ]);
  expect(callsOf('report')).toEqual([]);
});

test.each([
  ['zeroed', (bytes) => bytes.fill(0)],
  ['zeroed in the middle', (bytes) => bytes.fill(0, 100, 200)],
  ['cut short', (bytes) => bytes.subarray(0, 100)],
])('a photo that was %s is caught before it is sent, and the rest go on', async (_how, spoil) => {
  await add(1);
  await add(1, { amount: '7' });
  const path = join(app.root, 'receipts', (await app.expenses())[0].receipts[0].fileName);
  writeFileSync(path, spoil(readFileSync(path)));
  await app.upload();
  expect(await whatIsLeft()).toEqual([
    expect.stringMatching(/^none, failed, Receipt 1: the photo is damaged/),
  ]);
  expect([storedAmounts(), callsOf('receipt').length]).toEqual([['7.00'], 1]);
});

describe('a keystroke in the description that lands after the tap on Upload', () => {
  test('blocks no retry', async () => {
    await add();
    const { id } = await app.report();
    standIn.faults.add({ call: 'expense', effect: 'refuse' });
    const uploading = app.upload();
    await expect(describeTrip(app, id, '')).rejects.toThrow(/until the upload has ended/);
    await uploading;
    await expect(describeTrip(app, id, '')).rejects.toThrow(/already has/);
    expect(await app.upload()).toEqual(COMPLETE);
    expect(standIn.ledger.documents).toMatchObject([{ tripDescription: 'Denver' }]);
  });

  test('does not name the next trip', async () => {
    await add();
    const { id } = await app.report();
    await app.upload();
    await expect(describeTrip(app, id, 'Denver!')).rejects.toThrow(/already has/);
    expect((await app.report()).tripDescription).toBe('');
  });
});

test('the disk fills as the report call returns: once freed, a reworded report goes up', async () => {
  await add();
  app.sqlite.exec(`
    create table ballast (bytes);
    create trigger fill after update of server_doc_id on reports
      begin insert into ballast values (zeroblob(1000000)); end;
    pragma max_page_count = 1`);
  expect(await app.upload()).toEqual({
    kind: 'deviceFault',
    message: expect.stringMatching(/storage is full/),
  });
  expect([callsOf('report').length, await whatIsLeft()]).toEqual([1, ['none, pending']]);

  app.sqlite.exec('pragma max_page_count = 100000');
  await app.describe('Boulder');
  expect(await app.upload()).toEqual(COMPLETE);
  expect(standIn.ledger.documents[1]).toMatchObject({ tripDescription: 'Boulder' });
  expect(standIn.ledger.expenses).toMatchObject([{ serverDocId: 'ER-1002' }]);
});

test('nothing that the server lacks can be wiped, whoever asks', async () => {
  const id = await add(1);
  const storage = createUploadStorage(app);
  await expect(storage.wipe(id)).rejects.toThrow(/not acknowledged/);
  await storage.markExpense(id, { serverCopy: 'stored' });
  await expect(storage.wipe(id)).rejects.toThrow(/not acknowledged/);
  expect(await app.files()).toHaveLength(1);
});

describe('pages', () => {
  const storedPages = () => standIn.ledger.receipts.map((each) => standIn.ledger.readPhoto(each));

  test('arrive in order, also when the first is slow', async () => {
    const pages = photos(3);
    await app.saveExpense({ amount: '45' }, pages);
    standIn.faults.add({ call: 'receipt', effect: 'delay', delayMs: 100 });
    await app.upload();
    expect(storedPages()).toEqual(pages);
  });

  test('wait behind one that fails, and a retry sends only what is left', async () => {
    const pages = photos(3);
    await app.saveExpense({ amount: '45' }, pages);
    standIn.faults.add({ call: 'receipt', skip: 1, effect: 'refuse', status: 500 });
    await app.upload();
    expect(await whatIsLeft()).toEqual(['stored, failed, Receipt 2: server unavailable']);
    expect(await app.files()).toHaveLength(3);
    expect(await app.upload()).toEqual(COMPLETE);
    expect([callsOf('expense').length, callsOf('receipt').length]).toEqual([1, 4]);
    expect(storedPages()).toEqual(pages);
  });

  test('one that was refused as sideways can be rotated, which clears its failure', async () => {
    const id = await add(1);
    standIn.faults.add({ call: 'receipt', effect: 'refuse', reason: 'it is sideways' });
    await app.upload();
    expect(await whatIsLeft()).toEqual(['stored, failed, Receipt 1: it is sideways']);
    const { form, receipts } = await open(id);
    await app.keeper.rotate(id, receipts[0].id);
    const [turned] = await app.draftReceipts(id);
    await saveDraft(app, id, form);
    expect(await whatIsLeft()).toEqual(['stored, pending']);
    await app.upload();
    expect(standIn.ledger.receipts).toMatchObject([{ fileName: turned.fileName }]);
  });

  test('one whose reply was lost is known to be in doubt, whatever a later 404 says', async () => {
    const id = await add(2);
    standIn.faults.add({ call: 'receipt', effect: 'loseReply' });
    standIn.faults.add({ call: 'receipt', effect: 'refuse', status: 404 });
    for (let tries = 0; tries < 2; tries++) {
      await app.upload();
      const { receipts } = await open(id);
      expect(receipts.map(({ sendTried }) => sendTried)).toEqual([true, false]);
      await discardDraft(app, id);
    }
  });
});

test('the required last receipt of a locked expense can only be replaced', async () => {
  const expenseId = await add(1, { classId: 'lodging', glValues: { ENT: '01', CC: '100' } });
  standIn.faults.add({ call: 'receipt', effect: 'refuse', status: 413 });
  await app.upload();
  const { form, receipts } = await open(expenseId);
  await app.keeper.detach(expenseId, receipts[0].id);
  await expect(saveDraft(app, expenseId, form)).rejects.toThrow(/requires a receipt/);
  await app.saveExpense({}, photos(1), expenseId);
  expect(await app.upload()).toEqual(COMPLETE);
  expect(callsOf('expense')).toHaveLength(1);
});

test('a new report with only receipts left to send makes no empty document', async () => {
  await add(1);
  standIn.faults.add({ call: 'receipt', effect: 'refuse', status: 500 });
  await app.upload();
  await startNewReport(app);
  expect(await app.upload()).toEqual(COMPLETE);
  expect(standIn.ledger.documents).toHaveLength(1);
});

test('nothing is edited while it runs, and Stop leaves the rest pending', async () => {
  const [first] = [await add(), await add()];
  standIn.faults.add({ call: 'expense', effect: 'timeOut' });
  const uploading = app.upload();
  await until(() => callsOf('expense').length === 1);
  await expect(open(first)).rejects.toThrow(/until the upload has ended/);
  await expect(app.describe('Elsewhere')).rejects.toThrow(/until the upload has ended/);
  app.uploads.stop();

  expect(await uploading).toEqual({ kind: 'stopped' });
  expect(await app.report()).toMatchObject({
    tripDescription: 'Denver',
    serverDocId: 'ER-1001',
  });
  expect(await app.expenses()).toMatchObject([
    { uploadStatus: 'pending', serverCopy: 'maybe' },
    { uploadStatus: 'pending', serverCopy: 'none' },
  ]);
});

test('the receipts of four expenses travel at once, beside the expenses', async () => {
  const ids = [];
  for (const photoCount of [2, 2, 1, 1, 1, 0]) ids.push(await add(photoCount));
  standIn.faults.add({ call: 'receipt', effect: 'timeOut', times: 6 });
  const uploading = app.upload();
  await until(async () => callsOf('receipt').length >= 4 && (await app.expenses()).length === 5);
  app.uploads.stop();
  await uploading;
  expect([callsOf('receipt').sort(), callsOf('expense')]).toEqual([ids.slice(0, 4).sort(), ids]);
});

test('going offline ends it, with the unsent expenses pending', async () => {
  await addEach(10, 20);
  standIn.faults.add({ call: 'expense', effect: 'timeOut' });
  const uploading = app.upload();
  await until(() => callsOf('expense').length === 1);
  app.surroundings.set({ isOnline: false });
  expect(await uploading).toEqual({ kind: 'stopped' });
  expect(await whatIsLeft()).toEqual(['maybe, pending', 'none, pending']);
  app.surroundings.set({ isOnline: true });
  expect(await app.upload()).toEqual(COMPLETE);
});

test('in the background it starts no call and fails nothing, and it goes on when the app returns', async () => {
  await addEach(10, 20, 30);
  // As Android 15 does: the call under way is cut, and the app is told that it is offline.
  standIn.faults.add({ call: 'expense', effect: 'reset', afterStoring: true });
  const take = standIn.faults.take.bind(standIn.faults);
  standIn.faults.take = (call, id) => {
    const fault = take(call, id);
    if (fault) app.surroundings.set({ isInFront: false, isOnline: false });
    return fault;
  };
  const uploading = app.upload();
  await until(() => !app.surroundings.isInFront());
  const callCount = standIn.calls.length;
  // Only time can show that nothing happens.
  await sleep(200);
  expect(standIn.calls).toHaveLength(callCount);
  expect(await whatIsLeft()).toEqual(['maybe, pending', 'none, pending', 'none, pending']);

  app.surroundings.set({ isInFront: true });
  app.surroundings.set({ isOnline: true });
  expect(await uploading).toEqual(COMPLETE);
  expect(storedAmounts()).toEqual(['10.00', '20.00', '30.00']);
});

test('lists give way to an upload, and are fetched after it', async () => {
  await add();
  standIn.faults.add({ id: '/customers', effect: 'timeOut' });
  standIn.calls.length = 0;
  const underWay = app.refresh('customers');
  await until(() => standIn.calls.length === 1);
  const uploading = app.upload();
  const asked = app.refresh('lookups/CC');
  expect(await Promise.all([uploading, underWay, asked])).toEqual([COMPLETE, 'changed', 'changed']);
  const order = standIn.calls.map(({ call }) => call);
  expect(order).toEqual(['list', 'report', 'expense', 'list', 'list']);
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
    expect(await whatIsLeft()).toEqual(['stored, failed, Receipt 1: server unavailable']);
    expect(await app.files()).toHaveLength(1);
  });
});
