import { baseCurrencyOf, readAccount } from '@/db/accounts';
import { expectRow, type Tx } from '@/db/database';
import {
  countNewDrafts,
  findDraft,
  insertDraft,
  findOpenDraftId,
  listUnfinishedIds,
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
import { readPhotos } from '@/db/photos';
import { rememberPicks } from '@/db/picks';
import { fileNamesOf, replaceReceipts } from '@/db/receipts';
import { readReport } from '@/db/reports';
import { receipts } from '@/db/schema';
import { todayIn } from '@/libs/rules/days';
import { checkDraft, failureAfterSave, type Draft } from '@/libs/rules/draft';
import {
  formOf,
  newForm,
  repeatOf,
  type ExpenseForm,
  type Prefill,
} from '@/libs/rules/expense-form';
import { MAX_EXPENSES } from '@/libs/rules/limits';
import { picksOf } from '@/libs/rules/picks';
import { Refusal } from '@/libs/rules/refusal';
import { formatDecimal, type Region } from '@/libs/rules/region';

import { readFormContext } from './defaults';
import type { Destination } from './receipts/attach';
import { editReport, refuseDuringUpload, type Workspace } from './workspace';

export const viewDraft = (
  { database, accountId }: Workspace,
  expenseId: string,
): Promise<Draft | null> => database.read((tx) => findDraft(tx, accountId, expenseId));

/** The draft that a kill or a sign-out left open, if any. */
export const findOpenDraft = ({ database, accountId }: Workspace): Promise<Draft | null> =>
  database.read(async (tx) => {
    const openId = await findOpenDraftId(tx, accountId);
    return openId === null ? null : findDraft(tx, accountId, openId);
  });

const NOTHING_YET = { receipts: [], photos: [], reading: null, saved: null };

async function insertNewDraft(
  tx: Tx,
  { accountId, device }: Workspace,
  { expenseId, isUnfinished }: Pick<Draft, 'expenseId' | 'isUnfinished'>,
  formFor: (prefill: Prefill, region: Region) => ExpenseForm,
): Promise<Draft> {
  const region = device.readRegion();
  const saved = await countExpenses(tx, (await readReport(tx, accountId)).id);
  if (saved + (await countNewDrafts(tx, accountId)) >= MAX_EXPENSES) {
    throw new Refusal(
      `A report can hold ${formatDecimal(MAX_EXPENSES, region)} expenses. Upload this one, then add more.`,
    );
  }
  const form = formFor(await readFormContext(tx, accountId), region);
  const draft = { expenseId, form, openedForm: form, isUnfinished, ...NOTHING_YET };
  await insertDraft(tx, accountId, draft);
  return draft;
}

const blankForm = (prefill: Prefill, region: Region): ExpenseForm =>
  newForm(todayIn(region), prefill);

export const draftNewExpense = (workspace: Workspace): Promise<Draft> =>
  editReport(workspace, (tx) =>
    insertNewDraft(
      tx,
      workspace,
      { expenseId: workspace.device.newId(), isUnfinished: false },
      blankForm,
    ),
  );

/** For an expense that starts with its photo, and does not exist without it. */
export function beginExpense(workspace: Workspace, isUnfinished: boolean): Destination {
  refuseDuringUpload(workspace);
  const expenseId = workspace.device.newId();
  return {
    expenseId,
    begin: (tx) => insertNewDraft(tx, workspace, { expenseId, isUnfinished }, blankForm),
  };
}

/** Returns its draft if it has one already, as an unfinished expense does. */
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
    const own = { saved, receipts: saved.receipts, photos: await readPhotos(tx, expenseId) };
    const draft = { expenseId, form, openedForm: form, isUnfinished: false, reading: null, ...own };
    await insertDraft(tx, accountId, draft);
    return draft;
  });
}

export const storeForm = (
  { database }: Workspace,
  expenseId: string,
  form: ExpenseForm,
): Promise<void> => database.write((tx) => updateDraft(tx, expenseId, { form }));

/** Keeps a new expense on the report as this form has it, to be finished later. */
export const leaveUnfinished = (
  workspace: Workspace,
  expenseId: string,
  form: ExpenseForm,
): Promise<void> =>
  workspace.keeper.drop(async (tx) => {
    if (await findExpense(tx, expenseId))
      throw new Refusal('Save this expense, or cancel the changes.');
    await updateDraft(tx, expenseId, { form, openedForm: form, isUnfinished: true });
    return [];
  });

type Save = (workspace: Workspace, expenseId: string, form: ExpenseForm) => Promise<Draft | null>;

/**
 * Saves fields and photos together, and returns the draft that `findNext` gives. `form` is the one
 * on screen, with what the receipt has filled in.
 */
const savingThen =
  (
    findNext: (tx: Tx, workspace: Workspace, saved: Draft, pile: string[]) => Promise<Draft | null>,
  ): Save =>
  async (workspace, expenseId, form) => {
    let next: Draft | null = null;
    await workspace.keeper.drop(async (tx) => {
      const stored = expectRow((await findDraft(tx, workspace.accountId, expenseId)) ?? undefined);
      const pile = stored.isUnfinished ? await listUnfinishedIds(tx, workspace.accountId) : [];
      await storeAsExpense(tx, workspace, { ...stored, form });
      const dropped = await removeDraft(tx, stored);
      next = await findNext(tx, workspace, stored, pile);
      return [...dropped, ...fileNamesOf(stored.saved?.receipts ?? [])];
    });
    return next;
  };

/** One of a pile is followed by the next, and the last by the first. */
export const saveDraft = savingThen(async (tx, { accountId }, { expenseId }, pile) => {
  const nextId = pile[(pile.indexOf(expenseId) + 1) % pile.length];
  return nextId === undefined ? null : findDraft(tx, accountId, nextId);
});

/** Goes on to the next day's copy, without the receipts. */
export const saveAndRepeat = savingThen(async (tx, workspace, { expenseId }) => {
  const saved = expectRow((await findExpense(tx, expenseId)) ?? undefined);
  const expenseClass = await findClass(tx, workspace.accountId, saved.classId);
  const copy = { expenseId: workspace.device.newId(), isUnfinished: false };
  return insertNewDraft(tx, workspace, copy, (prefill, region) =>
    repeatOf(saved, region, prefill, expenseClass),
  );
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

/** An unfinished expense goes back to how it was last left, and keeps its photos. */
export const discardDraft = ({ keeper, accountId }: Workspace, expenseId: string): Promise<void> =>
  keeper.drop(async (tx) => {
    const draft = await findDraft(tx, accountId, expenseId);
    if (draft?.isUnfinished) await updateDraft(tx, expenseId, { form: draft.openedForm });
    return draft && !draft.isUnfinished ? removeDraft(tx, draft) : [];
  });

/** Deletes the draft, and the saved expense that it was opened on. */
export const deleteExpense = ({ keeper, accountId }: Workspace, expenseId: string): Promise<void> =>
  keeper.drop(async (tx) => {
    const draft = await findDraft(tx, accountId, expenseId);
    if (!draft) return [];
    const dropped = await removeDraft(tx, draft);
    return draft.saved ? [...dropped, ...(await removeExpense(tx, draft.saved))] : dropped;
  });
