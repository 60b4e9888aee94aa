import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TotalCards } from '@/components/report/total-cards';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useRegion } from '@/hooks/app/use-region';
import type { ReportView } from '@/hooks/report/use-report';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { themedStyles } from '@/hooks/ui/use-palette';
import type { UploadControls, UploadRun } from '@/hooks/upload/use-upload-screen';
import type { ExpenseSummary } from '@/libs/rules/model';
import { sumTotals } from '@/libs/rules/money';
import { countOf } from '@/libs/rules/text';
import { isUploaded, shareDone } from '@/libs/rules/upload-progress';
import { documentsOf, notesOn } from '@/libs/rules/upload-result';

import { endedHeadline, runningHeadline } from './upload-headline';

type Props = { run: UploadRun; report: ReportView; controls: UploadControls };

export function UploadSummary({ run, report, controls }: Props): ReactElement {
  const styles = useStyles();
  const region = useRegion();
  const { result, ending } = controls;
  const { icon, colour, title, advice } =
    ending && result
      ? endedHeadline(ending, result, controls.isSignInFutile, region)
      : runningHeadline(run.waitingUntil);
  useAnnouncement(title);
  const rows = result?.rows ?? run.rows;
  const sent = rows.filter(isUploaded).map(({ expense }) => expense);
  const isDone = result?.leftCount === 0 && sent.length > 0;

  return (
    <View style={styles.summary}>
      <Icon name={icon} colour={colour} size={40} />
      <Text role="heading" aria-live="polite" variant="largeTitle">
        {title}
      </Text>
      <Text colour="quietInk">{advice}</Text>
      {!result && <ProgressBar percent={Math.floor(100 * shareDone(rows))} />}
      {isDone && (
        <Delivered
          sent={sent}
          currency={report.currency}
          notes={notesOn(sent, run.reportId, report.deliveries)}
        />
      )}
      {result?.mayNeedSignIn && (
        <Notice
          tone="info"
          message="The server may want you to sign in again."
          action={{ label: 'Sign in again', onPress: controls.signIn }}
        />
      )}
      {result?.mayNeedNewReport && (
        <Notice
          tone="info"
          message={
            result.leftCount > 0
              ? `If document ${report.serverDocId} has been closed, the rest can go into a new one.`
              : `The next expenses also go into document ${report.serverDocId}, unless you start a new report.`
          }
          action={{ label: 'Start a new report', onPress: controls.startNewReport }}
        />
      )}
      <View style={styles.facts}>
        {rows.length > 0 && (
          <Text variant="tag" colour="quietInk">
            {`${sent.length} of ${countOf(rows.length, 'expense')} sent`}
          </Text>
        )}
        {!isDone && <Documents sent={sent} variant="tag" />}
      </View>
    </View>
  );
}

function ProgressBar({ percent }: { percent: number }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

/** Large, since this is the last that the device shows of it. */
function Delivered(props: {
  sent: ExpenseSummary[];
  currency: string;
  notes: string[];
}): ReactElement {
  const { sent, currency, notes } = props;
  return (
    <View style={useStyles().delivered}>
      <Documents sent={sent} variant="figure" />
      <TotalCards {...sumTotals(sent, currency)} currency={currency} testIdPrefix="sent-" />
      {notes.map((note) => (
        <Text key={note} variant="detail" colour="quietInk">
          {note}
        </Text>
      ))}
    </View>
  );
}

function Documents({
  sent,
  variant,
}: {
  sent: ExpenseSummary[];
  variant: 'tag' | 'figure';
}): ReactElement[] {
  const styles = useStyles();
  return documentsOf(sent).map((serverDocId) => (
    <Text
      key={serverDocId}
      variant={variant}
      colour={variant === 'tag' ? 'quietInk' : 'ink'}
      selectable
      style={styles.document}
    >
      {`Document ${serverDocId}`}
    </Text>
  ));
}

const useStyles = themedStyles((palette) => ({
  summary: { gap: 8, paddingTop: 8, paddingBottom: 12 },
  delivered: { gap: 10, marginTop: 12 },
  track: {
    height: 8,
    marginTop: 8,
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: palette.hairline,
  },
  done: { height: '100%', backgroundColor: palette.accent },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: 12,
  },
  document: { maxWidth: '100%' },
}));
