import { router } from 'expo-router';
import { atom } from 'jotai';

import type { Tx } from '@/db/database';
import {
  commitDraft,
  deleteDraftedExpense,
  discardDraft,
  findDraft,
  openDraft,
  saveDraftForm,
} from '@/db/drafts';
import { countExpenses } from '@/db/expenses';
import type { DroppedFiles } from '@/db/receipts';
import { readReport } from '@/db/reports';
import { hasChanges } from '@/libs/rules/draft';
import type { ExpenseForm } from '@/libs/rules/expense-form';
import type { ServerCopy } from '@/libs/rules/model';

import { blockerAtom, draftAtom } from './screen-state';
import { workspaceAtom } from './services';
import { confirmAtom, toDelete, toDiscard } from './use-confirmation';
import { endStuckUploadAtom, offerNewReportAtom } from './use-report';
import { reread } from './use-stored';

const DELETE_WARNINGS: Record<ServerCopy, string> = {
  none: 'The expense and its receipts will be removed from this device.',
  maybe:
    'The server may already have this expense, and deleting it here does not remove it there. Ask your AP team before you enter it again, or it could be paid twice.',
  stored:
    'The server already has this expense, and deleting it here does not remove it there. Receipts that have not been sent will be lost.',
};

/** Opens the editor on this expense, or on a new one. */
export const editExpenseAtom = atom(null, async (get, set, savedId?: string) => {
  const { database, accountId, newId } = get(workspaceAtom);
  const wantedId = savedId ?? newId();
  const target = savedId ? { savedId } : { newId: wantedId };
  await set(endStuckUploadAtom);
  const draft = await database.write((tx) => openDraft(tx, accountId, target));
  set(blockerAtom, draft.expenseId === wantedId ? null : { cause: 'draft' });
  set(draftAtom, draft);
  router.navigate('/expense');
});

/** Goes back to the stored draft, if there is one. */
export const reopenDraftAtom = atom(null, async (get, set) => {
  const { database, accountId } = get(workspaceAtom);
  const draft = await database.read((tx) => findDraft(tx, accountId));
  if (!draft) return;
  // What is on screen is ahead of the database if a write has failed.
  set(draftAtom, (shown) => shown ?? draft);
  router.navigate('/expense');
});

export const changeFormAtom = atom(
  null,
  async (get, set, change: (form: ExpenseForm) => ExpenseForm) => {
    const draft = get(draftAtom);
    if (!draft) return;
    const form = change(draft.form);
    set(draftAtom, { ...draft, form });
    await get(workspaceAtom).database.write((tx) => saveDraftForm(tx, draft.expenseId, form));
  },
);

const closeDraftAtom = atom(
  null,
  async (get, set, write: (tx: Tx, accountId: number) => Promise<DroppedFiles>) => {
    const { keeper, accountId } = get(workspaceAtom);
    const closing = get(draftAtom)?.openedForm;
    await keeper.drop((tx) => write(tx, accountId));
    await reread(get, accountId, 'report');
    // After Back, the next draft can be opened before this one has closed.
    if (get(draftAtom)?.openedForm !== closing) return;
    set(blockerAtom, null);
    set(draftAtom, null);
  },
);

export const saveDraftAtom = atom(null, async (get, set) => {
  const draft = get(draftAtom);
  if (draft) await set(closeDraftAtom, (tx, accountId) => commitDraft(tx, accountId, draft.form));
});

export const cancelDraftAtom = atom(null, async (get, set) => {
  const draft = get(draftAtom);
  if (!draft) return;
  const question = toDiscard('What you entered and any new photos will be lost.');
  const mayDiscard = !hasChanges(draft) || (await set(confirmAtom, question));
  if (mayDiscard) await set(closeDraftAtom, discardDraft);
});

export const deleteExpenseAtom = atom(null, async (get, set) => {
  const { database, accountId } = get(workspaceAtom);
  const warning = DELETE_WARNINGS[get(draftAtom)?.saved?.serverCopy ?? 'none'];
  if (!(await set(confirmAtom, toDelete('expense', warning)))) return;
  await set(closeDraftAtom, deleteDraftedExpense);

  const { id, serverDocId } = await database.read((tx) => readReport(tx, accountId));
  if (serverDocId !== null && (await database.read((tx) => countExpenses(tx, id))) === 0) {
    await set(offerNewReportAtom, {
      message: `Nothing is left to send. If you keep this report, the next expenses also go into document ${serverDocId}.`,
      no: 'Keep this report',
    });
  }
});
