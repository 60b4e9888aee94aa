import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { MIGRATIONS } from '@/db/bundled-migrations';
import { openDatabase } from '@/db/database';
import { endInterruptedUploads } from '@/db/uploads';
import { claimStorage } from '@/libs/device/claim-storage';
import { watchConnection } from '@/libs/device/connection';
import { newId } from '@/libs/device/crypto';
import { loadTurnedPicture } from '@/libs/device/picture';
import { receiptFolder } from '@/libs/device/receipt-folder';
import { connectToSqlite } from '@/libs/device/sqlite';
import { createReceiptKeeper } from '@/services/receipts/keeper';
import { explainFailure } from '@/libs/rules/refusal';

import { queryClientAtom, servicesAtom } from './services';
import { restoreSessionAtom } from './use-session';

type Startup = { phase: 'idle' | 'opening' | 'ready' } | { phase: 'failed'; message: string };

const startupAtom = atom<Startup>({ phase: 'idle' });

const startAtom = atom(null, async (get, set) => {
  if (get(startupAtom).phase !== 'idle') return;
  set(startupAtom, { phase: 'opening' });
  onlineManager.setEventListener(watchConnection);
  try {
    await claimStorage();
    const database = await openDatabase(await connectToSqlite(), MIGRATIONS);
    const keeper = createReceiptKeeper({
      database,
      folder: receiptFolder,
      newId,
      loadTurnedPicture,
    });
    await database.write((tx) => endInterruptedUploads(tx, newId));
    set(servicesAtom, { database, keeper, newId });
    await set(restoreSessionAtom);
    set(startupAtom, { phase: 'ready' });
    void keeper.sweep().catch(() => undefined);
  } catch (error) {
    const message = explainFailure(error, 'Your saved expenses could not be opened.');
    set(startupAtom, { phase: 'failed', message });
  }
});

export function useStartup(): Startup & { queryClient: QueryClient } {
  const start = useSetAtom(startAtom);
  useEffect(() => void start(), [start]);
  return { ...useAtomValue(startupAtom), queryClient: useAtomValue(queryClientAtom) };
}

export const restartApp = (): void => void reloadAppAsync();
