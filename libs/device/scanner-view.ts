import { failureFrom } from '@/libs/scan/worker/failure';
import type { Engine, OnLost, ScannerFile } from '@/libs/scan/worker/protocol';
import { createMailbox } from '@/libs/scan/worker/replies';

import {
  PART_BYTES,
  START_JOB,
  type PageActions,
  type PageJob,
  type PageRole,
} from './scanner-bridge';

export type ScannerFiles = {
  /** The URI of one of the app's own files. */
  locate(file: ScannerFile): Promise<string>;
  readBase64(uri: string, position: number, length: number): Promise<string>;
};

/** One life of the web view, as its host renders it. */
export type ScannerView = {
  key: number;
  role: PageRole;
  job: PageJob | null;
  actions: PageActions;
  lose: OnLost;
};

let viewCount = 0;

/** An engine whose worker runs in a web view. `show` is told what to render, and null at the end. */
export function startInWebView<Work extends PageJob['task'], Result>(
  role: PageRole,
  files: ScannerFiles,
  show: (view: ScannerView | null) => void,
  lose: OnLost,
): Engine<string, Work, Result> {
  const key = ++viewCount;
  const mailbox = createMailbox();
  const located: Partial<Record<ScannerFile, string>> = {};
  let present = { id: START_JOB, jpegUris: [] as string[] };

  const actions: PageActions = {
    async readPart(file, index) {
      const uri =
        typeof file === 'number'
          ? present.jpegUris[file]
          : (located[file] ??= await files.locate(file));
      if (!uri) throw new Error(`The job has no JPEG ${file}`);
      return files.readBase64(uri, index * PART_BYTES, PART_BYTES);
    },
    async onReply(jobId, reply) {
      if (jobId === present.id) mailbox.deliver(reply);
    },
    onLost: async (report) => lose(failureFrom(report)),
  };

  show({ key, role, job: null, actions, lose });
  return {
    ready: mailbox.next(),
    run(jpegUris, task) {
      present = { id: present.id + 1, jpegUris };
      show({ key, role, job: { id: present.id, task, jpegCount: jpegUris.length }, actions, lose });
      return mailbox.next();
    },
    stop: () => show(null),
  };
}
