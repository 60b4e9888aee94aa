import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '@/libs/device/contracts';
import { innermost, logFault, loggedAs } from '@/libs/log';
import { Refusal } from '@/libs/rules/refusal';

import { isListDamage, rebuildListTables } from './list-repair';

export type Tx = SqliteRemoteDatabase;
type Access = <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>;

/**
 * Work runs in the order asked for. `write` commits all of its work or none. Work that meets damage
 * in the cached lists runs a second time, after they have been emptied.
 */
export type Database = { read: Access; write: Access };

export type DatabaseOptions = {
  /** Every account's lists are gone and need fetching. May be called before the database is open. */
  onListsRebuilt?: () => void;
};

/** `migrations` are SQL scripts in order. SQLite's `user_version` counts those applied. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: string[],
  { onListsRebuilt }: DatabaseOptions = {},
): Promise<Database> {
  async function inTransaction<Result>(work: () => Promise<Result>): Promise<Result> {
    await connection.execute('begin');
    try {
      const result = await work();
      await connection.execute('commit');
      return result;
    } catch (error) {
      await connection.execute('rollback').catch((rollbackError: unknown) => {
        // On a full disk SQLite has already rolled back, and says so with this error.
        if (String(innermost(rollbackError)).includes('no transaction is active')) return;
        logFault('database.rollback', rollbackError);
      });
      throw error;
    }
  }

  async function repairLists(error: unknown): Promise<boolean> {
    if (!(await isListDamage(connection, error))) return false;
    await inTransaction(() => rebuildListTables(connection));
    logFault('database.listsRebuilt', error);
    await connection.execute('vacuum').catch(loggedAs('database.vacuum'));
    return true;
  }

  async function repairing<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      return await work();
    } catch (error) {
      if (!(await repairLists(error).catch(loggedAs('database.repair')))) throw error;
      onListsRebuilt?.();
      return work();
    }
  }

  const applied = Number((await connection.query('pragma user_version', []))[0]?.[0]);
  if (applied > migrations.length) {
    throw new Refusal(
      'Your expenses were saved by a newer version of this app. Update the app to open them.',
    );
  }
  // A truncated journal keeps no wiped data, and is cheaper than a new file for every write.
  await connection.execute(
    'pragma secure_delete = on; pragma journal_mode = truncate; pragma cache_size = -16000',
  );
  if (applied < migrations.length) {
    // Off while migrating: rebuilding a table would otherwise cascade into its receipts.
    await connection.execute('pragma foreign_keys = off');
    const migrate = async (): Promise<void> => {
      for (const script of migrations.slice(applied)) await connection.execute(script);
      await connection.execute(`pragma user_version = ${migrations.length}`);
    };
    await repairing(() => inTransaction(migrate));
  }
  await connection.execute('pragma foreign_keys = on');

  const tx = drizzle(async (statement, parameters: SqlValue[], method) => {
    const rows = await connection.query(statement, parameters);
    // For `get`, Drizzle wants the one row, or undefined.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
  // There is one connection, so work beside a transaction would be rolled back with it.
  const mutex = new Mutex();
  return {
    read: (work) => mutex.runExclusive(() => repairing(() => work(tx))),
    write: (work) => mutex.runExclusive(() => repairing(() => inTransaction(() => work(tx)))),
  };
}

/** For a row that the schema or an earlier step guarantees. */
export function expectRow<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Error('A stored row is missing.');
  return row;
}
