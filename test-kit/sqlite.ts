import { readFileSync } from 'node:fs';

import type BetterSqlite from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/libs/device/contracts';
import { filesAt } from '@/scripts/files';

export const readMigrations = (): string[] =>
  filesAt('db/migrations')
    .filter((file) => file.endsWith('.sql'))
    .map((file) => readFileSync(file, 'utf8'));

const statements = new WeakMap<BetterSqlite.Database, Map<string, BetterSqlite.Statement>>();

/** Preparing takes longer than running, and the random trips repeat a few statements endlessly. */
function prepared(sqlite: BetterSqlite.Database, source: string): BetterSqlite.Statement {
  const known = statements.get(sqlite) ?? new Map<string, BetterSqlite.Statement>();
  const statement = known.get(source) ?? sqlite.prepare(source);
  statements.set(sqlite, known.set(source, statement));
  return statement;
}

export function runStatement(
  sqlite: BetterSqlite.Database,
  source: string,
  parameters: SqlValue[],
): SqlValue[][] {
  const statement = prepared(sqlite, source);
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
