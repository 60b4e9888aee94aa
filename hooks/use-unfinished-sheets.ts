import { router, usePathname } from 'expo-router';
import { useStore } from 'jotai';
import { useEffect, useRef } from 'react';

import { cancelDraftAtom } from './draft-actions';
import { draftAtom } from './screen-state';
import { cancelDefaultsAtom, defaultsSheetAtom } from './use-defaults';

const SHEETS = [
  { path: '/expense', contentAtom: draftAtom, cancelAtom: cancelDraftAtom },
  { path: '/defaults', contentAtom: defaultsSheetAtom, cancelAtom: cancelDefaultsAtom },
];
const SCREENS_BELOW_SHEETS = ['/', '/upload'];

/** Goes back to the draft that was open when this account last used the app. */
export function useReopenDraft(accountId: number | null): void {
  const store = useStore();
  useEffect(() => {
    if (store.get(draftAtom)) router.navigate('/expense');
  }, [store, accountId]);
}

/**
 * Leaving a sheet by Back or a swipe is Cancel. A phone holds a sheet with changes in place, but
 * nothing holds a browser's Back, so there the sheet reopens if the user keeps editing.
 */
export function useBackIsCancel(): void {
  const store = useStore();
  const path = usePathname();
  const previousPath = useRef(path);

  useEffect(() => {
    const left = SHEETS.find((sheet) => sheet.path === previousPath.current);
    previousPath.current = path;
    if (!left || !SCREENS_BELOW_SHEETS.includes(path)) return;
    const reopenIfKept = (): void => {
      if (store.get<unknown>(left.contentAtom)) router.navigate(left.path);
    };
    store.set(left.cancelAtom).then(reopenIfKept, reopenIfKept);
  }, [store, path]);
}
