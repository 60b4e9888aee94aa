import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { ListName } from '@/libs/rules/lists';

import { accounts } from './schema';

// These tables are a cache, which a repair may empty. No other table may refer to them.

export const listVersions = sqliteTable('list_versions', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  accountId: integer('account_id')
    .notNull()
    .references(() => accounts.id),
  list: text('list').$type<ListName>().notNull(),
  digest: text('digest').notNull(),
  /** Null while a version is being filled or removed. Readers never see such a version. */
  refreshedAt: integer('refreshed_at'),
  etag: text('etag'),
  /** How many of the server's items could not be read. */
  skippedCount: integer('skipped_count').notNull().default(0),
});

/** A version is written, searched and removed a batch of values at a time. */
export const listBatches = sqliteTable(
  'list_batches',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    versionId: integer('version_id')
      .notNull()
      .references(() => listVersions.id),
    /** Each word of its values, once, so that a search can skip the batch unread. */
    searchText: text('search_text').notNull(),
  },
  (table) => [index('list_batches_version').on(table.versionId)],
);

export const listValues = sqliteTable(
  'list_values',
  {
    /** Rises in the server's order. */
    id: integer('id').primaryKey(),
    versionId: integer('version_id').notNull(),
    batchId: integer('batch_id')
      .notNull()
      .references(() => listBatches.id, { onDelete: 'cascade' }),
    searchLabel: text('search_label').notNull(),
    code: text('code').notNull(),
    label: text('label').notNull(),
    /** JSON. */
    expenseClass: text('expense_class'),
    /** What the picker shows beside the label: an element's code, a class's mask, or nothing. */
    searchCode: text('search_code').notNull().default(''),
  },
  (table) => [
    index('list_values_batch').on(table.batchId),
    uniqueIndex('list_values_code').on(table.versionId, table.code),
    // Led by the batch, so that storing one touches a few pages and not the whole index.
    index('list_values_exact_code').on(table.batchId, table.searchCode),
    index('list_values_exact_label').on(table.batchId, table.searchLabel),
  ],
);
