import type { ReactElement } from 'react';

import { ListField } from '@/components/picker/list-field';
import { Columns } from '@/components/ui/columns';
import { FormSheet } from '@/components/ui/form-sheet';
import { ActionRow, FactRow, Group } from '@/components/ui/group';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { AS_TYPED, TextRow } from '@/components/ui/text-field';
import { useAccountId } from '@/hooks/app/use-workspace';
import { useDefaults, useDefaultsEditor, type DefaultsView } from '@/hooks/defaults/use-defaults';
import { useElements } from '@/hooks/lists/use-lists';
import { openHelp } from '@/hooks/navigation/screens';
import { withGlValue } from '@/libs/rules/gl-values';
import { elementList, type ListName } from '@/libs/rules/lists';

export function DefaultsScreen(): ReactElement {
  const sheet = useDefaults();
  const accountId = useAccountId();
  return sheet ? <DefaultsForm key={accountId} sheet={sheet} /> : <Screen isSheet />;
}

function currencyHint({ account, isAnythingSent }: DefaultsView): string {
  if (account.currencySetByServer) return 'Set by your company’s server.';
  return isAnythingSent
    ? 'Fixed for now, because part of this report has been sent.'
    : 'Changing it relabels the amounts in this report. Nothing is converted.';
}

function DefaultsForm({ sheet }: { sheet: DefaultsView }): ReactElement {
  const { form, change, ...editor } = useDefaultsEditor(sheet);
  const { account } = sheet;
  const inUse = useElements() ?? [];
  // A default for an element that no class uses any more stays on show, so that it can be cleared.
  const elements = new Set([...inUse, ...Object.keys(account.defaults.glValues)]);

  const defaultField = (
    label: string,
    list: ListName,
    code: string | null,
    apply: (old: typeof form, code: string | null) => typeof form,
  ): ReactElement => (
    <ListField
      key={list}
      {...{ label, list, code }}
      placeholder="None"
      onPick={(value) => change((old) => apply(old, value.code))}
      onClear={() => change((old) => apply(old, null))}
    />
  );

  return (
    <FormSheet
      title="Defaults"
      failure={editor.failure}
      closing={editor.closing}
      onSave={editor.save}
    >
      <Text variant="callout" colour="quietInk">
        New expenses start with these values. They are kept for your next report.
      </Text>
      <Columns>
        <Group title="Payment">
          {defaultField('Card', 'cards', form.cardId, (old, cardId) => ({ ...old, cardId }))}
          {defaultField('Customer', 'customers', form.customerId, (old, customerId) => ({
            ...old,
            customerId,
          }))}
          <TextRow
            label="Currency"
            {...AS_TYPED}
            autoCapitalize="characters"
            readOnly={account.currencySetByServer || sheet.isAnythingSent}
            value={form.currency}
            error={editor.currencyError}
            hint={currencyHint(sheet)}
            onChangeText={(currency) => change((old) => ({ ...old, currency }))}
          />
        </Group>
        <Group title="GL values">
          {[...elements].map((element) =>
            defaultField(
              element,
              elementList(element),
              form.glValues[element] ?? null,
              (old, code) => withGlValue(old, element, code),
            ),
          )}
        </Group>
      </Columns>
      <Group title="Account">
        <FactRow label="Signed in as" value={account.username} />
        <ActionRow label="Help" icon="help-circle" onPress={openHelp} />
        <ActionRow label="Sign out" icon="log-out" onPress={editor.signOut} />
      </Group>
    </FormSheet>
  );
}
