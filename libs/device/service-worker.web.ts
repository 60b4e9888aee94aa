// Keeps a copy of the built app, so that a browser can start it offline as a phone does.
import { clientsClaim } from 'workbox-core';
import { matchPrecache, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

declare const BUILD: {
  appFiles: { url: string; revision: string }[];
  /** The scanner's models and runtime. Each has its digest in its name. */
  largeAssets: string[];
};
type WorkerEvent = Event & { waitUntil(work: Promise<unknown>): void };
declare const self: {
  registration: ServiceWorkerRegistration;
  skipWaiting(): Promise<void>;
  addEventListener(type: string, listener: (event: WorkerEvent) => void): void;
};

const LARGE_CACHE = 'large-assets';
const HEAD_START_MS = 3_000;
/** Release 1.0.0 named its cache after its digest. */
const FIRST_RELEASE_CACHE = /^[0-9a-f]{64}$/;

const largeAssets = new CacheFirst({ cacheName: LARGE_CACHE });
const isLargeAsset = (url: string): boolean => BUILD.largeAssets.includes(new URL(url).pathname);

async function keepLargeAssets(event: WorkerEvent): Promise<void> {
  const cache = await caches.open(LARGE_CACHE);
  let headStart: Promise<void> | undefined;
  for (const request of BUILD.largeAssets) {
    if (await cache.match(request)) continue;
    await (headStart ??= new Promise((resolve) => setTimeout(resolve, HEAD_START_MS)));
    await Promise.all(largeAssets.handleAll({ event, request }));
  }
}

async function dropOutdated(): Promise<void> {
  for (const name of await caches.keys()) {
    if (FIRST_RELEASE_CACHE.test(name)) await caches.delete(name);
  }
  const cache = await caches.open(LARGE_CACHE);
  for (const request of await cache.keys()) {
    if (!isLargeAsset(request.url)) await cache.delete(request);
  }
}

// A message is an event of its own, so neither activation nor a page waits for the download.
const askForLargeAssets = (): void => self.registration.active?.postMessage('keep large assets');

let keeping: Promise<void> | undefined;
self.addEventListener('message', (event) => {
  keeping ??= keepLargeAssets(event).finally(() => (keeping = undefined));
  event.waitUntil(keeping);
});
self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('activate', (event) =>
  event.waitUntil(dropOutdated().then(askForLargeAssets)),
);
clientsClaim();

// The page comes from the network if it can, so that a new build shows at its first start.
registerRoute(
  new NavigationRoute(async ({ request }) => {
    askForLargeAssets();
    return fetch(request).catch(
      async () => (await matchPrecache('/index.html')) ?? Response.error(),
    );
  }),
);
registerRoute(({ url, sameOrigin }) => sameOrigin && isLargeAsset(url.href), largeAssets);
precacheAndRoute(BUILD.appFiles);
