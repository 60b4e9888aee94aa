import { readLog } from '@/libs/log';
import { Refusal } from '@/libs/rules/refusal';
import { fileOf } from '@/test-kit/scripted-device';
import { app } from '@/test-kit/with-stand-in';
import {
  bill,
  draftOf,
  draftPhotos,
  life,
  restart,
  scan,
  scanned,
  storedPhotos,
} from '@/test-kit/with-scripted-device';

import { importAsExpenses, importAsPages } from '../import';

const pages = (count) => Array.from({ length: count }, (_, index) => ({ name: `p${index + 1}` }));
const LOCKED = new Refusal('This PDF is locked.');

describe('as pages', () => {
  let expenseId;
  beforeEach(async () => (expenseId = await scan({ name: 'Mine' })));

  test('several files fill the expense in order, and are let go', async () => {
    const files = [fileOf('Bill (2).PDF', pages(8)), fileOf('a.png', [{ name: 'a' }])];
    expect(await importAsPages(app, { expenseId }, files)).toBe(9);
    await scanned();
    const names = ['Mine', ...pages(8).map(({ name }) => name), 'a'];
    expect([await draftPhotos(expenseId), await storedPhotos()]).toEqual([names, names.toSorted()]);
    for (const { release } of files) expect(release).toHaveBeenCalledTimes(1);
    expect(life.picturesInMemory).toBe(0);
  });

  test.each([
    [
      'long.pdf has 10 pages, and there is room for 9: an expense can have 10 receipts.',
      { 'long.pdf': pages(10) },
    ],
    [
      'These files have 11 pages, and there is room for 9: an expense can have 10 receipts.',
      { 'a.pdf': pages(5), 'b.pdf': pages(6) },
    ],
    ['b.pdf: This PDF is locked.', { 'a.pdf': pages(2), 'b.pdf': LOCKED }],
    ['Clinic.pdf: It could not be read.', { 'Clinic.pdf': [...pages(2), new Error('bad xref')] }],
  ])('nothing is attached when: %s', async (message, contents) => {
    const files = Object.entries(contents).map(([name, content]) => fileOf(name, content));
    await expect(importAsPages(app, { expenseId }, files)).rejects.toThrow(message);
    expect([await draftPhotos(expenseId), await storedPhotos()]).toEqual([['Mine'], ['Mine']]);
    for (const { release } of files) expect(release).toHaveBeenCalledTimes(1);
    expect(life.picturesInMemory).toBe(0);
    expect(readLog()).not.toContain('Clinic');
  });

  test('a kill between two pages leaves neither a page nor a stray', async () => {
    const nextPage = life.hold('load');
    void importAsPages(app, { expenseId }, [fileOf('bill.pdf', pages(3))]);
    await nextPage.reached;
    await restart();
    expect([await draftPhotos(expenseId), await storedPhotos()]).toEqual([['Mine'], ['Mine']]);
  });
});

test('a retake has the room of all its photo’s parts', async () => {
  const expenseId = await scan({ name: 'Roll', parts: 10 });
  const replacing = (await draftOf(expenseId)).photos[0].id;
  await importAsPages(app, { expenseId, replacing }, [fileOf('bill.pdf', pages(2))]);
  expect(await draftPhotos(expenseId)).toEqual(['p1', 'p2']);
});

test('from Report each good file becomes an expense, and each bad one a sentence', async () => {
  const files = [
    fileOf('cab.png', [bill('Harbor Cab', '19.40')]),
    fileOf('locked.pdf', LOCKED),
    fileOf('torn.pdf', [...pages(1), new Error('bad xref')]),
    fileOf('hotel.pdf', [bill('Lakeview Hotel', '649.23'), ...pages(2)]),
  ];
  const { problems } = await importAsExpenses(app, files, true);
  await scanned();
  expect(problems).toEqual([
    'locked.pdf: This PDF is locked.',
    expect.stringMatching(/^torn.pdf: It could not be read/),
  ]);
  expect((await app.report()).unfinished).toMatchObject([
    { amountCents: 1940, receiptCount: 1 },
    { amountCents: 64923, receiptCount: 3 },
  ]);
});
