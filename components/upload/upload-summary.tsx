import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { UploadRun } from '@/hooks/screen-state';
import { useAnnouncement } from '@/hooks/use-announcement';
import { themedStyles, type Colour } from '@/hooks/use-palette';
import { countOf } from '@/libs/rules/text';
import { isUploaded, shareDone } from '@/libs/rules/upload-progress';

type Summary = { icon: IconName; colour: Colour; title: string; advice: string };

const KEPT = 'What was not sent is still on this device.';

function summarise({ ending, isSignInFutile, progress }: UploadRun): Summary {
  const trouble = { icon: 'alert-circle', colour: 'danger' } as const;
  const pause = { icon: 'pause-circle', colour: 'caution' } as const;
  switch (ending?.kind) {
    case undefined:
      return {
        icon: 'upload-cloud',
        colour: 'tint',
        title: 'Uploading',
        advice: 'Keep the app open.',
      };
    case 'complete':
      return {
        icon: 'check-circle',
        colour: 'good',
        title: 'All sent',
        advice: 'The server has every expense and receipt. They are now off this device.',
      };
    case 'partial':
      return {
        ...trouble,
        title: progress.rows.some(isUploaded) ? 'Partly sent' : 'Not finished',
        advice: `${KEPT} Tap an expense to look at it, or try again.`,
      };
    case 'stopped':
      return { ...pause, title: 'Interrupted', advice: KEPT };
    case 'signInNeeded':
      return {
        ...pause,
        title: 'Paused',
        advice: isSignInFutile
          ? `The server refuses the upload even after a fresh sign-in. Ask your AP team to check your access. ${KEPT}`
          : `Your session has expired. ${KEPT}`,
      };
    case 'reportFailed':
      return {
        ...trouble,
        title: 'Not sent',
        advice: `The report could not be created: ${ending.reason}. ${KEPT}`,
      };
    case 'deviceFault':
      return { ...trouble, title: 'Not finished', advice: `${ending.reason} ${KEPT}` };
  }
}

export function UploadSummary({ run }: { run: UploadRun }): ReactElement {
  const styles = useStyles();
  const { icon, colour, title, advice } = summarise(run);
  useAnnouncement(title);
  const { rows, serverDocId } = run.progress;
  const percent = Math.floor(100 * shareDone(run.progress));
  return (
    <View style={styles.summary}>
      <Icon name={icon} colour={colour} size={40} />
      <Text role="heading" aria-live="polite" variant="largeTitle">
        {title}
      </Text>
      <Text colour="quietInk">{advice}</Text>
      {run.ending === null && (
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
      )}
      <View style={styles.facts}>
        <Text variant="tag" colour="quietInk">
          {`${rows.filter(isUploaded).length} of ${countOf(rows.length, 'expense')} sent`}
        </Text>
        {serverDocId !== null && (
          <Text variant="tag" colour="quietInk" selectable style={styles.document}>
            {`Document ${serverDocId}`}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  summary: { gap: 8, paddingTop: 8, paddingBottom: 12 },
  track: {
    height: 8,
    marginTop: 8,
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: palette.hairline,
  },
  done: { height: '100%', backgroundColor: palette.tint },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: 12,
  },
  document: { maxWidth: '100%' },
}));
