import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useWorkspace } from '@/hooks/app/use-workspace';
import { showDraft } from '@/hooks/expense/use-draft';
import { connectBackButton } from '@/libs/device/back-button';
import { loggedAs } from '@/libs/log';
import { findOpenDraft } from '@/services/drafts';

/** An account starts at its Report screen, with whatever it last had open on top. */
export function useStartAtReport(): void {
  const workspace = useWorkspace();
  const queries = useQueryClient();
  const start = useEffectEvent(async () => {
    // Another account's screens may still be there. One that opens during the read is the user's.
    const hadScreens = router.canDismiss();
    const draft = await findOpenDraft(workspace);
    if (hadScreens && router.canDismiss()) router.dismissAll();
    // Android can rebuild the screens in mid-upload.
    if (workspace.uploads.isRunning) router.navigate('/upload');
    else if (draft) showDraft(queries, workspace, draft);
  });
  useEffect(() => void start().catch(loggedAs('start.draft')), [workspace.accountId]);
}

export function useBackButton(): void {
  useEffect(() => connectBackButton(router), []);
}
