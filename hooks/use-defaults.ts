import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useState } from 'react';
import { toast } from 'sonner-native';

import { readAccount } from '@/db/accounts';
import { isAnythingSent, saveDefaults } from '@/db/defaults';
import { haptics } from '@/libs/device/haptics';
import { parseCurrencyCode } from '@/libs/rules/currency';

import { defaultsSheetAtom, type DefaultsForm, type DefaultsSheet } from './screen-state';
import { workspaceAtom } from './services';
import { useAction } from './use-action';
import { confirmAtom, toDiscard } from './use-confirmation';
import { refreshEveryListAtom } from './use-list-refresh';
import { signOutAtom } from './use-session';
import { reread } from './use-stored';

const hasChanges = ({ form, openedForm }: DefaultsSheet): boolean =>
  JSON.stringify(form) !== JSON.stringify(openedForm);

const openAtom = atom(null, async (get, set) => {
  const workspace = get(workspaceAtom);
  const { database, accountId } = workspace;
  const stored = await database.read(async (tx) => ({
    account: await readAccount(tx, accountId),
    isAnythingSent: await isAnythingSent(tx, accountId),
  }));
  const form = { ...stored.account.defaults, currency: stored.account.currency };
  set(defaultsSheetAtom, { ...stored, form, openedForm: form });
  router.navigate('/defaults');
  void set(refreshEveryListAtom, workspace);
});

const saveAtom = atom(null, async (get, set, { currency, ...defaults }: DefaultsForm) => {
  const { database, accountId } = get(workspaceAtom);
  await database.write((tx) => saveDefaults(tx, accountId, defaults, currency));
  await Promise.all([reread(get, accountId, 'report'), reread(get, accountId, 'prefill')]);
  haptics.success();
  toast.success('Defaults saved');
  set(defaultsSheetAtom, null);
});

export const cancelDefaultsAtom = atom(null, async (get, set) => {
  const sheet = get(defaultsSheetAtom);
  const isSafe = !sheet || !hasChanges(sheet);
  if (isSafe || (await set(confirmAtom, toDiscard('Your defaults will stay as they were.')))) {
    set(defaultsSheetAtom, null);
  }
});

const askToSignOutAtom = atom(null, async (_get, set) => {
  const maySignOut = await set(confirmAtom, {
    title: 'Sign out?',
    message:
      'Your expenses, receipts and defaults stay on this device for when you return. Signing in again needs a connection.',
    yes: 'Sign out',
    no: 'Stay signed in',
  });
  if (maySignOut) await set(signOutAtom);
});

export const useOpenDefaults = (): (() => Promise<void>) => useSetAtom(openAtom);

export const useDefaultsSheet = (): DefaultsSheet | null => useAtomValue(defaultsSheetAtom);

export type DefaultsEditor = {
  currencyError: string | undefined;
  failure: string | null;
  change: (change: (form: DefaultsForm) => DefaultsForm) => void;
  save: () => void;
  cancel: () => void;
  signOut: () => void;
};

export function useDefaultsEditor(sheet: DefaultsSheet): DefaultsEditor {
  const { run, error } = useAction();
  const setSheet = useSetAtom(defaultsSheetAtom);
  const save = useSetAtom(saveAtom);
  const cancelEditing = useSetAtom(cancelDefaultsAtom);
  const askToSignOut = useSetAtom(askToSignOutAtom);
  const [wasSaveTried, setSaveTried] = useState(false);
  const currency = parseCurrencyCode(sheet.form.currency);

  const cancel = (): void => void cancelEditing();
  usePreventRemove(useDefaultsSheet() !== null && hasChanges(sheet), cancel);

  return {
    currencyError: wasSaveTried ? currency.error : undefined,
    failure: error,
    change: (change) => setSheet((old) => old && { ...old, form: change(old.form) }),
    save() {
      setSaveTried(true);
      if (currency.error !== undefined) return haptics.error();
      run('The defaults were not saved.', () => save({ ...sheet.form, currency: currency.value }));
    },
    cancel,
    signOut: () => run('You were not signed out.', askToSignOut),
  };
}
