import type { ComponentType, ReactElement } from 'react';
// @ts-expect-error react-native-web ships no types.
import { unstable_createElement as createElement } from 'react-native-web';

import { usePalette } from '@/hooks/ui/use-palette';

import type { DateFieldProps } from './date-field-props';
import { Field } from './field';

// The browser's own input, styled like a React Native one.
const Input: ComponentType<Record<string, unknown>> = (props) => createElement('input', props);

export function DateField({ value, latest, onChange, ...field }: DateFieldProps): ReactElement {
  const { ink } = usePalette();
  return (
    <Field {...field}>
      {({ box, states: { accessibilityHint, ...states } }) => (
        <Input
          type="date"
          aria-label={field.label}
          {...states}
          value={value}
          max={latest}
          readOnly={field.readOnly}
          onChange={(event: { target: HTMLInputElement }) => onChange(event.target.value)}
          style={[box, { color: ink, ...INPUT_RESET }]}
        />
      )}
    </Field>
  );
}

const INPUT_RESET = {
  width: '100%',
  boxSizing: 'border-box',
  borderStyle: 'solid',
  paddingVertical: 10,
  fontFamily: 'System',
  fontSize: 16,
};
