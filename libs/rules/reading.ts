import * as z from 'zod';

import { FILLABLE, type ExpenseForm, type Fillable } from './expense-form';
import { MAX_NOTE_CHARACTERS } from './limits';
import { decimalIn } from './money';
import { boxSchema } from './photo';
import { asTyped, type Region } from './region';

const printedAmount = z.object({ cents: z.int(), photoId: z.string(), box: boxSchema });
const found = z.string().nullable().catch(null);

/** What a new expense's receipts say. It is stored beside the form, and never written into it. */
export const readingSchema = z.object({
  total: printedAmount.nullable().catch(null),
  likelyAmounts: z.array(printedAmount).catch(() => []),
  foreignCurrency: found,
  day: found,
  merchant: found,
  /** The one company card that ends in the receipt's four digits. */
  cardId: found,
  words: z.array(z.string()).catch(() => []),
});

export type DraftReading = z.infer<typeof readingSchema>;
export type PrintedAmount = z.infer<typeof printedAmount>;

export const typedAmountOf = (cents: number, form: ExpenseForm, region: Region): string =>
  asTyped(decimalIn(cents, form.currency), region);

/** The form as it is shown and saved. What the user has not touched follows the receipt. */
export function withReading(
  form: ExpenseForm,
  reading: DraftReading | null,
  region: Region,
): ExpenseForm {
  const { total, day, merchant, cardId = null } = reading ?? {};
  const fills: Record<Fillable, Partial<ExpenseForm>> = {
    amount: { amount: total ? typedAmountOf(total.cents, form, region) : '' },
    date: { date: day ?? form.dateSetOn },
    note: { note: merchant?.slice(0, MAX_NOTE_CHARACTERS) ?? '' },
    payer: { type: cardId === null ? 'regular' : 'companyCard', cardId },
  };
  const untouched = FILLABLE.filter((field) => !form.touched.includes(field));
  return Object.assign({ ...form }, ...untouched.map((field) => fills[field]));
}

export function isReadFromReceipt(
  field: Fillable,
  form: ExpenseForm,
  reading: DraftReading | null,
): boolean {
  const sources = {
    amount: reading?.total,
    date: reading?.day,
    note: reading?.merchant,
    payer: reading?.cardId,
  };
  return !form.touched.includes(field) && !!sources[field];
}

/** A field that the user has changed is theirs from then on. */
export function withChangesTouched(before: ExpenseForm, after: ExpenseForm): ExpenseForm {
  const isChanged: Record<Fillable, boolean> = {
    amount: before.amount !== after.amount,
    date: before.date !== after.date || before.dateSetOn !== after.dateSetOn,
    note: before.note !== after.note,
    payer: before.type !== after.type || before.cardId !== after.cardId,
  };
  return {
    ...after,
    touched: FILLABLE.filter((field) => isChanged[field] || after.touched.includes(field)),
  };
}

export const withTouched = (form: ExpenseForm, field: Fillable): ExpenseForm => ({
  ...form,
  touched: [...new Set([...form.touched, field])],
});
