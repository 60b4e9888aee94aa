import * as z from 'zod';

import { addDays, todayIn } from './days';
import { pickGlValues } from './gl-values';
import { CLASS_KINDS, EXPENSE_TYPES, kindOf } from './model';
import type { ClassKind, Day, Defaults, ExpenseClass, ExpenseFields, ExpenseType } from './model';
import { decimalIn } from './money';
import { asTyped, type Region } from './region';

const text = z.string().catch('');
const picked = z.string().nullable().catch(null);
const flag = z.boolean().catch(false);

/** What a receipt can fill in. The payer is the type and the card. */
export const FILLABLE = ['amount', 'date', 'note', 'payer'] as const;
export type Fillable = (typeof FILLABLE)[number];

export const glValuesSchema = z.record(z.string(), z.string()).catch(() => ({}));

/** The fields that mean something else, or nothing, under another kind of expense. */
const kindFields = z.object({
  classId: picked,
  className: text,
  quantity: text,
  /** A saved expense's rate. Null while the form follows its class's current rate. */
  frozenRate: picked,
  currency: text,
  glValues: glValuesSchema,
});

/**
 * An expense as typed: anything may still be empty or wrong. It is stored, so every field has a
 * default for a draft from before it. A field that its type does not use is kept, but not sent.
 */
export const formSchema = kindFields.extend({
  type: z.enum(EXPENSE_TYPES).catch('regular'),
  date: text,
  /** The device's day when the date was set, so that a flight west does not make it "future". */
  dateSetOn: text,
  amount: text,
  note: text,
  paidWithCard: flag,
  /** From then on, `paidWithCard` stays as the user left it. */
  wasRebilled: flag,
  cardId: picked,
  customerId: picked,
  /** What a receipt must leave alone: all of it, but in a new form. */
  touched: z.array(z.enum(FILLABLE)).catch(() => [...FILLABLE]),
  /** What was entered under the kinds that the form has had before. */
  setAside: z.partialRecord(z.enum(CLASS_KINDS), kindFields).catch(() => ({})),
});

export type ExpenseForm = z.infer<typeof formSchema>;

/** What fills a field that a change newly calls for. */
export type Prefill = {
  defaults: Defaults;
  /** Of each kind that has just one. */
  soleClasses: Partial<Record<ClassKind, ExpenseClass>>;
  currency: string;
};

export const needsCard = (form: ExpenseForm): boolean =>
  form.type === 'companyCard' || (form.type === 'rebilled' && form.paidWithCard);

export const needsCustomer = (form: ExpenseForm): boolean => form.type === 'rebilled';

export const rateOf = (form: ExpenseForm, expenseClass: ExpenseClass | undefined): string | null =>
  form.frozenRate ?? expenseClass?.rate ?? null;

export function newForm(day: Day, prefill: Prefill): ExpenseForm {
  const { currency, defaults } = prefill;
  const form = { date: day, dateSetOn: day, currency, glValues: defaults.glValues, touched: [] };
  return withSoleClass(formSchema.parse(form), prefill);
}

export function formOf(expense: ExpenseFields, region: Region): ExpenseForm {
  const { amountCents, quantity, rate, ...same } = expense;
  return formSchema.parse({
    ...same,
    dateSetOn: expense.date,
    amount: quantity === null ? asTyped(decimalIn(amountCents, expense.currency), region) : '',
    quantity: asTyped(quantity ?? '', region),
    frozenRate: rate,
    paidWithCard: expense.type === 'rebilled' && expense.cardId !== null,
  });
}

/** A new expense like this one, a day later but not in the future, at its class's present rate. */
export function repeatOf(
  expense: ExpenseFields,
  region: Region,
  prefill: Prefill,
  expenseClass?: ExpenseClass,
): ExpenseForm {
  const today = todayIn(region);
  const nextDay = addDays(expense.date, 1);
  const form = {
    ...formOf(expense, region),
    date: nextDay < today ? nextDay : today,
    dateSetOn: today,
  };
  return expenseClass ? withClass(form, expenseClass, prefill) : form;
}

export const withClass = (
  form: ExpenseForm,
  expenseClass: ExpenseClass,
  { defaults, currency }: Prefill,
): ExpenseForm => ({
  ...form,
  classId: expenseClass.id,
  className: expenseClass.name,
  frozenRate: null,
  currency: expenseClass.kind === 'monetary' ? form.currency : currency,
  glValues: pickGlValues(expenseClass.variableElements, form.glValues, defaults.glValues),
});

export function withType(form: ExpenseForm, type: ExpenseType, prefill: Prefill): ExpenseForm {
  if (type === form.type) return form;
  const wasRebilled = form.wasRebilled || form.type === 'rebilled';
  const namesCard = form.cardId !== null && form.type !== 'regular';
  const paidWithCard = wasRebilled ? form.paidWithCard : type === 'rebilled' && namesCard;
  const retyped = withPayer({ ...form, type, wasRebilled, paidWithCard }, prefill);
  if (kindOf(type) === kindOf(form.type)) return retyped;

  const setAside = { ...form.setAside, [kindOf(form.type)]: kindFields.parse(form) };
  const earlier = form.setAside[kindOf(type)];
  if (earlier) return { ...retyped, ...earlier, setAside };
  const blank = kindFields.parse({ currency: prefill.currency, glValues: form.glValues });
  return withSoleClass({ ...retyped, ...blank, setAside }, prefill);
}

export const withPaidWithCard = (
  form: ExpenseForm,
  paidWithCard: boolean,
  prefill: Prefill,
): ExpenseForm => withPayer({ ...form, paidWithCard }, prefill);

/** Relabels every amount and rate that the form holds. Nothing is converted. */
export const withCurrency = (form: ExpenseForm, currency: string): ExpenseForm => ({
  ...form,
  currency,
  setAside: Object.fromEntries(
    Object.entries(form.setAside).map(([kind, fields]) => [kind, { ...fields, currency }]),
  ),
});

const withPayer = (form: ExpenseForm, { defaults }: Prefill): ExpenseForm => ({
  ...form,
  cardId: form.cardId ?? (needsCard(form) ? defaults.cardId : null),
  customerId: form.customerId ?? (needsCustomer(form) ? defaults.customerId : null),
});

/** Spares a trip to a picker that would hold one row. */
function withSoleClass(form: ExpenseForm, prefill: Prefill): ExpenseForm {
  const sole = prefill.soleClasses[kindOf(form.type)];
  return sole ? withClass(form, sole, prefill) : form;
}
