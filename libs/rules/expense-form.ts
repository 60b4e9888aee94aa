import { pickGlValues } from './gl-values';
import { kindOf } from './model';
import type { Day, Defaults, ExpenseClass, ExpenseFields, ExpenseType, GlValues } from './model';
import { centsToDecimal } from './money';

/** An expense as typed: anything may still be empty or wrong. */
export type ExpenseForm = {
  type: ExpenseType;
  date: string;
  /** The device's day when the date was set, so that a flight west does not make it "future". */
  dateSetOn: Day;
  classId: string | null;
  className: string;
  amount: string;
  currency: string;
  quantity: string;
  /** A saved expense's rate. Null while the form follows its class's current rate. */
  frozenRate: string | null;
  note: string;
  paidWithCard: boolean;
  cardId: string | null;
  customerId: string | null;
  glValues: GlValues;
};

/** What fills a field that a change newly calls for. */
export type Prefill = { defaults: Defaults; classes: ExpenseClass[]; currency: string };

export const needsCard = (form: ExpenseForm): boolean =>
  form.type === 'companyCard' || (form.type === 'rebilled' && form.paidWithCard);

export const needsCustomer = (form: ExpenseForm): boolean => form.type === 'rebilled';

export const rateOf = (form: ExpenseForm, expenseClass: ExpenseClass | undefined): string | null =>
  form.frozenRate ?? expenseClass?.rate ?? null;

export function newForm(day: Day, prefill: Prefill): ExpenseForm {
  const form: ExpenseForm = {
    type: 'regular',
    date: day,
    dateSetOn: day,
    classId: null,
    className: '',
    amount: '',
    currency: prefill.currency,
    quantity: '',
    frozenRate: null,
    note: '',
    paidWithCard: false,
    cardId: null,
    customerId: null,
    glValues: prefill.defaults.glValues,
  };
  return withOnlyClass(form, prefill);
}

export const formOf = (expense: ExpenseFields): ExpenseForm => ({
  type: expense.type,
  date: expense.date,
  dateSetOn: expense.date,
  classId: expense.classId,
  className: expense.className,
  amount: expense.quantity === null ? centsToDecimal(expense.amountCents) : '',
  currency: expense.currency,
  quantity: expense.quantity ?? '',
  frozenRate: expense.rate,
  note: expense.note,
  paidWithCard: expense.type === 'rebilled' && expense.cardId !== null,
  cardId: expense.cardId,
  customerId: expense.customerId,
  glValues: expense.glValues,
});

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
  const retyped = withPayer({ ...form, type, paidWithCard: false }, prefill);
  if (kindOf(type) === kindOf(form.type)) return retyped;
  const cleared = { classId: null, className: '', amount: '', quantity: '', frozenRate: null };
  return withOnlyClass({ ...retyped, ...cleared, currency: prefill.currency }, prefill);
}

export const withPaidWithCard = (
  form: ExpenseForm,
  paidWithCard: boolean,
  prefill: Prefill,
): ExpenseForm => withPayer({ ...form, paidWithCard }, prefill);

const withPayer = (form: ExpenseForm, { defaults }: Prefill): ExpenseForm => ({
  ...form,
  cardId: needsCard(form) ? (form.cardId ?? defaults.cardId) : null,
  customerId: needsCustomer(form) ? (form.customerId ?? defaults.customerId) : null,
});

/** Spares a trip to a picker that would hold one row. */
function withOnlyClass(form: ExpenseForm, prefill: Prefill): ExpenseForm {
  const [only, another] = prefill.classes.filter(({ kind }) => kind === kindOf(form.type));
  return only && !another ? withClass(form, only, prefill) : form;
}
