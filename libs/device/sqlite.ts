import { openDatabaseAsync } from 'expo-sqlite';

import { loggedAs } from '@/libs/log';

import type { SqlConnection, SqlValue } from './contracts';

export async function connectToSqlite(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('expenses.db');
  return {
    execute: (script) => database.execAsync(script),
    async query(source, parameters) {
      const statement = await database.prepareAsync(source);
      try {
        const result = await statement.executeForRawResultAsync(parameters);
        return (await result.getAllAsync()) as SqlValue[][];
      } finally {
        // After a failed statement this fails too, and would hide the real error.
        await statement.finalizeAsync().catch(loggedAs('database.finalize'));
      }
    },
  };
}
