import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReceiptStrip } from '@/components/receipts/receipt-strip';
import { Button } from '@/components/ui/button';
import { Columns } from '@/components/ui/columns';
import { FormSheet } from '@/components/ui/form-sheet';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { useRoutedDraft, type DraftSubject } from '@/hooks/expense/use-draft';
import { useEditor } from '@/hooks/expense/use-editor';
import { usePileCount } from '@/hooks/expense/use-report-hints';
import { useEditorContext, type EditorContext } from '@/hooks/lists/use-lists';
import { useSubject } from '@/hooks/navigation/use-subject';
import type { Draft } from '@/libs/rules/draft';
import { withType } from '@/libs/rules/expense-form';
import { TYPE_LABELS } from '@/libs/rules/model';
import { withTouched } from '@/libs/rules/reading';

import { AmountCard } from './amount-card';
import { DetailFields } from './detail-fields';
import { EditorNotices, EditorWarnings } from './editor-notices';

export function EditorScreen(): ReactElement {
  const draft = useRoutedDraft();
  const context = useEditorContext();
  if (!draft || !context) return <Screen isSheet />;
  return <EditorSheet key={draft.expenseId} stored={draft} context={context} />;
}

function titleOf(draft: Draft, pileCount: number): string {
  if (draft.isUnfinished) return pileCount > 0 ? `Unfinished, ${pileCount} more` : 'Unfinished';
  return draft.saved ? 'Expense' : 'New expense';
}

function EditorSheet({ stored, context }: { stored: Draft; context: EditorContext }): ReactElement {
  const editor = useEditor(stored, context);
  const { ledBack } = useSubject<DraftSubject>();
  const { draft, form, isLocked, change } = editor;
  return (
    <FormSheet
      title={titleOf(draft, usePileCount(draft))}
      failure={editor.failure}
      refusedSaves={editor.refusedSaves}
      closing={editor.closing}
      onSave={editor.save}
    >
      <EditorNotices draft={draft} wasLedBack={ledBack !== undefined} />
      <Columns>
        <>
          <AmountCard editor={editor} />
          <EditorWarnings editor={editor} />
          <ReceiptStrip editor={editor} />
          <Segments
            label="Type"
            choices={TYPE_LABELS}
            value={form.type}
            readOnly={isLocked}
            onChange={(type) => change((old) => withTouched(withType(old, type, context), 'payer'))}
          />
        </>
        <DetailFields editor={editor} />
      </Columns>
      <View style={styles.actions}>
        {!draft.saved && (
          <Button
            label="Finish later"
            icon="clock"
            look="tinted"
            onPress={editor.finishLater}
            style={styles.action}
          />
        )}
        <Button
          label="Repeat"
          icon="repeat"
          look="tinted"
          onPress={editor.repeat}
          style={styles.action}
        />
        {(draft.saved || draft.isUnfinished) && (
          <Button label="Delete" look="destructive" onPress={editor.remove} style={styles.action} />
        )}
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, maxWidth: '100%', minHeight: 46, paddingHorizontal: 10 },
});
