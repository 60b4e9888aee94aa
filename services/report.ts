import { listExpenseSummaries, updateExpense } from '@/db/expenses';
import { readReport, renewReport, updateReport } from '@/db/reports';
import { Refusal } from '@/libs/rules/refusal';

import { editReport, type Workspace } from './workspace';

/** `reportId` is the one that the text was typed for, so a late keystroke misses the next trip. */
export const describeTrip = (
  workspace: Workspace,
  reportId: string,
  tripDescription: string,
): Promise<void> =>
  editReport(workspace, async (tx) => {
    const { id, serverDocId } = await readReport(tx, workspace.accountId);
    if (id !== reportId || serverDocId !== null) {
      throw new Refusal('The server already has this description.');
    }
    await updateReport(tx, workspace.accountId, { tripDescription });
  });

/** What the old document answered says nothing about the new one, but a photo's failure holds. */
export const startNewReport = (workspace: Workspace): Promise<void> =>
  editReport(workspace, async (tx) => {
    const report = await readReport(tx, workspace.accountId);
    for (const { id, failure } of await listExpenseSummaries(tx, report.id)) {
      if (failure && failure.receipt === undefined) {
        await updateExpense(tx, id, { uploadStatus: 'pending', failure: null });
      }
    }
    await renewReport(tx, report, workspace.device.newId());
  });
