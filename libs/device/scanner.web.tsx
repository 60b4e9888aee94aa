import type { Engine, OnLost } from '@/libs/scan/worker/protocol';
import { createScanQueue } from '@/libs/scan/worker/queue';
import { startWorker } from '@/libs/scan/worker/start-worker';

import type { Scanner } from './contracts';
import { scannerAssets } from './scanner-assets';
import { SCANNER_CACHE } from './scanner-cache';

async function bytesAt(address: string): Promise<ArrayBuffer> {
  const response = (await caches.match(address)) ?? (await fetch(address));
  if (!response.ok) throw new Error(`${address} was answered with ${response.status}`);
  return response.arrayBuffer();
}

function startInThisPage(onLost: OnLost): Engine {
  const engine = startWorker((file) => bytesAt(String(scannerAssets()[file])), onLost);
  return {
    ...engine,
    run: async (jpegUris, task) => engine.run(await Promise.all(jpegUris.map(bytesAt)), task),
  };
}

async function keepForOffline(): Promise<void> {
  // The app's own files go first. Without a service worker the app cannot start offline anyway.
  await navigator.serviceWorker.ready;
  const cache = await caches.open(SCANNER_CACHE);
  const wanted = Object.values(scannerAssets()).map((asset) => new Request(String(asset)));
  for (const kept of await cache.keys()) {
    if (!wanted.some(({ url }) => url === kept.url)) await cache.delete(kept);
  }
  for (const request of wanted) {
    if (!(await cache.match(request))) await cache.add(request);
  }
}

export const scanner: Scanner = { ...createScanQueue(startInThisPage), keepForOffline };

/** A browser starts the worker from the app's own page. */
export const ScannerHost = (): null => null;
