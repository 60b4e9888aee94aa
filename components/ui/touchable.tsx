import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Every control is one of these: large enough for a thumb, and fading while pressed. */
export function Touchable({ style, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: 44, minWidth: 44 },
  pressed: { opacity: 0.55 },
});
