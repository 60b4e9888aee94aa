import { deepEqual, equal, ok } from 'node:assert/strict';

import * as fc from 'fast-check';

import { readReport } from '@/db/reports';
import { isLocked } from '@/libs/rules/model';
import { isUploaded } from '@/libs/rules/upload-progress';
import '@/test-kit/short-stacks';
import { runStatement } from '@/test-kit/sqlite';

import { Employee, ENTRIES, hexOf } from './employee';
import { NETWORK_FAULTS } from './hostile-network';
import { CALM, HostileWorld } from './hostile-world';

const RUNS = Number(process.env.UPLOAD_RUNS ?? 300);
const SEED = Number(process.env.UPLOAD_SEED ?? 2027);

const entry = fc.record({
  type: fc.constantFrom(...Object.keys(ENTRIES)),
  n: fc.integer({ min: 1, max: 999 }),
  photoCount: fc.nat(3),
});
const edit = fc.record({
  kind: fc.constantFrom(
    ...['change', 'change', 'change', 'add', 'delete'],
    ...['removePhoto', 'rotatePhoto', 'reword', 'newReport', 'newReport', 'checkServer'],
  ),
  pick: fc.nat(20),
  entry,
});
const call = fc.record({
  fault: fc.option(fc.noBias(fc.constantFrom(...Object.keys(NETWORK_FAULTS))), { freq: 2 }),
  ticksThere: fc.nat(3),
  ticksBack: fc.nat(3),
});
const atStep = fc.noBias(fc.nat(130));
const attempt = fc.record({
  calls: fc.array(call, { maxLength: 20, size: 'max' }),
  mishap: fc.option(
    fc.record({ kind: fc.constantFrom('kill', 'kill', 'stop', 'failedWrite'), atStep }),
    { freq: 3 },
  ),
  hiding: fc.option(fc.record({ atStep, ticks: fc.nat(9) }), { freq: 2 }),
  closesDocuments: fc.constantFrom(false, false, false, true),
  edits: fc.array(edit, { maxLength: 3 }),
});
const trips = fc.record({
  habits: fc.record({
    ignoresIdempotencyKey: fc.boolean(),
    answersRepeatsWith409: fc.boolean(),
  }),
  entries: fc.array(entry, { minLength: 1, maxLength: 5 }),
  attempts: fc.array(attempt, { minLength: 1, maxLength: 6 }),
});

const hasNoRepeats = (list) => new Set(list).size === list.length;
const rowsOf = ({ sqlite }, query) => runStatement(sqlite, query, []);

// These checks run by the thousand, and Node's assertions cost far less than Jest's.
function checkNothingLostOrDoubled({ app, server }, employee, onDevice) {
  const { ledger } = server;
  const notes = ledger.expenses.map(({ note }) => note);
  ok(hasNoRepeats(notes), 'an expense is stored twice');
  ok(!notes.some((note) => employee.neverToArrive.includes(note)), 'a deleted expense arrived');

  for (const [note, { values, pages }] of employee.entered) {
    const stored = ledger.expenses.find((each) => each.note === note);
    const kept = onDevice.find((each) => each.note === note);
    ok(stored ?? kept, 'an expense is lost');
    if (stored) deepEqual(stored, { ...stored, ...values });
    if (stored && kept) ok(isLocked(kept), 'an expense that the server has can be edited');

    const arrived = ledger.receipts
      .filter(({ expenseId }) => expenseId === stored?.id)
      .map((receipt) => ledger.readPhoto(receipt).toString('hex'));
    const keptPages = (kept?.receipts ?? []).map((each) => hexOf(app, each));
    ok(
      pages.every((page) => [...arrived, ...keptPages].includes(page)),
      'a photo is lost',
    );
    ok(server.ignoresIdempotencyKey || hasNoRepeats(arrived), 'a photo is stored twice');
    const order = arrived.map((page) => pages.indexOf(page)).filter((index) => index >= 0);
    deepEqual(order, order.toSorted(), 'pages are out of order');
    for (const [index, { remoteKey, sendTried }] of (kept?.receipts ?? []).entries()) {
      if (remoteKey) ok(arrived.includes(keptPages[index]) && sendTried, 'a photo counts as sent');
    }
  }
}

function checkNamedDocuments({ app, server: { ledger } }, onDevice) {
  const sent = (app.uploads.run?.rows ?? []).filter(isUploaded).map(({ expense }) => expense);
  for (const { id, serverDocId } of [...sent, ...onDevice.filter(isLocked)]) {
    const stored = ledger.expenses.find((each) => each.id === id);
    if (stored && serverDocId !== null) equal(serverDocId, stored.serverDocId);
  }
  for (const [serverDocId, count] of rowsOf(app, 'select server_doc_id, count from deliveries')) {
    const held = ledger.expenses.filter((each) => each.serverDocId === serverDocId);
    ok(serverDocId === null || count <= held.length, 'a document is said to hold too many');
  }
}

/** Uploads once, checks all that must hold at any time, and returns the expenses that are left. */
async function uploadAndCheck(world, employee, script, alterStorage) {
  const { app, server } = world;
  const { ledger } = server;
  const storedBefore = ledger.expenses.length;
  const inDoubtBefore = rowsOf(
    app,
    "select id || server_doc_id from expenses where server_copy = 'maybe'",
  ).flat();
  const mustRestart = await world.upload(script, alterStorage);
  // A start would wipe such a row.
  equal(rowsOf(app, "select id from expenses where upload_status = 'uploaded'").length, 0);
  if (mustRestart) await world.start();

  const left = await app.expenses();
  checkNothingLostOrDoubled(world, employee, left);
  checkNamedDocuments(world, left);
  ok(world.sentIntoOutage.size <= 1, 'an outage locked more than one expense');
  for (const { id, serverDocId } of ledger.expenses.slice(storedBefore)) {
    // An expense in doubt is first offered to the document that may have it.
    if (inDoubtBefore.includes(id + serverDocId)) continue;
    const document = ledger.documents.find((each) => each.serverDocId === serverDocId);
    equal(document.tripDescription, employee.description);
  }
  return left;
}

async function takeTrip(world, { habits, entries, attempts }, alterStorage) {
  await world.beginTrip(habits);
  const { app, server } = world;
  const { ledger } = server;
  const employee = new Employee(app, server);
  await employee.setOut(entries);

  let left;
  for (const script of attempts) {
    left = await uploadAndCheck(world, employee, script, alterStorage);
    if (left.length === 0) break;
    if (script.closesDocuments) {
      for (const { serverDocId } of ledger.documents) server.closedDocuments.add(serverDocId);
    }
    for (const each of script.edits) await employee.edit(each);
  }
  // On a calm network the user gets through, at worst after following the result's advice once.
  if (left.length > 0) left = await uploadAndCheck(world, employee, CALM, alterStorage);
  if (left.length > 0) {
    ok(server.answersRepeatsWith409 || server.closedDocuments.size > 0, 'a calm upload failed');
    await employee.followAdvice(left);
    left = await uploadAndCheck(world, employee, CALM, alterStorage);
  }

  const { tripDescription, serverDocId } = await app.write(readReport);
  deepEqual(
    [left.length, (await app.files()).length, tripDescription, serverDocId],
    [0, 0, '', null],
  );
  ok(world.mostAtOnce.expenses <= 1 && world.mostAtOnce.receipts <= 4, 'too many calls at once');
  // One document, and another only where the user asked for one.
  const documentsInUse = new Set(ledger.expenses.map((each) => each.serverDocId));
  ok(documentsInUse.size <= 1 + employee.newReports, 'the report is split');
  if (!server.ignoresIdempotencyKey) {
    const asked = employee.newReports + employee.rewordings;
    ok(ledger.documents.length <= 1 + asked, 'a document is made twice');
  }
  world.endTrip();
}

function everyTripArrives(alterStorage = undefined) {
  let cleanWorld = null;
  return fc.asyncProperty(trips, async (trip) => {
    const world = cleanWorld ?? new HostileWorld();
    cleanWorld = null;
    await takeTrip(world, trip, alterStorage);
    cleanWorld = world;
  });
}

test(
  `every expense and receipt arrives exactly once, in ${RUNS} random trips`,
  () => fc.assert(everyTripArrives(), { seed: SEED, numRuns: RUNS }),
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
    marking((mark) => (mark.serverCopy === 'maybe' ? { ...mark, serverCopy: undefined } : mark)),
  ],
  [
    'an expense counts as uploaded before its receipts',
    marking((mark) =>
      mark.serverCopy === 'stored' ? { ...mark, uploadStatus: 'uploaded' } : mark,
    ),
  ],
  ['the document is forgotten', (storage) => ({ ...storage, markDocument: async () => undefined })],
  [
    'an answer that was not understood unlocks',
    marking((mark) =>
      mark.failure?.code === 'notUnderstood' ? { ...mark, serverCopy: 'none' } : mark,
    ),
  ],
  [
    'a receipt counts as sent when it leaves',
    (storage) => ({
      ...storage,
      markReceipt: (id, mark) => storage.markReceipt(id, { remoteKey: 'early', ...mark }),
    }),
  ],
  [
    'the first document is named, wherever the expense went',
    marking((mark) => (mark.serverDocId ? { ...mark, serverDocId: 'ER-1001' } : mark)),
  ],
])('the same trips catch a planted bug: %s', async (_bug, alterStorage) => {
  const { errorInstance } = await fc.check(everyTripArrives(alterStorage), {
    seed: 2027,
    numRuns: 300,
    endOnFailure: true,
  });
  // An assertion must be what failed, not the harness.
  expect(errorInstance).toHaveProperty('code', 'ERR_ASSERTION');
});
