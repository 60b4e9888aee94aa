import type { CLASS_KINDS } from '@/libs/rules/model';

type ExpenseClass = {
  id: string;
  name: string;
  glMask: string;
  variableElements: string[];
  kind: (typeof CLASS_KINDS)[number];
  rate: string | null;
  reimbursableDefault: boolean;
  requiresReceipt: boolean;
};

export type Company = {
  /** Left out, the server does only what the API requires. */
  baseCurrency?: string;
  users: { userId: string; username: string; password: string }[];
  classes: ExpenseClass[];
  lookups: Record<string, { code: string; label: string }[]>;
  cards: { id: string; label: string; last4?: string | null }[];
  customers: { id: string; name: string }[];
};

const expenseClass = (
  id: string,
  name: string,
  glMask: string,
  rest?: Partial<ExpenseClass>,
): ExpenseClass => ({
  id,
  name,
  glMask,
  variableElements: glMask.match(/(?<=\{)\w+/g) ?? [],
  kind: 'monetary',
  rate: null,
  reimbursableDefault: true,
  requiresReceipt: false,
  ...rest,
});

const values = (...pairs: [string, string][]): Company['lookups'][string] =>
  pairs.map(([code, label]) => ({ code, label }));

/** A new copy each time, so that a test can change it. */
export const demoCompany = (): Company => ({
  baseCurrency: 'USD',
  users: [
    { userId: 'u-100', username: 'demo', password: 'demo' },
    { userId: 'u-200', username: 'colleague', password: 'demo' },
  ],
  classes: [
    expenseClass('meals', 'Meals', '6100-{ENT}-{CC}'),
    expenseClass('lodging', 'Lodging', '6200-{ENT}-{CC}', { requiresReceipt: true }),
    expenseClass('airfare', 'Airfare', '6210-{ENT}-{CC}', { requiresReceipt: true }),
    expenseClass('taxi', 'Taxi and rideshare', '6220-{ENT}-{CC}'),
    expenseClass('materials', 'Job materials', '5400-{ENT}-{JOB}'),
    expenseClass('supplies', 'Office supplies', '6500-01-900'),
    expenseClass('fines', 'Parking fines', '6900-{ENT}', { reimbursableDefault: false }),
    expenseClass('mileage', 'Mileage', '6300-{ENT}-{CC}', { kind: 'mileage', rate: '0.50' }),
    expenseClass('van', 'Van or pickup', '6310-{ENT}-{CC}', { kind: 'mileage', rate: '0.725' }),
    expenseClass('per-diem', 'Daily allowance', '6400-{ENT}-{CC}', {
      kind: 'perDiem',
      rate: '68.00',
    }),
  ],
  lookups: {
    ENT: values(['01', 'United States'], ['02', 'Canada'], ['03', 'México']),
    CC: values(
      ['100', 'Sales'],
      ['200', 'Marketing'],
      ['300', 'Engineering'],
      ['400', 'Field service'],
      ['500', 'Finance'],
    ),
    JOB: values(
      ['4100', 'Denver warehouse fit-out'],
      ['4110', 'Montréal line upgrade'],
      ['4200', 'São Paulo site survey'],
    ),
  },
  cards: [
    { id: 'card-1', label: 'Corporate Visa', last4: '4417' },
    { id: 'card-2', label: 'Fleet card', last4: '0932' },
  ],
  customers: [
    { id: 'cust-1', name: 'Harborline Logistics' },
    { id: 'cust-2', name: 'Prairie Grain Co-op' },
    { id: 'cust-3', name: 'Zürich Präzision AG' },
  ],
});
