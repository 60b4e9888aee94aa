import { atom } from 'jotai';

import type { Account } from '@/db/accounts';
import type { Draft } from '@/libs/rules/draft';
import type { ListName, ListValue } from '@/libs/rules/lists';
import type { ClassKind, Defaults } from '@/libs/rules/model';
import type { Blocker } from '@/libs/rules/upload-gate';
import type { Ending, UploadProgress } from '@/libs/rules/upload-progress';

// All of an account's state that is not in the database.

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

export type DefaultsForm = Defaults & { currency: string };

export type DefaultsSheet = {
  account: Account;
  isAnythingSent: boolean;
  form: DefaultsForm;
  openedForm: DefaultsForm;
};

export const defaultsSheetAtom = atom<DefaultsSheet | null>(null);

export type PickerRequest = {
  title: string;
  list: ListName;
  kind?: ClassKind;
  pickedCode: string | null;
  onPick: (value: ListValue) => void;
};

export const pickerRequestAtom = atom<PickerRequest | null>(null);

/** The trip description on screen, while the database does not have it. */
export const unsavedDescriptionAtom = atom<string | null>(null);

/** Nothing of one account's stays on screen for another. */
export const clearScreensAtom = atom(null, (get, set) => {
  get(uploadRunAtom)?.controller.abort();
  set(uploadRunAtom, null);
  set(blockerAtom, null);
  set(draftAtom, null);
  set(defaultsSheetAtom, null);
  set(pickerRequestAtom, null);
  set(unsavedDescriptionAtom, null);
});
