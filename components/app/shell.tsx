import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { Confirmation } from '@/components/ui/confirmation';
import { Toasts } from '@/components/ui/toasts';
import { RegionContext, useDeviceRegion } from '@/hooks/app/use-region';
import { useStartup } from '@/hooks/app/use-startup';
import { RunningContext } from '@/hooks/app/use-workspace';
import { ScannerHost } from '@/libs/device/scanner';

import { Breakdown } from './breakdown';
import { Navigator } from './navigator';
import { Providers } from './providers';

void SplashScreen.preventAutoHideAsync();

export function Shell(): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <Providers>
          <Started />
          <Confirmation />
          <Toasts />
        </Providers>
        <ScannerHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function Started(): ReactElement | null {
  const { running, failure } = useStartup();
  const region = useDeviceRegion();
  useFonts(Feather.font);
  const isSettled = running !== null || failure !== null;
  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (failure) return <Breakdown message={failure} />;
  return (
    running && (
      <RunningContext value={running}>
        <RegionContext value={region}>
          <Navigator />
        </RegionContext>
      </RunningContext>
    )
  );
}
