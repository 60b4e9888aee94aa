import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ToolButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { footer } from '@/components/ui/screen';
import { UploadHoldups } from '@/components/upload/upload-holdups';
import { useOnline } from '@/hooks/app/use-online';
import { openCamera } from '@/hooks/navigation/screens';
import { themedStyles } from '@/hooks/ui/use-palette';
import type { Blocker } from '@/libs/rules/upload-gate';

const TALLEST_PLAIN_ROW = 76;

type Props = {
  failure: string | null;
  blocker: Blocker | null;
  isUploadStarting: boolean;
  onUpload: () => void;
  onEdit: (expenseId?: string) => void;
};

export function ReportActions({
  failure,
  blocker,
  isUploadStarting,
  onUpload,
  onEdit,
}: Props): ReactElement {
  const styles = useStyles();
  // Large text moves the main action above the other two.
  const [isStacked, setStacked] = useState(false);
  const scan = (
    <Button
      label="Scan receipt"
      icon="camera"
      look="filled"
      onPress={openCamera}
      style={[styles.scan, !isStacked && styles.between]}
    />
  );
  return (
    <View style={[footer, styles.bar]}>
      <Notice tone="danger" message={failure} />
      <UploadHoldups blocker={blocker} onEdit={onEdit} />
      {isStacked && scan}
      <View
        style={styles.buttons}
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.height > TALLEST_PLAIN_ROW && setStacked(true)
        }
      >
        <ToolButton label="Add expense" icon="plus" onPress={onEdit} style={styles.side} />
        {!isStacked && scan}
        <ToolButton
          label="Upload"
          icon="upload-cloud"
          disabled={!useOnline()}
          busy={isUploadStarting}
          onPress={onUpload}
          style={styles.side}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    gap: 4,
    paddingHorizontal: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
  },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  side: { flex: 1 },
  between: { flex: 2 },
  scan: { minHeight: 56, paddingHorizontal: 10, borderRadius: 28 },
}));
