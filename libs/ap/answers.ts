import type * as z from 'zod';

import { refusalReply } from './schemas';

export type Reply = { status: number; text: string };

/** What a call's reply, or the lack of one, says about the server. */
export type Answer<Value> =
  | { kind: 'accepted'; value: Value }
  | { kind: 'refused'; status: number; reason: string }
  | { kind: 'unauthorised' }
  /** The server may or may not have acted. `status` is null when nothing came back. */
  | { kind: 'unclear'; status: number | null };

const UNCLEAR_CLIENT_ERRORS = [408, 409, 429];

export function readJson<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

/** `readProof` finds the value that shows success. A 2xx without it may be a proxy's page. */
export function interpretReply<Value>(
  reply: Reply | null,
  readProof: (reply: Reply) => Value | undefined,
): Answer<Value> {
  if (!reply) return { kind: 'unclear', status: null };
  const { status, text } = reply;
  if (status === 401) return { kind: 'unauthorised' };
  if (status >= 400 && status < 500 && !UNCLEAR_CLIENT_ERRORS.includes(status)) {
    const reason = readJson(text, refusalReply)?.reason ?? `refused with status ${status}`;
    return { kind: 'refused', status, reason };
  }
  const value = status >= 200 && status < 300 ? readProof(reply) : undefined;
  return value === undefined ? { kind: 'unclear', status } : { kind: 'accepted', value };
}
