import type { Failure } from './failure';
import type { Box } from './photo';

export const EXPENSE_TYPES = ['regular', 'companyCard', 'rebilled', 'mileage', 'perDiem'] as const;
export const CLASS_KINDS = ['monetary', 'mileage', 'perDiem'] as const;
export const UPLOAD_STATUSES = ['pending', 'uploaded', 'failed'] as const;
export const SERVER_COPIES = ['none', 'maybe', 'stored'] as const;

export type ExpenseType = (typeof EXPENSE_TYPES)[number];
export type ClassKind = (typeof CLASS_KINDS)[number];
export type ServerCopy = (typeof SERVER_COPIES)[number];

/** A calendar day, `yyyy-MM-dd`. */
export type Day = string;
/** Element code to the code picked for it. */
export type GlValues = Record<string, string>;

export type ExpenseClass = {
  id: string;
  name: string;
  glMask: string;
  variableElements: string[];
  kind: ClassKind;
  rate: string | null;
  reimbursableDefault: boolean;
  requiresReceipt: boolean;
};

export type Defaults = { cardId: string | null; customerId: string | null; glValues: GlValues };

export type Report = { id: string; tripDescription: string; serverDocId: string | null };

/** All that is kept of wiped expenses: how many went into which document, and when. */
export type Delivery = {
  reportId: string;
  /** Null when the server's answers did not show which one. */
  serverDocId: string | null;
  day: Day | null;
  /** Null for a document that was begun before they were counted. */
  count: number | null;
};

export type ExpenseFields = {
  type: ExpenseType;
  date: Day;
  classId: string;
  className: string;
  amountCents: number;
  currency: string;
  quantity: string | null;
  rate: string | null;
  note: string;
  cardId: string | null;
  customerId: string | null;
  glValues: GlValues;
};

export type Expense = ExpenseFields & {
  id: string;
  uploadStatus: (typeof UPLOAD_STATUSES)[number];
  failure: Failure | null;
  serverCopy: ServerCopy;
  /** The one document that can hold its server copy. Null when it could be one of several. */
  serverDocId: string | null;
};

export type Receipt = {
  id: string;
  fileName: string;
  width: number;
  height: number;
  sizeBytes: number;
  /** Of the file's bytes. Null for a photo that 1.0.0 took. */
  digest: string | null;
  /** It was sent, and not clearly refused. */
  sendTried: boolean;
  remoteKey: string | null;
  /** Null for a receipt from before the scanner. */
  photoId: string | null;
  /** Where the scanner cut it from its photo. */
  part: Box | null;
};

export type ExpenseWithReceipts = Expense & { receipts: Receipt[] };

/** What a row of the report shows. */
export type ExpenseSummary = Expense & { receiptCount: number };

export const TYPE_LABELS: Record<ExpenseType, string> = {
  regular: 'Regular',
  companyCard: 'Company card',
  rebilled: 'Re-billed',
  mileage: 'Mileage',
  perDiem: 'Per diem',
};

export const kindOf = (type: ExpenseType): ClassKind =>
  type === 'mileage' || type === 'perDiem' ? type : 'monetary';

/** The server would keep its old values and ignore an edit. */
export const isLocked = (expense: Pick<Expense, 'serverCopy'>): boolean =>
  expense.serverCopy !== 'none';

export const canRotate = (receipt: Receipt): boolean => !receipt.sendTried;
export const canRemove = (receipt: Receipt): boolean => receipt.remoteKey === null;
