import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState } from 'react';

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

type SheetClosing = { isClosed: boolean; close: () => void; cancel: () => void };

/** Holds a form in place on Back or a swipe down while it has changes, to ask about them. */
export function useSheetClosing(
  hasChanges: boolean,
  askToCancel: (close: () => void) => void,
): SheetClosing {
  const [isClosed, setClosed] = useState(false);
  const close = (): void => setClosed(true);
  const cancel = (): void => void (isClosed || askToCancel(close));
  usePreventRemove(hasChanges && !isClosed, cancel);
  useLeaveWhen(isClosed);
  return { isClosed, close, cancel };
}
