import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import type { Editor } from '@/hooks/expense/use-editor';
import { useDuplicateCause, useShowsCompanyCard } from '@/hooks/expense/use-report-hints';
import type { Draft } from '@/libs/rules/draft';
import type { DuplicateCause } from '@/libs/rules/duplicates';
import { needsCard } from '@/libs/rules/expense-form';
import { describeFailure } from '@/libs/rules/failure';
import { kindOf, type ServerCopy } from '@/libs/rules/model';

const LOCK_REASONS: Record<ServerCopy, string | null> = {
  none: null,
  maybe:
    'The server may already have this expense. It would keep the old values and ignore an edit, so the fields are locked. Upload again to settle it: it cannot arrive twice.',
  stored:
    'The server has this expense, so its fields are locked. Receipts that are not sent yet can still be changed. Upload again to send them.',
};

const MAY_BE_REPEAT =
  'An earlier try got no clear answer, so this may mean that the server has the expense already. Check that before you change it. If it has, upload again and choose Already on the server.';

const DUPLICATES: Record<DuplicateCause, string> = {
  dayAndAmount: 'Possible duplicate: another expense has the same day and amount.',
  receipt: 'Possible duplicate: another expense has the same receipt.',
};

export function EditorNotices({
  draft,
  wasLedBack,
}: {
  draft: Draft;
  wasLedBack: boolean;
}): ReactElement {
  const { saved, isUnfinished } = draft;
  const first = isUnfinished
    ? 'Finish or delete this expense before you upload.'
    : 'Save or cancel this expense first.';
  return (
    <>
      {wasLedBack && <Notice tone="info" message={first} />}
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

/** Below the amount, which must not move as they come and go. */
export function EditorWarnings({ editor }: { editor: Editor }): ReactElement {
  const { draft, form } = editor;
  const duplicate = useDuplicateCause(editor);
  const claimsCardPayment =
    useShowsCompanyCard(draft) && kindOf(form.type) === 'monetary' && !needsCard(form);
  return (
    <>
      {claimsCardPayment && (
        <Notice
          tone="caution"
          icon="credit-card"
          message="The receipt shows a company card. If that paid, nothing is due to you."
        />
      )}
      <Notice tone="caution" icon="copy" message={duplicate && DUPLICATES[duplicate]} />
    </>
  );
}
