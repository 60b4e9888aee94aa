import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/button';
import { DarkScreen } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { useCameraAccess } from '@/hooks/use-camera-access';
import { useDraft } from '@/hooks/use-draft';
import { useLeave, useLeaveWhen } from '@/hooks/use-leave';
import { MAX_RECEIPTS } from '@/libs/rules/limits';

import { AccessRefused } from './camera-troubles';
import { Viewfinder } from './viewfinder';

export function CameraScreen(): ReactElement {
  const draft = useDraft();
  // Held from the start, so that it does not count on as the screen closes.
  const [number] = useState((draft?.receipts.length ?? 0) + 1);
  const hasRoom = draft !== null && number <= MAX_RECEIPTS;
  useLeaveWhen(!hasRoom);
  return <DarkScreen>{hasRoom && <Camera title={`${number} of ${MAX_RECEIPTS}`} />}</DarkScreen>;
}

function Camera({ title }: { title: string }): ReactElement {
  const permission = useCameraAccess();
  const close = <IconButton label="Close" icon="x" onPress={useLeave()} />;
  if (permission.access === 'granted') return <Viewfinder title={title} close={close} />;
  return (
    <>
      <TopBar title="Camera" left={close} />
      {permission.access !== 'asking' && <AccessRefused permission={permission} />}
    </>
  );
}
