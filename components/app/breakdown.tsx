import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { PhotoList } from '@/components/receipts/photo-list';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useAllPhotos } from '@/hooks/receipts/use-found-photos';
import { usePalette } from '@/hooks/ui/use-palette';
import { restartApp } from '@/hooks/app/use-startup';
import { appName } from '@/libs/device/build';
import { logFault } from '@/libs/log';

import { Providers } from './providers';

/** Shown in place of the app when it cannot go on. */
export function Breakdown({ message }: { message: string }): ReactElement {
  const backgroundColor = usePalette().page;
  const photos = useAllPhotos() ?? [];
  const [showsPhotos, setShowsPhotos] = useState(false);
  if (showsPhotos) {
    return (
      <SafeAreaView role="main" style={{ flex: 1, backgroundColor }}>
        <PhotoList
          fileNames={photos}
          explanation="These are the receipt photos on this device. Share them to keep a copy."
          onClose={() => setShowsPhotos(false)}
        />
      </SafeAreaView>
    );
  }
  return (
    <ScrollView role="main" style={{ backgroundColor }} contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState
        icon="alert-triangle"
        title={`${appName} can’t open`}
        message={`${message}\n\nNothing has been deleted. Do not uninstall the app: that would erase what is not uploaded yet.`}
      >
        <Button label="Try again" look="filled" onPress={restartApp} />
        {photos.length > 0 && (
          <Button label="Show photos" look="tinted" onPress={() => setShowsPhotos(true)} />
        )}
      </EmptyState>
    </ScrollView>
  );
}

export function ErrorBoundary({ error }: ErrorBoundaryProps): ReactElement {
  useEffect(() => logFault('screen', error), [error]);
  return (
    <Providers>
      <Breakdown message="Something went wrong in the app." />
    </Providers>
  );
}
