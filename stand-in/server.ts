import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import * as z from 'zod';

import { createApi, createState, type StandInState } from './api';
import { faultSchema } from './faults';
import { createReceivedPage } from './received-page';

type StandInOptions = {
  /** Where accepted reports and photos are kept. */
  folder: string;
  /** 0 takes any free port. */
  port?: number;
  host?: string;
  /** A built browser app to serve beside the API. */
  appFolder?: string;
};

export type StandIn = StandInState & { url: string; port: number; close(): Promise<void> };

export async function startStandIn(options: StandInOptions): Promise<StandIn> {
  const { folder, port = 0, host = '127.0.0.1', appFolder } = options;
  const state = createState(folder);
  const app = new Hono();

  // Metro serves the development app from another port of this machine.
  app.use(cors({ origin: (origin) => (/^http:\/\/localhost:\d+$/.test(origin) ? origin : null) }));
  app.route('/', createApi(state));
  app.route('/received', createReceivedPage(state.ledger));
  app.post('/faults', async (context) => {
    const fault = faultSchema.safeParse(await context.req.json().catch(() => null));
    if (!fault.success) return context.text(z.prettifyError(fault.error), 400);
    state.faults.add(fault.data);
    return context.body(null, 204);
  });
  app.delete('/faults', (context) => {
    state.faults.clear();
    return context.body(null, 204);
  });
  if (appFolder) {
    app.get('*', serveStatic({ root: appFolder }));
    app.get('/:screen{[a-z-]+}', serveStatic({ root: appFolder, path: 'index.html' }));
  }

  const server = serve({
    fetch: app.fetch,
    port,
    hostname: host,
    overrideGlobalObjects: false,
  }) as Server;
  await once(server, 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  return Object.assign(state, {
    port: boundPort,
    url: `http://127.0.0.1:${boundPort}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  });
}
