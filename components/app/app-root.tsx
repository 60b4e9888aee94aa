import Feather from '@expo/vector-icons/Feather';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { Confirmation } from '@/components/ui/confirmation';
import { Toasts } from '@/components/ui/toasts';
import { useStartup } from '@/hooks/use-startup';
import { ScannerHost } from '@/libs/device/scanner';

import { Breakdown } from './breakdown';
import { Navigator } from './navigator';

void SplashScreen.preventAutoHideAsync();

// No Jotai provider: Android can rebuild this tree while the database and an upload live on.
export function AppRoot(): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <Started />
        <Confirmation />
        <Toasts />
        <ScannerHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function Started(): ReactElement | null {
  const startup = useStartup();
  useFonts(Feather.font);
  const isSettled = startup.phase === 'ready' || startup.phase === 'failed';
  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (startup.phase === 'failed') return <Breakdown message={startup.message} />;
  if (!isSettled) return null;
  return (
    <QueryClientProvider client={startup.queryClient}>
      <Navigator />
    </QueryClientProvider>
  );
}
