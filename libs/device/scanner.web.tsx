import type { Engine, OnLost } from '@/libs/scan/worker/protocol';
import { createScanQueue, type ScanQueue } from '@/libs/scan/worker/queue';
import { startWorker } from '@/libs/scan/worker/start-worker';

import { scannerAssets } from './scanner-assets';

export async function bytesAt(address: string): Promise<ArrayBuffer> {
  const response = await fetch(address);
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

export const scanner: ScanQueue = createScanQueue(startInThisPage);

/** A browser starts the worker from the app's own page. */
export const ScannerHost = (): null => null;
