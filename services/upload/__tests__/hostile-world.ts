import { rmSync } from 'node:fs';
import { setImmediate as tick } from 'node:timers/promises';

import { AxiosError } from 'axios';

import { createApi, createState } from '@/stand-in/api';
import { scratchFolder } from '@/test-kit/disk-folder';
import { holdTheClock } from '@/test-kit/hold-the-clock';
import { NodeApp } from '@/test-kit/node-app';
import { connectionTo } from '@/test-kit/sqlite';

import { createUploadStorage } from '../storage';
import { NETWORK_FAULTS } from './hostile-network';

export const CALM = { calls: [], mishap: null, hiding: null };

const ticks = async (count) => {
  for (let done = 0; done < count; done++) await tick();
};

/**
 * The real client, machine, SQLite and stand-in, with a network and a device between them that
 * misbehave as a script says. Every statement, file call and request is a step that can be the last.
 */
export class HostileWorld {
  app = new NodeApp(scratchFolder(), ':memory:');
  server;
  mostAtOnce;
  /** The expenses that were sent to a server that was down, in the latest upload. */
  sentIntoOutage = new Set();

  private api;
  private serverFolder;
  private atOnce = { expenses: 0, receipts: 0 };
  private script = CALM;
  private stepsTaken = 0;
  private timesHidden = 0;
  private isKilled = false;
  private isServerDown = false;
  private returning;

  /** A trip ends with a wipe, so the next one can have the same device, which saves time. */
  async beginTrip(habits) {
    const sessions = this.server?.sessions;
    this.serverFolder = scratchFolder();
    this.server = { ...createState(this.serverFolder), ...habits, ...(sessions && { sessions }) };
    this.api = createApi(this.server);
    this.mostAtOnce = { expenses: 0, receipts: 0 };
    if (sessions)
      return void this.app.sqlite.exec('delete from deliveries; delete from known_files');
    jest.useRealTimers();
    await this.start();
    await this.app.signIn({ serverUrl: 'http://localhost', adapter: this.carry });
    // So that a wait takes the same steps in every run.
    holdTheClock();
  }

  endTrip() {
    rmSync(this.serverFolder, { recursive: true });
  }

  async start() {
    const guarded = (part) =>
      Object.fromEntries(
        Object.entries(part).map(([name, act]) => [
          name,
          async (...values) => {
            this.step();
            return act(...values);
          },
        ]),
      );
    const { app } = this;
    await app.start({
      connectToSqlite: async () => guarded(connectionTo(app.sqlite)),
      folder: guarded(app.ownDevice.folder),
      logFile: { read: async () => '', write: async () => undefined },
    });
  }

  /** Uploads under this script. Returns whether the app has to start again. */
  async upload(script, alterStorage = (storage) => storage) {
    this.script = { ...script, calls: [...script.calls] };
    this.stepsTaken = 0;
    this.sentIntoOutage.clear();
    await this.app
      .upload({ storage: alterStorage(createUploadStorage(this.app)) })
      .catch((error) => {
        if (!script.mishap) throw error;
      });
    await this.returning;
    const mustRestart = this.isKilled || script.mishap?.kind === 'failedWrite';
    this.script = CALM;
    this.isKilled = this.isServerDown = false;
    return mustRestart;
  }

  private step(isOnDevice = true) {
    const { mishap, hiding } = this.script;
    const step = this.stepsTaken++;
    if (hiding?.atStep === step) this.returning = this.hide(hiding.ticks);
    if (mishap?.atStep === step) {
      if (mishap.kind === 'kill') this.isKilled = true;
      if (mishap.kind === 'stop') this.app.uploads.stop();
      if (mishap.kind === 'failedWrite' && isOnDevice) throw new Error('disk is full');
    }
    if (this.isKilled) throw new Error('killed');
  }

  private async hide(tickCount) {
    const { surroundings } = this.app;
    this.timesHidden += 1;
    surroundings.set({ isInFront: false, isOnline: false });
    await ticks(tickCount);
    surroundings.set({ isInFront: true });
    surroundings.set({ isOnline: true });
  }

  private carry = async (config) => {
    const { timesHidden } = this;
    this.step(false);
    if (config.signal?.aborted) throw new AxiosError('canceled');
    const { fault = null, ticksThere = 0, ticksBack = 0 } = this.script.calls.shift() ?? {};
    const kind = config.url.split('/').at(-1);
    this.atOnce[kind] += 1;
    this.mostAtOnce[kind] = Math.max(this.mostAtOnce[kind], this.atOnce[kind]);
    try {
      await ticks(ticksThere);
      const reply = await this.answer(config, kind, fault);
      await ticks(ticksBack);
      this.step(false);
      const isCutOff = config.signal?.aborted || this.timesHidden > timesHidden;
      if (!reply || isCutOff) throw new AxiosError('Network Error');
      if (reply.headers) void ticks(3).then(() => jest.advanceTimersByTime(1000));
      return { headers: {}, ...reply, config };
    } finally {
      this.atOnce[kind] -= 1;
    }
  };

  private async answer({ url, method, data, headers }, kind, fault) {
    const expenseId = kind === 'expenses' ? JSON.parse(data).id : null;
    this.isServerDown ||= fault === 'goesDown';
    if (this.isServerDown) {
      if (expenseId) this.sentIntoOutage.add(expenseId);
      return null;
    }
    const deliver = async () => {
      const { 'Content-Type': _setByFormData, ...passed } = headers.toJSON();
      const request = { method: method.toUpperCase(), body: data, headers: passed };
      const response = await this.api.request(url, request);
      return { status: response.status, data: await response.text() };
    };
    const isStored = () => this.server.ledger.expenses.some(({ id }) => id === expenseId);
    return fault ? NETWORK_FAULTS[fault](deliver, kind, isStored) : deliver();
  }
}
