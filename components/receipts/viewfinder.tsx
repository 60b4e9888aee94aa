import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { GUTTER } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TopBar } from '@/components/ui/top-bar';
import { Touchable } from '@/components/ui/touchable';
import { themedStyles, usePalette } from '@/hooks/ui/use-palette';
import { useShutter } from '@/hooks/receipts/use-shutter';
import { CameraPreview } from '@/libs/device/camera-preview';

import { CameraFailed } from './camera-troubles';
import { FramingGuide } from './framing-guide';

type Props = { expenseId: string; title: string; close: ReactElement };

export function Viewfinder({ expenseId, title, close }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const shutter = useShutter(expenseId);
  const isFocused = useIsFocused();
  const [torch, setTorch] = useState(false);

  if (shutter.fault) {
    return (
      <>
        <TopBar title="Camera" left={close} />
        <CameraFailed fault={shutter.fault} onRetry={shutter.restart} />
      </>
    );
  }

  const torchButton = shutter.camera?.hasTorch && (
    <Touchable
      aria-label="Torch"
      accessibilityHint={torch ? 'On' : 'Off'}
      {...{ 'aria-pressed': torch }}
      onPress={() => setTorch(!torch)}
      style={styles.torch}
    >
      <Icon name={torch ? 'zap' : 'zap-off'} colour={torch ? 'caution' : 'ink'} size={24} />
    </Touchable>
  );
  const isWaiting = !shutter.camera || shutter.isBusy;

  return (
    <>
      <TopBar title={title} left={close} right={torchButton} />
      <View style={styles.frame}>
        {isFocused && (
          <CameraPreview torch={torch} onReady={shutter.onReady} onFault={shutter.onFault} />
        )}
        <FramingGuide />
        <Notice tone="danger" message={shutter.error} style={styles.error} />
      </View>
      <View style={styles.controls}>
        <Text variant="callout" centred>
          Move close: fill the frame from top to bottom
        </Text>
        <Touchable
          aria-label="Take photo"
          disabled={isWaiting}
          onPress={shutter.takePhoto}
          style={styles.ring}
        >
          {isWaiting ? (
            <ActivityIndicator aria-hidden color={palette.ink} />
          ) : (
            <View style={styles.disc} />
          )}
        </Touchable>
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: palette.card },
  error: { margin: GUTTER },
  torch: { alignItems: 'center', justifyContent: 'center' },
  controls: { alignItems: 'center', gap: 12, padding: GUTTER, paddingTop: 12 },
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
