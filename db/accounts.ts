import { and, desc, eq } from 'drizzle-orm';

import type { BaseCurrency } from '@/libs/rules/currency';
import type { Defaults } from '@/libs/rules/model';

import { expectRow, type Tx } from './database';
import { accounts, reports } from './schema';

export type Account = typeof accounts.$inferSelect;
type Identity = Pick<Account, 'serverUrl' | 'userId'>;

const NO_DEFAULTS: Defaults = { cardId: null, customerId: null, glValues: {} };

export const baseCurrencyOf = (account: Account): BaseCurrency => ({
  code: account.currency,
  setByServer: account.currencySetByServer,
});

export const findAccount = (
  tx: Tx,
  { serverUrl, userId }: Identity,
): Promise<Account | undefined> =>
  tx
    .select()
    .from(accounts)
    .where(and(eq(accounts.serverUrl, serverUrl), eq(accounts.userId, userId)))
    .get();

export const findLatestAccount = (tx: Tx): Promise<Account | undefined> =>
  tx.select().from(accounts).orderBy(desc(accounts.signedInAt)).limit(1).get();

export const readAccount = async (tx: Tx, accountId: number): Promise<Account> =>
  expectRow(await tx.select().from(accounts).where(eq(accounts.id, accountId)).get());

/** A first sign-in makes the account and its one report. Returns the account's id. */
export async function recordSignIn(
  tx: Tx,
  signIn: Identity & { username: string; serverCurrency: string | null; regionCurrency: string },
  newReportId: string,
): Promise<number> {
  const { serverUrl, userId, username, serverCurrency } = signIn;
  const known = await findAccount(tx, signIn);
  const latest = {
    username,
    signedInAt: Date.now(),
    currency: serverCurrency ?? known?.currency ?? signIn.regionCurrency,
    currencySetByServer: serverCurrency !== null,
  };
  if (known) {
    await updateAccount(tx, known.id, latest);
    return known.id;
  }
  const [created] = await tx
    .insert(accounts)
    .values({ serverUrl, userId, defaults: NO_DEFAULTS, ...latest })
    .returning({ id: accounts.id });
  const accountId = expectRow(created).id;
  await tx.insert(reports).values({ id: newReportId, accountId, createdAt: Date.now() });
  return accountId;
}

export async function updateAccount(
  tx: Tx,
  accountId: number,
  changes: Partial<Account>,
): Promise<void> {
  await tx.update(accounts).set(changes).where(eq(accounts.id, accountId));
}
