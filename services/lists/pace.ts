import { isCancel } from 'axios';

const LONGEST_STRETCH_MS = 16;

export const abortError = (): Error =>
  Object.assign(new Error('The refresh was stopped.'), { name: 'AbortError' });

export const isAbort = (error: unknown): boolean =>
  isCancel(error) || (error instanceof Error && error.name === 'AbortError');

/** React Native has no `signal.throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw abortError();
}

/** Awaited between the steps of long work, to let a keystroke through. Rejects after an abort. */
export type GiveWay = () => Promise<void>;

/** The refreshes of one pacer rest together, since they share one thread. */
export function createPacer(): (signal: AbortSignal) => GiveWay {
  let stretchStart = 0;
  let rest: Promise<void> | null = null;

  async function takeRest(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, 0));
    stretchStart = performance.now();
    rest = null;
  }

  return (signal) => async () => {
    if (performance.now() - stretchStart > LONGEST_STRETCH_MS) await (rest ??= takeRest());
    throwIfAborted(signal);
  };
}
