import { router } from 'expo-router';
import { Keyboard } from 'react-native';

function open(pathname: string, params?: Record<string, string | number>): void {
  Keyboard.dismiss();
  router.navigate({ pathname, params });
}

export const openSignIn = (): void => open('/sign-in');
export const openFoundPhotos = (): void => open('/found');
export const openCamera = (id: string): void => open('/camera', { id });
export const openViewer = (id: string, number: number): void => open('/receipt', { id, number });
