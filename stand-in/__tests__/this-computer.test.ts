import { scratchFolder } from '@/test-kit/disk-folder';

import { createState } from '../api';
import { createRoutes } from '../routes';

const OWN_ORIGIN = 'http://localhost:8080';
const GUARDED = ['GET /received', 'GET /received/photo-1', 'POST /faults', 'DELETE /faults'];
const ALLOWED = [200, 200, 204, 204];
const FORBIDDEN = [403, 403, 403, 403];

let state;

beforeEach(() => {
  state = createState(scratchFolder());
  state.ledger.addReceipt({ expenseId: 'e', fileName: 'r.jpg' }, Buffer.from('photo'));
});

/** No socket is opened: the routes are only told where the call came from. */
async function statusOf(call, { from = '127.0.0.1', origin = OWN_ORIGIN, headers, body }) {
  const [method, path] = call.split(' ');
  const json = method === 'POST' ? JSON.stringify(body ?? { effect: 'timeOut' }) : undefined;
  const bindings = { incoming: { socket: { remoteAddress: from } } };
  const request = new Request(origin + path, { method, headers, body: json });
  return (await createRoutes(state).fetch(request, bindings)).status;
}

const statuses = (caller) => Promise.all(GUARDED.map((call) => statusOf(call, caller)));

test.each([
  { from: '127.0.0.1' },
  { from: '::1' },
  { from: '::ffff:127.0.0.1' },
  { headers: { Origin: OWN_ORIGIN, 'Sec-Fetch-Site': 'same-origin' } },
])('this computer gets in: %j', async (caller) => {
  expect(await statuses(caller)).toEqual(ALLOWED);
});

test.each([
  { from: '192.0.2.7' },
  { from: '::ffff:192.0.2.7' },
  { from: '2001:db8::1' },
  { from: '192.0.2.7', headers: { 'X-Forwarded-For': '127.0.0.1' } },
  { headers: { Origin: 'https://example.com' } },
  { headers: { Origin: 'http://localhost:3000' } },
  { headers: { Origin: 'null' } },
  { headers: { 'Sec-Fetch-Site': 'cross-site', 'Sec-Fetch-Dest': 'image' } },
  { origin: 'http://example.com:8080' },
])('other computers and other pages do not: %j', async (caller) => {
  expect(await statuses(caller)).toEqual(FORBIDDEN);
  await statusOf('POST /faults', caller);
  expect(state.faults.take('login', '')).toBeUndefined();
});

test('a link on another page opens the reports', async () => {
  const headers = { 'Sec-Fetch-Site': 'cross-site', 'Sec-Fetch-Dest': 'document' };
  expect(await statusOf('GET /received', { headers })).toBe(200);
});

test('a phone still reaches the API', async () => {
  const body = { username: 'demo', password: 'demo' };
  const phone = { from: '192.0.2.7', origin: 'http://192.0.2.1:8080', body };
  expect(await statusOf('POST /login', phone)).toBe(200);
});
