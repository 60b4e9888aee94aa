import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useOfflineDoubted } from '@/hooks/app/use-online';
import { useAccountId } from '@/hooks/app/use-workspace';
import { useScansShown } from '@/hooks/expense/use-draft';
import { useListsKeptFresh } from '@/hooks/lists/use-list-refresh';
import { useBackButton, useStartAtReport } from '@/hooks/navigation/use-start-at-report';
import { usePalette } from '@/hooks/ui/use-palette';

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
  useBackButton();
  const contentStyle = { backgroundColor: usePalette().page };
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle }}>
        <Stack.Screen name="index" />
        <Stack.Screen name="found" options={SHEET} />
        <Stack.Screen name="help" options={SHEET} />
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
      {accountId !== null && <WhileSignedIn key={accountId} />}
    </>
  );
}

function WhileSignedIn(): null {
  useStartAtReport();
  useListsKeptFresh();
  useScansShown();
  useOfflineDoubted();
  return null;
}
