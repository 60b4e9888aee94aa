import { createHash } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import BetterSqlite from 'better-sqlite3';

import { openDatabase } from '@/db/database';
import { searchList } from '@/db/lists';
import { scratchFolder } from '@/test-kit/disk-folder';
import { connectionTo, readMigrations } from '@/test-kit/sqlite';

import { createListRefresher } from '../refresh';

export const JOBS = 'lookups/JOB';
export const CLASSES = 'expense-classes';

export const numbered = (count, label = 'Job') =>
  Array.from({ length: count }, (_, code) => ({ code, label: `${label} ${code}` }));
export const classNamed = (id, fields = {}) => ({ id, name: id, kind: 'monetary', ...fields });

const digestOf = async (text) => createHash('sha256').update(text).digest('hex');
const rigs = [];

/** A copy of what 1.0.0 stored, with two accounts and their lists. */
export function storedFile() {
  const file = join(scratchFolder(), 'expenses.db');
  copyFileSync('db/__tests__/stored/1.0.0/device/expenses.db', file);
  return file;
}

/** A database and a server, until the test ends. A reply is items, text or a request handler. */
export async function startRig({ file = storedFile(), wrap = (connection) => connection } = {}) {
  const replies = {};
  const requests = [];
  const server = createServer((request, response) => {
    const list = request.url.slice(1);
    requests.push({ list, headers: request.headers });
    const reply = replies[list] ?? [];
    if (typeof reply === 'function') reply(response, request);
    else response.end(typeof reply === 'string' ? reply : JSON.stringify(reply));
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const session = {
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    token: 'secret-token',
    accountId: 1,
  };

  const sqlite = new BetterSqlite(file);
  sqlite.pragma('synchronous = off');
  rigs.push({ server, sqlite });
  const onListsRebuilt = jest.fn();
  const connection = wrap(connectionTo(sqlite));
  const database = await openDatabase(connection, readMigrations(), { onListsRebuilt });
  const refresher = createListRefresher({ database, digestOf });

  const read = (query, ...rest) => database.read((tx) => query(tx, session.accountId, ...rest));
  const refresh = (list, options) => refresher(session, list, options);
  return {
    ...{ replies, requests, session, sqlite, database, onListsRebuilt, read, refresh },
    load(list, reply, options) {
      replies[list] = reply;
      return refresh(list, options);
    },
    /** The codes of every page. */
    async search(list, typed = '', kind) {
      const codes = [];
      let cursor;
      do {
        const page = await read(searchList, { list, typed, kind, cursor });
        codes.push(...page.values.map(({ code }) => code));
        cursor = page.nextCursor;
      } while (cursor);
      return codes;
    },
    countOf: (table) => sqlite.prepare(`select count(*) from ${table}`).pluck().get(),
  };
}

export async function until(isSo) {
  while (!isSo()) await new Promise((resolve) => setTimeout(resolve, 2));
}

afterEach(() => {
  for (const { server, sqlite } of rigs.splice(0)) {
    server.closeAllConnections();
    server.close();
    sqlite.close();
  }
});
