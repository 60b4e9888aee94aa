import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

import { PART_BYTES } from '@/libs/device/scanner-bridge';
import { IDLE_SECONDS, START_SECONDS, TASK_SECONDS } from '@/libs/scan/worker/queue';
import { jpegOfSize } from '@/test-kit/disk-folder';
import { device } from '@/test-kit/phone/device';
import { NOTHING_FOUND, SCANNER_FILE_SIZES, webViews } from '@/test-kit/phone/fake-scanner';

import { scanner, ScannerHost } from '../scanner';

const OPTIONS = { fullSize: { width: 3024, height: 4032 }, maxParts: 10 };
const never = () => new Promise(() => undefined);
const mounted = () => screen.queryAllByTestId('scanner-web-view', { hidden: true });

function photo(name = 'photo', bytes = jpegOfSize(3000)) {
  const path = join(device.container, 'documents', `${name}.jpg`);
  writeFileSync(path, bytes);
  return `file://${path}`;
}

async function until(isSo) {
  for (let turns = 0; !isSo(); turns++) {
    if (turns > 5000) throw new Error(`Never so: ${isSo}`);
    await new Promise(setImmediate);
  }
}

/** Makes the worker hang on its next jobs, and returns the list of those that reached it. */
function hangFor(jobCount) {
  const reached = [];
  webViews.perform = async (task) => (reached.push(task) <= jobCount ? never() : NOTHING_FOUND);
  return reached;
}

const failureOf = (job) =>
  job.then(
    () => 'no failure',
    ({ kind, message }) => `${kind}: ${message}`,
  );

beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'],
  });
});
afterEach(() => jest.useRealTimers());

test('the web view is there from the warm-up until it is idle, and serves every job', async () => {
  render(<ScannerHost />);
  expect(mounted()).toHaveLength(0);

  await scanner.warmUp();
  expect(webViews.all[0].pulled).toEqual(SCANNER_FILE_SIZES);
  await jest.advanceTimersByTimeAsync((IDLE_SECONDS - 1) * 1000);
  await expect(scanner.scan(photo(), OPTIONS)).resolves.toEqual(NOTHING_FOUND);
  await jest.advanceTimersByTimeAsync((IDLE_SECONDS - 1) * 1000);
  expect(webViews.all).toHaveLength(1);
  expect(mounted()).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(1000);
  await until(() => mounted().length === 0);
});

test('jobs run one at a time, in order, each on its own bytes, which are never props', async () => {
  render(<ScannerHost />);
  const jpegs = [jpegOfSize(PART_BYTES + 1), jpegOfSize(500), jpegOfSize(600)];
  const uris = jpegs.map((bytes, nth) => photo(`photo-${nth}`, bytes));
  const steps = [];
  webViews.perform = async (task, given) => {
    steps.push([task.name, ...given.map((it) => jpegs.findIndex((jpeg) => jpeg.equals(it)))]);
    await new Promise(setImmediate);
    steps.push('done');
    return { ...NOTHING_FOUND, isLegible: task.name === 'parts' };
  };

  const scans = await Promise.all([
    scanner.scan(uris[0], OPTIONS),
    scanner.scanParts(uris.slice(1), { degrees: 0, parts: [] }),
  ]);
  expect(steps).toEqual([['picture', 0], 'done', ['parts', 1, 2], 'done']);
  expect(scans.map(({ isLegible }) => isLegible)).toEqual([false, true]);
  expect(JSON.stringify(webViews.all[0].props.injectedJavaScriptObject).length).toBeLessThan(500);
});

test('a job waits for a host that is not mounted yet', async () => {
  const job = scanner.scan(photo(), OPTIONS);
  await jest.advanceTimersByTimeAsync(5000);
  render(<ScannerHost />);
  await expect(job).resolves.toEqual(NOTHING_FOUND);
});

test('with no host at all, a job fails at its deadline', async () => {
  const failure = failureOf(scanner.scan(photo(), OPTIONS));
  await jest.advanceTimersByTimeAsync(START_SECONDS * 1000);
  expect(await failure).toBe('hung: The scanner did not start in 60 s');
});

test('a job starts again as often as its host moves', async () => {
  const reached = hangFor(3);
  render(<ScannerHost key={0} />, { wrapper: View });
  const job = scanner.scan(photo(), OPTIONS);
  for (const move of [1, 2, 3]) {
    await until(() => reached.length === move);
    screen.rerender(<ScannerHost key={move} />);
  }
  await expect(job).resolves.toEqual(NOTHING_FOUND);
  expect(mounted()).toHaveLength(1);
});

test('a job whose process is killed is tried once more, in a new web view', async () => {
  const reached = hangFor(1);
  render(<ScannerHost />);
  const job = scanner.scan(photo(), OPTIONS);
  await until(() => reached.length === 1);
  webViews.all[0].kill();
  await expect(job).resolves.toEqual(NOTHING_FOUND);
  expect(webViews.all).toHaveLength(2);
});

test('a second kill fails the job, and not the one behind it', async () => {
  const reached = hangFor(2);
  render(<ScannerHost />);
  const failure = failureOf(scanner.scan(photo(), OPTIONS));
  const next = scanner.scan(photo(), OPTIONS);
  for (const nth of [0, 1]) {
    await until(() => reached.length > nth);
    webViews.all[nth].kill();
  }
  expect(await failure).toMatch(/^killed: /);
  await expect(next).resolves.toEqual(NOTHING_FOUND);
});

test('after a kill while idle and a purge of the cache, the next job starts afresh', async () => {
  render(<ScannerHost />);
  await scanner.warmUp();
  webViews.all[0].kill();
  await until(() => mounted().length === 0);
  rmSync(join(device.container, 'cache'), { recursive: true });
  await expect(scanner.scan(photo(), OPTIONS)).resolves.toEqual(NOTHING_FOUND);
});

test('a hang ends at the deadline, which does not count time spent suspended', async () => {
  const reached = hangFor(1);
  render(<ScannerHost />);
  const failure = failureOf(scanner.scan(photo(), OPTIONS));
  await until(() => reached.length === 1);

  jest.setSystemTime(Date.now() + 3_600_000);
  await jest.advanceTimersByTimeAsync((TASK_SECONDS - 1) * 1000);
  expect(webViews.all[0].isAlive).toBe(true);
  await jest.advanceTimersByTimeAsync(1000);
  expect(await failure).toBe('hung: The scanner did not answer in 60 s');

  await expect(scanner.scan(photo(), OPTIONS)).resolves.toEqual(NOTHING_FOUND);
  expect(webViews.all.map(({ isAlive }) => isAlive)).toEqual([false, true]);
});

test('a failure keeps its cause, is not retried, and leaves a fresh start', async () => {
  render(<ScannerHost />);
  webViews.start = jest.fn().mockRejectedValueOnce(new Error('Out of memory'));
  expect(await failureOf(scanner.warmUp())).toBe('failed: Out of memory');
  expect(await failureOf(scanner.scan('file:///gone.jpg', OPTIONS))).toBe(
    'failed: File does not exist',
  );
  await expect(scanner.scan(photo(), OPTIONS)).resolves.toEqual(NOTHING_FOUND);
  expect(webViews.all).toHaveLength(3);
});

test('a web view that cannot be rendered fails the job, and not the app', async () => {
  const report = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  render(<ScannerHost />);
  webViews.isLinked = false;
  expect(await failureOf(scanner.warmUp())).toBe('failed: Cannot find native view');
  webViews.isLinked = true;
  await expect(scanner.scan(photo(), OPTIONS)).resolves.toEqual(NOTHING_FOUND);
  report.mockRestore();
});

if (Platform.OS === 'ios') {
  test.each([
    ['15.8.3', 'unavailable: The scanner needs iOS 16.5'],
    ['16.4.1', 'unavailable: The scanner needs iOS 16.5'],
    ['16.5', 'no failure'],
    ['26.0', 'no failure'],
  ])('on iOS %s a warm-up ends with %s', async (version, outcome) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    render(<ScannerHost />);
    expect(await failureOf(scanner.warmUp())).toBe(outcome);
  });
}

// Last, because the scanner remembers it.
test('without WebAssembly the scanner is unavailable, and mounts no second web view', async () => {
  render(<ScannerHost />);
  webViews.start = () => Promise.reject({ kind: 'unavailable', message: 'No WebAssembly' });
  expect(await failureOf(scanner.warmUp())).toBe('unavailable: No WebAssembly');
  expect(await failureOf(scanner.scan(photo(), OPTIONS))).toBe('unavailable: No WebAssembly');
  expect(webViews.all).toHaveLength(1);
});
