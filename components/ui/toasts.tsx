import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { Toaster } from 'sonner-native';

// Clear of the Report screen's buttons.
const OFFSET = 96;
// The library's own animation does not run in a browser.
const FADE = { enter: FadeIn, exit: FadeOut };

export function Toasts(): ReactElement {
  return (
    <View role="status" style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Toaster
        position="bottom-center"
        offset={OFFSET}
        theme="system"
        fullWindowOverlay={false}
        animation={FADE}
      />
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
