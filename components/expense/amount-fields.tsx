import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Columns } from '@/components/ui/columns';
import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { AS_TYPED, TextField } from '@/components/ui/text-field';
import type { Editor } from '@/hooks/expense/use-editor';
import { computeAmount } from '@/libs/rules/expense-check';
import { rateOf } from '@/libs/rules/expense-form';
import { kindOf } from '@/libs/rules/model';
import { decimalIn, formatAmount } from '@/libs/rules/money';
import { asTyped, formatDecimal } from '@/libs/rules/region';

type Props = { editor: Editor };

export function AmountFields({ editor }: Props): ReactElement {
  const isTyped = kindOf(editor.form.type) === 'monetary';
  return isTyped ? <TypedAmount editor={editor} /> : <AmountAtRate editor={editor} />;
}

function TypedAmount({
  editor: { form, errors, isLocked, change, context, region },
}: Props): ReactElement {
  return (
    <Columns>
      <TextField
        label="Amount"
        inputMode="decimal"
        placeholder={asTyped(decimalIn(0, context.currency), region)}
        readOnly={isLocked}
        value={form.amount}
        error={errors.amount}
        onChangeText={(amount) => change({ amount })}
      />
      <TextField
        label="Currency"
        {...AS_TYPED}
        autoCapitalize="characters"
        readOnly={isLocked}
        value={form.currency}
        error={errors.currency}
        onChangeText={(currency) => change({ currency })}
      />
    </Columns>
  );
}

function AmountAtRate({ editor }: Props): ReactElement {
  const { form, errors, isLocked, change, region } = editor;
  const rate = rateOf(form, editor.expenseClass);
  const amount = computeAmount(form, rate, region);
  const rateHint =
    rate === null
      ? `In ${form.currency}. The expense class sets the rate.`
      : `At a rate of ${formatDecimal(rate, region)} ${form.currency}`;
  return (
    <Columns>
      <TextField
        label={form.type === 'mileage' ? 'Distance' : 'Days'}
        inputMode="decimal"
        placeholder="0"
        readOnly={isLocked}
        value={form.quantity}
        error={errors.quantity ?? amount?.error}
        onChangeText={(quantity) => change({ quantity })}
      />
      <Field label="Amount" readOnly hint={rateHint}>
        {({ box }) => (
          <View style={box as ViewStyle[]}>
            <Text testID="computed-amount" variant="headline">
              {amount?.value ? formatAmount(amount.value, form.currency, region) : '–'}
            </Text>
          </View>
        )}
      </Field>
    </Columns>
  );
}
