import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';

import { useOwnQueryClient } from '@/hooks/app/query-client';
import { RegionContext, useDeviceRegion } from '@/hooks/app/use-region';
import { PaletteContext, useDevicePalette } from '@/hooks/ui/use-palette';

/** What any screen may rely on, also the one that says that the app cannot start. */
export function Providers({ children }: PropsWithChildren): ReactElement {
  return (
    <QueryClientProvider client={useOwnQueryClient()}>
      <DeviceSettings>{children}</DeviceSettings>
    </QueryClientProvider>
  );
}

// One listener each, since every text and every row asks for these.
function DeviceSettings({ children }: PropsWithChildren): ReactElement {
  return (
    <PaletteContext value={useDevicePalette()}>
      <RegionContext value={useDeviceRegion()}>{children}</RegionContext>
    </PaletteContext>
  );
}
