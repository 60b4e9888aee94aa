import { useState } from 'react';

import { useAction } from '@/hooks/app/use-action';
import { useAccountId } from '@/hooks/app/use-workspace';
import { useLeave } from '@/hooks/navigation/use-leave';
import { useConfirm } from '@/hooks/ui/use-confirmation';
import { normaliseServerUrl } from '@/libs/rules/server-url';
import { countOf } from '@/libs/rules/text';

import { useSignIn, type Credentials, type LastSignIn } from './use-session';

export type SignInForm = {
  typed: Credentials;
  errors: Partial<Credentials>;
  /** Set while the form names another account than the one whose expenses are waiting. */
  warning: string | null;
  failure: string | null;
  isBusy: boolean;
  change: (changes: Partial<Credentials>) => void;
  submit: () => void;
};

export function useSignInForm(last: LastSignIn): SignInForm {
  const signIn = useSignIn();
  const confirm = useConfirm();
  const leave = useLeave();
  const accountId = useAccountId();
  const { run, isBusy, error } = useAction();
  const [typed, setTyped] = useState({
    serverUrl: last.serverUrl,
    username: last.username,
    password: '',
  });
  const [wasSubmitted, setSubmitted] = useState(false);

  const serverUrl = normaliseServerUrl(typed.serverUrl, __DEV__);
  const username = typed.username.trim();
  const errors = {
    serverUrl: serverUrl.error,
    username: username ? undefined : 'Enter your username.',
    password: typed.password ? undefined : 'Enter your password.',
  };

  const isOtherServer = serverUrl.value !== undefined && serverUrl.value !== last.serverUrl;
  const isOtherUser = username !== '' && username.toLowerCase() !== last.username.toLowerCase();
  const warning =
    last.unsentCount > 0 && (isOtherServer || isOtherUser)
      ? `This device holds ${countOf(last.unsentCount, 'expense')} for ${last.username} at ${last.serverUrl}. Another server URL or user has a report of its own, and neither shows nor sends them. Nothing is deleted: sign in as before to get them back.`
      : null;

  async function signInAndGoOn(credentials: Credentials): Promise<void> {
    if (warning && isOtherServer) {
      const title = 'Sign in to another server?';
      if (!(await confirm({ title, message: warning, yes: 'Sign in there', no: 'Go back' })))
        return;
    }
    if ((await signIn(credentials)).accountId === accountId) leave();
  }

  return {
    typed,
    errors: wasSubmitted ? errors : {},
    warning,
    failure: error,
    isBusy,
    change: (changes) => setTyped((old) => ({ ...old, ...changes })),
    submit() {
      setSubmitted(true);
      if (serverUrl.error !== undefined || errors.username || errors.password) return;
      run({ stage: 'session.signIn', failure: 'The sign-in could not be stored.' }, () =>
        signInAndGoOn({ serverUrl: serverUrl.value, username, password: typed.password }),
      );
    },
  };
}
