import * as fc from 'fast-check';

import { findClass, findCurrentVersion, findListValue, searchList } from '@/db/lists';
import { readLog } from '@/libs/log';

import { sliceList } from '../slices';

import { CLASSES, classNamed, JOBS, numbered, startRig } from './list-rig';

const CACHED_JOBS = ['0', '1', '2'];
const answering = (status, headers, body) => (response) =>
  response.writeHead(status, headers).end(body);
const threeJobs = JSON.stringify(numbered(3));

let rig;
beforeEach(async () => {
  rig = await startRig();
  await rig.load(JOBS, threeJobs);
});

describe('a class as frameworks write it', () => {
  test.each([
    [{ kind: 'MILEAGE' }, { kind: 'mileage' }],
    [{ kind: 'per_diem' }, { kind: 'perDiem' }],
    [{ kind: 'PerDiem' }, { kind: 'perDiem' }],
    [{ kind: 'PER-DIEM' }, { kind: 'perDiem' }],
    [{ requiresReceipt: 1 }, { requiresReceipt: true }],
    [{ requiresReceipt: 'True' }, { requiresReceipt: true }],
    [{ requiresReceipt: -1 }, { requiresReceipt: false }],
    [{ reimbursableDefault: 0 }, { reimbursableDefault: false }],
    [{ reimbursableDefault: 'false' }, { reimbursableDefault: false }],
    [{ reimbursableDefault: '' }, { reimbursableDefault: true }],
    [{ glMask: { mask: 1 }, other: 1 }, { glMask: '' }],
    [{ glMask: '1-{ENT}-{CC}-{ENT}' }, { variableElements: ['ENT', 'CC'] }],
    [{ glMask: '1-{CC}', variableElements: 'CC' }, { variableElements: ['CC'] }],
    [{ glMask: '1-{CC}', variableElements: [] }, { variableElements: [] }],
  ])('%j is read as %j', async (written, read) => {
    await rig.load(CLASSES, [classNamed('car', written)]);
    expect(await rig.read(findClass, 'car')).toMatchObject(read);
  });

  test.each([
    ['0.725', '0.725'],
    ['"0.7250"', '0.725'],
    ['" .5"', '0.50'],
    ['"0.725e0"', '0.725'],
    ['7.25E-1', '0.725'],
    ['0.123456789012345678', '0.123456789012345678'],
    ...['""', '"0,725"', '"1,500"', '"$0.50"', '-1', '1e999', '"1e999"', 'true', '[1]'].map(
      (unreadable) => [unreadable, null],
    ),
  ])('the rate %s replaces the old one as %j', async (written, rate) => {
    await rig.load(CLASSES, [classNamed('7', { kind: 'mileage', rate: 0.5555 })]);
    await rig.load(CLASSES, `[{"id":7,"name":"Car","kind":"mileage","rate":${written}}]`);
    expect((await rig.read(findClass, '7')).rate).toBe(rate);
  });
});

test('a 64-bit id keeps its digits, and a byte order mark is no fault', async () => {
  await rig.load('cards', '\uFEFF[{"id":9007199254740993,"label":"Fleet","last4":42}]\n');
  const card = await rig.read(findListValue, 'cards', '9007199254740993');
  expect(card.label).toBe('Fleet •••• 0042');
});

test('a value without a label goes by its code', async () => {
  await rig.load(JOBS, [{ code: 'A1', label: '' }]);
  expect((await rig.read(findListValue, JOBS, 'A1')).label).toBe('A1');
});

describe('an unreadable item', () => {
  test('is left out, counted and named', async () => {
    const items = [classNamed('a'), classNamed('adv', { kind: 'advance' }), null, classNamed('b')];
    expect(await rig.load(CLASSES, items)).toBe('changed');
    expect(await rig.search(CLASSES)).toEqual(['a', 'b']);
    expect(readLog()).toContain('expense-classes: 2 of 4: #2 "adv" (kind), #3 null');

    expect(await rig.refresh(CLASSES)).toBe('unchanged');
    expect((await rig.read(findCurrentVersion, CLASSES)).skippedCount).toBe(2);
  });

  test('takes one line of the log, however many there are', async () => {
    const lineCount = () => readLog().split('\n').length;
    const before = lineCount();
    await rig.load(JOBS, [...Array(5000).fill({ code: '' }), ...numbered(1)]);
    expect(lineCount()).toBe(before + 1);
    expect((await rig.read(findCurrentVersion, JOBS)).skippedCount).toBe(5000);
  });
});

test.each([
  ['a web page', '<html>', 'malformed'],
  ['no body', '', 'malformed'],
  ['an error object', '{"errors":["No"]}', 'malformed'],
  ['half a list', JSON.stringify(numbered(1200)).slice(0, -9), 'malformed'],
  ['a late syntax error', JSON.stringify(numbered(1200)).replace(':1100', ':?'), 'malformed'],
  ['a trailing comma', '[{"code":1},]', 'malformed'],
  ['nothing readable', [{ Code: 1 }], 'malformed'],
  ['an object', { data: [{ code: 1, homepage: '' }] }, 'wrapped'],
  ['an empty object list', { items: [] }, 'wrapped'],
  ["Spring's page", { content: numbered(500), totalPages: 3 }, 'paged'],
  ["OData's page", { '@odata.nextLink': '/2', value: numbered(500) }, 'paged'],
  ['a next link', answering(200, { Link: '</2>; rel="next"' }, '[]'), 'paged'],
  ['a larger total', answering(200, { 'X-Total-Count': 4 }, threeJobs), 'paged'],
  ['a range', answering(206, { 'Content-Range': 'items 0-2/9' }, threeJobs), 'paged'],
  ['too many values', numbered(100_001), 'tooLong'],
  ['401', answering(401), 'signInNeeded'],
  ['500', answering(500, {}, '[]'), 'unreachable'],
  ['a 304 that was not asked for', answering(304), 'unreachable'],
  ['a dropped connection', (response) => response.destroy(), 'unreachable'],
])('%s leaves the cache as it was', async (_name, reply, outcome) => {
  const state = async () => [await rig.read(findCurrentVersion, JOBS), rig.countOf('list_values')];
  const before = await state();
  expect(await rig.load(JOBS, reply)).toBe(outcome);
  expect(await rig.search(JOBS)).toEqual(CACHED_JOBS);
  expect(await state()).toEqual(before);
  expect(readLog()).not.toContain(rig.session.token);
});

test('the only page of a list is the whole list', async () => {
  const headers = { 'X-Total-Count': 2, Link: '</next>; rel="first", </1>; rel="last"' };
  expect(await rig.load(JOBS, answering(200, headers, '[{"code":1},{}]'))).toBe('changed');
});

test('100,000 values are stored, and an empty list then removes them all', async () => {
  const others = rig.countOf('list_values') - CACHED_JOBS.length;
  expect(await rig.load(JOBS, numbered(100_000))).toBe('changed');
  expect(rig.countOf('list_values')).toBe(others + 100_000);
  expect(await rig.load(JOBS, [])).toBe('changed');
  expect(rig.countOf('list_values')).toBe(others);
});

test('the slices of any array are its items', async () => {
  const arrays = fc.tuple(fc.array(fc.jsonValue()), fc.nat(300), fc.nat(2));
  await fc.assert(
    fc.asyncProperty(arrays, async ([items, times, indent]) => {
      const text = JSON.stringify(Array(times).fill(items).flat(), null, indent);
      const { slices, itemCount } = await sliceList(text, async (work) => work());
      const read = slices.flatMap((slice) => JSON.parse(`[${slice}]`));
      expect(JSON.stringify(read, null, indent)).toBe(text);
      expect(itemCount).toBe(read.length);
    }),
  );
});

describe('an unchanged list', () => {
  const version = () => rig.read(findCurrentVersion, JOBS);
  let statuses;
  // As Express does, it takes `no-cache` for a demand to send the body.
  const tagged = (ETag, body) => (response, request) => {
    const { 'if-none-match': held, 'cache-control': caching } = request.headers;
    statuses.push(held === ETag && !caching.includes('no-cache') ? 304 : 200);
    response.writeHead(statuses.at(-1), { ETag }).end(body);
  };
  beforeEach(() => (statuses = []));

  test('only gets a new refresh time', async () => {
    rig.sqlite.exec('update list_versions set refreshed_at = 1');
    const { id } = await version();
    expect(await rig.refresh(JOBS)).toBe('unchanged');
    expect(await version()).toMatchObject({ id, refreshedAt: expect.closeTo(Date.now(), -5) });
    expect(rig.requests.at(-1).headers).not.toHaveProperty('if-none-match');
  });

  test('is not downloaded again from a server with ETags', async () => {
    await rig.load(JOBS, tagged('W/"a"', threeJobs));
    rig.sqlite.exec('update list_versions set refreshed_at = 1');
    expect(await rig.refresh(JOBS)).toBe('unchanged');
    expect((await version()).refreshedAt).toBeGreaterThan(1);
    expect(await rig.load(JOBS, tagged('W/"b"', '[]'))).toBe('changed');
    expect(await rig.refresh(JOBS)).toBe('unchanged');
    expect(statuses).toEqual([200, 304, 200, 304]);
  });

  test('is never assumed from the ETag of a refused reply', async () => {
    expect(await rig.load(JOBS, tagged('"a"', '[{"code":?}]'))).toBe('malformed');
    expect(await rig.refresh(JOBS)).toBe('malformed');
  });
});

test('during a refresh, searches are answered and see one whole version', async () => {
  const labels = [];
  let isDone = false;
  void rig.load(JOBS, numbered(20_000, 'New')).then(() => (isDone = true));
  while (!isDone) {
    const { values } = await rig.read(searchList, { list: JOBS, typed: '2' });
    const isFilling = rig.countOf('list_values') > 1000;
    labels.push(`${values[0].label}, ${values.length}${isFilling ? ', filling' : ''}`);
    await new Promise(setImmediate);
  }
  expect(labels).toContain('Job 2, 1, filling');
  expect(labels.filter((label) => !/^(Job 2, 1|New 2, 60)\b/.test(label))).toEqual([]);
});
