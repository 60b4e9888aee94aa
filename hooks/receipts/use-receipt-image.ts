import { useEffect, useState } from 'react';

import { useApp } from '@/hooks/app/use-workspace';
import type { DisplayedFile } from '@/libs/device/contracts';
import { thisDevice } from '@/libs/device/this-device';
import { loggedAs } from '@/libs/log';
import type { Receipt } from '@/libs/rules/model';
import type { FileState } from '@/services/receipts/files';

export type ReceiptImage = { uri: string } | Exclude<FileState, 'intact'> | 'loading';

/** Holds a file of the receipt folder open for as long as it is on show. */
export function useFileImage(fileName: string): { uri: string } | 'missing' | 'loading' {
  const [loaded, setLoaded] = useState<{ fileName: string; file?: DisplayedFile }>();
  useEffect(() => {
    const loading = thisDevice.folder.display(fileName).catch(loggedAs('receipts.display'));
    let isWanted = true;
    void loading.then((file) => isWanted && setLoaded({ fileName, file }));
    return () => {
      isWanted = false;
      void loading.then((file) => file?.release());
    };
  }, [fileName]);

  if (loaded?.fileName !== fileName) return 'loading';
  return loaded.file ? { uri: loaded.file.uri } : 'missing';
}

/** The photo shows at once, and gives way to a warning if its bytes turn out to have changed. */
export function useReceiptImage({ fileName, sizeBytes, digest }: Receipt): ReceiptImage {
  const { keeper } = useApp();
  const image = useFileImage(fileName);
  const [found, setFound] = useState<{ fileName: string; state: FileState }>();
  useEffect(() => {
    keeper
      .inspect({ fileName, sizeBytes, digest })
      .then((state) => setFound({ fileName, state }), loggedAs('receipts.inspect'));
  }, [keeper, fileName, sizeBytes, digest]);
  return found?.fileName === fileName && found.state !== 'intact' ? found.state : image;
}
