import { randomUUID } from 'node:crypto';

import { dayOf } from '@/libs/rules/days';
import { elementList, type ListName } from '@/libs/rules/lists';
import { kindOf, type Expense, type ExpenseClass, type ExpenseType } from '@/libs/rules/model';
import { centsAtRate } from '@/libs/rules/money';

import type { Lists } from './list-checks';

export type ExpenseChoices = { currency: string; classId?: string };

/** `purpose` goes into the note. Null when the lists offer nothing for this type. */
export type MakeExpense = (purpose: string, type?: ExpenseType) => Expense | null;

const FIRST_AMOUNT_CENTS = 101;

/** Makes expenses that the app could send, from the first values of the server's own lists. */
export function createExpenseMaker(
  lists: Lists,
  { currency, classId }: ExpenseChoices,
): MakeExpense {
  const firstOf = (list: ListName): string | null => lists.get(list)?.[0]?.code ?? null;
  const isUsable = ({ id, kind, rate, variableElements }: ExpenseClass): boolean =>
    (kind === 'monetary' ? id === (classId ?? id) : Number(rate) > 0) &&
    variableElements.every((element) => firstOf(elementList(element)) !== null);
  const classes = (lists.get('expense-classes') ?? [])
    .flatMap(({ expenseClass }) => expenseClass ?? [])
    .filter(isUsable)
    .sort((one, other) => Number(one.requiresReceipt) - Number(other.requiresReceipt));
  // No two amounts are alike, so that a double stands out and no duplicate detector objects.
  let nextCents = FIRST_AMOUNT_CENTS;

  return (purpose, type = 'regular') => {
    const expenseClass = classes.find(({ kind }) => kind === kindOf(type));
    const cardId = type === 'companyCard' ? firstOf('cards') : null;
    const customerId = type === 'rebilled' ? firstOf('customers') : null;
    if (
      !expenseClass ||
      (type === 'companyCard' && !cardId) ||
      (type === 'rebilled' && !customerId)
    ) {
      return null;
    }
    const rate = expenseClass.kind === 'monetary' ? null : expenseClass.rate;
    return {
      id: randomUUID(),
      type,
      date: dayOf(Date.now(), Intl.DateTimeFormat().resolvedOptions().timeZone),
      classId: expenseClass.id,
      className: expenseClass.name,
      amountCents: rate ? centsAtRate('1', rate) : nextCents++,
      currency,
      quantity: rate && '1',
      rate,
      note: `TEST, do not pay: ${purpose}`,
      cardId,
      customerId,
      glValues: Object.fromEntries(
        expenseClass.variableElements.map((each) => [each, firstOf(elementList(each)) ?? '']),
      ),
      uploadStatus: 'pending',
      failure: null,
      serverCopy: 'none',
      serverDocId: null,
    };
  };
}

/** As if its class had been dropped since it was recorded. */
export const withUnlistedClass = (expense: Expense): Expense => ({
  ...expense,
  // Digits suit a server whose ids are numbers, and one whose ids are text.
  classId: /^[\da-f-]{36}$/i.test(expense.classId) ? randomUUID() : '987654321',
});
