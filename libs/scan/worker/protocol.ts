import type { Pixels } from '../types';
import type { FailureReport, ScannerFailure } from './failure';
import type { Answer, Task } from './tasks';

export type ModelFile = 'runtime' | 'detector' | 'recogniser' | 'alphabet';
export type ScannerFile = 'worker' | 'pdfKit' | ModelFile;

export type ToWorker =
  { files: Record<ModelFile, ArrayBuffer> } | { task: Task; pictures: Pixels[] };

/** One for each request. Loading the files is answered with null. */
export type Reply<Result = Answer | null> = { answer: Result } | { failure: FailureReport };

/** A started worker, wherever it runs. It takes one task at a time, once it is ready. */
export type Engine<Jpeg = string, Work = Task, Result = Answer> = {
  ready: Promise<unknown>;
  run(jpegs: Jpeg[], task: Work): Promise<Result>;
  /** Frees everything. What was pending may never settle. */
  stop(): void;
};

/** Called when an engine dies, whether busy or idle. After `stop` it means nothing. */
export type OnLost = (failure: ScannerFailure) => void;
