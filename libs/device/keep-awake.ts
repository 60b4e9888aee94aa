import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'upload';

/** A locked screen would suspend the app. Returns the function that lets the screen sleep again. */
export function keepAwake(): () => void {
  const awake = activateKeepAwakeAsync(TAG);
  awake.catch(() => undefined);
  return () => void awake.then(() => deactivateKeepAwake(TAG)).catch(() => undefined);
}
