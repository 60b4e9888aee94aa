import { test as base, expect } from '@playwright/test';

import { APP_FOLDER } from '@/scripts/build-web';
import { startStandIn, type StandIn } from '@/stand-in/server';

import { App } from './app';
import { feedOf, launchOptionsFor, PHONE, USUAL_FRAME } from './browser';

type Fixtures = {
  standIn: StandIn;
  /** The app before its first load. */
  newApp: App;
  /** The app signed in, on the Report screen. */
  app: App;
};

/** Each test has its own stand-in, and so its own origin and storage. */
export const test = base.extend<Fixtures>({
  ...{
    viewport: PHONE.viewport,
    permissions: PHONE.permissions,
    serviceWorkers: PHONE.serviceWorkers,
  },
  launchOptions: [
    async ({}, provide) => provide(launchOptionsFor(await feedOf(USUAL_FRAME))),
    { scope: 'worker' },
  ],
  async standIn({}, provide, { outputDir }) {
    const standIn = await startStandIn({ folder: outputDir, appFolder: APP_FOLDER });
    await provide(standIn);
    await standIn.close();
  },
  async newApp({ page, standIn }, provide) {
    const uncaught: Error[] = [];
    page.on('pageerror', (error) => uncaught.push(error));
    await provide(new App(page, standIn.url));
    expect(uncaught).toEqual([]);
  },
  async app({ newApp }, provide) {
    await newApp.start();
    await provide(newApp);
  },
});

export { expect };
