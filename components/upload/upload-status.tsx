import type { ReactElement } from 'react';

import { SavedStatus } from '@/components/report/saved-status';
import { StatusLine } from '@/components/ui/status-line';
import { isLocked } from '@/libs/rules/model';
import { countOf } from '@/libs/rules/text';
import { isUploaded, receiptsSent, type ExpenseProgress } from '@/libs/rules/upload-progress';

type Props = { row: ExpenseProgress; isRunning: boolean };

export function UploadStatus({ row, isRunning }: Props): ReactElement {
  const { expense } = row;
  if (isUploaded(row)) return <StatusLine icon="check-circle" colour="good" status="Uploaded" />;
  if (expense.uploadStatus === 'failed' || (!isRunning && isLocked(expense))) {
    return <SavedStatus expense={expense} />;
  }
  if (!isRunning || !row.isSending) {
    return <StatusLine icon="clock" colour="quietInk" status={isRunning ? 'Waiting' : 'Pending'} />;
  }
  const receipts =
    expense.serverCopy === 'stored' && expense.receiptCount > 0
      ? `${receiptsSent(row)} of ${countOf(expense.receiptCount, 'receipt')} done`
      : null;
  return <StatusLine icon="arrow-up-circle" colour="tint" status="Sending" reason={receipts} />;
}
