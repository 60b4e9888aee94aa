import { failureFrom, reportOf } from './failure';
import type { Reply } from './protocol';

export const replyWith = <Result>(work: Promise<Result>): Promise<Reply<Result>> =>
  work.then(
    (answer) => ({ answer }),
    (error: unknown) => ({ failure: reportOf(error) }),
  );

export type Mailbox = { next<Expected>(): Promise<Expected>; deliver(reply: Reply<unknown>): void };

/** Turns the reply to the one open request back into a promise. */
export function createMailbox(): Mailbox {
  let settle: ((reply: Reply<unknown>) => void) | undefined;
  return {
    next: <Expected>() =>
      new Promise<Expected>((resolve, reject) => {
        settle = (reply) =>
          'failure' in reply
            ? reject(failureFrom(reply.failure))
            : resolve(reply.answer as Expected);
      }),
    deliver: (reply) => settle?.(reply),
  };
}
