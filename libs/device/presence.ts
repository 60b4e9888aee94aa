import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';

import type { Presence } from './contracts';

// Left on, NetInfo probes a Google host. The AP server may be on a network without internet.
configure({ reachabilityShouldRun: () => false });

// TanStack Query's managers own both facts, so that its refetching goes by them too.
onlineManager.setEventListener((setOnline) =>
  // An unknown state counts as online.
  addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
);
focusManager.setEventListener((setFocused) => {
  // iOS is `inactive` under an alert, where the network works as ever.
  const follow = (state: AppStateStatus): void => setFocused(state !== 'background');
  follow(AppState.currentState);
  const subscription = AppState.addEventListener('change', follow);
  return () => subscription?.remove();
});

export const presence: Presence = {
  isInFront: () => focusManager.isFocused(),
  isOnline: () => onlineManager.isOnline(),
  watch(onChange) {
    const stops = [focusManager.subscribe(onChange), onlineManager.subscribe(onChange)];
    return () => stops.forEach((stop) => stop());
  },
};
