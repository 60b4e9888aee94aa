import { router, usePathname } from 'expo-router';
import { useStore } from 'jotai';
import { useEffect, useRef } from 'react';

import { cancelDraftAtom, reopenDraftAtom } from './draft-actions';
import { defaultsSheetAtom, draftAtom, uploadRunAtom } from './screen-state';
import { cancelDefaultsAtom } from './use-defaults';

const SHEETS = [
  { path: '/expense', contentAtom: draftAtom, cancelAtom: cancelDraftAtom },
  { path: '/defaults', contentAtom: defaultsSheetAtom, cancelAtom: cancelDefaultsAtom },
];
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
    void store.set(reopenDraftAtom);
  }, [store, accountId]);
}

/**
 * Leaving a sheet by Back or a swipe is Cancel, and a running upload stays in front. A phone can
 * hold a screen in place, but nothing holds a browser's Back, so there the screen reopens.
 */
export function useGuardedScreens(): void {
  const store = useStore();
  const path = usePathname();
  const previousPath = useRef(path);

  useEffect(() => {
    const left = SHEETS.find((sheet) => sheet.path === previousPath.current);
    previousPath.current = path;
    if (path === '/' && store.get(uploadRunAtom)?.ending === null) router.navigate('/upload');
    if (!left || !SCREENS_BELOW_SHEETS.includes(path)) return;
    const reopenIfKept = (): void => {
      if (store.get<unknown>(left.contentAtom)) router.navigate(left.path);
    };
    store.set(left.cancelAtom).then(reopenIfKept, reopenIfKept);
  }, [store, path]);
}
