import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useListsKeptFresh } from '@/hooks/use-list-refresh';
import { useBackIsCancel, useStartAtReport } from '@/hooks/use-navigation-rules';
import { usePalette } from '@/hooks/use-palette';
import { useAccountId } from '@/hooks/use-session';

// In a browser only a transparent modal leaves the screen below laid out. Otherwise a covered
// list would lose its place and render every row.
const inBrowser = { web: 'transparentModal' } as const;

// Android's sheet cannot hold back a swipe to ask about changes, so there it is a full page.
const SHEET = {
  presentation: Platform.select({ ...inBrowser, ios: 'formSheet', default: 'modal' } as const),
  sheetGrabberVisible: true,
};
const FULL_SCREEN = {
  presentation: Platform.select({ ...inBrowser, default: 'fullScreenModal' } as const),
};

export function Navigator(): ReactElement {
  const accountId = useAccountId();
  useListsKeptFresh();
  useStartAtReport(accountId);
  useBackIsCancel();
  const contentStyle = { backgroundColor: usePalette().page };
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={accountId !== null}>
        <Stack.Screen name="expense" options={SHEET} />
        <Stack.Screen name="defaults" options={SHEET} />
        <Stack.Screen name="picker" options={SHEET} />
        <Stack.Screen name="camera" options={FULL_SCREEN} />
        <Stack.Screen name="receipt" options={FULL_SCREEN} />
        <Stack.Screen name="upload" options={FULL_SCREEN} />
        <Stack.Screen name="sign-in" options={FULL_SCREEN} />
      </Stack.Protected>
    </Stack>
  );
}
