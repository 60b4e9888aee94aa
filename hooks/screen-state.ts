import { atom } from 'jotai';

import type { Draft } from '@/libs/rules/draft';
import type { Blocker } from '@/libs/rules/upload-gate';
import type { Ending, UploadProgress } from '@/libs/rules/upload-progress';

// State that several screens share, and that a change of account clears.

/** The draft as it is on screen. Every change is also written to the database. */
export const draftAtom = atom<Draft | null>(null);

/** Why the last tap on Upload started nothing. */
export const blockerAtom = atom<Blocker | null>(null);

export type UploadRun = {
  controller: AbortController;
  progress: UploadProgress;
  /** Null while it runs. */
  ending: Ending | null;
  /** A 401 came straight after a sign-in, so signing in again will not help. */
  isSignInFutile: boolean;
};

export const uploadRunAtom = atom<UploadRun | null>(null);
