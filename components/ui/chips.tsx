import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/hooks/ui/use-palette';

import { Text } from './text';
import { Touchable } from './touchable';

type Props = { label: string; name?: string; isOn?: boolean; testID?: string; onPress: () => void };

/** A value that is one tap away. It is drawn smaller than the target around it. */
export function Chip({ label, name, isOn, testID, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={name ?? label}
      {...(isOn !== undefined && { 'aria-pressed': isOn, accessibilityState: { selected: isOn } })}
      testID={testID}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Text
        variant="tag"
        colour={isOn ? 'onAccent' : 'tint'}
        style={[styles.chip, isOn && styles.on]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function Chips({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().chips}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    maxWidth: '100%',
  },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 4 },
  chip: {
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 15,
    backgroundColor: palette.tintWash,
    textAlign: 'center',
  },
  on: { backgroundColor: palette.accent },
}));
