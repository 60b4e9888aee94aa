import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ToolButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { GUTTER, readableWidth } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { themedStyles, usePalette } from '@/hooks/ui/use-palette';
import type { Capture } from '@/hooks/receipts/use-capture';
import { useShutter } from '@/hooks/receipts/use-shutter';
import { CameraPreview } from '@/libs/device/camera-preview';

import { CameraFailed } from './camera-troubles';
import { ChooseTools } from './choose-tools';
import { FramingGuide } from './framing-guide';

type Props = { capture: Capture; withoutCamera: ReactNode };

const HINTS = {
  expense: 'Each photo becomes an expense to finish later',
  page: 'Each photo becomes another page',
};

export function Viewfinder({ capture, withoutCamera }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { camera, takePicture, ...shutter } = useShutter();
  const isFocused = useIsFocused();
  const [torch, setTorch] = useState(false);
  const { purpose, isSeveral } = capture;

  if (shutter.fault) {
    return (
      <CameraFailed fault={shutter.fault} onRetry={shutter.restart}>
        {withoutCamera}
      </CameraFailed>
    );
  }
  const isWaiting = !takePicture || capture.isBusy;

  return (
    <>
      <View style={styles.frame}>
        {isFocused && (
          <CameraPreview torch={torch} onReady={shutter.onReady} onFault={shutter.onFault} />
        )}
        <FramingGuide />
        <Notice tone="danger" message={capture.error} style={styles.error} />
      </View>
      <View style={[readableWidth, styles.controls]}>
        <Text variant="callout" centred>
          {isSeveral && purpose !== 'retake'
            ? HINTS[purpose]
            : 'Get the whole receipt in the frame'}
        </Text>
        <View style={styles.row}>
          <View style={styles.side}>
            <ChooseTools capture={capture} />
          </View>
          <Touchable
            aria-label="Take photo"
            disabled={isWaiting}
            onPress={() => takePicture && capture.shoot(takePicture)}
            style={styles.ring}
          >
            {isWaiting ? (
              <ActivityIndicator aria-hidden color={palette.ink} />
            ) : (
              <View style={styles.disc} />
            )}
          </Touchable>
          <View style={styles.side}>
            {purpose !== 'retake' && (
              <ToolButton
                label="Several"
                icon="layers"
                colour="ink"
                isOn={isSeveral}
                onPress={capture.toggleSeveral}
              />
            )}
            {camera?.hasTorch && (
              <ToolButton
                label="Torch"
                icon={torch ? 'zap' : 'zap-off'}
                colour="ink"
                isOn={torch}
                onPress={() => setTorch(!torch)}
              />
            )}
          </View>
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: palette.card },
  error: { margin: GUTTER },
  controls: { gap: 8, padding: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  side: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  ring: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 38,
    borderWidth: 4,
    borderColor: palette.ink,
  },
  disc: { width: 60, height: 60, borderRadius: 30, backgroundColor: palette.ink },
}));
