import { findExpense, updateExpense } from '@/db/expenses';
import { createApClient } from '@/libs/ap/client';
import { logEvent } from '@/libs/log';
import { codeOf, mayBeOnServerAlready } from '@/libs/rules/failure';
import { Refusal } from '@/libs/rules/refusal';
import type { Blocker } from '@/libs/rules/upload-gate';
import type { Ending } from '@/libs/rules/upload-progress';

import { editReport, type Workspace } from '../workspace';
import { planUpload } from './gate';
import { UploadMachine } from './machine';
import { createUploadStorage, type UploadStorage } from './storage';

export type UploadOptions = {
  onBegan?: () => void;
  /** Awaited while the upload still counts as running. */
  beforeEnd?: () => Promise<unknown>;
  storage?: UploadStorage;
};

/** Passes the gate and sends the report. `workspace.uploads` shows how it is going, and stops it. */
export async function upload(
  workspace: Workspace,
  { onBegan, beforeEnd, storage = createUploadStorage(workspace) }: UploadOptions = {},
): Promise<Blocker | Ending> {
  const { database, device, uploads } = workspace;
  const controller = uploads.open(workspace.accountId);
  const letSleep = device.keepAwake();
  let ending: Ending | undefined;
  try {
    const plan = await database.write((tx) => planUpload(tx, workspace));
    if ('cause' in plan) return plan;
    const client = createApClient({ ...workspace, signal: controller.signal });
    const parts = { storage, client, controller, presence: device.presence };
    const running = new UploadMachine({ ...parts, onEvent: uploads.advance }, plan).run();
    onBegan?.();
    ending = await running;
    logEvent('upload.end', `${ending.kind} ${'failure' in ending ? codeOf(ending.failure) : ''}`);
    await beforeEnd?.();
    return ending;
  } finally {
    letSleep();
    uploads.close(ending);
  }
}

/** On the user's word, since the server's answer can mean either. The next upload sends its receipts. */
export const confirmOnServer = (workspace: Workspace, expenseId: string): Promise<void> =>
  editReport(workspace, async (tx) => {
    const expense = await findExpense(tx, expenseId);
    if (!expense || !mayBeOnServerAlready(expense)) {
      throw new Refusal('The server has not said that it may have this expense.');
    }
    await updateExpense(tx, expenseId, {
      serverCopy: 'stored',
      uploadStatus: 'pending',
      failure: null,
    });
  });
