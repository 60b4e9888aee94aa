import type { ReactElement } from 'react';

import { ListField } from '@/components/picker/list-field';
import { Chip, Chips } from '@/components/ui/chips';
import type { Editor } from '@/hooks/expense/use-editor';
import { useSuggestedClasses } from '@/hooks/expense/use-report-hints';
import { withClass } from '@/libs/rules/expense-form';
import { kindOf, type ExpenseClass } from '@/libs/rules/model';

export function ClassField({ editor }: { editor: Editor }): ReactElement {
  const { form, context, expenseClass, errors, isLocked, change } = editor;
  const suggestedClasses = useSuggestedClasses(editor);
  const pick = (picked: ExpenseClass): void => change((old) => withClass(old, picked, context));
  const isRarelyRepaid = expenseClass?.reimbursableDefault === false;
  const hasChoice = !isLocked && suggestedClasses.some(({ id }) => id !== form.classId);
  return (
    <ListField
      label="Expense class"
      list="expense-classes"
      kind={kindOf(form.type)}
      code={form.classId}
      lastKnownLabel={form.className}
      readOnly={isLocked}
      error={errors.class}
      hint={isRarelyRepaid ? 'This class is not usually reimbursed.' : undefined}
      onPick={(value) => value.expenseClass && pick(value.expenseClass)}
      footer={
        hasChoice && (
          <Chips>
            {suggestedClasses.map((each) => (
              <Chip
                key={each.id}
                testID="class-suggestion"
                label={each.name}
                isOn={each.id === form.classId}
                onPress={() => pick(each)}
              />
            ))}
          </Chips>
        )
      }
    />
  );
}
