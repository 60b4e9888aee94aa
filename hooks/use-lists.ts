import { keepPreviousData } from '@tanstack/react-query';

import { baseCurrencyOf, readAccount } from '@/db/accounts';
import { readPrefill } from '@/db/defaults';
import { findCurrentVersion, findListValue, searchList, type ListSearch } from '@/db/lists';
import type { BaseCurrency } from '@/libs/rules/currency';
import type { Prefill } from '@/libs/rules/expense-form';
import type { ListName, ListValue } from '@/libs/rules/lists';

import { useStored } from './use-stored';

export type FormContext = Prefill & { baseCurrency: BaseCurrency };

export const useFormContext = (): FormContext | undefined =>
  useStored(['prefill'], async (tx, accountId) => ({
    ...(await readPrefill(tx, accountId)),
    baseCurrency: baseCurrencyOf(await readAccount(tx, accountId)),
  }));

/** Null when the list does not hold the code. */
export const useListValue = (list: ListName, code: string | null): ListValue | null | undefined =>
  useStored(
    ['list', list, 'value', code],
    async (tx, accountId) =>
      code === null ? null : ((await findListValue(tx, accountId, list, code)) ?? null),
    { gcTime: 0 },
  );

export type Found = { typed: string; values: ListValue[] };

export const useListSearch = (search: ListSearch): Found | undefined =>
  useStored<Found>(
    ['list', search.list, 'search', search],
    async (tx, accountId) => ({
      typed: search.typed,
      values: await searchList(tx, accountId, search),
    }),
    { gcTime: 0, placeholderData: keepPreviousData },
  );

/** Null when the list has never been fetched. */
export const useRefreshedAt = (list: ListName): number | null | undefined =>
  useStored(
    ['list', list, 'refreshedAt'],
    async (tx, accountId) => (await findCurrentVersion(tx, accountId, list))?.refreshedAt ?? null,
  );
