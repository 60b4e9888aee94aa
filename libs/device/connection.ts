import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

// Left on, NetInfo probes a Google host. The AP server may be on a network without internet.
configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as online. */
export const watchConnection = (onChange: (isOnline: boolean) => void): (() => void) =>
  addEventListener(({ isConnected }) => onChange(isConnected !== false));

/** The event can lag behind a failed call. Android and browsers answer afresh; iOS repeats its last. */
export const isOnlineNow = async (): Promise<boolean> => (await refresh()).isConnected !== false;
