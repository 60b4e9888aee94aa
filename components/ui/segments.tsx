import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { themedStyles } from '@/hooks/ui/use-palette';

import { Text } from './text';
import { Touchable } from './touchable';

const NARROWEST_SINGLE_LINE = 340;

type Props<Choice extends string> = {
  label: string;
  choices: Record<Choice, string>;
  value: Choice;
  readOnly?: boolean;
  onChange: (choice: Choice) => void;
};

/** One of a few, side by side. They wrap where the screen is narrow or the text is large. */
export function Segments<Choice extends string>(props: Props<Choice>): ReactElement {
  const { label, choices, value, readOnly, onChange } = props;
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < NARROWEST_SINGLE_LINE;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {(Object.keys(choices) as Choice[]).map((choice) => (
        <Touchable
          key={choice}
          role="radio"
          aria-checked={choice === value}
          disabled={readOnly}
          onPress={() => onChange(choice)}
          style={[styles.segment, isNarrow && styles.third, choice === value && styles.chosen]}
        >
          <Text
            variant="caption"
            centred
            colour={choice === value ? 'onAccent' : readOnly ? 'quietInk' : 'ink'}
          >
            {choices[choice]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: 14,
    backgroundColor: palette.input,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 2,
    borderRadius: 12,
  },
  third: { minWidth: '30%' },
  chosen: { backgroundColor: palette.accent },
}));
