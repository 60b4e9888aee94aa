import { randomUUID } from 'node:crypto';
import { get } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { scratchFolder } from '@/test-kit/disk-folder';

import { habitsFrom } from '../habits';
import { startStandIn } from '../server';

const EXPENSE = {
  type: 'regular',
  date: '2027-01-04',
  classId: 'supplies',
  amount: '45.00',
  currency: 'USD',
  quantity: null,
  rate: null,
  note: '',
  cardId: null,
  customerId: null,
  glValues: {},
};

let standIn, token;

const send = (path, { headers, ...rest } = {}) =>
  fetch(standIn.url + path, { ...rest, headers: { Authorization: `Bearer ${token}`, ...headers } });
const post = (path, body, rest) =>
  send(path, { method: 'POST', body: JSON.stringify(body), ...rest });
const postExpense = (id = randomUUID(), rest) =>
  post('/expense-reports/ER-1001/expenses', { ...EXPENSE, id }, rest);
const impatient = () => ({ signal: AbortSignal.timeout(500) });
const lastCall = () => standIn.calls.at(-1);

/** On a new connection, so that no pooled one answers for the server. */
const knock = () =>
  new Promise((resolve) =>
    get(`${standIn.url}/cards`, { agent: false, ...impatient() }, (reply) =>
      resolve(reply.resume().statusCode),
    ).on('error', ({ code }) => resolve(code)),
  );

beforeEach(async () => {
  standIn = await startStandIn({ folder: scratchFolder() });
  ({ token } = await (await post('/login', { username: 'demo', password: 'demo' })).json());
  await post('/expense-reports', { tripDescription: 'Denver' });
});

afterEach(() => standIn.close());

describe('a made-up reply', () => {
  test.each([false, true])('with afterStoring %s', async (afterStoring) => {
    await post('/faults', { call: 'expense', effect: 'reply', status: 504, afterStoring });
    const reply = await postExpense();
    expect([reply.status, await reply.text(), lastCall().status]).toEqual([504, '', 504]);
    expect(standIn.ledger.expenses).toHaveLength(afterStoring ? 1 : 0);
  });

  test.each([
    [{ detail: 'Over budget' }, 'application/problem+json', '{"detail":"Over budget"}'],
    ['<h1>Too large</h1>', 'text/html', '<h1>Too large</h1>'],
  ])('has its own headers and the body %j', async (body, type, text) => {
    const headers = { 'Content-Type': type, 'Retry-After': '3' };
    standIn.faults.add({ effect: 'reply', status: 429, headers, body, afterStoring: true });
    const reply = await postExpense();
    expect(await reply.text()).toBe(text);
    expect(reply.headers.get('Content-Type')).toBe(type);
    expect(reply.headers.get('Retry-After')).toBe('3');
  });

  test.each([
    ['/no/such/page', 404, /Not Found/],
    ['/portal/sign-in', 200, /<!doctype html>/],
  ])('can store and redirect to %s', async (Location, status, text) => {
    standIn.faults.add({ effect: 'reply', status: 302, headers: { Location }, afterStoring: true });
    const reply = await postExpense();
    expect([reply.redirected, reply.status]).toEqual([true, status]);
    expect(await reply.text()).toMatch(text);
    expect(standIn.ledger.expenses).toHaveLength(1);
  });

  test.each([
    { effect: 'reply', status: 204, body: {} },
    { effect: 'reply', headers: { 'Retry After': '1' } },
    { effect: 'flood', announcesLength: true },
  ])('that cannot be sent is refused: %j', async (fault) => {
    expect((await post('/faults', fault)).status).toBe(400);
  });
});

test.each(['timeOut', 'reset'])('%s can come after storing', async (effect) => {
  standIn.faults.add({ effect, afterStoring: true });
  await expect(postExpense(undefined, impatient())).rejects.toThrow();
  expect([standIn.ledger.expenses.length, lastCall().status]).toEqual([1, null]);
});

describe('going down', () => {
  test.each([
    ['refused', 'ECONNREFUSED'],
    ['reset', 'ECONNRESET'],
    ['dropped', 'ABORT_ERR'],
  ])('with connections %s lasts until it is cleared', async (connections, code) => {
    standIn.faults.add({ call: 'expense', skip: 1, effect: 'goDown', connections });
    expect((await postExpense()).status).toBe(201);
    await expect(postExpense(undefined, impatient())).rejects.toThrow();
    expect([await knock(), await knock()]).toEqual([code, code]);
    standIn.faults.clear();
    expect(await knock()).toBe(401);
    expect(standIn.ledger.expenses).toHaveLength(1);
  });

  test('can end by itself', async () => {
    standIn.faults.add({ effect: 'goDown', forMs: 100 });
    expect(await knock()).toBe('ECONNRESET');
    await sleep(150);
    expect(await knock()).toBe(401);
  });
});

describe('a list', () => {
  test('trickles at the given speed, and arrives whole', async () => {
    const bits = 8 * Buffer.byteLength(JSON.stringify(standIn.company.classes));
    standIn.faults.add({ effect: 'trickle', bitsPerSecond: 2 * bits });
    const startedAt = performance.now();
    const chunks = [];
    for await (const chunk of (await send('/expense-classes')).body) chunks.push(chunk);
    expect(performance.now() - startedAt).toBeGreaterThan(450);
    expect(chunks.length).toBeGreaterThan(1);
    expect(JSON.parse(Buffer.concat(chunks))).toEqual(standIn.company.classes);
  });

  test('can stall part of the way', async () => {
    standIn.faults.add({ effect: 'trickle', stallAfterBytes: 300 });
    await expect(send('/expense-classes', impatient()).then((r) => r.text())).rejects.toThrow();
    expect(lastCall()).toMatchObject({ status: 200, bodyBytes: 300 });
  });

  test.each([false, true])('floods to an exact size, announced: %s', async (announcesLength) => {
    standIn.faults.add({ effect: 'flood', bytes: 1_000_000, announcesLength });
    const reply = await send('/cards');
    const text = await reply.text();
    expect(reply.headers.get('Content-Length')).toBe(announcesLength ? '1000000' : null);
    expect([text.length, lastCall().bodyBytes]).toEqual([1_000_000, 1_000_000]);
    expect(JSON.parse(text).length).toBeGreaterThan(10_000);
  });

  test('without end is made only as fast as it is read', async () => {
    standIn.faults.add({ effect: 'flood' });
    let read = 0;
    for await (const chunk of (await send('/cards')).body) {
      read += chunk.length;
      if (read > 30e6) break;
    }
    await sleep(200);
    expect(lastCall().bodyBytes).toBeGreaterThan(30e6);
    expect(lastCall().bodyBytes).toBeLessThan(80e6);
  });
});

describe('habits', () => {
  const ifNoneMatch = (etag) => ({ headers: { 'If-None-Match': etag } });

  test('an unchanged list has no body, also by a weakened tag', async () => {
    const first = await send('/cards');
    const bodyBytes = (await first.arrayBuffer()).byteLength;
    expect(lastCall()).toMatchObject({ status: 200, bodyBytes });
    for (const prefix of ['', 'W/']) {
      await send('/cards', ifNoneMatch(prefix + first.headers.get('ETag')));
      expect(lastCall()).toEqual({ call: 'list', id: '/cards', status: 304, bodyBytes: 0 });
    }
  });

  test.each([
    ['a new item', (classes) => classes.push({ ...classes[0], id: 'new' })],
    ['a changed field', (classes) => (classes[0].rate = '0.70')],
    ['a removed field', (classes) => delete classes[0].glMask],
    ['a nested change', (classes) => classes[0].variableElements.pop()],
  ])('%s, made in place, changes the tag', async (_, change) => {
    const etag = (await send('/expense-classes')).headers.get('ETag');
    change(standIn.company.classes);
    const reply = await send('/expense-classes', ifNoneMatch(etag));
    expect(await reply.json()).toEqual(standIn.company.classes);
  });

  test('tags can be turned off', async () => {
    const etag = (await send('/cards')).headers.get('ETag');
    Object.assign(standIn, habitsFrom({ SEND_ETAGS: '0' }));
    const reply = await send('/cards', ifNoneMatch(etag));
    expect([reply.status, reply.headers.get('ETag')]).toEqual([200, null]);
  });

  test.each([
    [{}, [201, 201]],
    [{ ANSWER_REPEATS_WITH_409: '1' }, [201, 409]],
    [{ ANSWER_EXPENSES_WITH_204: '1' }, [204, 204]],
  ])('with %j an expense and its repeat get %j', async (variables, statuses) => {
    Object.assign(standIn, habitsFrom(variables));
    const id = randomUUID();
    expect([(await postExpense(id)).status, (await postExpense(id)).status]).toEqual(statuses);
    expect(standIn.ledger.expenses).toHaveLength(1);
  });
});

test('the development app may send If-None-Match, and read ETag and Retry-After', async () => {
  const Origin = 'http://localhost:8081';
  const preflight = await send('/cards', {
    method: 'OPTIONS',
    headers: { Origin, 'Access-Control-Request-Headers': 'if-none-match' },
  });
  expect(preflight.headers.get('Access-Control-Allow-Headers')).toBe('if-none-match');
  standIn.faults.add({ skip: 1, effect: 'reply', status: 503, afterStoring: true });
  for (const status of [200, 503]) {
    const reply = await send('/cards', { headers: { Origin } });
    expect(reply.status).toBe(status);
    await reply.text();
    expect(reply.headers.get('Access-Control-Allow-Origin')).toBe(Origin);
    expect(reply.headers.get('Access-Control-Expose-Headers')).toMatch(/ETag,Retry-After/);
  }
});
