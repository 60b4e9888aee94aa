import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/button';
import { DarkScreen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { useCameraAccess } from '@/hooks/receipts/use-camera-access';
import { useRoutedDraft } from '@/hooks/expense/use-draft';
import { useLeave, useLeaveWhen } from '@/hooks/navigation/use-leave';
import { MAX_RECEIPTS } from '@/libs/rules/limits';

import { AccessRefused } from './camera-troubles';
import { Viewfinder } from './viewfinder';

export function CameraScreen(): ReactElement {
  const draft = useRoutedDraft();
  // Held from the start, so that it does not count on as the screen closes.
  const [number] = useState((draft?.receipts.length ?? 0) + 1);
  const hasRoom = number <= MAX_RECEIPTS;
  useLeaveWhen(!hasRoom);
  return (
    <DarkScreen>
      {draft && hasRoom && (
        <Camera expenseId={draft.expenseId} title={`${number} of ${MAX_RECEIPTS}`} />
      )}
    </DarkScreen>
  );
}

function Camera(props: { expenseId: string; title: string }): ReactElement {
  const permission = useCameraAccess();
  const close = <IconButton label="Close" icon="x" onPress={useLeave()} />;
  if (permission.access === 'granted') return <Viewfinder {...props} close={close} />;
  return (
    <>
      <TopBar title="Camera" left={close} />
      {permission.access !== 'asking' && <AccessRefused permission={permission} />}
    </>
  );
}
