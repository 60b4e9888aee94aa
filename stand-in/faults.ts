import { setTimeout as sleep } from 'node:timers/promises';

import type { HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import type { Context, Next } from 'hono';
import * as z from 'zod';

const callName = z.enum(['login', 'list', 'report', 'expense', 'receipt']);
export type CallName = z.infer<typeof callName>;

export const faultSchema = z.strictObject({
  /** Without one, any call meets the fault. */
  call: callName.optional(),
  /** An expense's id, for its own call and its receipts'; or a list's path. */
  id: z.string().optional(),
  /** Matching calls to let through first. */
  skip: z.int().nonnegative().default(0),
  times: z.number().positive().default(1),
  effect: z.enum(['refuse', 'timeOut', 'loseReply', 'proxyPage', 'delay']),
  status: z.int().min(400).max(599).default(422),
  reason: z.string().optional(),
  delayMs: z.int().nonnegative().default(1_000),
});
type Fault = z.output<typeof faultSchema>;

export class Faults {
  private pending: Fault[] = [];

  add(fault: z.input<typeof faultSchema>): void {
    this.pending.push(faultSchema.parse(fault));
  }

  clear(): void {
    this.pending = [];
  }

  /** Runs the call, or does to it what the first matching fault says. */
  async apply(call: CallName, id: string, context: Context, next: Next): Promise<Response | void> {
    const fault = this.take(call, id);
    switch (fault?.effect) {
      case undefined:
        return next();
      case 'refuse':
        return Response.json({ reason: fault.reason }, { status: fault.status });
      case 'proxyPage':
        return context.html('<!doctype html><title>Guest Wi-Fi</title><p>Sign in to go online.');
      case 'delay':
        await sleep(fault.delayMs);
        return next();
      case 'timeOut':
        return RESPONSE_ALREADY_SENT;
      case 'loseReply': {
        await next();
        // A few bytes go first, or a browser would repeat the request on its own.
        const { outgoing } = context.env as HttpBindings;
        outgoing.writeHead(200, { 'Content-Length': 100 }).write('{', () => outgoing.destroy());
        context.res = RESPONSE_ALREADY_SENT;
      }
    }
  }

  private take(call: CallName, id: string): Fault | undefined {
    const matching = this.pending.filter(
      (fault) => fault.times > 0 && (fault.call ?? call) === call && (fault.id ?? id) === id,
    );
    const due = matching.find(({ skip }) => skip === 0);
    for (const fault of matching) fault.skip = Math.max(0, fault.skip - 1);
    if (due) due.times -= 1;
    return due;
  }
}
