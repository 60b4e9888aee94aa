import { EventEmitter } from 'node:events';

import * as z from 'zod';

const callName = z.enum(['login', 'list', 'report', 'expense', 'receipt']);
export type CallName = z.infer<typeof callName>;

const BODILESS_STATUSES = [204, 205, 304];

export const faultSchema = z
  .strictObject({
    /** Without one, any call meets the fault. */
    call: callName.optional(),
    /** An expense's id, for its own call and its receipts'; or a list's path. */
    id: z.string().optional(),
    /** Matching calls to let through first. */
    skip: z.int().nonnegative().default(0),
    times: z.number().positive().default(1),
    effect: z.enum([
      'reply',
      'refuse',
      'proxyPage',
      'delay',
      'timeOut',
      'reset',
      'loseReply',
      'goDown',
      'trickle',
      'flood',
    ]),
    /** The server does the call's work first, and only its answer is spoiled. */
    afterStoring: z.boolean().default(false),

    status: z.int().min(200).max(599).optional(),
    headers: z.record(z.string().regex(/^[\w-]+$/), z.string().regex(/^[ -~]*$/)).optional(),
    /** A string goes as it is, and anything else as JSON. */
    body: z.unknown().optional(),
    reason: z.string().optional(),
    delayMs: z.int().nonnegative().default(1_000),
    /** What becomes of every call while the server is down. */
    connections: z.enum(['refused', 'reset', 'dropped']).default('refused'),
    /** Without it, the server stays down until the faults are cleared. */
    forMs: z.int().positive().optional(),
    bitsPerSecond: z.number().positive().default(100_000),
    stallAfterBytes: z.int().nonnegative().optional(),
    /** Without it, a flood never ends. */
    bytes: z.int().min(100).optional(),
    announcesLength: z.boolean().default(false),
  })
  .refine(
    ({ effect, status = 0, body }) =>
      !BODILESS_STATUSES.includes(status) || (effect === 'reply' && body === undefined),
    'This status has no body',
  )
  .refine(({ announcesLength, bytes }) => bytes || !announcesLength, 'A length needs `bytes`');

export type Fault = z.output<typeof faultSchema>;

/** Which calls go wrong. Emits `outage` when the server goes down, and when it comes back. */
export class Faults extends EventEmitter {
  outage: Fault | undefined;
  private pending: Fault[] = [];
  private recovery: NodeJS.Timeout | undefined;

  add(fault: z.input<typeof faultSchema>): void {
    this.pending.push(faultSchema.parse(fault));
  }

  /** Also brings back a server that is down. */
  clear(): void {
    this.pending = [];
    this.setOutage(undefined);
  }

  setOutage(outage: Fault | undefined): void {
    if (outage === this.outage) return;
    this.outage = outage;
    clearTimeout(this.recovery);
    if (outage?.forMs) this.recovery = setTimeout(() => this.setOutage(undefined), outage.forMs);
    this.emit('outage');
  }

  /** The first fault that is due for this call. */
  take(call: CallName, id: string): Fault | undefined {
    if (this.outage) return { ...this.outage, afterStoring: false };
    const matching = this.pending.filter(
      (fault) => fault.times > 0 && (fault.call ?? call) === call && (fault.id ?? id) === id,
    );
    const due = matching.find(({ skip }) => skip === 0);
    for (const fault of matching) fault.skip = Math.max(0, fault.skip - 1);
    if (due) due.times -= 1;
    return due;
  }
}
