import { useEffect, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { TextField } from '@/components/ui/text-field';
import type { TripDescriptionField } from '@/hooks/report/use-trip-description';
import { overlongDescriptionError, type Blocker } from '@/libs/rules/upload-gate';

type Props = Omit<TripDescriptionField, 'flush'> & { isLocked: boolean; blocker: Blocker | null };

export function TripDescription({ text, failure, change, isLocked, blocker }: Props): ReactElement {
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (blocker?.cause === 'description') input.current?.focus();
  }, [blocker]);

  const blocked = blocker?.cause === 'description' ? blocker.message : undefined;
  return (
    <TextField
      ref={input}
      label="Trip description"
      placeholder="Where and why (required)"
      enterKeyHint="done"
      readOnly={isLocked}
      value={text}
      error={failure ?? blocked ?? overlongDescriptionError(text)}
      onChangeText={change}
    />
  );
}
