import { viewDraft } from '@/services/drafts';
import { findOnReceipts } from '@/libs/rules/photo';
import { isReadFromReceipt } from '@/libs/rules/reading';
import { app, standIn } from '@/test-kit/with-stand-in';
import {
  addPhoto,
  bill,
  daysAgo,
  draftOf,
  enter,
  formOnScreen,
  life,
  restart,
  save,
  scan,
  scanned,
  shoot,
} from '@/test-kit/with-scripted-device';

const LUNCH = bill('Juniper Cafe', '28.70');
const READ = { amount: '28.70', date: daysAgo(2), note: 'Juniper Cafe' };
const paidBy = (lastFour) => bill('Juniper Cafe', '28.70', `VISA ****${lastFour}`);

async function withPhoto(id, paper, replacing?) {
  await addPhoto(id, paper, replacing);
  await scanned();
  return formOnScreen(id);
}

test('a receipt fills the amount, the date and the note, and they are what is saved', async () => {
  const id = await scan(LUNCH);
  const { reading, receipts, photos } = await draftOf(id);
  expect(findOnReceipts(reading.total, receipts, photos).receipt).toEqual(receipts[0]);
  await restart();
  await save(id);
  expect(await app.expenses()).toMatchObject([
    { amountCents: 2870, date: READ.date, note: READ.note, type: 'regular', cardId: null },
  ]);
});

test.each([
  ['amount', { amount: '30' }],
  ['date', { date: daysAgo(5) }],
  ['note', { note: 'With the site manager' }],
  ['payer', { type: 'rebilled' }],
])('the %s entered during the scan stays, and the rest is filled', async (field, entered) => {
  await app.refresh('cards');
  const scanner = life.hold('scan');
  const id = await shoot(paidBy('4417'));
  await enter(id, entered);
  scanner.release();
  await scanned();
  const form = await formOnScreen(id);
  expect(form).toMatchObject({ ...READ, type: 'companyCard', ...entered });
  expect(isReadFromReceipt(field, form, (await draftOf(id)).reading)).toBe(false);
});

test('a field that was emptied is not filled again', async () => {
  const id = await scan(LUNCH);
  await enter(id, { note: '' });
  expect(await withPhoto(id, { name: 'Back' })).toMatchObject({ note: '' });
});

test('a retake reads again, and deleting the photo takes back what it filled', async () => {
  const id = await scan(LUNCH);
  await enter(id, { classId: 'meals', note: 'Mine' });
  const taxi = bill('Harbor Cab', '19.40', '', daysAgo(1));
  const retaken = await withPhoto(id, taxi, (await draftOf(id)).photos[0].id);
  expect(retaken).toMatchObject({ amount: '19.40', date: daysAgo(1), note: 'Mine' });
  await app.keeper.detach(id, (await draftOf(id)).receipts[0].id);
  expect(await formOnScreen(id)).toMatchObject({ amount: '', date: daysAgo(0), note: 'Mine' });
});

test.each([
  ['saved', async () => undefined],
  ['locked', async () => app.sqlite.exec("update expenses set server_copy = 'maybe'")],
])('a photo added to a %s expense changes none of its values', async (_state, prepare) => {
  const id = await app.saveExpense({ amount: '5' });
  await prepare();
  const { form, saved } = await app.openDraft(id);
  expect(await withPhoto(id, LUNCH)).toEqual(form);
  await save(id);
  expect(await app.expenses()).toEqual([{ ...saved, receipts: [expect.anything()] }]);
});

test('a draft from 1.0.0 keeps its values, even the empty ones', async () => {
  const { expenseId: id } = await app.openDraft();
  app.sqlite.exec(
    `update drafts set form = json_set(json_remove(form, '$.touched'), '$.amount', '7')`,
  );
  expect(await withPhoto(id, LUNCH)).toMatchObject({ amount: '7', date: daysAgo(0), note: '' });
});

describe('a bill of three pages', () => {
  const PAGES = [
    bill('Lakeview Hotel', '216.41'),
    { name: 'Second', text: 'Room|189.00; Room tax|27.41' },
    { name: 'Third', text: 'Total|$649.23; Visa|-649.23; Balance|0.00' },
  ];
  const FIRST = { name: 'First', text: 'Lakeview Hotel; Room|189.00; Room tax|27.41' };

  test('is read as one, and the amount is found on its own page', async () => {
    const id = await scan(FIRST);
    await addPhoto(id, PAGES[1]);
    expect(await withPhoto(id, PAGES[2])).toMatchObject({
      amount: '649.23',
      note: 'Lakeview Hotel',
    });
    const { reading, receipts, photos } = await draftOf(id);
    expect(findOnReceipts(reading.total, receipts, photos).receipt).toEqual(receipts[2]);
  });

  test('shows no amount while a page is waiting', async () => {
    const id = await scan(PAGES[0]);
    life.hold('scan');
    await addPhoto(id, PAGES[2]);
    expect((await formOnScreen(id)).amount).toBe('');
  });

  test.each([{ breaksScanner: true }, { isBlurred: true }])(
    'only offers the first page’s total when the last is lost to %j',
    async (flaw) => {
      const id = await scan(PAGES[0]);
      expect((await withPhoto(id, { name: 'Third', ...flaw })).amount).toBe('');
      expect((await draftOf(id)).reading.likelyAmounts).toMatchObject([{ cents: 21641 }]);
    },
  );
});

describe('the last four digits', () => {
  test.each([
    ['one company card', '0932', { type: 'companyCard', cardId: 'card-2' }],
    ['no company card', '1111', { type: 'regular', cardId: null }],
    ['two company cards', '4417', { type: 'regular', cardId: null }],
  ])('of %s', async (_match, lastFour, payer) => {
    standIn.company.cards.push({ id: 'card-3', label: 'Spare 0932', last4: '4417' });
    await app.refresh('cards');
    await save(await scan(paidBy(lastFour)));
    expect(await app.report()).toMatchObject({
      expenses: [payer],
      dueCents: payer.cardId ? 0 : 2870,
    });
  });

  test('keep their card when it is withdrawn, so that nothing becomes due', async () => {
    await app.refresh('cards');
    const id = await scan(paidBy('0932'));
    standIn.company.cards = standIn.company.cards.filter((card) => card.id !== 'card-2');
    expect(await app.refresh('cards')).toBe('changed');
    expect(await formOnScreen(id)).toMatchObject({ type: 'companyCard', cardId: 'card-2' });
  });

  test('are matched when the cards come after the receipt', async () => {
    const id = await scan(paidBy('0932'));
    expect(await formOnScreen(id)).toMatchObject({ type: 'regular' });
    await app.refresh('cards');
    expect(await formOnScreen(id)).toMatchObject({ type: 'companyCard', cardId: 'card-2' });
  });

  test.each([
    ['0932', true],
    ['1111', false],
  ])('%s, read after Save, change nothing and mark the row: %s', async (lastFour, isMarked) => {
    const scanner = life.hold('scan');
    await save(await shoot(paidBy(lastFour)), { amount: '28.70' });
    scanner.release();
    await scanned();
    await app.refresh('cards');
    expect((await app.report()).expenses).toMatchObject([
      { type: 'regular', cardId: null, showsCompanyCard: isMarked },
    ]);
  });

  test('are not matched against another account’s cards', async () => {
    await app.refresh('cards');
    await app.signIn(app, 'colleague');
    expect(await formOnScreen(await scan(paidBy('4417')))).toMatchObject({ type: 'regular' });
  });
});

test('a total in another currency is neither filled nor offered', async () => {
  const id = await scan({
    name: 'Garage',
    text: 'Parkhaus Nord; Summe|18,50 EUR; Karte|18,50 EUR',
  });
  expect((await viewDraft(app, id)).reading).toMatchObject({
    ...{ foreignCurrency: 'EUR', total: null, likelyAmounts: [] },
  });
  await expect(save(id)).rejects.toThrow(/amount/i);
});
