import BetterSqlite from 'better-sqlite3';

import { findClass, findSoleClasses, listClasses, listElements, searchList } from '@/db/lists';

import { CLASSES, classNamed, JOBS, numbered, startRig, storedFile } from './list-rig';

let rig;
beforeEach(async () => (rig = await startRig()));

describe.each([
  [
    'as 1.0.0 cached them',
    async () => {
      const file = storedFile();
      new BetterSqlite(file)
        .exec(
          `
    insert into list_versions values (91, 1, 'cards', 'x', 1), (92, 1, 'customers', 'x', 1);
    insert into list_batches values (91, 91, 'card-1 visa •••• 4242'), (92, 92, 'cust 1 acme');
    insert into list_values values
      (901, 91, 91, 'card-1 visa •••• 4242', 'card-1', 'Visa •••• 4242', null),
      (902, 92, 92, 'cust 1 acme', 'cust 1', 'Acme', null)`,
        )
        .close();
      rig = await startRig({ file });
    },
  ],
  [
    'as stored now',
    async () => {
      await rig.load(CLASSES, [
        classNamed('taxi', { name: 'Taxi and rideshare', glMask: '6220-{ENT}-{CC}' }),
        classNamed('per-diem', { name: 'Daily allowance', glMask: '6400-{ENT}-{CC}' }),
      ]);
      await rig.load('lookups/CC', [{ code: 400, label: 'Field service' }]);
      await rig.load('cards', [{ id: 'card-1', label: 'Visa', last4: '4242' }]);
      await rig.load('customers', [{ id: 'cust 1', name: 'Acme' }]);
    },
  ],
])('lists %s', (_name, prepare) => {
  test.each([
    [CLASSES, '6220', ['taxi']],
    [CLASSES, '6220-{ENT}-{CC}', ['taxi']],
    [CLASSES, 'ride 622', ['taxi']],
    [CLASSES, 'ent', []],
    [CLASSES, 'diem', []],
    ['lookups/CC', '400', ['400']],
    ['lookups/CC', ' SERVICE  fie', ['400']],
    ['cards', '4242', ['card-1']],
    ['cards', 'card-1', []],
    ['customers', 'acme', ['cust 1']],
    ['customers', 'st', []],
    ['customers', '1', []],
  ])('%s searched for %j give %j', async (list, typed, codes) => {
    await prepare();
    expect(await rig.search(list, typed)).toEqual(codes);
  });
});

test.each([
  ['it', ['IT', 'named', 'first', 'last']],
  ['SAO paulo', ['last']],
  ['secrity', []],
  ['%', []],
  ["' or 1=1 --", []],
])('searching %j finds %j, exact matches first', async (typed, codes) => {
  await rig.load(JOBS, [
    { code: 'first', label: 'Security' },
    ...numbered(1500),
    { code: 'named', label: 'It' },
    { code: 'IT', label: 'IT' },
    { code: 'last', label: 'São Paulo site' },
  ]);
  expect(await rig.search(JOBS, typed)).toEqual(codes);
});

test.each([0, 59, 60, 61, 700])(
  'pages hold every match once, with %i exact labels',
  async (exactCount) => {
    const others = numbered(1200);
    const exact = numbered(exactCount).map(({ code }) => ({ code: `x${code}`, label: 'job' }));
    await rig.load(JOBS, [...others, ...exact]);
    const codesOf = (...lists) => lists.flat().map(({ code }) => String(code));
    expect(await rig.search(JOBS, 'Job')).toEqual(codesOf(exact, others));
    expect(await rig.search(JOBS)).toEqual(codesOf(others, exact));
  },
);

test('a full last page has no cursor, and a cursor does not outlive its version', async () => {
  const page = (cursor) => rig.read(searchList, { list: JOBS, typed: '', cursor });
  await rig.load(JOBS, numbered(120));
  const { nextCursor } = await page();
  expect(await page(nextCursor)).toMatchObject({ values: { length: 60 }, nextCursor: null });
  await rig.load(JOBS, numbered(200));
  expect(await page(nextCursor)).toEqual({ values: [], nextCursor: null });
});

test('classes are read by kind, and give their elements in order', async () => {
  await rig.load(CLASSES, [
    classNamed('a', { glMask: '1-{JOB}-{CC}' }),
    classNamed('car', { kind: 'mileage', rate: 1, variableElements: ['ENT', 'JOB'] }),
    classNamed('carwash', { variableElements: ['CC', 'DIV'] }),
  ]);
  expect(await rig.search(CLASSES, 'car', 'monetary')).toEqual(['carwash']);
  expect(await rig.read(findSoleClasses)).toEqual({ mileage: await rig.read(findClass, 'car') });
  expect(await rig.read(listElements)).toEqual(['JOB', 'CC', 'ENT', 'DIV']);
  expect(await rig.read(listClasses)).toMatchObject([
    { id: 'a' },
    { id: 'car' },
    { id: 'carwash' },
  ]);
  expect(await rig.read(findClass, 'meals')).toBeUndefined();
});

test("one account's refresh leaves another's lists alone", async () => {
  await rig.load(CLASSES, []);
  expect(await rig.read(listElements)).toEqual([]);
  rig.session.accountId = 2;
  expect(await rig.search(CLASSES, '', 'mileage')).toEqual(['mileage', 'van']);
});
