import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { describeFailure } from '@/libs/rules/failure';
import type { Expense, ServerCopy } from '@/libs/rules/model';

const LOCK_REASONS: Record<ServerCopy, string | null> = {
  none: null,
  maybe:
    'The server may already have this expense. It would keep the old values and ignore an edit, so the fields are locked. Upload again to settle it: it cannot arrive twice.',
  stored:
    'The server has this expense, so its fields are locked. Receipts that are not sent yet can still be changed. Upload again to send them.',
};

const MAY_BE_REPEAT =
  'An earlier try got no clear answer, so this may mean that the server has the expense already. Check that before you change it. If it has, upload again and choose Already on the server.';

type Props = { saved: Expense | null; wasLedBack: boolean };

export function EditorNotices({ saved, wasLedBack }: Props): ReactElement {
  return (
    <>
      {wasLedBack && <Notice tone="info" message="Save or cancel this expense first." />}
      {saved?.failure && (
        <Notice tone="danger" message={`Failed: ${describeFailure(saved.failure)}`} />
      )}
      {saved?.serverCopy === 'none' && saved.failure?.mayBeRepeat && (
        <Notice tone="caution" message={MAY_BE_REPEAT} />
      )}
      <Notice tone="caution" icon="lock" message={saved && LOCK_REASONS[saved.serverCopy]} />
    </>
  );
}
