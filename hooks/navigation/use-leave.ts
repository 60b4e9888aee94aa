import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useRef } from 'react';

/** Closes this screen. A double tap does not close the one below as well. */
export function useLeave(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}

/** Closes this screen once it is in front with nothing left to do. */
export function useLeaveWhen(isFinished: boolean): void {
  const leave = useLeave();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFinished && isFocused) leave();
  }, [isFinished, isFocused, leave]);
}

export type SheetClosing = {
  hasChanges: boolean;
  isClosed: () => boolean;
  close: () => void;
  cancel: () => void;
};

/** A form's two ways out: `close` once its work is done, and `cancel`, which asks first. */
export function useSheetClosing(
  hasChanges: boolean,
  askToCancel: (close: () => void) => void,
): SheetClosing {
  const navigation = useNavigation();
  const leave = useLeave();
  // As state, it would draw the whole form once more on its way out.
  const isClosed = useRef(false);
  function close(): void {
    isClosed.current = true;
    leave();
  }
  // Another screen may have been in front of it at the time.
  useEffect(
    () => navigation.addListener('focus', () => isClosed.current && leave()),
    [navigation, leave],
  );
  return {
    hasChanges,
    isClosed: () => isClosed.current,
    close,
    cancel: () => void (isClosed.current || askToCancel(close)),
  };
}

/** Holds a form in place on Back or a swipe down while it has changes. Draws its caller twice. */
export function useBackAsCancel({ hasChanges, isClosed, cancel }: SheetClosing): void {
  const navigation = useNavigation();
  usePreventRemove(hasChanges, ({ data }) =>
    isClosed() ? navigation.dispatch(data.action) : cancel(),
  );
}
