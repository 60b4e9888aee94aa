import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { DarkScreen, GUTTER } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { useLeave } from '@/hooks/navigation/use-leave';
import { useCameraAccess } from '@/hooks/receipts/use-camera-access';
import { useCapture, type Capture } from '@/hooks/receipts/use-capture';
import { countOf } from '@/libs/rules/text';

import { AccessRefused } from './camera-troubles';
import { ChooseTools } from './choose-tools';
import { Viewfinder } from './viewfinder';

const TITLES = { expense: 'Scan receipt', page: 'Add photo', retake: 'Retake' };

function titleOf({ purpose, takenCount }: Capture): string {
  return takenCount > 0
    ? `${countOf(takenCount, purpose === 'expense' ? 'receipt' : 'page')} added`
    : TITLES[purpose];
}

export function CameraScreen(): ReactElement {
  return (
    <DarkScreen>
      <Camera />
    </DarkScreen>
  );
}

function Camera(): ReactElement {
  const capture = useCapture();
  const permission = useCameraAccess();
  const leave = useLeave();
  const bar = (
    <TopBar
      title={titleOf(capture)}
      left={<IconButton label="Close" icon="x" onPress={leave} />}
      right={
        (capture.isSeveral || capture.takenCount > 0) && (
          <Button label="Done" look="strong" onPress={leave} />
        )
      }
    />
  );
  const withoutCamera = (
    <View style={styles.withoutCamera}>
      <Notice tone="danger" message={capture.error} />
      <View style={styles.tools}>
        <ChooseTools capture={capture} />
      </View>
    </View>
  );
  return (
    <>
      {bar}
      {permission.access === 'granted' && (
        <Viewfinder capture={capture} withoutCamera={withoutCamera} />
      )}
      {(permission.access === 'denied' || permission.access === 'blocked') && (
        <AccessRefused permission={permission}>{withoutCamera}</AccessRefused>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  withoutCamera: { gap: 8, marginTop: GUTTER },
  tools: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
