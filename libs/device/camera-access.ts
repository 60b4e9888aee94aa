import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

import { loggedAs } from '@/libs/log';

import { appName } from './build';
import type { CameraAccess } from './contracts';

export const HOW_TO_ALLOW_CAMERA = `In your phone’s settings, find ${appName} and allow Camera. If the switch is missing or greyed out, a restriction or your company’s device policy blocks it: ask your IT team.`;

/** Shows the system's prompt if it still may. */
export async function requestCameraAccess(): Promise<CameraAccess> {
  const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

/** Calls back when the user returns from the settings with access granted. */
export function watchForCameraAccess(onGranted: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    Camera.getCameraPermissionsAsync().then(
      ({ granted }) => granted && onGranted(),
      loggedAs('camera.permission'),
    );
  });
  return () => subscription.remove();
}

export const openCameraSettings = (): void =>
  void openSettings().catch(loggedAs('camera.settings'));
