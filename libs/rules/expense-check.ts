import { decimalsOf, otherCurrencyMessage, stripCurrencyMarks, tidyCurrencyCode } from './currency';
import type { BaseCurrency } from './currency';
import { isDay, todayIn } from './days';
import { needsCard, needsCustomer, rateOf, type ExpenseForm } from './expense-form';
import { elementsInUse, pickGlValues } from './gl-values';
import { MAX_AMOUNT_CENTS, MAX_DAYS, MAX_DISTANCE, MAX_NOTE_CHARACTERS } from './limits';
import { kindOf, type ExpenseClass, type ExpenseFields } from './model';
import { centsAtRate, formatAmount, hundredthsToQuantity } from './money';
import type { Checked } from './refusal';
import { formatDecimal, type Region } from './region';
import { characterCount } from './text';
import { isNegative, parseHundredths } from './typed-number';

export type FieldName =
  | 'receipts'
  | 'amount'
  | 'currency'
  | 'quantity'
  | 'date'
  | 'class'
  | 'card'
  | 'customer'
  | 'note'
  | `element:${string}`;
export type FieldErrors = Partial<Record<FieldName, string>>;

export type CheckContext = {
  /** Undefined when the class is no longer listed. The server is the judge of that. */
  expenseClass: ExpenseClass | undefined;
  baseCurrency: BaseCurrency;
  receiptCount: number;
  region: Region;
};

export const RECEIPT_REQUIRED = 'This expense class requires a receipt. Add a photo.';
const NO_REFUNDS =
  'It must be greater than 0. A refund cannot be entered: lower the expense that it belongs to, or tell your AP team.';

/** The one judge of an expense, for Save and for Upload. `fields` is null when there are errors. */
export function checkExpense(
  form: ExpenseForm,
  context: CheckContext,
): { fields: ExpenseFields | null; errors: FieldErrors } {
  const { expenseClass, baseCurrency, region } = context;
  const monetary = kindOf(form.type) === 'monetary';
  const elements = elementsInUse(expenseClass, form.glValues);
  const glValues = pickGlValues(elements, form.glValues);
  const rate = monetary ? null : rateOf(form, expenseClass);
  const quantity = monetary ? null : checkQuantity(form, region);
  const amount = checkAmount(form, rate, baseCurrency, region);
  const errors: FieldErrors = {};

  if (expenseClass?.requiresReceipt && context.receiptCount === 0) {
    errors.receipts = RECEIPT_REQUIRED;
  }
  if (quantity?.error) errors.quantity = quantity.error;
  if (amount?.error) errors[monetary ? 'amount' : 'quantity'] = amount.error;
  if (tidyCurrencyCode(form.currency) !== baseCurrency.code) {
    if (monetary) errors.currency = otherCurrencyMessage(baseCurrency);
    else errors.class = `This rate is not in ${baseCurrency.code}. Pick the class again.`;
  }

  if (!isDay(form.date)) errors.date = 'Enter the date.';
  else if (form.date > form.dateSetOn && form.date > todayIn(region)) {
    errors.date = 'The date cannot be in the future.';
  }

  if (form.classId === null) errors.class = 'Pick an expense class.';
  else if (expenseClass && expenseClass.kind !== kindOf(form.type)) {
    errors.class = 'This class no longer fits this type of expense. Pick another.';
  } else if (!monetary && rate === null) {
    errors.class = 'This class has no rate. Pick another, or ask your AP team.';
  }

  if (needsCard(form) && form.cardId === null) errors.card = 'Pick the card that paid.';
  if (needsCustomer(form) && form.customerId === null) {
    errors.customer = 'Pick the customer to bill.';
  }
  for (const element of elements) {
    if (!Object.hasOwn(glValues, element)) {
      errors[`element:${element}`] = `Pick a value for ${element}.`;
    }
  }
  if (characterCount(form.note) > MAX_NOTE_CHARACTERS) {
    errors.note = `The note can have at most ${MAX_NOTE_CHARACTERS} characters. It has ${characterCount(form.note)}.`;
  }

  if (Object.keys(errors).length > 0 || !amount?.value || form.classId === null) {
    return { fields: null, errors };
  }
  const fields: ExpenseFields = {
    type: form.type,
    date: form.date,
    classId: form.classId,
    className: expenseClass?.name ?? form.className,
    amountCents: amount.value,
    currency: baseCurrency.code,
    quantity: quantity?.value ?? null,
    rate,
    note: form.note,
    cardId: needsCard(form) ? form.cardId : null,
    customerId: needsCustomer(form) ? form.customerId : null,
    glValues,
  };
  return { fields, errors };
}

/** What the form comes to so far, or null. */
export function centsSoFar(
  form: ExpenseForm,
  { expenseClass, baseCurrency, region }: Omit<CheckContext, 'receiptCount'>,
): number | null {
  return checkAmount(form, rateOf(form, expenseClass), baseCurrency, region)?.value ?? null;
}

const checkAmount = (
  form: ExpenseForm,
  rate: string | null,
  currency: BaseCurrency,
  region: Region,
): Checked<number> | null =>
  kindOf(form.type) === 'monetary'
    ? checkTypedAmount(form.amount, currency, region)
    : computeAmount(form, rate, region);

/** Quantity × rate in cents, or null while either is missing. */
export function computeAmount(
  form: ExpenseForm,
  rate: string | null,
  region: Region,
): Checked<number> | null {
  const quantity = checkQuantity(form, region).value;
  if (quantity === undefined || rate === null) return null;
  const value = centsAtRate(quantity, rate);
  if (value > 0 && value <= MAX_AMOUNT_CENTS) return { value };

  const shown = (cents: number): string => formatAmount(cents, form.currency, region);
  const sum = `${formatDecimal(quantity, region)} × ${formatDecimal(rate, region)} is ${shown(value)}`;
  return value > 0
    ? { error: `${sum}, over the amount limit of ${shown(MAX_AMOUNT_CENTS)}.` }
    : { error: `${sum}. The amount must be greater than 0.` };
}

function checkTypedAmount(typed: string, currency: BaseCurrency, region: Region): Checked<number> {
  if (typed.trim() === '') return { error: 'Enter the amount.' };
  const bare = stripCurrencyMarks(typed, currency);
  if (bare.error !== undefined) return bare;
  if (isNegative(bare.value)) return { error: NO_REFUNDS };
  const cents = parseHundredths(bare.value, { region, decimals: decimalsOf(currency.code) });
  return cents.value && cents.value > MAX_AMOUNT_CENTS
    ? {
        error: `The amount can be at most ${formatAmount(MAX_AMOUNT_CENTS, currency.code, region)}.`,
      }
    : cents;
}

function checkQuantity({ type, quantity }: ExpenseForm, region: Region): Checked<string> {
  const [name, limit] =
    type === 'mileage' ? ['distance', MAX_DISTANCE] : ['number of days', MAX_DAYS];
  if (quantity.trim() === '') return { error: `Enter the ${name}.` };
  const hundredths = parseHundredths(quantity, { region, decimals: 2 });
  if (hundredths.error !== undefined) return hundredths;
  return hundredths.value > limit * 100
    ? { error: `The ${name} can be at most ${formatDecimal(limit, region)}.` }
    : { value: hundredthsToQuantity(hundredths.value) };
}
