import { useEffect, useState } from 'react';

import type { CameraFault, Picture, ReadyCamera } from '@/libs/device/contracts';
import { haptics } from '@/libs/device/haptics';
import { logEvent, logFault } from '@/libs/log';
import { Refusal } from '@/libs/rules/refusal';

// A camera that hangs raises no error.
const CAMERA_PATIENCE_MS = 15_000;

export type Shutter = {
  camera: ReadyCamera | null;
  fault: CameraFault | null;
  onReady: (camera: ReadyCamera) => void;
  onFault: (fault: CameraFault, cause?: unknown) => void;
  restart: () => void;
  /** Null until the camera is ready. */
  takePicture: (() => Promise<Picture>) | null;
};

function takeInTime(camera: ReadyCamera): Promise<Picture> {
  return new Promise((resolve, reject) => {
    haptics.shutter();
    const taking = camera.takePicture();
    function refuse(cause: unknown): void {
      logFault('camera.shutter', cause);
      reject(new Refusal('The camera did not take the photo. Try again.'));
    }
    const timer = setTimeout(() => {
      refuse(new Error('No picture came in time.'));
      taking.then((late) => late.release(), refuse);
    }, CAMERA_PATIENCE_MS);
    void taking.then(resolve, refuse).finally(() => clearTimeout(timer));
  });
}

export function useShutter(): Shutter {
  const [camera, setCamera] = useState<ReadyCamera | null>(null);
  const [fault, setFault] = useState<CameraFault | null>(null);

  useEffect(() => {
    if (camera || fault) return;
    const timer = setTimeout(() => {
      logEvent('camera.start', 'It was not ready in time.');
      setFault('failed');
    }, CAMERA_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [camera, fault]);

  return {
    camera,
    fault,
    onReady: setCamera,
    onFault(newFault, cause = new Error(newFault)) {
      logFault('camera.start', cause);
      setFault(newFault);
    },
    restart() {
      setCamera(null);
      setFault(null);
    },
    takePicture: camera && (() => takeInTime(camera)),
  };
}
