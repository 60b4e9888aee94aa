import { Mutex } from 'async-mutex';
import { isCancel } from 'axios';

// Well under a frame, since a search needs the thread several times and waits for it each time.
const LONGEST_STRETCH_MS = 4;

export const abortError = (): Error =>
  Object.assign(new Error('The refresh was stopped.'), { name: 'AbortError' });

export const isAbort = (error: unknown): boolean =>
  isCancel(error) || (error instanceof Error && error.name === 'AbortError');

/** Runs one short step of a long job. After an abort it rejects instead. */
export type Step = <Result>(work: () => Result | Promise<Result>) => Promise<Result>;

/**
 * The jobs of one pacer take their steps one at a time, with rests between, so that a keystroke
 * waits for one step at most, on the JS thread or in the database's queue.
 */
export function createPacer(): (signal: AbortSignal) => Step {
  const mutex = new Mutex();
  let stretchStart = 0;

  return (signal) => (work) =>
    mutex.runExclusive(async () => {
      if (performance.now() - stretchStart > LONGEST_STRETCH_MS) {
        await new Promise((resolve) => setTimeout(resolve, 0));
        stretchStart = performance.now();
      }
      if (signal.aborted) throw abortError();
      return work();
    });
}
