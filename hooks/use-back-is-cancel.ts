import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';

type SheetState = { isOpen: boolean; hasChanges: boolean; cancel: () => void };

/** Back and a swipe down do what Cancel does. With changes, the sheet stays until that is settled. */
export function useBackIsCancel({ isOpen, hasChanges, cancel }: SheetState): void {
  usePreventRemove(isOpen && hasChanges, cancel);

  const navigation = useNavigation();
  const onLeaving = useEffectEvent(() => {
    if (isOpen && !hasChanges) cancel();
  });
  useEffect(() => navigation.addListener('beforeRemove', () => onLeaving()), [navigation]);
}
