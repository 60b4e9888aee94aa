import { router } from 'expo-router';
import { useAtomValue, useSetAtom, useStore } from 'jotai';
import { useEffect } from 'react';

import type { Draft } from '@/libs/rules/draft';

import { editExpenseAtom } from './draft-actions';
import { draftAtom } from './screen-state';

export const useDraft = (): Draft | null => useAtomValue(draftAtom);

/** Without an id, the expense is a new one. */
export const useEditExpense = (): ((expenseId?: string) => Promise<void>) =>
  useSetAtom(editExpenseAtom);

/** Goes back to the draft that was open when the app was last closed. */
export function useReopenDraft(): void {
  const store = useStore();
  useEffect(() => {
    if (store.get(draftAtom)) router.navigate('/expense');
  }, [store]);
}
