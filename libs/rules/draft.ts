import { dequal as isSame } from 'dequal/lite';

import { checkExpense, RECEIPT_REQUIRED } from './expense-check';
import type { CheckContext, FieldErrors } from './expense-check';
import { needsCard, needsCustomer, type ExpenseForm } from './expense-form';
import type { Failure } from './failure';
import { isLocked, kindOf } from './model';
import type { ExpenseFields, ExpenseWithReceipts, Receipt } from './model';
import type { Photo } from './photo';
import type { DraftReading } from './reading';

export type Draft = {
  expenseId: string;
  form: ExpenseForm;
  openedForm: ExpenseForm;
  receipts: Receipt[];
  /** Null for a new expense. */
  saved: ExpenseWithReceipts | null;
  /** A new expense that waits on the report to be finished later. */
  isUnfinished: boolean;
  photos: Photo[];
  reading: DraftReading | null;
};

const idsOf = (receipts: Receipt[]): string[] => receipts.map(({ id }) => id);

/** Without what the form only remembers, so that changing the type and back changes nothing. */
function shownPartOf(form: ExpenseForm): object {
  const { dateSetOn, setAside, wasRebilled, paidWithCard, touched, ...shown } = form;
  return {
    ...shown,
    amount: kindOf(form.type) === 'monetary' && form.amount,
    cardId: needsCard(form) && form.cardId,
    customerId: needsCustomer(form) && form.customerId,
  };
}

/** Whether Cancel would lose anything. An unfinished expense keeps its photos either way. */
export const hasChanges = ({ form, openedForm, receipts, saved, isUnfinished }: Draft): boolean =>
  !isSame(shownPartOf(form), shownPartOf(openedForm)) ||
  (!isUnfinished && !isSame(idsOf(receipts), idsOf(saved?.receipts ?? [])));

/** `fields` is null when there are errors, and for a locked expense, whose fields stay as they are. */
export function checkDraft(
  { form, receipts, saved }: Draft,
  context: Omit<CheckContext, 'receiptCount'>,
): { fields: ExpenseFields | null; errors: FieldErrors } {
  if (!saved || !isLocked(saved)) {
    return checkExpense(form, { ...context, receiptCount: receipts.length });
  }
  const lostLastReceipt = receipts.length === 0 && saved.receipts.length > 0;
  const mustReplace = lostLastReceipt && context.expenseClass?.requiresReceipt;
  return { fields: null, errors: mustReplace ? { receipts: RECEIPT_REQUIRED } : {} };
}

/** A failure stays until what failed is changed: that receipt, or else the expense. */
export function failureAfterSave(
  saved: ExpenseWithReceipts,
  fields: ExpenseFields | null,
  receipts: Receipt[],
): Failure | null {
  const { failure } = saved;
  if (failure?.receipt !== undefined) {
    const number = idsOf(receipts).indexOf(saved.receipts[failure.receipt - 1]?.id ?? '') + 1;
    return number > 0 ? { ...failure, receipt: number } : null;
  }
  if (!fields) return failure;
  const isUnchanged =
    isSame(saved, { ...saved, ...fields, className: saved.className }) &&
    isSame(idsOf(receipts), idsOf(saved.receipts));
  return isUnchanged ? failure : null;
}
