import type { ReactElement } from 'react';

import { ListField } from '@/components/picker/list-field';
import { Columns } from '@/components/ui/columns';
import { DateField } from '@/components/ui/date-field';
import { SwitchField } from '@/components/ui/switch-field';
import { Text } from '@/components/ui/text';
import type { Editor } from '@/hooks/expense/use-editor';
import { needsCard, needsCustomer, withPaidWithCard } from '@/libs/rules/expense-form';
import { elementsInUse, glAccountOf, withGlValue } from '@/libs/rules/gl-values';
import { elementList } from '@/libs/rules/lists';

/** When the expense arose, who paid, and the elements of its GL account. */
export function CodingFields({ editor }: { editor: Editor }): ReactElement {
  const { form, context, expenseClass, errors, isLocked, change, today } = editor;
  // A locked expense is shown as it was sent, whatever its class has become.
  const elements = elementsInUse(isLocked ? undefined : expenseClass, form.glValues);
  return (
    <>
      <Columns>
        <DateField
          label="Date"
          value={form.date}
          latest={form.dateSetOn > today ? form.dateSetOn : today}
          readOnly={isLocked}
          error={errors.date}
          warning={
            editor.isDateOdd && !isLocked
              ? 'This is more than a year ago. Check the year.'
              : undefined
          }
          onChange={(date) => change({ date, dateSetOn: today })}
        />
        {needsCustomer(form) && (
          <ListField
            label="Customer"
            list="customers"
            code={form.customerId}
            readOnly={isLocked}
            error={errors.customer}
            onPick={({ code }) => change({ customerId: code })}
          />
        )}
        {needsCustomer(form) && (
          <SwitchField
            label="Payment"
            name="Paid with company card"
            value={form.paidWithCard}
            readOnly={isLocked}
            onChange={(isOn) => change((old) => withPaidWithCard(old, isOn, context))}
          />
        )}
        {needsCard(form) && (
          <ListField
            label="Card"
            list="cards"
            code={form.cardId}
            readOnly={isLocked}
            error={errors.card}
            onPick={({ code }) => change({ cardId: code })}
          />
        )}
        {elements.map((element) => (
          <ListField
            key={element}
            label={element}
            list={elementList(element)}
            code={form.glValues[element] ?? null}
            readOnly={isLocked}
            error={errors[`element:${element}`]}
            onPick={({ code }) => change((old) => withGlValue(old, element, code))}
          />
        ))}
      </Columns>
      {expenseClass && expenseClass.glMask !== '' && (
        <Text variant="detail" colour="quietInk">
          {`GL account ${glAccountOf(expenseClass.glMask, form.glValues)}`}
        </Text>
      )}
    </>
  );
}
