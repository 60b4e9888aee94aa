import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { atom, useAtomValue, useSetAtom } from 'jotai';

import { createApClient } from '@/libs/ap/client';
import { isOnlineNow } from '@/libs/device/connection';
import { haptics } from '@/libs/device/haptics';
import { keepAwake } from '@/libs/device/keep-awake';
import { STALE_VALUE_REASON } from '@/libs/rules/lists';
import { explainFailure } from '@/libs/rules/refusal';
import type { Blocker } from '@/libs/rules/upload-gate';
import { advance, NO_PROGRESS, type Ending, type UploadEvent } from '@/libs/rules/upload-progress';
import { runUpload } from '@/services/upload/machine';
import { createUploadStorage } from '@/services/upload/storage';

import { reopenDraftAtom } from './draft-actions';
import { blockerAtom, unsavedDescriptionAtom, uploadRunAtom, type UploadRun } from './screen-state';
import { isUploadingAtom, workspaceAtom } from './services';
import { refreshEveryListAtom } from './use-list-refresh';
import { describeTripAtom } from './use-report';
import { reread } from './use-stored';

/** `resume` follows a sign-in that the upload itself asked for. */
export type UploadTrigger = 'upload' | 'retry' | 'resume';

// Drawing shares a thread with the upload, so a redraw for every event would slow it.
const REDRAW_MS = 150;
const ACKNOWLEDGEMENTS: UploadEvent['kind'][] = ['document', 'expenseStored', 'receiptStored'];

export const signInToUpload = (): void => router.navigate('/sign-in?then=upload');

const uploadAtom = atom(null, async (get, set, trigger: UploadTrigger) => {
  if (get(isUploadingAtom)) return;
  const workspace = get(workspaceAtom);
  const { accountId, serverUrl, token } = workspace;
  const controller = new AbortController();
  const { signal } = controller;
  let wasTokenAccepted = false;
  let metStaleValue = false;

  const last = get(uploadRunAtom);
  let progress = last && last.ending?.kind !== 'complete' ? last.progress : NO_PROGRESS;
  let redraw: ReturnType<typeof setTimeout> | undefined;

  function show(changes?: Partial<UploadRun>): void {
    clearTimeout(redraw);
    redraw = undefined;
    set(uploadRunAtom, (run) =>
      run?.controller === controller ? { ...run, progress, ...changes } : run,
    );
  }

  function onEvent(event: UploadEvent): void {
    progress = advance(progress, event);
    wasTokenAccepted ||= ACKNOWLEDGEMENTS.includes(event.kind);
    metStaleValue ||=
      event.kind === 'expenseFailed' && event.reason.toLowerCase().includes(STALE_VALUE_REASON);
    if (event.kind === 'began') {
      set(uploadRunAtom, { controller, progress, ending: null, isSignInFutile: false });
      if (trigger === 'upload') router.navigate('/upload');
    } else {
      redraw ??= setTimeout(show, REDRAW_MS);
    }
  }

  function showEnding(ending: Ending): void {
    const needsSignIn = ending.kind === 'signInNeeded';
    const isSignInFutile = needsSignIn && trigger === 'resume' && !wasTokenAccepted;
    show({ ending, isSignInFutile });
    if (ending.kind === 'complete') haptics.success();
    else if (needsSignIn && !isSignInFutile && !signal.aborted) signInToUpload();
    else haptics.error();
    if (metStaleValue) void set(refreshEveryListAtom, workspace);
  }

  set(isUploadingAtom, true);
  set(blockerAtom, null);
  const letSleep = keepAwake();
  const stopIfOffline = (isOnline: boolean): void => void (isOnline || controller.abort());
  const stopWatchingConnection = onlineManager.subscribe(stopIfOffline);
  try {
    const unsavedDescription = get(unsavedDescriptionAtom);
    if (unsavedDescription !== null) await set(describeTripAtom, unsavedDescription);

    const onSilence = (): Promise<void> => isOnlineNow().then(stopIfOffline);
    const client = createApClient({ serverUrl, token, signal, onSilence });
    const storage = createUploadStorage(workspace, accountId);
    const outcome = await runUpload({ storage, client, signal, onEvent });
    if ('cause' in outcome) return await set(showBlockerAtom, outcome);
    await reread(get, accountId, 'report');
    showEnding(outcome);
  } catch (error) {
    const message = explainFailure(error, 'The upload did not start.');
    await set(showBlockerAtom, { cause: 'device', message });
  } finally {
    stopWatchingConnection();
    letSleep();
    set(isUploadingAtom, false);
  }
});

const showBlockerAtom = atom(null, async (_get, set, blocker: Blocker) => {
  haptics.error();
  set(blockerAtom, blocker);
  if (blocker.cause === 'draft') await set(reopenDraftAtom);
});

export const useUpload = (): ((trigger: UploadTrigger) => void) => useSetAtom(uploadAtom);

export const useUploadRun = (): UploadRun | null => useAtomValue(uploadRunAtom);

export const useBlocker = (): Blocker | null => useAtomValue(blockerAtom);
