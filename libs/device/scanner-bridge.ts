// What passes between a phone and the scanner's page. It all travels as JSON.
import type { FailureReport } from '@/libs/scan/worker/failure';
import type { Reply, ScannerFile } from '@/libs/scan/worker/protocol';
import type { Task } from '@/libs/scan/worker/tasks';

import type { DrawTask } from './drawing/tasks';

export const PART_BYTES = 1 << 20;

/** The number under which the page says that it is ready. Jobs count up from it. */
export const START_JOB = 0;

/** The page can read the scanner's files and the present job's nth file, and nothing else. */
export type PageFile = ScannerFile | number;

/** Each role has a web view of its own, on the same page. */
export type PageRole = 'scanning' | 'drawing';

export type PageJob = { id: number; task: Task | DrawTask; jpegCount: number };

export type PageActions = {
  /** Base64 of the file's nth part. The last part is short, or empty. */
  readPart(file: PageFile, index: number): Promise<string>;
  onReply(jobId: number, reply: Reply<unknown>): Promise<void>;
  onLost(failure: FailureReport): Promise<void>;
};

export async function pullFile(
  readPart: PageActions['readPart'],
  file: PageFile,
): Promise<ArrayBuffer> {
  const parts: string[] = [];
  let last: string;
  do {
    last = atob(await readPart(file, parts.length));
    parts.push(last);
  } while (last.length === PART_BYTES);

  const bytes = new Uint8Array((parts.length - 1) * PART_BYTES + last.length);
  parts.forEach((part, index) => {
    for (let at = 0; at < part.length; at++) bytes[index * PART_BYTES + at] = part.charCodeAt(at);
  });
  return bytes.buffer;
}
