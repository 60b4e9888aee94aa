import { eq } from 'drizzle-orm';

import { today } from '@/libs/rules/days';
import { checkDraft, hasChanges, type Draft } from '@/libs/rules/draft';
import { formOf, newForm, type ExpenseForm } from '@/libs/rules/expense-form';
import type { Receipt } from '@/libs/rules/model';
import { Refusal } from '@/libs/rules/refusal';

import { baseCurrencyOf, readAccount } from './accounts';
import { expectRow, type Tx } from './database';
import { readPrefill } from './defaults';
import { findExpense, insertExpense, requireRoomForExpense, updateExpense } from './expenses';
import { findListValue } from './lists';
import { fileNamesOf, readReceipts, replaceReceipts, type DroppedFiles } from './receipts';
import { requireIdleReport } from './reports';
import { draftReceipts, drafts, expenses, receipts } from './schema';

async function findSaved(tx: Tx, expenseId: string): Promise<Draft['saved']> {
  const expense = await findExpense(tx, expenseId);
  return expense ? { ...expense, receipts: await readReceipts(tx, receipts, expenseId) } : null;
}

export async function findDraft(tx: Tx, accountId: number): Promise<Draft | null> {
  const row = await tx.select().from(drafts).where(eq(drafts.accountId, accountId)).get();
  if (!row) return null;
  const { expenseId, form, openedForm } = row;
  return {
    expenseId,
    form,
    openedForm,
    receipts: await readReceipts(tx, draftReceipts, expenseId),
    saved: await findSaved(tx, expenseId),
  };
}

export type DraftTarget = { savedId: string } | { newId: string };

/** Opens a saved expense or a new one. A draft that holds changes is returned instead. */
export async function openDraft(tx: Tx, accountId: number, target: DraftTarget): Promise<Draft> {
  const report = await requireIdleReport(tx, accountId);
  const earlier = await findDraft(tx, accountId);
  if (earlier && hasChanges(earlier)) return earlier;
  // Without changes it has no files of its own.
  if (earlier) await discardDraft(tx, accountId);

  const isNew = 'newId' in target;
  const expenseId = isNew ? target.newId : target.savedId;
  const saved = isNew ? null : await findSaved(tx, expenseId);
  if (isNew) await requireRoomForExpense(tx, report.id);
  // Under the id of an uploaded expense, the server would acknowledge a new one without storing it.
  else if (!saved) throw new Refusal('This expense is no longer on this device.');

  const form = saved ? formOf(saved) : newForm(today(), await readPrefill(tx, accountId));
  await tx.insert(drafts).values({ accountId, expenseId, form, openedForm: form });
  if (saved) await replaceReceipts(tx, draftReceipts, expenseId, saved.receipts);
  return { expenseId, form, openedForm: form, receipts: saved?.receipts ?? [], saved };
}

export async function saveDraftForm(tx: Tx, expenseId: string, form: ExpenseForm): Promise<void> {
  await tx.update(drafts).set({ form }).where(eq(drafts.expenseId, expenseId));
}

export async function changeDraftReceipts(
  tx: Tx,
  expenseId: string,
  change: (current: Receipt[]) => Receipt[],
): Promise<Receipt[]> {
  const changed = change(await readReceipts(tx, draftReceipts, expenseId));
  await replaceReceipts(tx, draftReceipts, expenseId, changed);
  return changed;
}

/** Saves fields and photos together. `form` is the one on screen, in case its last write failed. */
export async function commitDraft(
  tx: Tx,
  accountId: number,
  form: ExpenseForm,
): Promise<DroppedFiles> {
  const report = await requireIdleReport(tx, accountId);
  const draft = expectRow((await findDraft(tx, accountId)) ?? undefined);

  const listed = await findListValue(tx, accountId, 'expense-classes', form.classId ?? '');
  const { fields, errors } = checkDraft(
    { ...draft, form },
    {
      expenseClass: listed?.expenseClass ?? undefined,
      baseCurrency: baseCurrencyOf(await readAccount(tx, accountId)),
      today: today(),
    },
  );
  const [error] = Object.values(errors);
  if (error) throw new Refusal(error);

  const { expenseId, saved } = draft;
  if (saved) {
    await updateExpense(tx, expenseId, { ...fields, uploadStatus: 'pending', uploadError: null });
  } else {
    await insertExpense(tx, report.id, expenseId, expectRow(fields ?? undefined));
  }
  await replaceReceipts(tx, receipts, expenseId, draft.receipts);
  await tx.delete(drafts).where(eq(drafts.expenseId, expenseId));
  return fileNamesOf(saved?.receipts ?? []);
}

export async function discardDraft(tx: Tx, accountId: number): Promise<DroppedFiles> {
  const draft = await findDraft(tx, accountId);
  await tx.delete(drafts).where(eq(drafts.accountId, accountId));
  return fileNamesOf(draft?.receipts ?? []);
}

/** Deletes the expense that the draft was opened on, and the draft with it. */
export async function deleteDraftedExpense(tx: Tx, accountId: number): Promise<DroppedFiles> {
  await requireIdleReport(tx, accountId);
  const saved = (await findDraft(tx, accountId))?.saved;
  if (saved) await tx.delete(expenses).where(eq(expenses.id, saved.id));
  return [...(await discardDraft(tx, accountId)), ...fileNamesOf(saved?.receipts ?? [])];
}
