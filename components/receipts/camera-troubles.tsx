import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import type { CameraPermission } from '@/hooks/receipts/use-camera-access';
import { appName } from '@/libs/device/build';
import type { CameraFault } from '@/libs/device/contracts';

const WHY = `${appName} uses the camera only to photograph your receipts.`;
const KEPT = 'What you have typed is kept.';

const FAULTS: Record<CameraFault, { title: string; message: string }> = {
  missing: {
    title: 'No camera found',
    message: `This device has no camera that the app can use. Choose a photo or a file instead. ${KEPT}`,
  },
  failed: {
    title: 'The camera did not start',
    message: `Another app may be using it. Close that app, then try again. ${KEPT}`,
  },
};

export function AccessRefused({
  permission,
  children,
}: PropsWithChildren<{ permission: CameraPermission }>): ReactElement {
  const canAskAgain = permission.access === 'denied';
  const message = canAskAgain
    ? `${WHY} Access was denied, so no photo can be taken. ${KEPT}`
    : `${WHY} Access is denied or restricted, and only the settings can allow it. ${KEPT}`;
  return (
    <Trouble title="Camera access is off" message={message}>
      <Button label="Open settings" look="filled" onPress={permission.openSettings} />
      {canAskAgain && <Button label="Ask again" look="tinted" onPress={permission.askAgain} />}
      <Notice tone="info" message={permission.instructions} />
      {children}
    </Trouble>
  );
}

export function CameraFailed(
  props: PropsWithChildren<{ fault: CameraFault; onRetry: () => void }>,
): ReactElement {
  return (
    <Trouble {...FAULTS[props.fault]}>
      <Button label="Try again" look="filled" onPress={props.onRetry} />
      {props.children}
    </Trouble>
  );
}

function Trouble(props: Omit<ComponentProps<typeof EmptyState>, 'icon'>): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      <EmptyState icon="camera-off" {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
