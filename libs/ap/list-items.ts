import * as z from 'zod';

import { elementsOfMask, type ListName, type ListValue } from '@/libs/rules/lists';
import { CLASS_KINDS } from '@/libs/rules/model';
import { normaliseRate } from '@/libs/rules/money';

// The OpenAPI document leaves out `preprocess` and `catch`, and so stays strict.

const LONGEST_TEXT = 2_000;
const BOOLEANS = new Map([
  ['true', true],
  ['1', true],
  ['false', false],
  ['0', false],
]);

const isShowable = (text: string): boolean => text.length <= LONGEST_TEXT && text.trim() !== '';
// z.int() refuses a number whose digits JSON may not have kept.
const identifier = z
  .union([z.string().min(1), z.int()])
  .transform(String)
  .refine(isShowable);
const wording = z.union([z.string(), z.number()]).transform(String).refine(isShowable);

const spellingOf = (value: unknown): string =>
  typeof value === 'object'
    ? ''
    : String(value)
        .toLowerCase()
        .replace(/[\s_]|\b-\b/g, '');
const kind = z.preprocess(
  (value) => CLASS_KINDS.find((each) => each.toLowerCase() === spellingOf(value)),
  z.enum(CLASS_KINDS),
);
const flag = z.preprocess((value) => BOOLEANS.get(spellingOf(value)), z.boolean());

// A comma or a currency sign could mean another number, so such a rate is no rate.
const rateText = z
  .string()
  .trim()
  .regex(/^(\d+(\.\d+)?|\.\d+)([eE][+-]?\d{1,2})?$/);
const rate = z.union([rateText, z.number().nonnegative()]).transform(normaliseRate);

/** A field that cannot be read counts as absent. */
const optional = <Field extends z.ZodType>(
  field: Field,
): z.ZodCatch<z.ZodOptional<z.ZodNullable<Field>>> => field.nullish().catch(undefined);

export const expenseClassItem = z
  .object({
    id: identifier,
    name: wording,
    glMask: optional(wording).describe('For example 6100-{ENT}-{CC}.'),
    variableElements: optional(z.array(identifier)).describe("Without it, the mask's elements."),
    kind,
    rate: optional(rate),
    reimbursableDefault: optional(flag),
    requiresReceipt: optional(flag),
  })
  .transform((item) => ({
    ...item,
    glMask: item.glMask ?? '',
    variableElements: [...new Set(item.variableElements ?? elementsOfMask(item.glMask ?? ''))],
    rate: item.rate ?? null,
    reimbursableDefault: item.reimbursableDefault ?? true,
    requiresReceipt: item.requiresReceipt ?? false,
  }));
export const lookupItem = z.object({ code: identifier, label: wording });
export const cardItem = z.object({ id: identifier, label: wording, last4: optional(wording) });
export const customerItem = z.object({ id: identifier, name: wording });

const plain = (code: string, label: string): ListValue => ({ code, label, expenseClass: null });
// A value without a label is still known by its code.
const lookupValue = lookupItem
  .extend({ label: optional(wording) })
  .transform(({ code, label }) => plain(code, label ?? code));
const NAMED_LISTS: Partial<Record<ListName, z.ZodType<ListValue>>> = {
  'expense-classes': expenseClassItem.transform((item) => ({
    ...plain(item.id, item.name),
    expenseClass: item,
  })),
  cards: cardItem.transform(({ id, label, last4 }) =>
    plain(id, last4 ? `${label} •••• ${last4.padStart(4, '0')}` : label),
  ),
  customers: customerItem.transform(({ id, name }) => plain(id, name)),
};

/** Reads one item of this list. */
export const valueSchemaOf = (list: ListName): z.ZodType<ListValue> =>
  NAMED_LISTS[list] ?? lookupValue;
