import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { keys } from '@/hooks/app/query-keys';
import type { ActionRunner } from '@/hooks/app/use-action';
import { useReread, useView } from '@/hooks/app/use-view';
import { useWorkspace } from '@/hooks/app/use-workspace';
import { useLeaveWhen } from '@/hooks/navigation/use-leave';
import { useSubject } from '@/hooks/navigation/use-subject';
import type { Draft } from '@/libs/rules/draft';
import { draftNewExpense, draftSavedExpense, viewDraft } from '@/services/drafts';
import type { Workspace } from '@/services/workspace';

/** `ledBack` is set when the user asked for something else, and has to finish this first. */
export type DraftSubject = { id: string; ledBack?: string };

/** Null when there is none. One that has closed stays on show while its screen slides out. */
export function useDraft(id: string): Draft | null | undefined {
  const { accountId } = useWorkspace();
  const draft = useView(
    () => keys.draft(accountId, id),
    (workspace) => viewDraft(workspace, id),
  );
  const [last, setLast] = useState<{ accountId: number; draft: Draft }>();
  if (draft && draft !== last?.draft) setLast({ accountId, draft });
  const isSame = last?.accountId === accountId && last.draft.expenseId === id;
  return draft ?? (isSame ? last.draft : draft);
}

/** The draft that this screen's route names. The screen closes if there is none. */
export function useRoutedDraft(): Draft | null | undefined {
  const draft = useDraft(useSubject<DraftSubject>().id);
  useLeaveWhen(draft === null);
  return draft;
}

/** Opens the editor, filled from its first frame. `how` can put it in the present screen's place. */
export function showDraft(
  queries: QueryClient,
  { accountId }: Workspace,
  draft: Draft,
  {
    how = 'navigate',
    ledBack,
  }: { how?: 'navigate' | 'replace' | 'setParams'; ledBack?: string } = {},
): void {
  const queryKey = keys.draft(accountId, draft.expenseId);
  queries.setQueryData(queryKey, draft);
  // The scanner may have finished since this draft was read, and it does not say so twice.
  if (draft.photos.some((photo) => photo.isScanning)) void queries.invalidateQueries({ queryKey });
  const params = { id: draft.expenseId, ledBack };
  if (how === 'setParams') router.setParams(params);
  else router[how]({ pathname: '/expense', params });
}

/** Shows what the scanner finds, wherever that expense is on show. */
export function useScansShown(): void {
  const { scanning } = useWorkspace();
  const reread = useEffectEvent(useReread());
  useEffect(
    () =>
      scanning.watch(
        ({ expenseId }) =>
          void reread((accountId) => keys.draft(accountId, expenseId), keys.report),
      ),
    [scanning],
  );
}

const OPENING = { stage: 'drafts.open', failure: 'The expense could not be opened.' };

/** Opens the editor as one of the screen's actions. Without an id, the expense is a new one. */
export function useEditExpense(run: ActionRunner['run']): (savedId?: string) => void {
  const workspace = useWorkspace();
  const queries = useQueryClient();
  return useCallback(
    (savedId) =>
      run(OPENING, async () => {
        const opening = savedId
          ? draftSavedExpense(workspace, savedId)
          : draftNewExpense(workspace);
        showDraft(queries, workspace, await opening);
      }),
    [run, workspace, queries],
  );
}
