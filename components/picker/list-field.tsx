import type { ReactElement } from 'react';

import { ButtonField } from '@/components/ui/button-field';
import type { FieldProps } from '@/components/ui/field';
import { useNamedPick } from '@/hooks/lists/use-lists';
import { useOpenPicker } from '@/hooks/lists/use-picker';
import { type ListName, type ListValue } from '@/libs/rules/lists';
import type { ClassKind } from '@/libs/rules/model';
import { nameOf } from '@/libs/rules/picks';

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
  const openPicker = useOpenPicker(onPick);
  const named = useNamedPick(list, code);
  const isStale = named?.isStale && !field.readOnly;

  function shownValue(): string | null {
    if (code === null) return null;
    return named ? nameOf(named, lastKnownLabel) : (lastKnownLabel ?? '');
  }

  return (
    <ButtonField
      {...field}
      value={shownValue()}
      warning={isStale ? 'This value is no longer valid. Pick another.' : undefined}
      onPress={() => openPicker({ title: field.label, list, kind, picked: code ?? undefined })}
    />
  );
}
