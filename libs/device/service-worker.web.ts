// Keeps a copy of the built app, so that a browser can start it offline as a phone does.
// It answers only for the app's own files, and only when the network does not.

import { isScannerAsset, SCANNER_CACHE } from './scanner-cache';

declare const BUILD: { digest: string; paths: string[] };
type WorkerEvent = Event & { waitUntil(work: Promise<unknown>): void };
type FetchEvent = WorkerEvent & { request: Request; respondWith(reply: Promise<Response>): void };

// The page fetches the scanner later, so that its 26 MB cannot delay or fail the rest.
const APP_PATHS = BUILD.paths.filter((path) => !isScannerAsset(path));
const CURRENT_CACHES = [BUILD.digest, SCANNER_CACHE];

addEventListener('install', (event) => {
  void (self as unknown as { skipWaiting(): Promise<void> }).skipWaiting();
  (event as WorkerEvent).waitUntil(
    caches.open(BUILD.digest).then((cache) => cache.addAll(APP_PATHS)),
  );
});

addEventListener('activate', (event) => {
  const dropOlder = (names: string[]): Promise<unknown> =>
    Promise.all(
      names.filter((name) => !CURRENT_CACHES.includes(name)).map((name) => caches.delete(name)),
    );
  (event as WorkerEvent).waitUntil(caches.keys().then(dropOlder));
});

addEventListener('fetch', (event) => {
  const { request } = event as FetchEvent;
  const path = request.mode === 'navigate' ? '/index.html' : new URL(request.url).pathname;
  if (!APP_PATHS.includes(path)) return;
  (event as FetchEvent).respondWith(
    fetch(request).catch(async () => (await caches.match(path)) ?? Response.error()),
  );
});
