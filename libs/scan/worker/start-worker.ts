import type { Pixels } from '../types';
import { decodeJpeg } from './decode';
import { ScannerFailure } from './failure';
import type { Engine, OnLost, Reply, ScannerFile, ToWorker } from './protocol';
import { createMailbox } from './replies';

/** A module that holds nothing but a function type with a 128-bit result. */
const SIMD_PROBE = [0, 97, 115, 109, 1, 0, 0, 0, 1, 5, 1, 96, 0, 1, 123];

const hasWasmSimd = (): boolean =>
  typeof WebAssembly === 'object' && WebAssembly.validate(new Uint8Array(SIMD_PROBE));

/**
 * Runs in a page: the browser's, or a phone's web view. A page on `file://` can neither fetch nor
 * start a worker by its address, so every file comes as bytes from `read`.
 */
export function startWorker(
  read: (file: ScannerFile) => Promise<ArrayBuffer>,
  onLost: OnLost,
): Engine<ArrayBuffer> {
  const mailbox = createMailbox();
  let running: { worker: Worker; address: string } | undefined;
  let isStopped = false;

  function ask<Expected>(message: ToWorker, transfer: Transferable[]): Promise<Expected> {
    running?.worker.postMessage(message, transfer);
    return mailbox.next();
  }

  async function load(): Promise<void> {
    if (!hasWasmSimd()) {
      throw new ScannerFailure('unavailable', 'WebAssembly with SIMD is missing or switched off');
    }
    const [script, runtime, detector, recogniser, alphabet] = await Promise.all([
      read('worker'),
      read('runtime'),
      read('detector'),
      read('recogniser'),
      read('alphabet'),
    ]);
    if (isStopped) return;

    const address = URL.createObjectURL(new Blob([script], { type: 'text/javascript' }));
    const worker = new Worker(address);
    running = { worker, address };
    const lose = (message: string): void => onLost(new ScannerFailure('failed', message));
    worker.onerror = (event) => {
      // Otherwise it is raised again, as an uncaught error of the page.
      event.preventDefault();
      lose(`The worker broke: ${event.message || 'it did not start'}`);
    };
    worker.onmessageerror = () => lose('A reply of the worker could not be read');
    worker.onmessage = ({ data }: MessageEvent<Reply>) => mailbox.deliver(data);

    const files = { runtime, detector, recogniser, alphabet };
    await ask({ files }, Object.values(files));
  }

  return {
    ready: load(),
    async run(jpegs, task) {
      const pictures: Pixels[] = [];
      for (const jpeg of jpegs) pictures.push(await decodeJpeg(jpeg));
      return ask(
        { task, pictures },
        pictures.map(({ data }) => data.buffer),
      );
    },
    stop() {
      isStopped = true;
      if (!running) return;
      running.worker.terminate();
      URL.revokeObjectURL(running.address);
    },
  };
}
