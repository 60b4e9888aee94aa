import type { Failure } from '@/libs/rules/failure';

import { isMarkup, readServerWords } from './server-words';

export type Reply = {
  status: number;
  text: string;
  contentType: string;
  /** How long `Retry-After` asks the app to wait. */
  waitMs: number | null;
  wasRedirected: boolean;
};

/** What a call's reply, or the lack of one, says about the server. */
export type Answer<Value> =
  | { kind: 'accepted'; value: Value }
  /** Not stored by this call. */
  | { kind: 'refused'; failure: Failure }
  | { kind: 'unauthorised'; failure: Failure }
  | { kind: 'notYet'; waitMs: number; failure: Failure }
  /** The server may or may not have acted. */
  | { kind: 'unclear'; failure: Failure };

/** `Retry-After` is seconds or a date, which goes by the server's clock and not the phone's. */
export function readRetryAfter(retryAfter: string, serverDate: string): number | null {
  if (/^\s*\d+(\.\d+)?\s*$/.test(retryAfter)) return Math.ceil(Number(retryAfter) * 1000);
  const waitMs = Date.parse(retryAfter) - (Date.parse(serverDate) || Date.now());
  return /GMT/.test(retryAfter) && !Number.isNaN(waitMs) ? Math.max(0, waitMs) : null;
}

/** `readProof` finds the value that shows success. A 2xx without it may be a proxy's page. */
export function interpretReply<Value>(
  reply: Reply | null,
  readProof: (reply: Reply) => Value | undefined,
): Answer<Value> {
  if (!reply) return { kind: 'unclear', failure: { code: 'unavailable' } };
  const { status, text, contentType, waitMs, wasRedirected } = reply;
  const value = status >= 200 && status < 300 ? readProof(reply) : undefined;
  if (value !== undefined) return { kind: 'accepted', value };

  // After a redirect, the status is that of another request, and ours may have been stored.
  if (wasRedirected || status < 400) {
    const isWebPage = /html/i.test(contentType) || isMarkup(text);
    const failure: Failure = { code: 'notUnderstood', status, mayNeedSignIn: isWebPage };
    return { kind: 'unclear', failure };
  }
  const words = readServerWords(text, contentType);
  if (status === 409) return { kind: 'unclear', failure: { code: 'conflict', status, words } };
  if (status >= 500 || status === 408 || status === 429) {
    const failure: Failure = { code: 'unavailable', status, words };
    const asksToWait = waitMs !== null && (status === 429 || status === 503);
    return asksToWait ? { kind: 'notYet', waitMs, failure } : { kind: 'unclear', failure };
  }
  const failure: Failure = { code: 'refused', status, words, mayNeedSignIn: status === 403 };
  return { kind: status === 401 ? 'unauthorised' : 'refused', failure };
}

/** A proxy can answer 503 for a request that it has passed on, whatever it says about waiting. */
export const isSurelyNotStored = (answer: Answer<unknown>): boolean =>
  answer.kind === 'refused' ||
  answer.kind === 'unauthorised' ||
  (answer.kind === 'notYet' && answer.failure.status === 429);

/** Only a 422 shows that an earlier, unclear try was not stored either. */
export const settlesEarlierTries = (answer: Answer<unknown>): boolean =>
  answer.kind === 'refused' && answer.failure.status === 422;
