import { rmSync } from 'node:fs';

import * as fc from 'fast-check';

import { commitDraft, deleteDraftedExpense } from '@/db/drafts';
import { startNewReport } from '@/db/reports';
import { canRemove, canRotate, isLocked } from '@/libs/rules/model';
import { jpegOfSize } from '@/test-kit/disk-folder';

import { HostileWorld, NETWORK_FAULTS } from './hostile-world';

const RUNS = Number(process.env.UPLOAD_RUNS ?? 300);
const SEED = Number(process.env.UPLOAD_SEED ?? 2027);
const CALM = { calls: [], mishap: null };
const GL_VALUES = { ENT: '01', CC: '100' };

// For each type: what the user enters for the number n, and what the server must then hold.
const dollars = (n) => ({
  amount: `${n}.25`,
  quantity: null,
  rate: null,
  cardId: null,
  customerId: null,
});
const ENTRIES = {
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

const entry = fc.record({
  type: fc.constantFrom(...Object.keys(ENTRIES)),
  n: fc.integer({ min: 1, max: 999 }),
  photoCount: fc.nat(3),
});
const edit = fc.record({
  kind: fc.constantFrom(
    ...['change', 'change', 'change', 'add', 'delete'],
    ...['removePhoto', 'rotatePhoto', 'reword', 'newReport'],
  ),
  pick: fc.nat(20),
  entry,
});
const call = fc.record({
  fault: fc.option(fc.constantFrom(...NETWORK_FAULTS), { freq: 2 }),
  ticksThere: fc.nat(3),
  ticksBack: fc.nat(3),
});
const attempt = fc.record({
  calls: fc.array(call, { maxLength: 20, size: 'max' }),
  mishap: fc.option(
    fc.record({
      kind: fc.constantFrom('kill', 'kill', 'stop', 'failedWrite'),
      atStep: fc.noBias(fc.nat(110)),
    }),
    { freq: 3 },
  ),
  edits: fc.array(edit, { maxLength: 3 }),
});
const trips = fc.record({
  ignoresKey: fc.boolean(),
  entries: fc.array(entry, { minLength: 1, maxLength: 5 }),
  attempts: fc.array(attempt, { minLength: 1, maxLength: 6 }),
});

/** Keeps its own record of what it entered, and does only what the screens allow. */
class Employee {
  /** By note, which is unique: the server's own check of ids must not be what passes the test. */
  entered = new Map();
  neverToArrive = [];
  description = 'Trip 0';
  newReports = 0;
  rewordings = 0;
  private notesUsed = 0;

  constructor(private app) {}

  async enter({ type, n, photoCount }, existing = null) {
    const note = existing?.note ?? `note ${this.notesUsed++}`;
    const [typed, values] = ENTRIES[type](n);
    const photos = Array.from({ length: photoCount }, () => jpegOfSize(40)).slice(
      0,
      10 - (existing?.receipts.length ?? 0),
    );
    const changes = { type, classId: 'meals', glValues: GL_VALUES, note, ...typed };
    await this.app.saveExpense(changes, photos, existing?.id);

    const record = this.entered.get(note) ?? { photos: new Set() };
    if (!existing || !isLocked(existing)) record.values = { type, glValues: GL_VALUES, ...values };
    for (const photo of photos) record.photos.add(photo.toString('hex'));
    this.entered.set(note, record);
  }

  async edit({ kind, pick, entry: values }) {
    const { app } = this;
    const list = await app.expenses();
    const expense = list[pick % list.length];
    if (kind === 'add') return this.enter(values);
    if (kind === 'change') return this.enter(values, expense);
    if (kind === 'newReport' && (await app.report()).serverDocId) {
      this.newReports += 1;
      await app.write((tx, id) => startNewReport(tx, id, app.newId()));
    }
    if (kind === 'reword' && !(await app.report()).serverDocId) {
      await app.describe((this.description = `Trip ${++this.rewordings}`));
    }
    if (kind === 'delete' && list.length > 1) {
      await app.openDraft(expense.id);
      await app.keeper.drop((tx) => deleteDraftedExpense(tx, app.accountId));
      this.entered.delete(expense.note);
      if (!isLocked(expense)) this.neverToArrive.push(expense.note);
    }
    const index = pick % expense.receipts.length;
    const receipt = expense.receipts[index];
    const mayChange = { removePhoto: canRemove, rotatePhoto: canRotate }[kind];
    if (receipt && mayChange?.(receipt))
      await this.changePhoto(expense, index, kind === 'rotatePhoto');
  }

  private async changePhoto({ id: expenseId, note, receipts }, index, rotates) {
    const { app } = this;
    const { photos } = this.entered.get(note);
    const { form } = await app.openDraft(expenseId);
    photos.delete(await hexOf(app, receipts[index]));
    const changed = await app.keeper[rotates ? 'rotate' : 'detach'](expenseId, receipts[index]);
    if (rotates) photos.add(await hexOf(app, changed[index]));
    await app.keeper.drop((tx) => commitDraft(tx, app.accountId, form));
  }
}

const hexOf = async (app, { fileName }) => (await app.folder.read(fileName)).toString('hex');

async function expectNothingLostOrDoubled({ app, server }, employee) {
  const { ledger } = server;
  const onDevice = await app.expenses();
  const notes = ledger.expenses.map(({ note }) => note);
  expect(notes).toEqual([...new Set(notes)]);
  expect(notes.filter((note) => employee.neverToArrive.includes(note))).toEqual([]);

  for (const [note, { values, photos }] of employee.entered) {
    const stored = ledger.expenses.find((each) => each.note === note);
    const kept = onDevice.find((each) => each.note === note);
    expect(stored ?? kept).toBeDefined();
    if (stored) expect(stored).toMatchObject(values);

    const storedPhotos = ledger.receipts
      .filter(({ expenseId }) => expenseId === stored?.id)
      .map((receipt) => ledger.readPhoto(receipt).toString('hex'));
    const keptPhotos = await Promise.all((kept?.receipts ?? []).map((each) => hexOf(app, each)));
    expect([...storedPhotos, ...keptPhotos]).toEqual(expect.arrayContaining([...photos]));
    if (!server.ignoresIdempotencyKey) expect(storedPhotos).toEqual([...new Set(storedPhotos)]);
  }
}

async function takeTrip({ ignoresKey, entries, attempts }, alterStorage = undefined) {
  const world = new HostileWorld();
  const { app, server } = world;
  server.ignoresIdempotencyKey = ignoresKey;
  await world.start();
  await world.signIn();
  const employee = new Employee(app);
  await app.describe(employee.description);
  for (const each of entries) await employee.enter(each);

  for (const script of [...attempts, CALM]) {
    const storedBefore = server.ledger.expenses.length;
    await world.upload(script, alterStorage);
    await expectNothingLostOrDoubled(world, employee);
    for (const { serverDocId } of server.ledger.expenses.slice(storedBefore)) {
      const document = server.ledger.documents.find((each) => each.serverDocId === serverDocId);
      expect(document.tripDescription).toBe(employee.description);
    }
    if (script === CALM || (await app.expenses()).length === 0) break;
    for (const each of script.edits) await employee.edit(each);
  }

  expect([await app.expenses(), await app.folder.list()]).toEqual([[], []]);
  expect(await app.report()).toMatchObject({
    status: 'draft',
    tripDescription: '',
    serverDocId: null,
  });
  expect(world.mostAtOnce.expenses).toBeLessThanOrEqual(1);
  expect(world.mostAtOnce.receipts).toBeLessThanOrEqual(4);
  // One document, and another only where the user asked for one.
  const documentsInUse = new Set(server.ledger.expenses.map(({ serverDocId }) => serverDocId));
  expect(documentsInUse.size).toBeLessThanOrEqual(1 + employee.newReports);
  if (!ignoresKey) {
    const asked = employee.newReports + employee.rewordings;
    expect(server.ledger.documents.length).toBeLessThanOrEqual(1 + asked);
  }
  app.sqlite.close();
  rmSync(app.root, { recursive: true });
}

test(
  `every expense and receipt arrives exactly once, in ${RUNS} random trips`,
  () =>
    fc.assert(
      fc.asyncProperty(trips, (trip) => takeTrip(trip)),
      { seed: SEED, numRuns: RUNS },
    ),
  RUNS * 1000,
);

// Each bug alters one of the machine's writes.
const marking = (alter) => (storage) => ({
  ...storage,
  markExpense: (id, mark) => storage.markExpense(id, alter(mark)),
});
test.each([
  [
    'an expense is not locked before it leaves',
    marking((mark) => (mark.serverCopy === 'maybe' ? { uploadError: null } : mark)),
  ],
  [
    'an expense counts as uploaded before its receipts',
    marking((mark) =>
      mark.serverCopy === 'stored' ? { ...mark, uploadStatus: 'uploaded' } : mark,
    ),
  ],
  ['the document is forgotten', (storage) => ({ ...storage, markDocument: async () => undefined })],
])('the same trips catch a planted bug: %s', async (_bug, alterStorage) => {
  const property = fc.asyncProperty(trips, (trip) => takeTrip(trip, alterStorage));
  const { errorInstance } = await fc.check(property, {
    seed: 2027,
    numRuns: 300,
    endOnFailure: true,
  });
  // An assertion must be what failed, not the harness.
  expect(errorInstance).toHaveProperty('matcherResult');
});
