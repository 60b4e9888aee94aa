import { abortError, isAbort } from './pace';

/** Android runs five requests a host, and sign-in and uploads need theirs. */
const MOST_AT_ONCE = 3;
const MOST_ORDINARY_AT_ONCE = 2;

type Request = { key: string; isUrgent: boolean; signal?: AbortSignal };
type Turn = Request & { controller: AbortController; begin: () => void };

/** `work` must reject soon after its signal aborts, and be safe to run again. */
export type TakeTurn = <Result>(
  request: Request,
  work: (signal: AbortSignal) => Promise<Result>,
) => Promise<Result>;

/**
 * Runs a few jobs at a time, never two with one key. An urgent job that finds no room stops the
 * newest ordinary one, which starts again later.
 */
export function createTurns(): TakeTurn {
  const waiting = new Set<Turn>();
  const running = new Set<Turn>();
  const runningOrdinary = (): Turn[] => [...running].filter(({ isUrgent }) => !isUrgent);

  function beginWhatFits(): void {
    const ordinary = runningOrdinary();
    for (const turn of [...waiting].sort((a, b) => Number(b.isUrgent) - Number(a.isUrgent))) {
      if ([...running].some(({ key }) => key === turn.key)) continue;
      if (running.size === MOST_AT_ONCE) {
        if (turn.isUrgent) ordinary.pop()?.controller.abort();
      } else if (turn.isUrgent || runningOrdinary().length < MOST_ORDINARY_AT_ONCE) {
        waiting.delete(turn);
        running.add(turn);
        turn.begin();
      }
    }
  }

  return async function takeTurn(request, work) {
    const { signal } = request;
    const controller = new AbortController();
    const turn: Turn = { ...request, controller, begin: () => undefined };
    const stop = (): void => {
      controller.abort();
      turn.begin();
    };
    signal?.addEventListener('abort', stop);
    try {
      if (!signal?.aborted) {
        await new Promise<void>((resolve) => {
          turn.begin = resolve;
          waiting.add(turn);
          beginWhatFits();
        });
      }
      if (!signal?.aborted) return await work(controller.signal);
    } catch (error) {
      if (!controller.signal.aborted || !isAbort(error)) throw error;
    } finally {
      signal?.removeEventListener('abort', stop);
      waiting.delete(turn);
      running.delete(turn);
      beginWhatFits();
    }
    if (signal?.aborted) throw abortError();
    return takeTurn(request, work);
  };
}
