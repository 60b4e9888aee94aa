import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { themedStyles, usePalette, type Colour } from '@/hooks/ui/use-palette';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const INKS = {
  filled: 'onTint',
  tinted: 'tint',
  destructive: 'danger',
  plain: 'tint',
  strong: 'tint',
} satisfies Record<string, Colour>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  look?: keyof typeof INKS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({ label, look = 'plain', icon, ...props }: ButtonProps): ReactElement {
  const { onPress, disabled, busy, style } = props;
  const styles = useStyles();
  const palette = usePalette();
  const isText = look === 'plain' || look === 'strong';
  const ink = disabled ? 'quietInk' : INKS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.content, !isText && [styles.block, styles[disabled ? 'off' : look]], style]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {icon && !busy && <Icon name={icon} colour={ink} />}
      <Text variant={look === 'plain' ? 'action' : 'headline'} colour={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'disabled' | 'style'> & {
  icon: IconName;
  colour?: Colour;
  size?: number;
};

export function IconButton({
  label,
  icon,
  colour = 'ink',
  ...props
}: IconButtonProps): ReactElement {
  const { onPress, disabled, size = 24, style } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.content, disabled && styles.faded, style]}
    >
      <Icon name={icon} colour={colour} size={size} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  label: { flexShrink: 1, textAlign: 'center' },
  block: { minHeight: 50, borderRadius: 14, paddingHorizontal: 16, paddingVertical: 8 },
  filled: { backgroundColor: palette.tint },
  tinted: { backgroundColor: palette.tintWash },
  destructive: { backgroundColor: palette.input },
  off: { backgroundColor: palette.card },
  faded: { opacity: 0.35 },
}));
