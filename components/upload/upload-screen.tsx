import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExpenseRow } from '@/components/report/expense-row';
import { Button } from '@/components/ui/button';
import { readableWidth, GUTTER, Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { useOnline } from '@/hooks/app/use-online';
import { useLeaveWhen } from '@/hooks/navigation/use-leave';
import { useReport, type ReportView } from '@/hooks/report/use-report';
import { useUploadControls, useUploadRun, type UploadRun } from '@/hooks/upload/use-upload-screen';
import { mayBeOnServerAlready } from '@/libs/rules/failure';
import { isUploaded, type ExpenseProgress } from '@/libs/rules/upload-progress';

import { UploadActions } from './upload-actions';
import { UploadStatus } from './upload-status';
import { UploadSummary } from './upload-summary';

export function UploadScreen(): ReactElement {
  const run = useUploadRun();
  const report = useReport();
  useLeaveWhen(run === null);
  return run && report ? <Upload run={run} report={report} /> : <Screen />;
}

function Upload({ run, report }: { run: UploadRun; report: ReportView }): ReactElement {
  const controls = useUploadControls(run, report);
  const { result } = controls;
  const isOnline = useOnline();

  const renderRow = ({ item }: { item: ExpenseProgress }): ReactElement => (
    <>
      <ExpenseRow
        testID="upload-row"
        expense={item.expense}
        baseCurrency={report.currency}
        onPress={!result || isUploaded(item) ? undefined : () => controls.edit(item.expense.id)}
      >
        <UploadStatus row={item} isRunning={!result} />
      </ExpenseRow>
      {result && mayBeOnServerAlready(item.expense) && (
        <Button
          label="Already on the server"
          look="tinted"
          disabled={!isOnline}
          onPress={() => controls.markOnServer(item.expense)}
          style={styles.rowAction}
        />
      )}
    </>
  );

  return (
    <Screen>
      {/* Stop is far from where Upload now was, so that a double tap cannot reach it. */}
      <TopBar title="Upload" right={!result && <Button label="Stop" onPress={controls.stop} />} />
      <View style={[readableWidth, styles.fill]}>
        <FlashList
          // The failures move to the top when it ends, and the list must start there.
          key={result ? 'ended' : 'running'}
          data={result?.rows ?? run.rows}
          keyExtractor={({ expense }) => expense.id}
          renderItem={renderRow}
          ListHeaderComponent={<UploadSummary run={run} report={report} controls={controls} />}
          contentContainerStyle={styles.list}
          maintainVisibleContentPosition={{ disabled: true }}
          tabIndex={0}
        />
        {result && <UploadActions result={result} controls={controls} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingHorizontal: GUTTER },
  rowAction: { marginTop: -4, marginBottom: 14 },
});
