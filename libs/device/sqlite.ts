import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import { Platform } from 'react-native';

import { loggedAs } from '@/libs/log';

import type { SqlConnection, SqlValue } from './contracts';

export const MOST_KEPT_STATEMENTS = 150;

// After a failed run this fails too, and would hide the real error.
const finalize = (statement: SQLiteStatement): Promise<unknown> =>
  statement.finalizeAsync().catch(loggedAs('database.finalize'));

export async function connectToSqlite(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('expenses.db');
  // One tab has the file to itself, so a read need not ask the browser whether it has changed.
  if (Platform.OS === 'web') await database.execAsync('pragma locking_mode = exclusive');
  // Preparing and finalizing each cost a trip to SQLite's thread. The least recently used is first.
  const idle = new Map<string, SQLiteStatement>();

  function take(source: string): SQLiteStatement | undefined {
    const statement = idle.get(source);
    idle.delete(source);
    return statement;
  }

  async function keep(source: string, statement: SQLiteStatement): Promise<void> {
    const [oldest = ''] = idle.keys();
    const spare = take(source) ?? (idle.size >= MOST_KEPT_STATEMENTS && take(oldest));
    idle.set(source, statement);
    if (spare) await finalize(spare);
  }

  return {
    execute: (script) => database.execAsync(script),
    async query(source, parameters) {
      const statement = take(source) ?? (await database.prepareAsync(source));
      try {
        const result = await statement.executeForRawResultAsync(parameters);
        // Run to its end, it holds no lock.
        const rows = await result.getAllAsync();
        await keep(source, statement);
        return rows as SqlValue[][];
      } catch (error) {
        await finalize(statement);
        throw error;
      }
    },
  };
}
