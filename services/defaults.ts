import { baseCurrencyOf, readAccount, updateAccount, type Account } from '@/db/accounts';
import type { Tx } from '@/db/database';
import { listDraftRows, updateDraft } from '@/db/drafts';
import { listExpenseSummaries, relabelExpenses, updateExpense } from '@/db/expenses';
import { findSoleClasses } from '@/db/lists';
import { namePicks, rememberPicks } from '@/db/picks';
import { isAnythingSent, readReport } from '@/db/reports';
import { parseCurrencyCode, type BaseCurrency } from '@/libs/rules/currency';
import { withCurrency, type Prefill } from '@/libs/rules/expense-form';
import { isStaleValue } from '@/libs/rules/failure';
import { elementList, type ListName } from '@/libs/rules/lists';
import { isLocked, type Defaults } from '@/libs/rules/model';
import { codeIn, keyOfPick, picksOf, withPick, type ListPick } from '@/libs/rules/picks';
import { Refusal } from '@/libs/rules/refusal';

import { refreshReading } from './receipts/reading';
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

/** Gives the new defaults to one expense, saved or unfinished, that used an old one. */
type Follower = () => Promise<void>;

async function findFollowers(tx: Tx, account: Account, defaults: Defaults): Promise<Follower[]> {
  const changes = picksOf(account.defaults).flatMap(({ list, code: old }) => {
    const code = codeIn(defaults, list);
    return code === null || code === old ? [] : [{ list, old, code }];
  });
  if (changes.length === 0) return [];
  function follow({ cardId, customerId, glValues }: Defaults): Defaults | null {
    const fields = { cardId, customerId, glValues };
    const own = changes.filter(({ list, old }) => codeIn(fields, list) === old);
    return own.length > 0 ? own.reduce(withPick<Defaults>, fields) : null;
  }

  const followers: Follower[] = [];
  for (const expense of await listExpenseSummaries(tx, (await readReport(tx, account.id)).id)) {
    // One that the server may have must stay as it was sent.
    const fields = !isLocked(expense) && !expense.failure?.mayBeRepeat && follow(expense);
    const mended =
      isStaleValue(expense.failure) && ({ uploadStatus: 'pending', failure: null } as const);
    if (fields) followers.push(() => updateExpense(tx, expense.id, { ...fields, ...mended }));
  }
  for (const { expenseId, form, isUnfinished } of await listDraftRows(tx, account.id)) {
    // Until the user says who paid, the card is the receipt's and not the default.
    const cardId = form.touched.includes('payer') ? form.cardId : null;
    const fields = isUnfinished && follow({ ...form, cardId });
    const followed = { ...form, ...fields };
    if (fields)
      followers.push(() => updateDraft(tx, expenseId, { form: followed, openedForm: followed }));
  }
  return followers;
}

/** How many expenses use a default that this form changes. */
export const countFollowers = (
  { database, accountId }: Workspace,
  form: DefaultsForm,
): Promise<number> =>
  database.read(
    async (tx) => (await findFollowers(tx, await readAccount(tx, accountId), form)).length,
  );

export const saveDefaults = (
  workspace: Workspace,
  form: DefaultsForm,
  updatesExpenses = false,
): Promise<void> =>
  editReport(workspace, async (tx) => {
    const { currency, ...defaults } = form;
    const account = await readAccount(tx, workspace.accountId);
    if (currency !== account.currency) await changeCurrency(tx, workspace, account, currency);
    if (updatesExpenses)
      for (const write of await findFollowers(tx, account, defaults)) await write();
    await updateAccount(tx, account.id, { defaults });
    await rememberPicks(tx, account.id, picksOf(defaults));
  });

export const makeDefault = ({ database, accountId }: Workspace, pick: ListPick): Promise<void> =>
  database.write(async (tx) => {
    const { defaults } = await readAccount(tx, accountId);
    await updateAccount(tx, accountId, { defaults: withPick(defaults, pick) });
  });

async function changeCurrency(
  tx: Tx,
  { device }: Workspace,
  account: Account,
  typed: string,
): Promise<void> {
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
    await refreshReading(tx, device, expenseId);
  }
}
