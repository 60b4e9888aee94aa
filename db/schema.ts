import { sql, type SQL } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
  type SQLiteColumn,
} from 'drizzle-orm/sqlite-core';
import * as z from 'zod';

import { formSchema, glValuesSchema } from '@/libs/rules/expense-form';
import { failureSchema } from '@/libs/rules/failure';
import { MAX_AMOUNT_CENTS, MAX_RECEIPT_BYTES, MAX_RECEIPTS } from '@/libs/rules/limits';
import type { ListName } from '@/libs/rules/lists';
import { EXPENSE_TYPES, SERVER_COPIES, UPLOAD_STATUSES } from '@/libs/rules/model';
import { boxSchema } from '@/libs/rules/photo';
import { readingSchema } from '@/libs/rules/reading';

import { storedJson } from './stored-json';

const picked = z.string().nullable().catch(null);
const defaultsSchema = z.object({ cardId: picked, customerId: picked, glValues: glValuesSchema });

const fromOneTo = (column: SQLiteColumn, limit: number): SQL =>
  sql`${column} between 1 and ${sql.raw(String(limit))}`;

export const accounts = sqliteTable(
  'accounts',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    serverUrl: text('server_url').notNull(),
    userId: text('user_id').notNull(),
    username: text('username').notNull(),
    signedInAt: integer('signed_in_at').notNull(),
    currency: text('currency').notNull(),
    currencySetByServer: integer('currency_set_by_server', { mode: 'boolean' }).notNull(),
    defaults: storedJson('defaults', defaultsSchema).notNull(),
  },
  (table) => [uniqueIndex('accounts_identity').on(table.serverUrl, table.userId)],
);

export const reports = sqliteTable('reports', {
  id: text('id').primaryKey(),
  accountId: integer('account_id')
    .notNull()
    .unique()
    .references(() => accounts.id),
  tripDescription: text('trip_description').notNull().default(''),
  /** What the server may have filed under this report's id. */
  sentDescription: text('sent_description'),
  createdAt: integer('created_at').notNull(),
  serverDocId: text('server_doc_id'),
});

export const expenses = sqliteTable(
  'expenses',
  {
    id: text('id').primaryKey(),
    reportId: text('report_id')
      .notNull()
      .references(() => reports.id, { onUpdate: 'cascade' }),
    position: integer('position').notNull(),
    type: text('type', { enum: EXPENSE_TYPES }).notNull(),
    date: text('date').notNull(),
    classId: text('class_id').notNull(),
    className: text('class_name').notNull(),
    amountCents: integer('amount_cents').notNull(),
    currency: text('currency').notNull(),
    quantity: text('quantity'),
    rate: text('rate'),
    note: text('note').notNull(),
    cardId: text('card_id'),
    customerId: text('customer_id'),
    glValues: storedJson('gl_values', glValuesSchema).notNull(),
    uploadStatus: text('upload_status', { enum: UPLOAD_STATUSES }).notNull().default('pending'),
    failure: storedJson('upload_error', failureSchema.catch({ code: 'refused' })),
    serverCopy: text('server_copy', { enum: SERVER_COPIES }).notNull().default('none'),
    serverDocId: text('server_doc_id'),
  },
  (table) => [
    uniqueIndex('expenses_order').on(table.reportId, table.position),
    check('expenses_amount', fromOneTo(table.amountCents, MAX_AMOUNT_CENTS)),
    check(
      'expenses_uploaded_only_when_stored',
      sql`${table.uploadStatus} <> 'uploaded' or ${table.serverCopy} = 'stored'`,
    ),
  ],
);

export const deliveries = sqliteTable('deliveries', {
  accountId: integer('account_id')
    .notNull()
    .references(() => accounts.id),
  reportId: text('report_id').notNull(),
  serverDocId: text('server_doc_id'),
  day: text('day'),
  count: integer('count'),
});

export const drafts = sqliteTable('drafts', {
  /** A new expense has its id from the start, so that saving twice makes one expense. */
  expenseId: text('expense_id').primaryKey(),
  accountId: integer('account_id')
    .notNull()
    .references(() => accounts.id),
  form: storedJson('form', formSchema).notNull(),
  openedForm: storedJson('opened_form', formSchema).notNull(),
  isUnfinished: integer('is_unfinished', { mode: 'boolean' }).notNull().default(false),
  reading: storedJson('reading', readingSchema),
});

// The type is left to Drizzle, which derives the row's shape from it.
const receiptTable = (name: string, owner: () => SQLiteColumn) =>
  sqliteTable(
    name,
    {
      id: text('id').primaryKey(),
      expenseId: text('expense_id').notNull().references(owner, { onDelete: 'cascade' }),
      position: integer('position').notNull(),
      fileName: text('file_name').notNull().unique(),
      width: integer('width').notNull(),
      height: integer('height').notNull(),
      sizeBytes: integer('size_bytes').notNull(),
      sendTried: integer('send_tried', { mode: 'boolean' }).notNull(),
      remoteKey: text('remote_key'),
      digest: text('digest'),
      photoId: text('photo_id'),
      part: storedJson('part', boxSchema.nullable().catch(null)),
    },
    (table) => [
      // Unique positions from 1 to 10 leave no room for an eleventh receipt.
      uniqueIndex(`${name}_order`).on(table.expenseId, table.position),
      check(`${name}_count`, fromOneTo(table.position, MAX_RECEIPTS)),
      check(`${name}_size`, fromOneTo(table.sizeBytes, MAX_RECEIPT_BYTES)),
    ],
  );

export const receipts = receiptTable('receipts', () => expenses.id);
export const draftReceipts = receiptTable('draft_receipts', () => drafts.expenseId);

const scanSchema = z.object({
  /** It outlasts the lines, for an expense that was saved before it or the company's cards were in. */
  cardLastFour: z.string().optional().catch(undefined),
  hasCrop: z.boolean().catch(false),
  isLegible: z.boolean().catch(true),
  lines: z
    .array(
      z.object({
        text: z.string(),
        confidence: z.number(),
        box: boxSchema,
        slope: z.number().optional(),
      }),
    )
    .catch(() => []),
});
const wholeSchema = z
  .object({ width: z.int(), height: z.int(), sizeBytes: z.int() })
  .nullable()
  .catch(null);

/** A photo lasts as long as a receipt of its expense, saved or in a draft, comes from it. */
export const photos = sqliteTable(
  'photos',
  {
    id: text('id').primaryKey(),
    accountId: integer('account_id')
      .notNull()
      .references(() => accounts.id),
    expenseId: text('expense_id').notNull(),
    fingerprint: text('fingerprint').notNull(),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    /** The full-size picture, until the scanner is done with it. Its file may lag behind. */
    sourceFile: text('source_file'),
    /** The uncropped receipt, until the scanner is done and the draft has closed. */
    wholeFile: text('whole_file'),
    whole: storedJson('whole', wholeSchema),
    scan: storedJson('scan', scanSchema),
    /** Counted before each scan, so that a photo that kills the app is given up on. */
    tries: integer('tries').notNull().default(0),
  },
  (table) => [index('photos_expense').on(table.expenseId)],
);

/** The files that this database has named. No other file is ever removed unasked. */
export const knownFiles = sqliteTable('known_files', { fileName: text('file_name').primaryKey() });

/** The name of each picked value, for when it has left its list. */
export const picks = sqliteTable(
  'picks',
  {
    accountId: integer('account_id')
      .notNull()
      .references(() => accounts.id),
    list: text('list').$type<ListName>().notNull(),
    code: text('code').notNull(),
    label: text('label').notNull(),
    pickedAt: integer('picked_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.list, table.code] })],
);
