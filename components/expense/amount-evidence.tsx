import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ReceiptExcerpt } from '@/components/receipts/receipt-excerpt';
import { Chip, Chips } from '@/components/ui/chips';
import { Text } from '@/components/ui/text';
import type { Editor } from '@/hooks/expense/use-editor';
import { usePalette } from '@/hooks/ui/use-palette';
import { formatAmount } from '@/libs/rules/money';
import { findOnReceipts } from '@/libs/rules/photo';
import { typedAmountOf } from '@/libs/rules/reading';

/** What the receipt says about the amount: where it was read, or what it could be. */
export function AmountEvidence({ editor }: { editor: Editor }): ReactElement {
  const { draft, form, region, context, change, isScanning } = editor;
  const { reading, receipts, photos } = draft;
  const { tint } = usePalette();
  const amounts = reading?.total ? [reading.total] : (reading?.likelyAmounts ?? []);
  const shown = amounts.find(({ cents }) => typedAmountOf(cents, form, region) === form.amount);
  // A tip and a total by hand stand below the printed amount, and the user can read them.
  const isUnsure = !reading?.total;
  const pointedAt = shown ?? (isUnsure ? amounts[0] : undefined);
  const place = pointedAt && findOnReceipts(pointedAt, receipts, photos);
  const offered = shown && amounts.length === 1 ? [] : amounts;
  const foreign = reading?.foreignCurrency;

  return (
    <>
      {place && <ReceiptExcerpt {...place} hasLinesBelow={isUnsure} />}
      {offered.length > 0 && (
        <Chips>
          <Text variant="detail" colour="quietInk">
            {isUnsure ? 'Not sure. Is it' : 'The receipt says'}
          </Text>
          {offered.map((amount) => (
            <Chip
              key={amount.cents}
              testID="amount-suggestion"
              label={formatAmount(amount.cents, context.currency, region)}
              isOn={amount === shown}
              onPress={() => change({ amount: typedAmountOf(amount.cents, form, region) })}
            />
          ))}
        </Chips>
      )}
      {foreign && (
        <Text variant="detail" colour="caution">
          {`This receipt is in ${foreign}. Enter what it cost you in ${context.currency}, as on your card statement, and put the original amount in the note.`}
        </Text>
      )}
      {isScanning && (
        <View testID="reading" style={styles.reading}>
          <ActivityIndicator aria-hidden color={tint} />
          <Text variant="detail" colour="quietInk" style={styles.words}>
            {reading || draft.saved ? 'Cropping the receipt…' : 'Reading the receipt…'}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 24 },
  words: { flexShrink: 1 },
});
