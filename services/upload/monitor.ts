import { ProgressTracker } from '@/libs/rules/upload-progress';
import type { Ending, UploadEvent, UploadProgress } from '@/libs/rules/upload-progress';

export type UploadRun = UploadProgress & {
  accountId: number;
  /** Null while it runs. */
  ending: Ending | null;
};

// Drawing shares a thread with the upload, so a redraw for every event would slow it.
const REDRAW_MS = 150;

/** The one owner of whether an upload is running, and of how the latest one went. */
export class UploadMonitor {
  /** The latest upload that passed the gate, as last published. */
  run: UploadRun | null = null;
  private running: { accountId: number; controller: AbortController } | null = null;
  private readonly tracker = new ProgressTracker();
  private readonly watchers = new Set<() => void>();
  private readonly waiting: (() => void)[] = [];
  private redraw: ReturnType<typeof setTimeout> | undefined;

  get isRunning(): boolean {
    return this.running !== null;
  }

  readonly watch = (onChange: () => void): (() => void) => {
    this.watchers.add(onChange);
    return () => void this.watchers.delete(onChange);
  };

  readonly stop = (): void => this.running?.controller.abort();

  whenIdle(): Promise<void> {
    return this.running ? new Promise((resolve) => this.waiting.push(resolve)) : Promise.resolve();
  }

  /** Returns the controller that stops the new upload. */
  open(accountId: number): AbortController {
    if (this.running) throw new Error('An upload is running already.');
    this.running = { accountId, controller: new AbortController() };
    return this.running.controller;
  }

  readonly advance = (event: UploadEvent): void => {
    // A byte count can come after its upload has ended.
    if (event.kind !== 'began' && this.run?.ending !== null) return;
    this.tracker.advance(event);
    if (event.kind === 'began') this.publish(null);
    else this.redraw ??= setTimeout(() => this.publish(null), REDRAW_MS);
  };

  /** Without an ending, it never began, and the one before it stays on show. */
  close(ending?: Ending): void {
    const { running } = this;
    this.running = null;
    if (ending) this.publish(ending, running);
    for (const resolve of this.waiting.splice(0)) resolve();
  }

  private publish(ending: Ending | null, running = this.running): void {
    clearTimeout(this.redraw);
    this.redraw = undefined;
    if (!running) return;
    this.run = { ...this.tracker.snapshot(), accountId: running.accountId, ending };
    for (const onChange of this.watchers) onChange();
  }
}
