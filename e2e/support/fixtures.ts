import { test as base, expect } from '@playwright/test';

import { APP_FOLDER } from '@/scripts/build-web';
import { startStandIn, type StandIn } from '@/stand-in/server';

import { App } from './app';
import { launchOptionsFor, PHONE, slowFeedOf, USUAL_FRAME } from './browser';
import { WarmBrowser } from './warm-browser';

type Fixtures = {
  /** A scan costs seconds of CPU and crops the photo, so a test has to ask for it. */
  hasScanner: boolean;
  standIn: StandIn;
  /** The app before its first load. */
  newApp: App;
  /** The app signed in, on the Report screen. */
  app: App;
};

/** Each test has its own stand-in, and starts with nothing stored. */
export const test = base.extend<Fixtures, { warmBrowser: WarmBrowser }>({
  ...{
    viewport: PHONE.viewport,
    permissions: PHONE.permissions,
    serviceWorkers: PHONE.serviceWorkers,
  },
  hasScanner: [false, { option: true }],
  launchOptions: [
    async ({}, provide) => provide(launchOptionsFor(await slowFeedOf(USUAL_FRAME))),
    { scope: 'worker' },
  ],
  warmBrowser: [
    async ({ launchOptions, headless }, provide) => {
      const warmBrowser = new WarmBrowser({ ...launchOptions, headless });
      await provide(warmBrowser);
      await warmBrowser.close();
    },
    { scope: 'worker' },
  ],
  async standIn({ warmBrowser }, provide, { outputDir }) {
    const startOn = (port: number): Promise<StandIn> =>
      startStandIn({ folder: outputDir, appFolder: APP_FOLDER, port });
    const standIn = await startOn(warmBrowser.port).catch(() => startOn(0));
    warmBrowser.port = standIn.port;
    await provide(standIn);
    await standIn.close();
  },
  // An option that a test sets with `test.use` has to be named here.
  async context(
    {
      warmBrowser,
      standIn,
      viewport,
      permissions,
      serviceWorkers,
      colorScheme,
      locale,
      timezoneId,
      hasTouch,
      isMobile,
      deviceScaleFactor,
      contextOptions,
    },
    provide,
    testInfo,
  ) {
    const context = await warmBrowser.lend(standIn.url, {
      ...contextOptions,
      ...{ viewport, permissions, serviceWorkers, colorScheme, locale, timezoneId },
      ...{ hasTouch, isMobile, deviceScaleFactor },
    });
    await provide(context);
    // Playwright describes a failed test's page as its context closes.
    if (testInfo.status !== testInfo.expectedStatus) await context.close();
    await warmBrowser.takeBack(context);
  },
  async page({ context, hasScanner }, provide) {
    const page = context.pages()[0]!;
    // As in a browser without SIMD, where the scanner gives up before it loads a file.
    if (!hasScanner) await page.addInitScript('WebAssembly.validate = () => false');
    await provide(page);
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
