import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { toast } from 'sonner-native';

import { normaliseServerUrl } from '@/libs/rules/server-url';

import { useAction } from './use-action';
import { useSignIn, type Credentials } from './use-session';
import { useUpload } from './use-upload';

export type SignInForm = {
  typed: Credentials;
  errors: Partial<Credentials>;
  failure: string | null;
  isBusy: boolean;
  change: (changes: Partial<Credentials>) => void;
  submit: () => void;
};

export function useSignInForm(remembered: Omit<Credentials, 'password'>): SignInForm {
  const { then } = useLocalSearchParams<{ then?: 'upload' }>();
  const signIn = useSignIn();
  const upload = useUpload();
  const navigation = useNavigation();
  const { run, isBusy, error } = useAction();
  const [typed, setTyped] = useState<Credentials>({ ...remembered, password: '' });
  const [wasSubmitted, setSubmitted] = useState(false);

  const serverUrl = normaliseServerUrl(typed.serverUrl, __DEV__);
  const username = typed.username.trim();
  const errors = {
    serverUrl: serverUrl.error,
    username: username ? undefined : 'Enter your username.',
    password: typed.password ? undefined : 'Enter your password.',
  };

  async function signInAndGoOn(credentials: Credentials): Promise<void> {
    const { isSameAccount, hasEveryList } = await signIn(credentials);
    if (!hasEveryList) {
      toast.warning('Some lists could not be loaded. They load again when you open a picker.');
    }
    // A user who has gone Back meanwhile is doing something else by now.
    if (!isSameAccount || !navigation.isFocused()) return;
    navigation.goBack();
    if (then === 'upload') upload('resume');
  }

  return {
    typed,
    errors: wasSubmitted ? errors : {},
    failure: error,
    isBusy,
    change: (changes) => setTyped((old) => ({ ...old, ...changes })),
    submit() {
      setSubmitted(true);
      if (serverUrl.error !== undefined || errors.username || errors.password) return;
      run('The sign-in could not be stored.', () =>
        signInAndGoOn({ serverUrl: serverUrl.value, username, password: typed.password }),
      );
    },
  };
}
