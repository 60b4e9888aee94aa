import { setTimeout as sleep } from 'node:timers/promises';

import type { HttpBindings } from '@hono/node-server';
import type { Context, Next } from 'hono';

import { floodOf, trickled } from './bodies';
import type { Fault, Faults } from './faults';

export const webPage = (): Response =>
  new Response('<!doctype html><title>Guest Wi-Fi</title><p>Sign in to go online.', {
    headers: { 'Content-Type': 'text/html; charset=UTF-8' },
  });

const replyOf = ({ status = 200, headers, body }: Fault): Response =>
  body === undefined || typeof body === 'string'
    ? new Response(body, { status, headers })
    : Response.json(body, { status, headers });

/** Runs the call as the fault has it. Null means that the client gets no whole reply. */
export async function play(
  faults: Faults,
  fault: Fault | undefined,
  context: Context,
  next: Next,
): Promise<Response | null> {
  let handled: Promise<Response> | undefined;
  const handle = (): Promise<Response> => (handled ??= next().then(() => context.res));
  if (!fault) return handle();
  if (fault.afterStoring) await handle();

  // Missing where a test calls the API without a socket.
  const node: HttpBindings = context.env;
  switch (fault.effect) {
    case 'reply':
      return replyOf(fault);
    case 'refuse':
      return replyOf({ ...fault, status: fault.status ?? 422, body: { reason: fault.reason } });
    case 'proxyPage':
      return webPage();
    case 'delay':
      await sleep(fault.delayMs);
      return handle();
    case 'trickle':
      return trickled(await handle(), fault.bitsPerSecond, fault.stallAfterBytes);
    case 'flood':
      return floodOf(fault.bytes ?? Infinity, fault.announcesLength);
    case 'timeOut':
      return null;
    case 'reset':
      node.incoming.socket.resetAndDestroy();
      return null;
    case 'loseReply':
      await handle();
      // A few bytes go first, or a browser would repeat the request on its own.
      node.outgoing
        .writeHead(200, { 'Content-Length': 100 })
        .write('{', () => node.outgoing.destroy());
      return null;
    case 'goDown':
      if (fault.connections !== 'dropped') node.incoming.socket.resetAndDestroy();
      if (!faults.outage) faults.setOutage(fault);
      return null;
  }
}
