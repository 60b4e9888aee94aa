import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { usePalette } from '@/hooks/use-palette';
import { restartApp } from '@/hooks/use-startup';

/** Shown in place of the app when it cannot go on. */
export function Breakdown({ message }: { message: string }): ReactElement {
  const backgroundColor = usePalette().page;
  return (
    <ScrollView role="main" style={{ backgroundColor }} contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState
        icon="alert-triangle"
        title="Expenses can’t open"
        message={`${message}\n\nNothing has been deleted. Do not uninstall the app: that would erase what is not uploaded yet.`}
      >
        <Button label="Try again" look="filled" onPress={restartApp} />
      </EmptyState>
    </ScrollView>
  );
}

export function ErrorBoundary(): ReactElement {
  return <Breakdown message="Something went wrong in the app." />;
}
