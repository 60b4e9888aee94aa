import type { Answer } from '@/libs/ap/answers';
import type { Presence } from '@/libs/device/contracts';
import type { Ending } from '@/libs/rules/upload-progress';

const LONGEST_WAIT_MS = 120_000;
const MOST_WAITS_IN_A_ROW = 3;

/** An answer that its caller has to deal with. */
export type Verdict<Value> = Answer<Value> & { kind: 'accepted' | 'refused' | 'unclear' };

const leavesServerInDoubt = (verdict: Verdict<unknown>): boolean =>
  verdict.kind === 'unclear' && verdict.failure.code !== 'conflict';

type DispatcherParts = {
  presence: Presence;
  /** Stops the upload, and ends the calls under way. */
  controller: AbortController;
  probe: () => Promise<Answer<unknown>>;
  onWait: (until: number | null) => void;
};

/**
 * Decides when a call may leave: with the app in front, after any pause that the server has asked
 * for, and only while the server is there. So a server that is gone costs one expense, not all.
 */
export class Dispatcher {
  /** Once set, no new call starts. Calls under way still have their answers recorded. */
  halt: Ending | null = null;
  /** Unclear answers that no later probe has cleared. */
  private doubts = 0;
  private probing: Promise<void> | null = null;
  private pause: ReturnType<typeof setTimeout> | undefined;
  private pausedUntil = 0;
  private waitsInARow = 0;
  private waitsSoFar = 0;
  private wasTokenAccepted = false;
  private timesHidden = 0;
  private sleepers: (() => void)[] = [];
  private readonly stopWatching: () => void;

  constructor(private readonly parts: DispatcherParts) {
    const { presence, controller } = parts;
    controller.signal.addEventListener('abort', () => this.wake());
    let wasInFront = presence.isInFront();
    this.stopWatching = presence.watch(() => {
      const isInFront = presence.isInFront();
      if (!isInFront) this.timesHidden += 1;
      // What the system said while the app was hidden may be out of date, so a call has to tell.
      else if (wasInFront && !presence.isOnline()) controller.abort();
      wasInFront = isInFront;
      this.wake();
    });
  }

  get mayGoOn(): boolean {
    return this.halt === null && !this.parts.controller.signal.aborted;
  }

  haltWith(ending: Ending): void {
    this.halt ??= ending;
    this.wake();
  }

  /** The next call waits for a probe. */
  doubtServer(): void {
    this.doubts += 1;
  }

  close(): void {
    this.stopWatching();
    clearTimeout(this.pause);
  }

  /** Makes the call, again if it came at a bad time. Null when the upload ended before a verdict. */
  async send<Value>(call: () => Promise<Answer<Value>>): Promise<Verdict<Value> | null> {
    while (await this.isClear()) {
      const verdict = await this.attempt(call);
      if (verdict?.kind === 'accepted') {
        this.waitsInARow = 0;
        this.wasTokenAccepted = true;
      }
      if (verdict && leavesServerInDoubt(verdict)) this.doubtServer();
      if (verdict) return verdict;
    }
    return null;
  }

  private async isClear(): Promise<boolean> {
    while (this.mayGoOn) {
      if (this.pause !== undefined || !this.parts.presence.isInFront()) {
        await new Promise<void>((resolve) => this.sleepers.push(resolve));
      } else if (this.doubts > 0) {
        await (this.probing ??= this.probe().finally(() => (this.probing = null)));
      } else return true;
    }
    return false;
  }

  /** Null when the answer fails nothing. */
  private async attempt<Value>(call: () => Promise<Answer<Value>>): Promise<Verdict<Value> | null> {
    const { timesHidden, waitsSoFar } = this;
    const answer = await call();
    if (answer.kind === 'unauthorised') {
      this.haltWith({ kind: 'signInNeeded', wasTokenAccepted: this.wasTokenAccepted });
    } else if (answer.kind === 'notYet') {
      // Calls that travel side by side are all told to wait, and that counts once.
      if (this.waitsSoFar === waitsSoFar) {
        this.waitsSoFar += 1;
        this.waitsInARow += 1;
      }
      this.wait(answer.waitMs);
    } else {
      // A phone cuts off a hidden app's calls, which says nothing about the server.
      const wasCutOff = this.parts.controller.signal.aborted || this.timesHidden > timesHidden;
      const isSilence = answer.kind === 'unclear' && answer.failure.status === undefined;
      if (!(isSilence && wasCutOff)) return answer;
    }
    return null;
  }

  private async probe(): Promise<void> {
    const { doubts } = this;
    const verdict = await this.attempt(this.parts.probe);
    if (verdict?.kind === 'unclear' && leavesServerInDoubt(verdict)) {
      this.haltWith({ kind: 'serverGone', failure: verdict.failure });
      this.parts.controller.abort();
    } else if (verdict) this.doubts -= doubts;
  }

  private wait(waitMs: number): void {
    const until = Math.max(this.pausedUntil, Date.now() + waitMs);
    if (waitMs > LONGEST_WAIT_MS || this.waitsInARow > MOST_WAITS_IN_A_ROW) {
      return this.haltWith({ kind: 'serverBusy', until });
    }
    this.pausedUntil = until;
    clearTimeout(this.pause);
    this.pause = setTimeout(() => {
      this.pause = undefined;
      this.parts.onWait(null);
      this.wake();
    }, until - Date.now());
    this.parts.onWait(until);
  }

  private wake(): void {
    for (const resolve of this.sleepers.splice(0)) resolve();
  }
}
