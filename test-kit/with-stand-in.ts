import { startStandIn, type StandIn } from '@/stand-in/server';

import { scratchFolder } from './disk-folder';
import { NodeApp } from './node-app';

/** A new stand-in, and an app that is signed in to it, for each test of the file. */
export let standIn: StandIn;
export let app: NodeApp;

beforeEach(async () => {
  standIn = await startStandIn({ folder: scratchFolder() });
  app = await NodeApp.signedIn({ serverUrl: standIn.url });
});

afterEach(async () => {
  app.sqlite.close();
  await standIn.close();
});

export const callsOf = (name) =>
  standIn.calls.filter(({ call }) => call === name).map(({ id }) => id);
