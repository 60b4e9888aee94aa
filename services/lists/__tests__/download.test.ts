import { pipeline, Readable } from 'node:stream';
import { createGzip } from 'node:zlib';

import { AxiosError } from 'axios';

import { downloadList } from '@/libs/ap/list-download';
import { readLog } from '@/libs/log';

import { JOBS, startRig, until } from './list-rig';

const options = { etag: null, signal: new AbortController().signal };

function* endlessList() {
  yield '[';
  for (;;) yield '{"code":1,"label":"Job"},'.repeat(4000);
}

describe('over HTTP', () => {
  let rig;
  beforeEach(async () => (rig = await startRig()));

  test.each([
    ['plain', {}, () => []],
    ['gzipped', { 'Content-Encoding': 'gzip' }, () => [createGzip()]],
  ])('an endless %s list is cut off', async (_name, headers, packers) => {
    let hasHungUp = false;
    const outcome = await rig.load(JOBS, (response) => {
      response.writeHead(200, headers);
      pipeline([Readable.from(endlessList()), ...packers(), response], () => (hasHungUp = true));
    });
    expect(outcome).toBe('tooLarge');
    await until(() => hasHungUp);
  });

  test('a list that says it is too large is not waited for', async () => {
    const reply = (response) => response.writeHead(200, { 'Content-Length': 5e8 }).write('[');
    expect(await rig.load(JOBS, reply)).toBe('tooLarge');
  });

  test.each([
    ['before its headers', () => undefined],
    ['in mid-list', (response) => response.write('[')],
  ])('a server that falls silent %s is given up', async (_name, reply) => {
    rig.replies[JOBS] = reply;
    expect(await downloadList(rig.session, JOBS, { ...options, silenceMs: 50 })).toBe(
      'unreachable',
    );
    expect(readLog()).toMatch(/fell silent$/);
  });
});

describe("over Android's XHR, whose progress events count no bytes", () => {
  let receive, finish, download, hasHungUp;

  beforeEach(async () => {
    jest.useFakeTimers();
    hasHungUp = false;
    const xhr = Object.assign(new EventTarget(), { responseText: '' });
    const adapter = (config) =>
      new Promise((resolve, reject) => {
        // axios passes on the first event, and may hold back the rest.
        const report = (event) => config.onDownloadProgress({ loaded: 0, event });
        xhr.addEventListener('progress', report, { once: true });
        config.signal.addEventListener('abort', () => {
          hasHungUp = true;
          reject(new AxiosError('canceled'));
        });
        finish = () => resolve({ status: 200, headers: {}, data: xhr.responseText });
      });
    receive = (text) => {
      xhr.responseText += text;
      xhr.dispatchEvent(Object.assign(new Event('progress'), { loaded: -1, total: -1 }));
    };
    download = downloadList({ serverUrl: 'https://ap.example.com', adapter }, JOBS, options);
    await jest.advanceTimersByTimeAsync(0);
  });
  afterEach(() => jest.useRealTimers());

  test('a slow list may take as long as it likes', async () => {
    for (const piece of '[          ]') {
      await jest.advanceTimersByTimeAsync(29_999);
      receive(piece);
    }
    finish();
    expect(await download).toMatchObject({ text: '[          ]' });
    expect(jest.getTimerCount()).toBe(0);
  });

  test('30 s without a byte end it', async () => {
    receive('[');
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await download).toBe('unreachable');
  });

  test('the first byte past 20 MB ends it', async () => {
    receive('[');
    receive(' '.repeat(19_999_999));
    expect(hasHungUp).toBe(false);
    receive(' ');
    expect(await download).toBe('tooLarge');
  });
});
