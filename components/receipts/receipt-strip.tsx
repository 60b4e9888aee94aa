import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { openCamera, openViewer } from '@/hooks/navigation/screens';
import { useReceiptErrors } from '@/hooks/receipts/use-receipt-actions';
import { themedStyles } from '@/hooks/ui/use-palette';
import { useReceiptImage } from '@/hooks/receipts/use-receipt-image';
import { MAX_RECEIPTS } from '@/libs/rules/limits';
import type { Receipt } from '@/libs/rules/model';

import { ReceiptPhoto } from './receipt-photo';

type Props = { expenseId: string; receipts: Receipt[]; isRequired: boolean; error?: string };

const LOSSES = { missing: 'Missing', damaged: 'Damaged' };

export function ReceiptStrip({ expenseId, receipts, isRequired, error }: Props): ReactElement {
  const changeErrors = useReceiptErrors(expenseId);
  const warnings = receipts.flatMap(({ id }, index) =>
    changeErrors.has(id) ? `Receipt ${index + 1}: ${changeErrors.get(id)}` : [],
  );
  const styles = useStyles();
  const isFull = receipts.length >= MAX_RECEIPTS;
  const isEmpty = receipts.length === 0;
  const colour = isFull ? 'quietInk' : 'tint';
  const hint = isFull
    ? `An expense can have ${MAX_RECEIPTS} receipts. Delete one to add another.`
    : isRequired && isEmpty
      ? 'This expense class requires a receipt.'
      : undefined;

  return (
    <Field
      label="Receipts"
      error={error}
      warning={warnings.join('\n') || undefined}
      hint={hint}
      readOnly={isFull}
    >
      {({ box, states }) => (
        <View style={styles.strip}>
          {receipts.map((receipt, index) => (
            <Thumbnail
              key={receipt.id}
              receipt={receipt}
              number={index + 1}
              onPress={() => openViewer(expenseId, index + 1)}
            />
          ))}
          <Touchable
            aria-label="Add photo"
            {...states}
            disabled={isFull}
            onPress={() => openCamera(expenseId)}
            style={[box as ViewStyle[], styles.add, isEmpty ? styles.wide : styles.beside]}
          >
            <Icon name="camera" colour={colour} size={22} />
            <Text
              variant={isEmpty ? 'headline' : 'tag'}
              colour={colour}
              centred
              style={styles.addLabel}
            >
              Add photo
            </Text>
          </Touchable>
        </View>
      )}
    </Field>
  );
}

type ThumbnailProps = { receipt: Receipt; number: number; onPress: () => void };

function Thumbnail({ receipt, number, onPress }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const image = useReceiptImage(receipt);
  const isSent = receipt.remoteKey !== null;
  const isMissing = (image === 'missing' || image === 'damaged') && !isSent;
  const state = isSent ? 'Sent' : isMissing ? LOSSES[image] : undefined;
  return (
    <Touchable
      aria-label={`Receipt ${number}`}
      accessibilityHint={state}
      onPress={onPress}
      style={[styles.thumbnail, isMissing && styles.missing]}
    >
      {typeof image === 'object' && <ReceiptPhoto uri={image.uri} fit="cover" />}
      {isMissing && <Icon name="alert-circle" colour="danger" />}
      {state && (
        <Text
          variant="tag"
          colour={isMissing ? 'danger' : 'good'}
          centred
          maxFontSizeMultiplier={1.3}
          style={styles.state}
        >
          {state}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  add: { maxWidth: '100%', alignItems: 'center', justifyContent: 'center', gap: 8 },
  addLabel: { flexShrink: 1 },
  wide: { flexGrow: 1, flexDirection: 'row', minHeight: 60 },
  beside: { minHeight: 104, paddingHorizontal: 8 },
  thumbnail: {
    width: 80,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 12,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.input,
  },
  missing: { borderColor: palette.danger },
  state: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingVertical: 3,
    backgroundColor: palette.input,
  },
}));
