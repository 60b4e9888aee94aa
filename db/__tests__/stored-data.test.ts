import { cpSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import BetterSqlite from 'better-sqlite3';
import sharp from 'sharp';

import { describeFailure } from '@/libs/rules/failure';
import { nameOf } from '@/libs/rules/picks';
import { deleteExpense, findOpenDraft, saveDraft } from '@/services/drafts';
import { viewPick } from '@/services/lists/lists';
import { startStandIn } from '@/stand-in/server';
import { scratchFolder } from '@/test-kit/disk-folder';
import { NodeApp } from '@/test-kit/node-app';
import { connectionTo, readMigrations } from '@/test-kit/sqlite';

import { readAccount } from '../accounts';
import { openDatabase } from '../database';

const [DEMO, COLLEAGUE] = [1, 2];

function copyOf(release) {
  const copy = scratchFolder();
  cpSync(join('db/__tests__/stored', release), copy, { recursive: true });
  return { device: join(copy, 'device'), server: join(copy, 'server') };
}

let app, copy, standIn;

function onCopyOf(release) {
  beforeEach(async () => {
    copy = copyOf(release);
    app = new NodeApp(copy.device);
    app.sqlite.pragma('synchronous = off');
    standIn = await startStandIn({ folder: copy.server });
  });
  afterEach(() => Promise.all([app.sqlite.close(), standIn.close()]));
}

// The stored accounts name a port that is long gone, so no sign-in could lead to them.
async function startAs(accountId) {
  const userId = accountId === DEMO ? 'u-100' : 'u-200';
  standIn.sessions.set('token', { userId, expiresAt: Infinity });
  await app.start();
  Object.assign(app, { accountId, serverUrl: standIn.url, token: 'token' });
}

describe.each([
  { release: '1.0.0', sentCount: null, unfinishedCount: 0 },
  { release: '2.0.0', sentCount: 1, unfinishedCount: 2 },
])('what $release stored', ({ release, sentCount, unfinishedCount }) => {
  onCopyOf(release);

  test('opens whole', async () => {
    await startAs(DEMO);
    expect(await app.report()).toMatchObject({
      tripDescription: 'Denver site visit',
      serverDocId: 'ER-1001',
      deliveries: expect.arrayContaining([
        expect.objectContaining({ serverDocId: 'ER-1001', count: sentCount }),
      ]),
    });
    const expenses = await app.expenses();
    const coded = { date: '2027-01-04', currency: 'USD', glValues: { ENT: '01', CC: '400' } };
    expect(expenses).toMatchObject([
      { ...coded, note: 'receipt to go', amountCents: 2000, serverCopy: 'stored' },
      { ...coded, cardId: 'card-1', amountCents: 3000, failure: { words: 'period is closed' } },
      { ...coded, quantity: '13', rate: '0.725', amountCents: 943, serverCopy: 'maybe' },
      { ...coded, customerId: 'cust-2', amountCents: 165984, serverCopy: 'none' },
    ]);
    expect(expenses[0].receipts.filter(({ remoteKey }) => remoteKey)).toHaveLength(1);
    expect((await app.write(readAccount)).defaults).toEqual({
      cardId: 'card-1',
      customerId: 'cust-2',
      glValues: { CC: '400' },
    });
    const listed = await viewPick(app, { list: 'lookups/CC', code: '400' });
    expect(listed).toMatchObject({ label: 'Field service', isStale: false });

    const draft = await findOpenDraft({ ...app, accountId: COLLEAGUE });
    expect(draft.form).toMatchObject({ amount: '1,6', note: 'Zürich 🧾' });
    const receipts = [...draft.receipts, ...expenses.flatMap((expense) => expense.receipts)];
    expect(receipts).toHaveLength(4);
    for (const { fileName, sizeBytes } of receipts) {
      expect(await sharp(await app.device.folder.read(fileName)).metadata()).toMatchObject({
        size: sizeBytes,
      });
    }
  });

  test('finishes its upload into the same document', async () => {
    await startAs(DEMO);
    expect(await app.upload()).toEqual({ kind: 'complete' });
    const { documents, expenses, receipts } = standIn.ledger;
    expect(expenses.map(({ amount }) => amount)).toEqual([
      '10.00',
      '20.00',
      '30.00',
      '9.43',
      '1659.84',
    ]);
    expect([documents.length, receipts.length]).toEqual([1, 3]);
    // What is left is the other account's.
    expect([await app.expenses(), (await app.files()).length]).toEqual([[], 1 + unfinishedCount]);
  });

  test('has a draft that is saved and uploaded, with its photo', async () => {
    await startAs(COLLEAGUE);
    const { expenseId, form, receipts } = await findOpenDraft(app);
    const photo = await app.device.folder.read(receipts[0].fileName);
    await saveDraft(app, expenseId, { ...form, classId: 'supplies' });
    for (const { id } of (await app.report()).unfinished) await deleteExpense(app, id);
    await app.describe('Zürich');
    expect(await app.upload()).toEqual({ kind: 'complete' });
    const { ledger } = standIn;
    expect(ledger.expenses.at(-1)).toMatchObject({
      ...{ id: expenseId, type: 'regular', amount: '1.60', currency: 'USD' },
      ...{ note: 'Zürich 🧾', cardId: null, serverDocId: 'ER-1002' },
    });
    expect(ledger.readPhoto(ledger.receipts.at(-1))).toEqual(photo);
  });
});

describe('what only 2.0.0 stored', () => {
  onCopyOf('2.0.0');

  test('has an unfinished expense with its reading, and one whose scan is taken up again', async () => {
    const scan = jest.fn(async () => ({ crop: null, isLegible: false, lines: [] }));
    app.ownDevice.scanner = { scan };
    await startAs(COLLEAGUE);
    expect(scan).toHaveBeenCalledTimes(1);
    expect((await app.report()).unfinished).toMatchObject([
      { note: 'Harbor Cab', amountCents: 2870, receiptCount: 1 },
      { note: '', amountCents: null, receiptCount: 1, isScanning: false },
    ]);
    expect(await app.keeper.listStrays()).toEqual([]);
  });
});

describe('what only 1.0.0 stored', () => {
  onCopyOf('1.0.0');

  test('has photos without a digest, and one that is zeroed is still not sent', async () => {
    await startAs(DEMO);
    const { id, receipts } = (await app.expenses()).at(-1);
    expect(receipts[0].digest).toBeNull();
    const path = join(copy.device, 'receipts', receipts[0].fileName);
    writeFileSync(path, Buffer.alloc(statSync(path).size));
    await app.upload();
    expect(await app.expenses()).toMatchObject([
      { id, serverCopy: 'none', failure: { code: 'photoDamaged', receipt: 1 } },
    ]);
  });

  const MISSING = 'the photo is missing from this device. Delete it and take it again';
  test.each([
    ['refused', 'period is closed', 'period is closed'],
    ['refused', 'it said "no"\\', 'it said "no"\\'],
    ['refused', 'value no longer valid', 'value no longer valid'],
    ['refused', 'refused with status 400', 'the server refused it without a reason (status 400)'],
    ['no answer', 'server unavailable', 'server unavailable'],
    ['unsent', 'receipt 1 is missing from this device: retake it', `Receipt 1: ${MISSING}`],
    ['unsent', 'receipt 10 is missing from this device: retake it', `Receipt 10: ${MISSING}`],
    ['receipt to go', 'receipt 2 is missing from this device: retake it', `Receipt 2: ${MISSING}`],
    ['receipt to go', 'server unavailable', 'Receipt 2: server unavailable'],
    ['receipt to go', 'too dark', 'Receipt 2: too dark'],
    [
      'receipt to go',
      'refused with status 413',
      'Receipt 2: it is too large for the server (status 413)',
    ],
  ])('on the expense "%s", the sentence %j becomes a code', async (note, sentence, shown) => {
    app.sqlite
      .prepare("update expenses set upload_status = 'failed', upload_error = ? where note = ?")
      .run(sentence, note);
    await startAs(DEMO);
    const { failure } = (await app.expenses()).find((expense) => expense.note === note);
    expect(describeFailure(failure)).toBe(shown);
  });

  test('keeps the names of its picks once they have left their lists', async () => {
    app.sqlite.exec(`
      insert into list_versions values (91, 1, 'cards', 'x', 1), (92, 1, 'customers', 'x', 1);
      insert into list_batches values (91, 91, ''), (92, 92, '');
      insert into list_values values
        (901, 91, 91, '', 'card-1', 'Visa •••• 4417', null),
        (902, 92, 92, '', 'cust-2', 'Prairie Grain Co-op', null)`);
    await startAs(DEMO);
    Object.assign(standIn.company, { cards: [], customers: [], lookups: {} });
    for (const list of ['cards', 'customers', 'lookups/CC']) await app.refresh(list);
    const { expenses } = await app.report();
    const staleNamesOf = (wanted) =>
      expenses.find(({ note }) => note === wanted).stalePicks.map((pick) => nameOf(pick));
    expect(staleNamesOf('refused')).toEqual(['Visa •••• 4417', '400 · Field service']);
    expect(staleNamesOf('unsent')).toEqual(['Prairie Grain Co-op', '400 · Field service']);
  });
});

describe('a later migration', () => {
  let sqlite;
  const migrate = (script) => openDatabase(connectionTo(sqlite), [...readMigrations(), script]);
  const receiptCount = () => sqlite.prepare('select count(*) from receipts').pluck().get();
  beforeEach(() => (sqlite = new BetterSqlite(join(copyOf('1.0.0').device, 'expenses.db'))));

  test('that fails changes nothing', async () => {
    await expect(migrate('delete from receipts; nonsense')).rejects.toMatchObject({
      code: 'SQLITE_ERROR',
    });
    expect(receiptCount()).toBe(3);
  });

  test('that rebuilds the expenses keeps their receipts', async () => {
    await migrate(`create table rebuilt as select * from expenses;
      drop table expenses; alter table rebuilt rename to expenses`);
    expect(receiptCount()).toBe(3);
  });
});
