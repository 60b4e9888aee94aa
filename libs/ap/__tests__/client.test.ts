import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApClient } from '../client';
import { createDeadlines, PATIENCE } from '../deadlines';
import { logInAt } from '../sign-in';

const EXPENSE = { id: 'e-1', amountCents: 4500, glValues: {} };
let server, serverUrl, reply, received;

beforeAll(async () => {
  server = createServer((request, response) => {
    received = request;
    request.resume().on('end', () => response.writeHead(reply[0]).end(reply[1]));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  serverUrl = `http://127.0.0.1:${server.address().port}/api/v1`;
});
afterAll(() => server.close().closeAllConnections());

const client = () => createApClient({ serverUrl, token: 'secret' });

test.each([
  [201, '', { kind: 'accepted' }],
  [200, '{"id":"e-1","extra":1}', { kind: 'accepted' }],
  [200, '{"id":"e-2"}', { kind: 'unclear' }],
  [200, '<html>Sign in</html>', { kind: 'unclear' }],
  [202, '{"id":"e-1"}', { kind: 'unclear' }],
  [204, '', { kind: 'unclear' }],
  [304, '', { kind: 'unclear' }],
  [422, '{"reason":"period is closed"}', { kind: 'refused', reason: 'period is closed' }],
  [404, '<html>', { kind: 'refused', reason: 'refused with status 404' }],
  [401, '', { kind: 'unauthorised' }],
  ...[408, 409, 429, 500, 503].map((status) => [status, '{"reason":"x"}', { kind: 'unclear' }]),
])('an expense answered %i %s', async (status, body, answer) => {
  reply = [status, body];
  expect(await client().sendExpense('doc', EXPENSE)).toMatchObject(answer);
});

test.each([
  ['{"serverDocId":77}', { kind: 'accepted', value: '77' }],
  ['{"serverDocId":9007199254740993}', { kind: 'unclear' }],
  ['{"serverDocId":""}', { kind: 'unclear' }],
  ['{}', { kind: 'unclear' }],
])('a report answered %s', async (body, answer) => {
  reply = [201, body];
  expect(await client().sendReport('r-1', 'Trip')).toMatchObject(answer);
});

test('a call keeps the server’s path, escapes ids and carries the token and the key', async () => {
  reply = [201, ''];
  await client().sendExpense('2027/01 #7', EXPENSE);
  expect(received.url).toBe('/api/v1/expense-reports/2027%2F01%20%237/expenses');
  expect(received.headers).toMatchObject({
    authorization: 'Bearer secret',
    'idempotency-key': 'e-1',
    'cache-control': 'no-cache, no-store',
  });
});

test.each([
  [401, /refused/],
  [403, /refused/],
  [503, /unavailable/],
  [404, /Check the server URL/],
  [200, /Check the server URL/],
])('a sign-in answered %i says why', async (status, cause) => {
  reply = [status, '<html>'];
  expect((await logInAt(serverUrl, 'demo', 'demo')).error).toMatch(cause);
});

describe('deadlines', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function secondsUntilExpiry(ownBytes, meanwhile) {
    const start = createDeadlines(PATIENCE);
    const startedAt = performance.now();
    let expiredAt;
    start(ownBytes, () => (expiredAt = performance.now()));
    meanwhile((bytes) => start(bytes, () => undefined));
    jest.runAllTimers();
    return (expiredAt - startedAt) / 1000;
  }

  test('30 s, plus the receipts in flight at 50 kbit/s', () => {
    expect(secondsUntilExpiry(0, () => undefined)).toBe(30);
    expect(secondsUntilExpiry(2_000_000, () => undefined)).toBe(350);
    expect(secondsUntilExpiry(0, (send) => [send(250_000), send(250_000)])).toBe(110);
  });

  test('a call that hangs is not kept alive by the receipts that pass it', () => {
    const passBy = (send) => Array.from({ length: 90 }, () => send(250_000)());
    expect(secondsUntilExpiry(250_000, passBy)).toBe(190);
  });
});
