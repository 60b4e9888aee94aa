import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';

import type { Day, Delivery } from '@/libs/rules/model';

import type { Tx } from './database';
import type { StoredReport } from './reports';
import { deliveries } from './schema';

const { accountId: owner, ...columns } = getTableColumns(deliveries);

export const listDeliveries = (tx: Tx, accountId: number): Promise<Delivery[]> =>
  tx.select(columns).from(deliveries).where(eq(owner, accountId));

/** Counts one wiped expense. Only the latest report's deliveries are kept. */
export async function countDelivery(
  tx: Tx,
  { accountId, id: reportId }: StoredReport,
  serverDocId: string | null,
  day: Day,
): Promise<void> {
  const isOwn = eq(owner, accountId);
  await tx.delete(deliveries).where(and(isOwn, ne(deliveries.reportId, reportId)));
  const counted = await tx
    .update(deliveries)
    .set({ day, count: sql`${deliveries.count} + 1` })
    .where(and(isOwn, sql`${deliveries.serverDocId} is ${serverDocId}`))
    .returning({ day: deliveries.day });
  if (counted.length === 0) {
    await tx.insert(deliveries).values({ accountId, reportId, serverDocId, day, count: 1 });
  }
}
