import { useAtomValue, useSetAtom } from 'jotai';

import type { Draft } from '@/libs/rules/draft';

import { editExpenseAtom } from './draft-actions';
import { draftAtom } from './screen-state';

export const useDraft = (): Draft | null => useAtomValue(draftAtom);

/** Without an id, the expense is a new one. */
export const useEditExpense = (): ((expenseId?: string) => Promise<void>) =>
  useSetAtom(editExpenseAtom);
