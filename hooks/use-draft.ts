import { useAtomValue, useSetAtom } from 'jotai';

import type { Draft } from '@/libs/rules/draft';

import { editExpenseAtom } from './draft-actions';
import { draftAtom } from './screen-state';
import type { ActionRunner } from './use-action';

export const useDraft = (): Draft | null => useAtomValue(draftAtom);

/** Opens the editor as one of the screen's actions. Without an id, the expense is a new one. */
export function useEditExpense(run: ActionRunner['run']): (savedId?: string) => void {
  const editExpense = useSetAtom(editExpenseAtom);
  return (savedId) => run('The expense could not be opened.', () => editExpense(savedId));
}
