import type { ReactElement } from 'react';

import { StatusLine } from '@/components/ui/status-line';
import { isLocked, type ExpenseSummary } from '@/libs/rules/model';

/** How the last upload left an expense. Nothing for one that is simply not sent. */
export function SavedStatus({ expense }: { expense: ExpenseSummary }): ReactElement | null {
  if (expense.uploadStatus === 'failed') {
    return (
      <StatusLine
        icon="alert-circle"
        colour="danger"
        status="Failed"
        reason={expense.uploadError}
      />
    );
  }
  if (!isLocked(expense)) return null;
  return <StatusLine icon="lock" colour="caution" status="Unfinished" reason="upload again" />;
}
