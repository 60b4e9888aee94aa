import type { IconName } from '@/components/ui/icon';
import type { Colour } from '@/hooks/ui/use-palette';
import { formatInstant } from '@/libs/rules/days';
import { describeFailure } from '@/libs/rules/failure';
import type { Region } from '@/libs/rules/region';
import type { Ending } from '@/libs/rules/upload-progress';
import type { UploadResult } from '@/libs/rules/upload-result';

export type Headline = { icon: IconName; colour: Colour; title: string; advice: string };

const KEPT = 'What was not sent is still on this device.';
const GOOD = { icon: 'check-circle', colour: 'good' } as const;
const TROUBLE = { icon: 'alert-circle', colour: 'danger' } as const;
const PAUSE = { icon: 'pause-circle', colour: 'caution' } as const;

export function runningHeadline(waitingUntil: number | null): Headline {
  if (waitingUntil === null) {
    return {
      icon: 'upload-cloud',
      colour: 'tint',
      title: 'Uploading',
      advice: 'Keep the app open.',
    };
  }
  const advice =
    'The server has asked for a short wait. Keep the app open: the upload goes on by itself.';
  return { icon: 'clock', colour: 'tint', title: 'Waiting', advice };
}

export function endedHeadline(
  ending: Ending,
  { sent, leftCount, failedCount }: UploadResult,
  isSignInFutile: boolean,
  region: Region,
): Headline {
  if (ending.kind === 'complete') {
    const advice = 'The server has every expense and receipt. They are now off this device.';
    return { ...GOOD, title: 'All sent', advice };
  }
  if (leftCount === 0) {
    const advice =
      sent.length > 0
        ? 'The server has the expenses below. You have deleted the rest.'
        : 'You have deleted what was left.';
    return { icon: 'info', colour: 'tint', title: 'Nothing left to send', advice };
  }
  const title = sent.length > 0 ? 'Partly sent' : 'Not finished';
  switch (ending.kind) {
    case 'partial':
      return failedCount > 0
        ? { ...TROUBLE, title, advice: `${KEPT} Tap an expense to look at it, or try again.` }
        : { ...PAUSE, title: 'Ready to try again', advice: KEPT };
    case 'stopped':
      return { ...PAUSE, title: 'Interrupted', advice: KEPT };
    case 'signInNeeded': {
      const cause = isSignInFutile
        ? 'The server refuses the upload even after a fresh sign-in. Ask your AP team to check your access.'
        : 'Your session has expired.';
      return { ...PAUSE, title: 'Paused', advice: `${cause} ${KEPT}` };
    }
    case 'serverBusy': {
      const advice = `The server asks you to try again after ${formatInstant(ending.until, region)}. ${KEPT}`;
      return { ...PAUSE, title: 'Server busy', advice };
    }
    case 'serverGone': {
      const cause =
        ending.failure.code === 'notUnderstood'
          ? 'Something else answers in the server’s place, such as a Wi-Fi or sign-in page.'
          : 'The server is not answering. Check your connection or VPN, or try again later.';
      return { ...PAUSE, title: 'Interrupted', advice: `${cause} ${KEPT}` };
    }
    case 'reportFailed': {
      const cause = describeFailure(ending.failure).replace(/\.$/, '');
      return {
        ...TROUBLE,
        title: sent.length > 0 ? title : 'Not sent',
        advice: `The report could not be created: ${cause}. ${KEPT}`,
      };
    }
    case 'deviceFault':
      return { ...TROUBLE, title, advice: `${ending.message} ${KEPT}` };
  }
}
