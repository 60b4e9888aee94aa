import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { loggedAs } from '@/libs/log';

const TAG = 'upload';

/** A locked screen would suspend the app. Returns the function that lets the screen sleep again. */
export function keepAwake(): () => void {
  const isAwake = activateKeepAwakeAsync(TAG).then(() => true, loggedAs('keepAwake'));
  return () =>
    void isAwake
      .then((is) => (is ? deactivateKeepAwake(TAG) : undefined))
      .catch(loggedAs('keepAwake'));
}
