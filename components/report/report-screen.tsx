import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { GUTTER, readableWidth, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useOpenDefaults } from '@/hooks/use-defaults';
import { useEditExpense } from '@/hooks/use-draft';
import { useFormContext } from '@/hooks/use-lists';
import { useReport, useStartNewReport } from '@/hooks/use-report';

import { ExpenseRow } from './expense-row';
import { ReportActions } from './report-actions';
import { SavedStatus } from './saved-status';
import { TotalCards } from './total-cards';
import { TripDescription } from './trip-description';

// A new expense appears at the top, and the list must not hold it out of sight.
const UNANCHORED = { disabled: true };

export function ReportScreen(): ReactElement {
  const report = useReport();
  const openDefaults = useOpenDefaults();
  const startNewReport = useStartNewReport();
  const { run, error } = useAction();
  const edit = useEditExpense(run);
  // Read ahead, so that the editor opens filled.
  useFormContext();

  if (!report) return <Screen />;
  const { serverDocId } = report;

  const header = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="largeTitle" style={styles.title}>
          Report
        </Text>
        <Button
          label="Defaults"
          icon="sliders"
          onPress={() => run('Defaults could not be opened.', openDefaults)}
        />
      </View>
      <TripDescription key={report.id} report={report} />
      {serverDocId !== null && (
        <Notice
          tone="info"
          message={`This report is document ${serverDocId} on the server, so its description can no longer change.`}
          action={{
            label: 'Start a new report',
            onPress: () => run('No new report was started.', () => startNewReport(serverDocId)),
          }}
        />
      )}
      <TotalCards report={report} />
    </View>
  );

  return (
    <Screen>
      <View style={[readableWidth, styles.fill]}>
        <FlashList
          data={report.expenses}
          renderItem={({ item }) => (
            <ExpenseRow
              testID="expense-row"
              expense={item}
              baseCurrency={report.currency}
              status={<SavedStatus expense={item} />}
              onPress={() => edit(item.id)}
            />
          )}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <EmptyState icon="plus-circle" message="No expenses yet – tap Add expense" />
          }
          contentContainerStyle={styles.list}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={UNANCHORED}
        />
        <ReportActions failure={error} onEdit={edit} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingHorizontal: GUTTER },
  header: { gap: 14, paddingTop: 12, paddingBottom: 16 },
  title: { maxWidth: '100%' },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
