import * as z from 'zod';

import { MAX_DESCRIPTION_CHARACTERS, MAX_NOTE_CHARACTERS } from '@/libs/rules/limits';
import { EXPENSE_TYPES } from '@/libs/rules/model';
import { characterCount } from '@/libs/rules/text';

// z.int() refuses a number too large for JSON to have kept its digits.
const identifier = z.union([z.string().min(1), z.int()]).transform(String);
const wording = z.union([z.string(), z.number()]).transform(String);
const decimal = z.string().regex(/^\d+(\.\d+)?$/);
const textUpTo = (maxLength: number): z.ZodString =>
  z
    .string()
    .refine((text) => characterCount(text) <= maxLength, `At most ${maxLength} characters`)
    .meta({ maxLength });

export const loginRequest = z.strictObject({ username: z.string(), password: z.string() });

export const loginReply = z.object({
  userId: identifier,
  token: z.string().min(1),
  expiresAt: wording.nullish().catch(undefined),
  baseCurrency: z
    .string()
    .trim()
    .regex(/^[A-Za-z]{3}$/)
    .toUpperCase()
    .nullish()
    .catch(undefined)
    .describe('ISO 4217. Without it, the employee sets the currency.'),
});

export const reportRequest = z.strictObject({
  tripDescription: textUpTo(MAX_DESCRIPTION_CHARACTERS).min(1),
});
export const reportReply = z.object({ serverDocId: identifier });

export const expenseRequest = z.strictObject({
  id: z.uuid().describe('The idempotency key.'),
  type: z.enum(EXPENSE_TYPES),
  date: z.iso.date(),
  classId: z.string(),
  amount: z.string().regex(/^\d{1,6}\.\d{2}$/),
  currency: z.string().regex(/^[A-Z]{3}$/),
  quantity: decimal.nullable().describe('Distance or days. Null for monetary types.'),
  rate: decimal.nullable().describe('Frozen when the expense was saved. Null for monetary types.'),
  note: textUpTo(MAX_NOTE_CHARACTERS),
  cardId: z.string().nullable().describe('Set only when a company card paid.'),
  customerId: z.string().nullable().describe('Set only when re-billed.'),
  glValues: z.record(z.string(), z.string()).describe('Exactly the elements of the class.'),
});
export const expenseReply = z.object({ id: identifier });

export const receiptReply = z.object({ remoteKey: identifier });
export const refusalReply = z.object({ reason: z.string().trim().min(1) });

export type LoginReply = z.output<typeof loginReply>;
export type ExpenseRequest = z.output<typeof expenseRequest>;
