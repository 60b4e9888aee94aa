import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';

import type { DisplayedFile } from '@/libs/device/contracts';
import type { Receipt } from '@/libs/rules/model';

import { workspaceAtom } from './services';

export type ReceiptImage = { uri: string } | 'missing' | 'loading';

export function useReceiptImage({ fileName, sizeBytes }: Receipt): ReceiptImage {
  const { keeper } = useAtomValue(workspaceAtom);
  const [loaded, setLoaded] = useState<{ fileName: string; file: DisplayedFile | null }>();

  useEffect(() => {
    const loading = keeper.display({ fileName, sizeBytes }).catch(() => null);
    let isWanted = true;
    void loading.then((file) => isWanted && setLoaded({ fileName, file }));
    return () => {
      isWanted = false;
      void loading.then((file) => file?.release());
    };
  }, [keeper, fileName, sizeBytes]);

  if (loaded?.fileName !== fileName) return 'loading';
  return loaded.file ? { uri: loaded.file.uri } : 'missing';
}
