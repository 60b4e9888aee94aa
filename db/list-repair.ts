import { getTableName } from 'drizzle-orm';

import type { SqlConnection } from '@/libs/device/contracts';
import { innermost } from '@/libs/log';

import { listBatches, listValues, listVersions } from './list-schema';

export class DamagedListError extends Error {
  constructor() {
    super('A cached list value cannot be read.');
  }
}

const LIST_TABLES = [listVersions, listBatches, listValues]
  .map((table) => `'${getTableName(table)}'`)
  .join(', ');

// Each platform wraps SQLite's error in its own way, but keeps its words.
const tellsOfDamage = (error: unknown): boolean =>
  /database disk image is malformed|malformed JSON/.test(String(innermost(error)));

async function isSound(connection: SqlConnection, table: string): Promise<boolean> {
  try {
    const [finding] = await connection.query(`pragma integrity_check("${table}")`, []);
    return finding?.[0] === 'ok';
  } catch (error) {
    if (tellsOfDamage(error)) return false;
    throw error;
  }
}

async function areSound(connection: SqlConnection, tableCondition: string): Promise<boolean> {
  const tables = await connection.query(
    `select name from sqlite_schema where type = 'table' and ${tableCondition}`,
    [],
  );
  for (const [table] of tables) if (!(await isSound(connection, String(table)))) return false;
  return true;
}

/** Whether this error comes of damage to the cached lists, in a file that is otherwise sound. */
export async function isListDamage(connection: SqlConnection, error: unknown): Promise<boolean> {
  const isUnreadableValue = innermost(error) instanceof DamagedListError;
  if (!isUnreadableValue && !tellsOfDamage(error)) return false;
  if (!(await areSound(connection, `name not in (${LIST_TABLES})`))) return false;
  if (isUnreadableValue || !(await areSound(connection, `name in (${LIST_TABLES})`))) return true;
  const brokenJson = 'select 1 from list_values where not json_valid(expense_class) limit 1';
  return (await connection.query(brokenJson, [])).length > 0;
}

/**
 * Run in a transaction. `drop table` would have to walk the damaged pages, so the tables are struck
 * from the schema instead. Their pages are lost to the file until a vacuum.
 */
export async function rebuildListTables(connection: SqlConnection): Promise<void> {
  const ofLists = `from sqlite_schema where tbl_name in (${LIST_TABLES})`;
  const definitions = await connection.query(
    `select sql ${ofLists} and sql is not null order by type <> 'table'`,
    [],
  );
  try {
    await connection.execute(`pragma writable_schema = on; delete ${ofLists}`);
  } finally {
    await connection.execute('pragma writable_schema = reset');
  }
  for (const [definition] of definitions) await connection.execute(String(definition));
}
