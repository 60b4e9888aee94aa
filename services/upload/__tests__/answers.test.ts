import { describeFailure, mayBeOnServerAlready } from '@/libs/rules/failure';
import { startNewReport } from '@/services/report';
import { holdTheClock } from '@/test-kit/hold-the-clock';
import {
  add,
  addEach,
  app,
  callsOf,
  standIn,
  storedAmounts,
  until,
  whatIsLeft,
} from '@/test-kit/with-stand-in';

import { confirmOnServer } from '../upload';

const COMPLETE = { kind: 'complete' };
const UNAVAILABLE = 'maybe, failed, server unavailable';
const notUnderstood = (what) => `maybe, failed, the server’s answer was not understood (${what})`;
const meet = (fault) => standIn.faults.add({ call: 'expense', effect: 'reply', ...fault });
const redirectTo = (Location, status = 302) => ({ status, headers: { Location } });
const askToWait = (status, seconds) => ({ status, headers: { 'Retry-After': String(seconds) } });
const probeCount = () => callsOf('list').filter((path) => path === '/cards').length;

beforeEach(() => app.describe('Denver'));
afterEach(() => jest.useRealTimers());

test.each([
  { status: 204 },
  { body: { id: 9001 } },
  { call: 'receipt', status: 201 },
  { call: 'receipt', body: { remoteKey: 7 } },
  { call: 'report', body: { serverDocId: 'ER-1001' } },
])('%j means stored', async (fault) => {
  await add(1);
  meet({ ...fault, afterStoring: true });
  expect(await app.upload()).toEqual(COMPLETE);
  expect(standIn.ledger).toMatchObject({ documents: [{}], expenses: [{}], receipts: [{}] });
});

test.each([
  [{ status: 422, body: { title: 'Invalid', detail: 'too high' } }, 'none, failed, too high'],
  [{ status: 400 }, 'none, failed, the server refused it without a reason (status 400)'],
  [{ status: 403 }, 'none, failed, the server does not allow this (status 403)'],
  [{ status: 409, body: { message: 'duplicate' } }, 'maybe, failed, duplicate'],
  ...[408, 429, 500, 502, 503, 504].map((status) => [{ status }, UNAVAILABLE]),
  [askToWait(500, 0), UNAVAILABLE],
  [{ effect: 'reset' }, UNAVAILABLE],
  [{ effect: 'loseReply' }, UNAVAILABLE],
  [{ effect: 'proxyPage' }, notUnderstood('a web page')],
  [{ body: { id: 1, success: false } }, notUnderstood('status 200')],
  [{ status: 202, body: { id: 1 } }, notUnderstood('status 202')],
  [redirectTo('/portal/sign-in'), notUnderstood('a web page')],
  [redirectTo('/no/such/page', 303), notUnderstood('status 404')],
  [redirectTo('/customers'), notUnderstood('status 200')],
])('%j fails that expense alone, as "%s", and a retry stores it once', async (fault, left) => {
  await addEach(10, 20);
  meet(fault);
  expect(await app.upload()).toEqual({ kind: 'partial' });
  expect(await whatIsLeft()).toEqual([left]);
  expect(await app.upload()).toEqual(COMPLETE);
  expect(storedAmounts().sort()).toEqual(['10.00', '20.00']);
});

describe('through a redirect', () => {
  const landOn = (reply) => {
    meet({ ...redirectTo('/customers'), afterStoring: true });
    standIn.faults.add({ id: '/customers', effect: 'reply', ...reply });
  };

  test.each([
    ...[204, 401, 404, 422].map((status) => ({ status })),
    askToWait(429, 0),
    { body: { id: 9001 } },
  ])('%j neither wipes nor unlocks, so an edit cannot part from the server', async (reply) => {
    const id = await add();
    landOn(reply);
    await app.upload();
    await app.saveExpense({ amount: '54' }, [], id);
    expect(await whatIsLeft()).toEqual([notUnderstood(`status ${reply.status ?? 200}`)]);
    expect(await app.report()).toMatchObject({ totalCents: 4500 });
    expect(storedAmounts()).toEqual(['45.00']);
  });

  test('the expense’s own id means stored', async () => {
    landOn({ body: { id: (await add()).toUpperCase() } });
    expect(await app.upload()).toEqual(COMPLETE);
  });

  test('that repeats the call, a 201 means stored', async () => {
    await add();
    meet(redirectTo('/expense-reports/ER-1001/expenses?again', 307));
    expect([await app.upload(), storedAmounts()]).toEqual([COMPLETE, ['45.00']]);
  });
});

test('a proxy’s page never counts as stored, on any of the three calls', async () => {
  await add(1);
  for (const call of ['report', 'expense', 'receipt']) meet({ call, effect: 'proxyPage' });
  expect(await app.upload()).toMatchObject({ kind: 'reportFailed' });
  expect([await app.upload(), await app.upload()]).toEqual(Array(2).fill({ kind: 'partial' }));
  expect(await whatIsLeft()).toEqual([expect.stringMatching(/^stored, failed, Receipt 1: /)]);
  expect(await app.files()).toHaveLength(1);
});

test('a refused receipt is named', async () => {
  await add(3);
  meet({ call: 'receipt', skip: 1, status: 413, body: '<html>' });
  await app.upload();
  expect(await whatIsLeft()).toEqual([
    'stored, failed, Receipt 2: it is too large for the server (status 413)',
  ]);
});

describe('Already on the server', () => {
  const isOffered = async () => (await app.expenses()).map(mayBeOnServerAlready);

  test('ends a 504 and then 409s for ever, and only the receipts are sent', async () => {
    const id = await add(2);
    standIn.answersRepeatsWith409 = true;
    meet({ status: 504, afterStoring: true });
    await app.upload();
    await expect(confirmOnServer(app, id)).rejects.toThrow(/has not said/);
    await app.upload();
    expect(await whatIsLeft()).toEqual(['maybe, failed, an expense with this id already exists']);

    await confirmOnServer(app, id);
    expect(await app.upload()).toEqual(COMPLETE);
    expect([callsOf('expense').length, standIn.ledger.receipts.length]).toEqual([2, 2]);
    expect((await app.report()).deliveries).toMatchObject([{ serverDocId: 'ER-1001', count: 1 }]);
  });

  test.each([400, 422])('is offered for every %i that follows an unclear try', async (status) => {
    await add();
    meet({ effect: 'loseReply' });
    meet({ status, times: 2, body: { id: ['has already been taken'] } });
    await app.upload();
    for (let tries = 0; tries < 2; tries++) {
      await app.upload();
      expect(await isOffered()).toEqual([true]);
    }
  });

  test('is offered when the unclear try was repeated within one upload', async () => {
    await add();
    meet({ ...askToWait(503, 0), afterStoring: true });
    meet({ status: 422, body: { id: ['has already been taken'] } });
    await app.upload();
    expect(await isOffered()).toEqual([true]);
  });

  test('is still offered after a new report, though a 422 has unlocked the expense', async () => {
    const id = await add();
    meet({ effect: 'loseReply' });
    meet({ status: 422, times: 2, body: { id: ['has already been taken'] } });
    await app.upload();
    await app.upload();
    await startNewReport(app);
    await app.upload();
    await confirmOnServer(app, id);
    expect(await app.upload()).toEqual(COMPLETE);
    expect((await app.report()).deliveries).toMatchObject([{ serverDocId: 'ER-1001' }]);
  });

  test('is not offered for a refusal with no unclear try before it', async () => {
    await add();
    meet(askToWait(429, 0));
    meet({ status: 422 });
    await app.upload();
    expect(await isOffered()).toEqual([false]);
  });
});

describe('Retry-After', () => {
  async function untilWaiting() {
    await until(() => {
      jest.advanceTimersByTime(1);
      return app.uploads.run?.waitingUntil;
    });
    return app.uploads.run.waitingUntil;
  }

  test.each([429, 503])('with a %i is waited for, in sight, and nothing fails', async (status) => {
    await addEach(10, 20, 30);
    meet({ ...askToWait(status, 120), skip: 1 });
    holdTheClock();
    const startedAt = Date.now();
    const uploading = app.upload();
    const waitingUntil = await untilWaiting();
    expect(waitingUntil).toBeGreaterThanOrEqual(startedAt + 120_000);
    jest.advanceTimersByTime(waitingUntil - Date.now() - 1);
    expect(await whatIsLeft()).toEqual([
      status === 429 ? 'none, pending' : 'maybe, pending',
      'none, pending',
    ]);
    jest.advanceTimersByTime(1);
    expect([await uploading, callsOf('expense').length]).toEqual([COMPLETE, 4]);
  });

  test('does not keep Stop waiting', async () => {
    await add();
    meet(askToWait(429, 120));
    holdTheClock();
    const uploading = app.upload();
    await untilWaiting();
    app.uploads.stop();
    expect([await uploading, await whatIsLeft()]).toEqual([{ kind: 'stopped' }, ['none, pending']]);
  });

  test.each([
    ['of over two minutes', askToWait(429, 121), 1],
    ['that never ends', { ...askToWait(429, 0), times: 99 }, 4],
  ])('%s stops the upload, and locks nothing', async (_name, fault, callCount) => {
    await addEach(10, 20);
    meet(fault);
    expect(await app.upload()).toMatchObject({ kind: 'serverBusy' });
    expect(await whatIsLeft()).toEqual(Array(2).fill('none, pending'));
    expect(callsOf('expense')).toHaveLength(callCount);
  });

  test('before every single call still lets the whole report through', async () => {
    for (let count = 0; count < 5; count++) await add(1);
    const seen = new Set();
    standIn.faults.take = (call, id) =>
      seen.size < seen.add(call + id).size ? { effect: 'reply', ...askToWait(429, 0) } : undefined;
    expect(await app.upload()).toEqual(COMPLETE);
  });
});

describe('the probe', () => {
  const NINE = [1, 2, 3, 4, 5, 6, 7, 8, 9];
  const ONE_LOCKED = [UNAVAILABLE, ...Array(6).fill('none, pending')];

  test('is not made while all goes well', async () => {
    await addEach(10, 20);
    meet({ status: 422 });
    await app.upload();
    expect(probeCount()).toBe(0);
  });

  test.each(['refused', 'reset'])('stops at a server whose connections are %s', async (how) => {
    await addEach(...NINE);
    meet({ skip: 2, effect: 'goDown', connections: how });
    const { kind, failure } = await app.upload();
    expect([kind, describeFailure(failure)]).toEqual(['serverGone', 'server unavailable']);
    expect(await whatIsLeft()).toEqual(ONE_LOCKED);

    // A retry touches nothing until the server is back.
    expect(await app.upload()).toMatchObject({ kind: 'serverGone' });
    expect(await whatIsLeft()).toEqual(ONE_LOCKED);
    standIn.faults.clear();
    expect([await app.upload(), storedAmounts().length]).toEqual([COMPLETE, 9]);
  });

  test('stops after 45 s at a server that drops packets', async () => {
    await addEach(...NINE);
    meet({ skip: 2, effect: 'goDown', connections: 'dropped' });
    holdTheClock();
    const uploading = app.upload();
    await until(() => callsOf('expense').length === 3);
    jest.advanceTimersByTime(30_000);
    await until(() => probeCount() === 1);
    jest.advanceTimersByTime(15_000);
    expect(await uploading).toMatchObject({ kind: 'serverGone' });
    expect(await whatIsLeft()).toEqual(ONE_LOCKED);
  });

  test('lets the rest go on when one expense of three times out', async () => {
    await addEach(10, 20, 30);
    meet({ skip: 1, effect: 'timeOut' });
    holdTheClock();
    const uploading = app.upload();
    await until(() => callsOf('expense').length === 2);
    jest.advanceTimersByTime(30_000);
    expect([await uploading, await whatIsLeft()]).toEqual([{ kind: 'partial' }, [UNAVAILABLE]]);
    expect([storedAmounts(), probeCount()]).toEqual([['10.00', '30.00'], 1]);
  });

  test('stops at a sign-in page that answers everything, and offers to sign in', async () => {
    await addEach(10, 20);
    meet({ call: undefined, skip: 1, times: 99, ...redirectTo('/portal/sign-in') });
    expect(await app.upload()).toMatchObject({
      kind: 'serverGone',
      failure: { mayNeedSignIn: true },
    });
    expect(await whatIsLeft()).toEqual([notUnderstood('a web page'), 'none, pending']);
  });

  test.each([403, 404, 409, 500])(
    'is not stopped by a card list that answers %i',
    async (status) => {
      await addEach(10, 20);
      meet({ status: 500 });
      standIn.faults.add({ id: '/cards', effect: 'reply', status, times: 99 });
      expect([await app.upload(), await app.upload()]).toEqual([{ kind: 'partial' }, COMPLETE]);
    },
  );
});
