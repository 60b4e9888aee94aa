import type { ExpenseRequest } from '@/libs/ap/schemas';
import { STALE_VALUE_REASON } from '@/libs/rules/failure';
import { kindOf } from '@/libs/rules/model';
import { centsAtRate, centsToDecimal } from '@/libs/rules/money';

import type { Company } from './company';

/** Why the company refuses this expense, if it does. */
export function reasonToRefuse(expense: ExpenseRequest, company: Company): string | null {
  const { type, quantity, rate, cardId, customerId, glValues } = expense;
  const expenseClass = company.classes.find(({ id }) => id === expense.classId);
  const isListed = (list: { id: string }[], wanted: string | null): boolean =>
    wanted === null || list.some(({ id }) => id === wanted);
  const areValuesListed = Object.entries(glValues).every(([element, picked]) =>
    company.lookups[element]?.some(({ code }) => code === picked),
  );
  if (
    !expenseClass ||
    !areValuesListed ||
    !isListed(company.cards, cardId) ||
    !isListed(company.customers, customerId)
  ) {
    return STALE_VALUE_REASON;
  }

  if (expenseClass.kind !== kindOf(type)) return 'the class does not fit the type';
  if (Object.keys(glValues).sort().join() !== expenseClass.variableElements.toSorted().join()) {
    return 'the GL values do not match the class';
  }
  if (company.baseCurrency && expense.currency !== company.baseCurrency) {
    return `the currency must be ${company.baseCurrency}`;
  }
  if ((customerId !== null) !== (type === 'rebilled')) return 'the customer does not fit the type';
  if (type !== 'rebilled' && (cardId !== null) !== (type === 'companyCard')) {
    return 'the card does not fit the type';
  }
  if (expenseClass.kind === 'monetary') {
    return quantity === null && rate === null ? null : 'this type takes no quantity or rate';
  }
  const expected = quantity && rate && centsToDecimal(centsAtRate(quantity, rate));
  return expense.amount === expected ? null : 'the amount is not quantity × rate';
}
