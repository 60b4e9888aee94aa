import { checkExpense, RECEIPT_REQUIRED } from './expense-check';
import type { CheckContext, FieldErrors } from './expense-check';
import type { ExpenseForm } from './expense-form';
import { isLocked, type ExpenseFields, type ExpenseWithReceipts, type Receipt } from './model';

export type Draft = {
  expenseId: string;
  form: ExpenseForm;
  openedForm: ExpenseForm;
  receipts: Receipt[];
  /** Null for a new expense. */
  saved: ExpenseWithReceipts | null;
};

const contentOf = (form: ExpenseForm, receipts: Receipt[]): string =>
  JSON.stringify([{ ...form, dateSetOn: null }, receipts.map(({ id }) => id)]);

export const hasChanges = ({ form, openedForm, receipts, saved }: Draft): boolean =>
  contentOf(form, receipts) !== contentOf(openedForm, saved?.receipts ?? []);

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
