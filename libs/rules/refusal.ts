import { innermost } from '@/libs/log';

/** An error whose message is written for the user. */
export class Refusal extends Error {}

export type Checked<Value> = { value: Value; error?: never } | { value?: never; error: string };

const ADVICE: [cause: RegExp, advice: string][] = [
  [
    /disk is full|no space|not enough space|isn.t enough space|ENOSPC|quota/i,
    'This device’s storage is full. Free some space and try again.',
  ],
  [
    /image is malformed|malformed database|not a database/i,
    'The app’s data on this device is damaged. Ask your help desk.',
  ],
];
const OWN_FAULT = 'Something went wrong in the app. Try again, and restart it if that fails.';

/** Words for a failed action. `failure` says what did not happen: "The photo was not saved." */
export function explainFailure(error: unknown, failure: string): string {
  if (error instanceof Refusal) return error.message;
  const cause = String(innermost(error));
  return `${failure} ${ADVICE.find(([pattern]) => pattern.test(cause))?.[1] ?? OWN_FAULT}`;
}
