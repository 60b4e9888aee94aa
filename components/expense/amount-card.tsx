import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { Field } from '@/components/ui/field';
import { Text, variants } from '@/components/ui/text';
import { AS_TYPED, Input } from '@/components/ui/text-field';
import type { Editor } from '@/hooks/expense/use-editor';
import { themedStyles } from '@/hooks/ui/use-palette';
import { computeAmount } from '@/libs/rules/expense-check';
import { rateOf } from '@/libs/rules/expense-form';
import { kindOf } from '@/libs/rules/model';
import { decimalIn, formatAmount } from '@/libs/rules/money';
import { isReadFromReceipt, withTouched } from '@/libs/rules/reading';
import { asTyped, formatDecimal } from '@/libs/rules/region';

import { AmountEvidence } from './amount-evidence';

type Props = { editor: Editor };

export function AmountCard({ editor }: Props): ReactElement {
  const { form, errors } = editor;
  const styles = useStyles();
  const isWrong = errors.amount ?? errors.currency ?? errors.quantity;
  return (
    <View style={[styles.card, !!isWrong && styles.wrong]}>
      {kindOf(form.type) === 'monetary' ? (
        <TypedAmount editor={editor} />
      ) : (
        <AmountAtRate editor={editor} />
      )}
    </View>
  );
}

function TypedAmount({ editor }: Props): ReactElement {
  const { form, draft, errors, isLocked, change, context, region } = editor;
  const styles = useStyles();
  return (
    <Field
      label="Amount"
      readOnly={isLocked}
      error={errors.amount ?? errors.currency}
      isRead={isReadFromReceipt('amount', form, draft.reading)}
      footer={<AmountEvidence editor={editor} />}
    >
      {({ states }) => (
        <View style={styles.line}>
          <Input
            aria-label="Amount"
            {...(!errors.currency || errors.amount ? states : undefined)}
            inputMode="decimal"
            maxFontSizeMultiplier={1.4}
            placeholder={asTyped(decimalIn(0, context.currency), region)}
            readOnly={isLocked}
            value={form.amount}
            // A reading that landed now would mix with what is about to be typed.
            onFocus={() => editor.isScanning && change((old) => withTouched(old, 'amount'))}
            onChangeText={(amount) => change({ amount })}
            style={[variants.amount as TextStyle, styles.figure]}
          />
          <Input
            aria-label="Currency"
            {...(errors.currency ? states : undefined)}
            {...AS_TYPED}
            autoCapitalize="characters"
            maxFontSizeMultiplier={1.4}
            readOnly={isLocked}
            value={form.currency}
            onChangeText={(currency) => change({ currency })}
            style={styles.currency}
          />
        </View>
      )}
    </Field>
  );
}

function AmountAtRate({ editor }: Props): ReactElement {
  const { form, errors, isLocked, change, region } = editor;
  const styles = useStyles();
  const rate = rateOf(form, editor.expenseClass);
  const amount = computeAmount(form, rate, region);
  const label = form.type === 'mileage' ? 'Distance' : 'Days';
  const hint =
    rate === null
      ? 'The expense class sets the rate.'
      : `At a rate of ${formatDecimal(rate, region)} ${form.currency}`;
  return (
    <Field label={label} readOnly={isLocked} error={errors.quantity ?? amount?.error} hint={hint}>
      {({ states }) => (
        <View style={styles.line}>
          <Input
            aria-label={label}
            {...states}
            inputMode="decimal"
            maxFontSizeMultiplier={1.4}
            placeholder="0"
            readOnly={isLocked}
            value={form.quantity}
            onChangeText={(quantity) => change({ quantity })}
            style={[variants.amount as TextStyle, styles.figure]}
          />
          <View accessible style={styles.computed}>
            <Text testID="computed-amount" variant="figure">
              {amount?.value ? formatAmount(amount.value, form.currency, region) : '–'}
            </Text>
            <Text variant="tag" colour="quietInk">
              {form.currency}
            </Text>
          </View>
        </View>
      )}
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    padding: 13,
    paddingBottom: 9,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: palette.input,
    backgroundColor: palette.input,
  },
  wrong: { borderColor: palette.danger, backgroundColor: palette.dangerWash },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, marginTop: -4 },
  figure: {
    flexGrow: 1,
    flexBasis: 110,
    minWidth: 110,
    minHeight: 44,
    padding: 0,
    borderRadius: 6,
  },
  currency: {
    width: 72,
    minHeight: 44,
    padding: 0,
    borderRadius: 12,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
    fontWeight: '600',
    textAlign: 'center',
  },
  computed: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 5,
    maxWidth: '100%',
  },
}));
