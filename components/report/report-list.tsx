import { FlashList } from '@shopify/flash-list';
import { dequal } from 'dequal';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { GUTTER } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useRegion } from '@/hooks/app/use-region';
import type { ReportRow, ReportView, UnfinishedRow } from '@/hooks/report/use-report';
import { nameDay, todayIn } from '@/libs/rules/days';
import type { Day } from '@/libs/rules/model';
import { formatAmount, sumTotals } from '@/libs/rules/money';

import { DuplicateLine, ExpenseRow, UnfinishedExpenseRow } from './expense-row';
import { CardDoubt, SavedStatus, StalePicks } from './saved-status';

type Item =
  | { kind: 'pile'; id: string }
  | { kind: 'unfinished'; id: string; row: UnfinishedRow }
  | { kind: 'day'; id: Day; rows: ReportRow[] }
  | { kind: 'expense'; id: string; row: ReportRow };

// A new expense appears at the top, and the list must not hold it out of sight.
const UNANCHORED = { disabled: true };

function itemsOf(expenses: ReportRow[], unfinished: UnfinishedRow[]): Item[] {
  const items: Item[] = unfinished.map((row) => ({ kind: 'unfinished', id: row.id, row }));
  if (items.length > 0) items.unshift({ kind: 'pile', id: 'pile' });
  let day: (Item & { kind: 'day' }) | undefined;
  for (const row of expenses) {
    if (day?.id !== row.date) items.push((day = { kind: 'day', id: row.date, rows: [] }));
    day.rows.push(row);
    items.push({ kind: 'expense', id: row.id, row });
  }
  return items;
}

type Props = { report: ReportView; header: ReactElement; onEdit: (expenseId: string) => void };

export function ReportList({ report, header, onEdit }: Props): ReactElement {
  const { expenses, unfinished, currency } = report;
  const region = useRegion();
  const items = useMemo(() => itemsOf(expenses, unfinished), [expenses, unfinished]);

  function renderItem({ item }: { item: Item }): ReactElement {
    switch (item.kind) {
      case 'pile':
        return <SectionTitle title="Unfinished" detail={`${unfinished.length}, in no total`} />;
      case 'unfinished':
        return <UnfinishedItem row={item.row} currency={currency} onEdit={onEdit} />;
      case 'day': {
        const subtotal = formatAmount(sumTotals(item.rows, currency).totalCents, currency, region);
        return <SectionTitle title={nameDay(item.id, todayIn(region), region)} detail={subtotal} />;
      }
      case 'expense':
        return <SavedItem row={item.row} currency={currency} onEdit={onEdit} />;
    }
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState icon="inbox" message="No expenses yet – tap Add expense" />}
      contentContainerStyle={styles.list}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED}
    />
  );
}

type ItemProps<Row> = Pick<Props, 'onEdit'> & { row: Row; currency: string };

// Every change reads the whole report again, and only the rows that differ need drawing.
const SavedItem = memo(function SavedItem({ row, currency, onEdit }: ItemProps<ReportRow>) {
  return (
    <ExpenseRow
      testID="expense-row"
      expense={row}
      baseCurrency={currency}
      onPress={() => onEdit(row.id)}
    >
      <SavedStatus expense={row} />
      <StalePicks picks={row.stalePicks} className={row.className} />
      <CardDoubt row={row} />
      {row.isDuplicate && <DuplicateLine />}
    </ExpenseRow>
  );
}, dequal);

const UnfinishedItem = memo(function UnfinishedItem(props: ItemProps<UnfinishedRow>) {
  const { row, currency, onEdit } = props;
  return <UnfinishedExpenseRow row={row} currency={currency} onPress={() => onEdit(row.id)} />;
}, dequal);

function SectionTitle({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <View testID="section" accessible style={styles.section}>
      <Text variant="label" colour="quietInk" style={styles.title}>
        {title}
      </Text>
      <Text variant="tag" colour="quietInk">
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER },
  section: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
    paddingHorizontal: 12,
    paddingTop: 10,
    paddingBottom: 6,
  },
  title: { flexGrow: 1 },
});
