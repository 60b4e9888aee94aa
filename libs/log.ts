/** Where the log outlives a restart. Not the database, whose failure it must be able to tell of. */
export type LogFile = { read(): Promise<string>; write(text: string): Promise<void> };

const MOST_LINES = 200;
const LONGEST_CAUSE = 200;

let lines: string[] = [];
let file: LogFile | null = null;
let saving = Promise.resolve();
let isSaveWaiting = false;

/** Wrappers such as Drizzle's quote the user's text, so only this error is ever read. */
export function innermost(error: unknown): unknown {
  const cause = (error as Error | null | undefined)?.cause;
  return cause ? innermost(cause) : error;
}

/** An error may quote what it choked on, so quotations and decimal numbers are left out. */
function causeOf(error: unknown): string {
  const { name = typeof error, message = '' } = (innermost(error) ?? {}) as Partial<Error>;
  // A parser quotes its input in every which way.
  if (name === 'SyntaxError') return name;
  return `${name}: ${message.replace(/["“][^]*["”]/, '"…"').replace(/\d+([.,]\d+)+/g, '#')}`;
}

function append(stage: string, cause: string): void {
  const line = `${new Date().toISOString()} ${stage}: ${cause.slice(0, LONGEST_CAUSE)}`;
  lines = [...lines, line.replace(/\s+/g, ' ')].slice(-MOST_LINES);
}

async function save(): Promise<void> {
  isSaveWaiting = false;
  await file?.write(readLog());
}

/** `detail` is written as it is: never a token, password, amount, note or description. */
export function logEvent(stage: string, detail: string): void {
  append(stage, detail);
  // A save writes the whole log, so one that is waiting takes this line along.
  if (isSaveWaiting) return;
  isSaveWaiting = true;
  saving = saving.then(save).catch((error) => append('log.write', causeOf(error)));
}

export const logFault = (stage: string, error: unknown): void => logEvent(stage, causeOf(error));

/** For `catch`, where the app can go on without the step. */
export const loggedAs =
  (stage: string) =>
  (error: unknown): undefined =>
    void logFault(stage, error);

export const readLog = (): string => lines.join('\n');

/** Puts what the file holds before this run's lines, and from now on writes to it. */
export async function keepLogIn(logFile: LogFile): Promise<void> {
  const earlier = (await logFile.read().catch(loggedAs('log.read'))) ?? '';
  const ownLines = file ? [] : lines;
  lines = [...earlier.split('\n').filter(Boolean), ...ownLines].slice(-MOST_LINES);
  file = logFile;
}
