import { and, eq, ne } from 'drizzle-orm';

import type { ExpenseForm, Prefill } from '@/libs/rules/expense-form';
import { elementList, type ListName } from '@/libs/rules/lists';
import type { Defaults, GlValues } from '@/libs/rules/model';
import { Refusal } from '@/libs/rules/refusal';

import { readAccount } from './accounts';
import type { Tx } from './database';
import { findListValue, listClasses } from './lists';
import { requireIdleReport, readReport } from './reports';
import { accounts, drafts, expenses } from './schema';

/** A default that its list no longer holds fills nothing. */
export async function readPrefill(tx: Tx, accountId: number): Promise<Prefill> {
  const { defaults, currency } = await readAccount(tx, accountId);
  const ifListed = async (list: ListName, code: string | null): Promise<string | null> =>
    code !== null && (await findListValue(tx, accountId, list, code)) ? code : null;

  const glValues: GlValues = {};
  for (const [element, code] of Object.entries(defaults.glValues)) {
    if (await ifListed(elementList(element), code)) glValues[element] = code;
  }
  return {
    currency,
    classes: await listClasses(tx, accountId),
    defaults: {
      cardId: await ifListed('cards', defaults.cardId),
      customerId: await ifListed('customers', defaults.customerId),
      glValues,
    },
  };
}

/** Whether the server has, or may have, part of this report. */
export async function isAnythingSent(tx: Tx, accountId: number): Promise<boolean> {
  const report = await readReport(tx, accountId);
  const locked = and(eq(expenses.reportId, report.id), ne(expenses.serverCopy, 'none'));
  return report.serverDocId !== null || (await tx.$count(expenses, locked)) > 0;
}

export async function saveDefaults(
  tx: Tx,
  accountId: number,
  defaults: Defaults,
  currency: string,
): Promise<void> {
  const account = await readAccount(tx, accountId);
  if (currency !== account.currency) {
    if (account.currencySetByServer || (await isAnythingSent(tx, accountId))) {
      throw new Refusal('The currency of this report can no longer be changed.');
    }
    await relabelAmounts(tx, accountId, currency);
  }
  await tx.update(accounts).set({ defaults, currency }).where(eq(accounts.id, accountId));
}

async function relabelAmounts(tx: Tx, accountId: number, currency: string): Promise<void> {
  const report = await requireIdleReport(tx, accountId);
  await tx.update(expenses).set({ currency }).where(eq(expenses.reportId, report.id));

  const ownDraft = eq(drafts.accountId, accountId);
  const draft = await tx.select().from(drafts).where(ownDraft).get();
  if (!draft) return;
  const relabel = (form: ExpenseForm): ExpenseForm => ({ ...form, currency });
  await tx
    .update(drafts)
    .set({ form: relabel(draft.form), openedForm: relabel(draft.openedForm) })
    .where(ownDraft);
}
