import type { ReactElement } from 'react';

import { ToolButton } from '@/components/ui/button';
import type { Capture } from '@/hooks/receipts/use-capture';

export const TOOL = { flexGrow: 1, flexBasis: 56, paddingHorizontal: 2 };

export function ChooseTools({ capture }: { capture: Capture }): ReactElement {
  return (
    <>
      <ToolButton
        label="Choose photo"
        icon="image"
        colour="ink"
        style={TOOL}
        onPress={capture.choosePhoto}
      />
      <ToolButton
        label="Choose file"
        icon="file-text"
        colour="ink"
        style={TOOL}
        busy={capture.isImporting}
        onPress={capture.chooseFile}
      />
    </>
  );
}
