import type { PropsWithChildren, ReactElement } from 'react';

import { StatusLine } from '@/components/ui/status-line';
import { useRegion } from '@/hooks/app/use-region';
import type { ReportRow, UnfinishedRow } from '@/hooks/report/use-report';
import { TYPE_LABELS, type ExpenseSummary } from '@/libs/rules/model';
import { formatAmount } from '@/libs/rules/money';
import { formatDecimal, type Region } from '@/libs/rules/region';

import { RowCard } from './row-card';

type Props = PropsWithChildren<{
  testID: string;
  expense: ExpenseSummary & Partial<Pick<ReportRow, 'firstFile' | 'customer'>>;
  baseCurrency: string;
  onPress?: () => void;
}>;

const oneLine = (note: string): string => note.replace(/\s+/g, ' ').trim();

function quantityOf({ type, quantity }: ExpenseSummary, region: Region): string {
  if (quantity === null) return '';
  const shown = formatDecimal(quantity, region);
  return type === 'mileage' ? `Distance ${shown}` : `${shown} ${quantity === '1' ? 'day' : 'days'}`;
}

export function ExpenseRow({ expense, baseCurrency, ...card }: Props): ReactElement {
  const region = useRegion();
  const { type, className, currency, note, customer, firstFile, date, receiptCount } = expense;
  const isNamedAfterType = className.toLowerCase() === TYPE_LABELS[type].toLowerCase();
  const facts = [
    oneLine(note),
    !isNamedAfterType && className,
    quantityOf(expense, region),
    customer,
  ];
  const otherCurrency = currency === baseCurrency ? '' : ` ${currency}`;
  return (
    <RowCard
      {...{ ...card, type, firstFile, date, receiptCount }}
      facts={facts.filter((fact): fact is string => !!fact)}
      amount={formatAmount(expense.amountCents, currency, region) + otherCurrency}
      badge={TYPE_LABELS[type] + (type === 'rebilled' && expense.cardId !== null ? ' · card' : '')}
    />
  );
}

export function UnfinishedExpenseRow(props: {
  row: UnfinishedRow;
  currency: string;
  onPress: () => void;
}): ReactElement {
  const { row, currency, onPress } = props;
  const { type, firstFile, date, receiptCount, amountCents } = row;
  const region = useRegion();
  const facts = [oneLine(row.note), row.className].filter(Boolean);
  const nameless = row.isScanning ? 'Reading the receipt…' : 'Tap to finish';
  return (
    <RowCard
      testID="unfinished-row"
      {...{ type, firstFile, date, receiptCount, onPress }}
      facts={facts.length > 0 ? facts : [nameless]}
      amount={amountCents === null ? '' : formatAmount(amountCents, currency, region)}
      badge={type === 'regular' ? null : TYPE_LABELS[type]}
    >
      {row.isDuplicate && <DuplicateLine />}
    </RowCard>
  );
}

export const DuplicateLine = (): ReactElement => (
  <StatusLine icon="copy" colour="caution" status="Possible duplicate" />
);
