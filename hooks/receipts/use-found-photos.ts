import { useQuery, useQueryClient } from '@tanstack/react-query';

import { keys } from '@/hooks/app/query-keys';
import { useAction } from '@/hooks/app/use-action';
import { useApp } from '@/hooks/app/use-workspace';
import { toDelete, useConfirm } from '@/hooks/ui/use-confirmation';
import { sharePhoto } from '@/libs/device/share';
import { thisDevice } from '@/libs/device/this-device';

/** The receipt files that no expense names, as after the database was lost. */
export function useStrays(): string[] | undefined {
  const { keeper } = useApp();
  return useQuery({ queryKey: keys.strays, queryFn: () => keeper.listStrays() }).data;
}

/** Every receipt file, for when the database cannot be opened at all. */
export const useAllPhotos = (): string[] | undefined =>
  useQuery({ queryKey: keys.allPhotos, queryFn: () => thisDevice.folder.list() }).data;

export function useSharePhoto(): {
  share: (uri: string, fileName: string) => void;
  error: string | null;
} {
  const { run, error } = useAction();
  const step = { stage: 'strays.share', failure: 'The photo was not shared.' };
  return { share: (uri, fileName) => run(step, () => sharePhoto(uri, fileName)), error };
}

export function useRemoveStray(): { remove: (fileName: string) => void; error: string | null } {
  const { keeper } = useApp();
  const queries = useQueryClient();
  const confirm = useConfirm();
  const { run, error } = useAction();
  return {
    error,
    remove: (fileName) =>
      run({ stage: 'strays.delete', failure: 'The photo was not deleted.' }, async () => {
        if (!(await confirm(toDelete('photo', 'This may be the only copy of the receipt.'))))
          return;
        await keeper.removeStrays([fileName]);
        await queries.invalidateQueries({ queryKey: keys.strays });
      }),
  };
}
