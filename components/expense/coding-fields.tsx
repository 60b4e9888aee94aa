import type { ReactElement } from 'react';

import { ListField } from '@/components/picker/list-field';
import { Columns } from '@/components/ui/columns';
import { DateField } from '@/components/ui/date-field';
import { SwitchField } from '@/components/ui/switch-field';
import { Text } from '@/components/ui/text';
import type { Editor } from '@/hooks/use-editor';
import { today } from '@/libs/rules/days';
import { needsCard, needsCustomer, withClass, withPaidWithCard } from '@/libs/rules/expense-form';
import { elementsInUse, glAccountOf, withGlValue } from '@/libs/rules/gl-values';
import { elementList } from '@/libs/rules/lists';
import { kindOf } from '@/libs/rules/model';

/** When the expense arose, who paid, and where it is booked. */
export function CodingFields({ editor }: { editor: Editor }): ReactElement {
  const { form, context, expenseClass, errors, isLocked, change } = editor;
  // A locked expense is shown as it was sent, whatever its class has become.
  const elements = elementsInUse(isLocked ? undefined : expenseClass, form.glValues);
  const isRarelyRepaid = expenseClass?.reimbursableDefault === false;
  return (
    <>
      <Columns>
        <DateField
          label="Date"
          value={form.date}
          latest={form.dateSetOn > today() ? form.dateSetOn : today()}
          readOnly={isLocked}
          error={errors.date}
          onChange={(date) => change({ date, dateSetOn: today() })}
        />
        <ListField
          label="Expense class"
          list="expense-classes"
          kind={kindOf(form.type)}
          code={form.classId}
          lastKnownLabel={form.className}
          readOnly={isLocked}
          error={errors.class}
          hint={isRarelyRepaid ? 'This class is not usually reimbursed.' : undefined}
          onPick={({ expenseClass: picked }) =>
            picked && change((old) => withClass(old, picked, context))
          }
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
