import { createHash } from 'node:crypto';

import type { HonoRequest } from 'hono';

import type { Habits } from './habits';

type Encoded = { json: string; body: Buffer<ArrayBuffer>; etag: string };
const lastEncoded = new WeakMap<unknown[], Encoded>();

/** Tests change lists in place, so only the text can tell that one is unchanged. */
function encode(list: unknown[]): Encoded {
  const json = JSON.stringify(list);
  const last = lastEncoded.get(list);
  if (last?.json === json) return last;
  const body = Buffer.from(json);
  const encoded = { json, body, etag: `"${createHash('sha1').update(body).digest('hex')}"` };
  lastEncoded.set(list, encoded);
  return encoded;
}

export function listReply(list: unknown[], request: HonoRequest, habits: Habits): Response {
  const { body, etag } = encode(list);
  const tagged = habits.sendsEtags ? { ETag: etag } : undefined;
  // `includes`, since a proxy that compresses the list puts W/ before its tag.
  if (tagged && request.header('If-None-Match')?.includes(etag)) {
    return new Response(null, { status: 304, headers: tagged });
  }
  const headers = { 'Content-Type': 'application/json', 'Content-Length': `${body.length}` };
  return new Response(body, { headers: { ...headers, ...tagged } });
}
