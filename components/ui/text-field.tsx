import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps, type ViewStyle } from 'react-native';

import { usePalette } from '@/hooks/ui/use-palette';

import { Field, RowField, type FieldProps } from './field';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };
type Props = FieldProps & Omit<InputProps, 'style'>;

export function Input({ style, ...input }: InputProps): ReactElement {
  const { ink, quietInk } = usePalette();
  const color = input.readOnly ? quietInk : ink;
  return (
    <TextInput placeholderTextColor={quietInk} {...input} style={[styles.text, { color }, style]} />
  );
}

function split({
  label,
  error,
  warning,
  hint,
  isRead,
  footer,
  ...input
}: Props): [FieldProps, InputProps] {
  return [
    { label, error, warning, hint, isRead, footer, readOnly: input.readOnly },
    { 'aria-label': label, ...input },
  ];
}

/** `accessory` is a button at the field's right end. */
export function TextField({
  accessory,
  ...props
}: Props & { accessory?: ReactNode }): ReactElement {
  const [field, input] = split(props);
  return (
    <Field {...field}>
      {({ box, states }) => (
        <View>
          <Input {...states} {...input} style={[box, !!accessory && styles.beforeAccessory]} />
          {accessory && <View style={styles.accessory}>{accessory}</View>}
        </View>
      )}
    </Field>
  );
}

export function TextRow(props: Props): ReactElement {
  const [field, input] = split(props);
  return (
    <RowField {...field}>
      {({ box, states, label }) => (
        <View style={box as ViewStyle[]}>
          {label}
          <Input {...states} {...input} style={styles.inRow} />
        </View>
      )}
    </RowField>
  );
}

/** For codes and addresses, which a phone's keyboard would otherwise "correct". */
export const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

const styles = StyleSheet.create({
  text: { fontSize: 16 },
  inRow: {
    flexGrow: 100,
    flexBasis: 140,
    minWidth: 44,
    minHeight: 44,
    paddingVertical: 12,
    paddingHorizontal: 0,
    textAlign: 'right',
  },
  beforeAccessory: { paddingRight: 48 },
  accessory: { position: 'absolute', top: 0, right: 2, bottom: 0, justifyContent: 'center' },
});
