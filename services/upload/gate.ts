import { baseCurrencyOf, readAccount } from '@/db/accounts';
import type { Tx } from '@/db/database';
import { listDraftRows } from '@/db/drafts';
import { listExpensesWithReceipts, updateExpense } from '@/db/expenses';
import { findClass } from '@/db/lists';
import { isAnythingSent, readReport, updateReport, type StoredReport } from '@/db/reports';
import { pickGlValues } from '@/libs/rules/gl-values';
import { isLocked, type ExpenseClass, type ExpenseWithReceipts } from '@/libs/rules/model';
import { sumTotals, type Totals } from '@/libs/rules/money';
import { findBlocker, type Blocker } from '@/libs/rules/upload-gate';

import type { Workspace } from '../workspace';

export type UploadPlan = {
  reportId: string;
  tripDescription: string;
  serverDocId: string | null;
  isRetry: boolean;
  expenses: ExpenseWithReceipts[];
};

/** What Upload asks the user to confirm. */
export type UploadPreview = Totals & { tripDescription: string; count: number; currency: string };

const LONGEST_CROP_WAIT_MS = 30_000;

type Passed = {
  report: StoredReport;
  currency: string;
  isRetry: boolean;
  expenses: ExpenseWithReceipts[];
  classes: Map<string, ExpenseClass | undefined>;
};

async function passGate(tx: Tx, { accountId, device }: Workspace): Promise<Passed | Blocker> {
  // A draft's copy of the receipts would not get the upload's marks.
  const [draft] = await listDraftRows(tx, accountId);
  if (draft) return { cause: 'draft', expenseId: draft.expenseId };

  const report = await readReport(tx, accountId);
  const expenses = await listExpensesWithReceipts(tx, report.id);
  const classes: Passed['classes'] = new Map();
  for (const classId of new Set(expenses.map((expense) => expense.classId))) {
    classes.set(classId, await findClass(tx, accountId, classId));
  }
  const baseCurrency = baseCurrencyOf(await readAccount(tx, accountId));
  const isRetry = await isAnythingSent(tx, report);
  const blocker = findBlocker({
    ...{ tripDescription: report.tripDescription, expenses, classes, baseCurrency },
    mayChangeCurrency: !baseCurrency.setByServer && !isRetry,
    region: device.readRegion(),
  });
  return blocker ?? { report, currency: baseCurrency.code, isRetry, expenses, classes };
}

/** A receipt that was saved a moment ago still gets its crop, unless the scanner hangs. */
function waitForCrops({ scanning }: Workspace): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, LONGEST_CROP_WAIT_MS);
    void scanning
      .catchUp()
      .then(() => clearTimeout(timer))
      .then(resolve);
  });
}

export async function previewUpload(workspace: Workspace): Promise<UploadPreview | Blocker> {
  const look = (): Promise<Passed | Blocker> =>
    workspace.database.read((tx) => passGate(tx, workspace));
  const atOnce = await look();
  if ('cause' in atOnce) return atOnce;
  await waitForCrops(workspace);
  // An expense may have been scanned during the wait.
  const passed = await look();
  if ('cause' in passed) return passed;
  const { report, expenses, currency } = passed;
  const tripDescription = report.tripDescription.trim();
  return { ...sumTotals(expenses, currency), tripDescription, count: expenses.length, currency };
}

export async function planUpload(tx: Tx, workspace: Workspace): Promise<UploadPlan | Blocker> {
  const passed = await passGate(tx, workspace);
  if ('cause' in passed) return passed;
  const { report, isRetry, expenses, classes } = passed;

  // A class may have lost an element since the expense was saved.
  for (const expense of expenses) {
    const elements = classes.get(expense.classId)?.variableElements;
    if (elements && !isLocked(expense) && elements.length < Object.keys(expense.glValues).length) {
      expense.glValues = pickGlValues(elements, expense.glValues);
      await updateExpense(tx, expense.id, { glValues: expense.glValues });
    }
  }

  // The old id may have a document under the old description, which no call could change.
  const tripDescription = report.tripDescription.trim();
  const isReworded = report.sentDescription !== null && report.sentDescription !== tripDescription;
  const reportId = isReworded ? workspace.device.newId() : report.id;
  await updateReport(tx, report.accountId, { id: reportId, sentDescription: tripDescription });
  return { reportId, tripDescription, serverDocId: report.serverDocId, isRetry, expenses };
}
