import type { ReactElement } from 'react';

import { StatusLine } from '@/components/ui/status-line';
import { describeFailure } from '@/libs/rules/failure';
import { isLocked, type ExpenseSummary } from '@/libs/rules/model';
import { nameOf, type NamedPick } from '@/libs/rules/picks';

/** How the last upload left an expense. Nothing for one that is simply not sent. */
export function SavedStatus({ expense }: { expense: ExpenseSummary }): ReactElement | null {
  if (expense.failure) {
    return (
      <StatusLine
        icon="alert-circle"
        colour="danger"
        status="Failed"
        reason={describeFailure(expense.failure)}
      />
    );
  }
  if (!isLocked(expense)) return null;
  return <StatusLine icon="lock" colour="caution" status="Interrupted" reason="upload again" />;
}

export function StalePicks({
  picks,
  className,
}: {
  picks: NamedPick[];
  className: string;
}): ReactElement | null {
  if (picks.length === 0) return null;
  const names = picks.map((pick) =>
    nameOf(pick, pick.list === 'expense-classes' ? className : undefined),
  );
  return (
    <StatusLine
      icon="alert-triangle"
      colour="caution"
      status="No longer valid"
      reason={names.join(', ')}
    />
  );
}
