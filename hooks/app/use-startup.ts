import { useQuery, useQueryClient } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { useMemo } from 'react';

import { MIGRATIONS } from '@/db/bundled-migrations';
import { thisDevice } from '@/libs/device/this-device';
import { explainFailure } from '@/libs/rules/refusal';
import { restoreSession } from '@/services/session';
import { startApp } from '@/services/start';
import type { App } from '@/services/workspace';

import { keys } from './query-keys';
import type { Running } from './use-workspace';

const FOR_GOOD = { gcTime: Infinity, structuralSharing: false, retryOnMount: false } as const;

export type Startup = { running: Running | null; failure: string | null };

export function useStartup(): Startup {
  const queries = useQueryClient();
  const app = useQuery({
    queryKey: keys.app,
    queryFn() {
      function refetchLists(): void {
        void queries.invalidateQueries({ queryKey: keys.refreshes });
        void queries.invalidateQueries({ queryKey: keys.missingLists() });
      }
      return startApp(thisDevice, MIGRATIONS, refetchLists);
    },
    ...FOR_GOOD,
  });
  const session = useQuery({
    queryKey: keys.session,
    queryFn: () => restoreSession(app.data as App),
    enabled: app.isSuccess,
    ...FOR_GOOD,
  });

  const running = useMemo(
    () =>
      app.data && session.data !== undefined
        ? { app: app.data, workspace: session.data && { ...app.data, ...session.data } }
        : null,
    [app.data, session.data],
  );
  const error = app.error ?? session.error;
  return {
    running,
    failure: error && explainFailure(error, 'Your saved expenses could not be opened.'),
  };
}

export const restartApp = (): void => void reloadAppAsync();
