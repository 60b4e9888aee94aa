import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { ListName } from '@/libs/rules/lists';
import type { ListPick, NamedPick } from '@/libs/rules/picks';

import type { Tx } from './database';
import { listValues, listVersions } from './list-schema';
import { picks } from './schema';

/** Each pick as `wanted`, beside its list's current `version` and the `listed` value, if any. */
const joinedToLists = (accountId: number, wanted: ListPick[]): SQL => sql`
  (select key, value ->> 'list' as list, value ->> 'code' as code
    from json_each(${JSON.stringify(wanted)})) as wanted
  left join ${listVersions} as version on version.account_id = ${accountId}
    and version.list = wanted.list and version.refreshed_at is not null
  left join ${listValues} as listed on listed.version_id = version.id and listed.code = wanted.code`;

export async function rememberPicks(tx: Tx, accountId: number, wanted: ListPick[]): Promise<void> {
  await tx.run(sql`
    insert or replace into ${picks} (account_id, list, code, label, picked_at)
    select ${accountId}, wanted.list, wanted.code, listed.label, ${Date.now()}
    from ${joinedToLists(accountId, wanted)} where listed.label is not null`);
}

/** A list that has not been fetched makes nothing stale. */
export async function namePicks(
  tx: Tx,
  accountId: number,
  wanted: ListPick[],
): Promise<NamedPick[]> {
  const rows = await tx.values<[ListPick['list'], string, string | null, number]>(sql`
    select wanted.list, wanted.code, coalesce(listed.label, picked.label),
      version.id is not null and listed.code is null
    from ${joinedToLists(accountId, wanted)}
    left join ${picks} as picked on picked.account_id = ${accountId}
      and picked.list = wanted.list and picked.code = wanted.code
    order by wanted.key`);
  return rows.map(([list, code, label, isStale]) => ({ list, code, label, isStale: !!isStale }));
}

/** The codes that were picked last and are still listed, latest first. */
export async function listRecentCodes(
  tx: Tx,
  accountId: number,
  list: ListName,
  most: number,
): Promise<string[]> {
  const recent = await tx
    .select({ list: picks.list, code: picks.code })
    .from(picks)
    .where(and(eq(picks.accountId, accountId), eq(picks.list, list)))
    .orderBy(desc(picks.pickedAt))
    .limit(most);
  return (await namePicks(tx, accountId, recent)).flatMap(({ code, isStale }) =>
    isStale ? [] : code,
  );
}
