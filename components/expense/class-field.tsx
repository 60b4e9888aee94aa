import type { ReactElement } from 'react';

import { ListField } from '@/components/picker/list-field';
import type { Editor } from '@/hooks/expense/use-editor';
import { withClass } from '@/libs/rules/expense-form';
import { kindOf } from '@/libs/rules/model';

export function ClassField({ editor }: { editor: Editor }): ReactElement {
  const { form, context, expenseClass, errors, isLocked, change } = editor;
  const isRarelyRepaid = expenseClass?.reimbursableDefault === false;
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
      onPick={({ expenseClass: picked }) =>
        picked && change((old) => withClass(old, picked, context))
      }
    />
  );
}
