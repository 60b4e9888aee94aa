import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { footer } from '@/components/ui/screen';
import { UploadHoldups } from '@/components/upload/upload-holdups';
import { useOnline } from '@/hooks/use-online';
import { themedStyles } from '@/hooks/use-palette';
import { useUpload } from '@/hooks/use-upload';

type Props = { failure: string | null; onEdit: (expenseId?: string) => void };

export function ReportActions({ failure, onEdit }: Props): ReactElement {
  const styles = useStyles();
  const upload = useUpload();
  return (
    <View style={footer}>
      <Notice tone="danger" message={failure} />
      <UploadHoldups onEdit={onEdit} />
      <View style={styles.buttons}>
        <Button
          label="Upload"
          icon="upload-cloud"
          look="tinted"
          disabled={!useOnline()}
          onPress={() => upload('upload')}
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
