import { useQueryClient } from '@tanstack/react-query';
import { dequal } from 'dequal/lite';
import { router } from 'expo-router';
import { useState } from 'react';
import { toast } from 'sonner-native';

import { keys } from '@/hooks/app/query-keys';
import { useAction, type ActionRunner } from '@/hooks/app/use-action';
import { useReread, useView } from '@/hooks/app/use-view';
import { useWorkspace } from '@/hooks/app/use-workspace';
import { refreshEveryList } from '@/hooks/lists/use-list-refresh';
import { useSheetClosing, type SheetClosing } from '@/hooks/navigation/use-leave';
import { useSignOut } from '@/hooks/session/use-session';
import { toDiscard, useConfirm, type Question } from '@/hooks/ui/use-confirmation';
import { haptics } from '@/libs/device/haptics';
import { parseCurrencyCode } from '@/libs/rules/currency';
import type { ListPick } from '@/libs/rules/picks';
import { countOf } from '@/libs/rules/text';
import {
  countFollowers,
  makeDefault,
  saveDefaults,
  viewDefaults,
  type DefaultsForm,
  type DefaultsView,
} from '@/services/defaults';

export type { DefaultsForm, DefaultsView };

export const useDefaults = (): DefaultsView | undefined => useView(keys.defaults, viewDefaults);

export function useOpenDefaults(run: ActionRunner['run']): () => void {
  const workspace = useWorkspace();
  const queries = useQueryClient();
  return () =>
    run({ stage: 'defaults.open', failure: 'Defaults could not be opened.' }, async () => {
      queries.setQueryData(keys.defaults(workspace.accountId), await viewDefaults(workspace));
      router.navigate('/defaults');
      refreshEveryList(queries);
    });
}

export function useMakeDefault(run: ActionRunner['run']): (pick: ListPick) => void {
  const workspace = useWorkspace();
  const reread = useReread();
  return (pick) =>
    run({ stage: 'defaults.save', failure: 'The default was not saved.' }, async () => {
      await makeDefault(workspace, pick);
      await reread(keys.formContext);
      haptics.success();
    });
}

const toUpdate = (count: number): Question => ({
  title: `Update ${countOf(count, 'expense')}?`,
  message: `${count === 1 ? 'It uses' : 'They use'} a default that you have changed. New expenses get the new value either way.`,
  yes: 'Update',
  no: 'Leave as is',
});

export type DefaultsEditor = {
  form: DefaultsForm;
  currencyError: string | undefined;
  failure: string | null;
  change: (change: (form: DefaultsForm) => DefaultsForm) => void;
  save: () => void;
  closing: SheetClosing;
  signOut: () => void;
};

export function useDefaultsEditor({ account, isAnythingSent }: DefaultsView): DefaultsEditor {
  const workspace = useWorkspace();
  const { run, error } = useAction();
  const confirm = useConfirm();
  const reread = useReread();
  const askToSignOut = useSignOut();
  const opened = { ...account.defaults, currency: account.currency };
  const [form, setForm] = useState(opened);
  const [wasSaveTried, setSaveTried] = useState(false);
  const isCurrencyFixed = account.currencySetByServer || isAnythingSent;
  const currency = isCurrencyFixed ? { value: account.currency } : parseCurrencyCode(form.currency);

  const hasChanges = !dequal(form, opened);
  const closing = useSheetClosing(hasChanges, async (closeSheet) => {
    const question = toDiscard('Your defaults will stay as they were.');
    if (!hasChanges || (await confirm(question))) closeSheet();
  });

  return {
    form,
    currencyError: wasSaveTried ? currency.error : undefined,
    failure: error,
    change: setForm,
    save() {
      setSaveTried(true);
      if (currency.value === undefined) return haptics.error();
      run({ stage: 'defaults.save', failure: 'The defaults were not saved.' }, async () => {
        const count = await countFollowers(workspace, form);
        const updatesExpenses = count > 0 && (await confirm(toUpdate(count)));
        await saveDefaults(workspace, { ...form, currency: currency.value }, updatesExpenses);
        await reread(keys.report, keys.formContext);
        haptics.success();
        toast.success('Defaults saved');
        closing.close();
      });
    },
    closing,
    signOut: () =>
      run({ stage: 'session.signOut', failure: 'You were not signed out.' }, askToSignOut),
  };
}
