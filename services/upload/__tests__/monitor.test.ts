import { Session } from 'node:inspector/promises';

import { receiptsSent, shareDone } from '@/libs/rules/upload-progress';

import { UploadMonitor } from '../monitor';

const expenseNumbered = (number) => ({
  id: `e-${number}`,
  serverCopy: 'none',
  receipts: [{ id: `r-${number}`, remoteKey: null }],
});
const marked = (number, mark) => ({ kind: 'expense', expenseId: `e-${number}`, mark });
const shared = (number, share) => ({
  ...{ kind: 'receipt', share },
  ...{ expenseId: `e-${number}`, receiptId: `r-${number}` },
});

function begin(count) {
  const monitor = new UploadMonitor();
  const expenses = Array.from({ length: count }, (_, number) => expenseNumbered(number));
  monitor.open(1);
  monitor.advance({ kind: 'began', reportId: 'report', tripDescription: 'Denver', expenses });
  return monitor;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** V8 counts the calls of every function, callbacks included. */
async function countWork(expenseCount) {
  const session = new Session();
  session.connect();
  await session.post('Profiler.enable');
  await session.post('Profiler.startPreciseCoverage', { callCount: true });
  const monitor = begin(expenseCount);
  let rowsCopied = 0;
  monitor.watch(() => (rowsCopied += monitor.run.rows.length));
  for (let number = 0; number < expenseCount; number++) {
    monitor.advance(marked(number, { serverCopy: 'stored' }));
    for (const share of [0.3, 0.6, 1]) monitor.advance(shared(number, share));
    monitor.advance(marked(number, { uploadStatus: 'uploaded' }));
  }
  monitor.close({ kind: 'complete' });
  expect(shareDone(monitor.run.rows)).toBe(1);
  const { result } = await session.post('Profiler.takePreciseCoverage');
  await session.post('Profiler.stopPreciseCoverage');
  session.disconnect();
  return result
    .filter(({ url }) => /(upload-progress|monitor)\.ts$/.test(url))
    .flatMap(({ functions }) => functions)
    .reduce((sum, { ranges }) => sum + ranges[0].count, rowsCopied);
}

test('ten times the expenses cost ten times the work', async () => {
  const [few, many] = [await countWork(100), await countWork(1000)];
  expect(few).toBeGreaterThan(500);
  expect(many).toBeLessThanOrEqual(11 * few);
});

test('many events make one redraw, in which untouched rows are the same objects', () => {
  const monitor = begin(2);
  const [before, onChange] = [monitor.run.rows, jest.fn()];
  monitor.watch(onChange);
  monitor.advance(marked(0, { serverCopy: 'stored' }));
  // A throttled byte count can come after the acknowledgement.
  for (const share of [0.5, 1, 0.9]) monitor.advance(shared(0, share));
  jest.runAllTimers();
  const { rows } = monitor.run;
  expect([onChange.mock.calls.length, receiptsSent(rows[0]), shareDone(rows)]).toEqual([1, 1, 0.5]);
  expect(rows[1]).toBe(before[1]);
});

test('a late byte count does not make an ended upload look as if it ran', () => {
  const monitor = begin(1);
  monitor.close({ kind: 'stopped' });
  monitor.advance(shared(0, 0.5));
  // The retry is turned back at the gate.
  monitor.open(1);
  jest.runAllTimers();
  monitor.close();
  expect(monitor.run.ending).toEqual({ kind: 'stopped' });
});
