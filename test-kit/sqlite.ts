import { readFileSync } from 'node:fs';

import type BetterSqlite from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/libs/device/contracts';
import { filesAt } from '@/scripts/files';

export const readMigrations = (): string[] =>
  filesAt('db/migrations')
    .filter((file) => file.endsWith('.sql'))
    .map((file) => readFileSync(file, 'utf8'));

export function runStatement(
  sqlite: BetterSqlite.Database,
  source: string,
  parameters: SqlValue[],
): SqlValue[][] {
  const statement = sqlite.prepare(source);
  if (statement.reader) return statement.raw().all(parameters) as SqlValue[][];
  statement.run(parameters);
  return [];
}

export function connectionTo(sqlite: BetterSqlite.Database): SqlConnection {
  // Like expo-sqlite, which leaves SQLite's defensive mode off.
  sqlite.unsafeMode(true);
  return {
    execute: async (script) => void sqlite.exec(script),
    query: async (source, parameters) => runStatement(sqlite, source, parameters),
  };
}
