import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DARK, PaletteContext, usePalette } from '@/hooks/ui/use-palette';

export const GUTTER = 16;

/** Keeps content at a readable width on a tablet. */
export const readableWidth: ViewStyle = { width: '100%', maxWidth: 760, alignSelf: 'center' };

/** The buttons under a list. */
export const footer: ViewStyle = {
  gap: 10,
  paddingHorizontal: GUTTER,
  paddingTop: 10,
  paddingBottom: 14,
};

// A covered screen keeps its layout and scroll position, but is out of sight and reach.
const COVERED = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

type Props = PropsWithChildren<{ isSheet?: boolean }>;

/** A sheet's content scrolls under the home bar, and on iOS starts below the status bar. */
export function Screen({ isSheet, children }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const frame = {
    backgroundColor: isSheet ? palette.sheet : palette.page,
    paddingTop: isSheet && Platform.OS === 'ios' ? 8 : insets.top,
    paddingBottom: isSheet ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // Were this view flattened, iOS would stretch a sheet's scroll view over its header.
    <View role="main" collapsable={false} style={[styles.fill, frame, !useIsFocused() && COVERED]}>
      {children}
    </View>
  );
}

/** The camera and the viewer are dark in either setting. */
export function DarkScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <PaletteContext value={DARK}>
      <StatusBar style="light" />
      <Screen>{children}</Screen>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
