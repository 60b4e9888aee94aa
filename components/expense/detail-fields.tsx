import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListField } from '@/components/picker/list-field';
import { Chip, Chips } from '@/components/ui/chips';
import { DateField } from '@/components/ui/date-field';
import type { FieldProps } from '@/components/ui/field';
import { Group } from '@/components/ui/group';
import { SwitchField } from '@/components/ui/switch-field';
import { Text } from '@/components/ui/text';
import { TextRow } from '@/components/ui/text-field';
import type { Editor } from '@/hooks/expense/use-editor';
import { addDays, isDay, isLongAgo } from '@/libs/rules/days';
import { needsCard, needsCustomer, withPaidWithCard } from '@/libs/rules/expense-form';
import { elementsInUse, glAccountOf } from '@/libs/rules/gl-values';
import { elementList, type ListName } from '@/libs/rules/lists';
import { codeIn, withPick } from '@/libs/rules/picks';
import { isReadFromReceipt, withTouched } from '@/libs/rules/reading';

import { ClassField } from './class-field';

type Props = { editor: Editor };

/** What the expense was, when, who paid, and the elements of its GL account. */
export function DetailFields({ editor }: Props): ReactElement {
  const { form, draft, context, expenseClass, errors, isLocked, change } = editor;
  // A locked expense is shown as it was sent, whatever its class has become.
  const elements = elementsInUse(isLocked ? undefined : expenseClass, form.glValues);
  const isCoded = elements.every((element) => Object.hasOwn(form.glValues, element));
  const isCardRead = isReadFromReceipt('payer', form, draft.reading);
  return (
    <>
      <Group>
        <ClassField editor={editor} />
        <DayField editor={editor} />
        {needsCustomer(form) && (
          <PickField editor={editor} label="Customer" list="customers" error={errors.customer} />
        )}
        {needsCustomer(form) && (
          <SwitchField
            label="Paid with company card"
            value={form.paidWithCard}
            readOnly={isLocked}
            onChange={(isOn) => change((old) => withPaidWithCard(old, isOn, context))}
          />
        )}
        {needsCard(form) && (
          <PickField
            editor={editor}
            label="Card"
            list="cards"
            error={errors.card}
            hint={
              isCardRead
                ? 'The receipt shows this company card, so nothing is due to you.'
                : undefined
            }
          />
        )}
        {elements.map((element) => (
          <PickField
            key={element}
            editor={editor}
            label={element}
            list={elementList(element)}
            error={errors[`element:${element}`]}
          />
        ))}
        <TextRow
          label="Note"
          multiline
          numberOfLines={form.note.length > 28 || form.note.includes('\n') ? 4 : 1}
          placeholder={isLocked ? undefined : 'Optional'}
          readOnly={isLocked}
          value={form.note}
          error={errors.note}
          isRead={isReadFromReceipt('note', form, draft.reading)}
          onFocus={() => editor.isScanning && change((old) => withTouched(old, 'note'))}
          onChangeText={(note) => change({ note })}
        />
      </Group>
      {expenseClass && expenseClass.glMask !== '' && isCoded && (
        <Text variant="detail" colour="quietInk" style={styles.account}>
          {`GL account ${glAccountOf(expenseClass.glMask, form.glValues)}`}
        </Text>
      )}
    </>
  );
}

function DayField({ editor }: Props): ReactElement {
  const { form, draft, today, errors, isLocked, change } = editor;
  const setDate = (date: string): void =>
    change((old) => withTouched({ ...old, date, dateSetOn: today }, 'date'));
  const isOdd = !isLocked && isDay(form.date) && isLongAgo(form.date, today);
  const shortcuts = { Today: today, Yesterday: addDays(today, -1) };
  return (
    <DateField
      label="Date"
      value={form.date}
      latest={form.dateSetOn > today ? form.dateSetOn : today}
      readOnly={isLocked}
      error={errors.date}
      warning={isOdd ? 'This is more than a year ago. Check the year.' : undefined}
      isRead={isReadFromReceipt('date', form, draft.reading)}
      onChange={setDate}
    >
      {!isLocked && (
        <Chips>
          {Object.entries(shortcuts).map(([label, day]) => (
            <Chip key={label} label={label} isOn={form.date === day} onPress={() => setDate(day)} />
          ))}
        </Chips>
      )}
    </DateField>
  );
}

function PickField({
  editor,
  list,
  ...field
}: Props & FieldProps & { list: ListName }): ReactElement {
  const { form, draft, context, isLocked, change, makeDefault } = editor;
  const code = codeIn(form, list);
  const isJustPicked = code !== null && code !== codeIn(draft.openedForm, list);
  const mayBecomeDefault = isJustPicked && codeIn(context.defaults, list) === null;
  return (
    <ListField
      {...field}
      {...{ list, code }}
      readOnly={isLocked}
      onPick={(value) => change((old) => withPick(old, { list, code: value.code }))}
      footer={
        mayBecomeDefault && (
          <Chips>
            <Chip
              label="Make default"
              name={`Make default: ${field.label}`}
              onPress={() => makeDefault({ list, code })}
            />
          </Chips>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ account: { marginTop: -6, paddingHorizontal: 14 } });
