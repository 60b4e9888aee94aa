import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FoundPhotosNotice } from '@/components/receipts/found-photos-screen';
import { Button } from '@/components/ui/button';
import { readableWidth, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAction, useIsRunning } from '@/hooks/app/use-action';
import { useOpenDefaults } from '@/hooks/defaults/use-defaults';
import { useEditExpense } from '@/hooks/expense/use-draft';
import { useEditorContext, useMissingListCount } from '@/hooks/lists/use-lists';
import { STARTING_NEW_REPORT, useOfferNewReport } from '@/hooks/report/use-new-report';
import { useReport, type ReportView } from '@/hooks/report/use-report';
import { useTripDescription } from '@/hooks/report/use-trip-description';
import { STARTING_UPLOAD, useUpload } from '@/hooks/upload/use-upload';

import { ListsStatus } from './lists-status';
import { ReportActions } from './report-actions';
import { ReportList } from './report-list';
import { LastUpload, SentSoFar } from './sent-so-far';
import { TotalCards } from './total-cards';
import { TripDescription } from './trip-description';

export function ReportScreen(): ReactElement {
  const report = useReport();
  const missingListCount = useMissingListCount();
  // Read ahead, so that the editor opens filled.
  useEditorContext();
  if (!report || missingListCount === undefined) return <Screen />;
  return <Report report={report} missingListCount={missingListCount} />;
}

type Props = { report: ReportView; missingListCount: number };

function Report({ report, missingListCount }: Props): ReactElement {
  const action = useAction();
  const { run, error } = action;
  const openDefaults = useOpenDefaults(run);
  const edit = useEditExpense(run);
  const { offer } = useOfferNewReport();
  const { blocker, dropBlocker, ask } = useUpload(run);
  const isUploadStarting = useIsRunning(action, STARTING_UPLOAD);
  const { flush, ...description } = useTripDescription(report);

  function describe(text: string): void {
    dropBlocker();
    description.change(text);
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="largeTitle" style={styles.title}>
          Report
        </Text>
        <Button label="Defaults" icon="sliders" onPress={openDefaults} />
      </View>
      <FoundPhotosNotice />
      <TripDescription
        {...description}
        change={describe}
        isLocked={report.serverDocId !== null}
        blocker={blocker}
      />
      <SentSoFar
        report={report}
        onStartNew={(serverDocId) => run(STARTING_NEW_REPORT, () => offer(serverDocId))}
      />
      <TotalCards
        totalCents={report.totalCents}
        dueCents={report.dueCents}
        currency={report.currency}
      />
      <LastUpload report={report} />
      <ListsStatus count={missingListCount} />
    </View>
  );

  return (
    <Screen>
      <View style={[readableWidth, styles.fill]}>
        <ReportList report={report} header={header} onEdit={edit} />
        <ReportActions
          failure={error}
          blocker={blocker}
          isUploadStarting={isUploadStarting}
          onUpload={() => ask(flush)}
          onEdit={edit}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: 12, paddingTop: 12, paddingBottom: 6 },
  title: { maxWidth: '100%' },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
