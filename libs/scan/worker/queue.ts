import { Mutex } from 'async-mutex';

import type { Crop, Scan, ScanOptions } from '../types';
import { asFailure, ScannerFailure } from './failure';
import type { Engine, OnLost } from './protocol';

export const START_SECONDS = 60;
export const TASK_SECONDS = 60;
export const IDLE_SECONDS = 120;

/** Every failure is a `ScannerFailure`. A JPEG must stay in place until its job has settled. */
export type ScanQueue = {
  /** Starts the engine ahead of a scan, or keeps it for longer. */
  warmUp(): Promise<void>;
  /** Finds and reads a receipt, in a JPEG of at most about 1,600 px. */
  scan(jpegUri: string, options: ScanOptions): Promise<Scan>;
  /** Reads the parts of a crop, after a scan that needs a closer look. */
  scanParts(jpegUris: string[], crop: Crop): Promise<Scan>;
};

/** Counts ticks and not the clock, so that time in which the app was suspended does not count. */
function afterRunningFor(seconds: number, onTime: () => void): () => void {
  let left = seconds;
  const ticker = setInterval(() => --left === 0 && onTime(), 1000);
  return () => clearInterval(ticker);
}

/**
 * Runs one job at a time. An engine is started on demand, and stopped when idle and after any
 * failure. The deadlines are kept here, outside the engine, so they hold when it is frozen.
 */
export function createJobQueue<Started extends Pick<Engine, 'ready' | 'stop'>>(
  startEngine: (onLost: OnLost) => Started,
  idleSeconds: number,
): <Result>(job: (engine: Started) => Promise<Result>) => Promise<Result> {
  const mutex = new Mutex();
  let loaded: Started | undefined;
  let unavailable: ScannerFailure | undefined;
  let failStep: OnLost | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function unload(): void {
    clearTimeout(idleTimer);
    loaded?.stop();
    loaded = undefined;
  }

  function load(): Started {
    const engine = startEngine((failure) => {
      if (engine !== loaded) return;
      unload();
      failStep?.(failure);
    });
    return engine;
  }

  async function within<Result>(
    seconds: number,
    goal: string,
    step: Promise<Result>,
  ): Promise<Result> {
    const cancel = afterRunningFor(seconds, () =>
      failStep?.(new ScannerFailure('hung', `The scanner did not ${goal} in ${seconds} s`)),
    );
    return new Promise<Result>((resolve, reject) => {
      failStep = reject;
      step.then(resolve, reject);
    }).finally(cancel);
  }

  async function attempt<Result>(
    job: (engine: Started) => Promise<Result>,
    wasKilled = false,
  ): Promise<Result> {
    if (unavailable) throw unavailable;
    const engine = (loaded ??= load());
    try {
      await within(START_SECONDS, 'start', engine.ready);
      return await within(TASK_SECONDS, 'answer', job(engine));
    } catch (error) {
      unload();
      const failure = asFailure(error);
      if (failure.kind === 'moved') return attempt(job, wasKilled);
      if (failure.kind === 'killed' && !wasKilled) return attempt(job, true);
      if (failure.kind === 'unavailable') unavailable = failure;
      throw failure;
    }
  }

  return (job) =>
    mutex.runExclusive(async () => {
      clearTimeout(idleTimer);
      const result = await attempt(job);
      idleTimer = setTimeout(unload, idleSeconds * 1000);
      return result;
    });
}

export function createScanQueue(startEngine: (onLost: OnLost) => Engine): ScanQueue {
  const enqueue = createJobQueue(startEngine, IDLE_SECONDS);
  return {
    warmUp: () => enqueue(async () => undefined),
    scan: (jpegUri, options) =>
      enqueue((engine) => engine.run([jpegUri], { name: 'picture', options })),
    scanParts: (jpegUris, crop) =>
      enqueue((engine) => engine.run(jpegUris, { name: 'parts', crop })),
  };
}
