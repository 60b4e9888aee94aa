import type { ReactElement } from 'react';

import { StatusLine } from '@/components/ui/status-line';
import type { ReportRow } from '@/hooks/report/use-report';
import { describeFailure } from '@/libs/rules/failure';
import { isLocked, kindOf, type ExpenseSummary } from '@/libs/rules/model';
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

/** The receipt may have been read after Save, when the editor could no longer say so. */
export function CardDoubt({ row }: { row: ReportRow }): ReactElement | null {
  const isClaimed = row.cardId === null && kindOf(row.type) === 'monetary';
  if (!row.showsCompanyCard || !isClaimed || isLocked(row)) return null;
  return (
    <StatusLine icon="credit-card" colour="caution" status="The receipt shows a company card" />
  );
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
