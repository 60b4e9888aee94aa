import { suggestClasses } from '@/libs/rules/class-suggestions';
import { fileOf } from '@/test-kit/scripted-device';
import { app, standIn } from '@/test-kit/with-stand-in';
import {
  bill,
  daysAgo,
  draftOf,
  enter,
  formOnScreen,
  save,
  savedPhotos,
  scan,
  scanned,
} from '@/test-kit/with-scripted-device';

import { countFollowers, makeDefault, saveDefaults } from '../defaults';
import { deleteExpense, discardDraft, leaveUnfinished, saveAndRepeat } from '../drafts';
import { rememberPick, search, viewClasses, viewRecentClassIds } from '../lists/lists';
import { importAsExpenses } from '../receipts/import';

const CODED = { ENT: '01', CC: '100' };
const defaultsWith = (changes) => ({
  ...{ currency: 'USD', cardId: null, customerId: null, glValues: CODED },
  ...changes,
});

beforeEach(async () => {
  // No two picks share a millisecond, as with a person's taps.
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => ++now);
  for (const list of ['cards', 'customers', 'lookups/ENT', 'lookups/CC']) await app.refresh(list);
});
afterEach(() => jest.restoreAllMocks());

describe('Repeat', () => {
  test('saves, and opens the next day’s copy without receipts, up to today', async () => {
    const first = await scan(bill('Garage', '12.00', 'VISA ****4417'));
    const second = await save(first, {}, saveAndRepeat);
    const third = await save(second.expenseId, {}, saveAndRepeat);
    await save((await save(third.expenseId, {}, saveAndRepeat)).expenseId);
    const same = { amountCents: 1200, note: 'Garage', type: 'companyCard', cardId: 'card-1' };
    expect(await app.expenses()).toMatchObject(
      [2, 1, 0, 0].map((ago) => ({ ...same, date: daysAgo(ago) })),
    );
    expect(await savedPhotos()).toEqual([['Garage 1/1'], [], [], []]);
  });

  test('takes the class’s present rate, and leaves the original at its own', async () => {
    const drive = { type: 'mileage', classId: 'van', quantity: '13', glValues: CODED };
    const id = await app.saveExpense({ ...drive, date: daysAgo(3) });
    standIn.company.classes.find((each) => each.id === 'van').rate = '1.00';
    await app.refresh('expense-classes');
    await app.openDraft(id);
    await save((await save(id, {}, saveAndRepeat)).expenseId);
    expect(await app.expenses()).toMatchObject([{ amountCents: 943 }, { amountCents: 1300 }]);
  });

  test('of a locked expense is free to edit, and Cancel drops only the copy', async () => {
    const id = await app.saveExpense({ amount: '5' });
    app.sqlite.exec("update expenses set server_copy = 'maybe'");
    await app.openDraft(id);
    const copy = await save(id, {}, saveAndRepeat);
    expect(copy).toMatchObject({ saved: null, form: { amount: '5.00' } });
    await discardDraft(app, copy.expenseId);
    expect(await app.expenses()).toMatchObject([{ id, serverCopy: 'maybe' }]);
  });
});

describe('Possible duplicate', () => {
  async function marked() {
    const { expenses, unfinished } = await app.report();
    return [...expenses, ...unfinished].flatMap((row) => (row.isDuplicate ? row.id : [])).sort();
  }

  test('comes and goes with the same day and amount', async () => {
    const first = await app.saveExpense({ amount: '9.50', date: daysAgo(2) });
    await app.saveExpense({ amount: '9.50', date: daysAgo(1) });
    await app.saveExpense({ amount: '9.51', date: daysAgo(2) });
    expect(await marked()).toEqual([]);
    const second = await scan(bill('Diner', '9.50'), true);
    expect(await marked()).toEqual([first, second].sort());
    await app.saveExpense({ amount: '8' }, [], first);
    expect(await marked()).toEqual([]);
  });

  test('follows the same file through its crop and a turn, until one is deleted', async () => {
    const file = fileOf('cab.png', [{ name: 'Cab', parts: 2 }]);
    const { expenseIds: ids } = await importAsExpenses(app, [file, file], true);
    await scanned();
    await app.keeper.rotate(ids[0], (await draftOf(ids[0])).receipts[0].id);
    await save(ids[0], { amount: '1' });
    expect(await marked()).toEqual(ids.toSorted());
    await deleteExpense(app, ids[1]);
    expect(await marked()).toEqual([]);
  });

  test('is not raised by unfinished expenses that have no amount yet', async () => {
    for (const name of ['A', 'B']) await scan({ name }, true);
    expect(await marked()).toEqual([]);
  });
});

describe('the suggested classes', () => {
  async function suggestedFor(paper) {
    const id = await scan(paper);
    const suggested = suggestClasses(await viewClasses(app), {
      kind: 'monetary',
      note: (await formOnScreen(id)).note,
      words: (await draftOf(id)).reading?.words ?? [],
      expenses: (await app.report()).expenses,
      recentIds: await viewRecentClassIds(app),
    });
    return suggested.map((each) => each.id);
  }

  test.each([
    ['meals', 'Juniper Cafe', 'Lentil soup'],
    ['lodging', 'Lakeview Hotel', 'Room; Breakfast'],
    ['airfare', 'Northwind Airways', 'Passenger; Flight NW 214; Fare'],
    ['taxi', 'Harbor Cab', 'Fare'],
    ['materials', 'Depot', 'Screws; Lumber'],
  ])('start with %s for %s, whatever was used last', async (classId, merchant, words) => {
    await app.saveExpense({ amount: '1' });
    expect((await suggestedFor(bill(merchant, '9.50', words)))[0]).toBe(classId);
  });

  test('never take a garage’s receipt for a fine', async () => {
    expect(await suggestedFor(bill('City Parking', '9.50'))).not.toContain('fines');
  });

  test('go by the same merchant, then the words, then recent use', async () => {
    await app.saveExpense({ amount: '1', note: 'juniper café' });
    await app.saveExpense({ amount: '2', classId: 'taxi', glValues: CODED });
    expect(await suggestedFor(bill('Juniper Cafe', '9.50'))).toEqual(['supplies', 'meals', 'taxi']);
  });
});

test('a picker starts with the latest picks that are still listed, until something is typed', async () => {
  const list = 'lookups/CC';
  const recentFor = async (typed) =>
    (await search(app, { list, typed, cursor: null })).recent.map(({ code }) => code);
  for (const code of ['500', '300', '200', '500']) await rememberPick(app, { list, code });
  expect([await recentFor(''), await recentFor('s')]).toEqual([['500', '200', '300'], []]);
  standIn.company.lookups.CC.splice(1, 1);
  await app.refresh(list);
  expect(await recentFor('')).toEqual(['500', '300']);
});

test('Make default fills the expenses that come after, and those of a waiting pile', async () => {
  const waiting = await scan(bill('Diner', '9.50'), true);
  await makeDefault(app, { list: 'lookups/ENT', code: '01' });
  await makeDefault(app, { list: 'lookups/CC', code: '100' });
  await makeDefault(app, { list: 'cards', code: 'card-2' });
  await save(waiting, { classId: 'meals' });
  await app.saveExpense({ amount: '1', type: 'companyCard', classId: 'taxi' });
  expect(await app.expenses()).toMatchObject([
    { glValues: CODED, cardId: null },
    { glValues: CODED, cardId: 'card-2' },
  ]);
});

describe('a changed default', () => {
  const CHANGED = defaultsWith({ glValues: { ENT: '01', CC: '400' } });
  const centres = async () => (await app.expenses()).map(({ glValues }) => glValues.CC);
  let waiting;
  beforeEach(async () => {
    await saveDefaults(app, defaultsWith({ cardId: 'card-1' }));
    const meal = { amount: '1', classId: 'meals' };
    const locked = await app.saveExpense(meal);
    app.sqlite.prepare("update expenses set server_copy = 'maybe' where id = ?").run(locked);
    await app.saveExpense(meal);
    await app.saveExpense({ ...meal, glValues: { ENT: '01', CC: '200' } });
    await app.saveExpense({ amount: '1' });
    waiting = await scan(bill('Diner', '9.50', 'VISA ****4417'));
    await enter(waiting, { classId: 'meals' });
    await leaveUnfinished(app, waiting, await formOnScreen(waiting));
  });

  test('updates those that used the old one, and never a locked one', async () => {
    expect(await countFollowers(app, CHANGED)).toBe(2);
    await saveDefaults(app, CHANGED, true);
    expect(await centres()).toEqual(['100', '400', '200', undefined]);
    await discardDraft(app, waiting);
    expect(await formOnScreen(waiting)).toMatchObject({ amount: '9.50', glValues: { CC: '400' } });
  });

  test('updates none when the user says so', async () => {
    await saveDefaults(app, CHANGED, false);
    expect(await centres()).toEqual(['100', '100', '200', undefined]);
    expect((await formOnScreen(waiting)).glValues).toEqual(CODED);
  });

  test('is not offered for a card that the receipt names, nor when it is only cleared', async () => {
    expect(await countFollowers(app, defaultsWith({ cardId: 'card-2' }))).toBe(0);
    expect(await countFollowers(app, defaultsWith({ glValues: {} }))).toBe(0);
  });
});
