import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { footer } from '@/components/ui/screen';
import { UploadHoldups } from '@/components/upload/upload-holdups';
import { useOnline } from '@/hooks/app/use-online';
import { themedStyles } from '@/hooks/ui/use-palette';
import type { Blocker } from '@/libs/rules/upload-gate';

type Props = {
  failure: string | null;
  blocker: Blocker | null;
  onUpload: () => void;
  onEdit: (expenseId?: string) => void;
};

export function ReportActions({ failure, blocker, onUpload, onEdit }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={footer}>
      <Notice tone="danger" message={failure} />
      <UploadHoldups blocker={blocker} onEdit={onEdit} />
      <View style={styles.buttons}>
        <Button
          label="Upload"
          icon="upload-cloud"
          look="tinted"
          disabled={!useOnline()}
          onPress={onUpload}
          style={styles.upload}
        />
        <IconButton
          label="Add expense"
          icon="plus"
          colour="onTint"
          size={28}
          onPress={onEdit}
          style={styles.add}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 12 },
  upload: { flex: 1, minHeight: 56, borderRadius: 28 },
  add: {
    width: 56,
    height: 56,
    borderRadius: 28,
    backgroundColor: palette.tint,
    boxShadow: `0 4px 12px ${palette.shadow}`,
  },
}));
