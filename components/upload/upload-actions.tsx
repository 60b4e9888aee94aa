import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { footer } from '@/components/ui/screen';
import { useOnline } from '@/hooks/app/use-online';
import type { UploadControls } from '@/hooks/upload/use-upload-screen';
import type { UploadResult } from '@/libs/rules/upload-result';

import { UploadHoldups } from './upload-holdups';

type Props = { result: UploadResult; controls: UploadControls };

export function UploadActions({ result, controls }: Props): ReactElement {
  const { ending } = controls;
  const isOnline = useOnline();
  const hasMore = result.leftCount > 0;
  return (
    <View style={footer}>
      <Notice tone="danger" message={controls.failure} />
      {hasMore && <UploadHoldups blocker={controls.blocker} onEdit={controls.edit} />}
      {hasMore && ending?.kind === 'signInNeeded' && (
        <Button label="Sign in to continue" look="filled" onPress={controls.signIn} />
      )}
      {hasMore && ending?.kind !== 'signInNeeded' && (
        <Button
          label={result.hadFailure ? 'Retry failed' : 'Send the rest'}
          look="filled"
          disabled={!isOnline}
          onPress={controls.retry}
        />
      )}
      {!hasMore && result.sent.length > 0 && (
        <Button label="Share summary" icon="share" look="tinted" onPress={controls.share} />
      )}
      <Button
        label="Back to report"
        look={hasMore ? 'tinted' : 'filled'}
        onPress={controls.leave}
      />
    </View>
  );
}
