import { CameraView } from 'expo-camera';
import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CameraPreviewProps } from './contracts';
import { pictureOf } from './picture';

// expo-camera does not tell whether there is a torch. Most iPads have none.
const hasTorch = !(Platform.OS === 'ios' && Platform.isPad);

export function CameraPreview({ torch, onReady, onFault }: CameraPreviewProps): ReactElement {
  const view = useRef<CameraView>(null);

  async function announceReady(): Promise<void> {
    const camera = view.current;
    if (!camera) return;
    // iOS reports ready even without a camera.
    if (Platform.OS === 'ios' && (await camera.getAvailableLensesAsync()).length === 0) {
      return onFault('missing');
    }
    onReady({
      hasTorch,
      // `exif` and `skipProcessing` stay off, or Android's pixels would not be turned upright.
      takePicture: async () => pictureOf(await camera.takePictureAsync({ pictureRef: true })),
    });
  }

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      onCameraReady={() => void announceReady().catch((error) => onFault('failed', error))}
      onMountError={(error) =>
        onFault(/no (available )?camera/i.test(error.message) ? 'missing' : 'failed', error)
      }
    />
  );
}
