import { FlashList } from '@shopify/flash-list';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExpenseRow } from '@/components/report/expense-row';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { footer, GUTTER, readableWidth, Screen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { useAction } from '@/hooks/use-action';
import { useEditExpense } from '@/hooks/use-draft';
import { useLeave, useScreenSubject } from '@/hooks/use-leave';
import { useOnline } from '@/hooks/use-online';
import { useReport } from '@/hooks/use-report';
import { signInToUpload, useUpload, useUploadRun } from '@/hooks/use-upload';
import { isUploaded, rowsAsSaved } from '@/libs/rules/upload-progress';

import { UploadHoldups } from './upload-holdups';
import { UploadStatus } from './upload-status';
import { UploadSummary } from './upload-summary';

export function UploadScreen(): ReactElement {
  const currentRun = useUploadRun();
  const run = useScreenSubject(currentRun);
  const report = useReport();
  const upload = useUpload();
  const action = useAction();
  const edit = useEditExpense(action.run);
  const leave = useLeave();
  const isOnline = useOnline();
  const isRunning = currentRun?.ending === null;
  usePreventRemove(isRunning, () => undefined);

  if (!run || !report) return <Screen />;
  const rows = isRunning ? run.progress.rows : rowsAsSaved(run.progress.rows, report.expenses);
  const canGoOn = !isRunning && !rows.every(isUploaded);

  return (
    <Screen>
      {/* Stop is far from where Upload was, so that a double tap cannot reach it. */}
      <TopBar
        title="Upload"
        right={isRunning && <Button label="Stop" onPress={() => run.controller.abort()} />}
      />
      <View style={[readableWidth, styles.fill]}>
        <FlashList
          data={rows}
          extraData={isRunning}
          renderItem={({ item }) => (
            <ExpenseRow
              testID="upload-row"
              expense={item.expense}
              baseCurrency={report.currency}
              status={<UploadStatus row={item} isRunning={isRunning} />}
              onPress={isRunning || isUploaded(item) ? undefined : () => edit(item.expense.id)}
            />
          )}
          ListHeaderComponent={
            <UploadSummary run={{ ...run, progress: { ...run.progress, rows } }} />
          }
          contentContainerStyle={styles.list}
          maintainVisibleContentPosition={{ disabled: true }}
          tabIndex={0}
        />
        <View style={footer}>
          <Notice tone="danger" message={action.error} />
          {canGoOn && <UploadHoldups onEdit={edit} />}
          {canGoOn &&
            (run.ending?.kind === 'signInNeeded' ? (
              <Button label="Sign in to continue" look="filled" onPress={signInToUpload} />
            ) : (
              <Button
                label="Retry failed"
                look="filled"
                disabled={!isOnline}
                onPress={() => upload('retry')}
              />
            ))}
          {!isRunning && (
            <Button label="Back to report" look={canGoOn ? 'tinted' : 'filled'} onPress={leave} />
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingHorizontal: GUTTER },
});
