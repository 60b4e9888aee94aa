import { baseCurrencyOf, readAccount } from '@/db/accounts';
import { expectRow, type Tx } from '@/db/database';
import {
  countNewDrafts,
  findDraft,
  insertDraft,
  listDraftRows,
  removeDraft,
  updateDraft,
} from '@/db/drafts';
import {
  countExpenses,
  findExpense,
  insertExpense,
  removeExpense,
  updateExpense,
} from '@/db/expenses';
import { findClass } from '@/db/lists';
import { rememberPicks } from '@/db/picks';
import { fileNamesOf, replaceReceipts } from '@/db/receipts';
import { readReport } from '@/db/reports';
import { receipts } from '@/db/schema';
import { todayIn } from '@/libs/rules/days';
import { checkDraft, failureAfterSave, type Draft } from '@/libs/rules/draft';
import { formOf, newForm, type ExpenseForm } from '@/libs/rules/expense-form';
import { MAX_EXPENSES } from '@/libs/rules/limits';
import { picksOf } from '@/libs/rules/picks';
import { Refusal } from '@/libs/rules/refusal';
import { formatDecimal } from '@/libs/rules/region';

import { readFormContext } from './defaults';
import { editReport, type Workspace } from './workspace';

export const viewDraft = (
  { database, accountId }: Workspace,
  expenseId: string,
): Promise<Draft | null> => database.read((tx) => findDraft(tx, accountId, expenseId));

/** The draft that a kill or a sign-out left open, if any. */
export const findOpenDraft = ({ database, accountId }: Workspace): Promise<Draft | null> =>
  database.read(async (tx) => {
    const latest = (await listDraftRows(tx, accountId)).at(-1);
    return latest ? findDraft(tx, accountId, latest.expenseId) : null;
  });

export const draftNewExpense = (workspace: Workspace): Promise<Draft> =>
  editReport(workspace, async (tx) => {
    const { accountId, device } = workspace;
    const region = device.readRegion();
    const saved = await countExpenses(tx, (await readReport(tx, accountId)).id);
    if (saved + (await countNewDrafts(tx, accountId)) >= MAX_EXPENSES) {
      throw new Refusal(
        `A report can hold ${formatDecimal(MAX_EXPENSES, region)} expenses. Upload this one, then add more.`,
      );
    }
    const form = newForm(todayIn(region), await readFormContext(tx, accountId));
    const draft = { expenseId: device.newId(), form, openedForm: form, receipts: [], saved: null };
    await insertDraft(tx, accountId, draft);
    return draft;
  });

/** Returns the expense's draft if it has one already. */
export async function draftSavedExpense(workspace: Workspace, expenseId: string): Promise<Draft> {
  // After Back, its last draft may still be on its way out.
  await workspace.keeper.settle();
  return editReport(workspace, async (tx) => {
    const { accountId, device } = workspace;
    const earlier = await findDraft(tx, accountId, expenseId);
    if (earlier) return earlier;
    const saved = await findExpense(tx, expenseId);
    // Under the id of an uploaded expense, the server would acknowledge a new one without storing it.
    if (!saved) throw new Refusal('This expense is no longer on this device.');
    const form = formOf(saved, device.readRegion());
    const draft = { expenseId, form, openedForm: form, receipts: saved.receipts, saved };
    await insertDraft(tx, accountId, draft);
    return draft;
  });
}

export const storeForm = (
  { database }: Workspace,
  expenseId: string,
  form: ExpenseForm,
): Promise<void> => database.write((tx) => updateDraft(tx, expenseId, { form }));

/** Saves fields and photos together. `form` is the one on screen, in case its last write failed. */
export const saveDraft = (
  workspace: Workspace,
  expenseId: string,
  form: ExpenseForm,
): Promise<void> =>
  workspace.keeper.drop(async (tx) => {
    const stored = expectRow((await findDraft(tx, workspace.accountId, expenseId)) ?? undefined);
    await storeAsExpense(tx, workspace, { ...stored, form });
    return [...(await removeDraft(tx, stored)), ...fileNamesOf(stored.saved?.receipts ?? [])];
  });

async function storeAsExpense(tx: Tx, workspace: Workspace, draft: Draft): Promise<void> {
  const { accountId, device } = workspace;
  const { expenseId, form, saved } = draft;
  const { fields, errors } = checkDraft(draft, {
    expenseClass: await findClass(tx, accountId, form.classId ?? ''),
    baseCurrency: baseCurrencyOf(await readAccount(tx, accountId)),
    region: device.readRegion(),
  });
  const [error] = Object.values(errors);
  if (error) throw new Refusal(error);

  if (saved) {
    const failure = failureAfterSave(saved, fields, draft.receipts);
    const uploadStatus = failure ? 'failed' : 'pending';
    await updateExpense(tx, expenseId, { ...fields, uploadStatus, failure });
  } else {
    const report = await readReport(tx, accountId);
    await insertExpense(tx, report.id, expenseId, expectRow(fields ?? undefined));
  }
  await replaceReceipts(tx, receipts, expenseId, draft.receipts);
  if (fields) await rememberPicks(tx, accountId, picksOf(fields));
}

export const discardDraft = ({ keeper, accountId }: Workspace, expenseId: string): Promise<void> =>
  keeper.drop(async (tx) => {
    const draft = await findDraft(tx, accountId, expenseId);
    return draft ? removeDraft(tx, draft) : [];
  });

/** Deletes the expense that the draft was opened on, and the draft with it. */
export const deleteExpense = ({ keeper, accountId }: Workspace, expenseId: string): Promise<void> =>
  keeper.drop(async (tx) => {
    const draft = await findDraft(tx, accountId, expenseId);
    if (!draft?.saved) return [];
    return [...(await removeDraft(tx, draft)), ...(await removeExpense(tx, draft.saved))];
  });
