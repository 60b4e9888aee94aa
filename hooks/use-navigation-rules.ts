import { router, usePathname } from 'expo-router';
import { useStore } from 'jotai';
import { useEffect, useRef } from 'react';

import { connectBackButton } from '@/libs/device/back-button';

import { cancelDraftAtom, reopenDraftAtom } from './draft-actions';
import { uploadRunAtom } from './screen-state';
import { cancelDefaultsAtom } from './use-defaults';

const CANCEL_ATOMS = new Map([
  ['/expense', cancelDraftAtom],
  ['/defaults', cancelDefaultsAtom],
]);
const SCREENS_BELOW_SHEETS = ['/', '/upload'];

/** An account starts at its Report screen, with the draft that it last had open on top. */
export function useStartAtReport(accountId: number | null): void {
  const store = useStore();
  const previousId = useRef<number | null>(null);
  useEffect(() => {
    const followsAnother = previousId.current !== null;
    previousId.current = accountId;
    if (accountId === null) return;
    if (followsAnother) router.dismissTo('/');
    // Android can rebuild the screens in mid-upload.
    if (store.get(uploadRunAtom)?.ending === null) router.navigate('/upload');
    else void store.set(reopenDraftAtom);
  }, [store, accountId]);
}

/** Leaving a sheet by Back or a swipe is Cancel. One with changes holds itself in place to ask. */
export function useBackIsCancel(): void {
  const store = useStore();
  const path = usePathname();
  const previousPath = useRef(path);
  useEffect(() => connectBackButton(router), []);
  useEffect(() => {
    const cancelAtom = CANCEL_ATOMS.get(previousPath.current);
    previousPath.current = path;
    // A draft that could not be dropped is reopened by whatever comes next.
    if (cancelAtom && SCREENS_BELOW_SHEETS.includes(path)) {
      store.set(cancelAtom).catch(() => undefined);
    }
  }, [store, path]);
}
