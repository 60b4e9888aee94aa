import { RECEIPTS_AT_ONCE } from '@/libs/rules/limits';

export type Patience = { baseMs: number; slowestBitsPerSecond: number };
export const PATIENCE: Patience = { baseMs: 30_000, slowestBitsPerSecond: 50_000 };

type Call = {
  bytes: number;
  startedAt: number;
  /** Of every call that has shared the link with this one, itself included. */
  sharedBytes: number;
  largestBytes: number;
  timer?: ReturnType<typeof setTimeout>;
  expire: () => void;
};

/** Starts a call's deadline, and returns the function that lifts it. */
export type StartDeadline = (bytes: number, expire: () => void) => () => void;

/** Calls share one link, so a receipt that sets off also buys time for the calls under way. */
export function createDeadlines({ baseMs, slowestBitsPerSecond }: Patience): StartDeadline {
  const calls = new Set<Call>();

  function allowFor(call: Call, bytes: number): void {
    call.sharedBytes += bytes;
    call.largestBytes = Math.max(call.largestBytes, bytes);
    // Capped, or a call that hangs would be kept alive by every receipt that passes it.
    const bits = 8 * Math.min(call.sharedBytes, RECEIPTS_AT_ONCE * call.largestBytes);
    const dueAt = call.startedAt + baseMs + (1000 * bits) / slowestBitsPerSecond;
    clearTimeout(call.timer);
    call.timer = setTimeout(call.expire, dueAt - performance.now());
  }

  return (bytes, expire) => {
    const call: Call = {
      bytes,
      startedAt: performance.now(),
      sharedBytes: 0,
      largestBytes: 0,
      expire,
    };
    allowFor(call, bytes);
    for (const other of calls) {
      allowFor(call, other.bytes);
      allowFor(other, bytes);
    }
    calls.add(call);
    return () => {
      clearTimeout(call.timer);
      calls.delete(call);
    };
  };
}
