import { isCurrencyCode, type BaseCurrency } from './currency';
import { formatDay } from './days';
import { checkExpense } from './expense-check';
import { formOf } from './expense-form';
import { MAX_DESCRIPTION_CHARACTERS } from './limits';
import { isLocked, type ExpenseClass, type ExpenseWithReceipts } from './model';
import type { Region } from './region';
import { characterCount } from './text';

export type Blocker =
  | { cause: 'draft'; expenseId: string }
  | { cause: 'description' | 'empty' | 'currency'; message: string }
  | { cause: 'expense'; message: string; expenseId: string };

export function overlongDescriptionError(tripDescription: string): string | undefined {
  const length = characterCount(tripDescription.trim());
  return length > MAX_DESCRIPTION_CHARACTERS
    ? `The trip description can have at most ${MAX_DESCRIPTION_CHARACTERS} characters. It has ${length}.`
    : undefined;
}

/** The first thing that keeps a report from being uploaded, if any. */
export function findBlocker(report: {
  tripDescription: string;
  expenses: ExpenseWithReceipts[];
  classes: Map<string, ExpenseClass | undefined>;
  baseCurrency: BaseCurrency;
  mayChangeCurrency: boolean;
  region: Region;
}): Blocker | null {
  const { baseCurrency, region } = report;
  const descriptionError =
    report.tripDescription.trim() === ''
      ? 'Enter a trip description before you upload.'
      : overlongDescriptionError(report.tripDescription);
  if (descriptionError) return { cause: 'description', message: descriptionError };
  if (report.expenses.length === 0) {
    return { cause: 'empty', message: 'There is nothing to upload. Add an expense first.' };
  }
  if (report.mayChangeCurrency && !isCurrencyCode(baseCurrency.code)) {
    const message = `${baseCurrency.code} is not a currency code. Correct it in Defaults.`;
    return { cause: 'currency', message };
  }

  // A locked expense cannot be corrected, so it is not judged again.
  for (const expense of report.expenses.filter((candidate) => !isLocked(candidate))) {
    const { errors } = checkExpense(formOf(expense, region), {
      expenseClass: report.classes.get(expense.classId),
      receiptCount: expense.receipts.length,
      baseCurrency,
      region,
    });
    const [error] = Object.values(errors);
    if (error) {
      const message = `${expense.className}, ${formatDay(expense.date, region)}: ${error}`;
      return { cause: 'expense', message, expenseId: expense.id };
    }
  }
  return null;
}
