import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@/hooks/ui/use-palette';

import { Field, type FieldProps } from './field';

type Props = FieldProps & Omit<TextInputProps, 'style'> & { ref?: Ref<TextInput> };

export function TextField({ label, error, warning, hint, ...input }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Field {...{ label, error, warning, hint }} readOnly={input.readOnly} isLocked={input.readOnly}>
      {({ box, states }) => (
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.quietInk}
          {...states}
          {...input}
          style={[
            box,
            styles.text,
            { color: input.readOnly ? palette.quietInk : palette.ink },
            input.multiline && styles.multiline,
          ]}
        />
      )}
    </Field>
  );
}

/** For codes and addresses, which a phone's keyboard would otherwise "correct". */
export const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

const styles = StyleSheet.create({
  text: { fontSize: 16 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
