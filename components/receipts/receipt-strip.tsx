import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ToolButton } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import type { Editor } from '@/hooks/expense/use-editor';
import { openCamera, openViewer } from '@/hooks/navigation/screens';
import { useReceiptErrors } from '@/hooks/receipts/use-receipt-actions';
import { themedStyles } from '@/hooks/ui/use-palette';
import { MAX_RECEIPTS } from '@/libs/rules/limits';
import { photoOf } from '@/libs/rules/photo';

import { Thumbnail } from './thumbnail';

export function ReceiptStrip({ editor }: { editor: Editor }): ReactElement {
  const { expenseId: id, receipts, photos } = editor.draft;
  const styles = useStyles();
  const changeErrors = useReceiptErrors(id);
  const warnings = receipts.flatMap((receipt, index) =>
    changeErrors.has(receipt.id) ? `Receipt ${index + 1}: ${changeErrors.get(receipt.id)}` : [],
  );
  const isFull = receipts.length >= MAX_RECEIPTS;
  const hint = isFull
    ? `An expense can have ${MAX_RECEIPTS} receipts. Delete one to add another.`
    : editor.expenseClass?.requiresReceipt && receipts.length === 0
      ? 'This expense class requires a receipt.'
      : undefined;
  const isHardToRead = receipts.map(
    (each) => !each.sendTried && !!photoOf(each, photos)?.isHardToRead,
  );
  const worst = receipts[isHardToRead.indexOf(true)];
  const tool = { disabled: isFull, style: styles.tool };

  return (
    <Field
      label="Receipts"
      showsLabel={false}
      error={editor.errors.receipts}
      warning={warnings.join('\n') || undefined}
      hint={hint}
      footer={
        worst && (
          <Notice
            tone="caution"
            message={`Receipt ${receipts.indexOf(worst) + 1} may be too blurred or dark for your AP team.`}
            action={{
              label: 'Retake',
              onPress: () => openCamera({ id, replacing: worst.photoId ?? undefined }),
            }}
          />
        )
      }
    >
      {({ states }) => (
        <View style={styles.strip}>
          {receipts.map((receipt, index) => (
            <Thumbnail
              key={index}
              receipt={receipt}
              number={index + 1}
              isHardToRead={isHardToRead[index] ?? false}
              onPress={() => openViewer(id, index + 1)}
            />
          ))}
          <View style={[styles.tools, !!editor.errors.receipts && styles.wrong]}>
            <ToolButton
              label="Add photo"
              icon="camera"
              {...tool}
              {...states}
              onPress={() => openCamera({ id })}
            />
            <ToolButton label="Choose photo" icon="image" {...tool} onPress={editor.choosePhoto} />
            <ToolButton
              label="Choose file"
              icon="file-text"
              {...tool}
              busy={editor.isImporting}
              onPress={editor.chooseFile}
            />
          </View>
        </View>
      )}
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tools: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    maxWidth: '100%',
    minHeight: 60,
    borderRadius: 14,
    backgroundColor: palette.input,
  },
  wrong: { backgroundColor: palette.dangerWash },
  tool: { flexGrow: 1 },
}));
