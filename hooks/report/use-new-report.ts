import { keys } from '@/hooks/app/query-keys';
import { useReread } from '@/hooks/app/use-view';
import { useWorkspace } from '@/hooks/app/use-workspace';
import { useConfirm } from '@/hooks/ui/use-confirmation';
import { startNewReport } from '@/services/report';
import { viewReport } from '@/services/report-view';

export const STARTING_NEW_REPORT = { stage: 'report.renew', failure: 'No new report was started.' };

/** Each resolves to whether a new report was started. */
type Offers = {
  offer: (serverDocId: string) => Promise<boolean>;
  offerIfEmpty: () => Promise<boolean>;
};

export function useOfferNewReport(): Offers {
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const reread = useReread();

  async function ask(message: string, no: string): Promise<boolean> {
    const isYes = await confirm({
      title: 'Start a new report?',
      yes: 'Start a new report',
      message,
      no,
    });
    if (isYes) await startNewReport(workspace).then(() => reread(keys.report));
    return isYes;
  }
  return {
    offer: (serverDocId) =>
      ask(
        `Whatever the server already has stays in document ${serverDocId}. The rest goes into a new one, and nothing arrives twice.`,
        'Cancel',
      ),
    async offerIfEmpty() {
      const { serverDocId, expenses } = await viewReport(workspace);
      if (serverDocId === null || expenses.length > 0) return false;
      return ask(
        `Nothing is left to send. If you keep this report, the next expenses also go into document ${serverDocId}.`,
        'Keep this report',
      );
    },
  };
}
