import { BlockList, isIPv6 } from 'node:net';

import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context, MiddlewareHandler } from 'hono';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];

function isFromThisComputer(context: Context): boolean {
  const { address } = getConnInfo(context).remote;
  return address !== undefined && LOOPBACK.check(address, isIPv6(address) ? 'ipv6' : 'ipv4');
}

/** Any page in this computer's browser calls from loopback too, but the browser says so. */
function isFromAnotherPage({ req }: Context): boolean {
  const { origin, hostname } = new URL(req.url);
  // A site can point its own name at loopback, and so count as the same origin.
  if (!LOOPBACK_NAMES.includes(hostname)) return true;
  if ((req.header('Origin') ?? origin) !== origin) return true;
  const isFollowedLink = req.method === 'GET' && req.header('Sec-Fetch-Dest') === 'document';
  return !isFollowedLink && /^(cross|same)-site$/.test(req.header('Sec-Fetch-Site') ?? '');
}

/** Guards what needs no sign-in, since the stand-in may be listening on the network. */
export const onlyThisComputer: MiddlewareHandler = async (context, next) =>
  isFromThisComputer(context) && !isFromAnotherPage(context)
    ? next()
    : context.text('Open this on the computer that runs the stand-in, as localhost.', 403);
