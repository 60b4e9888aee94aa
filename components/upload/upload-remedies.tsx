import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/ui/notice';
import type { ReportView } from '@/hooks/report/use-report';
import type { UploadControls } from '@/hooks/upload/use-upload-screen';

type Props = { report: ReportView; controls: UploadControls; style?: StyleProp<ViewStyle> };

/** The ways forward where a retry alone may not help. */
export function UploadRemedies({ report, controls, style }: Props): ReactElement {
  const { result } = controls;
  return (
    <>
      {result?.mayNeedSignIn && (
        <Notice
          tone="info"
          style={style}
          message="The server may want you to sign in again."
          action={{ label: 'Sign in again', onPress: controls.signIn }}
        />
      )}
      {result?.mayNeedNewReport && (
        <Notice
          tone="info"
          style={style}
          message={
            result.leftCount > 0
              ? `If document ${report.serverDocId} has been closed, the rest can go into a new one.`
              : `The next expenses also go into document ${report.serverDocId}, unless you start a new report.`
          }
          action={{ label: 'Start a new report', onPress: controls.startNewReport }}
        />
      )}
    </>
  );
}
