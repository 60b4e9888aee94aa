import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import { loggedAs } from '@/libs/log';

import type { CameraPreviewProps } from './contracts';
import { pictureOfFrame } from './picture.web';

// expo-camera's browser build cannot ask for more than 640 × 480, too little to read a receipt.
const LARGEST_BACK_CAMERA = {
  facingMode: 'environment',
  width: { ideal: 16_384 },
  height: { ideal: 16_384 },
  resizeMode: 'none',
};

// The frame's whole height shows, so that the guide means the same on any window.
const FULL_HEIGHT = { position: 'absolute', height: '100%', alignSelf: 'center' } as const;

export function CameraPreview({ torch, onReady, onFault }: CameraPreviewProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const reportFault = useEffectEvent(onFault);

  useEffect(() => {
    const element = video.current as HTMLVideoElement;
    const starting = navigator.mediaDevices.getUserMedia({ video: LARGEST_BACK_CAMERA }).then(
      (stream) => {
        const [started] = stream.getVideoTracks();
        started?.addEventListener('ended', () => reportFault('failed'));
        element.srcObject = stream;
        setTrack(started);
        return started;
      },
      (error: DOMException) =>
        reportFault(error.name === 'NotFoundError' ? 'missing' : 'failed', error),
    );
    return () =>
      void starting.then((started) => {
        started?.stop();
        // Or the player lives on, holding its last frame.
        element.srcObject = null;
      });
  }, []);

  const hasTorch = Boolean((track?.getCapabilities() as { torch?: boolean } | undefined)?.torch);
  useEffect(() => {
    const advanced = [{ torch } as MediaTrackConstraintSet];
    if (!hasTorch) return;
    track?.applyConstraints({ ...LARGEST_BACK_CAMERA, advanced }).catch(loggedAs('camera.torch'));
  }, [track, hasTorch, torch]);

  return (
    <video
      ref={video}
      style={FULL_HEIGHT}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={({ currentTarget }) =>
        onReady({
          hasTorch,
          takePicture: () => pictureOfFrame(currentTarget),
        })
      }
    />
  );
}
