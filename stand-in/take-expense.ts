import { setTimeout as sleep } from 'node:timers/promises';

import type { StandInState } from './api';
import { reasonToRefuse } from './judge';
import type { ExpenseEntry } from './ledger';
import { refuse } from './refuse';

const RACE_WINDOW_MS = 250;
const EXISTS = 'an expense with this id already exists';

function judge(state: StandInState, expense: ExpenseEntry): void {
  const reason = state.closedDocuments.has(expense.serverDocId)
    ? 'the document is closed'
    : reasonToRefuse(expense, state.company);
  if (reason) state.refusals.set(expense.id, reason);
  const answer = state.remembersRefusals ? state.refusals.get(expense.id) : reason;
  if (answer) refuse(422, answer);
}

/** Stores an expense once, unless a habit says otherwise. Returns its row's number. */
export async function takeExpense(state: StandInState, expense: ExpenseEntry): Promise<number> {
  const { ledger } = state;
  const isSame = ({ id, serverDocId }: ExpenseEntry): boolean =>
    id === expense.id && (!state.keysIdsByDocument || serverDocId === expense.serverDocId);
  const storedRow = state.storesRepeats ? 0 : ledger.expenses.findIndex(isSame) + 1;

  // A stored id is answered before any rule: a 422 tells the app that it was never stored.
  if (!storedRow || state.judgesBeforeLookingUp) judge(state, expense);
  if (storedRow) {
    if (state.answersRepeatsWith409) refuse(409, EXISTS);
    if (state.answersRepeatsWith422) refuse(422, EXISTS);
    return storedRow;
  }
  if (state.racesOnRepeats) await sleep(RACE_WINDOW_MS);
  if (!state.acknowledgesWithoutStoring) ledger.addExpense(expense);
  return ledger.expenses.length;
}
