import { sql } from 'drizzle-orm';
import type { SQLiteSelect } from 'drizzle-orm/sqlite-core';

import { expectRow, type Tx } from './database';

/** A long result, brought from SQLite's thread as one JSON text, since each cell costs a call. */
export async function inOnePiece<Query extends SQLiteSelect>(
  tx: Tx,
  query: Query,
): Promise<Query['_']['result']> {
  const cells = sql.raw(
    Object.keys(query._.selectedFields)
      .map((_, at) => `cell_${at}`)
      .join(),
  );
  // For this aggregate, SQLite keeps the order of the rows that it is given.
  const [found] = await tx.values<[string]>(sql`
    with found (${cells}) as (${query.getSQL()})
    select json_group_array(json_array(${cells})) from found`);
  return query.prepare().mapAllResult(JSON.parse(expectRow(found)[0])) as Query['_']['result'];
}
