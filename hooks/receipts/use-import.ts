import { keys } from '@/hooks/app/query-keys';
import { useIsRunning, type ActionRunner } from '@/hooks/app/use-action';
import { useReread } from '@/hooks/app/use-view';
import { useWorkspace } from '@/hooks/app/use-workspace';
import { chooseFiles, choosePhotos } from '@/libs/device/chooser';
import type { ChosenFile } from '@/libs/device/contracts';
import type { Draft } from '@/libs/rules/draft';
import { MAX_RECEIPTS } from '@/libs/rules/limits';
import { importAsPages } from '@/services/receipts/import';

export type Choosers = Record<'choosePhoto' | 'chooseFile', () => void> & { isImporting: boolean };

const IMPORTING = { stage: 'receipts.import', failure: 'Nothing was attached.' };

/** Opens one of the system's pickers as one of the screen's actions. */
export function useChoosers(
  action: ActionRunner,
  mostPhotos: number,
  take: (files: ChosenFile[]) => Promise<unknown>,
): Choosers {
  const { scanning } = useWorkspace();
  const choose = (pick: () => Promise<ChosenFile[]>): void =>
    action.run(IMPORTING, async () => {
      const picking = pick();
      scanning.warmUp();
      const files = await picking;
      if (files.length > 0) await take(files);
    });
  return {
    choosePhoto: () => choose(() => choosePhotos(mostPhotos)),
    chooseFile: () => choose(chooseFiles),
    isImporting: useIsRunning(action, IMPORTING),
  };
}

export function useImportAsPages(action: ActionRunner, { expenseId, receipts }: Draft): Choosers {
  const workspace = useWorkspace();
  const reread = useReread();
  return useChoosers(action, MAX_RECEIPTS - receipts.length, async (files) => {
    await importAsPages(workspace, { expenseId }, files);
    await reread((accountId) => keys.draft(accountId, expenseId));
  });
}
