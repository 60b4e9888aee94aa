import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';
import { cors } from 'hono/cors';
import * as z from 'zod';

import { createApi, type StandInState } from './api';
import { webPage } from './effects';
import { faultSchema, type Faults } from './faults';
import { createReceivedPage } from './received-page';
import { onlyThisComputer } from './this-computer';

const createFaultControls = (faults: Faults): Hono =>
  new Hono()
    .post('/', async (context) => {
      const fault = faultSchema.safeParse(await context.req.json().catch(() => null));
      if (!fault.success) return context.text(z.prettifyError(fault.error), 400);
      faults.add(fault.data);
      return context.body(null, 204);
    })
    .delete('/', (context) => {
      faults.clear();
      return context.body(null, 204);
    });

// Metro serves the development app from another port of this machine.
const allowMetro: MiddlewareHandler = cors({
  origin: (origin) => (/^http:\/\/localhost:\d+$/.test(origin) ? origin : null),
  exposeHeaders: ['ETag', 'Retry-After', 'Link'],
});

/** The API, the stand-in's own pages, and a built browser app if there is one. */
export function createRoutes(state: StandInState, appFolder?: string): Hono {
  const routes = new Hono()
    .use('/received/*', onlyThisComputer)
    .use('/faults', onlyThisComputer)
    .route('/received', createReceivedPage(state.ledger))
    .route('/faults', createFaultControls(state.faults))
    .use(allowMetro)
    .route('/', createApi(state))
    // Somewhere for a fault to redirect to.
    .all('/portal/sign-in', webPage);
  if (appFolder) {
    // These have their digests in their names.
    routes.on('GET', ['/_expo/*', '/assets/*'], async (context, next) => {
      await next();
      if (context.res.ok) context.header('Cache-Control', 'max-age=31536000, immutable');
    });
    routes.get('*', serveStatic({ root: appFolder }));
    routes.get('/:screen{[a-z-]+}', serveStatic({ root: appFolder, path: 'index.html' }));
  }
  return routes;
}
