import { useEffect, useState } from 'react';

import {
  HOW_TO_ALLOW_CAMERA,
  openCameraSettings,
  requestCameraAccess,
  watchForCameraAccess,
} from '@/libs/device/camera-access';
import type { CameraAccess } from '@/libs/device/contracts';
import { logFault } from '@/libs/log';

export type CameraPermission = {
  access: CameraAccess | 'asking';
  /** Set once Open settings has been tried, for those whom it did not help. */
  instructions: string | null;
  askAgain: () => void;
  openSettings: () => void;
};

/** Asks when the camera screen opens, never before. */
export function useCameraAccess(): CameraPermission {
  const [access, setAccess] = useState<CameraPermission['access']>('asking');
  const [instructions, setInstructions] = useState<string | null>(null);

  useEffect(() => {
    if (access !== 'asking') return;
    requestCameraAccess().then(setAccess, (error) => {
      logFault('camera.permission', error);
      setAccess('denied');
    });
  }, [access]);
  useEffect(() => watchForCameraAccess(() => setAccess('granted')), []);

  return {
    access,
    instructions,
    askAgain: () => setAccess('asking'),
    openSettings() {
      setInstructions(HOW_TO_ALLOW_CAMERA);
      openCameraSettings();
    },
  };
}
