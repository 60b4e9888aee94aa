import type { ReactElement } from 'react';

import { ButtonField } from '@/components/ui/button-field';
import type { FieldProps } from '@/components/ui/field';
import { useListValue } from '@/hooks/use-lists';
import { useOpenPicker } from '@/hooks/use-picker';
import { showsCodes, type ListName, type ListValue } from '@/libs/rules/lists';
import type { ClassKind } from '@/libs/rules/model';

type Props = FieldProps & {
  list: ListName;
  kind?: ClassKind;
  code: string | null;
  /** Shown in place of a bare code that the list does not hold. */
  lastKnownLabel?: string;
  placeholder?: string;
  onPick: (value: ListValue) => void;
  onClear?: () => void;
};

/** A field that is filled from one of the server's lists. */
export function ListField({ list, kind, code, onPick, ...props }: Props): ReactElement {
  const { lastKnownLabel, ...field } = props;
  const openPicker = useOpenPicker();
  const listed = useListValue(list, code);
  const isStale = code !== null && listed === null && !field.readOnly;

  function shownValue(): string | null {
    if (code === null) return null;
    if (listed) return showsCodes(list) ? `${code} · ${listed.label}` : listed.label;
    const isBeingRead = listed === undefined;
    return lastKnownLabel ?? (isBeingRead && !showsCodes(list) ? '' : code);
  }

  return (
    <ButtonField
      {...field}
      value={shownValue()}
      warning={isStale ? 'This value is no longer valid. Pick another.' : undefined}
      onPress={() => openPicker({ title: field.label, list, kind, pickedCode: code, onPick })}
    />
  );
}
