import { AxiosError } from 'axios';

import { createApi, createState } from '@/stand-in/api';
import { scratchFolder } from '@/test-kit/disk-folder';
import { NodeApp } from '@/test-kit/node-app';
import { connectionTo } from '@/test-kit/sqlite';

export const NETWORK_FAULTS = [
  ...['lostOnTheWay', 'replyLost', 'errorAfterStoring', 'proxyPage'],
  ...[401, 404, 409, 422, 500],
];

const ticks = async (count) => {
  for (let tick = 0; tick < count; tick++) await new Promise(setImmediate);
};

/**
 * The real client, machine, SQLite and stand-in, with a network and a device between them that
 * misbehave as a script says. Every statement, file call and request is a step that can be the last.
 */
export class HostileWorld {
  server = createState(scratchFolder());
  app = new NodeApp(scratchFolder(), ':memory:');
  mostAtOnce = { expenses: 0, receipts: 0 };

  private api = createApi(this.server);
  private atOnce = { expenses: 0, receipts: 0 };
  private script = { calls: [], mishap: null };
  private stepsTaken = 0;
  private isKilled = false;
  private controller = new AbortController();

  async start() {
    const guarded = (device) =>
      Object.fromEntries(
        Object.entries(device).map(([name, act]) => [
          name,
          async (...values) => {
            this.step();
            return act(...values);
          },
        ]),
      );
    const { app } = this;
    await app.start({ connection: guarded(connectionTo(app.sqlite)), folder: guarded(app.folder) });
  }

  signIn = () => this.app.signIn({ serverUrl: 'http://localhost', adapter: this.carry });

  /** Uploads under this script. After a kill or a failed write, the app starts again. */
  async upload(script, alterStorage) {
    this.script = { ...script, calls: [...script.calls] };
    this.stepsTaken = 0;
    this.controller = new AbortController();
    const outcome = await this.app
      .upload({ signal: this.controller.signal, alterStorage })
      .catch((error) => {
        if (!script.mishap) throw error;
        return { kind: 'deviceFault' };
      });
    const mustRestart = this.isKilled || script.mishap?.kind === 'failedWrite';
    this.script = { calls: [], mishap: null };
    this.isKilled = false;
    if (mustRestart) await this.start();
    return outcome;
  }

  private step(isOnDevice = true) {
    const { mishap } = this.script;
    if (mishap?.atStep === this.stepsTaken++) {
      if (mishap.kind === 'kill') this.isKilled = true;
      if (mishap.kind === 'stop') this.controller.abort();
      if (mishap.kind === 'failedWrite' && isOnDevice) throw new Error('disk is full');
    }
    if (this.isKilled) throw new Error('killed');
  }

  private carry = async (config) => {
    this.step(false);
    const { fault = null, ticksThere = 0, ticksBack = 0 } = this.script.calls.shift() ?? {};
    const kind = config.url.split('/').at(-1);
    this.atOnce[kind] += 1;
    this.mostAtOnce[kind] = Math.max(this.mostAtOnce[kind], this.atOnce[kind]);
    try {
      await ticks(ticksThere);
      const reply = await this.deliver(config, kind, fault);
      await ticks(ticksBack);
      this.step(false);
      if (!reply) throw new AxiosError('Network Error');
      return { ...reply, config, headers: {} };
    } finally {
      this.atOnce[kind] -= 1;
    }
  };

  private async deliver({ url, method, data, headers }, kind, fault) {
    if (fault === 'lostOnTheWay') return null;
    if (fault === 'proxyPage') return { status: 200, data: '<html>' };
    // The API promises that a stored expense is never answered with a 422.
    const isStored =
      kind === 'expenses' && this.server.ledger.expenses.some(({ id }) => data.includes(id));
    if (typeof fault === 'number' && !(fault === 422 && isStored))
      return { status: fault, data: '' };

    const { 'Content-Type': _setByFormData, ...passed } = headers.toJSON();
    const response = await this.api.request(url, {
      method: method.toUpperCase(),
      body: data,
      headers: passed,
    });
    if (fault === 'replyLost') return null;
    if (fault === 'errorAfterStoring') return { status: 503, data: '' };
    return { status: response.status, data: await response.text() };
  }
}
