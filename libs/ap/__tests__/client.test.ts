import { once } from 'node:events';
import { createServer } from 'node:http';

import { readRetryAfter } from '../answers';
import { createApClient } from '../client';
import { createDeadlines, PATIENCE } from '../deadlines';
import { readServerWords } from '../server-words';
import { explainFailedLogin } from '../sign-in';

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
  [200, '{"id":9001,"success":true,"errors":[],"reason":null}', { kind: 'accepted' }],
  ...[
    ...['"success":false', '"isValid":0', '"status":"REJECTED"', '"statusCode":422'],
    ...['"errors":["no"]', '"error":{"code":1}', '"reason":"no"', '"errorMessage":"no"'],
  ].map((sign) => [200, `{"id":"e-1",${sign}}`, { kind: 'unclear' }]),
  ...['', '{}', '[]', 'null', '{"id":null}', '{"id":""}'].map((body) => [
    200,
    body,
    { kind: 'unclear' },
  ]),
  [200, '<html>Sign in</html>', { kind: 'unclear' }],
  [202, '{"id":"e-1"}', { kind: 'unclear' }],
  [204, '', { kind: 'accepted' }],
  [304, '', { kind: 'unclear' }],
  [
    422,
    '{"reason":"period is closed"}',
    { kind: 'refused', failure: { words: 'period is closed' } },
  ],
  [404, '<html>', { kind: 'refused', failure: { status: 404, words: undefined } }],
  [401, '', { kind: 'unauthorised' }],
  ...[408, 409, 429, 500, 503].map((status) => [status, '{"reason":"x"}', { kind: 'unclear' }]),
])('an expense answered %i %s', async (status, body, answer) => {
  reply = [status, body];
  expect(await client().sendExpense('doc', EXPENSE)).toMatchObject(answer);
});

test.each([
  ['{"serverDocId":77}', { kind: 'accepted', value: '77' }],
  ['{"serverDocId":9007199254740993}', { kind: 'accepted', value: '9007199254740993' }],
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
  expect(explainFailedLogin((await client().logIn('demo', 'demo')).failure)).toMatch(cause);
});

test.each([
  ['the API', { reason: 'over budget', message: 'other' }, 'over budget'],
  ['problem+json', { type: 'about:blank', title: 'Bad', detail: 'over budget' }, 'over budget'],
  ['problem+json without detail', { title: 'Over budget', status: 422 }, 'Over budget'],
  [
    'ASP.NET',
    { title: 'Validation errors', errors: { Amount: ['too high', 'odd'], Date: ['closed'] } },
    'Amount: too high; odd; Date: closed',
  ],
  ['ASP.NET Web API', { Message: 'over budget' }, 'over budget'],
  ['Spring', { status: 400, error: 'Bad Request', message: 'over budget' }, 'over budget'],
  [
    'Spring validation',
    { message: 'Failed', errors: [{ codes: ['Max'], field: 'x', defaultMessage: 'too high' }] },
    'too high',
  ],
  ['Rails', { amount: ['is too high'], base: ['closed'] }, 'amount: is too high; closed'],
  ['Rails in full', { errors: ['Amount is too high', 'Closed'] }, 'Amount is too high; Closed'],
  ['JSON:API', { errors: [{ title: 'Invalid', detail: 'too high' }] }, 'too high'],
  ['OData', { error: { code: 'E1', message: 'over budget' } }, 'over budget'],
  ['FastAPI', { detail: [{ loc: ['body', 'amount'], msg: 'too high' }] }, 'too high'],
  ['OAuth', { error: 'invalid_grant', error_description: 'Account locked' }, 'Account locked'],
  ['a bare string', ' over\n budget ', 'over budget'],
  ['a stack trace', { message: 'x'.repeat(9000) }, `${'x'.repeat(300)}…`],
  ['nothing', { reason: ' ', errors: {}, traceId: 'abc' }, undefined],
])('the server’s words are found in the shape of %s', (_name, body, words) => {
  expect(readServerWords(JSON.stringify(body), 'application/json')).toBe(words);
});

test('plain text is the server’s words, and a web page is not', () => {
  expect(readServerWords('over budget', 'text/plain; charset=utf-8')).toBe('over budget');
  expect(readServerWords('<h1>413 Too Large</h1>', 'text/html')).toBeUndefined();
});

test.each([
  ['5', 5000],
  ['0', 0],
  ['1.5', 1500],
  ['Sat, 01 Jan 2000 00:00:30 GMT', 30_000],
  ['Fri, 31 Dec 1999 23:59:00 GMT', 0],
  ...['', '-5', 'soon'].map((header) => [header, null]),
])('Retry-After %j is %j ms, by the server’s clock', (header, waitMs) => {
  expect(readRetryAfter(header, 'Sat, 01 Jan 2000 00:00:00 GMT')).toBe(waitMs);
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
