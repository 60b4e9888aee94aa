import { wrap, type Remote } from 'comlink';

import type { Painter } from './main';
import { newPainterWorker } from './new-worker';

/** Rejects if the worker breaks, where a bare call would never settle. */
export type Paint = <Result>(
  call: (painter: Remote<Painter>) => Promise<Result>,
) => Promise<Result>;

export function startPainter(onBroken: () => void): Paint {
  const worker = newPainterWorker();
  const painter = wrap<Painter>(worker);
  const waiting = new Set<(error: Error) => void>();
  let failure: Error | undefined;

  worker.onerror = (event) => {
    // Otherwise it is raised again, as an uncaught error of the page.
    event.preventDefault();
    const error = new Error(`The picture worker broke: ${event.message || 'it did not start'}`);
    failure = error;
    worker.terminate();
    waiting.forEach((reject) => reject(error));
    onBroken();
  };

  return (call) =>
    new Promise((resolve, reject) => {
      if (failure) return reject(failure);
      waiting.add(reject);
      void call(painter)
        .then(resolve, reject)
        .finally(() => waiting.delete(reject));
    });
}
