import { eq } from 'drizzle-orm';

import { Refusal } from '@/libs/rules/refusal';

import { expectRow, type Tx } from './database';
import { countExpenses } from './expenses';
import { reports } from './schema';

export type StoredReport = typeof reports.$inferSelect;

export const readReport = async (tx: Tx, accountId: number): Promise<StoredReport> =>
  expectRow(await tx.select().from(reports).where(eq(reports.accountId, accountId)).get());

/** Refuses while an upload runs, so that nothing changes what it is sending. */
export async function requireIdleReport(tx: Tx, accountId: number): Promise<StoredReport> {
  const report = await readReport(tx, accountId);
  if (report.status === 'uploading') {
    throw new Refusal('Nothing can be changed until the upload has ended.');
  }
  return report;
}

export async function updateReport(
  tx: Tx,
  accountId: number,
  changes: Partial<StoredReport>,
): Promise<void> {
  await tx.update(reports).set(changes).where(eq(reports.accountId, accountId));
}

export async function saveTripDescription(
  tx: Tx,
  accountId: number,
  tripDescription: string,
): Promise<void> {
  const { serverDocId } = await requireIdleReport(tx, accountId);
  if (serverDocId !== null) throw new Refusal('The server already has this description.');
  await updateReport(tx, accountId, { tripDescription });
}

/** Lets go of the server's document. Expenses that are left keep their ids and their description. */
export async function startNewReport(tx: Tx, accountId: number, newId: string): Promise<void> {
  const report = await requireIdleReport(tx, accountId);
  const hasExpenses = (await countExpenses(tx, report.id)) > 0;
  await updateReport(tx, accountId, {
    id: newId,
    tripDescription: hasExpenses ? report.tripDescription : '',
    sentDescription: null,
    createdAt: Date.now(),
    status: 'draft',
    serverDocId: null,
  });
}
