/**
 * `unavailable`: this device cannot scan, now or later. `killed`: the system ended the process.
 * `moved`: the engine's host went away, through no fault of the job.
 */
export type FailureKind = 'unavailable' | 'failed' | 'hung' | 'killed' | 'moved';

export type FailureReport = { kind: FailureKind; message: string };

/** What every job of the scanner rejects with. */
export class ScannerFailure extends Error {
  override readonly name = 'ScannerFailure';
  readonly kind: FailureKind;

  constructor(kind: FailureKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.kind = kind;
  }
}

export function asFailure(cause: unknown): ScannerFailure {
  if (cause instanceof ScannerFailure) return cause;
  // The runtime throws bare numbers for its C++ exceptions.
  const message = cause instanceof Error ? cause.message : `The scanner threw ${String(cause)}`;
  return new ScannerFailure('failed', message, { cause });
}

/** An error loses its class on the way out of a worker or a web view, so it travels as this. */
export function reportOf(error: unknown): FailureReport {
  const { kind, message } = asFailure(error);
  return { kind, message };
}

export const failureFrom = ({ kind, message }: FailureReport): ScannerFailure =>
  new ScannerFailure(kind, message);
