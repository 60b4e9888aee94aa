import * as z from 'zod';

import type { Expense } from './model';

export const STALE_VALUE_REASON = 'value no longer valid';

/** Why an expense was not uploaded. It is stored, so a code is never renamed. */
export const failureSchema = z.object({
  code: z.enum([
    ...['refused', 'conflict', 'unavailable', 'notUnderstood'],
    ...['photoMissing', 'photoDamaged'],
  ] as const),
  status: z.number().optional(),
  /** The server's own. */
  words: z.string().optional(),
  /** The number of the receipt that failed, when it was not the expense itself. */
  receipt: z.number().optional(),
  /** The server may be saying that it has the expense already. */
  mayBeRepeat: z.boolean().optional(),
  /** A 403 or a web page can be how a server says that the session is over. */
  mayNeedSignIn: z.boolean().optional(),
});

export type Failure = z.infer<typeof failureSchema>;

const REFUSALS_BY_STATUS: Record<number, string> = {
  403: 'the server does not allow this',
  404: 'the server does not know this document or expense',
  413: 'it is too large for the server',
};

function causeOf({ code, status, words, mayNeedSignIn }: Failure): string {
  switch (code) {
    case 'refused':
      return (
        words ??
        `${REFUSALS_BY_STATUS[status ?? 0] ?? 'the server refused it without a reason'} (status ${status ?? 'unknown'})`
      );
    case 'conflict':
      return words ?? 'the server reports a conflict, and may have it already';
    case 'unavailable':
      return 'server unavailable';
    case 'notUnderstood':
      return `the server’s answer was not understood (${mayNeedSignIn ? 'a web page' : `status ${status}`})`;
    case 'photoMissing':
      return 'the photo is missing from this device. Delete it and take it again';
    case 'photoDamaged':
      return 'the photo is damaged on this device. Delete it and take it again';
  }
}

export const describeFailure = (failure: Failure): string =>
  (failure.receipt === undefined ? '' : `Receipt ${failure.receipt}: `) + causeOf(failure);

export const isStaleValue = (failure: Failure | null): boolean =>
  failure?.words?.toLowerCase().includes(STALE_VALUE_REASON) ?? false;

/** What a closed document would look like. The app cannot tell that from the server's words. */
export const isTurnedAway = (failure: Failure | null): boolean =>
  (failure?.code === 'refused' || failure?.code === 'conflict') && failure.receipt === undefined;

export const mayBeOnServerAlready = ({ failure }: Pick<Expense, 'failure'>): boolean =>
  failure?.mayBeRepeat ?? false;

/** For the log. The server's words are left out, since they may quote the expense. */
export const codeOf = ({ code, status }: Failure): string => `${code} ${status ?? ''}`.trim();
