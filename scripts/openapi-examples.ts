import * as z from 'zod';

import * as listItems from '@/libs/ap/list-items';
import * as schemas from '@/libs/ap/schemas';
import { STALE_VALUE_REASON } from '@/libs/rules/failure';
import { demoCompany } from '@/stand-in/company';

const company = demoCompany();

const regular: schemas.ExpenseRequest = {
  id: '3f0c1a52-7d4e-4b8a-9c61-2e5f8a7b9d10',
  type: 'regular',
  date: '2026-03-09',
  classId: 'meals',
  amount: '45.00',
  currency: 'USD',
  quantity: null,
  rate: null,
  note: 'Lunch at the site',
  cardId: null,
  customerId: null,
  glValues: { ENT: '01', CC: '400' },
};

/** Named examples for each body. Those of a list are filed under its item's schema. */
const EXAMPLES = new Map<z.core.$ZodType, Record<string, unknown>>([
  [schemas.loginRequest, { login: { username: 'demo', password: 'demo' } }],
  [
    schemas.loginReply,
    {
      session: {
        userId: 'u-100',
        token: 'an-opaque-token',
        expiresAt: '2026-03-09T17:00:00Z',
        baseCurrency: 'USD',
      },
    },
  ],
  [
    listItems.expenseClassItem,
    { classes: company.classes.filter(({ id }) => ['meals', 'van', 'per-diem'].includes(id)) },
  ],
  [listItems.lookupItem, { costCenters: company.lookups.CC }],
  [listItems.cardItem, { cards: company.cards, none: [] }],
  [listItems.customerItem, { customers: company.customers }],
  [schemas.reportRequest, { report: { tripDescription: 'Denver site visit' } }],
  [schemas.reportReply, { document: { serverDocId: 'ER-1001' } }],
  [
    schemas.expenseRequest,
    {
      regular,
      companyCard: {
        ...regular,
        id: '8b2d6e04-51c7-4f39-a0d8-6c4e1b7f2a95',
        type: 'companyCard',
        cardId: 'card-1',
      },
      rebilled: {
        ...regular,
        id: 'c47a9f13-0e68-4d25-b7a3-91d5e8c2f604',
        type: 'rebilled',
        customerId: 'cust-1',
      },
      mileage: {
        ...regular,
        id: '5e91b7c8-a2f0-4c6d-8e34-7b0a3d9f1c52',
        type: 'mileage',
        classId: 'van',
        amount: '9.43',
        quantity: '13',
        rate: '0.725',
        note: '13 × 0.725, rounded half up',
      },
      perDiem: {
        ...regular,
        id: 'd08f3c6a-9b45-4e17-92c0-4a6e5f1b8d73',
        type: 'perDiem',
        classId: 'per-diem',
        amount: '170.00',
        quantity: '2.5',
        rate: '68.00',
        note: '',
      },
    },
  ],
  [schemas.expenseReply, { stored: { id: regular.id } }],
  [schemas.receiptReply, { stored: { remoteKey: 'photo-1' } }],
  [
    schemas.refusalReply,
    {
      anyRefusal: { reason: 'this account is suspended' },
      staleValue: { reason: STALE_VALUE_REASON },
    },
  ],
]);

/** OpenAPI's `examples` for a body of this schema. */
export function examplesOf(schema: z.ZodType): Record<string, { value: unknown }> {
  const named = EXAMPLES.get(schema instanceof z.ZodArray ? schema.element : schema) ?? {};
  return Object.fromEntries(Object.entries(named).map(([name, value]) => [name, { value }]));
}
