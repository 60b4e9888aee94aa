import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { serve } from '@hono/node-server';

import { createState, type StandInState } from './api';
import { createRoutes } from './routes';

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
  const server = serve({
    fetch: createRoutes(state, appFolder).fetch,
    port,
    hostname: host,
    overrideGlobalObjects: false,
  }) as Server;
  await once(server, 'listening');
  const boundPort = (server.address() as AddressInfo).port;

  const stopListening = (): Promise<unknown> =>
    new Promise((resolve) => server.close(resolve).closeAllConnections());
  state.faults.on('outage', () => {
    if (state.faults.outage?.connections === 'refused') void stopListening();
    else if (!server.listening) server.listen(boundPort, host);
  });

  return Object.assign(state, {
    port: boundPort,
    url: `http://127.0.0.1:${boundPort}`,
    async close() {
      state.faults.removeAllListeners().clear();
      await stopListening();
    },
  });
}
