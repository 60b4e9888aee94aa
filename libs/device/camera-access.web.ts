import type { CameraAccess } from './contracts';

export const HOW_TO_ALLOW_CAMERA =
  'A page cannot open your browser’s settings. Select the icon at the left of the address bar, and set Camera to Allow.';

const readPermission = (): Promise<PermissionStatus> =>
  navigator.permissions.query({ name: 'camera' });

export async function requestCameraAccess(): Promise<CameraAccess> {
  const { state } = await readPermission();
  if (state !== 'prompt') return state === 'granted' ? 'granted' : 'blocked';
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    for (const track of stream.getTracks()) track.stop();
  } catch (error) {
    // Any other failure is the camera's own, and the preview will explain it.
    if ((error as DOMException).name === 'NotAllowedError') {
      return (await readPermission()).state === 'denied' ? 'blocked' : 'denied';
    }
  }
  return 'granted';
}

export function watchForCameraAccess(onGranted: () => void): () => void {
  const watching = readPermission().then((permission) => {
    permission.onchange = () => permission.state === 'granted' && onGranted();
    return permission;
  });
  return () => void watching.then((permission) => (permission.onchange = null));
}

export const openCameraSettings = (): void => undefined;
