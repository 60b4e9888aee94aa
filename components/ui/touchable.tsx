import { useId, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { GestureResponderEvent, PressableProps, StyleProp, ViewStyle } from 'react-native';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

let lastPressed: string | undefined;

/** Every control is one of these: large enough for a thumb, and fading while pressed. */
export function Touchable({ style, onPress, ...props }: Props): ReactElement {
  const id = useId();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => {
        if (!isStrayClick(event, id)) onPress?.(event);
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

/** A browser changes screens at once, so a double click's second half lands on the next screen. */
function isStrayClick(event: GestureResponderEvent | undefined, control: string): boolean {
  const { detail: clickCount = 1 } = (event?.nativeEvent ?? {}) as { detail?: number };
  if (clickCount > 1 && control !== lastPressed) return true;
  lastPressed = control;
  return false;
}

const styles = StyleSheet.create({
  target: { minHeight: 44, minWidth: 44 },
  pressed: { opacity: 0.55 },
});
