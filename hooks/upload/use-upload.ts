import { useQueryClient } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { keys } from '@/hooks/app/query-keys';
import type { ActionRunner } from '@/hooks/app/use-action';
import { useRegion } from '@/hooks/app/use-region';
import { useReread } from '@/hooks/app/use-view';
import { useWorkspace } from '@/hooks/app/use-workspace';
import { showDraft } from '@/hooks/expense/use-draft';
import { refreshEveryList } from '@/hooks/lists/use-list-refresh';
import { useConfirm } from '@/hooks/ui/use-confirmation';
import { haptics } from '@/libs/device/haptics';
import { formatDay } from '@/libs/rules/days';
import { isStaleValue } from '@/libs/rules/failure';
import { formatAmount } from '@/libs/rules/money';
import { countOf } from '@/libs/rules/text';
import type { Blocker } from '@/libs/rules/upload-gate';
import { viewDraft } from '@/services/drafts';
import { viewReport } from '@/services/report-view';
import { previewUpload } from '@/services/upload/gate';
import { upload } from '@/services/upload/upload';

export type UploadStarter = {
  /** Why the last try started nothing. It goes when the user sets off to mend that. */
  blocker: Blocker | null;
  dropBlocker: () => void;
  /** Asks first, and opens the Upload result screen. */
  ask: (before: () => Promise<void>) => void;
  /** From the Upload result screen. `before` can call it off. */
  retry: (before?: () => Promise<boolean>) => void;
};

const MOST_DUPLICATES_NAMED = 4;
export const STARTING_UPLOAD = { stage: 'upload.start', failure: 'The upload did not start.' };

export function useUpload(run: ActionRunner['run']): UploadStarter {
  const workspace = useWorkspace();
  const queries = useQueryClient();
  const region = useRegion();
  const confirm = useConfirm();
  const reread = useReread();
  const [blocker, setBlocker] = useState<Blocker | null>(null);
  const dropBlocker = useCallback(() => setBlocker(null), []);
  useFocusEffect(useCallback(() => dropBlocker, [dropBlocker]));

  async function showBlocker(found: Blocker): Promise<void> {
    haptics.error();
    if (found.cause !== 'draft') return setBlocker(found);
    const draft = await viewDraft(workspace, found.expenseId);
    if (draft) showDraft(queries, workspace, draft, { ledBack: 'yes' });
  }

  async function start(onBegan?: () => void): Promise<void> {
    const outcome = await upload(workspace, { onBegan, beforeEnd: () => reread(keys.report) });
    if ('cause' in outcome) return showBlocker(outcome);
    if (outcome.kind === 'complete') return haptics.success();
    haptics.error();
    const rows = workspace.uploads.run?.rows ?? [];
    if (rows.some(({ expense }) => isStaleValue(expense.failure))) refreshEveryList(queries);
  }

  async function askAndStart(): Promise<void> {
    const preview = await previewUpload(workspace);
    if ('cause' in preview) return showBlocker(preview);
    const { count, currency, totalCents, dueCents } = preview;
    const shown = (cents: number): string => `${formatAmount(cents, currency, region)} ${currency}`;
    const twins = (await viewReport(workspace)).expenses.filter(({ isDuplicate }) => isDuplicate);
    const named = twins
      .slice(0, MOST_DUPLICATES_NAMED)
      .map(
        ({ className, date, amountCents }) =>
          `\n${className}, ${formatDay(date, region)}, ${shown(amountCents)}`,
      );
    const more = twins.length > named.length ? `\nand ${twins.length - named.length} more` : '';
    const warning = twins.length > 0 ? `Possible duplicate:${named.join('')}${more}\n\n` : '';
    const isYes = await confirm({
      title: `Upload ${countOf(count, 'expense')}?`,
      message: `Total Expenses: ${shown(totalCents)}\nAmount Due You: ${shown(dueCents)}\n\n${warning}This cannot be undone. What the server has then leaves this device.`,
      yes: 'Upload now',
      no: 'Not yet',
    });
    if (isYes) await start(() => router.navigate('/upload'));
  }

  return {
    blocker,
    dropBlocker,
    ask: (before) =>
      run(STARTING_UPLOAD, async () => {
        dropBlocker();
        await before();
        await askAndStart();
      }),
    retry: (before) =>
      run(STARTING_UPLOAD, async () => {
        dropBlocker();
        if ((await before?.()) ?? true) await start();
      }),
  };
}
