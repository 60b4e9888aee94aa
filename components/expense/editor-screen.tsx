import type { ReactElement } from 'react';

import { ReceiptStrip } from '@/components/receipts/receipt-strip';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { FormSheet } from '@/components/ui/form-sheet';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { useRoutedDraft, type DraftSubject } from '@/hooks/expense/use-draft';
import { useEditor } from '@/hooks/expense/use-editor';
import { useEditorContext, type EditorContext } from '@/hooks/lists/use-lists';
import { useSubject } from '@/hooks/navigation/use-subject';
import type { Draft } from '@/libs/rules/draft';
import { withType } from '@/libs/rules/expense-form';
import { TYPE_LABELS } from '@/libs/rules/model';

import { AmountFields } from './amount-fields';
import { ClassField } from './class-field';
import { CodingFields } from './coding-fields';
import { EditorNotices } from './editor-notices';

export function EditorScreen(): ReactElement {
  const draft = useRoutedDraft();
  const context = useEditorContext();
  if (!draft || !context) return <Screen isSheet />;
  return <Editor key={draft.expenseId} draft={draft} context={context} />;
}

function Editor({ draft, context }: { draft: Draft; context: EditorContext }): ReactElement {
  const editor = useEditor(draft, context);
  const { ledBack } = useSubject<DraftSubject>();
  const { form, errors, isLocked, change } = editor;
  return (
    <FormSheet
      title={draft.saved ? 'Expense' : 'New expense'}
      failure={editor.failure}
      refusedSaves={editor.refusedSaves}
      onCancel={editor.cancel}
      onSave={editor.save}
    >
      <EditorNotices saved={draft.saved} wasLedBack={ledBack !== undefined} />
      <ReceiptStrip
        expenseId={draft.expenseId}
        receipts={draft.receipts}
        isRequired={editor.expenseClass?.requiresReceipt ?? false}
        error={errors.receipts}
      />
      <Chips
        label="Type"
        choices={TYPE_LABELS}
        value={form.type}
        readOnly={isLocked}
        onChange={(type) => change((old) => withType(old, type, context))}
      />
      {/* Above the amount: it sets the rate, and below it the keyboard would cover it. */}
      <ClassField editor={editor} />
      <AmountFields editor={editor} />
      <CodingFields editor={editor} />
      <TextField
        label="Note"
        multiline
        placeholder={isLocked ? undefined : 'Optional'}
        readOnly={isLocked}
        value={form.note}
        error={errors.note}
        onChangeText={(note) => change({ note })}
      />
      {draft.saved && <Button label="Delete" look="destructive" onPress={editor.remove} />}
    </FormSheet>
  );
}
