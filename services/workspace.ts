import type { Database, Tx } from '@/db/database';
import type { ClientOptions } from '@/libs/ap/client';
import type { Device } from '@/libs/device/contracts';
import { Refusal } from '@/libs/rules/refusal';

import type { RefreshList } from './lists/refresh';
import type { ReceiptKeeper } from './receipts/keeper';
import type { Scanning } from './receipts/scanning';
import type { UploadMonitor } from './upload/monitor';

/** The running app's long-lived parts. */
export type App = {
  device: Device;
  database: Database;
  keeper: ReceiptKeeper;
  refreshList: RefreshList;
  uploads: UploadMonitor;
  scanning: Scanning;
} & Pick<ClientOptions, 'adapter' | 'patience'>;

export type Session = {
  accountId: number;
  serverUrl: string;
  userId: string;
  token: string;
  expiresAt: string | null;
};

/** What every use case of a signed-in user starts from. */
export type Workspace = App & Session;

export function refuseDuringUpload({ uploads }: Workspace): void {
  if (uploads.isRunning) throw new Refusal('Nothing can be changed until the upload has ended.');
}

/**
 * For a write that could change what an upload sends. The database works in the order asked, so
 * one that is let through here is done before a later upload reads its plan.
 */
export async function editReport<Result>(
  workspace: Workspace,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  refuseDuringUpload(workspace);
  return workspace.database.write(work);
}
