import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { keys } from '@/hooks/app/query-keys';
import type { ActionRunner } from '@/hooks/app/use-action';
import { useView } from '@/hooks/app/use-view';
import { useWorkspace } from '@/hooks/app/use-workspace';
import { useLeaveWhen } from '@/hooks/navigation/use-leave';
import { useSubject } from '@/hooks/navigation/use-subject';
import type { Draft } from '@/libs/rules/draft';
import type { Receipt } from '@/libs/rules/model';
import { draftNewExpense, draftSavedExpense, viewDraft } from '@/services/drafts';
import type { Workspace } from '@/services/workspace';

/** `ledBack` is set when the user asked for something else, and has to finish this first. */
export type DraftSubject = { id: string; ledBack?: string };

/** The draft that this screen's route names. The screen closes if there is none. */
export function useRoutedDraft(): Draft | null | undefined {
  const { id } = useSubject<DraftSubject>();
  const draft = useView(
    (accountId) => keys.draft(accountId, id),
    (workspace) => viewDraft(workspace, id),
  );
  useLeaveWhen(draft === null);
  return draft;
}

/** Opens the editor, filled from its first frame. */
export function showDraft(
  queries: QueryClient,
  { accountId }: Workspace,
  draft: Draft,
  subject?: Omit<DraftSubject, 'id'>,
): void {
  queries.setQueryData(keys.draft(accountId, draft.expenseId), draft);
  router.navigate({ pathname: '/expense', params: { id: draft.expenseId, ...subject } });
}

export function useShowReceipts(expenseId: string): (receipts: Receipt[]) => void {
  const queries = useQueryClient();
  const queryKey = keys.draft(useWorkspace().accountId, expenseId);
  return (receipts) => queries.setQueryData<Draft>(queryKey, (old) => old && { ...old, receipts });
}

const OPENING = { stage: 'drafts.open', failure: 'The expense could not be opened.' };

/** Opens the editor as one of the screen's actions. Without an id, the expense is a new one. */
export function useEditExpense(run: ActionRunner['run']): (savedId?: string) => void {
  const workspace = useWorkspace();
  const queries = useQueryClient();
  return (savedId) =>
    run(OPENING, async () => {
      const opening = savedId ? draftSavedExpense(workspace, savedId) : draftNewExpense(workspace);
      showDraft(queries, workspace, await opening);
    });
}
