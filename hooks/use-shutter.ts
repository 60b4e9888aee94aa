import { usePreventRemove } from 'expo-router/react-navigation';
import { useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';

import type { CameraFault, Picture, ReadyCamera } from '@/libs/device/contracts';
import { haptics } from '@/libs/device/haptics';
import { Refusal } from '@/libs/rules/refusal';

import { useAction } from './use-action';
import { useLeaveWhen } from './use-leave';
import { changeReceiptsAtom } from './use-receipt-actions';

// A camera that hangs raises no error.
const CAMERA_PATIENCE_MS = 15_000;

export type Shutter = {
  camera: ReadyCamera | null;
  fault: CameraFault | null;
  isBusy: boolean;
  error: string | null;
  onReady: (camera: ReadyCamera) => void;
  onFault: (fault: CameraFault) => void;
  restart: () => void;
  takePhoto: () => void;
};

function takeInTime(camera: ReadyCamera): Promise<Picture> {
  return new Promise((resolve, reject) => {
    const taking = camera.takePicture();
    const refuse = (): void => reject(new Refusal('The camera did not take the photo. Try again.'));
    const timer = setTimeout(() => {
      refuse();
      taking.then((late) => late.release(), refuse);
    }, CAMERA_PATIENCE_MS);
    void taking.then(resolve, refuse).finally(() => clearTimeout(timer));
  });
}

/** Takes one photo, attaches it to the draft and closes the screen. */
export function useShutter(): Shutter {
  const changeReceipts = useSetAtom(changeReceiptsAtom);
  const { run, isBusy, error } = useAction();
  const [camera, setCamera] = useState<ReadyCamera | null>(null);
  const [fault, setFault] = useState<CameraFault | null>(null);
  const [isAttached, setAttached] = useState(false);

  // Leaving now would let the expense be saved without the photo.
  usePreventRemove(isBusy && !isAttached, () => undefined);
  useLeaveWhen(isAttached);

  useEffect(() => {
    if (camera || fault) return;
    const timer = setTimeout(() => setFault('failed'), CAMERA_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [camera, fault]);

  return {
    camera,
    fault,
    isBusy: isBusy || isAttached,
    error,
    onReady: setCamera,
    onFault: setFault,
    restart() {
      setCamera(null);
      setFault(null);
    },
    takePhoto() {
      if (!camera || isAttached) return;
      run('The photo was not saved.', async () => {
        haptics.shutter();
        await changeReceipts(async (keeper, expenseId) =>
          keeper.attach(expenseId, await takeInTime(camera)),
        );
        setAttached(true);
      });
    },
  };
}
