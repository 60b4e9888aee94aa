// Keeps a copy of the built app, so that a browser can start it offline as a phone does.
// It answers only for the app's own files, and only when the network does not.

declare const BUILD: { digest: string; paths: string[] };
type WorkerEvent = Event & { waitUntil(work: Promise<unknown>): void };
type FetchEvent = WorkerEvent & { request: Request; respondWith(reply: Promise<Response>): void };

addEventListener('install', (event) => {
  void (self as unknown as { skipWaiting(): Promise<void> }).skipWaiting();
  (event as WorkerEvent).waitUntil(
    caches.open(BUILD.digest).then((cache) => cache.addAll(BUILD.paths)),
  );
});

addEventListener('activate', (event) => {
  const dropOlder = (names: string[]): Promise<unknown> =>
    Promise.all(names.filter((name) => name !== BUILD.digest).map((name) => caches.delete(name)));
  (event as WorkerEvent).waitUntil(caches.keys().then(dropOlder));
});

addEventListener('fetch', (event) => {
  const { request } = event as FetchEvent;
  const path = request.mode === 'navigate' ? '/index.html' : new URL(request.url).pathname;
  if (!BUILD.paths.includes(path)) return;
  (event as FetchEvent).respondWith(
    fetch(request).catch(async () => (await caches.match(path)) ?? Response.error()),
  );
});

export {};
