/** An error whose message is written for the user. */
export class Refusal extends Error {}

export type Checked<Value> = { value: Value; error?: never } | { value?: never; error: string };

const DISK_FULL = /disk is full|no space|not enough space|isn.t enough space|ENOSPC|quota/i;

function isDiskFull(error: unknown): boolean {
  const cause = (error as Error | undefined)?.cause;
  // Drizzle's wrapper quotes the user's text, so only the innermost error is read.
  return cause ? isDiskFull(cause) : DISK_FULL.test(String(error));
}

/** Words for a failed action. `failure` says what did not happen: "The photo was not saved." */
export function explainFailure(error: unknown, failure: string): string {
  if (error instanceof Refusal) return error.message;
  return isDiskFull(error)
    ? `${failure} This device’s storage is full. Free some space and try again.`
    : `${failure} Try again. If it keeps failing, restart the app and check the free storage.`;
}
