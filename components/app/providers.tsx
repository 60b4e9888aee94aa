import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';

import { useOwnQueryClient } from '@/hooks/app/query-client';
import { PaletteContext, useDevicePalette } from '@/hooks/ui/use-palette';

/** Also under the screen that says that the app cannot start, so nothing here may fail. */
export function Providers({ children }: PropsWithChildren): ReactElement {
  return (
    <QueryClientProvider client={useOwnQueryClient()}>
      <PaletteContext value={useDevicePalette()}>{children}</PaletteContext>
    </QueryClientProvider>
  );
}
