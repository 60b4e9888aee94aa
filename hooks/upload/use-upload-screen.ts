import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';
import { toast } from 'sonner-native';

import { keys } from '@/hooks/app/query-keys';
import { useAction } from '@/hooks/app/use-action';
import { useRegion } from '@/hooks/app/use-region';
import { useReread } from '@/hooks/app/use-view';
import { useWorkspace } from '@/hooks/app/use-workspace';
import { useEditExpense } from '@/hooks/expense/use-draft';
import { openSignIn } from '@/hooks/navigation/screens';
import { useLeave } from '@/hooks/navigation/use-leave';
import { STARTING_NEW_REPORT, useOfferNewReport } from '@/hooks/report/use-new-report';
import { useConfirm } from '@/hooks/ui/use-confirmation';
import { shareText } from '@/libs/device/share';
import { formatDay } from '@/libs/rules/days';
import type { ExpenseSummary } from '@/libs/rules/model';
import { formatAmount } from '@/libs/rules/money';
import type { Blocker } from '@/libs/rules/upload-gate';
import type { Ending } from '@/libs/rules/upload-progress';
import { notesOn, resultOf, summaryText, type UploadResult } from '@/libs/rules/upload-result';
import type { ReportView } from '@/services/report-view';
import type { UploadRun } from '@/services/upload/monitor';
import { confirmOnServer } from '@/services/upload/upload';
import type { Workspace } from '@/services/workspace';

import { useUpload } from './use-upload';

export type { UploadRun };

export function useUploadRun(): UploadRun | null {
  const { uploads, accountId } = useWorkspace();
  const run = useSyncExternalStore(uploads.watch, () => uploads.run);
  return run?.accountId === accountId ? run : null;
}

export type UploadControls = {
  /** Null while it runs. */
  result: UploadResult | null;
  /** As it stands now: after a sign-in, none is needed any more. */
  ending: Ending | null;
  /** A 401 came straight after a sign-in, so signing in again will not help. */
  isSignInFutile: boolean;
  blocker: Blocker | null;
  failure: string | null;
  edit: (expenseId: string) => void;
  markOnServer: (expense: ExpenseSummary) => void;
} & Record<'stop' | 'retry' | 'signIn' | 'startNewReport' | 'share' | 'leave', () => void>;

export function useUploadControls(run: UploadRun, report: ReportView): UploadControls {
  const workspace = useWorkspace();
  const action = useAction();
  const { blocker, retry } = useUpload(action.run);
  const { offer } = useOfferNewReport();
  const confirm = useConfirm();
  const reread = useReread();
  const region = useRegion();
  const leave = useLeave();
  const result = run.ending && resultOf(run.rows, run.ending, report);
  usePreventRemove(run.ending === null, () => undefined);

  async function askIfOnServer(expense: ExpenseSummary): Promise<boolean> {
    const { className, date, amountCents, currency } = expense;
    const isYes = await confirm({
      title: 'Is it on the server?',
      message: `Check in your company’s system, or with your AP team, that it has ${className}, ${formatDay(date, region)}, for exactly ${formatAmount(amountCents, currency, region)} ${currency}. The app then sends only its receipts and removes it from this device. If it is not there, you will not be paid for it.`,
      yes: 'It is there',
      no: 'Not sure',
    });
    if (isYes) await confirmOnServer(workspace, expense.id).then(() => reread(keys.report));
    return isYes;
  }

  return {
    ...useSignInAndResume(run, () => retry()),
    result,
    blocker,
    failure: action.error,
    edit: useEditExpense(action.run),
    stop: workspace.uploads.stop,
    retry: () => retry(),
    markOnServer: (expense) => retry(() => askIfOnServer(expense)),
    startNewReport: () =>
      action.run(STARTING_NEW_REPORT, async () => {
        if (report.serverDocId !== null && (await offer(report.serverDocId))) leave();
      }),
    share: () =>
      action.run({ stage: 'upload.share', failure: 'The summary was not shared.' }, async () => {
        const sent = result?.sent ?? [];
        const notes = notesOn(sent, run.reportId, report.deliveries);
        const text = summaryText(run.tripDescription, sent, notes, report.currency, region);
        if ((await shareText(run.tripDescription, text)) === 'copied')
          toast.success('Summary copied');
      }),
    leave,
  };
}

/** A 401 leads to Sign-in, and the upload goes on after it. */
function useSignInAndResume(
  { ending }: UploadRun,
  resume: () => void,
): Pick<UploadControls, 'ending' | 'signIn' | 'isSignInFutile'> {
  const workspace = useWorkspace();
  const isFocused = useIsFocused();
  const expired = useRef<Workspace | null>(null);
  const [resumed, setResumed] = useState<{ by: Workspace; after: Ending | null } | null>(null);
  // The old ending stays on show until the next try begins, and for good if the gate stops that.
  const isAnswered = ending?.kind === 'signInNeeded' && resumed?.after === ending;
  const isRefused = ending?.kind === 'signInNeeded' && !isAnswered;
  const isSignInFutile = isRefused && !ending.wasTokenAccepted && resumed?.by === workspace;

  function signIn(): void {
    expired.current = workspace;
    openSignIn();
  }
  const askOnce = useEffectEvent(() => isRefused && !isSignInFutile && signIn());
  useEffect(() => void askOnce(), [ending]);

  const goOn = useEffectEvent(() => {
    if (!isFocused || !expired.current || expired.current === workspace) return;
    expired.current = null;
    setResumed({ by: workspace, after: ending });
    resume();
  });
  useEffect(() => goOn(), [isFocused, workspace]);
  return { ending: isAnswered ? { kind: 'partial' } : ending, signIn, isSignInFutile };
}
