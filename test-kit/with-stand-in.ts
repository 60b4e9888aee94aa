import { setTimeout as sleep } from 'node:timers/promises';

import { describeFailure } from '@/libs/rules/failure';
import { startStandIn, type StandIn } from '@/stand-in/server';

import { jpegOfSize, scratchFolder } from './disk-folder';
import { NodeApp } from './node-app';

/** A new stand-in, and an app that is signed in to it, for each test of the file. */
export let standIn: StandIn;
export let app: NodeApp;

beforeEach(async () => {
  standIn = await startStandIn({ folder: scratchFolder() });
  app = new NodeApp();
  // No test cuts the power, so none needs to wait for the disk.
  app.sqlite.pragma('synchronous = off');
  await NodeApp.signedIn({ serverUrl: standIn.url }, app);
});

afterEach(async () => {
  app.sqlite.close();
  await standIn.close();
});

export const callsOf = (name) =>
  standIn.calls.filter(({ call }) => call === name).map(({ id }) => id);

export const photos = (count, size = 2000) => Array.from({ length: count }, () => jpegOfSize(size));

export const add = (photoCount = 0, changes = {}) =>
  app.saveExpense({ amount: '45', ...changes }, photos(photoCount));

/** An expense for each amount. Returns their ids. */
export async function addEach(...amounts) {
  const ids = [];
  for (const amount of amounts) ids.push(await add(0, { amount: String(amount) }));
  return ids;
}

export const storedAmounts = () => standIn.ledger.expenses.map(({ amount }) => amount);

/** What the server may hold of each expense that is left, with its failure in the user's words. */
export const whatIsLeft = async () =>
  (await app.expenses()).map(({ serverCopy, uploadStatus, failure }) =>
    [serverCopy, uploadStatus, failure && describeFailure(failure)].filter(Boolean).join(', '),
  );

export async function until(isSo) {
  while (!(await isSo())) await sleep(2);
}
