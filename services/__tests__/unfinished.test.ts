import { insertExpense } from '@/db/expenses';
import { hasChanges } from '@/libs/rules/draft';
import { app, standIn } from '@/test-kit/with-stand-in';
import {
  addPhoto,
  bill,
  daysAgo,
  draftOf,
  draftPhotos,
  enter,
  formOnScreen,
  life,
  restart,
  save,
  scan,
  scanned,
  shoot,
} from '@/test-kit/with-scripted-device';

import {
  deleteExpense,
  discardDraft,
  findOpenDraft,
  leaveUnfinished,
  saveAndRepeat,
} from '../drafts';
import { signOut } from '../session';
import { previewUpload } from '../upload/gate';

async function pileOf(count) {
  const ids = [];
  for (let n = 1; n <= count; n++) ids.push(await shoot(bill('Diner', `${n}.50`), true));
  return ids;
}
const finishLater = async (id) => leaveUnfinished(app, id, await formOnScreen(id));
const unfinished = async () => (await app.report()).unfinished;

beforeEach(() => app.describe('Denver'));

test('twenty shots survive a kill and a sign-out, count in no total, and are one account’s', async () => {
  life.hold('scan');
  const ids = await pileOf(20);
  await restart();
  await signOut(app);
  await app.signIn(app, 'colleague');
  await scanned();
  expect(await unfinished()).toEqual([]);
  await app.signIn();
  expect(await findOpenDraft(app)).toBeNull();
  expect(await app.report()).toMatchObject({
    ...{ totalCents: 0, dueCents: 0, expenses: [] },
    unfinished: ids.map((id, index) => ({ id, amountCents: index * 100 + 150, receiptCount: 1 })),
  });
});

test('Finish later keeps what was typed, and a reading that lands later fills the rest', async () => {
  const scanner = life.hold('scan');
  const id = await shoot(bill('Diner', '9.50'));
  await enter(id, { note: 'Lunch' });
  await finishLater(id);
  expect(await unfinished()).toMatchObject([{ amountCents: null, isScanning: true }]);
  scanner.release();
  await scanned();
  expect(await unfinished()).toMatchObject([
    { note: 'Lunch', amountCents: 950, date: daysAgo(2), isScanning: false },
  ]);
});

test('a saved expense cannot be left unfinished', async () => {
  const { expenseId } = await app.openDraft(await app.saveExpense({ amount: '1' }));
  await expect(finishLater(expenseId)).rejects.toThrow('Save this expense, or cancel');
});

test('Cancel goes back to how it was left and keeps the photos, and Delete removes them', async () => {
  const id = await scan(bill('Diner', '9.50'), true);
  await addPhoto(id, { name: 'Slip' });
  await scanned();
  expect(hasChanges(await draftOf(id))).toBe(false);
  await enter(id, { amount: '99' });
  await discardDraft(app, id);
  expect([(await formOnScreen(id)).amount, await draftPhotos(id)]).toEqual([
    '9.50',
    ['Diner 1/1', 'Slip'],
  ]);
  await deleteExpense(app, id);
  expect([await unfinished(), await app.files()]).toEqual([[], []]);
});

test('Upload leads to the oldest, and Save to the next, round the pile', async () => {
  await app.saveExpense({ amount: '10' });
  const [first, second, third] = await pileOf(3);
  await scanned();
  const blocker = { cause: 'draft', expenseId: first };
  expect([await previewUpload(app), await app.upload()]).toEqual([blocker, blocker]);
  expect(standIn.ledger.documents).toEqual([]);
  expect(await save(await scan(bill('Cab', '20.00')))).toBeNull();

  expect((await save(second)).expenseId).toBe(third);
  expect((await save(third)).expenseId).toBe(first);
  expect(await save(first)).toBeNull();
  expect(await previewUpload(app)).toMatchObject({ count: 5, totalCents: 3750 });
});

test('unfinished expenses count towards the thousand, and can still be saved', async () => {
  await app.saveExpense({ amount: '1' });
  const [[expense], report] = [await app.expenses(), await app.report()];
  await app.write(async (tx) => {
    for (let n = 1; n < 998; n++) await insertExpense(tx, report.id, `copy-${n}`, expense);
  });
  const ids = await pileOf(2);
  await scanned();
  const files = await app.files();
  await expect(pileOf(1)).rejects.toThrow('A report can hold 1,000 expenses');
  await expect(save(ids[0], {}, saveAndRepeat)).rejects.toThrow('can hold 1,000');
  expect(await app.files()).toEqual(files);
  for (const id of ids) await save(id);
  expect(await app.expenses()).toHaveLength(1000);
});
