// The real service worker around a page of a few bytes, so that builds can be swapped.
import { once } from 'node:events';
import * as fs from 'node:fs';
import { createServer } from 'node:http';
import { dirname, join } from 'node:path';

import { writeServiceWorker } from '@/scripts/write-service-worker';

import { expect, test } from './support/fixtures';

test.use({ serviceWorkers: 'allow' });

const MODEL_BYTES = 3_000_000;
const [FIRST_RELEASE_CACHE, KEPT, OLD, NEW] = [
  'a'.repeat(64),
  ...['kept', 'old', 'new'].map((name) => `/assets/${name}.onnx`),
];
// As 1.0.0 behaves: the network first, and one cache a build.
const FIRST_RELEASE_WORKER = `
  oninstall = (event) =>
    event.waitUntil(caches.open('${FIRST_RELEASE_CACHE}').then((cache) => cache.add('/')));
  onfetch = (event) => event.respondWith(fetch(event.request).catch(() => caches.match('/')));`;

let folder, server, url, requested, withheld;

function build(title, models = []) {
  fs.rmSync(folder, { recursive: true, force: true });
  const files = {
    '/index.html': `<title>${title}</title><script>navigator.serviceWorker.register('/service-worker.js')</script>`,
    ...Object.fromEntries(models.map((path) => [path, Buffer.alloc(MODEL_BYTES)])),
  };
  for (const [path, content] of Object.entries(files)) {
    fs.mkdirSync(dirname(join(folder, path)), { recursive: true });
    fs.writeFileSync(join(folder, path), content);
  }
  writeServiceWorker(folder);
}

test.beforeEach(async ({}, { outputDir }) => {
  [folder, requested, withheld] = [outputDir, [], []];
  server = createServer(({ url: path }, reply) => {
    requested.push(path);
    if (withheld.includes(path)) return;
    const file = join(folder, path === '/' ? 'index.html' : path);
    if (!fs.existsSync(file)) return reply.writeHead(404).end();
    const type = path.endsWith('.js') ? 'text/javascript' : 'text/html';
    reply.writeHead(200, { 'Content-Type': type }).end(fs.readFileSync(file));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  url = `http://127.0.0.1:${server.address().port}`;
});

const stopServer = () => server.close().closeAllConnections();
test.afterEach(stopServer);

const isCached = (page, path) => page.evaluate(async (key) => !!(await caches.match(key)), path);
const expectCached = (page, path) => expect.poll(() => isCached(page, path)).toBe(true);
const checkForUpdate = (page) =>
  page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));

test('a browser with 1.0.0 cached gets the new build, and keeps only that', async ({ page }) => {
  build('1.0.0');
  fs.writeFileSync(join(folder, 'service-worker.js'), FIRST_RELEASE_WORKER);
  await page.goto(url);
  await page.evaluate(() => navigator.serviceWorker.ready);

  build('next');
  await page.reload();
  await expect(page).toHaveTitle('next');
  await expect.poll(() => page.evaluate(() => caches.keys())).not.toContain(FIRST_RELEASE_CACHE);
  stopServer();
  await page.reload();
  await expect(page).toHaveTitle('next');
});

test('a large asset holds nothing back, and a later start finishes it', async ({ page }) => {
  build('app', [KEPT]);
  withheld = [KEPT];
  await page.goto(url);
  await expect.poll(() => requested).toContain(KEPT);
  stopServer();
  await page.reload();
  await expect(page).toHaveTitle('app');

  withheld = [];
  server.listen(new URL(url).port, '127.0.0.1');
  await page.reload();
  await expectCached(page, KEPT);
});

test('a large asset is downloaded once for all builds, and works offline', async ({ page }) => {
  build('first', [KEPT, OLD]);
  await page.goto(url);
  await expectCached(page, OLD);
  await page.reload();

  build('second', [KEPT, NEW]);
  await page.reload();
  await expect(page).toHaveTitle('second');
  await checkForUpdate(page);
  await expectCached(page, NEW);
  expect(await isCached(page, OLD)).toBe(false);
  expect(requested.filter((path) => path.endsWith('.onnx'))).toEqual([KEPT, OLD, NEW]);

  stopServer();
  await page.reload();
  await expect(page).toHaveTitle('second');
  expect(await page.evaluate(async (path) => (await (await fetch(path)).blob()).size, KEPT)).toBe(
    MODEL_BYTES,
  );
});
