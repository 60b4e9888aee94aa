import { onlineManager, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { isServerInReach } from '@/services/session';

import { keys } from './query-keys';
import { useWorkspace } from './use-workspace';

const RECHECK_MS = 5_000;

const isOnline = (): boolean => onlineManager.isOnline();

export const useOnline = (): boolean => useSyncExternalStore(onlineManager.subscribe, isOnline);

/** A phone can miss the connection's return, and asking it again repeats its last answer. */
export function useOfflineDoubted(): void {
  const workspace = useWorkspace();
  useQuery({
    queryKey: keys.reach,
    async queryFn() {
      if (await isServerInReach(workspace)) onlineManager.setOnline(true);
      return null;
    },
    enabled: !useOnline(),
    // The system is believed at first: a call that is still getting through proves nothing.
    initialData: null,
    refetchInterval: RECHECK_MS,
    refetchOnWindowFocus: 'always',
  });
}
