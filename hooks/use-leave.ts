import { useIsFocused, useNavigation } from 'expo-router';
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

/** Closes this screen when its subject is gone, and keeps it on show while the screen slides out. */
export function useScreenSubject<Subject>(subject: Subject | null): Subject | null {
  const [last, setLast] = useState(subject);
  if (subject !== null && subject !== last) setLast(subject);
  useLeaveWhen(subject === null);
  return subject ?? last;
}
