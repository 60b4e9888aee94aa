import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { keys } from '@/hooks/app/query-keys';
import { useAction, useIsRunning } from '@/hooks/app/use-action';
import { useAccountId, useApp } from '@/hooks/app/use-workspace';
import { openHelp } from '@/hooks/navigation/screens';
import { useLeave } from '@/hooks/navigation/use-leave';
import { useConfirm } from '@/hooks/ui/use-confirmation';
import { presetServerUrl } from '@/libs/device/build';
import { normaliseServerUrl } from '@/libs/rules/server-url';
import { countOf } from '@/libs/rules/text';
import { findServersOwed } from '@/services/servers-owed';

import { useSignIn, type Credentials, type LastSignIn } from './use-session';

export type SignInForm = {
  /** False in a company's own build, unless expenses are waiting for an earlier server. */
  asksForServer: boolean;
  typed: Credentials;
  errors: Partial<Credentials>;
  /** Set while expenses are waiting for another account, or for an earlier server. */
  warning: string | null;
  failure: string | null;
  isBusy: boolean;
  change: (changes: Partial<Credentials>) => void;
  submit: () => void;
  help: () => void;
};

/** An update can preset another server. What was recorded for the old one must stay in reach. */
function useEarlierServerNotice(): string | null {
  const app = useApp();
  const { data: serversOwed = [] } = useQuery({
    queryKey: [...keys.lastSignIn, 'serversOwed'],
    queryFn: () => findServersOwed(app),
    enabled: presetServerUrl !== null,
    gcTime: 0,
    throwOnError: true,
  });
  const earlier = serversOwed.filter((serverUrl) => serverUrl !== presetServerUrl);
  if (earlier.length === 0) return null;
  return `Your company now uses ${presetServerUrl}, but this device still holds expenses for ${earlier.join(' and ')}. Sign in there and upload them. Then sign out, in Defaults, and sign in again.`;
}

export function useSignInForm(last: LastSignIn): SignInForm {
  const signIn = useSignIn();
  const confirm = useConfirm();
  const leave = useLeave();
  const accountId = useAccountId();
  const action = useAction();
  const earlierServerNotice = useEarlierServerNotice();
  const firstUrl = last.unsentCount > 0 ? last.serverUrl : (presetServerUrl ?? last.serverUrl);
  const [typed, setTyped] = useState({
    serverUrl: firstUrl,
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
    asksForServer: firstUrl !== presetServerUrl || earlierServerNotice !== null,
    typed,
    errors: wasSubmitted ? errors : {},
    warning: warning ?? earlierServerNotice,
    failure: action.error,
    isBusy: useIsRunning(action),
    change: (changes) => setTyped((old) => ({ ...old, ...changes })),
    help: () => openHelp(serverUrl.value),
    submit() {
      setSubmitted(true);
      if (serverUrl.error !== undefined || errors.username || errors.password) return;
      action.run({ stage: 'session.signIn', failure: 'The sign-in could not be stored.' }, () =>
        signInAndGoOn({ serverUrl: serverUrl.value, username, password: typed.password }),
      );
    },
  };
}
