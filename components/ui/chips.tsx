import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/hooks/ui/use-palette';

import { Field } from './field';
import { Text } from './text';
import { Touchable } from './touchable';

type Props<Choice extends string> = {
  label: string;
  choices: Record<Choice, string>;
  value: Choice;
  readOnly?: boolean;
  onChange: (choice: Choice) => void;
};

export function Chips<Choice extends string>(props: Props<Choice>): ReactElement {
  const { label, choices, value, readOnly, onChange } = props;
  const styles = useStyles();
  return (
    <Field label={label}>
      {() => (
        <View role="radiogroup" aria-label={label} style={styles.chips}>
          {(Object.keys(choices) as Choice[]).map((choice) => (
            <Touchable
              key={choice}
              role="radio"
              aria-checked={choice === value}
              disabled={readOnly}
              onPress={() => onChange(choice)}
              style={[styles.chip, readOnly && styles.readOnly, choice === value && styles.chosen]}
            >
              <Text
                variant="callout"
                colour={choice === value ? 'onTint' : readOnly ? 'quietInk' : 'ink'}
              >
                {choices[choice]}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 16,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.input,
  },
  readOnly: { backgroundColor: 'transparent' },
  chosen: { borderColor: palette.tint, backgroundColor: palette.tint },
}));
