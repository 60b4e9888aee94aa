import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { useAction } from '@/hooks/app/use-action';
import { useWorkspace } from '@/hooks/app/use-workspace';
import { useShowReceipts } from '@/hooks/expense/use-draft';
import { useLeaveWhen } from '@/hooks/navigation/use-leave';
import type { CameraFault, Picture, ReadyCamera } from '@/libs/device/contracts';
import { haptics } from '@/libs/device/haptics';
import { logEvent, logFault } from '@/libs/log';
import { Refusal } from '@/libs/rules/refusal';

// A camera that hangs raises no error.
const CAMERA_PATIENCE_MS = 15_000;

export type Shutter = {
  camera: ReadyCamera | null;
  fault: CameraFault | null;
  isBusy: boolean;
  error: string | null;
  onReady: (camera: ReadyCamera) => void;
  onFault: (fault: CameraFault, cause?: unknown) => void;
  restart: () => void;
  takePhoto: () => void;
};

function takeInTime(camera: ReadyCamera): Promise<Picture> {
  return new Promise((resolve, reject) => {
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

/** Takes one photo, attaches it to the draft and closes the screen. */
export function useShutter(expenseId: string): Shutter {
  const { keeper } = useWorkspace();
  const showReceipts = useShowReceipts(expenseId);
  const { run, isBusy, error } = useAction();
  const [camera, setCamera] = useState<ReadyCamera | null>(null);
  const [fault, setFault] = useState<CameraFault | null>(null);
  const [isAttached, setAttached] = useState(false);

  // Leaving now would let the expense be saved without the photo.
  usePreventRemove(isBusy && !isAttached, () => undefined);
  useLeaveWhen(isAttached);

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
    isBusy: isBusy || isAttached,
    error,
    onReady: setCamera,
    onFault(newFault, cause = new Error(newFault)) {
      logFault('camera.start', cause);
      setFault(newFault);
    },
    restart() {
      setCamera(null);
      setFault(null);
    },
    takePhoto() {
      if (!camera || isAttached) return;
      run({ stage: 'receipts.attach', failure: 'The photo was not saved.' }, async () => {
        haptics.shutter();
        showReceipts(await keeper.attach(expenseId, await takeInTime(camera)));
        setAttached(true);
      });
    },
  };
}
