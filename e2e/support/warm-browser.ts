import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  chromium,
  type BrowserContext,
  type BrowserContextOptions,
  type LaunchOptions,
} from '@playwright/test';

// A test's page lives for seconds, too short for eager optimising to pay. Hot loops still get it.
const V8_FLAGS = [
  '--invocation-count-for-maglev=5000',
  '--invocation-count-for-turbofan=30000',
  '--wasm-tiering-budget=500000000',
  '--single-threaded-gc',
];

/** What these do to a context would reach the next test. */
const LASTING_CHANGES = {
  context: [
    ...['addCookies', 'addInitScript', 'exposeBinding', 'exposeFunction', 'route', 'routeFromHAR'],
    ...['routeWebSocket', 'setDefaultTimeout', 'setExtraHTTPHeaders', 'setGeolocation', 'close'],
    ...['on', 'once', 'addListener'],
  ],
  clock: ['install', 'pauseAt', 'setFixedTime', 'setSystemTime', 'fastForward', 'runFor'],
};

function beforeCallsOf(target: object, methods: string[], notice: () => void): void {
  for (const method of methods) {
    const original = Reflect.get(target, method).bind(target);
    Reflect.set(target, method, (...values: unknown[]) => (notice(), original(...values)));
  }
}

/**
 * One browser profile on disk for all the tests of a worker. A private context would compile the
 * app anew for each, and send every read and write of SQLite through the browser's main process.
 */
export class WarmBrowser {
  /** Compiled code is cached by address, so each test's stand-in takes the last one's port. */
  port = 0;
  private readonly profile = mkdtempSync(join(tmpdir(), 'expenses-profile-'));
  private context?: BrowserContext;
  /** The options of the context, while it is fit for another test. */
  private fitFor?: string;

  constructor(private readonly launchOptions: LaunchOptions) {}

  /** A context with one blank page, in which the origin has stored nothing. */
  async lend(origin: string, options: BrowserContextOptions): Promise<BrowserContext> {
    const context = await this.contextWith(options);
    const page = context.pages()[0] ?? (await context.newPage());
    const session = await context.newCDPSession(page);
    await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
    await session.detach();
    await context.setOffline(false);
    await context.clearPermissions();
    if (options.permissions) await context.grantPermissions(options.permissions);
    return context;
  }

  async takeBack(context: BrowserContext): Promise<void> {
    if (!this.fitFor) return context.close();
    const usedPages = context.pages();
    // The browser ends with its last page.
    await context.newPage();
    await Promise.all(usedPages.map((page) => page.close()));
  }

  async close(): Promise<void> {
    await this.context?.close();
    rmSync(this.profile, { recursive: true, force: true, maxRetries: 5 });
  }

  private async contextWith(options: BrowserContextOptions): Promise<BrowserContext> {
    if (this.context && this.fitFor === JSON.stringify(options)) return this.context;
    await this.context?.close();
    this.context = await chromium.launchPersistentContext(this.profile, {
      ...this.launchOptions,
      args: [...(this.launchOptions.args ?? []), `--js-flags=${V8_FLAGS.join(' ')}`],
      ...options,
    });
    this.fitFor = JSON.stringify(options);
    const retire = (): void => (this.fitFor = undefined);
    beforeCallsOf(this.context, LASTING_CHANGES.context, retire);
    beforeCallsOf(this.context.clock, LASTING_CHANGES.clock, retire);
    return this.context;
  }
}
