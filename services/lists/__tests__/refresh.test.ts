import { findCurrentVersion, listClasses, searchList } from '@/db/lists';
import { app, standIn } from '@/test-kit/with-stand-in';

const search = async (typed, list = 'lookups/JOB', rest = {}) =>
  (await app.write((tx, id) => searchList(tx, id, { list, typed, limit: 60, ...rest }))).map(
    ({ code }) => code,
  );
const replying = (value) => ({ fetchList: async () => ({ kind: 'accepted', value }) });
const numbered = (count, label = 'Job') =>
  Array.from({ length: count }, (_, code) => ({ code, label }));
const storedValueCount = () => app.sqlite.prepare('select count(*) from list_values').pluck().get();

beforeEach(() => app.refresh('lookups/JOB'));

test.each([
  ['', ['4100', '4110', '4200']],
  ['4100', ['4100']],
  [' MONTREAL ', ['4110']],
  ['survey são', ['4200']],
  ['%', []],
  ["' or 1=1 --", []],
])('searching %j finds %j', async (typed, codes) => {
  expect(await search(typed)).toEqual(codes);
});

test('the value with the very code comes first, however late it is listed', async () => {
  standIn.company.lookups.JOB = numbered(2000).reverse();
  await app.refresh('lookups/JOB');
  expect((await search('7')).slice(0, 2)).toEqual(['7', '1997']);
});

test('a class is found by kind', async () => {
  expect(await search('', 'expense-classes', { kind: 'mileage' })).toEqual(['mileage', 'van']);
});

test('ids and rates may be numbers, and unknown fields are ignored', async () => {
  const item = { id: 7, name: 'Car', kind: 'mileage', rate: 0.725, variableElements: [], other: 1 };
  await app.refresh('expense-classes', replying(JSON.stringify([item, item])));
  expect(await app.write(listClasses)).toMatchObject([{ id: '7', rate: '0.725' }]);
});

test.each([
  ['<html>', 'malformed'],
  ['{"items":[]}', 'malformed'],
  [JSON.stringify([...numbered(1200), { label: 'No code' }]), 'malformed'],
  [JSON.stringify(numbered(100_001)), 'tooLong'],
])('a bad reply leaves the cache as it was (%#)', async (text, result) => {
  expect(await app.refresh('lookups/JOB', replying(text))).toBe(result);
  expect(await search('')).toEqual(['4100', '4110', '4200']);
});

test.each([
  [{ effect: 'refuse', status: 500 }, 'unreachable'],
  [{ effect: 'refuse', status: 401 }, 'signInNeeded'],
  [{ effect: 'loseReply' }, 'unreachable'],
])('a failed call leaves the cache as it was: %j', async (fault, result) => {
  standIn.faults.add(fault);
  expect(await app.refresh('lookups/JOB')).toBe(result);
  expect(await search('')).toHaveLength(3);
});

test('during a refresh, searches are answered and see one whole version', async () => {
  const before = storedValueCount();
  const seen = [];
  let isDone = false;
  void app
    .refresh('lookups/JOB', replying(JSON.stringify(numbered(5000))))
    .then(() => (isDone = true));
  while (!isDone) seen.push((await search('', 'lookups/JOB', { limit: 9000 })).length);
  expect(new Set(seen)).toEqual(new Set([3, 5000]));
  expect(seen.length).toBeGreaterThan(10);

  await app.refresh('lookups/JOB', replying('[]'));
  expect(storedValueCount()).toBe(before - 3);
});

test('an unchanged list only gets a new refresh time', async () => {
  const version = () => app.write((tx, id) => findCurrentVersion(tx, id, 'lookups/JOB'));
  app.sqlite.exec('update list_versions set refreshed_at = 1');
  const { id } = await version();
  await app.refresh('lookups/JOB');
  expect(await version()).toMatchObject({ id, refreshedAt: expect.closeTo(Date.now(), -5) });
});
