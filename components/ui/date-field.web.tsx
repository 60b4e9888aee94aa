import type { ComponentType, ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
// @ts-expect-error react-native-web ships no types.
import { unstable_createElement as createElement } from 'react-native-web';

import { usePalette } from '@/hooks/ui/use-palette';

import type { DateFieldProps } from './date-field-props';
import { RowField } from './field';

// The browser's own input, styled like a React Native one.
const Input: ComponentType<Record<string, unknown>> = (props) => createElement('input', props);

export function DateField({
  value,
  latest,
  onChange,
  children,
  ...field
}: DateFieldProps): ReactElement {
  const { ink } = usePalette();
  return (
    <RowField {...field}>
      {({ box, label, states: { accessibilityHint, ...states } }) => (
        <View style={box as ViewStyle[]}>
          {label}
          {children}
          <Input
            type="date"
            aria-label={field.label}
            {...states}
            value={value}
            max={latest}
            readOnly={field.readOnly}
            onChange={(event: { target: HTMLInputElement }) => onChange(event.target.value)}
            style={[INPUT_RESET, { color: ink }]}
          />
        </View>
      )}
    </RowField>
  );
}

const INPUT_RESET = {
  maxWidth: '100%',
  minHeight: 44,
  padding: 0,
  borderWidth: 0,
  backgroundColor: 'transparent',
  fontFamily: 'System',
  fontSize: 15,
};
