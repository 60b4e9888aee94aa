import { createContext, use } from 'react';

import type { App, Workspace } from '@/services/workspace';

/** `workspace` is null while no one is signed in. */
export type Running = { app: App; workspace: Workspace | null };

export const RunningContext = createContext<Running | null>(null);

export function useApp(): App {
  const running = use(RunningContext);
  if (!running) throw new Error('The app has not started.');
  return running.app;
}

export const useAccountId = (): number | null => use(RunningContext)?.workspace?.accountId ?? null;

/** For the screens that exist only while someone is signed in. A sign-in makes a new one. */
export function useWorkspace(): Workspace {
  const workspace = use(RunningContext)?.workspace;
  if (!workspace) throw new Error('No one is signed in.');
  return workspace;
}
