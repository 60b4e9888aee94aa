import { baseCurrencyOf, readAccount, updateAccount, type Account } from '@/db/accounts';
import type { Tx } from '@/db/database';
import { listDraftRows, updateDraft } from '@/db/drafts';
import { relabelExpenses } from '@/db/expenses';
import { findSoleClasses } from '@/db/lists';
import { namePicks, rememberPicks } from '@/db/picks';
import { isAnythingSent, readReport } from '@/db/reports';
import { parseCurrencyCode, type BaseCurrency } from '@/libs/rules/currency';
import { withCurrency, type Prefill } from '@/libs/rules/expense-form';
import { elementList, type ListName } from '@/libs/rules/lists';
import type { Defaults } from '@/libs/rules/model';
import { keyOfPick, picksOf } from '@/libs/rules/picks';
import { Refusal } from '@/libs/rules/refusal';

import { editReport, type Workspace } from './workspace';

export type DefaultsForm = Defaults & { currency: string };
export type DefaultsView = { account: Account; isAnythingSent: boolean };
export type FormContext = Prefill & { baseCurrency: BaseCurrency };

/** A default that its list no longer holds fills nothing. */
export async function readFormContext(tx: Tx, accountId: number): Promise<FormContext> {
  const account = await readAccount(tx, accountId);
  const { defaults, currency } = account;
  const named = await namePicks(tx, accountId, picksOf(defaults));
  const stale = new Set(named.filter(({ isStale }) => isStale).map(keyOfPick));
  const unlessStale = (list: ListName, code: string | null): string | null =>
    code !== null && stale.has(keyOfPick({ list, code })) ? null : code;
  const glValues = Object.entries(defaults.glValues).filter(([element, code]) =>
    unlessStale(elementList(element), code),
  );
  return {
    currency,
    baseCurrency: baseCurrencyOf(account),
    soleClasses: await findSoleClasses(tx, accountId),
    defaults: {
      cardId: unlessStale('cards', defaults.cardId),
      customerId: unlessStale('customers', defaults.customerId),
      glValues: Object.fromEntries(glValues),
    },
  };
}

export const viewFormContext = ({ database, accountId }: Workspace): Promise<FormContext> =>
  database.read((tx) => readFormContext(tx, accountId));

export const viewDefaults = ({ database, accountId }: Workspace): Promise<DefaultsView> =>
  database.read(async (tx) => ({
    account: await readAccount(tx, accountId),
    isAnythingSent: await isAnythingSent(tx, await readReport(tx, accountId)),
  }));

export const saveDefaults = (workspace: Workspace, form: DefaultsForm): Promise<void> =>
  editReport(workspace, async (tx) => {
    const { currency, ...defaults } = form;
    const account = await readAccount(tx, workspace.accountId);
    if (currency !== account.currency) await changeCurrency(tx, account, currency);
    await updateAccount(tx, account.id, { defaults });
    await rememberPicks(tx, account.id, picksOf(defaults));
  });

async function changeCurrency(tx: Tx, account: Account, typed: string): Promise<void> {
  const { value: currency, error } = parseCurrencyCode(typed);
  if (error !== undefined) throw new Refusal(error);
  const report = await readReport(tx, account.id);
  if (account.currencySetByServer || (await isAnythingSent(tx, report))) {
    throw new Refusal('The currency of this report can no longer be changed.');
  }
  await updateAccount(tx, account.id, { currency });
  await relabelExpenses(tx, report.id, currency);
  for (const { expenseId, form, openedForm } of await listDraftRows(tx, account.id)) {
    await updateDraft(tx, expenseId, {
      form: withCurrency(form, currency),
      openedForm: withCurrency(openedForm, currency),
    });
  }
}
