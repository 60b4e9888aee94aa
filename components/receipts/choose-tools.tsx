import type { ReactElement } from 'react';

import { ToolButton } from '@/components/ui/button';
import type { Capture } from '@/hooks/receipts/use-capture';

export function ChooseTools({ capture }: { capture: Capture }): ReactElement {
  return (
    <>
      <ToolButton label="Choose photo" icon="image" colour="ink" onPress={capture.choosePhoto} />
      <ToolButton
        label="Choose file"
        icon="file-text"
        colour="ink"
        busy={capture.isImporting}
        onPress={capture.chooseFile}
      />
    </>
  );
}
