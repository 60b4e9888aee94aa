import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import type { Expense, ServerCopy } from '@/libs/rules/model';

const LOCK_REASONS: Record<ServerCopy, string | null> = {
  none: null,
  maybe:
    'The server may already have this expense. It would keep the old values and ignore an edit, so the fields are locked. Upload again to settle it: it cannot arrive twice.',
  stored:
    'The server has this expense, so its fields are locked. Receipts that are not sent yet can still be changed. Upload again to send them.',
};

type Props = { saved: Expense | null; wasLedBack: boolean };

export function EditorNotices({ saved, wasLedBack }: Props): ReactElement {
  return (
    <>
      {wasLedBack && <Notice tone="info" message="Save or cancel this expense first." />}
      {saved?.uploadError && <Notice tone="danger" message={`Failed: ${saved.uploadError}`} />}
      <Notice tone="caution" icon="lock" message={saved && LOCK_REASONS[saved.serverCopy]} />
    </>
  );
}
