import { router } from 'expo-router';
import { Keyboard } from 'react-native';

export type CameraSubject = { id?: string; replacing?: string };

function open(pathname: string, params?: Record<string, string | number | undefined>): void {
  Keyboard.dismiss();
  router.navigate({ pathname, params });
}

export const openSignIn = (): void => open('/sign-in');
/** `triedUrl` is the server that Sign-in names, which the help desk needs when it does not work. */
export const openHelp = (triedUrl?: string): void => open('/help', triedUrl ? { triedUrl } : {});
export const openFoundPhotos = (): void => open('/found');
/** Without a draft, each photo starts an expense. */
export const openCamera = (subject?: CameraSubject): void => open('/camera', subject);
export const openViewer = (id: string, number: number): void => open('/receipt', { id, number });
